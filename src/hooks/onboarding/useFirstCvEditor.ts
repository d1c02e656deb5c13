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
import { getLocalSettings } from '../../services/locale/localSettings';
import { useEditor, type Editor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';

export type FirstCvEditor = Editor<FirstCvForm, FirstCvAnswers>;

const DRAFT_KEY = 'cv:first';

export function useFirstCvEditor(stored: StoredCareer): FirstCvEditor {
  const newRecord = useNewRecord(DRAFT_KEY);
  const { id } = newRecord;
  return useEditor({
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
}
