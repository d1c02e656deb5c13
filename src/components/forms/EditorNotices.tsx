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
  return (
    <Notice tone="info" action={<Button onPress={editor.discard}>Discard</Button>}>
      Your unsaved changes are back.
    </Notice>
  );
}
