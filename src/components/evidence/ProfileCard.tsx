import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatContactDetails } from '../../domain/evidence/describe';
import { useProfile } from '../../hooks/evidence/useEvidence';
import type { Profile } from '../../types/profile.types';
import { Loaded } from '../display/Loaded';
import { Panel } from '../layout/Panel';
import { Row } from '../controls/Row';

function formatSubtitle(profile: Profile): string {
  const contactDetails = formatContactDetails(profile) || 'No contact details yet';
  return [profile.headline, contactDetails, profile.extraLine].filter(Boolean).join('\n');
}

export function ProfileCard(): ReactElement {
  const loaded = useProfile();
  return (
    <Panel title="Profile" icon="account-outline">
      <Loaded from={loaded}>
        {(profile) => (
          <Row
            title={profile?.name ?? 'Add your name and contact details'}
            subtitle={profile ? formatSubtitle(profile) : 'They head every CV and letter.'}
            onPress={() => router.push('/evidence/profile')}
          />
        )}
      </Loaded>
    </Panel>
  );
}
