import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useEvidence } from '@/hooks/evidence/useEvidence';
import { useOffline } from '@/hooks/useOffline';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../display/EmptyState';
import { Notice } from '../../display/Notice';
import { Spinner } from '../../display/Spinner';
import { NoCvButton } from '../../onboarding/NoCvButton';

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

  return (
    <>
      {evidence.value?.length === 0 && (
        <Notice
          tone="primary"
          icon="file-import-outline"
          title="Start with your CV"
          action={
            <>
              <NoCvButton />
              <Button
                mode="contained"
                disabled={offline}
                onPress={() => router.navigate('/import/evidence')}
              >
                Import a CV
              </Button>
            </>
          }
        >
          It becomes your evidence, which every tailored CV is made from.
        </Notice>
      )}
      <EmptyState
        icon="briefcase-outline"
        title="No applications yet"
        message="Add a role that you have your eye on, or bring in the spreadsheet that you keep now."
      >
        <Button mode="contained" icon="plus" disabled={offline} onPress={onAdd}>
          Add application
        </Button>
        <Button mode="outlined" icon="file-import-outline" disabled={offline} onPress={onImport}>
          Import
        </Button>
      </EmptyState>
    </>
  );
}
