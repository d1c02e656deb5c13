import { router } from 'expo-router';
import { getDefaultCvName } from '../../domain/cv/names';
import type { StoredCareer } from '../../domain/importing/career/preview/careerPreview';
import { buildFirstCvChanges } from '../../domain/onboarding/firstCvChanges';
import {
  createFirstCvForm,
  firstCvFormSchema,
  type FirstCvAnswers,
  type FirstCvForm,
} from '../../domain/onboarding/firstCvForm';
import { collections } from '../../domain/records/collections';
import { getLocalSettings } from '../../services/locale/localSettings';
import { useEditor, type Editor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';
import { useIsCatchingUp } from '../useRecords';

export interface FirstCvEditor extends Editor<FirstCvForm, FirstCvAnswers> {
  /** The stored records are stale, so saving could add an item twice. */
  isCatchingUp: boolean;
}

const DRAFT_KEY = 'cv:first';

export function useFirstCvEditor(stored: StoredCareer): FirstCvEditor {
  const newRecord = useNewRecord(DRAFT_KEY);
  const { id } = newRecord;
  const isCatchingUp = useIsCatchingUp([collections.profile, collections.evidence]);
  const editor = useEditor({
    draftKey: DRAFT_KEY,
    schema: firstCvFormSchema,
    stored: createFirstCvForm(stored.profile),
    newRecord,
    toChanges: (answers) => {
      const cvFields = {
        id,
        name: getDefaultCvName(answers.profile),
        settings: getLocalSettings(),
      };
      return buildFirstCvChanges(answers, cvFields, stored);
    },
    onSaved: () => router.replace(`/cvs/${id}`),
  });
  return { ...editor, isCatchingUp, blocked: editor.blocked || isCatchingUp };
}
