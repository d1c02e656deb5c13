import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Application, Outcome, Status } from '../../types/application.types';
import { OUTCOMES } from '../../types/application.types';
import { dateOf, dayOf, daysAfter } from '../../utils/days';
import { hasReachedStage, STAGES } from './stages';

export interface WeekCount {
  /** The week's Monday. */
  start: string;
  count: number;
}

export function listAppliedDays(applications: readonly Application[]): string[] {
  return applications.flatMap(({ appliedDate }) => appliedDate ?? []).sort();
}

export function getWeekStart(day: string): string {
  return dayOf(startOfISOWeek(dateOf(day)));
}

/** A run of weeks, oldest first, that ends with the week of `lastDay`. */
export function countByWeek(days: readonly string[], lastDay: string, weeks: number): WeekCount[] {
  const lastMonday = getWeekStart(lastDay);
  return Array.from({ length: weeks }, (_, index) => {
    const start = daysAfter(lastMonday, 7 * (index + 1 - weeks));
    const end = daysAfter(start, 7);
    return { start, count: days.filter((day) => day >= start && day < end).length };
  });
}

export function countByStage(
  applications: readonly Application[],
): { status: Status; count: number }[] {
  return ['saved' as const, ...STAGES.map(({ status }) => status)].map((status) => ({
    status,
    count: applications.filter((application) => hasReachedStage(application, status)).length,
  }));
}

/** An imported application may be closed with no reason, and gets a row of its own. */
export function countByOutcome(
  applications: readonly Application[],
): { outcome: Outcome | undefined; count: number }[] {
  const closed = applications.filter(({ status }) => status === 'closed');
  return [...OUTCOMES, undefined]
    .map((outcome) => ({
      outcome,
      count: closed.filter((each) => each.outcome === outcome).length,
    }))
    .filter(({ outcome, count }) => outcome !== undefined || count > 0);
}
