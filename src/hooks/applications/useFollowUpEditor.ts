import { followUpFormSchema } from '../../domain/applications/dialogForms';
import { buildFieldChanges } from '../../domain/applications/edits';
import type { Application } from '../../types/application.types';
import { useEditor } from '../useEditor';
import type { ItemEditor } from './itemEditor.types';

export function useFollowUpEditor(
  application: Application,
  onSaved: () => void,
): ItemEditor<typeof followUpFormSchema> {
  const { id, followUpDate } = application;
  const editor = useEditor({
    draftKey: `followUp:${id}`,
    schema: followUpFormSchema,
    stored: { followUpDate: followUpDate ?? '' },
    toChanges: (fields) => buildFieldChanges(application, fields),
    onSaved,
  });
  if (!followUpDate) return { editor };
  return {
    editor,
    buildDeletion: () => buildFieldChanges(application, { followUpDate: undefined }),
  };
}
