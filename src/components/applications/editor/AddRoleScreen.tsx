import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useNewRoleEditor } from '@/hooks/applications/useRoleEditor';
import { notify } from '@/hooks/feedback';
import { useSharedAdvert } from '@/hooks/sharing/useSharedAdvert';
import { useWindowClass } from '@/hooks/useWindowClass';
import { Row } from '../../controls/Row';
import { FormScreen } from '../../forms/FormScreen';
import { LabelFields } from '../labels/LabelFields';
import { AdvertBox } from './AdvertBox';
import { DetailFields } from './DetailFields';
import { DuplicateNotice } from './DuplicateNotice';
import { RoleFields } from './RoleFields';
import { StatusFields } from './StatusFields';

function openApplication(id: string): void {
  router.replace(`/applications/${id}`);
  notify('Application added.');
}

/** Pushes tailor setup over the detail screen, so that Back leads to the new application. */
function openTailorSetup(id: string): void {
  router.replace(`/applications/${id}`);
  router.push(`/applications/${id}/tailor`);
}

export function AddRoleScreen(): ReactElement {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const { editor, id } = useNewRoleEditor(next === 'tailor' ? openTailorSetup : openApplication);
  const { form, reader } = editor;
  const { wasOpenedByShare } = useSharedAdvert(editor);
  // On a phone, a focused title would open the keyboard before the posting is pasted.
  const { wide } = useWindowClass();
  const [showsDetails, setShowsDetails] = useState(editor.restored);
  if (reader.advert && !showsDetails) setShowsDetails(true);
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
      <AdvertBox title="Start with the posting" form={form} reader={reader} />
      <RoleFields
        form={form}
        reader={reader}
        onSubmit={editor.submit}
        autoFocus={wide && !wasOpenedByShare}
      />
      <DuplicateNotice form={form} excludedId={id} />
      {showsDetails ? (
        <>
          <DetailFields form={form} reader={reader} />
          <StatusFields form={form} />
          <LabelFields control={form.control} />
        </>
      ) : (
        <Row
          icon="plus"
          tone="primary"
          title="More details"
          subtitle="Deadline, requirements, status and tags"
          trailing={null}
          onPress={() => setShowsDetails(true)}
        />
      )}
    </FormScreen>
  );
}
