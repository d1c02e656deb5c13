import { isGenericWord } from '../reading/nameRuns';
import { isDesignated } from '../reading/nameUse';
import type { Word } from '../reading/sentences';
import { anyCovers, coversPhrase } from '../reading/terms';
import type { Terms } from '../reading/terms';
import { isPossessive, phraseBefore } from '../reading/words';
import { OFFICE_WORDS } from '../vocabulary/english';
import { isIn } from '../vocabulary/isIn';
import { ORGANISATION_WORDS } from '../vocabulary/organisations';
import { isRoleNoun, RANK_PREFIXES } from '../vocabulary/roles';
import type { Knowledge } from './check';

/**
 * Removes a trailing job title or department: `Contoso Sales Manager`, `Contoso’s Leeds Office`.
 */
export function stripJobTitle(name: readonly Word[]): readonly Word[] {
  const ownerLength = name.findIndex(isPossessive) + 1;
  const isOwnedPart = !name.slice(ownerLength).some((word) => isIn(ORGANISATION_WORDS, word));
  if (ownerLength > 0 && isOwnedPart) return name.slice(0, ownerLength);
  const last = name.at(-1)?.key ?? '';
  const endsWithTitle = isRoleNoun(last) || /^(?:team|staff|department|unit|office)$/.test(last);
  if (name.length === 1 || !endsWithTitle) return name;
  return name.slice(0, name.length - phraseBefore(name, name.length, isGenericWord).length);
}

/** A name may be shortened, but `Ely University` is not short for `Ely Metropolitan University`. */
function isSameOrganisation(source: Terms, name: readonly Word[]): boolean {
  if (!coversPhrase(source, name)) return false;
  const university = name.find(({ key }) => key === 'university');
  const stems = [...source.stems];
  const qualifier = university && stems[stems.indexOf(university.stem) - 1];
  return !qualifier || qualifier === 'the' || name.some(({ stem }) => qualifier.startsWith(stem));
}

/** Whether an evidence sentence contains the stems of `phrase` consecutively. */
export function isQuoted(phrase: readonly Word[], known: Knowledge): boolean {
  return known
    .findPassages(phrase.at(-1)?.stem ?? '')
    .some(({ words }) =>
      words.some((_, from) =>
        phrase.every((word, offset) => words[from + offset]?.stem === word.stem),
      ),
    );
}

function isDepartmentWord(word: Word, isSingleWord: boolean, known: Knowledge): boolean {
  if ([OFFICE_WORDS, ORGANISATION_WORDS, RANK_PREFIXES].some((list) => isIn(list, word)))
    return true;
  if (!isGenericWord(word)) return false;
  if (isSingleWord && (word.isAbbreviation || /(?:ing|ment|tion|ology|ics)$/.test(word.key)))
    return true;
  return known.hasStem(word.stem) && !(isSingleWord && anyCovers(known.tools, [word]));
}

/** Whether a name that is used as an organisation is none that the user has been part of. */
export function isNewOrganisation(
  words: readonly Word[],
  use: 'employer' | 'organisation',
  known: Knowledge,
): boolean {
  const name = stripJobTitle(words);
  const sources = use === 'employer' ? known.employers : known.organisations;
  if (name.length === 0 || sources.some((source) => isSameOrganisation(source, name))) return false;

  const isGeneric = name.every((word) => isDepartmentWord(word, name.length === 1, known));
  // `At Head Office` names a department, but `at Baker` only looks like a job title.
  if (!isDesignated(name)) return !isGeneric || name.every(({ key }) => isRoleNoun(key));
  const isJobTitle = isGeneric && name.length < words.length;
  return use === 'employer' || !(isJobTitle || isQuoted(name, known));
}
