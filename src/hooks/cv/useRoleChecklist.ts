import { useCallback, useMemo } from 'react';
import {
  buildChecklist,
  matchAddableEvidence,
  type ChecklistRow,
} from '../../domain/cv/handTailoring';
import type { CvSection } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Line } from '../../types/line.types';

/** The evidence matches are memoized separately, so that an edit re-indexes only the CV's text. */
export function useRoleChecklist(
  requirements: readonly string[] | undefined,
  sections: readonly CvSection[],
  evidence: readonly Evidence[],
): { rows: ChecklistRow[]; getRequirements: (line: Line) => string[] } {
  const evidenceMatches = useMemo(
    () => requirements && matchAddableEvidence(requirements, evidence),
    [requirements, evidence],
  );
  const rows = useMemo(
    () => (evidenceMatches ? buildChecklist(evidenceMatches, sections) : []),
    [evidenceMatches, sections],
  );
  const getRequirements = useCallback(
    ({ sources = [] }: Line) =>
      (evidenceMatches ?? [])
        .filter(({ hits }) =>
          hits.some(({ passage }) =>
            sources.some(({ evidenceId }) => evidenceId === passage.item.id),
          ),
        )
        .map(({ requirement }) => requirement),
    [evidenceMatches],
  );
  return { rows, getRequirements };
}
