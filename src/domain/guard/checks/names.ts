import { readCredentials } from '../reading/credentialMentions';
import { readDegrees } from '../reading/degreeMentions';
import { isOfficeWord, readLowerCaseNames, readNameRuns } from '../reading/nameRuns';
import type { NameRun } from '../reading/nameRuns';
import { isWishedFor, getNameUse } from '../reading/nameUse';
import type { NameUse } from '../reading/nameUse';
import { wordsIn } from '../reading/sentences';
import type { Sentence, Word } from '../reading/sentences';
import { anyCovers, coversPhrase } from '../reading/terms';
import {
  hasCapital,
  isProperName,
  isContent,
  isOrdinary,
  isPossessive,
  runsOn,
  spanOf,
} from '../reading/words';
import { isIn } from '../vocabulary/isIn';
import { PRODUCT_MAKERS } from '../vocabulary/organisations';
import { isRoleNoun } from '../vocabulary/roles';
import type { Doubt, Knowledge } from './check';
import { readsAsCourse } from './courseNames';
import { isNewOrganisation, stripJobTitle } from './organisations';

interface Name extends NameRun {
  use: NameUse;
}

interface SentenceContext {
  words: readonly Word[];
  /** False in Title Case and in German, where a capital does not mark a name. */
  capitalsTell: boolean;
  known: Knowledge;
}

type Ruling = Doubt['kind'] | undefined;

/** A name in a list is used as the one before it is: `at Contoso and Fabrikam`, `SQL and Looker`. */
function findNames(context: SentenceContext): Name[] {
  const names: Name[] = [];
  for (const run of [...readNameRuns(context.words), ...readLowerCaseNames(context.words)]) {
    const previous = names.at(-1);
    const skipped = previous ? run.first - previous.first - previous.words.length : -1;
    const followsAnd =
      skipped === 1 && /^(?:and|or|then)$/.test(context.words[run.first - 1]?.key ?? '');
    let use = getNameUse(context.words, run);
    if (previous && use === 'unclear' && hasCapital(run.words[0])) {
      if (
        (followsAnd || skipped === 0) &&
        (previous.use === 'tool' || anyCovers(context.known.tools, previous.words))
      )
        use = 'tool';
      else if (followsAnd) use = previous.use;
    }
    names.push({ ...run, use });
  }
  return names;
}

function ruleOnLowerCase(name: Name, { words, known, capitalsTell }: SentenceContext): Ruling {
  const [word] = name.words;
  if (!word || isOfficeWord(word)) return undefined;
  const isNew = !known.hasStem(word.stem);
  if (name.use === 'employer') {
    const isName = isProperName(word) || (isNew && words[name.first - 1]?.key === 'ex');
    return isName && !anyCovers(known.employers, [word]) ? 'employer' : undefined;
  }
  if (!isNew || !capitalsTell) return undefined;
  if (name.use === 'organisation') return isProperName(word) ? 'employer' : undefined;
  const isFirm =
    name.use === 'firm' || (name.use === 'partner' && !coversPhrase(known.posting.all, [word]));
  return isFirm && !isOrdinary(word) ? 'employer' : undefined;
}

/** Matches `name` with or without a vendor prefix or a suffix: `Microsoft Excel`, `Postgres`. */
function isKnownName(name: readonly Word[], known: Knowledge): boolean {
  const [first, ...product] = name;
  if (!first || anyCovers(known.passages, name)) return true;
  if (product.length > 0) return isIn(PRODUCT_MAKERS, first) && anyCovers(known.passages, product);
  return wordsIn(first.key.replace(/js$/, ''), `${first.key}js`, `${first.key}ql`).some(
    ({ stem }) => known.hasStem(stem),
  );
}

/** Ordinary words with capitals: `for Blue Harbour` names a firm, and `with Kitchen Staff` none. */
function isLikelyCompany({ words, use, first }: Name): boolean {
  if (use !== 'firm' && use !== 'partner') return first === 0 && use === 'unclear';
  const last = words.at(-1)?.key ?? '';
  return last !== 'staff' && !(last.endsWith('s') && isRoleNoun(last.slice(0, -1)));
}

function classifyOtherName(name: Name, context: SentenceContext): Ruling {
  const { known, words } = context;
  if (isKnownName(name.words, known)) return undefined;
  const unknown = name.words.filter(
    (word) => !isOfficeWord(word) && !anyCovers(known.passages, [word]),
  );
  if (readsAsCourse(words, name, known)) return 'qualification';
  if (unknown.length === 0) return undefined;
  const isPostedFirm = name.use !== 'tool' && anyCovers(known.posting.organisations, unknown);
  if (isPostedFirm || coversPhrase(known.posting.employer, unknown)) return 'employer';

  const isProper = unknown.some(isProperName);
  if (!context.capitalsTell && !(isProper && isEnglish(words))) return undefined;
  const isBorrowed = name.use !== 'firm' && coversPhrase(known.posting.all, unknown);
  if (name.use === 'tool' || isBorrowed) return 'skill';
  if (isLikelyCompany(name)) return 'employer';
  const isJargon = name.use === 'modifier' && unknown.every((word) => word.isAbbreviation);
  return isProper && !isJargon ? 'employer' : 'skill';
}

function ruleOn(name: Name, scene: SentenceContext): Ruling {
  const isTarget = coversPhrase(scene.known.posting.employer, stripJobTitle(name.words));
  if (isTarget && isWishedFor(scene.words, name.first)) return undefined;
  if (!hasCapital(name.words[0])) return ruleOnLowerCase(name, scene);
  if (name.use !== 'employer' && name.use !== 'organisation') return classifyOtherName(name, scene);
  return isNewOrganisation(name.words, name.use, scene.known) ? 'employer' : undefined;
}

function isEnglish(words: readonly Word[]): boolean {
  const lowerCase = words.filter((word) => /^\p{Ll}+$/u.test(word.text));
  const foreign = lowerCase.filter((word) => !isOrdinary(word)).length;
  return foreign < 2 || foreign * 3 < lowerCase.length;
}

function isTitleCase(words: readonly Word[]): boolean {
  const content = words.filter(isContent);
  return (
    content.every(hasCapital) &&
    content.slice(1).filter((word) => !runsOn(word)).length * 5 < content.length
  );
}

/** Names that the evidence lacks, or that it knows only as something other than an employer. */
export function checkNames({ words }: Sentence, known: Knowledge): Doubt[] {
  const scene = { words, known, capitalsTell: isEnglish(words) && !isTitleCase(words) };
  const awards = [
    ...readDegrees(words),
    ...readCredentials(words).map((claim) => spanOf(claim.words)),
  ];
  const isAward = (word: Word): boolean =>
    awards.some(({ start, end }) => word.start >= start && word.end <= end);
  return findNames(scene).flatMap((name) => {
    const kind = name.words.every(isAward) ? undefined : ruleOn(name, scene);
    return kind ? [{ kind, ...spanOf(name.words) }] : [];
  });
}
