import { useDeferredValue, useMemo } from 'react';
import { findCommonGaps, indexRequestedPhrases, type Gap } from '../../domain/fit/commonGaps';
import { collections } from '../../domain/records/collections';
import type { Evidence } from '../../types/evidence.types';
import { useRecords } from '../useRecords';

/** Returns undefined on the first render: indexing reads every open application, so it is deferred. */
export function useCommonGaps(evidence: readonly Evidence[]): Gap[] | undefined {
  const applications = useDeferredValue(useRecords(collections.applications).value ?? null, null);
  const phrases = useMemo(
    () => applications && indexRequestedPhrases(applications),
    [applications],
  );
  return useMemo(
    () => (phrases ? findCommonGaps(phrases, evidence) : undefined),
    [phrases, evidence],
  );
}
