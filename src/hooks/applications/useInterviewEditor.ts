import { interviewFormSchema } from '../../domain/applications/dialogForms';
import { buildFieldChanges, buildInterviewChanges } from '../../domain/applications/edits';
import type { Application } from '../../types/application.types';
import { removeItem } from '../../utils/arrays';
import { useEditor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';
import type { ItemEditor } from './itemEditor.types';

/** Edits the interview with `interviewId`, or a new one if that is undefined. */
export function useInterviewEditor(
  application: Application,
  interviewId: string | undefined,
  onSaved: () => void,
): ItemEditor<typeof interviewFormSchema> {
  const draftKey = `interview:${application.id}:${interviewId ?? 'new'}`;
  const newRecord = useNewRecord(draftKey);
  const id = interviewId ?? newRecord.id;
  const interview = application.interviews?.find((each) => each.id === id);
  const editor = useEditor({
    draftKey,
    newRecord,
    schema: interviewFormSchema,
    stored: {
      date: interview?.date ?? '',
      time: interview?.time ?? '',
      place: interview?.place ?? '',
      round: interview?.round ?? '',
      people: interview?.people ?? '',
      questions: interview?.questions ?? '',
      debrief: interview?.debrief ?? '',
    },
    toChanges: (fields) => buildInterviewChanges(application, { ...interview, ...fields, id }),
    onSaved,
  });
  if (!interviewId) return { editor };
  const interviews = removeItem(application.interviews, id);
  return { editor, buildDeletion: () => buildFieldChanges(application, { interviews }) };
}
