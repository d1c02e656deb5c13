import type { Sentence } from '../compareSentence';
import { findExpandedWords, findStatedWords, getStatedShare } from '../matching';
import { restatesSource, sharesWord } from '../matching';
import { isJobTitleWord } from '../mentions/classifyName';
import { findCredentials, type Credential } from '../mentions/findCredentials';
import { getMatchRange, type Range } from '../ranges';
import { hidesUnfinishedStudy, holdsTerm } from '../records';
import { isQualification, type Source } from '../sources';
import { STUDY_FIELD } from '../vocabulary/names';
import { splitWords, type Word } from '../words';

/** The number in "3.4 GPA", "Note 1,7" or "nota media de 8,5". */
const NUMERIC_GRADE =
  /\d\.\d+(?=(?:\/\d\.?\d?)? C?GPA)|(?<=(?:GPA|\bnote|notenschnitt|abschlussnote|nota media):? (?:of |von |de )?)\d+[.,]\d+/gi;
/** Initials that start with "Board", "Certified", "Licensed", "Member" or "Registered". */
const TITLE_INITIALS = /^[BCLMR].*[A-Z]$/;

function statesSubjectWord(source: Source, word: Word, sentence: Sentence): boolean {
  const record = source.isHeading ? source.title : source.words;
  const longForms = record.flatMap(({ term }) => (term?.kind === 'award' ? term.spellings : []));
  if (sharesWord([word], [...record, ...splitWords(longForms.join())])) return true;
  if (findExpandedWords(sentence.words, record).includes(word)) return true;
  if (!isJobTitleWord(word, sentence))
    return findStatedWords(sentence.words, source.words).includes(word);
  // The Midwifery Council makes nobody a midwife, but a "CPhT" may be a technician.
  const initials = record.filter(({ text }) => TITLE_INITIALS.test(text));
  return initials.some(({ key }) => key.includes(word.key.charAt(0), 1));
}

/** Names and fields of study must all be in the record. Other words may be a paraphrase. */
function statesSubject(source: Source, { subject }: Credential, sentence: Sentence): boolean {
  const isStated = (word: Word): boolean => statesSubjectWord(source, word, sentence);
  const requiredWords = subject.filter((word) => word.isName || STUDY_FIELD.test(word.key));
  return subject.length === 0 || (subject.some(isStated) && requiredWords.every(isStated));
}

function isRecordOf(record: Source, { term, cue }: Credential, { words }: Sentence): boolean {
  if (holdsTerm(record, term)) return true;
  // The record may have a long form that the vocabulary lacks.
  const plainWords = record.title.filter((word) => word.term?.kind !== 'credential');
  if (cue[0]?.isAcronym) return getStatedShare(cue, plainWords) === 1;
  // A course named in full has a certificate, but "Architecting on AWS" is not "AWS-certified".
  const isNamed = isQualification(record) && getStatedShare(record.title, words) > 0.5;
  return term.name === 'certificate' && isNamed;
}

function isStatementOf(statement: Source, claim: Credential, sentence: Sentence): boolean {
  const { term, cue, subject, owner } = claim;
  if (term.name === 'training') return true;
  if (!holdsTerm(statement, term) && getStatedShare(cue, statement.words) !== 1) return false;
  const isRestated = restatesSource(sentence.words, [...cue, ...subject], statement.words);
  if (isRestated && owner !== 'writer') return true;
  return findCredentials(statement.words, sentence)
    .filter((mention) => mention.owner !== 'other' && sharesWord(cue, mention.cue))
    .some((mention) => statesSubject({ ...statement, words: mention.subject }, claim, sentence));
}

function supportsCredential(source: Source, claim: Credential, sentence: Sentence): boolean {
  const isSourceOf = source.isHeading ? isRecordOf : isStatementOf;
  return (
    isSourceOf(source, claim, sentence) &&
    !hidesUnfinishedStudy(sentence.words, source) &&
    statesSubject(source, claim, sentence)
  );
}

/** A word that need not name a qualification is only warned of, unless the writer plainly holds it. */
function isClaimedByWriter({ term, owner, subject }: Credential, sentence: Sentence): boolean {
  if (owner !== 'unknown') return owner === 'writer';
  if (term.kind === 'award' || term.kind === 'credential') return true;
  if (term.kind === 'study' && !subject.some(({ isName }) => isName)) return false;
  return sentence.scopeKind !== 'entry' || sentence.entry?.kind === 'education';
}

export function findUnsupportedCredentials(sentence: Sentence): Word[][] {
  const { words, candidates, career } = sentence;
  const isSupported = (claim: Credential): boolean =>
    [...candidates, ...career].some((source) => supportsCredential(source, claim, sentence));
  return findCredentials(words, sentence)
    .filter((claim) => isClaimedByWriter(claim, sentence) && !isSupported(claim))
    .map(({ cue, subject }) => [...cue, ...subject].sort((a, b) => a.start - b.start));
}

export function findNewGrades({ text, career, candidates }: Sentence): Range[][] {
  return Array.from(text.matchAll(NUMERIC_GRADE))
    .filter(([grade]) => ![...career, ...candidates].some((source) => source.text.includes(grade)))
    .map((match) => [getMatchRange(match)]);
}
