import {
  buildAdditionChanges,
  buildEditChanges,
  editorSchema,
  getEditorValues,
  type EditorResult,
  type EditorValues,
} from '../../domain/applications/editorForm';
import { buildRenameChanges } from '../../domain/letter/renameRole';
import { collections } from '../../domain/records/collections';
import { readCollection } from '../../sync/records';
import type { Application, Posting } from '../../types/application.types';
import { useAdvertReader, type AdvertReader } from '../adverts/useAdvertReader';
import { useEvidence } from '../evidence/useEvidence';
import { useFormAnswers } from '../formAnswers/useFormAnswers';
import { useLetter } from '../letter/useLetter';
import { useEditor, type Editor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';
import { useApplication } from './useApplication';

export interface RoleEditor extends Editor<EditorValues, EditorResult> {
  reader: AdvertReader;
}

function useEditorWithReader(editor: Editor<EditorValues, EditorResult>): RoleEditor {
  const reader = useAdvertReader(editor.form);
  return { ...editor, reader, submit: () => void reader.flush().then(editor.submit) };
}

export function useNewRoleEditor(onSaved: (id: string) => void): {
  editor: RoleEditor;
  id: string;
} {
  const draftKey = 'application:new';
  const newRecord = useNewRecord(draftKey);
  const { id } = newRecord;
  // An earlier unconfirmed write with this id may have been committed.
  const existing = useApplication(id).value;
  const editor = useEditor({
    draftKey,
    newRecord,
    schema: editorSchema,
    stored: getEditorValues(),
    toChanges: async (result) => {
      if (!existing) return buildAdditionChanges(id, result);
      const [posting] = await readCollection(collections.posting(id));
      return buildEditChanges(existing, posting, result);
    },
    onSaved: () => onSaved(id),
  });
  return { editor: useEditorWithReader(editor), id };
}

export function useRoleEditor(
  application: Application,
  posting: Posting | undefined,
  onSaved: () => void,
): RoleEditor {
  const evidence = useEvidence().value ?? [];
  const texts = {
    applicationId: application.id,
    letter: useLetter(application.id).value,
    formAnswers: useFormAnswers(application.id).value,
  };
  const editor = useEditor({
    draftKey: `application:${application.id}`,
    schema: editorSchema,
    stored: getEditorValues(application, posting),
    toChanges: (result) => [
      ...buildEditChanges(application, posting, result),
      ...buildRenameChanges(texts, {
        from: application,
        to: { ...application, ...result },
        evidence,
      }),
    ],
    onSaved,
  });
  return useEditorWithReader(editor);
}
