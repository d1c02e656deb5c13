import type * as v from 'valibot';
import { interviewFormSchema } from '../../domain/applications/dialogForms';
import { buildInterviewChanges } from '../../domain/applications/edits';
import type { Application } from '../../types/application.types';
import { useEditor, type Editor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';

type Schema = typeof interviewFormSchema;

/** Edits the interview with `interviewId`, or a new one if that is undefined. */
export function useInterviewEditor(
  application: Application,
  interviewId: string | undefined,
  onSaved: () => void,
): Editor<v.InferInput<Schema>, v.InferOutput<Schema>> {
  const draftKey = `interview:${application.id}:${interviewId ?? 'new'}`;
  const newRecord = useNewRecord(draftKey);
  const id = interviewId ?? newRecord.id;
  const interview = application.interviews?.find((each) => each.id === id);
  return useEditor({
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
}
