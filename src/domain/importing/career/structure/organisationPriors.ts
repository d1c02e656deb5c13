import { hasClass, isWord } from './tokens';
import type { Candidate, TokenRange } from './types';

// Signs that the corpus has too seldom for the models to learn. Each is added to a log probability.
const UNLIKELY_SCORE = -6;
const INTRODUCED_SCORE = 2;
const EMPLOYER_PREPOSITIONS = ['at', 'bei', 'chez'];
const GERMAN_ADJECTIVE = /(?:isch|lich|^frei|^dual)e$/;

/** True for "Contoso Elkton" before "MD", for "Contoso, Elkton MD", and for "Lycée Curie à Albi". */
function endsInPlace({ line: { tokens }, first, last }: TokenRange): boolean {
  const words = tokens.filter(isWord);
  // Without a comma, the code may be part of the name, as in "Alder Finch MD".
  const hasComma = (index: number): boolean =>
    [-1, 1].some((step) => (words[index + step] ?? words[index])?.clause !== words[index]?.clause);
  const isTownBeforeState = (index: number): boolean =>
    hasClass(words[index], 'town', 'city', 'uncommon') &&
    words[index]?.shape === 'capital' &&
    hasClass(words[index + 1], 'state') &&
    hasComma(index) &&
    !hasClass(words[index - 1], 'function');
  const lastIndex = words.findIndex((word) => word === tokens[last]);
  return (
    isTownBeforeState(lastIndex) ||
    isTownBeforeState(lastIndex - 1) ||
    (last > first + 1 && tokens[last - 1]?.word === 'a' && tokens[last]?.shape === 'capital')
  );
}

/** True for "Le Tilleul" after "restaurant", and for "Hochschule" before "Hamburg". */
function omitsPartOfName({ line: { tokens }, first, last }: TokenRange): boolean {
  const [previous, next] = [tokens[first - 1], tokens[last + 1]];
  if (first === last && hasClass(tokens[first], 'school') && tokens[first]?.shape === 'capital')
    return next?.kind === 'word';
  return (
    previous?.shape === 'lower' &&
    hasClass(previous, 'organisation') &&
    !hasClass(previous, 'employerLabel', 'legalForm')
  );
}

/** True for "Universität Berlin" after "Technische". */
function omitsAdjective({ line: { tokens }, first }: TokenRange): boolean {
  return hasClass(tokens[first], 'school') && GERMAN_ADJECTIVE.test(tokens[first - 1]?.word ?? '');
}

function isIntroduced({ line: { tokens }, first }: TokenRange): boolean {
  const isAfterArticle = hasClass(tokens[first - 1], 'function');
  const before = tokens.slice(Math.max(0, first - (isAfterArticle ? 2 : 1)), first);
  return (
    hasClass(tokens[first], 'uncommon') &&
    before.some(({ word }) => EMPLOYER_PREPOSITIONS.includes(word))
  );
}

/** True for "Contoso" in "Cook, Contoso", where the CV has no styles to tell it from a department. */
function followsTitle({ line: { tokens, look }, first }: TokenRange): boolean {
  return (
    look === undefined &&
    hasClass(tokens[first], 'uncommon') &&
    tokens[first - 1]?.word === ', ' &&
    hasClass(tokens[first - 2], 'job')
  );
}

export function scoreOrganisationPrior({ ranges }: Candidate): number {
  const [range, wrappedRange] = ranges;
  if (!range) return 0;
  const isUnlikely =
    !wrappedRange && (endsInPlace(range) || omitsPartOfName(range) || omitsAdjective(range));
  return (
    (isUnlikely ? UNLIKELY_SCORE : 0) +
    (isIntroduced(range) || followsTitle(range) ? INTRODUCED_SCORE : 0)
  );
}
