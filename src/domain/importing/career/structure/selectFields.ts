import { normalizeVector } from '@/domain/models/vectors';
import { groupConsecutiveItems } from '@/utils/arrays';
import { getPriorWeight } from './choicePriors';
import { combineChoices, haveOverlap } from './combineChoices';
import type { Header } from './headers';
import { findLikelyPaths, getFieldScores, listArcs, type Path } from './spanGraph';
import { ENTRY_FIELDS, type Choice, type Entry, type Field } from './types';

export interface ParsedEntry extends Entry {
  fields: Partial<Record<Field, Choice>>;
  /** The likely values of each field. */
  alternatives: Partial<Record<Field, Choice[]>>;
}

function createChoice({ lines, words }: Header, { arcs, weight }: Path): Choice {
  const runs = groupConsecutiveItems(
    arcs.flatMap(({ to }) => words[to - 1] ?? []),
    (word, previous) => word.lineIndex !== previous.lineIndex || word.row !== previous.row + 1,
  );
  const ranges = runs.flatMap((run) => {
    const line = lines.find(({ index }) => index === run[0]?.lineIndex);
    return line ? { line, first: run[0]?.position ?? 0, last: run.at(-1)?.position ?? 0 } : [];
  });
  return { ranges, isInherited: arcs[0]?.isInherited, probability: weight };
}

function findProvenChoice({ lines }: Entry, field: Field): Choice | undefined {
  const line = lines.find(({ provenField }) => provenField === field);
  if (line) return { ranges: [{ line, first: 0, last: line.tokens.length - 1 }], probability: 1 };
  const isInherited = field === 'organisation' && lines[0]?.provenField === 'title';
  return isInherited ? { ranges: [], isInherited, probability: 1 } : undefined;
}

function listChoices(header: Header, field: Field, paths: readonly Path[]): Choice[] {
  const choices = paths.map((path) => createChoice(header, path));
  const probabilities = normalizeVector(
    Float32Array.from(choices, (choice) => choice.probability * getPriorWeight(choice, field)),
  );
  return choices.map((choice, index) => ({ ...choice, probability: probabilities[index] ?? 0 }));
}

/** Selects the fields of `header` by the `scores` of its words. */
export function selectFields(header: Header, scores: Float32Array): ParsedEntry {
  const names: Field[] = ENTRY_FIELDS[header.kind];
  const arcs = listArcs(header, header.words);
  const choiceLists = names.map((field) => {
    const proven = findProvenChoice(header, field);
    return proven
      ? [proven]
      : listChoices(header, field, findLikelyPaths(arcs, getFieldScores(scores, field)));
  });
  const choices = combineChoices(choiceLists);
  return {
    kind: header.kind,
    lines: header.lines,
    fields: Object.fromEntries(names.map((field, index) => [field, choices[index]])),
    alternatives: Object.fromEntries(names.map((field, index) => [field, choiceLists[index]])),
  };
}

/** Returns the probability of the selected values of two fields, among those that share no word. */
export function getConfidence(
  { fields, alternatives }: ParsedEntry,
  first: Field,
  second: Field,
): number {
  let total = 0;
  for (const choice of alternatives[first] ?? [])
    for (const other of alternatives[second] ?? [])
      if (!haveOverlap(choice, other)) total += choice.probability * other.probability;
  return ((fields[first]?.probability ?? 0) * (fields[second]?.probability ?? 0)) / total;
}
