import type { Evidence } from '../../types/evidence.types';
import { memoizeByIdentity } from '../../utils/memoize';
import { evidencePassages, type EvidencePassage } from './evidencePassages';
import { createMatcher, type Matcher } from './matcher';
import { buildEvidenceIndex, type EvidenceIndex } from './related/evidenceIndex';

export interface EvidenceSearch {
  matcher: Matcher<EvidencePassage>;
  index: EvidenceIndex;
  itemsById: ReadonlyMap<string, Evidence>;
}

/** Indexes `evidence` once per array, so that every screen and every answer reuses the result. */
export const getEvidenceSearch = memoizeByIdentity(
  (evidence: readonly Evidence[]): EvidenceSearch => {
    const passages = evidencePassages(evidence);
    return {
      matcher: createMatcher(passages),
      index: buildEvidenceIndex(passages),
      itemsById: new Map(evidence.map((item) => [item.id, item])),
    };
  },
);
