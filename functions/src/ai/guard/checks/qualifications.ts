// Fails closed: one source must account for every word of a qualification.
import { memoizeByIdentity } from '@/utils/memoize';
import { findQualifications } from '../claims/findQualifications';
import { compareUses, type Sentence } from '../compareSentence';
import { findStatedWords, getStatedShare, hasStatedWord } from '../matching';
import { hasKey } from '../phrases';
import { hidesUnfinishedStudy, impliesWord } from '../records';
import { isCourse, isJob, isQualification, isTool, lookUpSources, type Source } from '../sources';
import { isTaggedAs, QUALIFICATION_TAGS } from '../tagging/tags';
import { classifyTerm } from '../terms';
import { LIST_LINK, PARTICIPLE } from '../vocabulary/records';
import { isContent, isNew, type Word } from '../words';

type Claim = { words: Word[]; sources: Source[] };

function findMatchedWords(claim: Word[], source: Source, { words }: Sentence): Word[] {
  // A job in "Tampa, FL" makes nobody "Florida-licensed".
  const statedWords = findStatedWords(words, isJob(source) ? source.title : source.words);
  return claim.filter((word) => {
    if (source.words.some(({ key }) => key === word.key)) return true;
    // The Midwifery Council makes nobody a midwife.
    if (source.organisation.some(({ key }) => word.tag === 'subject' && key.startsWith(word.key)))
      return hasStatedWord([word], source.title);
    return statedWords.includes(word) || impliesWord(source, word, claim);
  });
}

/** As in "microbiologist trained in GMP" and "licensed pilot". */
function namesHolder(word: Word, matched: Word[], record: Source, sentence: Sentence): boolean {
  const cue = matched.find((other) => other.tag === 'cue' && hasKey(other, PARTICIPLE));
  if (!cue || !word.isContent || word.term || word.isAcronym) return false;
  if (word.start < cue.start && cue !== matched.at(-1)) return !isNew(word);
  const jobs = lookUpSources([word], sentence.careerByStem).filter(isJob);
  // Only a record such as "CPhT" leaves open what it certifies.
  if (cue.term === 'certificate' && record.title.length > 1) return false;
  return jobs.some(({ title }) => hasStatedWord([word], title));
}

function supportsClaim(source: Source, claim: Word[], sentence: Sentence): boolean {
  // "MS Project" is no master's degree.
  if (isTool(source) && claim.map(classifyTerm).includes('degree')) return false;
  if (hidesUnfinishedStudy(sentence.words, source)) return false;
  const matched = findMatchedWords(claim, source, sentence);
  const missing = claim.filter((word) => !matched.includes(word));
  if (isQualification(source))
    return missing.every((word) => namesHolder(word, matched, source, sentence));
  if (source.isHeading || !hasStatedWord(claim, source.words)) return missing.length === 0;
  // A statement may speak of somebody else's qualification, as in "mentored MSc students".
  const { uses, isRestated, sharesWork } = compareUses(claim, source, sentence);
  if (
    missing.some((word) => !sentence.entry || !!word.term || word.isName) ||
    isTaggedAs(missing, QUALIFICATION_TAGS, 'high')
  )
    return false;
  const isOwn = isTaggedAs(uses, QUALIFICATION_TAGS, 'even') && (!source.item || sharesWork);
  return isRestated || isOwn || !isTaggedAs(claim, QUALIFICATION_TAGS, 'high');
}

/** A list's second item is of the same record or a course, or a job after "qualified welder and". */
function listCandidates(words: Word[], sentence: Sentence, previous?: Claim): Source[] {
  const { text, career, sources, careerByStem } = sentence;
  const records = previous?.sources.filter(isQualification) ?? [];
  const isListed = LIST_LINK.test(text.slice(previous?.words.at(-1)?.end, words[0]?.start));
  if (records.length === 0 || !isListed || words.some(({ term }) => term))
    return career.filter(isQualification).concat(sources, lookUpSources(words, careerByStem));
  const isNamed = ({ title }: Source): boolean =>
    records.some(isCourse) || hasStatedWord(words, title.slice(0, 1));
  const followsTitle = previous?.words.some(({ tag, next }) => tag === 'cue' && next?.isContent);
  const jobs = career.filter((job) => isJob(job) && getStatedShare(job.title, words) === 1);
  return records.concat(career.filter(isCourse).filter(isNamed), followsTitle ? jobs : []);
}

/** Returns each qualification that `sentence` claims, with the sources that support it. */
export const compareQualifications = memoizeByIdentity((sentence: Sentence): Claim[] => {
  const claims: Claim[] = [];
  for (const words of findQualifications(sentence)) {
    const candidates = listCandidates(words, sentence, claims.at(-1));
    const sources = candidates.filter((source) => supportsClaim(source, words, sentence));
    claims.push({ words, sources });
  }
  return claims;
});

export function findAddedQualifications(sentence: Sentence): Word[][] {
  const hasNewName = sentence.words.some((word) => isNew(word) && word.isCapitalised && !word.term);
  if (sentence.scopeKind === 'courses' && hasNewName) return [sentence.words.filter(isContent)];
  // "CIMA qualified" is quoted as "CIMA".
  const isQuoted = (word: Word): boolean => !word.previous?.isAcronym || !hasKey(word, PARTICIPLE);
  const claims = compareQualifications(sentence).filter(({ sources }) => sources.length === 0);
  return claims.map(({ words }) => words.filter(isQuoted));
}
