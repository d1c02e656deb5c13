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

/** The last part of the form that is shown. */
type FormExtent = 'posting' | 'role' | 'details';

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
  // On a phone, a focused box would open the keyboard before the posting is pasted.
  const { wide } = useWindowClass();
  const { errors } = useFormState({ control: form.control });
  const [extent, setExtent] = useState<FormExtent>(editor.restored ? 'details' : 'posting');
  if (reader.advert && extent !== 'details') setExtent('details');
  else if (errors.title && extent === 'posting') setExtent('role');
  // These fields cannot take focus, so a failed submit does not scroll them into view.
  const hasStatusError = Boolean(errors.outcome ?? errors.statusDate ?? errors.appliedDate);
  const problem = hasStatusError ? 'Not saved yet. See the message under Status.' : editor.problem;
  return (
    <FormScreen title="New application" back="/applications" editor={{ ...editor, problem }}>
      <AdvertBox
        title="Start with the posting"
        form={form}
        reader={reader}
        autoFocus={wide && !wasOpenedByShare}
      />
      {extent === 'posting' ? (
        <Row
          icon="pencil-outline"
          tone="primary"
          title="Type the details instead"
          subtitle="A title and employer are enough"
          trailing={null}
          onPress={() => setExtent('role')}
        />
      ) : (
        <RoleFields
          form={form}
          reader={reader}
          onSubmit={editor.submit}
          autoFocus={extent === 'role'}
        />
      )}
      <DuplicateNotice form={form} excludedId={id} />
      {extent === 'role' && (
        <Row
          icon="plus"
          tone="primary"
          title="More details"
          subtitle="Deadline, requirements, status and tags"
          trailing={null}
          onPress={() => setExtent('details')}
        />
      )}
      {extent === 'details' && (
        <>
          <DetailFields form={form} reader={reader} />
          <StatusFields form={form} />
          <LabelFields control={form.control} />
        </>
      )}
    </FormScreen>
  );
}
