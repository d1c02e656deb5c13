import { loadModel, scoreLabels } from '@/domain/models/model';
import { memoizeByIdentity } from '@/utils/memoize';
import type { Sentence } from '../compareSentence';
import storedModel from '../inventions/inventions.model.json';
import { listSuspects, type Suspect } from '../inventions/suspects';
import { hasTag } from '../phrases';
import { CLAIM_TAGS } from '../tagging/tags';
import { isContent, isNew, isUnstated, type Word } from '../words';

/** Scores are log-odds that a word is invented. This limit drops about 1% of honest lines. */
const MIN_DROP_SCORE = -0.3;
const MIN_WARNING_SCORE = -1.8;

const scoreSuspects = memoizeByIdentity((sentence: Sentence) =>
  listSuspects(sentence).map((suspect) => ({
    ...suspect,
    score: scoreLabels(loadModel(storedModel), suspect.features)[0] ?? 0,
  })),
);

/** "CIMA qualified analyst" is quoted as "CIMA". */
function trimSpan({ span }: Suspect): Word[] {
  const end = span.findIndex(
    (word) => /ed$/.test(word.key) && word.tag === 'cue' && word.previous?.tag === 'credential',
  );
  return end > 0 && span.slice(0, end).some(isUnstated) ? span.slice(0, end) : span;
}

export function findInventions(sentence: Sentence, kind: Suspect['kind']): Word[][] {
  return scoreSuspects(sentence)
    .filter((suspect) => suspect.kind === kind && suspect.score >= MIN_DROP_SCORE)
    .map(trimSpan);
}

export function findPossibleInventions(sentence: Sentence): Word[][] {
  return scoreSuspects(sentence)
    .filter(({ score }) => score >= MIN_WARNING_SCORE)
    .filter(({ word }) => isUnstated(word) || hasTag(word, CLAIM_TAGS))
    .map(trimSpan);
}

export function findUnrecordedCourse({ words, scopeKind }: Sentence): Word[][] {
  const hasNewName = words.some((word) => isNew(word) && word.isCapitalised);
  return scopeKind === 'courses' && hasNewName ? [words.filter(isContent)] : [];
}
