import { findStatedWords, hasRelatedWord, type ParsedText, type Source } from '../sources';
import { GENERIC_WORD } from '../vocabulary/grammar';
import {
  AWARD_CLASSES,
  CREDENTIAL_NAME,
  CREDENTIAL_WORD,
  DEGREE_WORD,
} from '../vocabulary/records';
import { findRuns, isAcronym, isCapitalised, isSameWord, type Word } from '../words';
import { createFinding, isNew, isUnstated } from './check';
import type { Check, ComparedWord, Comparison } from './check';

/** Spellings of an award that one word does not identify, with a word of the same class. */
const AWARD_PHRASES: [RegExp, string][] = [
  [/^(?:(?<!Scrum )M[aá]ster (?:of|in|en|de|degree|[12])\b|M\.?[AS]\.? in\b)/, 'msc'],
  [/^licence (?:en|de|d|pro)/i, 'bsc'],
  [/^first[- ]class (?:hono|degree|B|M|graduate)/i, 'distinction'],
];

/** What may stand between a word such as "degree" and its subject. */
const SUBJECT_LINK = /^(?: (?:in|of|as an?|en|de|als|zum|zur) | d['’]|: )$/;
const LIST_LINK = /^(?:,? (?:and|und|et|y|&) |, |\/)$/;
const FIGURATIVE_USE =
  /\b(?:degrees? of|of course|course of|\d[- ]degree|qualified (?:lead|pipeline|opportunit|candidate|prospect))/gi;

function isQualification({ item }: Source): boolean {
  return item?.kind === 'education' || item?.kind === 'course';
}

function isCue({ key }: Word): boolean {
  return DEGREE_WORD.test(key) || CREDENTIAL_WORD.test(key);
}

function getAwardClass(word: Word, { text }: Pick<ParsedText, 'text'>): RegExp | undefined {
  const [, key = word.key] =
    AWARD_PHRASES.find(([phrase]) => phrase.test(text.slice(word.start))) ?? [];
  return AWARD_CLASSES.find((awardClass) => awardClass.test(key));
}

function hasAward(source: Source, awardClass: RegExp): boolean {
  if (source.words.some((word) => getAwardClass(word, source) === awardClass)) return true;
  // In a degree's record, these words can only name the award.
  const names: Record<string, string> = {
    master: 'msc',
    ma: 'msc',
    ms: 'msc',
    licence: 'bsc',
    first: 'distinction',
  };
  return (
    source.item?.kind === 'education' &&
    source.words.some(({ key }) => Object.hasOwn(names, key) && awardClass.test(names[key] ?? ''))
  );
}

/** Returns what `cue` is about: one subject, or several as in "BLS, ACLS and PALS certification". */
function findSubjects(cue: ComparedWord, comparison: Comparison): ComparedWord[][] {
  const runs = findRuns(comparison.words, (word) => word.isContent);
  const getLink = (index: number): string =>
    comparison.text.slice(runs[index]?.at(-1)?.end ?? Infinity, runs[index + 1]?.[0]?.start ?? 0);
  const index = runs.findIndex((run) => run.includes(cue));
  const run = runs[index] ?? [];
  const before = run.filter(({ start }) => start < cue.start);
  const after = run.filter(({ start }) => start > cue.start);
  const linked =
    after.length === 0 && SUBJECT_LINK.test(getLink(index)) ? runs[index + 1] : undefined;
  const names = before.filter((word) => word.isName || cue.separator === '-');

  // In "AWS-certified engineer who …" the subject ends at the cue. In "Registered Midwife" it follows.
  const trailing = (linked ?? after).filter(
    (word, position) => isCapitalised(word) || (position === 0 && (linked ?? names.length === 0)),
  );
  const subjects = [names.length > 0 || trailing.length > 0 ? names : before.slice(-1), trailing];
  if (run.length === 1 && getLink(index - 1) === ' (') subjects.push(runs[index - 1] ?? []);
  for (let previous = index - 1; names.some(isAcronym); previous -= 1) {
    const item = runs[previous];
    if (!item?.every(isAcronym) || !LIST_LINK.test(getLink(previous))) break;
    subjects.push(item);
  }
  return subjects
    .map((subject) =>
      subject.filter(
        (word) => !isCue(word) && !GENERIC_WORD.test(word.key) && !getAwardClass(word, comparison),
      ),
    )
    .filter(({ length }) => length > 0);
}

/** Whether `source` is a record of the sort that `cue` announces, or uses the same word. */
function canSupport(source: Source, cue: Word, comparison: Comparison): boolean {
  const awardClass = getAwardClass(cue, comparison);
  if (awardClass) return hasAward(source, awardClass);
  if (source.words.some((word) => isSameWord(word, cue))) return true;
  return DEGREE_WORD.test(cue.key) ? source.item?.kind === 'education' : isQualification(source);
}

function statesSubject(source: Source, subject: readonly Word[], { words }: Comparison): boolean {
  const statedWords: Word[] = findStatedWords(words, source);
  return subject.every((word) => statedWords.includes(word) || hasRelatedWord(word, source));
}

/** Returns the words of the claim at `cue` that no single record supports. */
function findUnsupportedClaim(cue: ComparedWord, comparison: Comparison): ComparedWord[] {
  const records = [...comparison.career, ...comparison.candidates].filter((source) =>
    canSupport(source, cue, comparison),
  );
  // "New graduate nurses" or "the ISO certification project" is the source's own phrase.
  const isSourcePhrase = comparison.sources.some(
    (source) => !source.isHeading && records.includes(source),
  );
  const unsupportedWords = findSubjects(cue, comparison)
    .filter((subject) => !isSourcePhrase || subject.some((word) => word.isName && isNew(word)))
    .filter((subject) => !records.some((source) => statesSubject(source, subject, comparison)))
    .flat();
  if (records.length > 0 && unsupportedWords.length === 0) return [];
  return [...unsupportedWords, cue].sort((a, b) => a.start - b.start);
}

function isUnrecordedCredential(word: ComparedWord, { career, posting }: Comparison): boolean {
  const isRequiredCredential =
    isAcronym(word) &&
    posting.requirements.some(({ words }) =>
      words.some(
        ({ key }, index) => key === word.key && CREDENTIAL_WORD.test(words[index + 1]?.key ?? ''),
      ),
    );
  return (
    isUnstated(word) &&
    ((CREDENTIAL_NAME.test(word.key) && word.isName) || isRequiredCredential) &&
    !career.some((source) => findStatedWords([word], source).length > 0)
  );
}

/** In a list of qualifications, each entry must be one record: returns the words that are not. */
function findUnrecordedEntry({ words, sources }: Comparison): ComparedWord[] {
  const contentWords = words.filter(({ isContent }) => isContent);
  const newWords = contentWords.filter(isNew);
  const isPiecedTogether = sources.some(
    (source, index) =>
      index > 0 &&
      findStatedWords(contentWords, source).length < 2 &&
      source.item?.kind !== 'course',
  );
  const isInvented =
    newWords.some((word) => word.isName) || newWords.length * 2 > contentWords.length;
  return isInvented || isPiecedTogether ? contentWords : [];
}

/** Finds degrees, certificates, licences and courses that are not one record of the evidence. */
export const checkQualifications: Check = (comparison) => {
  const figurativeUses = Array.from(comparison.text.matchAll(FIGURATIVE_USE));
  const isFigurative = ({ start }: Word): boolean =>
    figurativeUses.some(({ 0: phrase, index }) => index <= start && start < index + phrase.length);

  const claims = comparison.words.map((word) => {
    if (isUnrecordedCredential(word, comparison)) return [word];
    const isClaim = getAwardClass(word, comparison) ?? (isCue(word) && !isFigurative(word));
    return isClaim ? findUnsupportedClaim(word, comparison) : [];
  });
  if (comparison.listsQualifications) claims.push(findUnrecordedEntry(comparison));
  return claims.flatMap((words) => createFinding(comparison, 'qualification', words));
};
