import { fold } from '@/utils/text';
import { createWordSet } from './wordTable';

/** Articles, prepositions and conjunctions. */
export const FUNCTION_WORDS = {
  en: 'a an and as at by for from in of on or the to via with',
  de: 'als am an auf bei beim das dem den der des die eine einer eines fur im in mit oder sowie und von zu zum zur',
  fr: 'a au aux avec chez dans de des du en et la le les ou par pour sur un une',
  es: 'a al con de del el en la las los para por un una y',
  it: 'a con dei del della delle di e il in la per presso un una',
  nl: 'bij de een en het in met op van voor',
  pt: 'a com da das de dos e em na para por uma',
};

const ALL_FUNCTION_WORDS = createWordSet(FUNCTION_WORDS);

export function isFunctionWord(word: string): boolean {
  return ALL_FUNCTION_WORDS.has(fold(word));
}
