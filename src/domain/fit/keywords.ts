import { deduplicateItems } from '../../utils/arrays';
import { memoizeByText } from '../../utils/memoize';
import { fold } from '../../utils/text';
import { singular } from './singular';
import { getStem } from './stem';
import { isStopWord, PAIRS, type Pair } from './stopWords';
import { simplified, WORD } from './wordShapes';

/** A word, wherever it stands. */
export interface Term {
  text: string;
  /** What it compares by: no case, accent, possessive or plural. */
  key: string;
  /** What "managed" and "managing" have in common. It serves advice, and never a label. */
  stem: string;
  isKeyword: boolean;
}

/** A word as it was typed, from `start` in its text. */
export interface Word extends Term {
  start: number;
}

/** Keywords only with their capitals. Without them they are ordinary words, or just letters. */
const CAPITALISED = /^(?:C|R|G[Oo]|IT|ALS)(?:'s)?$/;

/** Possessives, and marks that writers put in or leave out: Node.js and NodeJS, CI/CD and CI-CD. */
const NOT_COMPARED = /'(?:s|d|m|ll|re|ve)?|(?!^)[ .,\u00ad-]|\/(?=..)/g;

// A career uses a few thousand distinct words many times over.
const parseTerm = memoizeByText((text): Term & { pair?: Pair } => {
  const folded = /\W/.test(text) ? fold(text).replace(NOT_COMPARED, '') : text.toLowerCase();
  const key = singular(folded);
  return {
    text,
    key,
    stem: getStem(key),
    isKeyword: !isStopWord(folded) || CAPITALISED.test(text),
    pair: PAIRS.get(key),
  };
});

function splitTerms(simpleText: string): Term[] {
  const terms = simpleText.match(WORD)?.map(parseTerm) ?? [];
  terms.forEach((term, at) => {
    const next = term.pair && terms[at + 1];
    if (!term.pair || next?.key !== term.pair.next) return;
    const isKeyword = term.pair.areKeywords;
    terms.splice(at, 2, { ...term, isKeyword }, { ...next, isKeyword });
  });
  return terms;
}

/** Like `parseWords`, without offsets. Cached, as an edit to the evidence changes only one text. */
export const listTerms = memoizeByText(
  (text): readonly Term[] => splitTerms(simplified(text)),
  20_000,
);

/** Each use of a keyword in the text. */
export function listKeywordTerms(text: string): Term[] {
  return listTerms(text).filter(({ isKeyword }) => isKeyword);
}

/** The distinct keywords of a text, in the form that they compare by. */
export function listKeywords(text: string): string[] {
  return [...new Set(listKeywordTerms(text).map(({ key }) => key))];
}

/** Every word of the text, stop words too, in order. */
export function parseWords(text: string): Word[] {
  const simpleText = simplified(text);
  let end = 0;
  return splitTerms(simpleText).map(({ text: simple, key, stem, isKeyword }) => {
    const start = simpleText.indexOf(simple, end);
    end = start + simple.length;
    return { text: text.slice(start, end), key, stem, isKeyword, start };
  });
}

export function needsCapitals(key: string): boolean {
  return CAPITALISED.test(key.toUpperCase());
}

/** The first use of each word. */
export function deduplicateWords(words: readonly Word[]): Word[] {
  return deduplicateItems(words, ({ key }) => key);
}
