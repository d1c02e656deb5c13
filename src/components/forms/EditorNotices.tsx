import type { ReactNode } from 'react';
import type { EditorState } from '../../hooks/useEditor';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { ConflictDialog } from '../unsaved/ConflictDialog';

interface Props {
  editor: EditorState;
}

/** Why the form was not saved or, failing that, that it holds text from an earlier visit. */
export function EditorNotices({ editor }: Props): ReactNode {
  if (editor.conflictPrompt) return <ConflictDialog {...editor.conflictPrompt} />;
  if (editor.problem) return <Notice tone="error">{editor.problem}</Notice>;
  if (!editor.restored) return null;
  // Discard asks as Cancel does, since it also drops what was typed after the form opened.
  const confirmAndDiscard = (): void => editor.cancel(() => undefined);
  return (
    <Notice tone="info" action={<Button onPress={confirmAndDiscard}>Discard</Button>}>
      Your unsaved changes are back.
    </Notice>
  );
}
