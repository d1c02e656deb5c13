import { listFeatures } from '@/domain/models/features';
import { groupConsecutiveItems } from '@/utils/arrays';
import type { Sentence } from '../compareSentence';
import { findStatedWords, getStatedShare, hasStatedWord, sharesWord } from '../matching';
import { hasTag, hasWord } from '../phrases';
import { hidesUnfinishedStudy, holdsTerm } from '../records';
import { isJob, isQualification, lookUpSources, type Source } from '../sources';
import { QUALIFICATION_TAGS } from '../tagging/tags';
import { classifyTerm } from '../terms';
import { INTRODUCTION } from '../vocabulary/records';
import { COMPOUND_HEAD } from '../vocabulary/terms';
import { isConjunction, isContentOrNumber, splitWords, type Word } from '../words';

/** A qualification that a sentence gives the writer, and the source that comes closest to it. */
export interface Qualification {
  words: Word[];
  source?: Source;
  missingWords: Word[];
}

const LIST_SEPARATOR = /[,;:] | (?:with|plus) /;
const DEGREE_INITIALS = /^[BM]\.?[A-Z]/;
const DEGREE_FACULTY = /^[BM]\.?([A-Z][a-z]{2,})/;
const BRACKETED_ABBREVIATION = /^([^,;()]+) \(([A-Z][A-Za-z-]*[A-Z])\)/;
const LONG_WORD_INITIAL = /\b[a-z](?=[a-z]{3})/gi;

const isCue = ({ tag }: Word): boolean => tag === 'cue';
const isSubject = ({ tag }: Word): boolean => tag === 'subject';
const isCredential = ({ tag }: Word): boolean => tag === 'credential';

/** A course that is named as such has a certificate, but "Budgeting on AWS" is not "AWS-certified". */
function namesCertificate(words: Word[], { item, title, organisation }: Source): boolean {
  if (item?.kind !== 'course' || hasWord(title, INTRODUCTION)) return false;
  const isFirstWord = ({ key }: Word): boolean =>
    [title[0]?.key, organisation[0]?.key].includes(key);
  return words.some(isFirstWord) || getStatedShare(title, words) > 0.5;
}

/** Whether `word` helps to spell out the record's "BEng", or its "CPR" that follows in brackets. */
function expandsAbbreviation(word: Word, source: Source, { text }: Sentence): boolean {
  const [, faculty] = DEGREE_FACULTY.exec(source.text) ?? [];
  if (faculty && word.key.startsWith(faculty.toLowerCase())) return true;
  const [, expansion, abbreviation = ''] =
    BRACKETED_ABBREVIATION.exec(text.slice(word.start)) ?? [];
  if (!expansion || !source.text.split(/[^\w-]/).includes(abbreviation)) return false;
  const initials = expansion.match(LONG_WORD_INITIAL) ?? [];
  return initials[0] === word.text[0] && new RegExp(initials.join('.*'), 'i').test(abbreviation);
}

function findMissingWords(words: Word[], source: Source, sentence: Sentence): Word[] {
  const statedWords = findStatedWords(sentence.words, source.words);
  return words.filter((word) => {
    if (source.words.some(({ key }) => key === word.key)) return false;
    // The Midwifery Council makes nobody a midwife.
    if (isSubject(word) && source.organisation.some(({ key }) => key.startsWith(word.key)))
      return !hasStatedWord([word], source.title);
    if (statedWords.includes(word) || expandsAbbreviation(word, source, sentence)) return false;
    if (!word.term) return !isCue(word) || !(isQualification(source) || words.some(isCredential));
    const subject = splitWords(word.key.slice(0, COMPOUND_HEAD.exec(word.key)?.index ?? 0));
    if (subject.length > 0 && !isCue(word) && !sharesWord(subject, source.words)) return true;
    if (word.term === 'certificate' && namesCertificate(words, source)) return false;
    if (word.term === 'graduate' && isQualification(source) && hasWord(words, /^course$/))
      return getStatedShare(source.title, words) < 1;
    return !holdsTerm(source, word.term);
  });
}

/** A word may only explain its record, as in "PMP in project management" and "licensed pilot". */
function isExplanation(
  word: Word,
  matchedWords: Word[],
  { item, title }: Source,
  sentence: Sentence,
): boolean {
  const names = item?.kind === 'course' ? matchedWords.filter(isCredential) : [];
  if (getStatedShare(title, names) === 1 && !title.some(classifyTerm))
    return !isCredential(word) || COMPOUND_HEAD.test(word.key);
  const allowsTitle = matchedWords.some(
    ({ term }) => term === 'licence' || term === 'qualification',
  );
  const jobs = lookUpSources([word], sentence.careerByStem).filter(isJob);
  return (allowsTitle || names.length > 0) && jobs.some((job) => hasStatedWord([word], job.title));
}

function compareWithSource(words: Word[], source: Source, sentence: Sentence): Qualification {
  if (hidesUnfinishedStudy(sentence.words, source)) return { words, missingWords: words };
  let missingWords = findMissingWords(words, source, sentence);
  const matched = words.filter((word) => !missingWords.includes(word));
  if (isQualification(source))
    missingWords = missingWords.filter((word) => !isExplanation(word, matched, source, sentence));
  return { words, source, missingWords };
}

function findCandidates(words: Word[], sentence: Sentence, previous?: Qualification): Source[] {
  // In "BA in Law and French", both subjects belong to one record.
  const isJoined = words[0]?.previous?.previous === previous?.words.at(-1);
  if (isJoined && words.every(isSubject) && previous?.source?.item?.kind === 'education')
    return [previous.source];
  const records = sentence.career.filter(isQualification);
  return [
    ...new Set(records.concat(sentence.sources, lookUpSources(words, sentence.careerByStem))),
  ];
}

function groupWords({ words, text }: Sentence): Word[][] {
  const startsGroup = (word: Word, previous: Word): boolean => {
    const links = words.filter(({ start }) => start > previous.start && start < word.start);
    if (LIST_SEPARATOR.test(text.slice(previous.end, word.start))) return true;
    if (links.some((link) => link.isContent || isConjunction(link))) return true;
    if (word.separator === ' (' && DEGREE_INITIALS.test(word.text)) return true;
    return !isSubject(word) && links.some(({ tag }) => tag !== word.tag);
  };
  const tagged = words.filter(isContentOrNumber).filter((word) => hasTag(word, QUALIFICATION_TAGS));
  return [true, false]
    .map((isGrade) => tagged.filter(({ tag }) => (tag === 'grade') === isGrade))
    .flatMap((group) => groupConsecutiveItems(group, startsGroup));
}

/** "Marketing graduate" is closer to a degree in history than to a job in marketing. */
const computeDistance = ({ missingWords }: Qualification): number =>
  missingWords.length + 2 * missingWords.filter(classifyTerm).length;

export function findQualifications(sentence: Sentence): Qualification[] {
  const qualifications: Qualification[] = [];
  for (const words of groupWords(sentence)) {
    let best: Qualification = { words, missingWords: words };
    for (const source of findCandidates(words, sentence, qualifications.at(-1))) {
      const match = compareWithSource(words, source, sentence);
      if (computeDistance(match) < computeDistance(best)) best = match;
    }
    qualifications.push(best);
  }
  return qualifications;
}

/** Returns `undefined` if `word` is no reason to doubt the qualification. */
export function describeQualification(
  { words, source, missingWords }: Qualification,
  word: Word,
): string[] | undefined {
  const isMissing = missingWords.includes(word);
  if (!isMissing && source && (isQualification(source) || missingWords.length > 0))
    return undefined;
  const hasCue = words.some((other) => classifyTerm(other) ?? hasTag(other, ['cue', 'grade']));
  const terms = [words.map(classifyTerm).find(Boolean), word.tag, word.support].join();
  const recordWords = source && isQualification(source) ? findStatedWords(words, source.title) : [];
  const followsRecord = recordWords.some(({ end }) => end < word.start);
  return listFeatures({
    missing: [isMissing, hasCue].join(),
    source: source?.item?.kind,
    terms,
    position: [word.tag, recordWords.length > 0, followsRecord, word.support].join(),
    lacksTerm: missingWords.some(classifyTerm),
  });
}
