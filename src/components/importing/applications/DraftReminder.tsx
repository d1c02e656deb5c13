import { useState, type ReactNode } from 'react';
import { deleteTrackerDraft, readTrackerDraft } from '@/hooks/importing/useTrackerDraft';
import { Button } from '../../controls/Button';
import { Notice } from '../../display/Notice';

/** Names the file of an unfinished import, whose corrections are still on the device. */
export function DraftReminder(): ReactNode {
  const [draft, setDraft] = useState(readTrackerDraft);
  if (!draft) return null;

  const deleteStoredCorrections = (): void => {
    deleteTrackerDraft();
    setDraft(undefined);
  };

  return (
    <Notice tone="info" action={<Button onPress={deleteStoredCorrections}>Discard</Button>}>
      {`Choose “${draft.fileName}” again to carry on with the corrections that you made.`}
    </Notice>
  );
}
