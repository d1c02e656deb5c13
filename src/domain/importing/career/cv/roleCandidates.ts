import { isAnnotation, type EntryLine } from './entryLines';
import { findFieldCandidates, SEPARATOR_COSTS, type FieldCandidate } from './fieldCandidates';
import { isLikelyPlace, segmentLine, type Segment } from './headerSegments';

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

const MAX_LINES_PER_SIDE = 4;
const MAX_CANDIDATE_COUNT = 16;
const COSTS = {
  /** For each line of the header. */
  line: 0.25,
  /** For each piece of the header that is no title, employer or place. */
  unusedPiece: 1.5,
  /** For unused text that precedes a field in its piece: qualifiers usually follow a name. */
  unusedPrefix: 2,
  /** For each sentence between two lines of the header. */
  skippedSentence: 3,
};

/** Counts the lines next to the anchor, in `direction`, before the first bullet or date. */
function countNearbyLines(
  lines: readonly EntryLine[],
  anchorIndex: number,
  direction: 1 | -1,
): number {
  for (let count = 0; count < MAX_LINES_PER_SIDE; count += 1) {
    const line = lines[anchorIndex + direction * (count + 1)];
    if (!line || line.period || (line.bullet && !line.isHeader)) return count;
  }
  return MAX_LINES_PER_SIDE;
}

/** Counts the header lines next to the anchor, in `direction`, that no other entry can use. */
function countUnsharedLines(
  lines: readonly EntryLine[],
  anchorIndex: number,
  direction: 1 | -1,
): number {
  for (let count = 0; count < MAX_LINES_PER_SIDE; count += 1) {
    const line = lines[anchorIndex + direction * (count + 1)];
    if (!line?.isHeader) return count;
    if (line.period) break;
  }
  return 0;
}

/** Returns the cost of the `segments` that are neither in `fields` nor a place. */
function getUnusedTextCost(
  segments: readonly Segment[],
  fields: readonly FieldCandidate[],
): number {
  const usedSegments = fields.flatMap((field) => field.segments);
  let cost = 0;
  segments.forEach((segment, index) => {
    if (usedSegments.includes(segment) || isLikelyPlace(segment) || isAnnotation(segment.piece))
      return;
    const [previous, next] = [segments[index - 1], segments[index + 1]];
    if (segment.start === 0 && !usedSegments.some(({ piece }) => piece === segment.piece))
      cost += COSTS.unusedPiece;
    if (previous && usedSegments.includes(previous) && segment.placeScore === 0)
      cost += SEPARATOR_COSTS[segment.separator].split;
    if (next && next.start > 0 && usedSegments.includes(next))
      cost += SEPARATOR_COSTS[next.separator].split + COSTS.unusedPrefix;
  });
  return cost;
}

/** Returns the likeliest readings of the lines around `anchorIndex`, then one that uses no line. */
export function findRoleCandidates(
  lines: readonly EntryLine[],
  anchorIndex: number,
): RoleCandidate[] {
  const windowStart = anchorIndex - countNearbyLines(lines, anchorIndex, -1);
  const segments = lines
    .slice(windowStart, anchorIndex + countNearbyLines(lines, anchorIndex, 1) + 1)
    .flatMap((line, index) => segmentLine(line, windowStart + index));
  const unsharedStart = anchorIndex - countUnsharedLines(lines, anchorIndex, -1);
  const unsharedEnd = anchorIndex + 1 + Math.min(countUnsharedLines(lines, anchorIndex, 1), 1);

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
      .filter(({ isHeader, text }) => !isHeader && !isAnnotation(text));
    const score =
      fields.reduce((sum, field) => sum + field.score, 0) -
      COSTS.line * (endIndex - startIndex) -
      getUnusedTextCost(headerSegments, fields) -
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
      .map((employer) => createCandidate(title, employer)),
  );
  candidates.sort((a, b) => b.score - a.score);
  return [...candidates.slice(0, MAX_CANDIDATE_COUNT), createCandidate()];
}
