import type { Outcome, Status } from '../../types/application.types';

export const STATUS_LABELS: Record<Status, string> = {
  saved: 'Saved',
  applied: 'Applied',
  interviewing: 'Interviewing',
  offer: 'Offer',
  closed: 'Closed',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  accepted: 'Accepted',
  declined: 'Declined',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
  noReply: 'No reply',
};

/** `Applied`, or `Closed · Rejected`. */
export function formatStatus(status: Status, outcome?: Outcome): string {
  return outcome ? `${STATUS_LABELS[status]} · ${OUTCOME_LABELS[outcome]}` : STATUS_LABELS[status];
}
