// Every change to the text of an existing line goes through this module.
import type { Line } from '../../types/line.types';
import { getRangesAfterEdit, shiftRange } from '../formats/followEdits';
import { getFormatRanges, setFormatRanges } from '../formats/formatRanges';
import { addSources } from './lineSources';

/** The lengths of the prefix and of the suffix that two texts share. They never overlap. */
export function measureCommonEnds(
  before: string,
  after: string,
): { prefixLength: number; suffixLength: number } {
  const maxLength = Math.min(before.length, after.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && before[prefixLength] === after[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    before.at(-1 - suffixLength) === after.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return { prefixLength, suffixLength };
}

export function setLineText(line: Line, text: string): Line {
  if (text === line.text) return line;
  const { prefixLength, suffixLength } = measureCommonEnds(line.text, text);
  const ranges = getRangesAfterEdit(line, {
    start: prefixLength,
    end: line.text.length - suffixLength,
    insertedText: text.slice(prefixLength, text.length - suffixLength),
  });
  return setFormatRanges({ ...line, text }, ranges);
}

/** The part of `line` from `start` to `end`, exclusive. */
export function sliceLine(line: Line, start: number, end = line.text.length): Line {
  const ranges = getFormatRanges(line).map((range) => shiftRange(range, -start));
  return setFormatRanges({ ...line, text: line.text.slice(start, end) }, ranges);
}

/** Appends `second` to `first`. The result rests on the evidence of both. */
export function joinLines(first: Line, second: Line): Line {
  const isSuggested = first.isSuggested ?? second.isSuggested;
  const ranges = [
    ...getFormatRanges(first),
    ...getFormatRanges(second).map((range) => shiftRange(range, first.text.length)),
  ];
  return addSources(
    setFormatRanges({ ...first, text: first.text + second.text, isSuggested }, ranges),
    second.sources ?? [],
  );
}
