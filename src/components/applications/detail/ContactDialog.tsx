import type { ReactElement } from 'react';
import { contactFormSchema } from '@/domain/applications/dialogForms';
import { buildFieldChanges, upsertItem, removeItem } from '@/domain/applications/edits';
import { useEditor } from '@/hooks/useEditor';
import { useNewRecord } from '@/hooks/useNewRecord';
import type { Application } from '@/types/application.types';
import { FormDialog } from '../../forms/FormDialog';
import { KEYBOARDS } from '../../forms/keyboards';
import { getNextFieldProps } from '../../forms/nextField';
import { TextField } from '../../forms/TextField';
import { DeleteButton } from './DeleteButton';

interface Props {
  application: Application;
  /** Undefined for a new contact. */
  contactId?: string;
  onClose: () => void;
}

export function ContactDialog({ application, contactId, onClose }: Props): ReactElement {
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
    onSaved: onClose,
  });
  const { control } = editor.form;

  return (
    <FormDialog
      title={contactId ? 'Edit contact' : 'Add a contact'}
      editor={editor}
      onClose={onClose}
      secondary={
        contactId && (
          <DeleteButton
            recordLabel="contact"
            editor={editor}
            writes={() => buildFieldChanges(application, { contacts: removeItem(contacts, id) })}
            onDeleted={onClose}
          />
        )
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!contactId}
        {...getNextFieldProps(editor.form, 'role')}
      />
      <TextField
        control={control}
        name="role"
        label="Role"
        placeholder="Recruiter, hiring manager…"
        {...getNextFieldProps(editor.form, 'email')}
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        {...KEYBOARDS.email}
        {...getNextFieldProps(editor.form, 'phone')}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        {...KEYBOARDS.phone}
        onSubmitEditing={editor.submit}
      />
    </FormDialog>
  );
}
