import { loadModel, scoreLabels } from '@/domain/models/model';
import { memoizeByIdentity } from '@/utils/memoize';
import type { Sentence } from '../compareSentence';
import { isAmbiguous } from '../inventions/ambiguity';
import storedModel from '../inventions/inventions.model.json';
import { hasEmploymentCue } from '../inventions/names';
import { listSuspects, type Suspect } from '../inventions/suspects';
import { hasTag } from '../phrases';
import { holdsTerm } from '../records';
import { isQualification } from '../sources';
import { CLAIM_TAGS } from '../tagging/tags';
import { isContent, isNew, isPossessive, isUnstated, type Word } from '../words';

type ScoredSuspect = Suspect & { score: number };

/** Scores are log-odds that a word is invented. These limits drop about 1% of honest lines. */
const MIN_DROP_SCORES = { employer: -0.6, qualification: -0.3 };
const MIN_WARNING_SCORE = -3;

const scoreSuspects = memoizeByIdentity((sentence: Sentence): ScoredSuspect[] =>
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
    .filter((suspect) => suspect.kind === kind && suspect.score >= MIN_DROP_SCORES[kind])
    .filter((suspect) => !isAmbiguous(suspect, sentence))
    .map(trimSpan);
}

/** Some words are doubtful whatever they score, as in "Litware's plant" for that of its supplier. */
function isDoubtful({ word, span, score }: ScoredSuspect, sentence: Sentence): boolean {
  if (word.isCapitalised && hasEmploymentCue(span, sentence)) return true;
  if (hasTag(word, ['employer', 'client']) && isPossessive(word)) return true;
  return score >= MIN_WARNING_SCORE && (isUnstated(word) || hasTag(word, CLAIM_TAGS));
}

export function findPossibleInventions(sentence: Sentence): Word[][] {
  return scoreSuspects(sentence)
    .filter((suspect) => isDoubtful(suspect, sentence))
    .map(trimSpan);
}

/** A course from Litware may or may not make the writer "Litware-certified". */
export function findUnrecordedCertificates({ words, career }: Sentence): Word[][] {
  const claims = words.filter(
    (word) => word.term === 'certificate' && word.tag === 'cue' && isUnstated(word),
  );
  const isRecorded = (): boolean =>
    career.some((source) => isQualification(source) && holdsTerm(source, 'certificate'));
  return claims.length === 0 || isRecorded() ? [] : claims.map((word) => [word]);
}

export function findUnrecordedCourse({ words, scopeKind }: Sentence): Word[][] {
  const hasNewName = words.some((word) => isNew(word) && word.isCapitalised);
  return scopeKind === 'courses' && hasNewName ? [words.filter(isContent)] : [];
}
