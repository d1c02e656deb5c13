import type { ReactElement, Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { standingLabel } from '@/domain/applications/statuses';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useOffline } from '@/hooks/useOffline';
import { radius, TOUCH_TARGET } from '@/styles/metrics';
import type { Application } from '@/types/application.types';
import { Tag } from '../../display/Tag';
import { Touchable } from '../../controls/Touchable';
import { STATUS_STYLES } from './statusStyles';
import { StatusMenu } from './StatusMenu';

interface Props {
  application: Application;
  onMove: (request: MoveRequest) => void;
  ref?: Ref<View>;
}

export function StatusChip({ application, onMove, ref }: Props): ReactElement {
  const offline = useOffline();
  const { title, status, outcome } = application;
  const label = standingLabel(status, outcome);
  return (
    <StatusMenu
      application={application}
      onMove={onMove}
      trigger={(open) => (
        <Touchable
          ref={ref}
          aria-label={`Status of ${title}: ${label}`}
          aria-haspopup="menu"
          disabled={offline}
          onPress={open}
          style={styles.target}
        >
          <Tag
            label={label}
            tone={STATUS_STYLES[status].tone}
            icon={offline ? undefined : 'chevron-down'}
          />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.panel },
});
