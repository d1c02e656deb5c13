import { noteFormSchema } from '@/domain/applications/dialogForms';
import { deleteRecord, upsertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { useEditor } from '@/hooks/useEditor';
import { useNewRecord } from '@/hooks/useNewRecord';
import { useRecord } from '@/hooks/useRecords';
import type { ReactElement } from 'react';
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
  const noteCollection = collections.notes(applicationId);
  const draftKey = `note:${applicationId}:${noteId ?? 'new'}`;
  const newRecord = useNewRecord(draftKey);
  const id = noteId ?? newRecord.id;
  const note = useRecord(noteCollection, id).value;
  const editor = useEditor({
    draftKey,
    newRecord,
    schema: noteFormSchema,
    stored: { text: note?.text ?? '' },
    toChanges: (fields) => [upsertRecord(noteCollection, note, id, fields)],
    onSaved: onClose,
  });

  return (
    <FormDialog
      title={noteId ? 'Edit note' : 'Add a note'}
      editor={editor}
      onClose={onClose}
      secondary={
        noteId &&
        note && (
          <DeleteButton
            recordLabel="note"
            editor={editor}
            writes={[deleteRecord(noteCollection, note)]}
            onDeleted={onClose}
          />
        )
      }
    >
      <TextField control={editor.form.control} name="text" label="Note" lines={5} autoFocus />
    </FormDialog>
  );
}
