import { noteFormSchema } from '../../domain/applications/dialogForms';
import { deleteRecord, upsertRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import { useEditor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';
import { useRecord } from '../useRecords';
import type { ItemEditor } from './itemEditor.types';

export function useNoteEditor(
  applicationId: string,
  noteId: string | undefined,
  onSaved: () => void,
): ItemEditor<typeof noteFormSchema> {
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
  if (!noteId || !note) return { editor };
  return { editor, buildDeletion: () => [deleteRecord(collection, note)] };
}
