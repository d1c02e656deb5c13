import type { Evidence } from '../../types/evidence.types';
import type { AssessmentRow } from '../../types/fit.types';
import { checksFor } from './checks';
import { evidencePassages, type EvidencePassage } from './evidencePassages';
import { hintFor } from './hints';
import { createMatcher, type Match } from './matcher';

/** A stored row, with the reasons that the screen shows. */
export interface FitRow extends AssessmentRow, Match<EvidencePassage> {
  checks: string[];
}

/** Keeps a stored assessment small, however many items share a common word. */
const MOST_STORED_MATCHES = 20;

export function assessFit(
  requirements: readonly string[],
  evidence: readonly Evidence[],
): FitRow[] {
  return requirements.map(createMatcher(evidencePassages(evidence))).map((match) => ({
    ...match,
    evidenceIds: match.hits.slice(0, MOST_STORED_MATCHES).map(({ passage }) => passage.item.id),
    hint: hintFor(match),
    checks: checksFor(match),
  }));
}
