import { contactFormSchema } from '../../domain/applications/dialogForms';
import { buildFieldChanges } from '../../domain/applications/edits';
import type { Application } from '../../types/application.types';
import { removeItem, upsertItem } from '../../utils/arrays';
import { useEditor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';
import type { ItemEditor } from './itemEditor.types';

/** Edits the contact with `contactId`, or a new one if that is undefined. */
export function useContactEditor(
  application: Application,
  contactId: string | undefined,
  onSaved: () => void,
): ItemEditor<typeof contactFormSchema> {
  const { contacts } = application;
  const draftKey = `contact:${application.id}:${contactId ?? 'new'}`;
  const newRecord = useNewRecord(draftKey);
  const id = contactId ?? newRecord.id;
  const {
    name = '',
    role = '',
    email = '',
    phone = '',
  } = contacts?.find((contact) => contact.id === id) ?? {};
  const editor = useEditor({
    draftKey,
    newRecord,
    schema: contactFormSchema,
    stored: { name, role, email, phone },
    toChanges: (fields) =>
      buildFieldChanges(application, { contacts: upsertItem(contacts, { id, ...fields }) }),
    onSaved,
  });
  if (!contactId) return { editor };
  return {
    editor,
    buildDeletion: () => buildFieldChanges(application, { contacts: removeItem(contacts, id) }),
  };
}
