import * as v from 'valibot';
import type { CvEntry } from '../../types/cv.types';
import { endDateProblem, monthSchema } from '../../types/evidence.types';
import { orAbsent } from '../../types/fields.types';

export type TypedPeriod = Record<'startDate' | 'endDate', string>;
export type Period = Pick<CvEntry, keyof TypedPeriod>;

const typedMonth = orAbsent(monthSchema);

/** The dates of a job as typed. There is a period only while both make sense together. */
export function readPeriod(typed: TypedPeriod): { period?: Period; errors?: Partial<TypedPeriod> } {
  const start = v.safeParse(typedMonth, typed.startDate);
  const end = v.safeParse(typedMonth, typed.endDate);
  if (!start.success || !end.success) {
    return { errors: { startDate: start.issues?.[0].message, endDate: end.issues?.[0].message } };
  }
  const period = { startDate: start.output, endDate: end.output };
  const problem = endDateProblem({ kind: 'experience', ...period });
  return problem ? { errors: { endDate: problem } } : { period };
}
