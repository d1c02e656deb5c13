import type { Cv, CvSection } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Line } from '../../types/line.types';
import type { Change } from '../../types/records.types';
import { getSizeError } from '../cv/limits';
import { updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { applyChoice, losesEditedText, type Choice } from './applyChoice';
import { findOutdatedEditIds, type Review, type ReviewCard } from './review';
import { buildRunDeletion } from './runRemoval';

/** A document whose sections can be reviewed. */
export interface ReviewedDocument {
  sections: readonly CvSection[];
  /** Returns the writes that store `sections`. Throws a RangeError if they exceed a limit. */
  buildChanges: (sections: CvSection[]) => Change[];
  /** Returns the writes that add the current text to the document's history, if it has one. */
  buildVersionChanges?: () => Change[];
}

/** A choice for one card, and the lines that it gives the card's section. */
export interface Decision {
  card: ReviewCard;
  choice: Choice;
  lines: Line[];
}

export function createReviewedCv(cv: Cv): ReviewedDocument {
  return {
    sections: cv.sections,
    buildChanges(sections) {
      const sizeError = getSizeError(sections);
      if (sizeError) throw new RangeError(sizeError);
      return [updateRecord(collections.cvs, cv, { sections })];
    },
  };
}

/** An edit that was written from evidence that has changed since is never accepted. */
export function createDecision(
  card: ReviewCard,
  requestedChoice: Choice,
  evidence: readonly Evidence[],
): Decision {
  const outdatedIds = findOutdatedEditIds(card, evidence);
  const choice =
    requestedChoice.decision === 'accepted'
      ? {
          ...requestedChoice,
          excludedEditIds: [...new Set([...requestedChoice.excludedEditIds, ...outdatedIds])],
        }
      : requestedChoice;
  return { card, choice, lines: applyChoice(card, choice, outdatedIds) };
}

function buildDocumentChanges(
  document: ReviewedDocument,
  decisions: readonly Decision[],
): Change[] {
  const linesByKey = new Map(decisions.map(({ card, lines }) => [card.section.key, lines]));
  return document.buildChanges(
    document.sections.map((section) => ({
      ...section,
      lines: linesByKey.get(section.key) ?? section.lines,
    })),
  );
}

/** Returns the writes that store `decisions` and apply them to the document. */
export function buildDecisionChanges(
  document: ReviewedDocument,
  { run, cards }: Review,
  decisions: readonly Decision[],
): Change[] {
  const isRunDecided = cards.every(
    (card) =>
      card.suggestion.decision !== 'undecided' ||
      decisions.some((decision) => decision.card === card),
  );
  const needsVersion =
    cards.every(({ suggestion }) => suggestion.decision === 'undecided') ||
    decisions.some(({ card, lines }) => losesEditedText(card, lines));
  return [
    ...(needsVersion ? (document.buildVersionChanges?.() ?? []) : []),
    ...decisions.map(({ card, choice }) =>
      updateRecord(collections.suggestions(run.id), card.suggestion, choice),
    ),
    ...buildDocumentChanges(document, decisions),
    ...(isRunDecided && run.state === 'ready'
      ? [updateRecord(collections.tailorRuns, run, { state: 'reviewed' })]
      : []),
  ];
}

/** Deletes the run, and reverts its accepted suggestions where that loses none of the user's text. */
export function buildDiscardChanges(
  document: ReviewedDocument,
  { run, suggestions, cards }: Review,
  evidence: readonly Evidence[],
): Change[] {
  const reversals = cards
    .filter(({ suggestion }) => suggestion.decision === 'accepted')
    .map((card) => createDecision(card, { decision: 'kept' }, evidence))
    .filter(({ card, lines }) => !losesEditedText(card, lines));
  return [
    ...(document.buildVersionChanges?.() ?? []),
    ...buildDocumentChanges(document, reversals),
    ...buildRunDeletion(run, suggestions),
  ];
}
