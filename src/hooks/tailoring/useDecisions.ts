import {
  decisionChanges,
  discardChanges,
  overwritesEdit,
  type Choice,
} from '../../domain/tailoring/decisions';
import type { Review, ReviewCard } from '../../domain/tailoring/review';
import { dropDraft } from '../../sync/drafts';
import type { Cv } from '../../types/cv.types';
import { confirm, notify } from '../feedback';
import { useSave } from '../useSave';
import { ownWordingDraftKey } from './useOwnWording';

export interface Decisions {
  /** Each decision writes the CV's next revision, so they are saved one at a time. */
  blocked: boolean;
  saveDecision: (review: Review, card: ReviewCard, choice: Choice) => Promise<void>;
  discardRun: (review: Review) => Promise<void>;
}

const REPLACE_QUESTION = {
  title: 'Replace your edit?',
  message: 'This section was changed after the suggestion was made. That wording will be lost.',
  confirmLabel: 'Replace',
  destructive: true,
};

const DISCARD_QUESTION = {
  title: 'Discard these suggestions?',
  message:
    'Sections where you accepted a suggestion go back to their original text. What you wrote yourself stays. The run still counts as used.',
  confirmLabel: 'Discard',
  destructive: true,
};

export function useDecisions(cv: Cv): Decisions {
  const { save, blocked } = useSave();
  return {
    blocked,

    saveDecision: async (review, card, choice) => {
      if (overwritesEdit(card, choice) && !(await confirm(REPLACE_QUESTION))) return;
      await save(decisionChanges(cv, review, card, choice));
    },

    discardRun: async (review) => {
      if (!(await confirm(DISCARD_QUESTION)) || !(await save(discardChanges(cv, review)))) return;
      for (const { id } of review.suggestions) dropDraft(ownWordingDraftKey(review.run.id, id));
      notify('Suggestions discarded.');
    },
  };
}
