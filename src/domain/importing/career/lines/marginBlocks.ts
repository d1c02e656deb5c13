import { findTopic } from '../cv/headings';
import { findPeriod, isDateWord, isOnlyPeriod } from '../cv/periods';
import { cleanText, hasContent, startsWithBullet } from './cvLine';
import type { Phrase } from './pdfRows';

/** A stack of lines at the left of a column, and the text to its right. */
interface MarginBlock<Text> {
  lines: Text[];
  body: Text[];
}

/** Within an entry, as a multiple of the type size. */
const MAX_LEADING = 3;
const MAX_ROW_COUNT = 16;
const LABEL_OR_VALUE = /^:|^\D{1,25}:$/;

const isDated = ({ text }: Phrase): boolean => findPeriod(text) !== undefined || isDateWord(text);
const isBullet = ({ text }: Phrase): boolean => startsWithBullet(text);
const getLook = (phrase?: Phrase): string | undefined => phrase?.spans[0]?.look;

/** True for a second date, and for a return to the first line's style. */
function startsEntry(line: Phrase, lines: readonly Phrase[]): boolean {
  if (isDateWord(line.text)) return false;
  if (isDated(line) && lines.some(isDated)) return true;
  if (getLook(line) !== getLook(lines[0])) return false;
  return getLook(line) !== getLook(lines.at(-1)) || lines.slice(1).some(isDated);
}

function continuesBlock(line: Phrase, last: Phrase, { lines, body }: MarginBlock<Phrase>): boolean {
  if (line.right < last.left || body.some(({ left }) => left < line.right)) return false;
  // A table of labels and values is drawn row by row.
  const isNextRow = body.some(({ turn }) => turn > last.turn && turn < line.turn);
  return (!isNextRow || body.some(isBullet)) && !startsEntry(line, lines);
}

function collectBlock<Text extends Phrase>(
  rows: readonly Text[][],
  columnCenter: number,
): MarginBlock<Text> {
  const lines: Text[] = [];
  const body: Text[] = [];
  const fitsMargin = (line: Phrase): boolean =>
    line.right <= columnCenter && !line.isTableCell && !isBullet(line) && !findTopic(line.text);
  for (const [first, ...rest] of rows) {
    const last = lines.at(-1) ?? first;
    if (!first || !last || first.baseline - last.baseline - last.depth > MAX_LEADING * last.size)
      break;
    const isFirstRow = lines.length === 0;
    if (!isFirstRow && lines.every(({ right }) => right < first.left)) body.push(first);
    else if (fitsMargin(first) && (isFirstRow || continuesBlock(first, last, { lines, body })))
      lines.push(first);
    else break;
    body.push(...rest);
  }
  const { baseline = 0, depth = 0, size = 0 } = lines.at(-1) ?? {};
  return { lines, body: body.filter((phrase) => phrase.baseline < baseline + depth + size / 2) };
}

function isEntryHeader({ lines, body }: MarginBlock<Phrase>, columnCenter: number): boolean {
  const [[first, second], [neighbor]] = [lines, body];
  if (!second || !neighbor || (neighbor.left > columnCenter && !isBullet(neighbor))) return false;
  if ([...lines, neighbor].some(({ text }) => LABEL_OR_VALUE.test(text) || findTopic(text)))
    return false;
  if (isOnlyPeriod(neighbor.text) && !lines.some(isDated))
    return lines.every((line) => line.turn < neighbor.turn && getLook(line) === getLook(first));
  const startsBesideBody = neighbor.baseline < second.baseline - second.size / 2;
  return (
    lines.some(isDated) && !isOnlyPeriod(neighbor.text) && (startsBesideBody || isBullet(neighbor))
  );
}

/** Puts all lines of a header in the left margin before the text beside them. */
export function separateMarginBlocks<Text extends Phrase>(column: readonly Text[][]): Text[][] {
  // A mark without text is a point on a timeline or in a rating.
  const rows = column
    .map((row) =>
      row.filter(
        (phrase) => hasContent(phrase.text) || (!isBullet(phrase) && cleanText(phrase.text)),
      ),
    )
    .filter((row) => row.length > 0);
  const edges = rows.flatMap((row) => [row[0]?.left ?? 0, row.at(-1)?.right ?? 0]);
  const columnCenter = (Math.min(...edges) + Math.max(...edges)) / 2;
  let movedLines: Text[] = [];
  return rows.flatMap((row, index) => {
    if (row[0] === movedLines[0]) {
      movedLines = movedLines.slice(1);
      return [row.slice(1)];
    }
    const rowsBelow = rows.slice(index, index + MAX_ROW_COUNT);
    const hasTextToRight = rowsBelow.some(
      (other) => (other.at(-1)?.left ?? 0) > (row[0]?.right ?? 0),
    );
    if (movedLines.length > 0 || !hasTextToRight) return [row];
    const block = collectBlock(rowsBelow, columnCenter);
    if (!isEntryHeader(block, columnCenter)) return [row];
    movedLines = block.lines.slice(1);
    return [...block.lines.map((line) => [line]), row.slice(1)];
  });
}
