import {
  CREDENTIAL_ABBREVIATIONS,
  CREDENTIAL_FILLER,
  CREDENTIAL_NOUNS,
  HOLDER_WORDS,
  NAMED_CREDENTIAL_NOUNS,
  PROTECTED_TITLES,
} from '../vocabulary/credentials';
import { isIn } from '../vocabulary/isIn';
import { isRoleNoun } from '../vocabulary/roles';
import { isOfficeWord } from './nameRuns';
import type { Word } from './sentences';
import { isSubjectWord, subjectFrom } from './subjects';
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

function isNameWord(word: Word, place: number): boolean {
  return hasCapital(word) && (place > 0 || isProperName(word));
}

function isGrade(word: Word): boolean {
  return /^\d\d?(?:st|nd|rd|th)?$/.test(word.key);
}

function issuerBefore(words: readonly Word[], place: number): Word[] {
  const phrase = phraseBefore(words, place, (word, at) => {
    const next = words[at + 1];
    if (!runsOn(next) && next?.gap !== ' & ') return false;
    if (isGrade(word) || /^(?:level|professional|state)$/.test(word.key)) return true;
    const isVerb = /(?:ed|ly)$/.test(word.key) && word.key !== 'advanced' && !isNameWord(word, at);
    return isSubjectWord(word) && !isVerb;
  });
  const opening = place - phrase.length;
  const firstName = phrase.findIndex(
    (word, step) => isNameWord(word, opening + step) || isGrade(word),
  );
  const named = firstName < 0 ? phrase.slice(-2) : phrase.slice(firstName);
  return named.filter((word) => !isIn(CREDENTIAL_FILLER, word));
}

function subjectAfter(words: readonly Word[], place: number): Word[] {
  const link = words[place + 1];
  if (!runsOn(link) || !/^(?:in|as)$/.test(link?.key ?? '')) return [];
  return subjectFrom(words, place + (/^an?$/.test(words[place + 2]?.key ?? '') ? 3 : 2));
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
    ? subjectFrom(words, index + 1)
    : [];
}

type Parts = Pick<CredentialMention, 'issuer' | 'subject'>;

function aroundHolderWord(words: readonly Word[], place: number): Parts {
  const before = issuerBefore(words, place);
  const title = readTitleAfter(words, place);
  const subject = title.length > 0 ? title : subjectAfter(words, place);
  const last = before.at(-1);
  if (!last || isHyphenated(words[place]) || isGrade(last)) return { issuer: before, subject };
  const isIssuer = isNameWord(last, place - 1)
    ? !isRoleNoun(last.key) || subject.length === 0
    : subject.length === 0 && words[place]?.key === 'certified' && !isRoleNoun(last.key);
  return { issuer: isIssuer ? before : [], subject };
}

function aroundNamedNoun(words: readonly Word[], place: number): Parts {
  const isProper = (word: Word): boolean =>
    isNameWord(word, word === words[0] ? 0 : 1) && !isOfficeWord(word);
  const issuer = issuerBefore(words, place);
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
function isCredentialItself(words: readonly Word[], index: number, word: Word): boolean {
  if (isIn(CREDENTIAL_ABBREVIATIONS, word)) return isProperName(word);
  const before = words[index - 1];
  if (/^levels?$/.test(word.key)) return before?.text === 'A' && (index > 1 || isHyphenated(word));
  if (!isIn(PROTECTED_TITLES, word) && `${before?.key} ${word.key}` !== 'nurse practitioner')
    return false;
  const opening = words.slice(Math.max(0, index - 5), index);
  const isSelfDescription =
    index <= 5 && opening.every((part) => part.key === 'and' || isContent(part));
  const next = words[index + 1];
  const endsTitle = !runsOn(next) || !isContent(next) || next?.key === 'public';
  return endsTitle && (isSelfDescription || words[index - 2]?.key === 'as');
}

function readCredentialParts(words: readonly Word[], place: number, cue: Word): Parts | undefined {
  if (isCredentialItself(words, place, cue)) return { issuer: [cue], subject: [] };
  const next = words[place + 1];
  if (cue.text === 'Level' && next && isGrade(next))
    return { issuer: issuerBefore(words, place).filter(hasCapital), subject: [next] };
  if (isIn(HOLDER_WORDS, cue)) return aroundHolderWord(words, place);
  if (isIn(NAMED_CREDENTIAL_NOUNS, cue)) return aroundNamedNoun(words, place);
  if (!isIn(CREDENTIAL_NOUNS, cue)) return undefined;
  return { issuer: issuerBefore(words, place), subject: subjectAfter(words, place) };
}

/** Every claim in a sentence to a certificate, a licence or a professional standing. */
export function readCredentials(words: readonly Word[]): CredentialMention[] {
  return words.flatMap((cue, place) => {
    const parts = readCredentialParts(words, place, cue);
    if (!parts || parts.issuer.length + parts.subject.length === 0) return [];
    return [{ cue, ...parts, words: [...new Set([...parts.issuer, cue, ...parts.subject])] }];
  });
}
