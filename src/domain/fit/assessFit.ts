import type { Evidence } from '../../types/evidence.types';
import { COVERAGES, type AssessmentRow, type Coverage } from '../../types/fit.types';
import { getChecks } from './checks';
import { evidencePassages, type EvidencePassage } from './evidencePassages';
import { getHint } from './hints';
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
    hint: getHint(match),
    checks: getChecks(match),
  }));
}

export interface FitGroup {
  coverage: Coverage;
  rows: FitRow[];
}

/** Returns one group per coverage label, including empty groups. */
export function groupByCoverage(rows: readonly FitRow[]): FitGroup[] {
  return COVERAGES.map((coverage) => ({
    coverage,
    rows: rows.filter((row) => row.coverage === coverage),
  }));
}
