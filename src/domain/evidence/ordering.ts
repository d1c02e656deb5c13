import type { Evidence, EvidenceKind, EvidenceOf } from '../../types/evidence.types';
import { compareText } from '../../utils/text';

/** Sorts as text, oldest first. Empty for an item that has no dates. */
function getDateSortKey(item: Evidence): string {
  if (item.kind === 'course') return item.completedDate ?? '';
  if (item.kind !== 'experience' && item.kind !== 'education') return '';
  const isCurrent = item.kind === 'experience' && item.current;
  return `${isCurrent ? 'now' : (item.endDate ?? item.startDate ?? '')} ${item.startDate ?? ''}`;
}

/** The most recent first, and undated items in the order that they were added. */
export function listItemsOfKind<Kind extends EvidenceKind>(
  kind: Kind,
  evidence: readonly Evidence[],
): EvidenceOf<Kind>[] {
  return evidence
    .filter((item): item is EvidenceOf<Kind> => item.kind === kind)
    .sort(
      (a, b) =>
        compareText(getDateSortKey(b), getDateSortKey(a)) || compareText(a.createdAt, b.createdAt),
    );
}
