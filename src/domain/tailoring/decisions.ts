import type { Cv } from '../../types/cv.types';
import type { Change } from '../../types/records.types';
import { isNameList } from '../cv/body';
import { sizeProblem } from '../cv/limits';
import { getBody } from '../lines/lineText';
import { applyBody } from '../lines/replaceLines';
import { updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import type { Review, ReviewCard } from './review';
import { chosenText } from './review';
import { runRemovalChanges } from './runRemoval';

export type Choice = { decision: 'accepted' | 'kept' } | { decision: 'custom'; customText: string };

/** Throws if the result exceeds the CV size limit, since such a CV could not be read back. */
function createBodyUpdate(cv: Cv, bodyByKey: ReadonlyMap<string, string>): Change {
  const sections = cv.sections.map((section) => {
    const body = bodyByKey.get(section.key);
    return body === undefined
      ? section
      : { ...section, lines: applyBody(section.lines, body, isNameList(section.kind)) };
  });
  const sizeError = sizeProblem(sections);
  if (sizeError) throw new RangeError(sizeError);
  return updateRecord(collections.cvs, cv, { sections });
}

/** Whether the choice would replace wording that was put on the CV after the run. */
export function overwritesEdit(card: ReviewCard, choice: Choice): boolean {
  return (
    card.editedSince &&
    chosenText({ ...card.suggestion, ...choice }) !== getBody(card.section.lines)
  );
}

/** Returns the writes that store `choice` for each of `cards` and apply it to the CV. */
export function buildDecisionChanges(
  cv: Cv,
  { run, suggestions }: Review,
  cards: readonly ReviewCard[],
  choice: Choice,
): Change[] {
  const decidedSuggestions = cards.map(({ suggestion }) => ({ ...suggestion, ...choice }));
  const bodyByKey = new Map(
    decidedSuggestions.map((suggestion) => [suggestion.sectionKey, chosenText(suggestion)]),
  );
  const isRunDecided = suggestions.every(
    ({ sectionKey, decision }) => bodyByKey.has(sectionKey) || decision !== 'undecided',
  );
  return [
    ...cards.map(({ suggestion }) =>
      updateRecord(collections.suggestions(run.id), suggestion, choice),
    ),
    createBodyUpdate(cv, bodyByKey),
    ...(isRunDecided && run.state === 'ready'
      ? [updateRecord(collections.tailorRuns, run, { state: 'reviewed' })]
      : []),
  ];
}

/** Accepted suggestions give way to their originals. What the user wrote themselves stays. */
export function discardChanges(cv: Cv, { run, suggestions, cards }: Review): Change[] {
  const originals = new Map(
    cards
      .filter(({ suggestion, editedSince }) => suggestion.decision === 'accepted' && !editedSince)
      .map(({ suggestion }) => [suggestion.sectionKey, suggestion.original]),
  );
  return [createBodyUpdate(cv, originals), ...runRemovalChanges(run, suggestions)];
}
