import {
  getProfileValues,
  profileFormSchema,
  type ProfileForm,
} from '../../domain/evidence/profileForm';
import { upsertRecord } from '../../domain/records/changes';
import { MAIN, collections } from '../../domain/records/collections';
import type { Profile, ProfileFields } from '../../types/profile.types';
import { notify } from '../feedback';
import { goBack } from '../navigation';
import { useEditor, type Editor } from '../useEditor';

export function useProfileEditor(profile: Profile | undefined): Editor<ProfileForm, ProfileFields> {
  return useEditor({
    draftKey: 'profile',
    schema: profileFormSchema,
    stored: getProfileValues(profile),
    toChanges: (fields) => [upsertRecord(collections.profile, profile, MAIN, fields)],
    onSaved: () => {
      notify('Profile saved.');
      goBack('/evidence');
    },
  });
}
