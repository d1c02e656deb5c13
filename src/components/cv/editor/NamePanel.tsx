import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { problemWith } from '../../../domain/cv/limits';
import type { EditSettings } from '../../../hooks/cv/useCvEditor';
import { cvSchema } from '../../../types/cv.types';
import type { Profile } from '../../../types/profile.types';
import { Input } from '../../forms/Input';
import { Panel } from '../../layout/Panel';
import { Row } from '../../layout/Row';

interface Props {
  name: string;
  profile: Profile | undefined;
  editSettings: EditSettings;
  readOnly: boolean;
}

/** The CV's own name, and the way to the name and contact details that head it. */
export const NamePanel = memo(function NamePanel({
  name,
  profile,
  editSettings,
  readOnly,
}: Props): ReactElement {
  // The name is stored trimmed, which must not swallow a space as it is typed.
  const [typed, setTyped] = useState(name);
  const contact = [profile?.email, profile?.phone, profile?.location].filter(Boolean).join(' · ');
  return (
    <Panel>
      <Input
        label="CV name"
        hint="Recruiters see this as the file’s name."
        value={typed.trim() === name ? typed : name}
        error={problemWith(cvSchema.entries.name, name)}
        readOnly={readOnly}
        onChangeText={(text) => {
          setTyped(text);
          editSettings({ name: text.trim() }, 'name');
        }}
      />
      <Row
        icon="account-outline"
        title={profile?.name ?? 'Add your name'}
        subtitle={contact || 'Your profile heads every CV.'}
        onPress={() => router.push('/evidence/profile')}
      />
    </Panel>
  );
});
