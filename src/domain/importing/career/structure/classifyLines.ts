import { computeForwardBackward, findBestLabels } from '@/domain/models/sequences';
import { findMaxIndex } from '@/domain/models/vectors';
import { getRow, listRows } from '@/domain/network/matrix';
import { findTopic, isStandardHeading } from '../cv/headings';
import type { Topic } from '../words/headingWords';
import { TOPICS, type Encoding } from './encodeLines';
import { LINE_LABELS, type AnalysedLine, type ClassifiedLine, type LineRole } from './types';

const LABEL_PARTS = LINE_LABELS.map((label) => label.split(':') as [LineRole, string?]);

/** Forbids the header of an entry to continue where none has started. */
function constrainTransitions(transitions: Float32Array): Float32Array {
  return transitions.map((score, index) => {
    const previous = LINE_LABELS[Math.floor(index / LINE_LABELS.length)] ?? '';
    const [kind = '', ...rest] = LINE_LABELS[index % LINE_LABELS.length]?.split('Header') ?? [];
    return rest.length > 0 && !previous.startsWith(kind) ? -Infinity : score;
  });
}

/** The network goes by a section's content too, in which volunteering looks like paid work. */
function selectTopic(heading: string, scores: Float32Array): Topic {
  const knownTopic = findTopic(heading);
  if (knownTopic && (knownTopic === 'volunteering' || isStandardHeading(heading)))
    return knownTopic;
  return TOPICS[findMaxIndex(scores)] ?? 'other';
}

export function classifyLines(
  lines: readonly AnalysedLine[],
  encoding: Encoding,
): ClassifiedLine[] {
  const scores = listRows(encoding.labelScores);
  const transitions = constrainTransitions(encoding.transitions.values);
  const labels = findBestLabels(scores, transitions);
  const { marginals } = computeForwardBackward(scores, transitions);
  let topic: Topic = 'contact';
  return lines.map((line, index) => {
    const [role, datePosition] = LABEL_PARTS[labels[index] ?? 0] ?? ['other'];
    if (role === 'heading') topic = selectTopic(line.text, getRow(encoding.topicScores, index));
    const roleProbabilities = {} as Record<LineRole, number>;
    LABEL_PARTS.forEach(([name], label) => {
      roleProbabilities[name] = (roleProbabilities[name] ?? 0) + (marginals[index]?.[label] ?? 0);
    });
    const nameScore = encoding.nameScores.values[index] ?? 0;
    return {
      ...line,
      role,
      topic,
      isDateLine: datePosition === 'date',
      roleProbabilities,
      nameScore,
    };
  });
}
