import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { getValidationError } from '@/domain/cv/limits';
import { formatContactDetails } from '@/domain/evidence/describe';
import type { EditSettings } from '@/hooks/cv/useCvEditor';
import { cvSchema } from '@/types/cv.types';
import type { Profile } from '@/types/profile.types';
import { Row } from '../../controls/Row';
import { Input } from '../../forms/Input';
import { Panel } from '../../layout/Panel';

interface Props {
  headline: string | undefined;
  profile: Profile | undefined;
  editSettings: EditSettings;
  readOnly: boolean;
}

/** The top of the CV: a link to the profile that supplies its letterhead, and its own headline. */
export const HeadlinePanel = memo(function HeadlinePanel({
  headline,
  profile,
  editSettings,
  readOnly,
}: Props): ReactElement {
  const contactDetails = profile ? formatContactDetails(profile) : '';
  const profileHeadline = profile?.headline ?? '';
  return (
    <Panel>
      <Row
        title={profile?.name ?? 'Add your name'}
        subtitle={contactDetails || 'Add your contact details, so that employers can reach you.'}
        onPress={() => router.push('/evidence/profile')}
      />
      <Input
        label="Headline"
        hint="A change here is for this CV only."
        value={headline ?? profileHeadline}
        error={getValidationError(cvSchema.entries.headline, headline)}
        readOnly={readOnly}
        lines={1}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        onChangeText={(text) =>
          editSettings(
            { headline: text === profileHeadline ? undefined : text.replace(/\n/g, ' ') },
            'headline',
          )
        }
      />
    </Panel>
  );
});
