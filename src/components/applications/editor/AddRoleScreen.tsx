import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useNewRoleEditor } from '@/hooks/applications/useRoleEditor';
import { notify } from '@/hooks/feedback';
import { goBack } from '@/hooks/navigation';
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

/** Pushes tailor setup over the detail screen, so that Back leads to the new application. */
function openTailorSetup(id: string): void {
  router.replace(`/applications/${id}`);
  router.push(`/applications/${id}/tailor`);
}

export function AddRoleScreen(): ReactElement {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const { editor, id } = useNewRoleEditor(next === 'tailor' ? openTailorSetup : handleSaved);
  const { form } = editor;
  // These fields cannot take focus, so a failed submit does not scroll them into view.
  const { errors } = useFormState({ control: form.control });
  const hasStatusError = Boolean(errors.outcome ?? errors.statusDate ?? errors.appliedDate);
  const problem = hasStatusError ? 'Not saved yet. See the message under Status.' : editor.problem;
  return (
    <FormScreen
      title="New application"
      back="/applications"
      subtitle="A title and employer are enough"
      editor={{ ...editor, problem }}
    >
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
