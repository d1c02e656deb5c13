import { countOf } from '../../utils/text';
import type { RunProgress } from './runProgress';

/** The combined state of all of a CV's tailor runs. */
export type ReviewStatus =
  | { state: 'undecided'; undecidedCount: number }
  | { state: 'none' | 'pending' | 'failed' | 'decided' };

interface ReviewStatusInput {
  runCount: number;
  undecidedCount: number;
  /** The newest run, if it is pending or has failed. */
  progress: RunProgress | undefined;
}

export function getReviewStatus({
  runCount,
  undecidedCount,
  progress,
}: ReviewStatusInput): ReviewStatus {
  if (undecidedCount > 0) return { state: 'undecided', undecidedCount };
  if (progress) return { state: progress.problem ? 'failed' : 'pending' };
  return { state: runCount > 0 ? 'decided' : 'none' };
}

/** Returns the message to show while `status` blocks export, or `undefined` if it does not. */
export function getExportBlockReason(status: ReviewStatus): string | undefined {
  switch (status.state) {
    case 'undecided':
      return `Decide ${countOf(status.undecidedCount, 'suggestion')} before you export.`;
    case 'pending':
      return 'Wait for the suggestions before you export.';
    default:
      return undefined;
  }
}

export function describeReviewStatus(status: ReviewStatus): string {
  switch (status.state) {
    case 'undecided':
      return `${status.undecidedCount} waiting for your decision`;
    case 'pending':
      return 'The AI is still working';
    case 'failed':
      return 'The last run gave no suggestions';
    default:
      return 'Nothing left to decide';
  }
}
