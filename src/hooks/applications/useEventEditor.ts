import type * as v from 'valibot';
import { findEventDateConflict } from '../../domain/applications/dateConflicts';
import { eventFormSchema } from '../../domain/applications/dialogForms';
import { buildEventEditChanges } from '../../domain/applications/timelineEdits';
import type { Application, StatusEvent } from '../../types/application.types';
import { useEditor, type Editor } from '../useEditor';
import { addDateConfirmation } from './confirmEventDate';

export function useEventEditor(
  application: Application,
  events: readonly StatusEvent[],
  event: StatusEvent,
  onSaved: () => void,
): Editor<v.InferInput<typeof eventFormSchema>> {
  const editor = useEditor({
    draftKey: `event:${application.id}:${event.id}`,
    schema: eventFormSchema,
    stored: { date: event.date, note: event.note ?? '' },
    toChanges: (fields) => buildEventEditChanges(application, events, event, fields),
    onSaved,
  });
  return addDateConfirmation(editor, ({ date }) => findEventDateConflict(events, event, date));
}
