import { guessTopic, findTopic } from '../cv/headings';
import { findPeriod, isOnlyPeriod } from '../cv/periods';
import { groupByBaseline, type Phrase, type Row } from './pdfRows';

/** An upright strip of empty paper just left of `x`, beside rows `from` up to `to`. */
interface Gutter {
  x: number;
  from: number;
  to: number;
}

const FEWEST_ROWS = 4;
const MOST_CUTS = 3;
/** As a share of the largest heading's size. */
const SMALLEST_HEADING = 0.7;
/** The share of a page that an earlier page's gutter must run down, to go on dividing it. */
const CARRIED_OVER = 0.9;

function findLongestGutter(rows: readonly Row[], x: number): Gutter {
  let longest = { x, from: 0, to: 0 };
  let from = 0;
  rows.forEach((row, index) => {
    if (row.some((phrase) => phrase.left < x && phrase.right > x)) from = index + 1;
    else if (index + 1 - from > longest.to - longest.from) longest = { x, from, to: index + 1 };
  });
  return longest;
}

/** Nearly all that stands to its left is headings and dates. */
function bordersMargin(rows: readonly Row[], { x, from, to }: Gutter): boolean {
  const margin = rows.slice(from, to).flatMap((row) => row.filter(({ left }) => left < x));
  const others = margin.filter(({ text }) => !findTopic(text) && !isOnlyPeriod(text));
  return others.length * 4 < margin.length;
}

/** A margin of dates is no column: each side of a real gutter has headings of its own. */
function findGutter(rows: readonly Row[]): Gutter | undefined {
  const getStyle = ({ font, size }: Phrase): string => `${font},${Math.round(size)}`;
  const knownHeadings = new Set(rows.flat().filter(({ text }) => findTopic(text)));
  const headingStyles = new Set([...knownHeadings].map(getStyle));
  const isHeading = (phrase: Phrase): boolean =>
    knownHeadings.has(phrase) ||
    (headingStyles.has(getStyle(phrase)) &&
      phrase.text === phrase.text.toUpperCase() &&
      guessTopic(phrase.text) !== undefined);
  const headings = rows.flatMap((row, index) =>
    row.filter(isHeading).map(({ left, size }) => ({ left, size, index })),
  );
  const hasHeadingsOnBothSides = ({ x, from, to }: Gutter): boolean => {
    const beside = headings.filter(({ index }) => index >= from && index < to);
    const largest = Math.max(...beside.map(({ size }) => size));
    const main = beside.filter(({ size }) => size > SMALLEST_HEADING * largest);
    return main.some(({ left }) => left < x) && main.some(({ left }) => left >= x);
  };
  const ranges = rows.map((row) =>
    row.filter(({ text }) => isOnlyPeriod(text) && findPeriod(text)?.isRange),
  );
  const separatesTwoJobs = ({ x, from, to }: Gutter): boolean =>
    ranges
      .slice(from, to)
      .some(([first, second]) => first && second && first.left < x && second.left >= x);
  return [...new Set(rows.flat().map((phrase) => Math.floor(phrase.left)))]
    .map((x) => findLongestGutter(rows, x))
    .filter(
      (gutter) =>
        gutter.to - gutter.from >= FEWEST_ROWS &&
        (hasHeadingsOnBothSides(gutter) || separatesTwoJobs(gutter)) &&
        !bordersMargin(rows, gutter),
    )
    .sort((a, b) => b.to - b.from - (a.to - a.from) || b.x - a.x)[0];
}

/** Ends the columns above a heading that starts a full-width section with short first lines. */
function findColumnsEnd(rows: readonly Row[], { x, from, to }: Gutter): number {
  if (to === rows.length) return to;
  for (let index = to - 1; index > from; index -= 1) {
    const row = rows[index] ?? [];
    if (row.some(({ left }) => left >= x)) break;
    if (row.some(({ text }) => findTopic(text))) return index;
  }
  return to;
}

function splitAtGutter(rows: Row[], gutter: Gutter | undefined, maxDepth: number): Row[][] {
  if (!gutter || maxDepth === 0) return [rows];
  const endIndex = findColumnsEnd(rows, gutter);
  const phrases = rows.slice(gutter.from, endIndex).flat();
  const isLeft = (phrase: Phrase): boolean => phrase.left < gutter.x;
  return [
    rows.slice(0, gutter.from),
    groupByBaseline(phrases.filter(isLeft)),
    groupByBaseline(phrases.filter((phrase) => !isLeft(phrase))),
    rows.slice(endIndex),
  ].flatMap((region) => splitAtGutter(region, findGutter(region), maxDepth - 1));
}

/** The pages' columns in reading order. One that runs over a page break stays in one piece. */
export function splitPdfColumns(pages: readonly Row[][]): Row[][] {
  const spreads: { rows: Row[]; gutter?: Gutter }[] = [];
  for (const rows of pages) {
    const before = spreads.at(-1);
    const carried = before?.gutter && findLongestGutter(rows, before.gutter.x);
    if (before && carried && carried.to - carried.from >= CARRIED_OVER * rows.length) {
      before.rows = [...before.rows, ...rows];
      before.gutter = findLongestGutter(before.rows, carried.x);
    } else spreads.push({ rows, gutter: findGutter(rows) });
  }
  return spreads.flatMap(({ rows, gutter }) => splitAtGutter(rows, gutter, MOST_CUTS));
}
