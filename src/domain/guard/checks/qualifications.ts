import type { Facts, HeldCredential } from '../facts';
import { readCredentials } from '../reading/credentialMentions';
import type { CredentialMention } from '../reading/credentialMentions';
import { readDegreeClasses, readDegrees } from '../reading/degreeMentions';
import type { DegreeMention } from '../reading/degreeMentions';
import type { Sentence } from '../reading/sentences';
import { anyCovers, coversPhrase } from '../reading/terms';
import { hasCapital, isHyphenated, spanOf } from '../reading/words';
import { CREDENTIAL_NOUNS, HOLDER_WORDS, TASTER_WORDS } from '../vocabulary/credentials';
import { isIn } from '../vocabulary/isIn';
import { isRoleNoun } from '../vocabulary/roles';
import type { Doubt, Knowledge } from './check';

function isSameDegree(claim: DegreeMention, degree: Facts['degrees'][number]): boolean {
  const isHigher = degree.level === 'master' || degree.level === 'doctor';
  const levelAgrees =
    !claim.level || claim.level === degree.level || (claim.level === 'postgraduate' && isHigher);
  const nameAgrees = !claim.name || claim.name === degree.name;
  return levelAgrees && nameAgrees && coversPhrase(degree.terms, claim.subject);
}

/** Only a regulator makes someone chartered, licensed or registered: a course or a degree cannot. */
const REGULATED_STANDINGS = [/^charter/, /^(?:licen|regist)/];

function isStrongEnough(claim: CredentialMention, credential: HeldCredential): boolean {
  const standing =
    claim.issuer.length === 0 && REGULATED_STANDINGS.find((kind) => kind.test(claim.cue.key));
  if (standing && ![...credential.terms.stems].some((stem) => standing.test(stem))) return false;
  const isModest =
    claim.cue.key === 'course' || claim.words.some((word) => isIn(TASTER_WORDS, word));
  return isModest || !credential.isTaster;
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

function isHeld(claim: CredentialMention, known: Knowledge): boolean {
  const sources = known.credentials
    .filter((held) => isStrongEnough(claim, held))
    .map(({ terms }) => terms);
  if (anyCovers(sources, claim.words)) return true;
  if (namesHolder(claim, known)) return anyCovers(sources, claim.issuer);
  if (anyCovers(sources, [...claim.issuer, ...claim.subject])) return true;
  const isOwnTitle = claim.issuer.length === 0 && anyCovers(known.titles, claim.subject);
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

/** Degrees, classes of degree, certificates and licences that the user does not hold. */
export function checkQualifications(sentence: Sentence, known: Knowledge): Doubt[] {
  const degrees = readDegrees(sentence.words).filter(
    (claim) => !known.degrees.some((degree) => isSameDegree(claim, degree)),
  );
  const classes = readDegreeClasses(sentence).filter(
    ({ name }) => !known.degreeClasses.includes(name),
  );
  const credentials = readCredentials(sentence.words)
    .filter((claim) => !isHeld(claim, known))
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
