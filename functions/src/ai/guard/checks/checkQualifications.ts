import { findStatedWords, hasRelatedWord, parseText, type Source } from '../sources';
import { GENERIC_WORD } from '../vocabulary/grammar';
import {
  AWARD_CLASSES,
  CREDENTIAL_NAME,
  CREDENTIAL_WORD,
  DEGREE_WORD,
} from '../vocabulary/records';
import {
  INTRODUCTORY_COURSE,
  LEARNER,
  PROTECTED_TITLES,
  TRAINED,
  UNFINISHED_STUDY,
} from '../vocabulary/records';
import { findRuns, isCapitalised, splitClauses, type Word } from '../words';
import { getAwardClass, hasAward } from './awards';
import { createFinding, isNew } from './check';
import type { Check, ComparedWord, Comparison } from './check';

/** What may stand between a word such as "degree" and its subject. */
const SUBJECT_LINK = /^(?: (?:in|of|by|from|as an?|en|de|du|als|zum|zur) | d['’](?:une? )?|: )$/;
const LIST_LINK = /^(?:,? (?:and|und|et|y|&) |, |\/)$/;
const NOT_A_SUBJECT =
  /(?:ed|ive|ous|ic|ful|ical)$|^(?:university|college|school|full|valid|active|clean|class|level)$/;
const UNIVERSITY_STUDY = /^(?:univers|associate|master|[bma]a?[as]$)/;
const HOLDING_LEAD_IN =
  /\b(?:(?:hold(?:s|ing)?|(?:earn|complet|pass|gain|obtain)(?:ed|ing)) (?:an?|my|the) |with (?:an?|my) |titulaire d(?:['’]une? |u |e l['’]))$/i;
/** A longer requirement may list a skill beside a credential. */
const MAX_CREDENTIAL_WORD_COUNT = 4;
/** Uses of a cue word that claim no qualification for the writer. */
const OTHER_SENSE =
  /\b(?:degrees? of|of course|course of|\d[- ]degree|grado de|\w+-course|minor(?! in\b)|(?:a|ont|ayant) permis|^(?:registered|qualified|certified|licensed) \d+ |software licen|licen[sc]e (?:usage|cost|fee|renewal)|(?:to|alongside|under|by|with) an? \w+ed \p{Ll}+|(?:qualified|registered|licensed|graduate)(?: new)? \p{Ll}+[^s\W]s\b)/gu;

function isCue({ key }: Word): boolean {
  return DEGREE_WORD.test(key) || CREDENTIAL_WORD.test(key);
}

/** Returns what `cue` is about: one subject, or several as in "BLS, ACLS and PALS certification". */
function findSubjects(cue: ComparedWord, comparison: Comparison): ComparedWord[][] {
  const runs = findRuns(comparison.words, (word) => word.isContent);
  const getLink = (index: number): string =>
    comparison.text.slice(runs[index]?.at(-1)?.end ?? Infinity, runs[index + 1]?.[0]?.start ?? 0);
  const index = runs.findIndex((run) => run.includes(cue));
  const run = runs[index] ?? [];
  // In French and Spanish, a subject never precedes its cue.
  const before = run.filter(({ start }) => start < cue.start && comparison.language !== 'other');
  // "Level 3 qualified" and "apprenticeship-trained" are complete: what follows is not their subject.
  const isComplete =
    /\b[Ll]evel \d[ -]qualified$/.test(comparison.text.slice(0, cue.end)) ||
    /^-\w+ed\b/.test(comparison.text.slice(cue.end));
  const after = run.filter(({ start }) => start > cue.start && !isComplete);
  const linked =
    cue === run.at(-1) && SUBJECT_LINK.test(getLink(index)) ? runs[index + 1] : undefined;
  const isFirstWordOfName = (word: ComparedWord): boolean =>
    word.start === 0 &&
    before[1]?.isName === true &&
    !before[1].isAcronym &&
    !NOT_A_SUBJECT.test(word.key);
  const names = before.filter(
    (word) =>
      word.isName || isFirstWordOfName(word) || (cue.separator === '-' && word === before.at(-1)),
  );

  // The subject follows in "chartered engineer", but precedes in "AWS-certified" and "law graduate".
  const takesNextWord =
    linked !== undefined || (names.length === 0 && CREDENTIAL_WORD.test(cue.key));
  const trailing = (linked ?? after).filter((_, position, words) =>
    words.slice(Number(takesNextWord), position + 1).every(isCapitalised),
  );
  const previousNoun = before.slice(-1).filter(({ key }) => !NOT_A_SUBJECT.test(key));
  const subjects = [names.length > 0 || trailing.length > 0 ? names : previousNoun, trailing];
  if (run.length === 1 && getLink(index - 1) === ' (') subjects.push(runs[index - 1] ?? []);
  const isListedName = (position: number, link: string): boolean =>
    LIST_LINK.test(link) && runs[position]?.every(({ isName }) => isName) === true;
  for (
    let position = index - 1;
    names.length > 0 && isListedName(position, getLink(position));
    position -= 1
  )
    subjects.push(runs[position] ?? []);
  for (
    let position = index + 2;
    linked && CREDENTIAL_WORD.test(cue.key) && isListedName(position, getLink(position - 1));
    position += 1
  )
    subjects.push(runs[position] ?? []);
  const isAward = getAwardClass(cue, comparison) !== undefined;
  const isSubjectWord = (word: Word): boolean =>
    !isCue(word) &&
    !GENERIC_WORD.test(word.key) &&
    !getAwardClass(word, comparison) &&
    !(isAward && /^(?:science|arts)$/.test(word.key));
  return subjects.map((subject) => subject.filter(isSubjectWord));
}

/** Whether `source` is a record of the sort that `cue` announces, or uses the same word. */
function canSupport(source: Source, cue: ComparedWord, comparison: Comparison): boolean {
  const awardClass = getAwardClass(cue, comparison);
  if (awardClass) return hasAward(source, cue, awardClass);
  const hasWord = (pattern: RegExp): boolean => source.words.some(({ key }) => pattern.test(key));
  const kind = source.item?.kind;
  const usesCue = findStatedWords(comparison.words, source).includes(cue);
  const admits = (pattern: RegExp): boolean =>
    comparison.words.some(({ key }) => pattern.test(key));
  if (kind === 'course' && hasWord(UNFINISHED_STUDY) && !admits(UNFINISHED_STUDY)) return false;
  if (usesCue || (kind !== 'education' && kind !== 'course')) return usesCue;
  if (cue.key === 'degree')
    return kind === 'education' && [UNIVERSITY_STUDY, ...AWARD_CLASSES].some(hasWord);
  if (DEGREE_WORD.test(cue.key)) return kind === 'education';

  const protectedTitle = PROTECTED_TITLES.find((title) => title.test(cue.key));
  if (protectedTitle) return hasWord(protectedTitle);
  return !hasWord(INTRODUCTORY_COURSE) || admits(INTRODUCTORY_COURSE);
}

/** A course's provider must be named exactly: the Midwifery Council makes nobody a midwife. */
function statesSubject(source: Source, subject: readonly Word[], { words }: Comparison): boolean {
  const record = source.item?.kind === 'course' ? parseText(source.item.name) : source;
  const statedWords: Word[] = findStatedWords(words, record);
  return subject.every(
    (word) =>
      statedWords.includes(word) ||
      hasRelatedWord(word, record) ||
      source.words.some(({ key }) => key === word.key || key === word.key.replace(/er$/, 'ing')),
  );
}

function mentionsLearners(words: readonly Word[]): boolean {
  return words.some(({ key }) => LEARNER.test(key));
}

function isHeld({ start }: Word, { text }: Comparison): boolean {
  return HOLDING_LEAD_IN.test(text.slice(0, start));
}

/** Returns where a qualification at `word` may be recorded. Mentoring PGCE students gives no PGCE. */
function getPossibleRecords(word: Word, comparison: Comparison): Source[] {
  const sources = [...new Set([...comparison.career, ...comparison.candidates])];
  return isHeld(word, comparison)
    ? sources.filter(({ item, isHeading, words }) => !item || isHeading || !mentionsLearners(words))
    : sources;
}

/** Whether the noun `cue` names what the writer's learners study, as in "coached students for a diploma". */
function belongsToLearners(cue: ComparedWord, comparison: Comparison): boolean {
  const clause = splitClauses(comparison.words).find((words) => words.includes(cue)) ?? [];
  return (
    !cue.key.endsWith('ed') &&
    mentionsLearners(clause.slice(0, clause.indexOf(cue))) &&
    !clause.some((word) => isHeld(word, comparison) || (word.isName && isNew(word)))
  );
}

/** Returns the words of the claim at `cue` that no single record supports. */
function findUnsupportedClaim(cue: ComparedWord, comparison: Comparison): ComparedWord[] {
  const records = getPossibleRecords(cue, comparison).filter((source) =>
    canSupport(source, cue, comparison),
  );
  // "The ISO certification project" is the source's own phrase, and claims nothing.
  const isSourcePhrase = records.some(
    (source) =>
      !source.isHeading &&
      (comparison.sources.includes(source) ||
        (source.item && source.words.some(({ key }) => key === cue.key))),
  );
  const jobTitles = comparison.career.filter(
    ({ item, isHeading }) => TRAINED.test(cue.key) && isHeading && item?.kind === 'experience',
  );
  const unsupportedWords = findSubjects(cue, comparison)
    .filter((subject) => !isSourcePhrase || subject.some(({ isName }) => isName))
    .filter(
      (subject) =>
        ![...records, ...jobTitles].some((source) => statesSubject(source, subject, comparison)),
    )
    .flat();
  if (records.length > 0 && unsupportedWords.length === 0) return [];
  return [...unsupportedWords, cue].sort((a, b) => a.start - b.start);
}

function isUnrecordedCredential(word: ComparedWord, comparison: Comparison): boolean {
  const { text, posting } = comparison;
  if (!word.isName) return false;
  const isRequired = posting.requirements.some(({ words }) =>
    (words.length > MAX_CREDENTIAL_WORD_COUNT ? splitClauses(words) : [words]).some(
      (clause) =>
        clause.some(({ key }) => key === word.key) &&
        clause.some(({ key }) => CREDENTIAL_WORD.test(key)),
    ),
  );
  const isHeldAlone =
    isHeld(word, comparison) &&
    (comparison.language === 'other' || /^(?: in | from |[,.]|$)/.test(text.slice(word.end)));
  const isCredential =
    CREDENTIAL_NAME.test(word.key) ||
    /^(?: Level \d|[-\d]* (?:exam|holder)\b)/.test(text.slice(word.end)) ||
    (/\p{Lu}{2}/u.test(word.text) && (isRequired || isHeldAlone));
  const statesWord = (source: Source): boolean =>
    findStatedWords(comparison.words, source).includes(word);
  return isCredential && !getPossibleRecords(word, comparison).some(statesWord);
}

/** Finds degrees, certificates, licences and courses that are not one record of the evidence. */
export const checkQualifications: Check = (comparison) => {
  const otherSenses = Array.from(comparison.text.toLowerCase().matchAll(OTHER_SENSE));
  const hasOtherSense = ({ start }: Word): boolean =>
    otherSenses.some(({ 0: phrase, index }) => index <= start && start < index + phrase.length);

  const claims = comparison.words.map((word) => {
    if (isUnrecordedCredential(word, comparison)) return [word];
    const isClaim =
      getAwardClass(word, comparison) ?? (isCue(word) && !belongsToLearners(word, comparison));
    return isClaim && !hasOtherSense(word) ? findUnsupportedClaim(word, comparison) : [];
  });
  return claims.flatMap((words) => createFinding(comparison, 'qualification', words));
};
