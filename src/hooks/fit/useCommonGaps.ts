import { useDeferredValue, useMemo } from 'react';
import { commonGaps, type Gap } from '../../domain/fit/commonGaps';
import { shelves } from '../../domain/records/shelves';
import type { Evidence } from '../../types/evidence.types';
import { useRecords } from '../useRecords';

/** Worked out after the tab's first frame, since it reads every open application. */
export function useCommonGaps(evidence: readonly Evidence[]): Gap[] | undefined {
  const applications = useDeferredValue(useRecords(shelves.applications).value ?? null, null);
  return useMemo(
    () => (applications ? commonGaps(applications, evidence) : undefined),
    [applications, evidence],
  );
}
