import type { ReactElement } from 'react';
import { useNoteEditor } from '@/hooks/applications/useNoteEditor';
import { FormDialog } from '../../forms/FormDialog';
import { TextField } from '../../forms/TextField';
import { DeleteButton } from './DeleteButton';

interface Props {
  applicationId: string;
  /** Undefined for a new note. */
  noteId?: string;
  onClose: () => void;
}

export function NoteDialog({ applicationId, noteId, onClose }: Props): ReactElement {
  const { editor, buildDeletion } = useNoteEditor(applicationId, noteId, onClose);
  return (
    <FormDialog
      title={noteId ? 'Edit note' : 'Add a note'}
      editor={editor}
      onClose={onClose}
      secondary={
        buildDeletion && (
          <DeleteButton
            recordLabel="note"
            editor={editor}
            writes={buildDeletion}
            onDeleted={onClose}
          />
        )
      }
    >
      <TextField control={editor.form.control} name="text" label="Note" lines={5} autoFocus />
    </FormDialog>
  );
}
