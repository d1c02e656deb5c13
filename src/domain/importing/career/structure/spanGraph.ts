import { groupItems } from '@/utils/arrays';
import { FIELDS, type Entry, type Field, type Word } from './types';

// The possible values of a field are the paths through a graph of its entry's words. Node 0 is the
// source, node n + 1 is word n, and the last node is the sink.

/** The columns of a word's scores for one field. The last two are read from an entry's first word. */
const COLUMNS = { inside: 0, start: 1, end: 2, cut: 3, resume: 4, absent: 5, inherited: 6 };
export const SCORES_PER_FIELD = Object.keys(COLUMNS).length;

export interface Arc {
  from: number;
  to: number;
  /** Its score is the sum of the scores at these indexes, counted from its field's first column. */
  scoreIndexes: number[];
  isInherited?: boolean;
}

export interface Path {
  arcs: Arc[];
  weight: number;
}

/** Text of another column can stand between the two lines of a wrapped field. */
const MAX_WRAP_DISTANCE = 2;
const MIN_PATH_PROBABILITY = 5e-4;

function getScoreIndex(wordIndex: number, column: number): number {
  return wordIndex * FIELDS.length * SCORES_PER_FIELD + column;
}

/** Returns the arcs between `words`, ordered so that a node is reached before it is left. */
export function listArcs({ kind, lines }: Entry, words: readonly Word[]): Arc[] {
  const tokensByLine = new Map(lines.map(({ index, tokens }) => [index, tokens]));
  // A field wraps from the end of a cell to the start of one. A name's parts can each have a label.
  const startsCell = words.map(({ token, lineIndex, position }, index) => {
    const previous = words[index - 1];
    if (previous?.lineIndex !== lineIndex || previous.token.kind !== token.kind) return true;
    return kind === 'person'
      ? previous.token.clause !== token.clause
      : tokensByLine.get(lineIndex)?.[position - 1]?.word === '\t';
  });
  const sink = words.length + 1;
  const cellEnds = [...words.keys()].filter((index) => startsCell[index + 1]);
  const wordArcs = words.flatMap(({ token, lineIndex }, index): Arc[] => {
    if (token.shape === 'range') return [];
    const [to, inside] = [index + 1, getScoreIndex(index, COLUMNS.inside)];
    const mayWrapFrom = (end: number): boolean => {
      const distance = lineIndex - (words[end]?.lineIndex ?? 0);
      if (distance === 0) return kind === 'person' && end < index - 1;
      return distance > 0 && distance <= MAX_WRAP_DISTANCE;
    };
    const wrapSources = startsCell[index] ? cellEnds.filter(mayWrapFrom) : [];
    return [
      { from: 0, to, scoreIndexes: [inside, getScoreIndex(index, COLUMNS.start)] },
      ...(words[index - 1]?.lineIndex === lineIndex
        ? [{ from: index, to, scoreIndexes: [inside] }]
        : []),
      ...wrapSources.map((end) => ({
        from: end + 1,
        to,
        scoreIndexes: [
          inside,
          getScoreIndex(end, COLUMNS.cut),
          getScoreIndex(index, COLUMNS.resume),
        ],
      })),
      { from: to, to: sink, scoreIndexes: [getScoreIndex(index, COLUMNS.end)] },
    ];
  });
  return [
    ...wordArcs,
    { from: 0, to: sink, scoreIndexes: [COLUMNS.absent] },
    { from: 0, to: sink, scoreIndexes: [COLUMNS.inherited], isInherited: true },
  ];
}

/** Returns a view of an entry's `scores` that starts at the first column of `field`. */
export function getFieldScores(scores: Float32Array, field: Field): Float32Array {
  return scores.subarray(FIELDS.indexOf(field) * SCORES_PER_FIELD);
}

export function getArcWeight({ scoreIndexes }: Arc, scores: Float32Array): number {
  let sum = 0;
  for (const index of scoreIndexes) sum += scores[index] ?? 0;
  return Math.exp(sum);
}

/** Returns the total weight of the paths from the source to each node. */
export function sumPathWeights(arcs: readonly Arc[], scores: Float32Array): Float64Array {
  const totals = new Float64Array((arcs.at(-1)?.to ?? 0) + 1);
  totals[0] = 1;
  for (const arc of arcs)
    totals[arc.to] = (totals[arc.to] ?? 0) + (totals[arc.from] ?? 0) * getArcWeight(arc, scores);
  return totals;
}

/** Returns the likely paths, and those without a word. Their weights are probabilities. */
export function findLikelyPaths(arcs: readonly Arc[], scores: Float32Array): Path[] {
  const totals = sumPathWeights(arcs, scores);
  const arcsByTarget = groupItems(arcs, ({ to }) => to);
  // Walking back from the sink, a partial path's weight is that of all paths that end with it.
  const completePath = (node: number, path: Path): Path[] => {
    if (node === 0) return [path];
    return (arcsByTarget.get(node) ?? []).flatMap((arc) => {
      const weight =
        (path.weight * (totals[arc.from] ?? 0) * getArcWeight(arc, scores)) / (totals[node] ?? 1);
      const isAbsence = path.arcs.length === 0 && arc.from === 0;
      return weight > MIN_PATH_PROBABILITY || isAbsence
        ? completePath(arc.from, { arcs: [arc, ...path.arcs], weight })
        : [];
    });
  };
  return completePath(totals.length - 1, { arcs: [], weight: 1 });
}
