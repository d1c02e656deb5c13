import type { Application } from '../../types/application.types';
import { filterByLabels } from './labelFilter';
import { countSources } from './labels';
import { hasReachedStage } from './stages';
import { hasInterview, hasReply } from './replyWaits';

export interface SourceResult {
  /** Undefined for the applications that have no source. */
  source: string | undefined;
  appliedCount: number;
  replyCount: number;
  interviewCount: number;
}

function countResults(source: string | undefined, applied: readonly Application[]): SourceResult {
  return {
    source,
    appliedCount: applied.length,
    replyCount: applied.filter(hasReply).length,
    interviewCount: applied.filter(hasInterview).length,
  };
}

/** Counts sent applications by source, the most used first and those without a source last. */
export function countResultsBySource(applications: readonly Application[]): SourceResult[] {
  const applied = applications.filter((application) => hasReachedStage(application, 'applied'));
  const results = countSources(applied).map(({ label }) =>
    countResults(label, filterByLabels(applied, { source: label })),
  );
  const unsourced = applied.filter(({ source }) => !source);
  return unsourced.length > 0 ? [...results, countResults(undefined, unsourced)] : results;
}
