import { useState, type ReactElement, type ReactNode } from 'react';
import type { AutosaveControls } from '../../hooks/autosave/useAutosave';
import { Button } from '../layout/Button';
import { Notice } from '../layout/Notice';
import { ClashDialog } from './ClashDialog';

interface Props {
  autosave: AutosaveControls;
}

function ClashQuestion({ autosave: { clashes, settle } }: Props): ReactElement {
  const [asking, setAsking] = useState(true);
  const [clash] = clashes;
  return (
    <>
      <Notice tone="warning" action={<Button onPress={() => setAsking(true)}>Choose</Button>}>
        Another device changed the same part. Saving waits until you choose a version.
      </Notice>
      {asking && clash && (
        <ClashDialog clash={clash} onSettle={settle} onDismiss={() => setAsking(false)} />
      )}
    </>
  );
}

/** Why edits are not saved, and the way on. Nothing while all is well. */
export function SaveProblem({ autosave }: Props): ReactNode {
  switch (autosave.status) {
    case 'saved':
    case 'saving':
      return null;
    case 'clash':
      return <ClashQuestion autosave={autosave} />;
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
