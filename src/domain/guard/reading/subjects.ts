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

/** Whether `word` can be part of the subject of a degree or credential. */
export function isSubjectWord(word: Word): boolean {
  const isExcluded = [CREDENTIAL_FILLER, CREDENTIAL_NOUNS, HOLDER_WORDS].some((list) =>
    isIn(list, word),
  );
  // `first` is a function word, except in `first aid` and `first responder`.
  return (isContent(word) || word.key === 'first') && !isExcluded && !monthNamed(word);
}

/** Returns the subject that starts at index `from`: its capitalised words, or up to three nouns. */
export function readSubject(words: readonly Word[], from: number): Word[] {
  const isCapitalised = hasCapital(words[from]);
  return phraseFrom(words, from, (word, index) => {
    if (index === from) return isSubjectWord(word);
    if (!runsOn(word) && word.gap !== ' & ') return false;
    if (word.key === 'and' || (word.key === 'with' && hasCapital(words[index + 1])))
      return endsWithSubject(words, index + 1);
    if (isCapitalised) return hasCapital(word) && isSubjectWord(word);
    const isVerb = /(?:ing|ed)$/.test(word.key) && !isSubject(word.key);
    return index - from < 3 && isSubjectWord(word) && !isVerb;
  });
}

/** Tells `Maths and Statistics` from `Maths and marketing experience`. */
function endsWithSubject(words: readonly Word[], from: number): boolean {
  const rest = phraseFrom(words, from, (word) => runsOn(word) && isContent(word));
  return rest.length <= 2 && isSubject(rest.at(-1)?.key ?? '');
}
