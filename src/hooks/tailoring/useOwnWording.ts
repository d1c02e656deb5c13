import * as v from 'valibot';
import { getBody } from '../../domain/lines/lineText';
import { buildDecisionChanges } from '../../domain/tailoring/decisions';
import type { Review, ReviewCard } from '../../domain/tailoring/review';
import { CV_LIMITS, type Cv } from '../../types/cv.types';
import { freeText } from '../../types/fields.types';
import { useEditor, type Editor } from '../useEditor';

const ownWordingSchema = v.object({ customText: freeText(CV_LIMITS.body) });

export function ownWordingDraftKey(runId: string, suggestionId: string): string {
  return `wording:${runId}:${suggestionId}`;
}

/** The form's stored value is the section's current body, so a concurrent edit is a conflict. */
export function useOwnWording(
  cv: Cv,
  review: Review,
  card: ReviewCard,
  onSaved: () => void,
): Editor<{ customText: string }> {
  const { suggestion, section, editedSince } = card;
  return useEditor({
    draftKey: ownWordingDraftKey(review.run.id, suggestion.id),
    schema: ownWordingSchema,
    stored: {
      customText: editedSince
        ? getBody(section.lines)
        : (suggestion.customText ?? getBody(section.lines)),
    },
    toChanges: ({ customText }) =>
      buildDecisionChanges(cv, review, [card], { decision: 'custom', customText }),
    onSaved,
  });
}
