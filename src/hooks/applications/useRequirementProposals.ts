import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { EditorResult, EditorValues } from '../../domain/applications/editorForm';
import { applyProposals, type Proposals } from '../../domain/applications/proposals';
import { findRequirements } from '../../domain/postings/findRequirements';
import { APPLICATION_LIMITS } from '../../types/application.types';

interface RequirementProposals {
  onPostingChange: (postingText: string) => void;
  /** The number of requirements in the posting; `undefined` until the posting text changes. */
  extractedCount?: number;
}

function isWithinLimit(postingText: string): boolean {
  return postingText.length <= APPLICATION_LIMITS.postingText;
}

/** Updates the `requirements` field of `form` whenever its `postingText` field changes. */
export function useRequirementProposals(
  form: UseFormReturn<EditorValues, unknown, EditorResult>,
): RequirementProposals {
  const [initialPostingText] = useState(() => form.getValues('postingText'));
  const [proposals, setProposals] = useState<Proposals>();

  // Lines of the initial posting that the user deleted in an earlier edit are not proposed again.
  const getInitialProposals = (requirementsText: string): Proposals => {
    const wasReviewed = requirementsText !== '' && isWithinLimit(initialPostingText);
    return { found: wasReviewed ? findRequirements(initialPostingText) : [], added: [] };
  };

  const onPostingChange = (postingText: string): void => {
    void form.trigger('postingText');
    if (!isWithinLimit(postingText)) return;
    const requirementsText = form.getValues('requirements');
    const previous = proposals ?? getInitialProposals(requirementsText);
    const result = applyProposals(requirementsText, previous, findRequirements(postingText));
    setProposals(result.proposals);
    form.setValue('requirements', result.text, { shouldValidate: true });
  };

  return { onPostingChange, extractedCount: proposals?.found.length };
}
