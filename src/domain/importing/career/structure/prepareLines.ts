import { findTopic, guessTopic } from '../cv/headings';
import { isOnlyPeriod, isSplitPeriod, isStartAndEnd } from '../cv/periods';
import { findStyle, hasContent, parseCvLine, type CvLine } from '../lines/cvLine';
import type { PreparedLine } from './types';

/** A period wraps in the left margin, in the right margin, or in running text. */
const ADJACENT_CELLS = [
  { side: 0, belowSide: 0 },
  { side: -1, belowSide: -1 },
  { side: -1, belowSide: 0 },
];
const LABEL_AND_TEXT = /^([^\t:\d]{3,45}?) ?([\t:])[\s:-]*(.+)$/;

/** True if the line at `index` and the next, with a date each at `side`, are not two items of a list. */
function isTwoLineHeader(lines: readonly CvLine[], index: number, side: number): boolean {
  const [above, first, second, below] = [-1, 0, 1, 2].map((offset) => lines[index + offset]);
  if (!first || !second || first.bullet || second.text.includes(':')) return false;
  if ([above, below].some((line) => isOnlyPeriod(line?.text.split('\t').at(side) ?? '')))
    return false;
  return first.look !== second.look || !second.text.includes('\t') || below?.bullet === true;
}

/** Mends a range that was typed down a margin: "May 2019 -" on one line, and "Present" on the next. */
function joinSplitPeriods(lines: readonly CvLine[]): CvLine[] {
  const rows = lines.map((line) => ({ line, cells: line.text.split('\t') }));
  rows.forEach(({ line, cells }, index) => {
    const [next = [], later = []] = rows.slice(index + 1, index + 3).map((row) => row.cells);
    // The lines of the margin can be further apart than those beside it.
    const [start = ''] = cells;
    const below = /[-–—]$/.test(start) && isSplitPeriod(start, later[0] ?? '') ? later : next;
    for (const { side, belowSide } of ADJACENT_CELLS) {
      const [from = '', until = ''] = [cells.at(side), below.at(belowSide)];
      const isInText = side !== belowSide && cells.length === 1 && !line.bullet;
      const isWrapped =
        isSplitPeriod(from, until) && (isInText || isOnlyPeriod(`${from} ${until}`));
      const isPair =
        side === belowSide && isStartAndEnd(from, until) && isTwoLineHeader(lines, index, side);
      if (!isWrapped && !isPair) continue;
      cells.splice(side, 1, [from, until].join(isWrapped ? ' ' : ' - '));
      below.splice(belowSide, 1);
    }
  });
  return rows.map(({ line, cells }) => ({ ...line, text: cells.join('\t') }));
}

/** Splits "Skills: SQL" in two, since only a whole line is classified as a heading. */
function splitInlineHeading(line: CvLine): PreparedLine[] {
  const [, label = '', separator, rest = ''] = LABEL_AND_TEXT.exec(line.text) ?? [];
  const isShort = separator === '\t' || label.split(' ').length <= 3;
  if (!hasContent(rest) || !(findTopic(label) ?? (isShort && guessTopic(label)))) return [line];
  return [
    { ...line, text: separator === ':' ? `${label}:` : label, wholeLine: line },
    ...parseCvLine(rest, { ...line, ...findStyle(line, rest), bullet: false, left: undefined }),
  ];
}

export function prepareLines(lines: readonly CvLine[]): PreparedLine[] {
  return joinSplitPeriods(lines)
    .filter(({ text }) => hasContent(text))
    .flatMap(splitInlineHeading);
}

/** Puts together each line that was split after a label which proved to be no heading. */
export function restoreWholeLines(lines: readonly PreparedLine[]): CvLine[] {
  return lines.flatMap((line, index) => {
    if (lines[index - 1]?.wholeLine) return [];
    return (lines[index + 1] && line.wholeLine) ?? line;
  });
}
