import { findCommonRuns, type Position } from './findCommonRuns';
import type { Word } from './lines';

/** A longer common run is never treated as a coincidental match. */
const MAX_COINCIDENTAL_WORD_COUNT = 2;

/** Returns the number of characters in `words` between two indexes, `endIndex` excluded. */
function getTextLength(words: readonly Word[], startIndex: number, endIndex: number): number {
  return words.slice(startIndex, endIndex).reduce((length, { text }) => length + text.length, 0);
}

/**
 * Returns the words of both lists to show as unchanged. A word or two between longer edits is a
 * coincidental match and is omitted, unless it has a digit: a kept number must not look new.
 */
export function findUnchangedWords(before: readonly Word[], after: readonly Word[]): Word[] {
  const runs = findCommonRuns(before, after, ({ text }) => text);
  const unchangedWords: Word[] = [];
  // The end of the last run that was kept, which is where the current edit starts.
  let editStart = { before: 0, after: 0 };
  const textEnd = { before: before.length, after: after.length };
  const getEditLength = (start: Position, end: Position): number =>
    Math.max(
      getTextLength(before, start.before, end.before),
      getTextLength(after, start.after, end.after),
    );

  for (const [index, { start, end }] of runs.entries()) {
    const words = after.slice(start.after, end.after);
    const adjacentEditLength = Math.min(
      getEditLength(editStart, start),
      getEditLength(end, runs[index + 1]?.start ?? textEnd),
    );
    const isCoincidental =
      words.length <= MAX_COINCIDENTAL_WORD_COUNT &&
      getTextLength(after, start.after, end.after) <= adjacentEditLength &&
      !words.some(({ text }) => /\d/.test(text));
    if (isCoincidental) continue;
    unchangedWords.push(...before.slice(start.before, end.before), ...words);
    editStart = end;
  }
  return unchangedWords;
}
