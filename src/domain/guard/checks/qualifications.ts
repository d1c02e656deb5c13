import type { Facts, HeldCredential } from '../facts';
import { readCredentials } from '../reading/credentialMentions';
import type { CredentialMention } from '../reading/credentialMentions';
import { readDegreeClasses, readDegrees } from '../reading/degreeMentions';
import type { DegreeMention } from '../reading/degreeMentions';
import type { Sentence } from '../reading/sentences';
import { anyCovers, coversPhrase } from '../reading/terms';
import type { Terms } from '../reading/terms';
import { hasCapital, isHyphenated, spanOf } from '../reading/words';
import {
  CREDENTIAL_NOUNS,
  EXAMINED_ROLES,
  HOLDER_WORDS,
  INTRODUCTORY_WORDS,
} from '../vocabulary/credentials';
import { isIn } from '../vocabulary/isIn';
import { isRoleNoun } from '../vocabulary/roles';
import type { FindingSpan, Knowledge } from './check';

/** Matches `ADN` with `Associate Degree in Nursing`, in either direction. */
function hasSameAbbreviation(claim: DegreeMention, { abbreviations, initials }: Terms): boolean {
  if (claim.abbreviation.length <= 2) return false;
  if (claim.subject.length === 0) return initials.join('').startsWith(claim.abbreviation);
  return !claim.name && abbreviations.includes(claim.abbreviation);
}

function isSameDegree(claim: DegreeMention, degree: Facts['degrees'][number]): boolean {
  if (hasSameAbbreviation(claim, degree.terms)) return true;
  const isPostgraduate = degree.level === 'master' || degree.level === 'doctor';
  const isSameLevel =
    !claim.level ||
    claim.level === degree.level ||
    (claim.level === 'postgraduate' && isPostgraduate);
  const isSameName = !claim.name || claim.name === degree.name;
  return isSameLevel && isSameName && coversPhrase(degree.terms, claim.subject);
}

function isDegreeHeld(claim: DegreeMention, { degrees }: Knowledge): boolean {
  // The subjects of `degrees in Biology and Chemistry` may belong to different records.
  const isCombined = !claim.level && claim.subject.some(({ key }) => key === 'and');
  const claims = isCombined
    ? claim.subject.map((word) => ({ ...claim, subject: [word] }))
    : [claim];
  return claims.every((part) => degrees.some((degree) => isSameDegree(part, degree)));
}

/**
 * Only a regulator makes someone chartered, licensed or registered: a course or a degree cannot.
 */
const REGULATED_STATUSES = [/^charter/, /^(?:licen|regist)/];

function canSupportClaim(claim: CredentialMention, credential: HeldCredential): boolean {
  // A degree in business does not support `business diploma` or `certified in business`.
  const isGeneralClaim =
    claim.words.length === 1 || /^(?:qualif|course|credential)/.test(claim.cue.key);
  if (credential.isDegree && !isGeneralClaim) return credential.terms.stems.has(claim.cue.stem);
  const status =
    claim.issuer.length === 0 && REGULATED_STATUSES.find((kind) => kind.test(claim.cue.key));
  if (status && ![...credential.terms.stems].some((stem) => status.test(stem))) return false;
  const isIntroductoryClaim =
    claim.cue.key === 'course' || claim.words.some((word) => isIn(INTRODUCTORY_WORDS, word));
  return isIntroductoryClaim || !credential.isIntroductory;
}

/** In `BLS-certified nurse`, the nurse is the holder and no part of the credential's name. */
function namesHolder({ cue, issuer, subject }: CredentialMention, known: Knowledge): boolean {
  if (issuer.length === 0 || !isIn(HOLDER_WORDS, cue) || !isRoleNoun(subject.at(-1)?.key ?? ''))
    return false;
  return (
    isHyphenated(cue) ||
    !hasCapital(cue) ||
    !subject.some(hasCapital) ||
    anyCovers(known.titles, subject)
  );
}

function isCredentialHeld(claim: CredentialMention, known: Knowledge): boolean {
  const sources = known.credentials
    .filter((credential) => canSupportClaim(claim, credential))
    .map(({ terms }) => terms);
  if (anyCovers(sources, claim.words)) return true;
  if (namesHolder(claim, known)) return anyCovers(sources, claim.issuer);
  if (anyCovers(sources, [...claim.issuer, ...claim.subject])) return true;
  const isOwnTitle = claim.issuer.length === 0 && anyCovers(known.titles, claim.subject);
  if (isOwnTitle && claim.cue.key === 'qualified' && !isIn(EXAMINED_ROLES, claim.subject.at(-1)))
    return true;
  // A registration is often named by its council alone, and is then for the user's own profession.
  if (
    isOwnTitle &&
    claim.cue.key === 'registered' &&
    sources.some(({ stems }) => stems.has(claim.cue.stem))
  )
    return true;
  // In `registered surgical nurse`, the user's own word describes the holder.
  const described = claim.subject.slice(0, -1);
  const isDescription = described.every((word) =>
    hasCapital(word)
      ? known.degrees.some(({ terms }) => coversPhrase(terms, [word]))
      : known.hasStem(word.stem),
  );
  const isTitle = claim.issuer.length === 0 && !isIn(CREDENTIAL_NOUNS, claim.cue);
  return isTitle && isDescription && anyCovers(sources, [claim.cue, ...claim.subject.slice(-1)]);
}

/**
 * A claim omits a common word that starts the sentence: the `Higher` of `Higher National Diploma`.
 */
function isHeldWithFirstWord(
  claim: CredentialMention,
  { words }: Sentence,
  known: Knowledge,
): boolean {
  if (claim.words[0] !== words[1]) return false;
  const fullName = [...words.slice(0, 1), ...claim.words];
  return known.credentials.some(({ terms }) => coversPhrase(terms, fullName));
}

/** Finds degrees, classes of degree, certificates and licences that the user does not hold. */
export function checkQualifications(sentence: Sentence, known: Knowledge): FindingSpan[] {
  const degrees = readDegrees(sentence.words).filter((claim) => !isDegreeHeld(claim, known));
  const classes = readDegreeClasses(sentence).filter(
    ({ name }) => !known.degreeClasses.includes(name),
  );
  const credentials = readCredentials(sentence.words)
    .filter(
      (claim) => !isCredentialHeld(claim, known) && !isHeldWithFirstWord(claim, sentence, known),
    )
    .map((claim) => spanOf(claim.words));
  // Longest first, so that `CIMA qualified` is reported rather than the `CIMA` inside it.
  return [...credentials, ...degrees, ...classes]
    .sort((a, b) => b.end - b.start - (a.end - a.start))
    .map(({ start, end }) => ({
      kind: 'qualification',
      start,
      end,
    }));
}
