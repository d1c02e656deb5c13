import { groupConsecutiveItems, groupItems } from '@/utils/arrays';
import { findTopic, guessTopic, isMainTopic } from '../cv/headings';
import { findPeriod, isDateWord, isOnlyPeriod } from '../cv/periods';
import { isListLabel } from '../jobText';
import { groupByBaseline, type Phrase, type Row } from './pdfRows';

/** An upright strip of empty paper at `x`, beside rows `from` up to `to`. */
interface Gutter {
  x: number;
  from: number;
  to: number;
}

/** Consecutive pages that one gutter divides. */
interface Spread {
  rows: Row[];
  gutter?: Gutter;
}

const FEWEST_ROWS = 4;
const MOST_CUTS = 3;
const MIN_HEADING_SHARE = 0.25;
/** More frequent text labels a field of every entry. */
const MAX_HEADING_REPEAT_COUNT = 2;
/** A longer column is no list of labels, even if its lines are level with those beside it. */
const MAX_LABEL_COUNT = 20;
const MIN_SIDEBAR_LINE_COUNT = 6;
const MIN_CONTACT_LINE_COUNT = 3;
const MIN_DATED_SIDEBAR_HEADING_COUNT = 3;
const MIN_SECTION_ROW_COUNT = 4;
const MIN_DATE_LIST_LENGTH = 3;
const MIN_LINES_PER_PIECE = 4;
const MAX_LINES_PER_HEADING = 3;
/** In points. A column can start this much further left on the next page. */
const GUTTER_TOLERANCE = 4;
/** The share of a page that an earlier page's gutter must run down, to go on dividing it. */
const CARRIED_OVER = 0.9;

function crossesGutter(row: Row, x: number): boolean {
  return row.some(({ left, right, isBound, nextCellLeft = 0 }, index) => {
    const isBoundToNext = isBound && nextCellLeft <= (row[index + 1]?.left ?? Infinity);
    return left < x && (right > x + GUTTER_TOLERANCE || (isBoundToNext && nextCellLeft >= x));
  });
}

/** Returns the gutters at each of `positions`: the longest first, and of those the rightmost. */
function listGutters(rows: readonly Row[], positions: readonly number[]): Gutter[] {
  const gutters: Gutter[] = [];
  for (const x of positions)
    rows.forEach((row, index) => {
      if (crossesGutter(row, x)) return;
      const last = gutters.at(-1);
      if (last?.x === x && last.to === index) last.to += 1;
      else gutters.push({ x, from: index, to: index + 1 });
    });
  return gutters.sort((a, b) => b.to - b.from - (a.to - a.from) || b.x - a.x);
}

/** True if little but headings and dates stands to the left of the gutter. */
function bordersMargin(rows: readonly Row[], { x, from, to }: Gutter): boolean {
  const margin = rows.slice(from, to).map((row) => row.filter(({ left }) => left < x));
  const isDate = ({ text }: Phrase): boolean => isOnlyPeriod(text) || isDateWord(text);
  const isContent = (phrase: Phrase): boolean => !findTopic(phrase.text) && !isDate(phrase);
  const hasEmptySection = margin.some(([first], index) => {
    if (!first || !isMainTopic(findTopic(first.text))) return false;
    const below = margin.slice(index + 1);
    const length = below.findIndex((row) => !row.every(isDate));
    return length >= MIN_SECTION_ROW_COUNT && !below[length]?.some(isContent);
  });
  const isDateRow = (row: Row): boolean => row.length > 0 && row.every(isDate);
  const hasDateList = groupConsecutiveItems(margin, (row) => row.some(isContent)).some((group) => {
    // The text above a list of dates can own the first of them.
    const ownedDateCount = Number(group[0]?.some(isContent));
    return group.filter(isDateRow).length - ownedDateCount > 1;
  });
  return hasEmptySection || hasDateList;
}

/** Returns the known headings of `rows`, except those in a style that is mostly used for other text. */
function findHeadings(rows: readonly Row[]): Set<Phrase> {
  const isKnown = ({ text }: Phrase): boolean =>
    findTopic(text) !== undefined && !isListLabel(text);
  const styles = [...groupItems(rows.flat(), ({ spans }) => spans[0]?.look).values()];
  const headings = styles.flatMap((phrases) => {
    const known = phrases.filter(isKnown);
    if (known.length >= MIN_HEADING_SHARE * phrases.length)
      return phrases.filter((phrase) => isKnown(phrase) || guessTopic(phrase.text));
    return known.filter(({ text }) => text === text.toUpperCase());
  });
  const candidates = headings.length > 1 ? headings : rows.flat().filter(isKnown);
  const repeats = [...groupItems(candidates, ({ text }) => text).values()];
  return new Set(repeats.filter(({ length }) => length <= MAX_HEADING_REPEAT_COUNT).flat());
}

/** True if `side` is mostly headings, apart from dates beside `main` and the place below each. */
function isHeadingMargin(side: readonly Phrase[], main: readonly Phrase[]): boolean {
  const headings = side.filter(({ text }) => findTopic(text));
  const resemblesHeading = ({ text, spans }: Phrase): boolean =>
    spans[0]?.look === headings[0]?.spans[0]?.look && !findTopic(text);
  const lines = side.filter((line) => !findTopic(line.text) && !resemblesHeading(line));
  const headingLineCount = side.length - lines.length;
  if (headingLineCount > MAX_LINES_PER_HEADING * headings.length) return false;
  if (headingLineCount > headings.length && main.some(resemblesHeading)) return false;
  const baselines = new Set(main.map(({ baseline }) => Math.round(baseline)));
  const isEntryDate = (line?: Phrase): boolean =>
    line !== undefined && isOnlyPeriod(line.text) && baselines.has(Math.round(line.baseline));
  const content = lines.filter(
    ({ text }, index) => !isOnlyPeriod(text) && !isEntryDate(lines[index - 1]),
  );
  return 2 * content.length < headingLineCount;
}

function measureWidth(phrases: readonly Phrase[]): number {
  return (
    Math.max(...phrases.map(({ right }) => right)) - Math.min(...phrases.map(({ left }) => left))
  );
}

function isLabelColumn(side: readonly Phrase[], main: readonly Phrase[]): boolean {
  const baselines = new Set(main.map(({ baseline }) => Math.round(baseline)));
  const aligned = side.filter(({ baseline }) => baselines.has(Math.round(baseline)));
  return aligned.length * 2 >= side.length && side.length <= MAX_LABEL_COUNT;
}

/** True for a narrow column with its own baselines, contact details or headings, and no jobs. */
function isSidebar(
  side: readonly Phrase[],
  main: readonly Phrase[],
  headings: ReadonlySet<Phrase>,
): boolean {
  const hasEmail = side.some(({ text }) => text.includes('@'));
  const minLineCount = hasEmail ? MIN_CONTACT_LINE_COUNT : MIN_SIDEBAR_LINE_COUNT;
  if (side.length < minLineCount || measureWidth(side) > measureWidth(main)) return false;
  const headingCount = side.filter((phrase) => headings.has(phrase)).length;
  if ((!hasEmail && main.length < MIN_CONTACT_LINE_COUNT) || isLabelColumn(side, main))
    return false;
  const dates = side.flatMap(({ text }) => findPeriod(text) ?? []);
  const hasEntries =
    dates.some(({ isRange }) => isRange) ||
    (dates.length >= MIN_DATE_LIST_LENGTH && !main.some(({ text }) => findPeriod(text)?.isRange));
  if (side.some(({ text }) => findTopic(text) === 'experience')) return false;
  if (hasEntries) return headingCount >= MIN_DATED_SIDEBAR_HEADING_COUNT;
  return headingCount > 0 || hasEmail;
}

/** True if the page draws each side nearly in one piece. A table's rows alternate between them. */
function areDrawnSeparately(leftSide: readonly Phrase[], rightSide: readonly Phrase[]): boolean {
  const rightPhrases = new Set(rightSide);
  const pieceCount = groupConsecutiveItems(
    [...leftSide, ...rightSide].sort((a, b) => a.turn - b.turn),
    (phrase, previous) => rightPhrases.has(phrase) !== rightPhrases.has(previous),
  ).length;
  const [side = [], main = []] = [leftSide, rightSide].sort(
    (a, b) => measureWidth(a) - measureWidth(b),
  );
  const minLineCount = MIN_LINES_PER_PIECE * pieceCount;
  const countContent = (phrases: readonly Phrase[]): number =>
    phrases.filter(({ text }) => /[a-z]{3}/i.test(text) && !findTopic(text)).length;
  if (Math.min(countContent(side), countContent(main)) < minLineCount || isLabelColumn(side, main))
    return false;
  const countDates = (phrases: readonly Phrase[]): number =>
    phrases.filter(({ text }) => findPeriod(text)).length;
  return countDates(side) <= countDates(main) + 1;
}

/** A margin of dates is no column: a column has headings or contact details of its own. */
function findGutter(rows: readonly Row[], headings: ReadonlySet<Phrase>): Gutter | undefined {
  const separatesColumns = ({ x, from, to }: Gutter): boolean => {
    const phrases = rows.slice(from, to).flat();
    const leftSide = phrases.filter(({ left }) => left < x);
    const rightSide = phrases.filter(({ left }) => left >= x);
    const leftTop = leftSide[0]?.baseline ?? Infinity;
    const isRightAbove = rightSide.every(({ baseline, size }) => baseline + size < leftTop);
    if (isRightAbove || isHeadingMargin(leftSide, rightSide)) return false;
    const tableRowCount = leftSide.filter(({ nextCellLeft = 0 }) => nextCellLeft >= x).length;
    const [leftStyles = [], rightStyles = []] = [leftSide, rightSide].map((side) =>
      side.filter((phrase) => headings.has(phrase)).map(({ spans }) => spans[0]?.look),
    );
    const sharesStyle = leftStyles.some((style) => rightStyles.includes(style));
    if (sharesStyle && leftSide.length >= MIN_SIDEBAR_LINE_COUNT) return true;
    if (tableRowCount >= Math.max(2, 0.2 * leftSide.length)) return false;
    return (
      (leftStyles.length > 0 && rightStyles.length > 0) ||
      areDrawnSeparately(leftSide, rightSide) ||
      isSidebar(leftSide, rightSide, headings) ||
      isSidebar(rightSide, leftSide, headings)
    );
  };
  const positions = new Set(rows.flat().map(({ left }) => Math.floor(left) - GUTTER_TOLERANCE));
  return listGutters(rows, [...positions]).find(
    (gutter) =>
      gutter.to - gutter.from >= FEWEST_ROWS &&
      separatesColumns(gutter) &&
      !bordersMargin(rows, gutter),
  );
}

/** Ends the columns above a heading that starts a full-width section with short first lines. */
function findColumnsEnd(
  rows: readonly Row[],
  { x, from, to }: Gutter,
  headings: ReadonlySet<Phrase>,
): number {
  if (to === rows.length) return to;
  for (let index = to - 1; index > from; index -= 1) {
    const row = rows[index] ?? [];
    if (row.some(({ left }) => left >= x)) break;
    if (row.some((phrase) => headings.has(phrase) || findTopic(phrase.text))) return index;
  }
  return to;
}

function splitAtGutter(
  rows: Row[],
  gutter: Gutter | undefined,
  headings: ReadonlySet<Phrase>,
  maxDepth: number,
): Row[][] {
  if (!gutter || maxDepth === 0) return [rows];
  const endIndex = findColumnsEnd(rows, gutter, headings);
  const phrases = rows.slice(gutter.from, endIndex).flat();
  const isLeft = (phrase: Phrase): boolean => phrase.left < gutter.x;
  return [
    rows.slice(0, gutter.from),
    groupByBaseline(phrases.filter(isLeft)),
    groupByBaseline(phrases.filter((phrase) => !isLeft(phrase))),
    rows.slice(endIndex),
  ].flatMap((region) =>
    splitAtGutter(region, findGutter(region, headings), headings, maxDepth - 1),
  );
}

/** Returns the gutter of `spread`, extended down `page`, if it divides that page too. */
function extendGutter(spread: Spread, page: Spread): Gutter | undefined {
  const { rows, gutter } = spread;
  if (!gutter || gutter.to < CARRIED_OVER * rows.length) return undefined;
  // The page's own gutter can be further left, and still divide the earlier pages in the same way.
  const { x } = page.gutter ?? gutter;
  const dividesAlike = (row: Row): boolean =>
    !crossesGutter(row, x) && row.every(({ left }) => left < x === left < gutter.x);
  const isShared = x !== gutter.x && rows.slice(gutter.from, gutter.to).every(dividesAlike);
  const [next] = listGutters(page.rows, isShared ? [gutter.x, x] : [gutter.x]);
  if (!next || next.to - next.from < CARRIED_OVER * page.rows.length) return undefined;
  return { x: next.x, from: gutter.from, to: rows.length + next.to };
}

/** The pages' columns in reading order. One that runs over a page break stays in one piece. */
export function splitPdfColumns(pages: readonly Row[][]): Row[][] {
  const headings = findHeadings(pages.flat());
  const spreads: Spread[] = [];
  for (const rows of pages) {
    const page = { rows, gutter: findGutter(rows, headings) };
    const previous = spreads.at(-1);
    const gutter = previous && extendGutter(previous, page);
    if (previous && gutter)
      spreads[spreads.length - 1] = { rows: [...previous.rows, ...rows], gutter };
    else spreads.push(page);
  }
  return spreads.flatMap(({ rows, gutter }) => splitAtGutter(rows, gutter, headings, MOST_CUTS));
}
