import type { Cv } from '../../types/cv.types';
import type { Change } from '../../types/records.types';
import { sizeProblem } from '../cv/limits';
import { patch, put, revised } from '../records/changes';
import { shelves } from '../records/shelves';
import { chosenText } from './review';
import type { Review, ReviewCard } from './review';
import { runRemovalChanges } from './runRemoval';

export type Choice = { decision: 'accepted' | 'kept' } | { decision: 'custom'; customText: string };

/** Throws if the result exceeds the CV size limit, since such a CV could not be read back. */
function createBodyUpdate(cv: Cv, bodyByKey: ReadonlyMap<string, string>): Change {
  const sections = cv.sections.map((section) => {
    const body = bodyByKey.get(section.key);
    return body === undefined ? section : { ...section, body };
  });
  const sizeError = sizeProblem(sections);
  if (sizeError) throw new RangeError(sizeError);
  return put(shelves.cvs, revised(cv, { sections }));
}

/** Whether the choice would replace wording that was put on the CV after the run. */
export function overwritesEdit(card: ReviewCard, choice: Choice): boolean {
  return card.editedSince && chosenText({ ...card.suggestion, ...choice }) !== card.section.body;
}

export function decisionChanges(
  cv: Cv,
  review: Review,
  card: ReviewCard,
  choice: Choice,
): Change[] {
  const { run, suggestions } = review;
  const decided = { ...card.suggestion, ...choice };
  const isLast = suggestions.every(
    ({ id, decision }) => id === decided.id || decision !== 'undecided',
  );
  return [
    patch(shelves.suggestions(run.id), decided.id, choice),
    // Written even when its text stays, so that its revision stops a choice made on a stale screen.
    createBodyUpdate(cv, new Map([[decided.sectionKey, chosenText(decided)]])),
    ...(isLast && run.state === 'ready'
      ? [patch(shelves.tailorRuns, run.id, { state: 'reviewed' })]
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
