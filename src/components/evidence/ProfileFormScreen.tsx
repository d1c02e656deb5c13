import type { ReactElement } from 'react';
import { allLoaded } from '../../domain/records/loadables';
import { useProfile } from '../../hooks/evidence/useEvidence';
import { RecordScreen } from '../layout/RecordScreen';
import { ProfileEditor } from './ProfileEditor';

export function ProfileFormScreen(): ReactElement {
  const loaded = allLoaded({ profile: useProfile() });
  return (
    <RecordScreen from={loaded} title="Profile" noun="profile" back="/evidence">
      {({ profile }) => <ProfileEditor profile={profile} />}
    </RecordScreen>
  );
}
