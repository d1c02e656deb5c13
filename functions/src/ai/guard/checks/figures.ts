import type { Figure } from '@/domain/figures/findFigures';
import type { Sentence } from '../compareSentence';
import { hasRelatedWord, sharesWord } from '../matching';
import { isInRanges, type Range } from '../phrases';
import { PERIODS } from '../vocabulary/claims';
import type { Word } from '../words';

const LOWER_BOUND = /\b(?:over|more than|at least|mehr als|plus de|más de) $|(?:^| )über $/i;
const PLACEHOLDER = /\[[^\]]*\]%?|\{[^}]*\}|\p{Sc}?\bX{1,3}\b ?%|\p{Sc}X+\b|\bXX+\b/gu;

function findBound({ start, end }: Figure, text: string): Range | undefined {
  const prefix = LOWER_BOUND.exec(text.slice(0, start))?.[0].trimStart();
  if (prefix) return { start: start - prefix.length, end };
  return text[end] === '+' ? { start, end: end + 1 } : undefined;
}

/** A figure of any source but the best must also stand among words of that source. */
function isStatedFigure(figure: Figure, { text, words, sources }: Sentence): boolean {
  const index = words.findIndex((word) => isInRanges(word, [figure]));
  const context = words.slice(Math.max(0, index - 5), index + 5);
  const isSameAmount = ({ value, unit }: Figure): boolean =>
    value === figure.value && (unit === 'percent') === (figure.unit === 'percent');
  return sources.some((source, index) => {
    const other = source.figures.find(isSameAmount);
    if (!other || (findBound(figure, text) && !findBound(other, source.text))) return false;
    return index === 0 || sharesWord(context, source.words);
  });
}

export function findNewFigures(sentence: Sentence): Range[][] {
  const { text, figures, dates } = sentence;
  return figures
    .filter((figure) => !isInRanges(figure, dates) && !isStatedFigure(figure, sentence))
    .map((figure) => [findBound(figure, text) ?? figure]);
}

/** Finds a unit of time that replaces that of a source's figure, as "a day" for "a week". */
export function findChangedPeriods({ words, figures, sources }: Sentence): Word[][] {
  const isPeriod = (word: Word): boolean =>
    word.synonymGroups.some((group) => PERIODS.includes(group));
  const sourcePeriods = sources.flatMap((source) => source.words.filter(isPeriod));
  if (figures.length === 0 || sourcePeriods.length === 0) return [];
  return words
    .filter((word) => isPeriod(word) && !hasRelatedWord(word, sourcePeriods))
    .map((word) => [word]);
}

export function findPlaceholders({ text, sources }: Sentence): Range[][] {
  return Array.from(text.matchAll(PLACEHOLDER))
    .filter(([placeholder]) => !sources.some((source) => source.text.includes(placeholder)))
    .map(({ 0: { length }, index }) => [{ start: index, end: index + length }]);
}
