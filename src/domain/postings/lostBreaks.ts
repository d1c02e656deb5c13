import { memoizeByText } from '../../utils/memoize';
import { listBreakCandidates, MAX_ITEM_LENGTH } from './breakFeatures';
import { scoreKnownFeatures } from './featureFilter';
import storedModel from './lineBreaks.model.json';
import { CACHE_SIZE } from './plainWords';

/** A bullet or a separator in the middle of a line. */
const MARKED_BREAK = new RegExp(
  [
    // French also writes `motivé·e`.
    String.raw`(?=[•●▪■◦‣➢➤►✓✔\uf0a7\uf0b7]|·[\sA-ZÀ-Þ]|§ [A-Z])`,
    // `programs.* Solid`.
    String.raw`(?=\* [A-ZÀ-Þ\d])(?<=\S)`,
    // `skills: - Excel`.
    '(?=- ?[A-ZÀ-Þ])(?<=[a-zß-ÿ]{2}[.:] ?)',
    // `writing;First`, `YOU?Two`.
    String.raw`(?=[A-Z])(?<=[a-z]{3};|[A-Z]{3}\?)`,
  ].join('|'),
);
/** Most lines lack these, which are much cheaper to search for than `MARKED_BREAK`. */
const BREAK_MARK = /[•●▪■◦‣➢➤►✓✔\uf0a7\uf0b7·§*;?]|[.:] ?-/;
const MIN_FUSED_BREAK_COUNT = 5;

const splitAtMarkedBreaks = memoizeByText<readonly string[]>(
  (line) => (BREAK_MARK.test(line) ? line.split(MARKED_BREAK) : [line]),
  CACHE_SIZE,
);

const splitAtLostBreaks = memoizeByText<readonly string[]>((line) => {
  const offsets = listBreakCandidates(line)
    .filter(({ features }) => (scoreKnownFeatures(storedModel, features)[0] ?? 0) > 0)
    .map(({ offset }) => offset);
  return [0, ...offsets].map((offset, index) => line.slice(offset, offsets[index]));
}, CACHE_SIZE);

/** In a text that has kept its breaks, what looks like a lost one is part of a name: `spaCy`. */
export function hasFusedLines(lines: readonly string[]): boolean {
  const breakCount = lines.flatMap(splitAtLostBreaks).length - lines.length;
  return breakCount >= Math.min(MIN_FUSED_BREAK_COUNT, lines.length);
}

/**
 * Splits `line` where copying from a web page lost its breaks. `isFused` is the result of
 * `hasFusedLines` for the whole text.
 */
export function restoreBreaks(line: string, isFused: boolean): string[] {
  const parts = isFused || line.length > MAX_ITEM_LENGTH ? splitAtLostBreaks(line) : [line];
  return parts.flatMap(splitAtMarkedBreaks);
}
