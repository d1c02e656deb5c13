import { memoizeByText } from '@/utils/memoize';
import { namesJob } from '../../importing/career/cv/vocabulary';
import { NON_TITLE_NOUN } from '../vocabulary/titles';

function isTitleNoun(word: string): boolean {
  // The last part of a compound decides: `IT-Berater`, but not `Lead-Generierung`.
  const noun = word.replace(/^.+-(?=.{6})/, '');
  return namesJob(noun) && !NON_TITLE_NOUN.test(noun.toLowerCase());
}

/** Returns the singular of `word` if it is the noun of a known job title, else an empty string. */
export const findTitleNoun = memoizeByText((word) => {
  const forms = [word, word.replace(/s$/i, ''), word.replace(/(?:e[ns]|in)$/i, '')];
  return [...new Set(forms)].find(isTitleNoun) ?? '';
});
