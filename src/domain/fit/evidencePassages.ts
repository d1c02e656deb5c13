import type { Evidence, EvidenceFields, EvidenceKind } from '../../types/evidence.types';
import { isNamedKind } from '../evidence/evidenceForm';
import type { Passage } from './matcher';

export interface EvidencePassage extends Passage {
  item: Evidence;
}

/** Among items that share as much, what was done says more than what is listed. */
const TELLING_FIRST: EvidenceKind[] = [
  'achievement',
  'experience',
  'education',
  'course',
  'skill',
  'tool',
];

/** What the user did or knows. Names of employers, institutions, providers and places are not that. */
function claimsOf(item: EvidenceFields): (string | undefined)[] {
  switch (item.kind) {
    case 'experience':
      return [item.title, item.summary];
    case 'achievement':
      return [item.text, item.metric];
    case 'education':
      return [item.qualification, item.field, item.grade];
    default:
      return [item.name];
  }
}

export function createPassage<Item extends EvidenceFields>(item: Item): Passage & { item: Item } {
  return { item, text: claimsOf(item).filter(Boolean).join('\n'), isName: isNamedKind(item.kind) };
}

/** In an order of their own, so that a result never depends on how the items were listed. */
export function evidencePassages(evidence: readonly Evidence[]): EvidencePassage[] {
  return TELLING_FIRST.flatMap((kind) =>
    evidence
      .filter((item) => item.kind === kind)
      .sort((first, second) => (first.id < second.id ? -1 : 1)),
  ).map(createPassage);
}
