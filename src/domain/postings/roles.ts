import { memoizeByText } from '../../utils/memoize';
import { loadModel, scoreLabels } from '../models/model';
import { computeForwardBackward } from '../models/sequences';
import { findMaxIndex } from '../models/vectors';
import storedModel from './context.model.json';
import { listContextFeatures } from './contextFeatures';
import type { Sentence } from './sentences';

export const ROLES = ['requirement', 'requirementHeading', 'other'] as const;

export type Role = (typeof ROLES)[number];

export interface LabelledSentence extends Sentence {
  role: Role;
}

const MAX_SHORT_LIST_LENGTH = 2;
/** A link, an e-mail address, a row of links, a form's question, or a field that was left empty. */
const PAGE_TEXT =
  /^https?:\/\/|^#\w|\w@\w|^[^|]{1,25}\|[^|]{1,25}\||\? ?[*✱]$|: (?:no|none|n\/a|not specified)\.?$/i;

function selectRole(text: string, probabilities: ArrayLike<number>): Role {
  const role = ROLES[findMaxIndex(probabilities)] ?? 'other';
  return role === 'requirement' && PAGE_TEXT.test(text) ? 'other' : role;
}

/** Most sentences of a page have one of a few short feature lists. */
const scoreShortList = memoizeByText((joinedFeatures) =>
  scoreLabels(loadModel(storedModel), joinedFeatures.split(',')),
);

/** Decides what each sentence is in its context, which can overrule its wording. */
export function labelSentences(sentences: readonly Sentence[]): LabelledSentence[] {
  const model = loadModel(storedModel);
  const scores = listContextFeatures(sentences).map((features) =>
    features.length <= MAX_SHORT_LIST_LENGTH
      ? scoreShortList(features.join())
      : scoreLabels(model, features),
  );
  const { marginals } = computeForwardBackward(scores, model.transitions);
  return sentences.map((sentence, index) => ({
    ...sentence,
    role: selectRole(sentence.text, marginals[index] ?? []),
  }));
}
