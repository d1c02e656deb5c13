import { isFunctionWord } from '../words/functionWords';
import { MAX_LEAD_COUNT, startsWithBullet } from './cvLine';

/** A run of text in one font. Positions are points from the page's top left corner. */
export interface PdfRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  size: number;
  font: string;
  links: string[];
}

interface PlacedRun extends PdfRun {
  /** Its turn in the order of drawing, which goes column by column. */
  turn: number;
  isIcon: boolean;
}

/** Runs that read as one stretch of text. */
export interface Phrase extends PlacedRun {
  /** Where the words begin, after any bullet mark. */
  indent: number;
  lastFont: string;
  leads: string[];
  /** Where the nearest text to its right starts, on its own row or a close one. */
  neighborLeft?: number;
}

export type Row = Phrase[];

// Gaps, as shares of the type size.
const WORD_GAP = 0.12;
const COLUMN_GAP = 0.4;
const PHRASE_GAP = 0.95;
const BULLET_GAP = 4;
const SAME_LINE = 0.45;
const MAX_JUSTIFIED_GAP = 4;
const NEIGHBOR_ROW_COUNT = 3;
const MIN_BULLET_COUNT = 3;

function isLoneMark(text: string): boolean {
  return startsWithBullet(text) && /^(\S|\d+[.)])\s*$/.test(text);
}

function createPhrase(run: PlacedRun): Phrase {
  return { ...run, indent: run.left, lastFont: run.font, leads: [] };
}

function extendPhrase(phrase: Phrase, run: PlacedRun): Phrase | undefined {
  const gap = (run.left - phrase.right) / Math.min(run.size, phrase.size);
  if (isLoneMark(phrase.text) && gap < BULLET_GAP)
    return { ...createPhrase(run), left: phrase.left, text: `${phrase.text} ${run.text}` };
  if (phrase.isIcon && gap > WORD_GAP) return createPhrase(run);
  const maxGap = Math.abs(run.turn - phrase.turn) > 3 ? COLUMN_GAP : PHRASE_GAP;
  if (gap > maxGap && !isJustifiedGap(phrase, run)) return undefined;
  // Some programs make text bold by printing it twice.
  if (gap < -0.5 && phrase.text.endsWith(run.text)) return phrase;
  const changesFont = gap > WORD_GAP && run.font !== phrase.lastFont;
  return {
    ...phrase,
    text: phrase.text + (gap > WORD_GAP ? ' ' : '') + run.text,
    right: Math.max(phrase.right, run.right),
    turn: run.turn,
    isIcon: false,
    lastFont: run.font,
    leads: changesFont ? [...phrase.leads, phrase.text].slice(0, MAX_LEAD_COUNT) : phrase.leads,
    links: run.links.length > 0 ? [...phrase.links, ...run.links] : phrase.links,
  };
}

/** Top to bottom, each left to right. */
export function groupByBaseline<Text extends PdfRun>(texts: readonly Text[]): Text[][] {
  const rows: Text[][] = [];
  for (const text of [...texts].sort((a, b) => a.baseline - b.baseline)) {
    const row = rows.at(-1);
    const top = row?.[0];
    if (top && text.baseline - top.baseline < SAME_LINE * Math.min(text.size, 1.6 * top.size))
      row.push(text);
    else rows.push([text]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

/** An icon comes out as a random character, in a font that never spells a word. */
function positionRuns(page: readonly PdfRun[]): PlacedRun[] {
  const runs = page.filter((run) => run.text.trim());
  const textFonts = new Set(runs.filter(({ text }) => /\S\S/u.test(text)).map(({ font }) => font));
  const icons = runs.filter(({ font }) => !textFonts.has(font));
  const iconCounts = new Map<string, number>();
  const getKey = ({ text, left }: PdfRun): string => `${text}${Math.round(left)}`;
  for (const icon of icons) iconCounts.set(getKey(icon), (iconCounts.get(getKey(icon)) ?? 0) + 1);
  return runs.map((run, turn) => {
    const isIcon = !textFonts.has(run.font);
    // The same icon down one edge marks a list.
    const isBullet = isIcon && (iconCounts.get(getKey(run)) ?? 0) >= MIN_BULLET_COUNT;
    return { ...run, text: isBullet ? '•' : run.text, turn, isIcon };
  });
}

/** True for two words of justified text, whose spaces can be as wide as a gap between columns. */
function isJustifiedGap(phrase: Phrase, run: PlacedRun): boolean {
  const gap = (run.left - phrase.right) / run.size;
  if (run.turn !== phrase.turn + 1 || run.font !== phrase.lastFont) return false;
  if (gap > MAX_JUSTIFIED_GAP || run.text.includes(' ')) return false;
  return [phrase.text.split(' ').at(-1) ?? '', run.text].some(
    (word) => isFunctionWord(word) && !/^\p{Lu}\p{Ll}*$/u.test(word),
  );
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
  const rows = groupByBaseline(positionRuns(page)).map(joinRuns);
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
