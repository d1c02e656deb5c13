import { useMemo } from 'react';
import {
  buildChecklist,
  matchAddableEvidence,
  type ChecklistRow,
} from '../../domain/cv/handTailoring';
import type { CvSection } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';

/** The evidence matches are memoized separately, so that an edit re-indexes only the CV's text. */
export function useRoleChecklist(
  requirements: readonly string[] | undefined,
  sections: readonly CvSection[],
  evidence: readonly Evidence[],
): ChecklistRow[] {
  const evidenceMatches = useMemo(
    () => requirements && matchAddableEvidence(requirements, evidence),
    [requirements, evidence],
  );
  return useMemo(
    () => (evidenceMatches ? buildChecklist(evidenceMatches, sections) : []),
    [evidenceMatches, sections],
  );
}
