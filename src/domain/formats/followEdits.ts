import type { Line } from '../../types/line.types';
import { getFormatRanges, type FormatRange } from './formatRanges';

/** The text from `start` to `end` was replaced with `insertedText`. */
interface TextEdit {
  start: number;
  end: number;
  insertedText: string;
}

const WORD_PART = /^[\p{L}\p{M}\p{N}]+$/u;

export function shiftRange(range: FormatRange, distance: number): FormatRange {
  return { ...range, start: range.start + distance, end: range.end + distance };
}

function followEdit(range: FormatRange, edit: TextEdit): FormatRange | undefined {
  const { start, end, insertedText } = edit;
  const growth = insertedText.length - (end - start);
  const continuesLastWord = start === range.end && end === start && WORD_PART.test(insertedText);

  if (end <= range.start) return shiftRange(range, growth);
  if (start >= range.end && !continuesLastWord) return range;
  if (start >= range.start && end <= range.end) return { ...range, end: range.end + growth };
  // A longer replacement across an edge is a rewrite, in which the words may have moved.
  if (insertedText.length > 1) return undefined;
  return start >= range.start
    ? { ...range, end: start }
    : { ...range, start: end + growth, end: range.end + growth };
}

/** Returns the format ranges of `line` in the text that results from `edit`. */
export function getRangesAfterEdit(line: Line, edit: TextEdit): FormatRange[] {
  const text = line.text.slice(0, edit.start) + edit.insertedText + line.text.slice(edit.end);
  return getFormatRanges(line).flatMap(
    (range) =>
      followEdit(range, edit) ??
      getFormatRanges({
        text,
        formats: [{ ...range, text: line.text.slice(range.start, range.end) }],
      }),
  );
}
