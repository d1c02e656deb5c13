import { entryLine } from '../cv/entryLines';
import { topicOf } from '../cv/headings';
import { isSplitPeriod, isOnlyPeriod } from '../cv/periods';
import { isProse } from '../cv/pieces';
import { cvLine, startsWithBullet, tidy, type CvLine } from './cvLine';
import { restoreLigatures } from './ligatures';
import { pdfColumns } from './pdfColumns';
import { withoutPageFurniture } from './pageFurniture';
import { pdfRows, type PdfRun, type Phrase, type Row } from './pdfRows';
import { endsSentence, joinWrapped, readsOn } from './wrapping';

/** A phrase with the lines that it wraps onto. */
interface Paragraph extends Phrase {
  lastLine: Phrase;
}

// As shares of the type size.
const WIDEST_LEADING = 2.3;
const HANGING_INDENT = 2;
/** A line this short may be the longest of its kind without having been wrapped. */
const SHORTEST_FULL_LINE = 45;
const TALLEST_PAGE = 14_400;

/** How far right the text reaches from each indent. */
function measuresOf(rows: readonly Row[]): Map<number, number> {
  const measures = new Map<number, number>();
  for (const { indent, right } of rows.flat())
    measures.set(Math.round(indent), Math.max(right, measures.get(Math.round(indent)) ?? 0));
  return measures;
}

function isDatedHeader(text: string): boolean {
  return entryLine({ text: tidy(text), bullet: false }).period !== undefined;
}

function wrapsOnto(paragraph: Paragraph, next: Phrase, measure: number): boolean {
  const line = paragraph.lastLine;
  if (next.left > line.right || next.right < line.left) return false;
  if (isSplitPeriod(line.text, next.text)) return true;
  if (startsWithBullet(next.text) || Math.abs(next.size - line.size) > 0.6) return false;
  if (readsOn(line.text, next.text)) return true;
  const isAligned = Math.abs(next.left - paragraph.indent) <= HANGING_INDENT * line.size;
  if (!isAligned || !line.text.includes(' ')) return false;
  if (next.text.startsWith('(') && next.font === line.lastFont) return true;

  const isBullet = startsWithBullet(paragraph.text);
  if (isBullet && next.left < paragraph.left + 0.3 * line.size) return false;
  const [firstWord = ''] = next.text.split(' ', 1);
  const wordWidth = ((next.right - next.left) * (firstWord.length + 3)) / next.text.length;
  const isFull = line.right + wordWidth > measure;
  if (isBullet) return isFull;
  if (next.font !== line.lastFont || topicOf(next.text)) return false;
  if ([line, next].some(({ text }) => isDatedHeader(text))) return false;
  return isFull && line.text.length >= SHORTEST_FULL_LINE && !endsSentence(line.text);
}

function paragraphRows(rows: readonly Row[]): Paragraph[][] {
  const measures = measuresOf(rows);
  let open: Paragraph[] = [];
  return rows.map((row) => {
    const baseline = row[0]?.baseline ?? 0;
    open = open.filter(
      ({ lastLine }) => Math.abs(baseline - lastLine.baseline) < WIDEST_LEADING * lastLine.size,
    );
    const opensEntry = row.length > 1 && row.some(({ text }) => isOnlyPeriod(text));
    const started = row.flatMap((phrase): Paragraph[] => {
      const above = open.find(
        (paragraph) =>
          (!opensEntry ||
            startsWithBullet(paragraph.text) ||
            isSplitPeriod(paragraph.text, phrase.text)) &&
          wrapsOnto(paragraph, phrase, measures.get(Math.round(paragraph.indent)) ?? 0),
      );
      if (!above) return [{ ...phrase, lastLine: phrase }];
      above.text = joinWrapped(above.text, phrase.text);
      above.lastLine = phrase;
      return [];
    });
    const isCovered = (paragraph: Paragraph): boolean =>
      started.some(({ left, right }) => left < paragraph.right && right > paragraph.left);
    open = [...started, ...open.filter((paragraph) => !isCovered(paragraph))];
    return started;
  });
}

/** Dates and places in a margin can hang down beside a job's bullets. They belong to its heading. */
function liftMarginNotes(rows: readonly Phrase[][]): Phrase[][] {
  const lifted: Phrase[][] = [];
  let heading: Phrase[] | undefined;
  for (const row of rows) {
    const bullets = row.filter(({ text }) => startsWithBullet(text));
    const others = row.filter(({ text }) => !startsWithBullet(text));
    const [first] = row;
    const isBulletedHeader = bullets.length === 1 && first === bullets[0] && others.length > 0;
    if (first && isBulletedHeader && !isProse(first.text.slice(2))) {
      lifted.push((heading = [...row]));
      continue;
    }
    if (heading && bullets.length > 0 && !others.some(({ text }) => topicOf(text)))
      heading.push(...others);
    else if (others.length > 0) lifted.push((heading = others));
    lifted.push(...bullets.map((bullet) => [bullet]));
  }
  return lifted;
}

function lineOf(row: readonly Phrase[]): CvLine[] {
  const first = row.find(({ text }) => tidy(text));
  if (!first) return [];
  return cvLine(restoreLigatures(row.map(({ text }) => text).join('\t')), {
    look: `${first.font},${Math.round(first.size)}`,
    size: first.size,
    lead: first.lead && tidy(first.lead),
    links: row.flatMap(({ links }) => links),
  });
}

function belowEarlierPages(rows: readonly Row[], page: number): Row[] {
  return rows.map((row) =>
    row.map((phrase) => ({ ...phrase, baseline: phrase.baseline + page * TALLEST_PAGE })),
  );
}

export function pdfLines(pages: readonly PdfRun[][]): CvLine[] {
  return pdfColumns(withoutPageFurniture(pages.map(pdfRows)).map(belowEarlierPages)).flatMap(
    (column) => liftMarginNotes(paragraphRows(column)).flatMap(lineOf),
  );
}
