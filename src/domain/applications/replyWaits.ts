import type { Application } from '../../types/application.types';
import { daysBetween } from '../../utils/days';

const WAIT_SPANS = [
  { label: 'Up to a week', from: 0, to: 7 },
  { label: '8 to 14 days', from: 8, to: 14 },
  { label: '15 to 28 days', from: 15, to: 28 },
  { label: 'Longer', from: 29, to: Infinity },
];

export interface ReplyWaits {
  replies: number;
  /** The median, which one very late reply cannot move. */
  usualDays: number | undefined;
  spans: { label: string; count: number }[];
}

/** Days from applying to the employer's first response: an interview, an offer or a rejection. */
function getWaitDays(application: Application): number[] {
  const { appliedDate, interviewingDate, offerDate, outcome, statusDate } = application;
  const rejectedDate = outcome === 'rejected' ? statusDate : undefined;
  const replyDate = interviewingDate ?? offerDate ?? rejectedDate;
  // Imported rows often repeat one date for both events, so a wait of 0 days is excluded.
  if (!appliedDate || !replyDate || replyDate <= appliedDate) return [];
  return [daysBetween(appliedDate, replyDate)];
}

function medianOf(sorted: readonly number[]): number | undefined {
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? undefined : Math.round((lower + upper) / 2);
}

export function replyWaits(applications: readonly Application[]): ReplyWaits {
  const waits = applications.flatMap(getWaitDays).sort((a, b) => a - b);
  return {
    replies: waits.length,
    usualDays: medianOf(waits),
    spans: WAIT_SPANS.map(({ label, from, to }) => ({
      label,
      count: waits.filter((days) => days >= from && days <= to).length,
    })),
  };
}
