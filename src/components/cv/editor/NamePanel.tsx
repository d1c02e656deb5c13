import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatContactDetails } from '@/domain/evidence/describe';
import { problemWith } from '@/domain/cv/limits';
import type { EditSettings } from '@/hooks/cv/useCvEditor';
import { cvSchema } from '@/types/cv.types';
import type { Profile } from '@/types/profile.types';
import { Input } from '../../forms/Input';
import { Panel } from '../../layout/Panel';
import { Row } from '../../controls/Row';

interface Props {
  cvId: string;
  name: string;
  headline: string | undefined;
  profile: Profile | undefined;
  editSettings: EditSettings;
  readOnly: boolean;
}

/** The CV's name and headline, with links to its profile and its history. */
export const NamePanel = memo(function NamePanel({
  cvId,
  name,
  headline,
  profile,
  editSettings,
  readOnly,
}: Props): ReactElement {
  // `name` is stored trimmed, so the input keeps its own text to preserve a trailing space.
  const [inputText, setInputText] = useState(name);
  const contactDetails = profile ? formatContactDetails(profile) : '';
  const profileHeadline = profile?.headline ?? '';
  return (
    <Panel>
      <Input
        label="CV name"
        hint="Recruiters see this as the file’s name."
        value={inputText.trim() === name ? inputText : name}
        error={problemWith(cvSchema.entries.name, name)}
        readOnly={readOnly}
        lines={1}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        onChangeText={(text) => {
          const singleLine = text.replace(/\n$/, '').replace(/\n/g, ' ');
          setInputText(singleLine);
          editSettings({ name: singleLine.trim() }, 'name');
        }}
      />
      <Input
        label="Headline"
        hint={
          headline === undefined
            ? 'From your profile. Change it here for this CV only.'
            : 'For this CV only.'
        }
        value={headline ?? profileHeadline}
        error={problemWith(cvSchema.entries.headline, headline)}
        readOnly={readOnly}
        enterKeyHint="done"
        onChangeText={(text) =>
          editSettings({ headline: text === profileHeadline ? undefined : text }, 'headline')
        }
      />
      <View>
        <Row
          icon="account-outline"
          title={profile?.name ?? 'Add your name'}
          subtitle={contactDetails || 'Your profile heads every CV.'}
          onPress={() => router.push('/evidence/profile')}
        />
        <Row icon="history" title="History" onPress={() => router.push(`/cvs/${cvId}/history`)} />
      </View>
    </Panel>
  );
});
