// A PDF has no tables, but it draws their text cell by cell: down, then up and to the right.
import { findTopic } from '../cv/headings';
import { findPeriod, isOnlyPeriod } from '../cv/periods';
import { startsWithBullet } from './cvLine';
import { joinJustifiedLines } from './justifiedText';
import { groupByBaseline, joinPhrases, type Phrase, type Row } from './pdfRows';
import { isDateRange, joinWrapped } from './wrapping';

/** Its lines, from top to bottom. */
type Cell = Phrase[];

// As multiples of the type size.
const MAX_LEADING = 3;
const MIN_PARAGRAPH_LEADING = 2;
const MAX_RECORD_HEIGHT = 12;

const MIN_GRID_CELL_COUNT = 3;
const MAX_CELL_LINE_LENGTH = 45;
const MAX_DATE_LINE_COUNT = 5;

const getTop = (cell: Cell): number => Math.min(...cell.map(({ baseline }) => baseline));
const getBottom = (cell: Cell): number => Math.max(...cell.map(({ baseline }) => baseline));

function isBelow(
  { left, right, baseline, size }: Phrase,
  above: Phrase,
  maxLeading: number,
): boolean {
  const leading = (baseline - above.baseline) / size;
  return leading > 0.5 && leading < maxLeading && left < above.right && right > above.left;
}

/** Splits off the text above a table, which its first cell seems to continue. */
function splitFirstCell(row: Cell[]): Cell[][] {
  const [first = [], second, ...rest] = row;
  if (!second?.[0]) return [row];
  const { left, size } = second[0];
  // A vertically centred cell starts as far above the next one as it ends below it.
  const top = getTop(second) - Math.max(getBottom(first) - getBottom(second), 0) - size / 2;
  const index = first.findLastIndex(({ right, baseline }) => right >= left || baseline < top) + 1;
  return index === 0 ? [row] : [[first.slice(0, index)], [first.slice(index), second, ...rest]];
}

/** Splits `phrases`, in drawing order, into rows of cells. Running text is a row of one cell. */
function groupTableRows(phrases: readonly Phrase[]): Cell[][] {
  const rows: Cell[][] = [];
  let rowBottom = -Infinity;
  let previousCellRight = -Infinity;
  for (const phrase of phrases) {
    const row = rows.at(-1) ?? [];
    const cell = row.at(-1) ?? [];
    const previous = cell.at(-1) ?? phrase;
    const maxLeading = row.length < MIN_GRID_CELL_COUNT ? MAX_LEADING : 2 * MAX_LEADING;
    if (isBelow(phrase, previous, maxLeading) && phrase.left > previousCellRight) cell.push(phrase);
    else if (previous.right < phrase.left && phrase.baseline <= rowBottom + phrase.size / 2) {
      row.push([phrase]);
      previousCellRight = Math.max(...cell.map(({ right }) => (right < phrase.left ? right : 0)));
    } else {
      rows.push([[phrase]]);
      [rowBottom, previousCellRight] = [-Infinity, -Infinity];
    }
    rowBottom = Math.max(rowBottom, phrase.baseline);
  }
  return rows.flatMap(splitFirstCell);
}

function isGridRow(row: readonly Cell[]): boolean {
  const lines = row.flat();
  const isShort = ({ text }: Phrase): boolean => text.length <= MAX_CELL_LINE_LENGTH;
  return (
    row.filter(([line]) => /[A-Z\d]/.test(line?.text ?? '')).length >= MIN_GRID_CELL_COUNT &&
    row.every((cell) => cell.length === 1 || cell.every(isShort)) &&
    !lines.some(({ text }) => startsWithBullet(text) && /^\D.*\w/.test(text)) &&
    getBottom(lines) - getTop(lines) < MAX_RECORD_HEIGHT * (lines[0]?.size ?? 0)
  );
}

/** Returns `row` without a last cell of running text, which describes the record beside it. */
function omitDescription(row: readonly Cell[]): readonly Cell[] {
  return row.length > MIN_GRID_CELL_COUNT && !isGridRow(row) ? row.slice(0, -1) : row;
}

/** True for a table's row about one job or qualification. */
function isRecord(row: readonly Cell[], rowAbove: readonly Cell[] = []): boolean {
  if (row.length < MIN_GRID_CELL_COUNT || !isGridRow(row)) return false;
  // Three cells can be an entry's header, whose fields differ in style.
  const hasOneFont = new Set(row.flat().map(({ font }) => font)).size === 1;
  if (row.length === MIN_GRID_CELL_COUNT && !(hasOneFont && isGridRow(rowAbove))) return false;
  // A cell with more than a start and an end lists several records.
  const dateCount = Math.max(
    ...row.map((cell) => cell.filter(({ text }) => findPeriod(text)).length),
  );
  return dateCount > 0 && dateCount <= 2;
}

function joinCell(cell: Cell): Phrase {
  return cell.reduce((a, b) => {
    const isNewParagraph =
      b.font !== a.lastFont && b.baseline - a.baseline - a.depth > MIN_PARAGRAPH_LEADING * b.size;
    return joinPhrases(a, b, isNewParagraph ? `${a.text}\t${b.text}` : joinWrapped(a.text, b.text));
  });
}

/** Joins a date range that wraps at the top of `cell`. Its dash may be a drawn line. */
function joinDateRange(cell: Cell, [header, ...details]: Cell): Cell {
  const texts = cell.map(({ text }) => text);
  const mayBeYearList = /^\d{4} \d{4}/.test(texts.join(' '));
  for (let count = Math.min(cell.length, MAX_DATE_LINE_COUNT); count > 1; count -= 1)
    if (!mayBeYearList && isDateRange(texts.slice(0, count).join(' ')))
      return [joinCell(cell.slice(0, count)), ...cell.slice(count)];
  const [start, end] = cell;
  if (!start || !end || cell.length > 2 || !isDateRange(texts.join(' - '))) return cell;
  const startsEntry = ({ font, baseline }: Phrase): boolean =>
    font === header?.font && Math.abs(baseline - end.baseline) < end.size / 2;
  return details.some(startsEntry) ? cell : [joinPhrases(start, end, texts.join(' - '))];
}

/** Moves a date or a heading that is vertically centred beside `next` up to its first line. */
function alignCell(cell: Cell, next: Cell): Cell {
  const [above, below] = [getTop(cell) - getTop(next), getBottom(next) - getBottom(cell)];
  const lines = joinDateRange(cell, next);
  const { text = '', size = 0 } = lines[0] ?? {};
  const isCentered = above > 0 && Math.abs(above - below) < size;
  if (!isCentered || !(isOnlyPeriod(text) || findTopic(text))) return lines;
  return lines.map((line) => ({ ...line, baseline: line.baseline - above }));
}

/** True for a range of dates beside the entry that it dates. */
function isDatedEntry(row: readonly Cell[]): boolean {
  if (row.length > 2 && row.some((cell) => cell.length > 1)) return false;
  const [cell = [], otherCell] = row.filter(([line]) => line && findPeriod(line.text));
  return !otherCell && cell.length <= MAX_DATE_LINE_COUNT && isDateRange(cell[0]?.text ?? '');
}

/** Marks the first line of each cell that is level with the next cell. */
function linkCells(row: readonly Cell[], isBound: boolean): Phrase[] {
  return row.flatMap((cell, index) => {
    const [first, ...rest] = cell;
    const next = row[index + 1]?.[0];
    if (!first || !next || Math.abs(next.baseline - first.baseline) > first.size / 2) return cell;
    if (startsWithBullet(next.text) && startsWithBullet(first.text)) return cell;
    return [{ ...first, nextCellLeft: next.left, isBound }, ...rest];
  });
}

/** Puts each table row of a page on one baseline, with the wrapped lines of its cells joined. */
export function joinTableCells(page: readonly Row[]): Row[] {
  const rows = groupTableRows(joinJustifiedLines(page.flat().sort((a, b) => a.turn - b.turn)));
  // Columns that are typed with tabs are drawn line by line, across their gutter.
  const isDrawnByLine = rows.filter((row) => row.length > 1).length > page.length / 2;
  const records = rows.map((row, index) => isRecord(omitDescription(row), rows[index - 1]));
  const phrases = rows.flatMap((row, index) => {
    const isInTable = records.slice(Math.max(0, index - 1), index + 2).includes(true);
    const [first = [], second, ...rest] = row;
    if (!second) return first;
    const fields = omitDescription(row);
    if (!isInTable || !isGridRow(fields)) {
      const isBound = !isDrawnByLine && isDatedEntry(row);
      return linkCells([alignCell(first, second), second, ...rest], isBound);
    }
    const baseline = getTop(row.flat());
    const cells = fields.map((cell) => [{ ...joinCell(cell), baseline, isTableCell: true }]);
    return linkCells([...cells, ...row.slice(fields.length)], true);
  });
  return groupByBaseline(phrases);
}
