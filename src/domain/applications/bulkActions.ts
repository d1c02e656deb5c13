import type { Application, Outcome, Status } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { countOf, formatCount } from '../../utils/text';
import { STATUS_LABELS } from './statuses';
import { getMoveKind } from './statusMoves';

/** An action on several applications that awaits the user's confirmation. */
export type BulkRequest = { applicationIds: readonly string[] } & (
  { action: 'move'; to: Status; outcome?: Outcome } | { action: 'tag' }
);

export interface BulkWrite {
  /** The changes of each application, which are saved together or not at all. */
  changeGroups: Change[][];
  /** Says, as a sentence, that `count` of the applications were changed. */
  describeResult: (count: number) => string;
}

/** Counts applications. */
export interface BulkProgress {
  savedCount: number;
  waitingCount: number;
  refusedCount: number;
  /** The device had no room to store some of the waiting changes. */
  isMemoryOnly: boolean;
}

interface BulkMovePlan {
  movable: Application[];
  backwardCount: number;
  /** Applications that already have the target status. */
  unchangedCount: number;
  /** Closed applications that cannot reopen to the target status. */
  blockedCount: number;
}

export function planBulkMove(applications: readonly Application[], to: Status): BulkMovePlan {
  const candidates = applications.filter(({ status }) => status !== to);
  const movable = candidates.filter((application) => getMoveKind(application, to));
  return {
    movable,
    backwardCount: movable.filter((application) => getMoveKind(application, to) === 'backward')
      .length,
    unchangedCount: applications.length - candidates.length,
    blockedCount: candidates.length - movable.length,
  };
}

export function formatApplicationCount(count: number): string {
  return countOf(count, 'application');
}

export function describeBulkMove(count: number, to: Status): string {
  return to === 'closed'
    ? `Closed ${formatApplicationCount(count)}.`
    : `Moved ${formatApplicationCount(count)} to ${STATUS_LABELS[to]}.`;
}

export function describeBulkProgress(
  { savedCount, waitingCount, refusedCount, isMemoryOnly }: BulkProgress,
  describeResult: BulkWrite['describeResult'],
): string {
  const sentences = savedCount > 0 ? [describeResult(savedCount)] : [];
  if (refusedCount > 0)
    sentences.push(`${formatApplicationCount(refusedCount)} could not be changed.`);
  if (waitingCount > 0) {
    sentences.push(
      `Still to be saved: ${formatApplicationCount(waitingCount)}.`,
      isMemoryOnly
        ? 'Leave the app open until that is done.'
        : 'That finishes by itself when the connection allows.',
    );
  }
  return sentences.join(' ');
}

const LISTED_EMPLOYER_COUNT = 4;

/** `Contoso, Fabrikam, Litware, Northwind and 15 more`. */
export function listEmployers(applications: readonly Application[]): string {
  const names = applications.slice(0, LISTED_EMPLOYER_COUNT).map(({ employer }) => employer);
  const remainingCount = applications.length - names.length;
  const suffix = remainingCount > 0 ? ` and ${formatCount(remainingCount)} more` : '';
  return names.join(', ') + suffix;
}
