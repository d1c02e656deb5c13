// These rules depend on today's date, so they apply to forms only, and never to stored records.
import { compareMonths, parseMonth } from '../../utils/months';
import { fold } from '../../utils/text';
import type { EvidenceForm } from './evidenceForm';

type DateField = 'startDate' | 'endDate' | 'completedDate';

const ONGOING =
  /^(?:present|current|now|ongoing|today|to date|heute|aktuell|aujourd['’]hui|en cours|actual)/;

/** A signed contract may start next year, and a degree or a fixed term may end in several. */
const MAX_YEARS_AHEAD = { startDate: 1, endDate: 10 };

/** Checks whether an end date says that the period has not ended, as "Present" does. */
export function isOngoingWord(typed: string): boolean {
  return ONGOING.test(fold(typed).trim());
}

function isLaterThan(typed: string, today: string, yearsAhead = 0): boolean {
  const month = parseMonth(typed);
  const limit = `${Number(today.slice(0, 4)) + yearsAhead}${today.slice(4, 7)}`;
  return month !== undefined && compareMonths(month, limit) > 0;
}

/** Returns a message for each date of `form` that is readable, but cannot be true on `today`. */
export function findDateErrors(
  form: EvidenceForm,
  today: string,
): Partial<Record<DateField, string>> {
  const errors: Partial<Record<DateField, string>> = {};
  if (form.kind === 'course' && isLaterThan(form.completedDate, today)) {
    errors.completedDate = 'This is in the future. Leave it empty until you have finished.';
  }
  if (form.kind !== 'experience' && form.kind !== 'education') return errors;

  const isCurrent = form.kind === 'experience' && form.current;
  if (isCurrent && isLaterThan(form.startDate, today)) {
    errors.startDate = 'This is in the future, so it can’t be current. Is the year right?';
  } else if (isLaterThan(form.startDate, today, MAX_YEARS_AHEAD.startDate)) {
    errors.startDate = 'This is over a year from now. Is the year right?';
  }
  if (form.kind === 'education' && isOngoingWord(form.endDate)) {
    errors.endDate = 'Enter when you expect to finish, or leave this empty.';
  } else if (isLaterThan(form.endDate, today, MAX_YEARS_AHEAD.endDate)) {
    errors.endDate = 'This is over ten years from now. Is the year right?';
  }
  return errors;
}
