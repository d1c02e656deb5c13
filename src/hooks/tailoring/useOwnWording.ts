import * as v from 'valibot';
import { getBody } from '../../domain/lines/lineText';
import {
  buildDecisionChanges,
  createDecision,
  type ReviewedDocument,
} from '../../domain/tailoring/decisions';
import type { Review, ReviewCard } from '../../domain/tailoring/review';
import { CV_LIMITS } from '../../types/cv.types';
import { freeText } from '../../types/fields.types';
import { confirm } from '../feedback';
import { useEditor, type Editor } from '../useEditor';

const ownWordingSchema = v.object({ customText: freeText(CV_LIMITS.body) });

const EMPTY_QUESTION = {
  title: 'Leave this section empty?',
  message: 'You have written nothing, so all of its text will be removed.',
  confirmLabel: 'Remove text',
  cancelLabel: 'Keep editing',
  destructive: true,
};

export function getOwnWordingDraftKey(runId: string, suggestionId: string): string {
  return `wording:${runId}:${suggestionId}`;
}

/** The form's stored value is the section's current body, so a concurrent edit is a conflict. */
export function useOwnWording(
  document: ReviewedDocument,
  review: Review,
  card: ReviewCard,
  onSaved: () => void,
): Editor<{ customText: string }> {
  const { suggestion, section, editedSince } = card;
  const body = getBody(section.lines);
  const editor = useEditor({
    draftKey: getOwnWordingDraftKey(review.run.id, suggestion.id),
    schema: ownWordingSchema,
    stored: { customText: editedSince ? body : (suggestion.customText ?? body) },
    toChanges: ({ customText }) =>
      buildDecisionChanges(document, review, [
        createDecision(card, { decision: 'custom', customText }, []),
      ]),
    onSaved,
  });

  const confirmAndSubmit = async (): Promise<void> => {
    const removesText = body !== '' && editor.form.getValues('customText').trim() === '';
    if (!removesText || (await confirm(EMPTY_QUESTION))) editor.submit();
  };
  return { ...editor, submit: () => void confirmAndSubmit() };
}
