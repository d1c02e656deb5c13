import {
  CREDENTIAL_FILLER,
  CREDENTIAL_NOUNS,
  HOLDER_WORDS,
  isSubject,
} from '../vocabulary/credentials';
import { isIn } from '../vocabulary/isIn';
import { monthNamed } from './dateMentions';
import type { Word } from './sentences';
import { hasCapital, isContent, phraseFrom, runsOn } from './words';

/** Whether a word can be part of what a degree or credential is in. */
export function isSubjectWord(word: Word): boolean {
  const isAside = [CREDENTIAL_FILLER, CREDENTIAL_NOUNS, HOLDER_WORDS].some((list) =>
    isIn(list, word),
  );
  return isContent(word) && !isAside && !monthNamed(word);
}

/** The subject that starts at `from`: its capitalised words, or else its first few nouns. */
export function subjectFrom(words: readonly Word[], from: number): Word[] {
  const isCapitalised = hasCapital(words[from]);
  return phraseFrom(words, from, (word, place) => {
    if (place === from) return isSubjectWord(word);
    if (!runsOn(word) && word.gap !== ' & ') return false;
    if (word.key === 'and') return endsOnSubject(words, place + 1);
    if (isCapitalised) return hasCapital(word) && isSubjectWord(word);
    const isVerb = /(?:ing|ed)$/.test(word.key) && !isSubject(word.key);
    return place - from < 3 && isSubjectWord(word) && !isVerb;
  });
}

/** Tells `Maths and Statistics` from `Maths and marketing experience`. */
function endsOnSubject(words: readonly Word[], from: number): boolean {
  const rest = phraseFrom(words, from, (word) => runsOn(word) && isContent(word));
  return rest.length <= 2 && isSubject(rest.at(-1)?.key ?? '');
}
