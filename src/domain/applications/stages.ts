import type { Application, Outcome, Status } from '../../types/application.types';
import { STATUSES } from '../../types/application.types';

/** The statuses that mark headway, and the field that holds the day each was first reached. */
export const STAGES = [
  { status: 'applied', field: 'appliedDate' },
  { status: 'interviewing', field: 'interviewingDate' },
  { status: 'offer', field: 'offerDate' },
] as const;

export type StageDates = Pick<Application, (typeof STAGES)[number]['field']>;

/** Nobody declines an offer that was never made, or is rejected without applying. */
const STAGE_IMPLIED_BY: Record<Outcome, Status> = {
  accepted: 'offer',
  declined: 'offer',
  rejected: 'applied',
  noReply: 'applied',
  withdrawn: 'saved',
};

export function getStatusRank(status: Status): number {
  return STATUSES.indexOf(status);
}

/** How far an application got, whether or not it has closed since. */
export function getFurthestStage({
  status,
  previousStatus = 'saved',
  outcome,
}: Pick<Application, 'status' | 'previousStatus' | 'outcome'>): Status {
  if (status !== 'closed') return status;
  const implied = outcome ? STAGE_IMPLIED_BY[outcome] : 'saved';
  return getStatusRank(implied) > getStatusRank(previousStatus) ? implied : previousStatus;
}

/** A stage that was skipped counts as reached. */
export function hasReachedStage(application: Application, stage: Status): boolean {
  return getStatusRank(getFurthestStage(application)) >= getStatusRank(stage);
}

/** A move back takes back the stages beyond it, so that a slip is not counted for ever. */
export function getStageDatesAfter(before: StageDates, to: Status, date: string): StageDates {
  const after: StageDates = {};
  for (const { status, field } of STAGES) {
    if (status === to) after[field] = before[field] ?? date;
    else after[field] = getStatusRank(status) < getStatusRank(to) ? before[field] : undefined;
  }
  return after;
}
