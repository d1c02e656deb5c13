import type { EvidenceFields } from '../../types/evidence.types';
import type { EvidenceEntry } from '../evidence/evidenceForm';
import { createPassage } from './evidencePassages';
import { createMatcher, type Match, type Passage } from './matcher';

/** How a requirement stands once a form's items have joined the evidence. */
export function matchWithEntry(
  requirement: string,
  evidence: readonly EvidenceFields[],
  { items, achievements }: EvidenceEntry,
): Match<Passage> {
  return createMatcher([...evidence, ...items, ...achievements].map(createPassage)).match(
    requirement,
  );
}
