import type { ReactNode } from 'react';
import { describeRefusal, describeWaiting } from '../../domain/records/syncMessages';
import type { AutosaveControls } from '../../hooks/autosave/useAutosave';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { ConflictButton } from '../unsaved/ConflictButton';

interface Props {
  autosave: AutosaveControls;
}

/** Why edits are not saved, with the action that recovers. */
export function SaveProblem({
  autosave: { refusal, isMemoryOnly, readOnly, retry },
}: Props): ReactNode {
  if (!refusal) {
    return (
      <Notice tone="warning" announce>
        {describeWaiting(isMemoryOnly)}
      </Notice>
    );
  }
  if (refusal.reason === 'conflict') {
    return (
      <Notice
        tone="warning"
        action={<ConflictButton conflicts={refusal.conflicts} onAnswer={retry} isInitiallyOpen />}
      >
        Another device changed the same part. Saving waits until you choose a version.
      </Notice>
    );
  }
  if (refusal.reason === 'invalid') {
    return (
      <Notice tone="error" title="This can’t be saved yet">
        {refusal.message}
      </Notice>
    );
  }
  return (
    <Notice
      tone="error"
      action={
        <Button disabled={readOnly} onPress={() => retry()}>
          Try again
        </Button>
      }
    >
      {describeRefusal(refusal)}
    </Notice>
  );
}
