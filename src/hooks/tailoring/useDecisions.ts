import { useCallback, useRef } from 'react';
import { losesEditedText, type Choice } from '../../domain/tailoring/applyChoice';
import {
  buildDecisionChanges,
  buildDiscardChanges,
  createDecision,
  type ReviewedDocument,
} from '../../domain/tailoring/decisions';
import {
  createReview,
  selectUndecidedReorderings,
  type Review,
} from '../../domain/tailoring/review';
import { dropDraft } from '../../sync/drafts';
import { readRunRecords } from '../../sync/reviewRecords';
import type { Evidence } from '../../types/evidence.types';
import { confirm, notify } from '../feedback';
import { useSave } from '../useSave';
import { getOwnWordingDraftKey } from './useOwnWording';

export interface Decisions {
  /** Offline. */
  disabled: boolean;
  saveDecision: (runId: string, suggestionId: string, choice: Choice) => Promise<void>;
  acceptReorderings: (runId: string) => Promise<void>;
  discardRun: (runId: string) => Promise<void>;
}

/** Resolves to `undefined` if the document has been deleted. */
export type ReadDocument = () => Promise<ReviewedDocument | undefined>;

type ReviewTask = (
  document: ReviewedDocument,
  review: Review,
  evidence: readonly Evidence[],
) => Promise<void>;

const REPLACE_QUESTION = {
  title: 'Replace your edit?',
  message:
    'You changed a line of this section after the suggestion was made. That wording will be lost.',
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

/** Calls `task` with the current document and review, unless either has been deleted. */
async function runReviewTask(
  readDocument: ReadDocument,
  runId: string,
  task: ReviewTask,
): Promise<void> {
  const records = await Promise.all([readDocument(), readRunRecords(runId)]).catch(() => undefined);
  if (!records) return notify('The server could not be reached, so nothing was changed.');
  const [document, { run, suggestions, evidence }] = records;
  if (document && run)
    await task(document, createReview(document.sections, run, suggestions), evidence);
}

/** Each decision is built on the result of the one before. `readDocument` must be memoised. */
export function useDecisions(readDocument: ReadDocument): Decisions {
  const { save, saving, blocked } = useSave();
  const queue = useRef(Promise.resolve());

  const enqueueTask = useCallback(
    (runId: string, task: ReviewTask) => {
      queue.current = queue.current.then(() => runReviewTask(readDocument, runId, task));
      return queue.current;
    },
    [readDocument],
  );

  const saveDecision = useCallback<Decisions['saveDecision']>(
    (runId, suggestionId, choice) =>
      enqueueTask(runId, async (document, review, evidence) => {
        const card = review.cards.find(({ suggestion }) => suggestion.id === suggestionId);
        if (!card) return;
        const decision = createDecision(card, choice, evidence);
        if (losesEditedText(card, decision.lines) && !(await confirm(REPLACE_QUESTION))) return;
        await save(() => buildDecisionChanges(document, review, [decision]));
      }),
    [enqueueTask, save],
  );

  const acceptReorderings = (runId: string): Promise<void> =>
    enqueueTask(runId, async (document, review, evidence) => {
      const decisions = selectUndecidedReorderings(review).map((card) =>
        createDecision(card, { decision: 'accepted', excludedEditIds: [] }, evidence),
      );
      if (decisions.length > 0) await save(() => buildDecisionChanges(document, review, decisions));
    });

  const discardRun = async (runId: string): Promise<void> => {
    if (!(await confirm(DISCARD_QUESTION))) return;
    await enqueueTask(runId, async (document, review, evidence) => {
      if (!(await save(() => buildDiscardChanges(document, review, evidence)))) return;
      for (const { id } of review.suggestions) dropDraft(getOwnWordingDraftKey(runId, id));
      notify('Suggestions discarded.');
    });
  };

  return { disabled: blocked && !saving, saveDecision, acceptReorderings, discardRun };
}
