import {
  AMBIGUOUS_CREDENTIAL_NOUNS,
  CERTIFICATE_TIERS,
  CREDENTIAL_ABBREVIATIONS,
  CREDENTIAL_FILLER,
  CREDENTIAL_NOUNS,
  HOLDER_WORDS,
  NAMED_CREDENTIAL_NOUNS,
  POSSESSION_WORDS,
  PROTECTED_TITLES,
} from '../vocabulary/credentials';
import { DETERMINERS } from '../vocabulary/english';
import { isIn } from '../vocabulary/isIn';
import { isRoleNoun } from '../vocabulary/roles';
import { isGenericWord } from './nameRuns';
import type { Word } from './sentences';
import { isSubjectWord, readSubject } from './subjects';
import {
  hasCapital,
  isProperName,
  isContent,
  isHyphenated,
  phraseBefore,
  phraseFrom,
  runsOn,
} from './words';

export interface CredentialMention {
  /** The word that makes it a credential: `certified`, `licence`, `PMP`. */
  cue: Word;
  /** What stands before the cue: `AWS` certified, `forklift` licence. */
  issuer: Word[];
  /** What follows it: certified `Solutions Architect`, diploma in `Critical Care`. */
  subject: Word[];
  words: Word[];
}

const MAX_LIST_ITEM_WORDS = 5;

function isNameWord(word: Word, place: number): boolean {
  return hasCapital(word) && (place > 0 || isProperName(word));
}

function isGrade(word: Word): boolean {
  return /^(?:\d\d?(?:st|nd|rd|th)?|ii|iii|iv)$/.test(word.key);
}

/**
 * Matches the verb in `completed forklift certification`, but not the adjective in
 * `a recognised course`.
 */
function isVerbOrAdverb(words: readonly Word[], index: number, word: Word): boolean {
  if (!/(?:ed|ly)$/.test(word.key) || word.key === 'advanced') return false;
  if (isHyphenated(word) || isNameWord(word, index)) return false;
  const previous = words[index - 1];
  if (!previous || !runsOn(word)) return true;
  return !isIn(DETERMINERS, previous) && !isNameWord(previous, index - 1);
}

function readIssuerBefore(words: readonly Word[], index: number): Word[] {
  const phrase = phraseBefore(words, index, (word, wordIndex) => {
    const next = words[wordIndex + 1];
    if (!runsOn(next) && next?.gap !== ' & ' && next?.gap !== '+ ') return false;
    if (isGrade(word) || /^(?:level|professional|state)$/.test(word.key)) return true;
    return isSubjectWord(word) && !isVerbOrAdverb(words, wordIndex, word);
  });
  const startIndex = index - phrase.length;
  const nameOffset = phrase.findIndex(
    (word, offset) => isNameWord(word, startIndex + offset) || isGrade(word),
  );
  const issuer = nameOffset < 0 ? phrase.slice(-2) : phrase.slice(nameOffset);
  return issuer.filter((word) => !isIn(CREDENTIAL_FILLER, word));
}

function readSubjectAfter(words: readonly Word[], index: number): Word[] {
  const preposition = words[index + 1];
  if (!runsOn(preposition) || !/^(?:in|as|by)$/.test(preposition?.key ?? '')) return [];
  const hasArticle = preposition?.key !== 'in' && isIn(DETERMINERS, words[index + 2]);
  return readSubject(words, index + (hasArticle ? 3 : 2));
}

/** `Certified Scrum Master` and `licensed electrician`, but not `registered new patients`. */
function readTitleAfter(words: readonly Word[], index: number): Word[] {
  const phrase = phraseFrom(words, index + 1, (word) => runsOn(word) && isContent(word)).slice(
    0,
    4,
  );
  const title = phrase.slice(0, phrase.findIndex((word) => isRoleNoun(word.key)) + 1);
  if (title.length > 0) return title;
  const isOnePerson =
    /^(?:an?|and)$/.test(words[index - 1]?.key ?? '') &&
    phrase.length === 1 &&
    !phrase[0]?.key.endsWith('s');
  if (isOnePerson && /^(?:certified|chartered|licensed)$/.test(words[index]?.key ?? ''))
    return phrase;
  return hasCapital(words[index]) && index > 0 && hasCapital(phrase[0])
    ? readSubject(words, index + 1)
    : [];
}

type Parts = Pick<CredentialMention, 'issuer' | 'subject'>;

/**
 * Whether `issuer` belongs to the cue at `index`: `forklift certified`, but not
 * `send certified mail`.
 */
function isIssuer(words: readonly Word[], index: number, { issuer, subject }: Parts): boolean {
  const last = issuer.at(-1);
  const isAttached = isHyphenated(words[index]) || words[index]?.gap === '+ ';
  if (!last || isAttached || isGrade(last) || issuer[0]?.key === 'first') return true;
  if (isNameWord(last, index - 1)) return !isRoleNoun(last.key) || subject.length === 0;
  const endsPhrase = !runsOn(words[index + 1]) || !isContent(words[index + 1]);
  return (
    words[index]?.key === 'certified' && subject.length === 0 && endsPhrase && !isRoleNoun(last.key)
  );
}

function readHolderParts(words: readonly Word[], index: number): Parts {
  const previous = words[index - 1];
  if (previous?.key === 'diploma') return { issuer: [previous], subject: [] };
  const issuer = readIssuerBefore(words, index);
  const title = readTitleAfter(words, index);
  const subject = title.length > 0 ? title : readSubjectAfter(words, index);
  return { issuer: isIssuer(words, index, { issuer, subject }) ? issuer : [], subject };
}

function aroundNamedNoun(words: readonly Word[], place: number): Parts {
  const isProper = (word: Word): boolean =>
    isNameWord(word, word === words[0] ? 0 : 1) && !isGenericWord(word);
  const issuer = readIssuerBefore(words, place);
  const bodyAt = place + (words[place + 2]?.key === 'the' ? 3 : 2);
  const body =
    words[place + 1]?.key === 'of'
      ? phraseFrom(words, bodyAt, (word) => runsOn(word) && hasCapital(word))
      : [];
  const isKnownKind = /^(?:green|black|yellow) belt$|^security clearance$/.test(
    `${issuer.at(-1)?.key} ${words[place]?.key}`,
  );
  return {
    issuer: isKnownKind || issuer.some(isProper) ? issuer : [],
    subject: body.some(isProper) ? body : [],
  };
}

/** `A-levels`, `PMP`, or a protected title that the writer takes: `nurse and prescriber`. */
function isStandaloneCredential(words: readonly Word[], index: number, word: Word): boolean {
  if (isIn(CREDENTIAL_ABBREVIATIONS, word)) return isProperName(word);
  // A member or fellow of a chartered institute: `MCIPS`, `FCIPD`.
  if (/^[MF]CI[A-Z]{1,3}$/.test(word.text)) return true;
  const before = words[index - 1];
  if (/^levels?$/.test(word.key)) return before?.text === 'A' && (index > 1 || isHyphenated(word));
  if (!isIn(PROTECTED_TITLES, word) && `${before?.key} ${word.key}` !== 'nurse practitioner')
    return false;
  const preceding = words.slice(Math.max(0, index - 5), index);
  const isSelfDescription =
    index <= 5 && preceding.every((part) => part.key === 'and' || isContent(part));
  const next = words[index + 1];
  const endsTitle = !runsOn(next) || !isContent(next) || next?.key === 'public';
  return endsTitle && (isSelfDescription || words[index - 2]?.key === 'as');
}

/**
 * Returns the `Practitioner` of `PRINCE2 Practitioner`, but not the job title in
 * `RN Case Manager`.
 */
function readTierAfter(words: readonly Word[], index: number): Word[] {
  const tier = phraseFrom(
    words,
    index + 1,
    (word) => word.gap === ' ' && hasCapital(word) && isSubjectWord(word),
  );
  const isJobTitle = tier.some((word) => isRoleNoun(word.key) && !isIn(CERTIFICATE_TIERS, word));
  return isJobTitle ? [] : tier;
}

function readCredentialParts(words: readonly Word[], index: number, cue: Word): Parts | undefined {
  if (isStandaloneCredential(words, index, cue))
    return { issuer: [cue], subject: readTierAfter(words, index) };
  const next = words[index + 1];
  if (/^(?:Level|Cert|Certificate)$/.test(cue.text) && next && runsOn(next) && isGrade(next))
    return {
      issuer: readIssuerBefore(words, index).filter((word) =>
        isNameWord(word, words.indexOf(word)),
      ),
      subject: [next],
    };
  if (isIn(HOLDER_WORDS, cue)) return readHolderParts(words, index);
  if (isIn(NAMED_CREDENTIAL_NOUNS, cue)) return aroundNamedNoun(words, index);
  if (!isIn(CREDENTIAL_NOUNS, cue)) return undefined;
  return { issuer: readIssuerBefore(words, index), subject: readSubjectAfter(words, index) };
}

/** Returns the second subject of `certified in X and Y`, if that subject ends the phrase. */
function readCoordinatedSubject(words: readonly Word[], index: number, { subject }: Parts): Word[] {
  const conjunctionIndex = index + 2 + subject.length;
  if (words[index + 1]?.key !== 'in' || words[conjunctionIndex]?.key !== 'and') return [];
  const startIndex = conjunctionIndex + 1;
  const isCapitalised = hasCapital(words[startIndex]);
  const coordinated = phraseFrom(
    words,
    startIndex,
    (word) => runsOn(word) && isSubjectWord(word) && hasCapital(word) === isCapitalised,
  ).slice(0, 3);
  return runsOn(words[startIndex + coordinated.length]) ? [] : coordinated;
}

/**
 * Excludes `refer to a licensed therapist`, `software licence usage` and
 * `processed a work permit`.
 */
function isOwnClaim(words: readonly Word[], index: number, mention: CredentialMention): boolean {
  const startIndex = words.indexOf(mention.issuer[0] ?? mention.cue);
  const preceding = words.slice(Math.max(0, startIndex - 3), startIndex);
  if (isIn(HOLDER_WORDS, mention.cue)) {
    const precedingText = preceding.map(({ key }) => key).join(' ');
    return !/\b(?:to|for|with|by|of|under|alongside) (?:an?|the)$/.test(precedingText);
  }
  // A named course may be one that the user taught.
  const hasName =
    mention.cue.key !== 'course' &&
    mention.words.some((word) => isNameWord(word, words.indexOf(word)));
  if (hasName || mention.subject.length > 0 || !isIn(AMBIGUOUS_CREDENTIAL_NOUNS, mention.cue))
    return true;
  const next = words[index + 1];
  if (runsOn(next) && isContent(next)) return isIn(POSSESSION_WORDS, next);
  const startsListItem = startIndex <= 1 || !runsOn(words[startIndex]);
  const hasPossessionWord = words.slice(0, index).some((word) => isIn(POSSESSION_WORDS, word));
  return hasPossessionWord || (startsListItem && words.length <= MAX_LIST_ITEM_WORDS);
}

function createMention(cue: Word, parts: Parts): CredentialMention {
  return { cue, ...parts, words: [...new Set([...parts.issuer, cue, ...parts.subject])] };
}

/** Returns every claim in `words` to a certificate, a licence or a professional status. */
export function readCredentials(words: readonly Word[]): CredentialMention[] {
  return words.flatMap((cue, index) => {
    const parts = readCredentialParts(words, index, cue);
    if (!parts || parts.issuer.length + parts.subject.length === 0) return [];
    const mention = createMention(cue, parts);
    if (!isOwnClaim(words, index, mention)) return [];
    const subject = readCoordinatedSubject(words, index, parts);
    return subject.length > 0 ? [mention, createMention(cue, { issuer: [], subject })] : [mention];
  });
}
