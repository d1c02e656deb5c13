import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNewRoleEditor } from '../../../hooks/applications/useRoleEditor';
import { notify } from '../../../hooks/feedback';
import { goBack } from '../../../hooks/navigation';
import { FormScreen } from '../../forms/FormScreen';
import { DuplicateNotice } from './DuplicateNotice';
import { RoleFields } from './RoleFields';
import { StatusFields } from './StatusFields';

function handleSaved(id: string): void {
  goBack('/applications');
  notify('Application added.', {
    label: 'Open',
    onPress: () => router.navigate(`/applications/${id}`),
  });
}

export function AddRoleScreen(): ReactElement {
  const { editor, id } = useNewRoleEditor(handleSaved);
  const { form } = editor;
  return (
    <FormScreen title="New application" back="/applications" editor={editor}>
      <RoleFields
        form={form}
        onSubmit={editor.submit}
        autoFocus
        duplicateNotice={<DuplicateNotice form={form} excludedId={id} />}
        statusFields={<StatusFields form={form} />}
      />
    </FormScreen>
  );
}
