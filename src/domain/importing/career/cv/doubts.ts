import type { CvLine } from '../lines/cvLine';
import { findAmbiguousDates } from './numericDates';

/** What the preview asks about an item that may have been misread. */
export const DOUBTS = {
  name: 'Is this your full name?',
  swapped: 'Are the title and the employer the right way round?',
  fields: 'Are the title and the employer right?',
  inheritedEmployer: 'The employer is taken from the job above. Is it the same one?',
  dates: 'Are the dates right?',
  mergedJob: 'Does one of its lines start another job?',
  kind: 'Is this a job?',
  institution: 'Are the qualification and the institution right?',
};

/** Describes the first date of `lines` that loses its month because the date order is unknown. */
export function describeAmbiguousDate(lines: readonly CvLine[]): string | undefined {
  const [date] = lines.flatMap(({ text, dateOrder }) =>
    dateOrder ? [] : findAmbiguousDates(text),
  );
  return date && `In “${date}”, either number could be the month, so only the year was kept.`;
}
