import type { ReactElement } from 'react';
import { useContactEditor } from '@/hooks/applications/useContactEditor';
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
  const { editor, buildDeletion } = useContactEditor(application, contactId, onClose);
  const { control } = editor.form;

  return (
    <FormDialog
      title={contactId ? 'Edit contact' : 'Add a contact'}
      editor={editor}
      onClose={onClose}
      secondary={
        buildDeletion && (
          <DeleteButton
            recordLabel="contact"
            editor={editor}
            writes={buildDeletion}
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
