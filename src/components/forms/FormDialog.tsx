import type { ReactElement, ReactNode } from 'react';
import type { EditorState } from '../../hooks/useEditor';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';
import { EditorNotices } from './EditorNotices';
import { SaveButton } from './SaveButton';

interface Props {
  title: string;
  editor: EditorState;
  onClose: () => void;
  saveLabel?: string;
  /** Another button before Cancel, such as Delete. */
  secondary?: ReactNode;
  children: ReactNode;
}

/** A short form in a dialog. Closing it with text typed asks first. */
export function FormDialog({
  title,
  editor,
  onClose,
  saveLabel,
  secondary,
  children,
}: Props): ReactElement {
  const cancel = (): void => editor.cancel(onClose);
  return (
    <Dialog
      title={title}
      onDismiss={cancel}
      actions={
        <>
          {secondary}
          <Button onPress={cancel}>Cancel</Button>
          <SaveButton editor={editor} label={saveLabel} />
        </>
      }
    >
      <EditorNotices editor={editor} />
      {children}
    </Dialog>
  );
}
