import { isReordering } from './isReordering';
import type { Review, ReviewCard } from './review';

/** Returns the cards whose suggestion only reorders the original, and so has no wording to check. */
export function selectReorderings({ cards }: Review): ReviewCard[] {
  return cards.filter(({ section, suggestion }) =>
    isReordering(section.kind, suggestion.original, suggestion.suggested),
  );
}

/** Returns the reorderings that can be accepted without replacing a decision or a manual edit. */
export function selectAcceptableReorderings(review: Review): ReviewCard[] {
  return selectReorderings(review).filter(
    ({ suggestion, editedSince }) => suggestion.decision === 'undecided' && !editedSince,
  );
}
