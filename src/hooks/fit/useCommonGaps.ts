import { useDeferredValue, useMemo } from 'react';
import { findCommonGaps, indexRequestedPhrases, type Gap } from '../../domain/fit/commonGaps';
import { shelves } from '../../domain/records/shelves';
import type { Evidence } from '../../types/evidence.types';
import { useRecords } from '../useRecords';

/** Returns undefined on the first render: indexing reads every open application, so it is deferred. */
export function useCommonGaps(evidence: readonly Evidence[]): Gap[] | undefined {
  const applications = useDeferredValue(useRecords(shelves.applications).value ?? null, null);
  const phrases = useMemo(
    () => applications && indexRequestedPhrases(applications),
    [applications],
  );
  return useMemo(
    () => (phrases ? findCommonGaps(phrases, evidence) : undefined),
    [phrases, evidence],
  );
}
