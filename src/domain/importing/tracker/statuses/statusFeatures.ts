import { toPlainWords } from '../plainWords';
import { recogniseStatus } from '../statusWords';
import { parseStatusClauses, removeMiddle } from './statusClauses';
import { getStatusCode } from './statusCodes';

const NGRAM_LENGTHS = [3, 4];
const FEATURES_PER_SYMBOL = 10;
const REPEATED_LETTER = /([a-z])\1+/g;
/** Emoji, and the characters of scripts in which one or two make a word. */
const SYMBOL = /[\u21a9-\u2bff\u3040-\ud7af]|[\ud83c-\ud83e][\udc00-\udfff]/g;

function listLetterNgrams(word: string): string[] {
  const padded = `<${word}>`;
  return NGRAM_LENGTHS.flatMap((length) =>
    Array.from({ length: padded.length - length + 1 }, (_, index) =>
      padded.slice(index, index + length),
    ),
  );
}

/** One feature would weigh too little beside the many of a word. */
function listSymbolFeatures(symbol: string): string[] {
  return Array.from({ length: FEATURES_PER_SYMBOL }, (_, index) => `${symbol}${index}`);
}

export function listWordingFeatures(phrase: string): string[] {
  const text = removeMiddle(phrase);
  const words =
    toPlainWords(text)
      .replace(REPEATED_LETTER, '$1')
      .match(/[^\d ]+/g) ?? [];
  const features = new Set([
    ...words.map((word) => `<${word}>`),
    ...words.slice(1).map((word, index) => `${words[index]} ${word}`),
    ...words.flatMap(listLetterNgrams),
    ...(text.match(SYMBOL) ?? []).flatMap(listSymbolFeatures),
  ]);
  return [...features];
}

/** Lists the terms that the vocabulary finds in `phrase`, and the status that the rules give them. */
export function listRuleFeatures(phrase: string): string[] {
  const terms = new Set(parseStatusClauses(phrase).clauses.flat());
  const statusFields = recogniseStatus(phrase);
  return [
    `rules=${statusFields ? getStatusCode(statusFields) : 'none'}`,
    ...Array.from(terms, (term) => `term=${term}`),
  ];
}
