import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getWithdrawalOutcome } from '@/domain/applications/offers';
import { OUTCOME_LABELS, STATUS_LABELS } from '@/domain/applications/statuses';
import { useWithdrawal } from '@/hooks/applications/useWithdrawal';
import type { Application } from '@/types/application.types';
import { formatCount } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { TickBox } from '../../forms/TickBox';
import { Dialog } from '../../overlays/Dialog';

interface Props {
  applications: readonly Application[];
  onClose: () => void;
}

const PAGE_SIZE = 30;

/** Follows the acceptance of an offer. */
export function WithdrawDialog({ applications, onClose }: Props): ReactElement {
  const { withdrawApplications, saving, blocked } = useWithdrawal(onClose);
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const selected = applications.filter(({ id }) => !keptIds.includes(id));
  const hiddenCount = applications.length - visibleCount;

  const setSelected = (id: string, isSelected: boolean): void =>
    setKeptIds(isSelected ? keptIds.filter((keptId) => keptId !== id) : [...keptIds, id]);

  return (
    <Dialog
      title="Withdraw from the rest?"
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={onClose}>Not now</Button>
          <Button
            mode="contained"
            loading={saving}
            disabled={blocked || selected.length === 0}
            onPress={() => withdrawApplications(selected)}
          >
            {`Withdraw from ${formatCount(selected.length)}`}
          </Button>
        </>
      }
    >
      <Muted>
        Congratulations on your new job. These are still open. Withdrawing closes them here only, so
        tell each employer too.
      </Muted>
      <View>
        {applications.length > 1 && (
          <TickBox
            label={`All ${formatCount(applications.length)}`}
            labelVariant="titleMedium"
            checked={selected.length === applications.length}
            onChange={(isSelected) =>
              setKeptIds(isSelected ? [] : applications.map(({ id }) => id))
            }
          />
        )}
        {applications.slice(0, visibleCount).map((application) => (
          <TickBox
            key={application.id}
            label={`${application.employer} · ${application.title}`}
            labelVariant="bodyMedium"
            detail={`${STATUS_LABELS[application.status]}, closes as ${OUTCOME_LABELS[getWithdrawalOutcome(application)]}`}
            checked={!keptIds.includes(application.id)}
            onChange={(isSelected) => setSelected(application.id, isSelected)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
            {`${formatCount(hiddenCount)} more`}
          </Button>
        )}
      </View>
    </Dialog>
  );
}
