import { groupConsecutiveItems } from '@/utils/arrays';
import { findTopic } from '../cv/headings';
import { isOnlyPeriod } from '../cv/periods';
import {
  appendSpan,
  getLineText,
  hasContent,
  joinParagraphs,
  parseCvLine,
  type CvLine,
  type Span,
} from './cvLine';
import { isRunningHeader } from './headersAndFooters';
import { isDateRange, joinHardWrappedLines } from './wrapping';

/** What we read of an element in mammoth's document tree. */
export interface WordElement {
  type: string;
  children?: WordElement[];
  value?: string;
  href?: string;
  styleName?: string | null;
  numbering?: object | null;
  isBold?: boolean;
  isItalic?: boolean;
  isAllCaps?: boolean;
  isUnderline?: boolean;
  /** `readWordDocument` stores the text's colour here. */
  highlight?: string | null;
  fontSize?: number | null;
}

/** A table with this many columns lists records, and its paragraphs are only line breaks. */
const MIN_GRID_COLUMN_COUNT = 4;

const LOOK_PROPERTIES = [
  'styleName',
  'isBold',
  'isItalic',
  'isAllCaps',
  'isUnderline',
  'fontSize',
  'highlight',
] as const;

function getElementText(element: WordElement): string {
  if (element.type === 'tab') return '\t';
  if (element.type === 'break') return '\n';
  return element.value ?? (element.children ?? []).map(getElementText).join('');
}

function findDescendants(element: WordElement, type: string): WordElement[] {
  return (element.children ?? []).flatMap((child) =>
    child.type === type ? child : findDescendants(child, type),
  );
}

/** Returns the spans of each line of `paragraph`. */
function readSpans(paragraph: WordElement): Span[][] {
  const styleName = paragraph.styleName ?? '';
  const lines: Span[][] = [];
  for (const run of findDescendants(paragraph, 'run')) {
    const style = {
      look: [styleName, ...LOOK_PROPERTIES.map((name) => run[name])].join(),
      size: run.fontSize ?? undefined,
      isBold: run.isBold === true || /^heading/i.test(styleName) || run.styleName === 'Strong',
    };
    for (const [index, text] of getElementText(run).split('\n').entries()) {
      const spans = index === 0 ? lines.pop() : undefined;
      lines.push(appendSpan(spans ?? [], { ...style, text }, ''));
    }
  }
  return lines;
}

function readParagraphLines(paragraph: WordElement): CvLine[] {
  const bullet = Boolean(paragraph.numbering) || /bullet/i.test(paragraph.styleName ?? '');
  const links = findDescendants(paragraph, 'hyperlink').flatMap((link) => link.href ?? []);
  const [first, ...rest] = readSpans(paragraph).flatMap((spans) =>
    parseCvLine(spans.map(({ text }) => text).join(''), {
      ...spans.find(({ text }) => hasContent(text) && !isOnlyPeriod(text)),
      spans,
    }),
  );
  return first ? [{ ...first, bullet: bullet || first.bullet, links }, ...rest] : [];
}

function joinCells([first, ...rest]: CvLine[]): CvLine[] {
  if (!first) return [];
  const lines = [first, ...rest];
  const links = lines.flatMap((line) => line.links ?? []);
  const spans = lines.flatMap((line) => line.spans ?? []);
  const text = lines.map((line) => line.text).join('\t');
  return [{ ...(lines.find(({ look }) => look) ?? first), text, spans, links }];
}

function isDateCell(cell: readonly CvLine[]): boolean {
  return cell.length <= 3 && cell.some(({ text }) => isOnlyPeriod(text));
}

function isLeadingHeading({ text }: CvLine, index: number): boolean {
  return index === 0 && findTopic(text) !== undefined;
}

/** True if each of `entries` starts with a label or with a date of its own. */
function isKeyColumn(entries: readonly CvLine[][]): boolean {
  const keys = entries.map(([line]) => line?.text ?? '');
  return (
    keys.every((key) => /^:|:$/.test(key) || isOnlyPeriod(key)) && !isDateRange(keys.join(' '))
  );
}

/** Splits a row whose cells list several entries side by side: as blocks, or else line by line. */
function splitRow(cells: CvLine[][]): CvLine[][][] {
  if (cells.length < 2) return [cells];
  const bodies = cells.map((cell) => cell.filter((line, index) => !isLeadingHeading(line, index)));
  for (const startsEntry of [(line: CvLine) => line.spaceAbove === 1, () => true]) {
    const columns = bodies.map((body) => groupConsecutiveItems(body, startsEntry));
    const [first = []] = columns;
    const isParallel = columns.every(({ length }) => length > 1 && length === first.length);
    if (isParallel && columns.some(isKeyColumn))
      return [
        [cells.flatMap((cell) => cell.filter(isLeadingHeading))],
        ...first.map((_entry, index) => columns.map((entries) => entries[index] ?? [])),
      ];
  }
  return [cells];
}

/** Cells of one line each are a line of the CV. Fuller cells are its columns. */
function readRowLines(cells: CvLine[][]): CvLine[] {
  if (cells.every((cell) => cell.length === 1 && !cell[0]?.bullet)) return joinCells(cells.flat());
  if (cells.length >= MIN_GRID_COLUMN_COUNT && cells.some(isDateCell))
    return joinCells(
      cells.flatMap((cell) =>
        joinCells(cell).map((line) => ({ ...line, text: getLineText(line) })),
      ),
    );
  const [first = [], ...others] = cells;
  const last = others.at(-1) ?? [];
  if (!isDateCell(last) || findTopic(first[0]?.text ?? '')) return cells.flat();
  // Dates in the right-hand cell stand beside the job's first line, and not after its bullets.
  return [
    ...joinCells([...first.slice(0, 1), ...last]),
    ...first.slice(1),
    ...others.slice(0, -1).flat(),
  ];
}

function readElementLines(element: WordElement): CvLine[] {
  if (element.type === 'paragraph') return readParagraphLines(element);
  const children = (element.children ?? []).map(readElementLines);
  if (element.type !== 'tableRow') return joinParagraphs(children);
  return splitRow(children.filter((cell) => cell.length > 0)).flatMap(readRowLines);
}

export function readWordLines(trees: readonly WordElement[]): CvLine[] {
  return joinHardWrappedLines(
    trees.flatMap(readElementLines).filter(({ text }) => !isRunningHeader(text)),
  );
}
