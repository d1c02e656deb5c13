import type { ReactElement } from 'react';
import { useProfileEditor } from '../../hooks/evidence/useProfileEditor';
import type { Profile } from '../../types/profile.types';
import { FormScreen } from '../forms/FormScreen';
import { Muted } from '../display/Muted';
import { ProfileInputs } from './ProfileInputs';

interface Props {
  profile: Profile | undefined;
}

export function ProfileEditor({ profile }: Props): ReactElement {
  const editor = useProfileEditor(profile);
  return (
    <FormScreen editor={editor} title="Profile" back="/evidence">
      <Muted>
        This heads every CV and letter. Your name and contact details never go to the AI.
      </Muted>
      <ProfileInputs form={editor.form} />
    </FormScreen>
  );
}
