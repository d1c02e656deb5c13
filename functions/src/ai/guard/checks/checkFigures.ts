import type { Figure } from '@/domain/figures/findFigures';
import { hasRelatedWord, readAfter, readBefore, sharesWord } from '../phrases';
import { PERIODS } from '../vocabulary/claims';
import type { Word } from '../words';
import { createFinding, getMatchRange, isInside } from './check';
import type { Check, Comparison, Range } from './check';

const LOWER_BOUND = /\b(?:over|more than|at least|mehr als|plus de|más de) $|(?:^| )über $/i;
const PLACEHOLDER = /\[[^\]]*\]%?|\{[^}]*\}|\p{Sc}?\bX{1,3}\b ?%|\p{Sc}X+\b|\bXX+\b/gu;

/** Returns the range of `figure` with its "more than" or "+", if it has either. */
function findBound({ start, end }: Figure, text: string): Range | undefined {
  const prefix = LOWER_BOUND.exec(text.slice(0, start))?.[0].trimStart();
  if (prefix) return { start: start - prefix.length, end };
  return text[end] === '+' ? { start, end: end + 1 } : undefined;
}

/** A figure of any source but the best must also stand among words of that source. */
function isStated(figure: Figure, { text, words, sources }: Comparison): boolean {
  const ownWords = words.filter(({ start }) => figure.start <= start && start < figure.end);
  const context = [...readBefore(ownWords).slice(-5), ...readAfter(ownWords).slice(0, 4)];
  const isSameAmount = ({ value, unit }: Figure): boolean =>
    value === figure.value && (unit === 'percent') === (figure.unit === 'percent');
  return sources.some((source, index) => {
    const other = source.figures.find(isSameAmount);
    if (!other || (findBound(figure, text) && !findBound(other, source.text))) return false;
    return index === 0 || sharesWord(context, source.words);
  });
}

/** Finds a unit of time that replaces the source's, as "a day" for "a week". */
function findChangedPeriods({ words, sources }: Comparison): Word[] {
  const sourceWords = sources.flatMap((source) => source.words);
  const isPeriod = ({ key }: Word): boolean => PERIODS.some((period) => period.test(key));
  if (!sourceWords.some(isPeriod)) return [];
  return words.filter((word) => isPeriod(word) && !hasRelatedWord(word, sourceWords));
}

/** Finds amounts that the sources do not give for the same thing, and placeholders for amounts. */
export const checkFigures: Check = (comparison) => {
  const { text, sources, dates } = comparison;
  const figures = comparison.figures.filter((figure) => !isInside(figure, dates));
  const newFigures = figures.filter((figure) => !isStated(figure, comparison));
  const periods = newFigures.length < figures.length ? findChangedPeriods(comparison) : [];
  const ranges = [...newFigures.map((figure) => findBound(figure, text) ?? figure), ...periods];
  const placeholders = Array.from(text.matchAll(PLACEHOLDER))
    .filter(([placeholder]) => !sources.some((source) => source.text.includes(placeholder)))
    .flatMap((match) => createFinding(text, 'placeholder', [getMatchRange(match)]));
  return [...placeholders, ...ranges.flatMap((range) => createFinding(text, 'number', [range]))];
};
