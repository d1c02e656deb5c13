import type { Candidate, Choice } from './types';

const BEAM_WIDTH = 6;
/** The index of the organisation among the fields of a job or a study. */
const ORGANISATION_INDEX = 1;
const MIN_CONTESTED_PROBABILITY = 0.12;
const CONTESTED_ABSENCE_WEIGHT = 0.02;

export function haveOverlap(first: Candidate, second: Candidate): boolean {
  return first.ranges.some((a) =>
    second.ranges.some((b) => a.line === b.line && a.first <= b.last && b.first <= a.last),
  );
}

/**
 * Fields are scored apart, so reading "Analyst, Contoso" as one title would count twice: for that
 * title, and for the employer's absence. Returns the weight that discounts the second.
 */
function getAbsenceWeight(list: readonly Choice[], choiceLists: readonly Choice[][]): number {
  const claimed = choiceLists.flatMap((other) =>
    other === list ? [] : other.filter(({ probability }) => probability > 0.5),
  );
  const isContested = list.some(
    (choice) =>
      choice.probability > MIN_CONTESTED_PROBABILITY &&
      claimed.some((other) => haveOverlap(choice, other)),
  );
  return isContested ? CONTESTED_ABSENCE_WEIGHT : 1;
}

/** Returns the likeliest combination of one choice from each list in which no two share a word. */
export function combineChoices(choiceLists: readonly Choice[][]): Choice[] {
  let beam = [{ choices: [] as Choice[], score: 1 }];
  for (const [index, list] of choiceLists.entries()) {
    const absenceWeight = index === ORGANISATION_INDEX ? getAbsenceWeight(list, choiceLists) : 1;
    const scoreChoice = ({ ranges, isInherited, probability }: Choice): number =>
      ranges.length > 0 || isInherited ? probability : probability * absenceWeight;
    beam = beam
      .flatMap(({ choices, score }) =>
        list
          .filter((choice) => !choices.some((other) => haveOverlap(choice, other)))
          .map((choice) => ({ choices: [...choices, choice], score: score * scoreChoice(choice) })),
      )
      .sort((a, b) => b.score - a.score)
      .slice(0, BEAM_WIDTH);
  }
  return beam[0]?.choices ?? [];
}
