import { readCredentials } from '../reading/credentialMentions';
import { readDegrees } from '../reading/degreeMentions';
import { isOfficeWord, readNameRuns } from '../reading/nameRuns';
import type { NameRun } from '../reading/nameRuns';
import { isWishedFor, nameUseOf } from '../reading/nameUse';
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
import { isIn } from '../vocabulary/isIn';
import { PRODUCT_MAKERS } from '../vocabulary/organisations';
import type { Doubt, Knowledge } from './check';
import { readsAsCourse } from './courseNames';
import { isNewOrganisation, withoutTitle } from './organisations';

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

function ruleOnLowerCase(name: Name, { words, known, capitalsTell }: Scene): Ruling {
  const [word] = name.words;
  if (!word || isOfficeWord(word)) return undefined;
  const isNew = !known.hasStem(word.stem);
  if (name.use === 'employer') {
    const isName = isCoined(word) || (isNew && words[name.first - 1]?.key === 'ex');
    return isName && !anyCovers(known.employers, [word]) ? 'employer' : undefined;
  }
  if (!isNew || !capitalsTell) return undefined;
  if (name.use === 'organisation') return isCoined(word) ? 'employer' : undefined;
  const isFirm = name.use === 'partner' && !isOrdinary(word) && !covers(known.posting.all, [word]);
  return isFirm ? 'employer' : undefined;
}

function ruleOnOtherName(name: Name, scene: Scene): Ruling {
  const { known, words } = scene;
  const [first, ...product] = name.words;
  if (anyCovers(known.passages, name.words)) return undefined;
  if (isIn(PRODUCT_MAKERS, first) && product.length > 0 && anyCovers(known.passages, product))
    return undefined;
  const unknown = name.words.filter(
    (word) => !isOfficeWord(word) && !anyCovers(known.passages, [word]),
  );
  if (readsAsCourse(words, name, known)) return 'qualification';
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
  if (name.use !== 'employer' && name.use !== 'organisation') return ruleOnOtherName(name, scene);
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
  return namesIn(scene).flatMap((name) => {
    const kind = name.words.every(isAward) ? undefined : ruleOn(name, scene);
    return kind ? [{ kind, ...spanOf(name.words) }] : [];
  });
}
