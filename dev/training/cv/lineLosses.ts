import { TOPICS, type Encoding } from '@/domain/importing/career/structure/encodeLines';
import { FIELDS, LINE_LABELS } from '@/domain/importing/career/structure/types';
import type { Topic } from '@/domain/importing/career/words/headingWords';
import { addVector } from '@/domain/models/vectors';
import { projectRows } from '@/domain/network/layers';
import { getRow, listRows, type Matrix } from '@/domain/network/matrix';
import type { Network } from '@/domain/network/network';
import { OBJECTIVES } from '../objectives';
import { findEntryEnd, type LabelledCv } from './corpus';
import { listCoveredWords } from './fieldLosses';
import type { Tape } from './network/tape';

interface Task {
  objective: keyof typeof OBJECTIVES;
  scores: Matrix;
  /** For each row, the columns that count as right. */
  expectedColumns: readonly number[][];
  weight: number;
}

function listTopics({ lines, sections }: LabelledCv): Topic[] {
  return lines.map(
    (_line, index) => sections.findLast(({ lineIndex }) => lineIndex <= index)?.topic ?? 'contact',
  );
}

function listLabels(cv: LabelledCv): string[] {
  const labels = listTopics(cv).map((topic): string =>
    topic === 'contact' || topic === 'summary' ? topic : 'other',
  );
  for (const { lineIndex, isHeading } of cv.sections) if (isHeading) labels[lineIndex] = 'heading';
  for (const entry of cv.entries) {
    const { kind, lineIndex, dateLineIndex = -1, fields } = entry;
    if (kind === 'person') continue;
    const ranges = Object.values(fields).flatMap(([value = []]) => value);
    const end = findEntryEnd(cv, entry);
    const headerEnd = Math.max(dateLineIndex, ...ranges.map((range) => range.lineIndex)) + 1;
    labels
      .fill(`${kind}Text`, lineIndex, end)
      .fill(`${kind}Header`, lineIndex, Math.min(headerEnd, end));
    labels[lineIndex] = `${kind}Start`;
    for (let index = lineIndex; index <= dateLineIndex && dateLineIndex < end; index += 1)
      labels[index] += index < dateLineIndex ? ':aboveDate' : ':date';
  }
  return labels;
}

/** Returns the fields that each word may be in, as indexes of `FIELDS`. Their count stands for none. */
function listWordFields({ entries }: LabelledCv, { wordsByLine }: Encoding): number[][] {
  const columns: number[][] = wordsByLine.flat().map(() => [FIELDS.length]);
  for (const { fields } of entries)
    FIELDS.forEach((field, column) => {
      const [value = [], ...otherValues] = fields[field] ?? [];
      for (const { row } of listCoveredWords(otherValues.flat(), wordsByLine))
        columns[row]?.push(column);
      for (const { row } of listCoveredWords(value, wordsByLine)) columns[row] = [column];
    });
  return columns;
}

/** Adds the gradients of the losses for the label and topic of each line, and for the name's line. */
export function addLineLosses(
  network: Network,
  { getGradient }: Tape,
  cv: LabelledCv,
  encoding: Encoding,
): void {
  const nameRanges = cv.entries.flatMap(({ fields }) => fields.name?.[0] ?? []);
  const tasks: Task[] = [
    {
      objective: 'mixed',
      scores: encoding.labelScores,
      expectedColumns: listLabels(cv).map((label) => [LINE_LABELS.indexOf(label)]),
      weight: 0.5,
    },
    {
      objective: 'label',
      scores: encoding.topicScores,
      expectedColumns: listTopics(cv).map((topic) => [TOPICS.indexOf(topic)]),
      weight: 0.15,
    },
    ...nameRanges.map((range): Task => ({
      objective: 'choice',
      scores: encoding.nameScores,
      expectedColumns: cv.lines.map((_line, index) => (index === range.lineIndex ? [0] : [])),
      weight: 1 / nameRanges.length,
    })),
    // The reader does not use these scores, but they teach the first layers what each word is.
    {
      objective: 'label',
      scores: projectRows(network, 'wordFields', encoding.wordVectors, FIELDS.length + 1),
      expectedColumns: listWordFields(cv, encoding),
      weight: 0.3,
    },
  ];
  for (const { objective, scores, expectedColumns, weight } of tasks) {
    const rows = listRows(scores);
    const expectedRows = rows.map((row, index) =>
      row.map((score, column) => (expectedColumns[index]?.includes(column) ? score : -Infinity)),
    );
    const gradient = OBJECTIVES[objective](rows, expectedRows, encoding.transitions.values);
    gradient.scores.forEach((row, index) =>
      addVector(getRow(getGradient(scores), index), row, 0, weight),
    );
    if (gradient.transitions)
      addVector(getGradient(encoding.transitions).values, gradient.transitions, 0, weight);
  }
}
