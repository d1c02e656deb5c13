import type { ReactElement } from 'react';
import { allLoaded } from '../../domain/records/loadables';
import { MAIN, collections } from '../../domain/records/collections';
import { useRecord } from '../../hooks/useRecords';
import { RecordScreen } from '../layout/RecordScreen';
import { ProfileEditor } from './ProfileEditor';

export function ProfileFormScreen(): ReactElement {
  const loaded = allLoaded({ profile: useRecord(collections.profile, MAIN) });
  return (
    <RecordScreen from={loaded} title="Profile" noun="profile" back="/evidence">
      {({ profile }) => <ProfileEditor profile={profile} />}
    </RecordScreen>
  );
}
