import { namesGrade, namesQualification } from '../cv/degrees';
import { classifyLine, isDuration } from '../cv/entryLines';
import { findTopic } from '../cv/headings';
import { isOnlyPeriod, isSplitPeriod } from '../cv/periods';
import { namesSchool } from '../cv/vocabulary';
import { parseCvLine, startsWithBullet, cleanText, type CvLine } from './cvLine';
import { composeAccents, restoreLigatures } from './ligatures';
import { liftMarginNotes } from './marginNotes';
import { splitPdfColumns } from './pdfColumns';
import { removeHeadersAndFooters } from './headersAndFooters';
import { buildPdfRows, type PdfRun, type Phrase, type Row } from './pdfRows';
import {
  endsInAddress,
  endsSentence,
  hasOpenEnding,
  isContinuation,
  joinWrapped,
} from './wrapping';

/** A phrase with the lines that it wraps onto. */
interface Paragraph extends Phrase {
  lastLine: Phrase;
  isShortHeader: boolean;
}

// As shares of the type size.
const WIDEST_LEADING = 2.3;
const HANGING_INDENT = 2;
const MIN_UNWRAPPED_GAP = 12;
const MAX_GUTTER = 6;
const TIGHT_LEADING = 1.36;
/** As a multiple of the leading within a paragraph. */
const PARAGRAPH_SPACING = 1.2;
/** A line this short may be the longest of its kind without having been wrapped. */
const SHORTEST_FULL_LINE = 45;
/** The same, for a line that ends beside another column. */
const SHORTEST_COLUMN_LINE = 18;
/** In points. LinkedIn sets an employer only half a point larger than the title below it. */
const SIZE_TOLERANCE = 0.3;
const TALLEST_PAGE = 14_400;
/** TeX's bold fonts have names such as CMBX10 and SFSX1200. */
const BOLD_FONT = /bold|black|heavy|demi|medium|[bs]x\d/i;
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

function isBoldFont(font: string): boolean {
  return BOLD_FONT.test(font);
}

function isDatedHeader(text: string): boolean {
  return classifyLine({ text: cleanText(text), bullet: false }).period !== undefined;
}

/** Decides whether `next` is a wrapped line of `paragraph`, which is set in `block`. */
function isWrappedLine(paragraph: Paragraph, next: Phrase, block?: TextBlock): boolean {
  const line = paragraph.lastLine;
  if (next.left > line.right || next.right < line.left) return false;
  if (isSplitPeriod(line.text.replace(/^.{20,} (?=\S+\d ?[-–]$)/, ''), next.text)) return true;
  if (startsWithBullet(next.text) || Math.abs(next.size - line.size) > 0.6) return false;
  if (isOnlyPeriod(paragraph.text.replace(/ \([^()]*\)$/, ''))) return false;
  // A name in one font is not continued in another, even by a lowercase word.
  const isNewField =
    paragraph.font === line.lastFont && isBoldFont(line.lastFont) && !isBoldFont(next.font);
  if (isNewField && !startsWithBullet(paragraph.text) && !hasOpenEnding(line.text)) return false;
  if (isContinuation(line.text, next.text))
    return !paragraph.isShortHeader || hasOpenEnding(line.text);
  const isAligned = Math.abs(next.left - paragraph.indent) <= HANGING_INDENT * line.size;
  if (!isAligned || !line.text.includes(' ')) return false;
  if (next.text.startsWith('(') && next.font === line.lastFont) return true;

  const isBullet = startsWithBullet(paragraph.text);
  if (isBullet && next.left < paragraph.left + 0.3 * line.size) return false;
  const [firstWord = ''] = next.text.split(' ', 1);
  const wordWidth = ((next.right - next.left) * (firstWord.length + 3)) / next.text.length;
  const leading = next.baseline - line.baseline;
  if (leading > PARAGRAPH_SPACING * (block?.leadings.get(next.size) ?? Infinity)) return false;
  const isFull = line.right + wordWidth > (block?.rightMargin ?? 0);
  if (isBullet) return isFull;
  if (Math.abs(next.size - line.size) > SIZE_TOLERANCE) return false;
  if (next.font !== line.lastFont || findTopic(next.text) || LABEL.test(next.text)) return false;
  if ([line, next].some(({ text }) => isDatedHeader(text))) return false;
  if (!isFull || endsSentence(line.text) || endsInAddress(line.text)) return false;
  if (namesSchool(line.text) && namesQualification(next.text.split(' ', 3).join(' '))) return false;
  if (line.text.length >= SHORTEST_FULL_LINE) return true;
  const fillsColumn =
    line.right + wordWidth + MAX_GUTTER * line.size > (line.neighborLeft ?? Infinity);
  const isOwnField =
    namesSchool(next.text) || namesQualification(next.text) || namesGrade(next.text);
  // The items of a sidebar's list fill their column too.
  const mayBeList =
    line.text.endsWith(')') || (leading > TIGHT_LEADING * line.size && !isBoldFont(next.font));
  return fillsColumn && line.text.length >= SHORTEST_COLUMN_LINE && !isOwnField && !mayBeList;
}

/** True if a wide gap separates `phrase` from a date on its right, so `phrase` did not wrap. */
function endsWellBeforeDate(phrase: Phrase, next: Phrase | undefined): boolean {
  if (!next || startsWithBullet(phrase.text)) return false;
  return next.left - phrase.right > MIN_UNWRAPPED_GAP * phrase.size && isOnlyPeriod(next.text);
}

/** Joins wrapped lines. Returns, for each row, the paragraphs that start on it. */
function groupParagraphs(rows: readonly Row[]): Paragraph[][] {
  const blocks = measureTextBlocks(rows);
  let openParagraphs: Paragraph[] = [];
  return rows.map((row) => {
    const baseline = row[0]?.baseline ?? 0;
    openParagraphs = openParagraphs.filter(
      ({ lastLine }) => Math.abs(baseline - lastLine.baseline) < WIDEST_LEADING * lastLine.size,
    );
    const startsEntry = row.length > 1 && row.some(({ text }) => isOnlyPeriod(text));
    const newParagraphs = row.flatMap((phrase, index): Paragraph[] => {
      const continued = openParagraphs.find(
        (paragraph) =>
          (!startsEntry ||
            startsWithBullet(paragraph.text) ||
            isSplitPeriod(paragraph.text, phrase.text)) &&
          isWrappedLine(paragraph, phrase, blocks.get(Math.round(paragraph.indent))),
      );
      if (!continued) {
        const isShortHeader = endsWellBeforeDate(phrase, row[index + 1]);
        return [{ ...phrase, lastLine: phrase, isShortHeader }];
      }
      continued.text = joinWrapped(continued.text, phrase.text);
      continued.lastLine = phrase;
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

function createLine(row: readonly Phrase[], repairText: (text: string) => string): CvLine[] {
  const phrases = row.filter(({ text }) => cleanText(text));
  // A date in the margin has a style of its own.
  const main = phrases.find(({ text }) => !isOnlyPeriod(text)) ?? phrases[0];
  if (!main) return [];
  return parseCvLine(repairText(row.map(({ text }) => text).join('\t')), {
    look: `${main.font},${Math.round(main.size * 2) / 2}`,
    size: main.size,
    isBold: isBoldFont(main.font),
    leads: row.flatMap(({ leads }) => leads.map((lead) => cleanText(repairText(lead)))),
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
  const hasAccentedLetters = pages.flat().some(({ text }) => /[à-ÿ]/.test(text));
  const repairText = (text: string): string =>
    restoreLigatures(hasAccentedLetters ? text : composeAccents(text));
  return splitPdfColumns(
    removeHeadersAndFooters(pages.map(buildPdfRows)).map(addPageOffset),
  ).flatMap((column) =>
    liftMarginNotes(groupParagraphs(column)).flatMap((row) => createLine(row, repairText)),
  );
}
