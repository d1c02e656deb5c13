import type { Application, Outcome } from '../../types/application.types';
import { daysBetween } from '../../utils/days';
import { hasReachedStage } from './stages';

const REPLY_OUTCOMES: readonly (Outcome | undefined)[] = ['accepted', 'declined', 'rejected'];

const WAIT_SPANS = [
  { label: 'Up to a week', from: 0, to: 7 },
  { label: '8 to 14 days', from: 8, to: 14 },
  { label: '15 to 28 days', from: 15, to: 28 },
  { label: 'Longer', from: 29, to: Infinity },
];

export interface ReplyWaits {
  replyCount: number;
  /** The replies whose dates give a wait. */
  measuredCount: number;
  /** The median, which one very late reply cannot move. */
  usualDays: number | undefined;
  spans: { label: string; count: number }[];
}

export function hasInterview(application: Application): boolean {
  return Boolean(application.interviews?.length) || hasReachedStage(application, 'interviewing');
}

/** A reply is an interview, an offer or a rejection. */
export function hasReply(application: Application): boolean {
  return hasInterview(application) || REPLY_OUTCOMES.includes(application.outcome);
}

/** Returns the days from applying to the first reply up to `today`, or nothing if unknown. */
function getWaitDays(application: Application, today: string): number[] {
  const { appliedDate, interviewingDate, offerDate, outcome, statusDate } = application;
  const interviewDates = (application.interviews ?? []).map(({ date }) => date);
  const closingDate = REPLY_OUTCOMES.includes(outcome) ? statusDate : undefined;
  const [replyDate] = [interviewingDate, offerDate, closingDate, ...interviewDates]
    .filter((date) => date !== undefined && date <= today)
    .sort();
  // Imported rows often repeat one date for both events, so a wait of 0 days is excluded.
  if (!appliedDate || !replyDate || replyDate <= appliedDate) return [];
  return [daysBetween(appliedDate, replyDate)];
}

function getMedian(sorted: readonly number[]): number | undefined {
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? undefined : Math.round((lower + upper) / 2);
}

export function getReplyWaits(applications: readonly Application[], today: string): ReplyWaits {
  const answered = applications.filter(hasReply);
  const waits = answered.flatMap((each) => getWaitDays(each, today)).sort((a, b) => a - b);
  return {
    replyCount: answered.length,
    measuredCount: waits.length,
    usualDays: getMedian(waits),
    spans: WAIT_SPANS.map(({ label, from, to }) => ({
      label,
      count: waits.filter((days) => days >= from && days <= to).length,
    })),
  };
}
