import { diffArrays } from 'diff/lib/diff/array.js';
import { fold } from '../../utils/text';
import { findFigures, type Figure } from '../figures/findFigures';
import { getFigureKey } from './quotedFigures';

export interface TextEdit {
  start: number;
  /** Exclusive. */
  end: number;
  text: string;
}

/** A word, a sign such as `+`, or a whole figure. */
export interface Token extends TextEdit {
  /** Equal for tokens that differ only in case, accents or the notation of a figure. */
  key: string;
  figure?: Figure;
}

/** One contiguous difference between two texts. Either side may be empty. */
export interface Substitution {
  removed: Token[];
  added: Token[];
}

const WORD_OR_SIGN = /[\p{L}\p{M}\p{N}]+|[+#<>~≤≥−]|(?<!\S)-(?=\S)/gu;

export function tokenizeText(text: string): Token[] {
  const figures = findFigures(text).map((figure) => ({
    ...figure,
    key: getFigureKey(figure),
    figure,
  }));
  const words = Array.from(text.matchAll(WORD_OR_SIGN), ({ 0: word, index }) => ({
    text: word,
    key: fold(word),
    start: index,
    end: index + word.length,
  }));
  const isInsideFigure = (word: Token): boolean =>
    figures.some(({ start, end }) => word.start >= start && word.end <= end);
  return [...figures, ...words.filter((word) => !isInsideFigure(word))].sort(
    (first, second) => first.start - second.start,
  );
}

export function findSubstitutions(before: string, after: string): Substitution[] {
  const changes = diffArrays(tokenizeText(before), tokenizeText(after), {
    comparator: (first, second) => first.text === second.text,
  });
  const substitutions: Substitution[] = [{ removed: [], added: [] }];
  for (const { added, removed, value } of changes) {
    if (added) substitutions.at(-1)?.added.push(...value);
    else if (removed) substitutions.at(-1)?.removed.push(...value);
    else substitutions.push({ removed: [], added: [] });
  }
  return substitutions.filter(({ removed, added }) => removed.length + added.length > 0);
}
