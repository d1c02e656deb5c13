import { EDGE_LABELS, FIELDS, LINE_ROLES } from '@/domain/importing/career/structure/types';
import { TOPIC_WORDS } from '@/domain/importing/career/words/headingWords';
import { OBJECTIVES, type Objective } from '../objectives';
import type { TrainingSettings } from '../trainModel';

/** A token has two labels, each with its own softmax: its edge, and its field. */
const computeTagGradient: Objective = (scores, expectedScores, transitions) => {
  const splitGroups = (items: readonly Float32Array[]): Float32Array[] =>
    items.flatMap((item) => [item.slice(0, EDGE_LABELS.length), item.slice(EDGE_LABELS.length)]);
  const groups = OBJECTIVES.label(
    splitGroups(scores),
    splitGroups(expectedScores),
    transitions,
  ).scores;
  return {
    scores: scores.map(({ length }, index) => {
      const gradient = new Float32Array(length);
      gradient.set(groups[2 * index] ?? []);
      gradient.set(groups[2 * index + 1] ?? [], EDGE_LABELS.length);
      return gradient;
    }),
  };
};

const DEFAULTS = {
  epochCount: 6,
  learningRate: 0.15,
  damping: 20,
  dropoutRate: 0.1,
  minExampleCount: 8,
};

export const SETTINGS = {
  headings: {
    ...DEFAULTS,
    objective: 'label',
    labels: ['none', ...Object.keys(TOPIC_WORDS)],
    frequentFeatureCount: 260,
    hiddenSize: 16,
    hashedSize: 10_000,
    damping: 3,
  },
  tokens: {
    ...DEFAULTS,
    objective: computeTagGradient,
    labels: [...EDGE_LABELS, ...FIELDS, 'none'],
    frequentFeatureCount: 700,
    hiddenSize: 32,
    hashedSize: 28_000,
    epochCount: 6,
    damping: 60,
    minExampleCount: 12,
  },
  lines: {
    ...DEFAULTS,
    objective: 'mixed',
    labels: LINE_ROLES.flatMap((role) =>
      /Start|Header/.test(role) ? [role, `${role}:aboveDate`, `${role}:date`] : role,
    ),
    frequentFeatureCount: 450,
    hiddenSize: 32,
    hashedSize: 4_000,
    learningRate: 0.12,
  },
  fields: {
    ...DEFAULTS,
    objective: 'choice',
    labels: ['expected'],
    frequentFeatureCount: 540,
    hiddenSize: 32,
    hashedSize: 9_000,
    damping: 5,
  },
} satisfies Record<string, TrainingSettings>;
