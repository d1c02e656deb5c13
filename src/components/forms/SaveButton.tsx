import type { ReactElement } from 'react';
import type { EditorState } from '../../hooks/useEditor';
import { Button } from '../controls/Button';

interface Props {
  editor: EditorState;
  label?: string;
}

export function SaveButton({ editor, label = 'Save' }: Props): ReactElement {
  return (
    <Button
      mode="contained"
      onPress={editor.submit}
      loading={editor.saving}
      disabled={editor.blocked}
    >
      {label}
    </Button>
  );
}
