import { confirm } from '@/hooks/feedback';
import type { EditorState } from '@/hooks/useEditor';
import { useSave, type Writes } from '@/hooks/useSave';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../controls/Button';

interface Props {
  recordLabel: string;
  writes: Writes;
  /** The editor of the record. Its draft is discarded after the deletion. */
  editor: EditorState;
  onDeleted: () => void;
}

/** Commits `writes`, which delete the record that a dialog edits, after a confirmation. */
export function DeleteButton({ recordLabel, writes, editor, onDeleted }: Props): ReactElement {
  const { save, saving, blocked } = useSave();

  const confirmAndDelete = async (): Promise<void> => {
    const confirmed = await confirm({
      title: `Delete this ${recordLabel}?`,
      message: 'You can undo this for a few seconds afterwards.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed || !(await save(writes, { undoMessage: `The ${recordLabel} was deleted.` })))
      return;
    editor.discard();
    onDeleted();
  };

  return (
    <Button
      destructive
      loading={saving}
      disabled={blocked}
      onPress={() => void confirmAndDelete()}
      style={styles.alignStart}
    >
      Delete
    </Button>
  );
}

const styles = StyleSheet.create({
  alignStart: { marginRight: 'auto' },
});
