import { readCredentials } from '../reading/credentialMentions';
import { readDegrees } from '../reading/degreeMentions';
import { isOfficeWord, readNameRuns } from '../reading/nameRuns';
import type { NameRun } from '../reading/nameRuns';
import { isDesignated, isWishedFor, nameUseOf } from '../reading/nameUse';
import type { NameUse } from '../reading/nameUse';
import type { Sentence, Word } from '../reading/sentences';
import { anyCovers, covers } from '../reading/terms';
import {
  hasCapital,
  isAbbreviation,
  isCoined,
  isContent,
  isOrdinary,
  phraseBefore,
  runsOn,
  spanOf,
} from '../reading/words';
import { EARNING_VERBS } from '../vocabulary/credentials';
import { isIn } from '../vocabulary/isIn';
import {
  ORGANISATION_WORDS,
  PRODUCT_MAKERS,
  WORKING_CIRCUMSTANCES,
} from '../vocabulary/organisations';
import { isRoleNoun } from '../vocabulary/roles';
import type { Doubt, Knowledge } from './check';

interface Name extends NameRun {
  use: NameUse;
}

interface Scene {
  words: readonly Word[];
  /** False in Title Case and in German, where a capital does not mark a name. */
  capitalsTell: boolean;
  known: Knowledge;
}

type Ruling = Doubt['kind'] | undefined;

function standsAlone({ words }: Scene, name: NameRun): boolean {
  const next = words[name.first + name.words.length];
  return !(runsOn(next) && isContent(next));
}

/** A name in a list is used as the one before it is: `at Contoso and Fabrikam`, `SQL and Looker`. */
function namesIn(scene: Scene): Name[] {
  const names: Name[] = [];
  for (const run of readNameRuns(scene.words)) {
    const previous = names.at(-1);
    const skipped = previous ? run.first - previous.first - previous.words.length : -1;
    const followsAnd =
      skipped === 1 && /^(?:and|or|then)$/.test(scene.words[run.first - 1]?.key ?? '');
    let use = nameUseOf(scene.words, run);
    if (previous && use === 'unclear' && hasCapital(run.words[0])) {
      if (
        (followsAnd || skipped === 0) &&
        (previous.use === 'tool' || anyCovers(scene.known.tools, previous.words))
      )
        use = 'tool';
      else if (followsAnd) use = previous.use;
    }
    names.push({ ...run, use });
  }
  return names;
}

/** The name without the job title or department after it: `Contoso` of `Contoso Sales Manager`. */
function withoutTitle(name: readonly Word[]): readonly Word[] {
  const last = name.at(-1)?.key ?? '';
  if (!isRoleNoun(last) && !/^(?:team|department|unit|office)$/.test(last)) return name;
  return name.slice(0, name.length - phraseBefore(name, name.length, isOfficeWord).length);
}

function ruleOnOrganisation(name: Name, { known }: Scene): Ruling {
  const sources = name.use === 'employer' ? known.employers : known.organisations;
  const proper = name.words.length > 1 ? withoutTitle(name.words) : name.words;
  if (anyCovers(sources, proper) || proper.length === 0) return undefined;
  const isJobTitle =
    proper.length < name.words.length &&
    name.use !== 'employer' &&
    proper.slice(0, -1).every(isOfficeWord);
  if (isJobTitle && isIn(ORGANISATION_WORDS, proper.at(-1))) return undefined;
  if (isDesignated(proper))
    return name.use !== 'employer' && isQuoted(proper, known) ? undefined : 'employer';
  const isDepartment = proper.every((word) => isOfficeWord(word) || isIn(ORGANISATION_WORDS, word));
  return isDepartment && !proper.every(({ key }) => isRoleNoun(key)) ? undefined : 'employer';
}

/** Whether the user has written these very words, in this order. */
function isQuoted(phrase: readonly Word[], known: Knowledge): boolean {
  return known.sentences.some((words) =>
    words.some((_, from) => phrase.every((word, step) => words[from + step]?.stem === word.stem)),
  );
}

function ruleOnLowerCase(name: Name, scene: Scene): Ruling {
  const [word] = name.words;
  if (!word || isOfficeWord(word) || isIn(WORKING_CIRCUMSTANCES, word)) return undefined;
  const isKnown = scene.known.hasStem(word.stem);
  if (name.use === 'employer') {
    if (isKnown)
      return anyCovers(scene.known.tools, [word]) && !anyCovers(scene.known.employers, [word])
        ? 'employer'
        : undefined;
    const isFormer = scene.words[name.first - 1]?.key === 'ex';
    const isBare = standsAlone(scene, name) && !word.key.endsWith('s');
    return isFormer || isBare || !isOrdinary(word) ? 'employer' : undefined;
  }
  if (isKnown || isOrdinary(word) || !scene.capitalsTell) return undefined;
  if (name.use === 'organisation') return 'employer';
  return name.use === 'partner' && !covers(scene.known.posting.all, [word])
    ? 'employer'
    : undefined;
}

function ruleOnOtherName(name: Name, scene: Scene): Ruling {
  const { known, words } = scene;
  const [first, ...product] = name.words;
  if (anyCovers(known.passages, name.words)) return undefined;
  if (isIn(PRODUCT_MAKERS, first) && product.length > 0 && anyCovers(known.passages, product))
    return undefined;
  const isEarned = words
    .slice(Math.max(0, name.first - 2), name.first)
    .some((word) => isIn(EARNING_VERBS, word));
  const unknown = name.words.filter(
    (word) => !isOfficeWord(word) && !anyCovers(known.passages, [word]),
  );
  if (isEarned && scene.capitalsTell && standsAlone(scene, name)) return 'qualification';
  if (unknown.length === 0) return undefined;
  if (covers(known.posting.employer, unknown)) return 'employer';

  const isProper = unknown.some(isCoined);
  if (!scene.capitalsTell && !(isProper && isEnglish(words))) return undefined;
  if (name.use === 'tool' || covers(known.posting.all, unknown)) return 'skill';
  if (name.use === 'partner' || (name.first === 0 && name.use === 'unclear')) return 'employer';
  const isJargon = name.use === 'modifier' && unknown.every(isAbbreviation);
  return isProper && !isJargon ? 'employer' : 'skill';
}

function ruleOn(name: Name, scene: Scene): Ruling {
  const isTarget = covers(scene.known.posting.employer, withoutTitle(name.words));
  if (isTarget && isWishedFor(scene.words, name.first)) return undefined;
  if (!hasCapital(name.words[0])) return ruleOnLowerCase(name, scene);
  const isOrganisation = name.use === 'employer' || name.use === 'organisation';
  return isOrganisation ? ruleOnOrganisation(name, scene) : ruleOnOtherName(name, scene);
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
  return namesIn(scene).flatMap((name) => {
    const kind = name.words.every(isAward) ? undefined : ruleOn(name, scene);
    return kind ? [{ kind, ...spanOf(name.words) }] : [];
  });
}
