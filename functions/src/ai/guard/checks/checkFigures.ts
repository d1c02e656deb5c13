import { isSameFigure, type Figure } from '@/domain/figures/findFigures';
import { findStatedWords, hasRelatedWord, type ParsedText } from '../sources';
import { PERIODS } from '../vocabulary/claims';
import type { Word } from '../words';
import { createFinding, type Check, type Comparison } from './check';
import { findDates } from './checkDates';

/** How many content words on each side of a figure say what it counts. */
const CONTEXT_WORD_COUNT = 3;

const LOWER_BOUND = /\b(?:over|more than|at least|mehr als|plus de|más de) $|(?:^| )über $/i;
const PLACEHOLDER = /\[[^\]]*\]%?|\{[^}]*\}|\p{Sc}?\bX{1,3}\b ?%|\p{Sc}X+\b|\bXX+\b/gu;

function getContextWords(figure: Figure, { words }: Pick<ParsedText, 'words'>): Word[] {
  const contentWords = words.filter(({ isContent }) => isContent);
  return [
    ...contentWords.filter(({ end }) => end <= figure.start).slice(-CONTEXT_WORD_COUNT),
    ...contentWords.filter(({ start }) => start >= figure.end).slice(0, CONTEXT_WORD_COUNT),
  ];
}

/** Returns the range of `figure` with its "more than" or "+", if it has either. */
function getBoundedRange({ start, end }: Figure, text: string): { start: number; end: number } {
  const [prefix = ''] = LOWER_BOUND.exec(text.slice(0, start)) ?? [];
  return { start: start - prefix.trimStart().length, end: text[end] === '+' ? end + 1 : end };
}

function isLowerBound(figure: Figure, text: string): boolean {
  const { start, end } = getBoundedRange(figure, text);
  return end - start > figure.text.length;
}

function isStated(figure: Figure, comparison: Comparison): boolean {
  const context = getContextWords(figure, comparison);
  const sharesContext = (words: Word[]): boolean =>
    findStatedWords(context, { words }).length > 0 ||
    context.some((word) => hasRelatedWord(word, { words }));
  return comparison.sources.some((source) =>
    source.figures.some(
      (other) =>
        isSameFigure(figure, other) &&
        sharesContext(getContextWords(other, source)) &&
        (!isLowerBound(figure, comparison.text) || isLowerBound(other, source.text)),
    ),
  );
}

/** Finds a unit of time that replaces the source's, as "a day" for "a week". */
function findChangedPeriods({ words, figures, sources }: Comparison): Word[] {
  const sourceWords = sources.flatMap((source) => source.words);
  const isPeriod = ({ key }: Word): boolean => PERIODS.some((period) => period.test(key));
  if (figures.length === 0 || !sourceWords.some(isPeriod)) return [];
  return words.filter(
    (word) => word.isContent && isPeriod(word) && !hasRelatedWord(word, { words: sourceWords }),
  );
}

/** Finds amounts that the sources do not give for the same thing, and placeholders for amounts. */
export const checkFigures: Check = (comparison) => {
  const { text } = comparison;
  const dates = findDates(text);
  const figures = comparison.figures.filter(
    (figure) => !dates.some(({ start, end }) => start <= figure.start && figure.start < end),
  );
  const statedFigures = figures.filter((figure) => isStated(figure, comparison));
  const ranges = [
    ...figures
      .filter((figure) => !statedFigures.includes(figure))
      .map((figure) => getBoundedRange(figure, text)),
    ...findChangedPeriods({ ...comparison, figures: statedFigures }),
  ];
  const placeholders = Array.from(text.matchAll(PLACEHOLDER))
    .filter(
      ([placeholder]) => !comparison.sources.some((source) => source.text.includes(placeholder)),
    )
    .map(({ 0: placeholder, index }) => ({ start: index, end: index + placeholder.length }));
  return [
    ...placeholders.flatMap((range) => createFinding(comparison, 'placeholder', [range])),
    ...ranges.flatMap((range) => createFinding(comparison, 'number', [range])),
  ];
};
