import type { Encoding } from '@/domain/importing/career/structure/encodeLines';
import {
  listHeaders,
  splitByHeader,
  type Header,
} from '@/domain/importing/career/structure/headers';
import { scoreHeaders } from '@/domain/importing/career/structure/scoreHeaders';
import {
  getArcWeight,
  getFieldScores,
  listArcs,
  sumPathWeights,
  type Arc,
} from '@/domain/importing/career/structure/spanGraph';
import {
  ENTRY_FIELDS,
  type ClassifiedLine,
  type Field,
  type Word,
} from '@/domain/importing/career/structure/types';
import type { Network } from '@/domain/network/network';
import { groupConsecutiveItems } from '@/utils/arrays';
import { findEntryEnd, type LabelledCv, type LabelledEntry, type TextRange } from './corpus';
import { listRanges } from './cvEdits';
import type { Tape } from './network/tape';

const LOSS_WEIGHTS: Partial<Record<Field, number>> = { title: 2, organisation: 2 };

export function listCoveredWords(
  value: readonly TextRange[],
  wordsByLine: readonly Word[][],
): Word[] {
  return value.flatMap(({ lineIndex, start, end }) =>
    (wordsByLine[lineIndex] ?? []).filter(({ token }) => {
      const middle = (token.start + token.end) / 2;
      return start <= middle && middle <= end;
    }),
  );
}

/** Returns the arcs of every acceptable value of `field` that `arcs` can express. */
function listExpectedArcs(
  arcs: readonly Arc[],
  { words }: Header,
  entry: LabelledEntry,
  field: Field,
  { wordsByLine }: Encoding,
): Arc[] {
  const sink = words.length + 1;
  const isInherited = field === 'organisation' && entry.inheritsOrganisation === true;
  const values = [
    ...(entry.fields[field] ?? []),
    ...(isInherited || !entry.fields[field] ? [[]] : []),
  ];
  const expectedArcs = values.flatMap((value) => {
    const nodes = [
      0,
      ...listCoveredWords(value, wordsByLine).map((word) => words.indexOf(word) + 1),
      sink,
    ];
    const path = nodes
      .slice(1)
      .map((to, index) =>
        arcs.find(
          (arc) =>
            arc.to === to &&
            arc.from === nodes[index] &&
            (arc.isInherited === true) === (isInherited && value.length === 0),
        ),
      );
    return path.includes(undefined) ? [] : path;
  });
  return arcs.filter((arc) => expectedArcs.includes(arc));
}

/** Adds `factor` times the probability of each of `arcs`, among the paths that they form. */
function addArcProbabilities(
  gradient: Float32Array,
  arcs: readonly Arc[],
  scores: Float32Array,
  factor: number,
): void {
  const totals = sumPathWeights(arcs, scores);
  const nodeProbabilities = new Float64Array(totals.length);
  nodeProbabilities[totals.length - 1] = 1;
  for (const arc of [...arcs].reverse()) {
    const share = ((totals[arc.from] ?? 0) * getArcWeight(arc, scores)) / (totals[arc.to] ?? 1);
    const probability = (nodeProbabilities[arc.to] ?? 0) * share || 0;
    nodeProbabilities[arc.from] = (nodeProbabilities[arc.from] ?? 0) + probability;
    for (const index of arc.scoreIndexes)
      gradient[index] = (gradient[index] ?? 0) + factor * probability;
  }
}

/** Makes sure that each line with a field is among its entry's header lines. */
function includeFieldLines(
  lines: readonly ClassifiedLine[],
  entry: LabelledEntry,
): ClassifiedLine[] {
  const indexes = new Set(listRanges(entry).map(({ lineIndex }) => lineIndex));
  return lines.map((line) =>
    indexes.has(line.index)
      ? {
          ...line,
          nameScore: Number.MAX_VALUE,
          roleProbabilities: { ...line.roleProbabilities, jobText: 0, studyText: 0 },
        }
      : line,
  );
}

/** Adds the gradients of the losses for the fields of the labelled entries of `cv`. */
export function addFieldLosses(
  network: Network,
  { getGradient }: Tape,
  cv: LabelledCv,
  lines: readonly ClassifiedLine[],
  encoding: Encoding,
): void {
  const lists = groupConsecutiveItems(
    cv.entries,
    (entry, previous) =>
      entry.kind !== previous.kind || findEntryEnd(cv, previous) !== entry.lineIndex,
  );
  const headers = listHeaders(
    lists.map((list) =>
      list.map((entry) => ({
        kind: entry.kind,
        lines: includeFieldLines(lines.slice(entry.lineIndex, findEntryEnd(cv, entry)), entry),
      })),
    ),
    encoding,
  );
  if (headers.length === 0) return;
  const matrix = scoreHeaders(network, encoding, headers);
  const [scoreLists = [], gradients = []] = [matrix, getGradient(matrix)].map((item) =>
    splitByHeader(item, headers),
  );
  headers.forEach((header, index) => {
    const [entry, scores, gradient] = [cv.entries[index], scoreLists[index], gradients[index]];
    if (!entry || !scores || !gradient) return;
    const arcs = listArcs(header, header.words);
    for (const field of ENTRY_FIELDS[header.kind]) {
      const expectedArcs = listExpectedArcs(arcs, header, entry, field, encoding);
      if (expectedArcs.length === 0) continue;
      const weight = LOSS_WEIGHTS[field] ?? 1;
      const [fieldGradient, fieldScores] = [
        getFieldScores(gradient, field),
        getFieldScores(scores, field),
      ];
      addArcProbabilities(fieldGradient, arcs, fieldScores, weight);
      addArcProbabilities(fieldGradient, expectedArcs, fieldScores, -weight);
    }
  });
}
