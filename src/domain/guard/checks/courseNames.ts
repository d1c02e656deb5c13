import { includeFirstWord, isGenericWord } from '../reading/nameRuns';
import type { NameRun } from '../reading/nameRuns';
import type { Name } from '../reading/nameUse';
import type { Word } from '../reading/sentences';
import { anyCovers } from '../reading/terms';
import { initialsOf, isProperName, isContent, runsOn } from '../reading/words';
import {
  CERTIFICATE_TIERS,
  CREDENTIAL_ABBREVIATIONS,
  EARNING_VERBS,
} from '../vocabulary/credentials';
import { isIn } from '../vocabulary/isIn';
import type { Knowledge } from './check';

function isEarned(words: readonly Word[], { first, words: name }: NameRun): boolean {
  const next = words[first + name.length];
  const isWhole =
    !runsOn(next) || !isContent(next) || /^(?:exam|program|training)/.test(next?.key ?? '');
  return (
    isWhole && words.slice(Math.max(0, first - 2), first).some((word) => isIn(EARNING_VERBS, word))
  );
}

/** `Advanced Life Support`, from someone who holds Basic Life Support. */
function altersHeldCredential(name: readonly Word[], known: Knowledge): boolean {
  return known.credentials.some(({ terms }) => {
    const added = name.filter(({ stem }) => !terms.stems.has(stem));
    const isTelling = (word: Word): boolean =>
      word.key === 'advanced' || !(isGenericWord(word) || known.hasStem(word.stem));
    return name.length - added.length >= 2 && added.some(isTelling);
  });
}

function isCertificateTitle(name: readonly Word[], known: Knowledge): boolean {
  if (name.length < 3) return false;
  const product = name.slice(0, -1);
  if (!name.slice(1).some((word) => isIn(CERTIFICATE_TIERS, word))) return false;
  return (
    CREDENTIAL_ABBREVIATIONS.has(initialsOf(name)) ||
    (product.some(isProperName) && !known.hasPhrase(product))
  );
}

/** Matches a free-standing `CSPT` when the posting requires `CSPT certification`. */
function isPostingCredential({ words, use }: Name, known: Knowledge): boolean {
  const isStandaloneAbbreviation = use === 'unclear' && words.every((word) => word.isAbbreviation);
  return isStandaloneAbbreviation && anyCovers(known.posting.credentials, words);
}

/**
 * Whether `name`, which the evidence lacks, is a course or certificate without a credential noun.
 */
export function isCourseName(words: readonly Word[], name: Name, known: Knowledge): boolean {
  return (
    isEarned(words, name) ||
    isPostingCredential(name, known) ||
    altersHeldCredential(name.words, known) ||
    isCertificateTitle(includeFirstWord(words, name), known)
  );
}
