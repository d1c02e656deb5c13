import type { ReactElement } from 'react';
import { useEvidence } from '@/hooks/evidence/useEvidence';
import { useOffline } from '@/hooks/useOffline';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../display/EmptyState';
import { Spinner } from '../../display/Spinner';
import { StartWithCvNotice } from '../../onboarding/StartWithCvNotice';

interface Props {
  onAdd: () => void;
  onImport: () => void;
}

/** The first screen of a new account. It also offers the CV import while there is no evidence. */
export function EmptyTracker({ onAdd, onImport }: Props): ReactElement {
  const evidence = useEvidence();
  const offline = useOffline();
  // Rendering the notice after the buttons would move them during a tap.
  if (evidence.state === 'loading') return <Spinner />;
  const hasNoEvidence = evidence.value?.length === 0;

  return (
    <>
      {hasNoEvidence && (
        <StartWithCvNotice isMainAction>
          It becomes your evidence, which every tailored CV is made from.
        </StartWithCvNotice>
      )}
      <EmptyState
        icon="briefcase-outline"
        title="No applications yet"
        message="Add a role that you have your eye on, or bring in the spreadsheet that you keep now."
      >
        <Button
          mode={hasNoEvidence ? 'outlined' : 'contained'}
          icon="plus"
          disabled={offline}
          onPress={onAdd}
        >
          Add application
        </Button>
        <Button disabled={offline} onPress={onImport}>
          Import a spreadsheet
        </Button>
      </EmptyState>
    </>
  );
}
