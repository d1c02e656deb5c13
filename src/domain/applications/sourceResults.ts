import type { Application } from '../../types/application.types';
import { groupItems } from '../../utils/arrays';
import { fold } from '../../utils/text';
import { hasReachedStage } from './stages';
import { hasInterview, hasReply } from './replyWaits';

export interface SourceResult {
  /** Undefined for the applications that have no source. */
  source: string | undefined;
  appliedCount: number;
  replyCount: number;
  interviewCount: number;
}

function countResults(applied: readonly Application[]): SourceResult {
  return {
    source: applied[0]?.source,
    appliedCount: applied.length,
    replyCount: applied.filter(hasReply).length,
    interviewCount: applied.filter(hasInterview).length,
  };
}

/** Counts sent applications by source, the most used first and those without a source last. */
export function countResultsBySource(applications: readonly Application[]): SourceResult[] {
  const applied = applications.filter((application) => hasReachedStage(application, 'applied'));
  const groupsByKey = groupItems(applied, ({ source = '' }) => fold(source));
  return [...groupsByKey.values()]
    .map(countResults)
    .sort((a, b) => Number(!a.source) - Number(!b.source) || b.appliedCount - a.appliedCount);
}
