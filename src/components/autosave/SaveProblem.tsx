import { useState, type ReactElement, type ReactNode } from 'react';
import type { AutosaveControls } from '../../hooks/autosave/useAutosave';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { ConflictDialog } from './ConflictDialog';

interface Props {
  autosave: AutosaveControls;
}

function ConflictPrompt({ autosave: { clashes, settle } }: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(true);
  const [conflict] = clashes;
  return (
    <>
      <Notice tone="warning" action={<Button onPress={() => setIsDialogOpen(true)}>Choose</Button>}>
        Another device changed the same part. Saving waits until you choose a version.
      </Notice>
      {isDialogOpen && conflict && (
        <ConflictDialog
          conflict={conflict}
          onResolve={settle}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

/** Why edits are not saved, with the action that recovers. Renders nothing when saving works. */
export function SaveProblem({ autosave }: Props): ReactNode {
  switch (autosave.status) {
    case 'saved':
    case 'saving':
      return null;
    case 'clash':
      return <ConflictPrompt autosave={autosave} />;
    case 'invalid':
      return (
        autosave.brokenLimit && (
          <Notice tone="error" title="This can’t be saved yet">
            {autosave.brokenLimit}
          </Notice>
        )
      );
    case 'refused':
      return (
        <Notice
          tone="error"
          action={
            <Button disabled={autosave.readOnly} onPress={() => void autosave.flush()}>
              Try again
            </Button>
          }
        >
          That could not be saved. Your text is kept on this device.
        </Notice>
      );
    case 'offline':
    case 'unconfirmed':
      return (
        <Notice tone="warning" announce>
          Your text is kept on this device, and is saved when the connection returns.
        </Notice>
      );
  }
}
