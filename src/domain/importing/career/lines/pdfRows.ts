import { groupItems } from '@/utils/arrays';
import { appendSpan, startsWithBullet, type Span } from './cvLine';
import { restoreSmallCapitals } from './ligatures';

/** A run of text in one font. Positions are points from the page's top left corner. */
export interface PdfRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  size: number;
  font: string;
  color?: string;
  /** True if the page draws its spaces, and draws none between the previous letter and this run. */
  continuesWord?: boolean;
  links: string[];
}

interface PlacedRun extends PdfRun {
  /** Its turn in the order of drawing, which goes column by column. */
  turn: number;
  isIcon: boolean;
  /** True if several lines of the page start where it does. */
  isAtIndent: boolean;
}

/** Runs that read as one stretch of text. */
export interface Phrase extends PlacedRun {
  /** Where the words begin, after any bullet mark. */
  indent: number;
  lastFont: string;
  spans: Span[];
  /** Where the nearest text to its right starts, on its own row or a close one. */
  neighborLeft?: number;
  /** The lines below its first one. */
  joinedLines: string[];
  /** The baseline of its last line, as a distance from its first. */
  depth: number;
  /** Where the cell starts that is drawn next, if that is level with it and to its right. */
  nextCellLeft?: number;
  /** True if it is a whole cell of a table of records. */
  isTableCell?: boolean;
  /** True if it and the next cell belong to one entry, so that no gutter lies between them. */
  isBound?: boolean;
}

export type Row = Phrase[];

// Gaps, as shares of the type size.
const WORD_GAP = 0.12;
const LETTER_GAP = 0.21;
const SMALL_CAPITALS_GAP = 0.3;
const COLUMN_GAP = 0.4;
const PHRASE_GAP = 0.95;
const BULLET_GAP = 4;
const SAME_LINE = 0.45;
const NEIGHBOR_ROW_COUNT = 3;
const MAX_SUPERSCRIPT_LENGTH = 4;
const MIN_BULLET_COUNT = 3;
const MIN_LINES_PER_INDENT = 3;
/** TeX's bold fonts have names such as CMBX10 and SFSX1200. */
const BOLD_FONT = /bold|black|heavy|demi|medi(?:um|$)|[bs]x\d/i;

export function isBoldFont(font: string): boolean {
  return BOLD_FONT.test(font);
}

function isLoneMark(text: string): boolean {
  return startsWithBullet(text) && /^(\S|\d+[.)])\s*$/.test(text);
}

function createSpan({ text, font, size, color }: PdfRun): Span {
  const look = [font, Math.round(size * 2) / 2, color].join();
  return { text, look, size, isBold: isBoldFont(font) };
}

function createPhrase(run: PlacedRun): Phrase {
  return {
    ...run,
    indent: run.left,
    lastFont: run.font,
    spans: [createSpan(run)],
    joinedLines: [],
    depth: 0,
  };
}

/** Returns one phrase with `text` for `first` and `next`, which is to its right or below it. */
export function joinPhrases(first: Phrase, next: Phrase, text: string): Phrase {
  const depth = next.baseline + next.depth - first.baseline;
  return {
    ...first,
    text,
    depth,
    right: Math.max(first.right, next.right),
    lastFont: next.lastFont,
    spans: next.spans.reduce((spans, span) => appendSpan(spans, span), first.spans),
    links: [...first.links, ...next.links],
    joinedLines: depth > SAME_LINE * first.size ? [...first.joinedLines, next.text] : [],
  };
}

function getMaxLetterGap({ text, spans }: Phrase, run: PdfRun): number {
  // Small capitals are often letter-spaced, and their larger initial is a run of its own.
  const followsInitial =
    run.size < (spans.at(-1)?.size ?? 0) &&
    /^ ?[A-ZÀ-Þ]$/.test(text.slice(-2)) &&
    /^[A-ZÀ-Þ]/.test(run.text);
  if (followsInitial) return SMALL_CAPITALS_GAP;
  return run.continuesWord ? LETTER_GAP : WORD_GAP;
}

function extendPhrase(phrase: Phrase, run: PlacedRun): Phrase | undefined {
  const gap = (run.left - phrase.right) / Math.min(run.size, phrase.size);
  if (isLoneMark(phrase.text) && gap < BULLET_GAP)
    return { ...createPhrase(run), left: phrase.left, text: `${phrase.text} ${run.text}` };
  if (phrase.isIcon && gap > WORD_GAP) return createPhrase(run);
  const maxGap = run.isAtIndent || Math.abs(run.turn - phrase.turn) > 3 ? COLUMN_GAP : PHRASE_GAP;
  if (gap > maxGap) return undefined;
  // Some programs make text bold by printing it twice.
  if (gap < -0.5 && phrase.text.endsWith(run.text)) return phrase;
  if (gap < -0.5 && phrase.text.length > 1 && run.text.startsWith(phrase.text))
    return createPhrase(run);
  const space = gap > getMaxLetterGap(phrase, run) ? ' ' : '';
  return {
    ...phrase,
    text: phrase.text + space + run.text,
    right: Math.max(phrase.right, run.right),
    turn: run.turn,
    isIcon: false,
    lastFont: run.font,
    spans: appendSpan(phrase.spans, createSpan(run), space),
    links: run.links.length > 0 ? [...phrase.links, ...run.links] : phrase.links,
  };
}

/** Top to bottom, each left to right. */
export function groupByBaseline<Text extends PdfRun>(texts: readonly Text[]): Text[][] {
  const rows: Text[][] = [];
  for (const text of [...texts].sort((a, b) => a.baseline - b.baseline)) {
    const row = rows.at(-1);
    const top = row?.[0];
    // Small capitals share a baseline with their larger initial.
    const isLevel = text.baseline === row?.at(-1)?.baseline;
    if (
      top &&
      (isLevel || text.baseline - top.baseline < SAME_LINE * Math.min(text.size, 1.6 * top.size))
    )
      row.push(text);
    else rows.push([text]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

function isSuperscript(run: PdfRun, { right, baseline, size }: PdfRun): boolean {
  const rise = (baseline - run.baseline) / size;
  return (
    rise > 0.1 &&
    rise < 0.8 &&
    run.size < size &&
    run.text.length <= MAX_SUPERSCRIPT_LENGTH &&
    Math.abs(run.left - right) < COLUMN_GAP * size
  );
}

/** Browsers can put a single letter of a word in a font subset of its own. */
function areOneWord(run?: PdfRun, next?: PdfRun): boolean {
  if (!run || !next || run.baseline !== next.baseline || run.size !== next.size) return false;
  const isTouching = Math.abs(next.left - run.right) < WORD_GAP * run.size;
  return isTouching && /[A-Za-z][a-z]|[A-Z]{2}|\d\d/.test(run.text.slice(-1) + next.text.charAt(0));
}

/** An icon comes out as a random character, in a font that never spells a word. */
function positionRuns(page: readonly PdfRun[]): PlacedRun[] {
  const runs = page.filter((run) => run.text.trim());
  const textFonts = new Set(runs.filter(({ text }) => /\S\S/u.test(text)).map(({ font }) => font));
  const getKey = ({ text, left }: PdfRun): string => `${text}${Math.round(left)}`;
  const icons = groupItems(
    runs.filter(({ font }) => !textFonts.has(font)),
    getKey,
  );
  const lineStarts = groupItems(
    runs.filter(
      (run, index) => Math.abs(run.baseline - (runs[index - 1]?.baseline ?? 0)) > run.size,
    ),
    ({ left }) => Math.round(left),
  );
  return runs.map((run, turn) => {
    const isAtIndent = (lineStarts.get(Math.round(run.left))?.length ?? 0) >= MIN_LINES_PER_INDENT;
    const previous = runs[turn - 1];
    const isIcon =
      !textFonts.has(run.font) && !areOneWord(previous, run) && !areOneWord(run, runs[turn + 1]);
    // The same icon down one edge marks a list.
    const isBullet = isIcon && (icons.get(getKey(run))?.length ?? 0) >= MIN_BULLET_COUNT;
    const { baseline, size } = previous && isSuperscript(run, previous) ? previous : run;
    const text = isBullet ? '•' : restoreSmallCapitals(run.text);
    return { ...run, text, baseline, size, turn, isIcon, isAtIndent };
  });
}

function joinRuns(runs: readonly PlacedRun[]): Row {
  const row: Row = [];
  for (const run of runs) {
    const last = row.at(-1);
    const longer = last && extendPhrase(last, run);
    if (longer) row[row.length - 1] = longer;
    else row.push(createPhrase(run));
  }
  return row;
}

export function buildPdfRows(page: readonly PdfRun[]): Row[] {
  return groupByBaseline(positionRuns(page)).map(joinRuns);
}

export function addNeighbors(rows: readonly Row[]): Row[] {
  return rows.map((row, index) => {
    const nearbyLefts = rows
      .slice(Math.max(0, index - NEIGHBOR_ROW_COUNT), index + NEIGHBOR_ROW_COUNT + 1)
      .flatMap((nearbyRow) => nearbyRow.map(({ left }) => left))
      .sort((a, b) => a - b);
    return row.map((phrase) => ({
      ...phrase,
      neighborLeft: nearbyLefts.find((left) => left > phrase.right),
    }));
  });
}
