import type * as v from 'valibot';
import { debriefFormSchema } from '../../domain/applications/dialogForms';
import { buildInterviewChanges } from '../../domain/applications/edits';
import type { Application, Interview } from '../../types/application.types';
import { useEditor, type Editor } from '../useEditor';

export function useDebriefEditor(
  application: Application,
  interview: Interview,
  onSaved: () => void,
): Editor<v.InferInput<typeof debriefFormSchema>> {
  return useEditor({
    draftKey: `debrief:${application.id}:${interview.id}`,
    schema: debriefFormSchema,
    stored: { debrief: interview.debrief ?? '', people: interview.people ?? '' },
    toChanges: (fields) => buildInterviewChanges(application, { ...interview, ...fields }),
    onSaved,
  });
}
