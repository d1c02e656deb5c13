import type { ReactElement } from 'react';
import { allLoaded } from '../../domain/records/loadables';
import { MAIN, shelves } from '../../domain/records/shelves';
import { useRecord } from '../../hooks/useRecords';
import { RecordScreen } from '../layout/RecordScreen';
import { ProfileEditor } from './ProfileEditor';

export function ProfileFormScreen(): ReactElement {
  const loaded = allLoaded({ profile: useRecord(shelves.profile, MAIN) });
  return (
    <RecordScreen from={loaded} title="Profile" noun="profile" back="/evidence">
      {({ profile }) => <ProfileEditor profile={profile} />}
    </RecordScreen>
  );
}
