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
}

export type Row = Phrase[];

// Gaps, as shares of the type size.
const WORD_GAP = 0.12;
const COLUMN_GAP = 0.4;
const PHRASE_GAP = 0.95;
const BULLET_GAP = 4;
const SAME_LINE = 0.45;

function isLoneMark(text: string): boolean {
  return startsWithBullet(text) && /^(\S|\d+[.)])\s*$/.test(text);
}

function phraseFrom(run: PlacedRun): Phrase {
  return { ...run, indent: run.left, lastFont: run.font, leads: [] };
}

function extended(phrase: Phrase, run: PlacedRun): Phrase | undefined {
  const gap = (run.left - phrase.right) / Math.min(run.size, phrase.size);
  if (isLoneMark(phrase.text) && gap < BULLET_GAP)
    return { ...phraseFrom(run), left: phrase.left, text: `${phrase.text} ${run.text}` };
  if (phrase.isIcon && gap > WORD_GAP) return phraseFrom(run);
  if (gap > (Math.abs(run.turn - phrase.turn) > 3 ? COLUMN_GAP : PHRASE_GAP)) return undefined;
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
export function byBaseline<Text extends PdfRun>(texts: readonly Text[]): Text[][] {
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
function placed(page: readonly PdfRun[]): PlacedRun[] {
  const runs = page.filter((run) => run.text.trim());
  const textFonts = new Set(runs.filter(({ text }) => /\S\S/u.test(text)).map(({ font }) => font));
  return runs.map((run, turn) => ({ ...run, turn, isIcon: !textFonts.has(run.font) }));
}

export function pdfRows(page: readonly PdfRun[]): Row[] {
  return byBaseline(placed(page)).map((runs) => {
    const row: Row = [];
    for (const run of runs) {
      const last = row.at(-1);
      const longer = last && extended(last, run);
      if (longer) row[row.length - 1] = longer;
      else row.push(phraseFrom(run));
    }
    return row;
  });
}
