import { findCredentials, type Credential } from '../mentions/findCredentials';
import { isJobTitleWord } from '../mentions/findNames';
import { findExpandedWords, findStatedWords, getStatedShare } from '../phrases';
import { hasWord, restatesSource, sharesWord } from '../phrases';
import { hidesUnfinishedStudy, holdsTerm } from '../records';
import { isQualification, type Source } from '../sources';
import { FIELD } from '../vocabulary/names';
import { splitWords, type Word } from '../words';
import { createFinding, getMatchRange, type Check, type Comparison } from './check';

/** The number in "3.4 GPA", "Note 1,7" or "nota media de 8,5". */
const NUMERIC_GRADE =
  /\d\.\d+(?=(?:\/\d\.?\d?)? C?GPA)|(?<=(?:GPA|\bnote|notenschnitt|abschlussnote|nota media):? (?:of |von |de )?)\d+[.,]\d+/gi;

/** Names and fields of study must all be in the record. Other words may be a paraphrase. */
function statesSubject(source: Source, { subject }: Credential, comparison: Comparison): boolean {
  const record = source.isHeading ? source.title : source.words;
  const longForms = record.flatMap(({ term }) => (term?.kind === 'award' ? term.spellings : []));
  const spelledOut = [...record, ...splitWords(longForms.join())];
  const issuerWords = findStatedWords(comparison.words, source.words);
  const expandedWords = findExpandedWords(comparison.words, record);
  const initials = record.find(({ text, term }) => !term && /^[BCLMR].*[A-Z]$/.test(text))?.key;
  const isStated = (word: Word): boolean => {
    if (sharesWord([word], spelledOut) || expandedWords.includes(word)) return true;
    if (source.words.some(({ key }) => key === word.key)) return true;
    // The Midwifery Council makes nobody a midwife, but a "CPhT" may be a technician.
    if (isJobTitleWord(word, comparison)) return !!initials?.includes(word.key.charAt(0), 1);
    return issuerWords.includes(word);
  };
  const decisiveWords = subject.filter((word) => word.isName || FIELD.test(word.key));
  return subject.length === 0 || (subject.some(isStated) && decisiveWords.every(isStated));
}

/** Whether the record `source` is of the sort that `claim` names, whatever its subject. */
function isRecordOf(source: Source, { term, cue }: Credential, { words }: Comparison): boolean {
  if (holdsTerm(source, term)) return true;
  // One of the two may be a long form that the vocabulary lacks.
  const plainWords = source.words.filter((word) => !word.term);
  if (cue.every((word) => findExpandedWords(words, source.words).includes(word))) return true;
  if (term.kind === 'credential' || cue[0]?.isAcronym) return getStatedShare(cue, plainWords) === 1;
  // A course named in full has a certificate, but "Architecting on AWS" is not "AWS-certified".
  const isNamed = isQualification(source) && getStatedShare(source.title, words) > 0.5;
  return term.name === 'certificate' && isNamed;
}

/** Whether the statement `source` gives the writer the credential, or the sentence only repeats it. */
function isStatementOf(source: Source, claim: Credential, comparison: Comparison): boolean {
  const { term, cue, subject, owner } = claim;
  if (term.name === 'training') return true;
  if (getStatedShare(cue, source.words) < 1) return false;
  const isRestated = restatesSource(comparison.words, [...cue, ...subject], source.words);
  // A "certification" is as often the workplace's.
  if (isRestated && (owner !== 'writer' || hasWord(cue, /(?:tion|ung|cion)$/))) return true;
  return findCredentials(source.words, comparison).some((mention) => {
    if (!sharesWord(cue, mention.cue) || mention.owner === 'other') return false;
    if (mention.owner === 'unknown' && source.item) return isRestated || owner !== 'writer';
    return statesSubject({ ...source, words: mention.subject }, claim, comparison);
  });
}

function isSupported(claim: Credential, comparison: Comparison): boolean {
  return [...comparison.sources, ...comparison.candidates, ...comparison.career].some((source) => {
    const isSourceOf = source.isHeading ? isRecordOf : isStatementOf;
    if (!isSourceOf(source, claim, comparison)) return false;
    const isOwnStudy = source.isHeading || claim.owner === 'writer';
    if (isOwnStudy && hidesUnfinishedStudy(comparison.words, source)) return false;
    return statesSubject(source, claim, comparison);
  });
}

/** Finds degrees, certificates, licences and grades that are not one record of the evidence. */
export const checkQualifications: Check = (comparison) => {
  const { text, words, career, candidates, scopeKind, entry } = comparison;
  const credentials = findCredentials(words, comparison);
  // A word that need not name a qualification is only warned of, unless the writer plainly holds it.
  const isClaimed = ({ term, owner, subject }: Credential): boolean => {
    if (owner !== 'unknown') return owner === 'writer';
    if (term.kind === 'grade') return credentials.length > 1 || entry?.kind === 'education';
    if (term.kind === 'study' && !subject.some(({ isName }) => isName)) return false;
    return scopeKind !== 'entry' || term.kind === 'award' || term.kind === 'credential';
  };
  const claims = credentials
    .filter((claim) => isClaimed(claim) && !isSupported(claim, comparison))
    .map(({ cue, subject }) => [...cue, ...subject].sort((a, b) => a.start - b.start));
  const grades = Array.from(text.matchAll(NUMERIC_GRADE))
    .filter(([grade]) => ![...career, ...candidates].some((source) => source.text.includes(grade)))
    .map((match) => [getMatchRange(match)]);
  return [...claims, ...grades].flatMap((parts) => createFinding(text, 'qualification', parts));
};
