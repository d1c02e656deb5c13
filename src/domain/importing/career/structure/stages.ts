import { scoreLabels, type Model } from '@/domain/models/model';
import { computeForwardBackward, findBestLabels } from '@/domain/models/sequences';
import { computeSoftmax, findMaxIndex } from '@/domain/models/vectors';
import { groupConsecutiveItems } from '@/utils/arrays';
import { findTopic, isStandardHeading } from '../cv/headings';
import type { Topic } from '../words/headingWords';
import { listHeadingFeatures } from './features/headingFeatures';
import { listLineFeatures } from './features/lineFeatures';
import { createTokenDescriber } from './features/tokenFeatures';
import {
  EDGE_LABELS,
  FIELDS,
  type AnalysedLine,
  type ClassifiedLine,
  type Entry,
  type Field,
  type LineRole,
  type SectionLine,
  type Tag,
  type TaggedLine,
} from './types';

export function findHeadings(lines: readonly AnalysedLine[], model: Model): SectionLine[] {
  const featureLists = listHeadingFeatures(lines);
  // The first label is for a line that is no heading.
  const topics = model.labels.slice(1) as Topic[];
  let topic: Topic = 'contact';
  let jobTopicProbability = 0;
  return lines.map((line, index) => {
    const features = featureLists[index];
    const [noHeading = 1, ...probabilities] = features
      ? computeSoftmax(scoreLabels(model, features))
      : [];
    const isHeading = noHeading < 0.5;
    if (isHeading)
      topic =
        (isStandardHeading(line.text)
          ? findTopic(line.text)
          : topics[findMaxIndex(probabilities)]) ?? topic;
    jobTopicProbability =
      noHeading * jobTopicProbability + (probabilities[topics.indexOf('experience')] ?? 0);
    return { ...line, isHeading, topic, headingProbability: 1 - noHeading, jobTopicProbability };
  });
}

function mapFields(getValue: (field: Field, index: number) => number): Record<Field, number> {
  const values = {} as Record<Field, number>;
  FIELDS.forEach((field, index) => {
    values[field] = getValue(field, index);
  });
  return values;
}

const EMPTY_TAG: Tag = { ...mapFields(() => 0), start: 0, end: 0 };

function createTag(scores: Float32Array): Tag {
  const [, start = 0, end = 0, whole = 0] = computeSoftmax(scores.slice(0, EDGE_LABELS.length));
  const probabilities = computeSoftmax(scores.slice(EDGE_LABELS.length));
  return {
    ...mapFields((_field, index) => probabilities[index] ?? 0),
    start: start + whole,
    end: end + whole,
  };
}

export function tagTokens(lines: readonly SectionLine[], model: Model): TaggedLine[] {
  const describeTokens = createTokenDescriber(lines);
  return lines.map((line) => {
    const tags = describeTokens(line).map((features) =>
      features ? createTag(scoreLabels(model, features)) : EMPTY_TAG,
    );
    const maxTag = mapFields((field) => tags.reduce((max, tag) => Math.max(max, tag[field]), 0));
    return { ...line, tags, maxTag };
  });
}

/** Forbids the header of an entry to continue where none has started. */
function constrainTransitions({ labels, transitions }: Model): Float32Array {
  return transitions.map((score, index) => {
    const [previous = '', label = ''] = [
      labels[Math.floor(index / labels.length)],
      labels[index % labels.length],
    ];
    const [kind = '', ...rest] = label.split('Header');
    return rest.length > 0 && !previous.startsWith(kind) ? -Infinity : score;
  });
}

export function classifyLines(lines: readonly TaggedLine[], model: Model): ClassifiedLine[] {
  const scores = listLineFeatures(lines).map((features, index) =>
    scoreLabels(model, features).map((score, label) =>
      (model.labels[label] === 'heading') === lines[index]?.isHeading ? score : -Infinity,
    ),
  );
  const transitions = constrainTransitions(model);
  const labels = findBestLabels(scores, transitions);
  const { marginals } = computeForwardBackward(scores, transitions);
  const labelParts = model.labels.map((label) => label.split(':') as [LineRole, string?]);
  return lines.map((line, index) => {
    const [role, datePosition] = labelParts[labels[index] ?? 0] ?? ['other'];
    const roleProbabilities = {} as Record<LineRole, number>;
    labelParts.forEach(([name], label) => {
      roleProbabilities[name] = (roleProbabilities[name] ?? 0) + (marginals[index]?.[label] ?? 0);
    });
    return { ...line, role, isDateLine: datePosition === 'date', roleProbabilities };
  });
}

function getEntryKind({ role }: ClassifiedLine): Entry['kind'] | undefined {
  return (['job', 'study'] as const).find((kind) => role.startsWith(kind));
}

/** Splits `lines` into blocks: each heading, each list of jobs or studies, and each run of other text. */
export function splitBlocks(lines: readonly ClassifiedLine[]): ClassifiedLine[][] {
  const getBlockKind = (line: ClassifiedLine): string =>
    getEntryKind(line) ?? line.role + line.topic;
  return groupConsecutiveItems(
    lines,
    (line, previous) => getBlockKind(line) !== getBlockKind(previous),
  );
}

export function splitEntries(block: readonly ClassifiedLine[]): Entry[] {
  const kind = block[0] && getEntryKind(block[0]);
  if (!kind) return [];
  return groupConsecutiveItems(block, ({ role }) => role.endsWith('Start')).map((lines) => ({
    kind,
    lines,
  }));
}
