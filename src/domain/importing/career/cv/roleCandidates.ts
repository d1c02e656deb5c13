import { isListLabel } from '../jobText';
import { isAnnotation } from './annotations';
import type { EntryLine } from './entryLines';
import {
  findFieldCandidates,
  isTrailingName,
  SEPARATOR_COSTS,
  type FieldCandidate,
} from './fieldCandidates';
import type { RoleField } from './fieldLabels';
import { isLikelyPlace, segmentLine, type Segment } from './headerSegments';
import { isSelfEmployed } from './vocabulary';

/** One way to read the lines around an anchor line as a title and an employer. */
export interface RoleCandidate {
  title?: FieldCandidate;
  employer?: FieldCandidate;
  anchorIndex: number;
  /** The header is the lines from `startIndex` up to, but not including, `endIndex`. */
  startIndex: number;
  endIndex: number;
  lineAbove?: EntryLine;
  score: number;
}

/** An element is undefined beyond the start or the end of the section. */
type Neighbors = (EntryLine | undefined)[];

const MAX_LINES_PER_SIDE = 6;
const MAX_NAME_LINES_PER_SIDE = 4;
const MAX_CANDIDATE_COUNT = 16;
const COSTS = {
  /** For each line of the header. */
  line: 0.25,
  /** For each piece of the header that is no title, employer or place. */
  unusedPiece: 1.5,
  /** For unused text that precedes a field in its piece: qualifiers usually follow a name. */
  unusedPrefix: 2,
  /** For each field that is a whole piece, where both have an emphasised style of their own. */
  wholeStyledField: -3.5,
  /** For a line with only a date between the title and the employer. */
  innerDate: 1.5,
  /** For each sentence between two lines of the header. */
  skippedSentence: 3,
};

/** Returns the lines above (`direction` -1) or below (1) the anchor, nearest first. */
function getNeighbors(
  lines: readonly EntryLine[],
  anchorIndex: number,
  direction: 1 | -1,
): Neighbors {
  return Array.from(
    { length: MAX_LINES_PER_SIDE },
    (_value, index) => lines[anchorIndex + direction * (index + 1)],
  );
}

/** Counts the `neighbors` before the first date, or the first bullet that holds no name. */
function countUsableLines(neighbors: Neighbors): number {
  const index = neighbors.findIndex(
    (line, index) =>
      !line ||
      line.period !== undefined ||
      (line.bullet && line.pieces.length === 0 && !isAnnotation(line.text)) ||
      neighbors.slice(0, index).filter((nearer) => nearer?.isHeader).length >=
        MAX_NAME_LINES_PER_SIDE,
  );
  return index < 0 ? neighbors.length : index;
}

/** Counts the nearest header lines in `neighbors`, or returns 0 if another entry can use them. */
function countUnsharedLines(neighbors: Neighbors): number {
  const index = neighbors.findIndex((line) => !line?.isHeader || line.period);
  return index < 0 || neighbors[index]?.period ? 0 : index;
}

/** Returns the cost of the `segments` that are neither in `fields` nor a place. */
function getUnusedTextCost(
  segments: readonly Segment[],
  { title, employer }: Pick<RoleCandidate, RoleField>,
): number {
  const usedSegments = [title, employer].flatMap((field) => field?.segments ?? []);
  let cost = 0;
  segments.forEach((segment, index) => {
    if (usedSegments.includes(segment) || isLikelyPlace(segment) || segment.isInAnnotation) return;
    const [previous, next] = [segments[index - 1], segments[index + 1]];
    if (segment.start === 0 && !usedSegments.some(({ piece }) => piece === segment.piece))
      cost += COSTS.unusedPiece;
    if (previous && usedSegments.includes(previous) && segment.placeScore === 0)
      cost +=
        SEPARATOR_COSTS[segment.separator].split +
        ((title?.last === previous ? isTrailingName(segment) : segment.titleScore > 2)
          ? COSTS.unusedPiece
          : 0);
    if (next && next.start > 0 && usedSegments.includes(next))
      cost += SEPARATOR_COSTS[next.separator].split + COSTS.unusedPrefix;
  });
  return cost;
}

export function hasDistinctStyles({ title, employer }: Pick<RoleCandidate, RoleField>): boolean {
  return title !== undefined && employer !== undefined && title.first.look !== employer.first.look;
}

/** Returns the likeliest readings of the lines around `anchorIndex`, then one that uses no line. */
export function findRoleCandidates(
  lines: readonly EntryLine[],
  anchorIndex: number,
): RoleCandidate[] {
  const above = getNeighbors(lines, anchorIndex, -1);
  const below = getNeighbors(lines, anchorIndex, 1);
  const windowStart = anchorIndex - countUsableLines(above);
  const segments = lines
    .slice(windowStart, anchorIndex + countUsableLines(below) + 1)
    .flatMap((line, index) => segmentLine(line, windowStart + index));
  const unsharedStart = anchorIndex - countUnsharedLines(above);
  const unsharedEnd = anchorIndex + 1 + Math.min(countUnsharedLines(below), 1);

  const createCandidate = (title?: FieldCandidate, employer?: FieldCandidate): RoleCandidate => {
    const fields = [title ?? [], employer ?? []].flat();
    const startIndex = Math.min(anchorIndex, ...fields.map(({ first }) => first.lineIndex));
    const endIndex = Math.max(anchorIndex, ...fields.map(({ last }) => last.lineIndex)) + 1;
    const headerSegments = segments.filter(
      ({ lineIndex }) =>
        lineIndex >= Math.min(startIndex, unsharedStart) &&
        lineIndex < Math.max(endIndex, unsharedEnd),
    );
    const sentences = lines
      .slice(startIndex, endIndex)
      .filter(
        ({ isHeader, text }, index, header) =>
          !isHeader &&
          !isAnnotation(text) &&
          ![text, header[index - 1]?.text ?? ''].some(isListLabel),
      );
    const isStyled =
      hasDistinctStyles({ title, employer }) &&
      fields.every(({ first }) => first.line.isEmphasised);
    const score =
      fields.reduce(
        (sum, field) =>
          sum + field.score - (isStyled && field.isWhole ? COSTS.wholeStyledField : 0),
        0,
      ) -
      COSTS.line * (endIndex - startIndex) -
      (startIndex < anchorIndex && anchorIndex < endIndex - 1 ? COSTS.innerDate : 0) -
      getUnusedTextCost(headerSegments, { title, employer }) -
      COSTS.skippedSentence * sentences.length;
    return {
      title,
      employer,
      anchorIndex,
      startIndex,
      endIndex,
      lineAbove: lines[startIndex - 1],
      score,
    };
  };

  const titles = [...findFieldCandidates('title', segments), undefined];
  const employers = [...findFieldCandidates('employer', segments), undefined];
  const candidates = titles.flatMap((title) =>
    employers
      .filter(
        (employer) => !employer?.segments.some((segment) => title?.segments.includes(segment)),
      )
      .filter((employer) => !(isLikelyPlace(employer?.first) && isSelfEmployed(title?.text ?? '')))
      .filter((employer) => !employer || !title?.first.line.field || employer.first.line.field)
      .map((employer) => createCandidate(title, employer)),
  );
  candidates.sort((a, b) => b.score - a.score);
  // A title alone scores low until it shares the employer of the entry above.
  const titlesAlone = candidates
    .slice(MAX_CANDIDATE_COUNT)
    .filter(({ title, employer }) => title?.isWhole && !employer);
  return [...candidates.slice(0, MAX_CANDIDATE_COUNT), ...titlesAlone, createCandidate()];
}
