import { isDuration } from '../cv/annotations';
import { namesQualification } from '../cv/degrees';
import { classifyLine } from '../cv/entryLines';
import { findTopic, isMainTopic } from '../cv/headings';
import { isDateWord, isOnlyPeriod, isSplitPeriod } from '../cv/periods';
import { namesSchool } from '../cv/vocabulary';
import { isFunctionWord } from '../words/functionWords';
import { cleanText, hasContent, parseCvLine, startsWithBullet, type CvLine } from './cvLine';
import { composeAccents, restoreLigatures } from './ligatures';
import { convertLocalizedDates } from './localizedDates';
import { separateMarginBlocks } from './marginBlocks';
import { liftMarginNotes, lowerMarginNotes } from './marginNotes';
import { splitPdfColumns } from './pdfColumns';
import { removeHeadersAndFooters } from './headersAndFooters';
import { joinTableCells } from './pdfCells';
import {
  addNeighbors,
  buildPdfRows,
  isBoldFont,
  joinPhrases,
  type PdfRun,
  type Phrase,
  type Row,
} from './pdfRows';
import {
  endsInAddress,
  endsSentence,
  hasOpenEnding,
  isContinuation,
  joinHardWrappedLines,
  joinWrapped,
} from './wrapping';

/** A phrase with the lines that it wraps onto. */
interface Paragraph extends Phrase {
  lastLine: Phrase;
  mayBeWrapped: boolean;
}

// As shares of the type size.
const WIDEST_LEADING = 2.3;
const HANGING_INDENT = 2;
const MAX_GUTTER = 6;
const TIGHT_LEADING = 1.36;
/** As a multiple of the leading within a paragraph. */
const PARAGRAPH_SPACING = 1.26;
/** A line this short may be the longest of its kind without having been wrapped. */
const SHORTEST_FULL_LINE = 45;
/** The same, for a line that ends beside another column. */
const SHORTEST_COLUMN_LINE = 18;
/** In points. LinkedIn sets an employer only half a point larger than the title below it. */
const SIZE_TOLERANCE = 0.3;
const MIN_HEADING_SIZE = 12;
const PAGE_RIGHT_EDGE = 570;
const TALLEST_PAGE = 14_400;
const LABEL = /^\p{Lu}[\p{L}&/ -]{1,25}: /u;

/** How text is set at one indent of a column. */
interface TextBlock {
  /** How far right it reaches. */
  rightMargin: number;
  /** The smallest distance between two lines, by type size. Paragraphs stand further apart. */
  leadings: Map<number, number>;
}

function measureTextBlocks(rows: readonly Row[]): Map<number, TextBlock> {
  const blocks = new Map<number, TextBlock & { last: Phrase }>();
  for (const phrase of rows.flat()) {
    const indent = Math.round(phrase.indent);
    const {
      rightMargin = 0,
      leadings = new Map<number, number>(),
      last,
    } = blocks.get(indent) ?? {};
    if (last?.size === phrase.size && last.lastFont === phrase.font)
      leadings.set(
        phrase.size,
        Math.min(phrase.baseline - last.baseline, leadings.get(phrase.size) ?? Infinity),
      );
    blocks.set(indent, {
      rightMargin: Math.max(rightMargin, phrase.right),
      leadings,
      last: phrase,
    });
  }
  return blocks;
}

function isDatedHeader(text: string): boolean {
  return classifyLine({ text: cleanText(text), bullet: false }).period !== undefined;
}

/** Returns where `line` would end with the first word of `next` appended. */
function measureExtendedLine(line: Phrase, next: Phrase): number {
  const [firstWord = ''] = next.text.split(' ', 1);
  return line.right + ((next.right - next.left) * (firstWord.length + 3)) / next.text.length;
}

function reachesEdge(line: Phrase, next: Phrase, edge: number): boolean {
  return measureExtendedLine(line, next) + MAX_GUTTER * line.size > edge;
}

/** True if `next` is set directly below `paragraph`, whose last line had no room for its first word. */
function overflows(paragraph: Paragraph, next: Phrase, block?: TextBlock): boolean {
  const line = paragraph.lastLine;
  const isAligned = Math.abs(next.left - paragraph.indent) <= HANGING_INDENT * line.size;
  const leading = next.baseline - line.baseline;
  if (!isAligned || leading > PARAGRAPH_SPACING * (block?.leadings.get(next.size) ?? Infinity))
    return false;
  return measureExtendedLine(line, next) > (block?.rightMargin ?? 0);
}

function continuesStyle(line: Phrase, next: Phrase): boolean {
  return line.spans.at(-1)?.look === next.spans[0]?.look && !startsWithBullet(next.text);
}

/** True if `next` is the last few words of a sentence, at the bullet's hanging indent. */
function completesBullet({ lastLine, indent }: Paragraph, next: Phrase): boolean {
  const isOpen = lastLine.text.length >= SHORTEST_FULL_LINE && !endsSentence(lastLine.text);
  const isHanging = Math.abs(next.left - indent) < next.size / 2 && continuesStyle(lastLine, next);
  return isOpen && isHanging && /^(?:[^ :]+ ){0,3}\S+\.$/.test(next.text);
}

/** True for a short line with room for the lowercase name below it: "Analyst" above "adesso". */
function endsEarly(line: Phrase, next: Phrase, block?: TextBlock): boolean {
  const [firstWord] = /^[a-z]{3,}(?=[ -]|$)/.exec(next.text) ?? [];
  if (!firstWord || isFunctionWord(firstWord) || line.text.length >= SHORTEST_FULL_LINE)
    return false;
  return !reachesEdge(line, next, Math.min(block?.rightMargin ?? 0, line.neighborLeft ?? Infinity));
}

function isWrappedHeading(line: Phrase, next: Phrase): boolean {
  const isProminent =
    isBoldFont(next.font) || next.size >= MIN_HEADING_SIZE || next.text === next.text.toUpperCase();
  // In the margin, a label has a cell of its own beside it, and a heading's second line has none.
  if (!(isProminent || line.nextCellLeft) || next.nextCellLeft) return false;
  if (!continuesStyle(line, next) || line.text.endsWith(':') || !hasContent(next.text))
    return false;
  const [topic, nextTopic] = [line, next].map(({ text }) => findTopic(text));
  // "Work" and "Experience" are each a heading too.
  const isOneTopic = topic === nextTopic && isMainTopic(topic) && !next.text.includes(' ');
  if (topic && nextTopic && !isOneTopic) return false;
  return findTopic(`${line.text} ${next.text}`) !== undefined;
}

/** Decides whether `next` is certainly a wrapped line of `paragraph`, which is set in `block`. */
function isWrappedLine(paragraph: Paragraph, next: Phrase, block?: TextBlock): boolean {
  const line = paragraph.lastLine;
  if (next.left > line.right || next.right < line.left) return false;
  if (line.isTableCell && next.isTableCell) return false;
  if (isSplitPeriod(line.text, next.text)) return true;
  const lastSize = line.spans.at(-1)?.size ?? line.size;
  if (startsWithBullet(next.text) || Math.abs(next.size - lastSize) > SIZE_TOLERANCE) return false;
  if (isOnlyPeriod(paragraph.text.replace(/ \([^()]*\)$/, ''))) return false;
  const isBullet = startsWithBullet(paragraph.text);
  // A name in one font is not continued in another, even by a lowercase word.
  const isNewField =
    paragraph.font === line.lastFont && isBoldFont(line.lastFont) && !isBoldFont(next.font);
  const isComplete = isNewField || (!isBullet && endsEarly(paragraph, next, block));
  if (isComplete && !hasOpenEnding(line.text)) return false;
  if (endsInAddress(line.text) && !/^[a-z]/.test(next.text)) return false;
  if (isContinuation(line.text, next.text) || isWrappedHeading(paragraph, next)) return true;
  if (!line.text.includes(' ')) return false;
  if (next.text.startsWith('(') && next.font === line.lastFont) return true;
  if (isBullet && completesBullet(paragraph, next)) return true;
  if (!overflows(paragraph, next, block)) return false;
  const isShort = paragraph.text.length < SHORTEST_FULL_LINE;
  if (isShort && !continuesStyle(line, next) && isDatedHeader(next.text)) return false;
  if (isBullet) return next.left >= paragraph.left + 0.3 * line.size;
  if (!continuesStyle(line, next) || findTopic(next.text) || LABEL.test(next.text)) return false;
  if (endsSentence(line.text) || [line, next].some(({ text }) => isDatedHeader(text))) return false;
  // A name in bold can be the longest line at its indent without being full.
  if (line.text.length >= SHORTEST_FULL_LINE)
    return (
      !isBoldFont(next.font) ||
      (!line.text.endsWith(')') && reachesEdge(line, next, line.neighborLeft ?? PAGE_RIGHT_EDGE))
    );
  // The items of a sidebar's list, and the lines of a degree, fill their column too.
  const mayBeList =
    line.text.endsWith(')') ||
    (next.baseline - line.baseline > TIGHT_LEADING * line.size && !isBoldFont(next.font));
  if (mayBeList || [line, next].some(({ text }) => namesSchool(text) || namesQualification(text)))
    return false;
  return (
    line.text.length >= SHORTEST_COLUMN_LINE &&
    reachesEdge(line, next, line.neighborLeft ?? Infinity)
  );
}

/** Joins wrapped lines. Returns, for each row, the paragraphs that start on it. */
function groupParagraphs(rows: readonly Row[]): Paragraph[][] {
  const blocks = measureTextBlocks(rows);
  const getBlock = ({ indent }: Phrase): TextBlock | undefined => blocks.get(Math.round(indent));
  let openParagraphs: Paragraph[] = [];
  return rows.map((row) => {
    const baseline = row[0]?.baseline ?? 0;
    openParagraphs = openParagraphs.filter(
      ({ lastLine }) => Math.abs(baseline - lastLine.baseline) < WIDEST_LEADING * lastLine.size,
    );
    const startsEntry = row.length > 1 && row.some(({ text }) => isOnlyPeriod(text));
    const newParagraphs = row.flatMap((phrase): Paragraph[] => {
      const continued = openParagraphs.find(
        (paragraph) =>
          (!startsEntry ||
            startsWithBullet(paragraph.text) ||
            (paragraph.depth > 0 &&
              /^[a-z]/.test(phrase.text) &&
              overflows(paragraph, phrase, getBlock(paragraph))) ||
            isSplitPeriod(paragraph.text, phrase.text)) &&
          isWrappedLine(paragraph, phrase, getBlock(paragraph)),
      );
      if (!continued) {
        const mayBeWrapped = openParagraphs.some(
          (paragraph) =>
            continuesStyle(paragraph.lastLine, phrase) &&
            overflows(paragraph, phrase, getBlock(paragraph)) &&
            reachesEdge(
              paragraph.lastLine,
              phrase,
              paragraph.lastLine.neighborLeft ?? PAGE_RIGHT_EDGE,
            ),
        );
        return [{ ...phrase, lastLine: phrase, mayBeWrapped }];
      }
      const text = joinWrapped(continued.text, phrase.text);
      Object.assign(continued, joinPhrases(continued, phrase, text), { lastLine: phrase });
      return [];
    });
    const isOverlapped = (paragraph: Paragraph): boolean =>
      newParagraphs.some(({ left, right }) => left < paragraph.right && right > paragraph.left);
    openParagraphs = [
      ...newParagraphs,
      ...openParagraphs.filter((paragraph) => !isOverlapped(paragraph)),
    ];
    return newParagraphs.filter(({ text }) => !isDuration(text));
  });
}

function measureSpace(
  row: readonly Paragraph[],
  rowAbove: readonly Paragraph[],
): number | undefined {
  const size = Math.max(...row.map((paragraph) => paragraph.size));
  const distance =
    Math.min(...row.map(({ baseline }) => baseline)) -
    Math.max(...rowAbove.map(({ baseline, depth }) => baseline + depth));
  const isOnSamePage = distance < TALLEST_PAGE / 2;
  return isOnSamePage ? distance / size - 1 : undefined;
}

function createLine(
  row: readonly Paragraph[],
  rowAbove: readonly Paragraph[],
  repairText: (text: string) => string,
): CvLine[] {
  const spans = row
    .flatMap((paragraph) => paragraph.spans.map((span) => ({ ...span, left: paragraph.indent })))
    .flatMap((span) => (hasContent(span.text) ? { ...span, text: repairText(span.text) } : []));
  return parseCvLine(repairText(row.map(({ text }) => text).join('\t')), {
    // A date in the margin has a style of its own.
    ...(spans.find(({ text }) => !isOnlyPeriod(text) && !isDateWord(text)) ?? spans[0]),
    spans,
    mayBeWrapped: row[0]?.mayBeWrapped,
    joinedLines: row.flatMap(({ joinedLines }) => joinedLines),
    left: row[0]?.left,
    spaceAbove: measureSpace(row, rowAbove),
    links: row.flatMap(({ links }) => links),
  });
}

function addPageOffset(rows: readonly Row[], page: number): Row[] {
  return rows.map((row) =>
    row.map((phrase) => ({ ...phrase, baseline: phrase.baseline + page * TALLEST_PAGE })),
  );
}

export function readPdfLines(pages: readonly PdfRun[][]): CvLine[] {
  // Beside precomposed letters, a loose accent is a typed apostrophe, as in "l´entreprise".
  const countRuns = (pattern: RegExp): number =>
    pages.flat().filter(({ text }) => pattern.test(text)).length;
  const hasAccentedLetters = countRuns(/[à-ÿ]/) > countRuns(/[`´ˆ¨]$/);
  const repairText = (text: string): string =>
    convertLocalizedDates(restoreLigatures(hasAccentedLetters ? text : composeAccents(text)));
  const lines = splitPdfColumns(
    removeHeadersAndFooters(pages.map(buildPdfRows))
      .map(joinTableCells)
      .map(addNeighbors)
      .map(addPageOffset),
  ).flatMap((column) =>
    lowerMarginNotes(liftMarginNotes(separateMarginBlocks(groupParagraphs(column)))).flatMap(
      (row, index, rows) => createLine(row, rows[index - 1] ?? [], repairText),
    ),
  );
  return joinHardWrappedLines(lines);
}
