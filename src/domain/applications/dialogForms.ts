import * as v from 'valibot';
import type { Application, Status } from '../../types/application.types';
import {
  contactSchema,
  interviewSchema,
  noteSchema,
  OUTCOMES,
  statusEventSchema,
} from '../../types/application.types';
import { daySchema, orAbsent } from '../../types/fields.types';
import { typedPhoneSchema } from '../../types/reach.types';
import { today } from '../../utils/days';
import { completeLink, isWebLink } from '../../utils/links';
import { parseClockTime } from './clockTime';

export const CHOOSE_OUTCOME = 'Choose why it closed.';

const requiredPastDaySchema = v.pipe(
  daySchema,
  v.check((day) => day <= today(), 'Choose today or an earlier day.'),
);

export const pastDaySchema = orAbsent(requiredPastDaySchema);

export const eventFormSchema = v.object({
  date: requiredPastDaySchema,
  note: statusEventSchema.entries.note,
});

const moveFieldsSchema = v.object({
  outcome: v.optional(v.picklist(OUTCOMES)),
  date: pastDaySchema,
  note: statusEventSchema.entries.note,
});
export type MoveValues = v.InferInput<typeof moveFieldsSchema>;
export type MoveResult = v.InferOutput<typeof moveFieldsSchema>;

/** Changing the outcome of a closed application keeps its closing date by default. */
export function getMoveValues(
  { status, statusDate, outcome }: Application,
  to: Status,
): MoveValues {
  const isOutcomeChange = status === 'closed' && to === 'closed';
  return isOutcomeChange ? { date: statusDate, note: '', outcome } : { date: today(), note: '' };
}

/** Requires `outcome` only when `to` is `closed`. */
export function createMoveFormSchema(to: Status): v.GenericSchema<MoveValues, MoveResult> {
  return v.pipe(
    moveFieldsSchema,
    v.forward(
      v.check(({ outcome }) => to !== 'closed' || outcome !== undefined, CHOOSE_OUTCOME),
      ['outcome'],
    ),
  );
}

/** `meet.example/abc` is a link to complete, while `St.Albans` and `Room 2.14` are places. */
function completePlace(place: string | undefined): string | undefined {
  const link = place && /\.[a-z]{2,}\//.test(place) ? completeLink(place) : '';
  return isWebLink(link) ? link : place;
}

export const interviewFormSchema = v.object({
  ...v.pick(interviewSchema, ['round', 'people', 'questions', 'debrief']).entries,
  date: daySchema,
  time: orAbsent(
    v.pipe(
      v.string(),
      v.transform(parseClockTime),
      v.string('Enter a time, such as 14:30 or 2:30 pm.'),
    ),
  ),
  place: v.pipe(
    interviewSchema.entries.place,
    v.transform(completePlace),
    interviewSchema.entries.place,
  ),
});

export const debriefFormSchema = v.pick(interviewSchema, ['debrief', 'people']);

export const followUpFormSchema = v.object({ followUpDate: daySchema });

export const contactFormSchema = v.object({
  ...v.omit(contactSchema, ['id']).entries,
  phone: orAbsent(typedPhoneSchema),
});

export const noteFormSchema = v.pick(noteSchema, ['text']);
