import { noteFormSchema } from '../../domain/applications/dialogForms';
import { deleteRecord, upsertRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import type { Note } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { useEditor, type Editor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';
import { useRecord } from '../useRecords';

interface NoteEditor {
  editor: Editor<Pick<Note, 'text'>>;
  /** Undefined for a new note. */
  deletionChanges: Change[] | undefined;
}

export function useNoteEditor(
  applicationId: string,
  noteId: string | undefined,
  onSaved: () => void,
): NoteEditor {
  const collection = collections.notes(applicationId);
  const draftKey = `note:${applicationId}:${noteId ?? 'new'}`;
  const newRecord = useNewRecord(draftKey);
  const id = noteId ?? newRecord.id;
  const note = useRecord(collection, id).value;
  const editor = useEditor({
    draftKey,
    newRecord,
    schema: noteFormSchema,
    stored: { text: note?.text ?? '' },
    toChanges: (fields) => [upsertRecord(collection, note, id, fields)],
    onSaved,
  });
  return { editor, deletionChanges: noteId && note ? [deleteRecord(collection, note)] : undefined };
}
