import { useCallback, useRef } from 'react';
import { collections } from '../../domain/records/collections';
import {
  buildDecisionChanges,
  discardChanges,
  overwritesEdit,
  type Choice,
} from '../../domain/tailoring/decisions';
import { selectAcceptableReorderings } from '../../domain/tailoring/reorderings';
import { reviewOf, type Review } from '../../domain/tailoring/review';
import { dropDraft } from '../../sync/drafts';
import { readCollection, readRecord } from '../../sync/records';
import type { Cv } from '../../types/cv.types';
import { confirm, notify } from '../feedback';
import { useSave } from '../useSave';
import { ownWordingDraftKey } from './useOwnWording';

export interface Decisions {
  /** Offline, or an earlier write is unconfirmed. */
  disabled: boolean;
  saveDecision: (runId: string, suggestionId: string, choice: Choice) => Promise<void>;
  acceptReorderings: (runId: string) => Promise<void>;
  discardRun: (runId: string) => Promise<void>;
}

type ReviewTask = (cv: Cv, review: Review) => Promise<void>;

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

/** Calls `task` with the store's current CV and review, unless either has been deleted. */
async function runReviewTask(cvId: string, runId: string, task: ReviewTask): Promise<void> {
  const records = await Promise.all([
    readRecord(collections.cvs, cvId),
    readRecord(collections.tailorRuns, runId),
    readCollection(collections.suggestions(runId)),
  ]).catch(() => undefined);
  if (!records) return notify('The server could not be reached, so nothing was changed.');
  const [cv, run, suggestions] = records;
  if (cv && run) await task(cv, reviewOf(cv, run, suggestions));
}

/** Each decision is built on the result of the one before. */
export function useDecisions(cvId: string): Decisions {
  const { save, saving, blocked } = useSave();
  const queue = useRef(Promise.resolve());

  const enqueueTask = useCallback(
    (runId: string, task: ReviewTask) => {
      queue.current = queue.current.then(() => runReviewTask(cvId, runId, task));
      return queue.current;
    },
    [cvId],
  );

  const saveDecision = useCallback<Decisions['saveDecision']>(
    (runId, suggestionId, choice) =>
      enqueueTask(runId, async (cv, review) => {
        const card = review.cards.find(({ suggestion }) => suggestion.id === suggestionId);
        if (!card) return;
        if (overwritesEdit(card, choice) && !(await confirm(REPLACE_QUESTION))) return;
        await save(() => buildDecisionChanges(cv, review, [card], choice));
      }),
    [enqueueTask, save],
  );

  const acceptReorderings = (runId: string): Promise<void> =>
    enqueueTask(runId, async (cv, review) => {
      const cards = selectAcceptableReorderings(review);
      if (cards.length === 0) return;
      await save(() => buildDecisionChanges(cv, review, cards, { decision: 'accepted' }));
    });

  const discardRun = async (runId: string): Promise<void> => {
    if (!(await confirm(DISCARD_QUESTION))) return;
    await enqueueTask(runId, async (cv, review) => {
      if (!(await save(() => discardChanges(cv, review)))) return;
      for (const { id } of review.suggestions) dropDraft(ownWordingDraftKey(runId, id));
      notify('Suggestions discarded.');
    });
  };

  return { disabled: blocked && !saving, saveDecision, acceptReorderings, discardRun };
}
