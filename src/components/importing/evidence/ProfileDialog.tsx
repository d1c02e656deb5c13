import type { ReactElement } from 'react';
import { getProfileValues, profileFormSchema } from '@/domain/evidence/profileForm';
import type { ProfilePreview } from '@/domain/importing/career/preview/careerPreview';
import { usePreviewForm } from '@/hooks/importing/usePreviewForm';
import type { ProfileFields } from '@/types/profile.types';
import { Notice } from '../../display/Notice';
import { ProfileInputs } from '../../evidence/ProfileInputs';
import { FormDialog } from '../../forms/FormDialog';
import { SourceLines } from './SourceLines';

interface Props {
  profile: ProfilePreview;
  onSubmit: (fields: ProfileFields) => void;
  onClose: () => void;
}

const SOURCE_LINE_COUNT = 8;

export function ProfileDialog({ profile, onSubmit, onClose }: Props): ReactElement {
  const defaultValues = getProfileValues(profile.fields);
  const editor = usePreviewForm(profileFormSchema, defaultValues, onSubmit, {
    validateOnMount: profile.validationMessage !== undefined,
  });
  return (
    <FormDialog title="Edit profile" editor={editor} onClose={onClose} saveLabel="Done">
      {profile.doubts && <Notice tone="warning">{profile.doubts.join(' ')}</Notice>}
      <SourceLines lines={profile.sourceLines?.slice(0, SOURCE_LINE_COUNT)} />
      <ProfileInputs form={editor.form} />
    </FormDialog>
  );
}
