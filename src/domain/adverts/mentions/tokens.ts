import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { readLines, type Line } from '../../postings/lines';
import { splitSentences } from '../../postings/splitting';
import { CACHE_SIZE } from '../candidates';
import { GENDER_MARKER } from '../text/phrases';
import { joinSplitNames, separateFusedWords } from './fusedWords';

/** A word, a gender marker or a punctuation mark. */
export interface Token {
  text: string;
  folded: string;
  /** The offset in its sentence. */
  start: number;
  isWord: boolean;
  hasCapital: boolean;
}

export interface Sentence {
  text: string;
  tokens: Token[];
}

/** German capitalises every noun. French and Spanish put a title's noun before its modifiers. */
export type Grammar = 'english' | 'german' | 'romance';

export interface Prose {
  sentences: Sentence[];
  grammar: Grammar;
}

export const ADDRESS = /(?:https?:\/\/|www\.|@)\S+/g;

/** On a job board, this names the board. */
const COPYRIGHT_NOTICE = /©|^copyright|all rights reserved/i;

/** The letters of the Latin script, and the digits. */
const LETTER = String.raw`[\wÀ-ÖØ-öø-ž]`;
const WORD_START = new RegExp(String.raw`^\.?${LETTER}`);
const TOKEN = new RegExp(
  [
    String.raw`\(?(?:${GENDER_MARKER.source})\)?`,
    // An elided article, as in `d'Aubry`, and a possessive.
    String.raw`(?:[ld]|qu)['’]|['’]s\b`,
    String.raw`(?:st|[js]r|co|corp|inc|ltd)\.(?!\w)|[a-z]\.(?= )`,
    // `R&D`, `.NET`, `C++` and `chef(fe)` are one word each.
    String.raw`(?:\.(?=net\b))?${LETTER}+(?:(?:[.&+/*·-]|:(?=in\b)|['’](?!s\b))${LETTER}+|\((?:[a-zè]{0,4}e|a|in)\)| \((?:t?rice|[fns]?e|euse)\))*[+#]*`,
    String.raw`[^\s®™*]`,
  ].join('|'),
  'gi',
);

const CONJUNCTIONS: Record<Grammar, RegExp> = {
  english: / and /g,
  german: / und /g,
  romance: / (?:et|y) /g,
};

function detectGrammar(text: string): Grammar {
  const countConjunctions = (grammar: Grammar): number =>
    text.match(CONJUNCTIONS[grammar])?.length ?? 0;
  return (['german', 'romance'] as const).reduce<Grammar>(
    (best, grammar) => (countConjunctions(grammar) > countConjunctions(best) ? grammar : best),
    'english',
  );
}

const describeWord = memoizeByText((text) => ({
  folded: fold(text).replace('’', "'"),
  isWord: WORD_START.test(text),
  hasCapital: text !== text.toLowerCase(),
}));

function tokenizeSentence(sentence: string): Sentence {
  const tokens = [...sentence.matchAll(TOKEN)].map(({ 0: text, index }) => {
    const { folded, isWord, hasCapital } = describeWord(text);
    return { text, folded, start: index, isWord, hasCapital };
  });
  return { text: sentence, tokens };
}

const parseLine = memoizeByText(
  (line) =>
    separateFusedWords(line.replace(ADDRESS, '@')).flatMap(splitSentences).map(tokenizeSentence),
  CACHE_SIZE,
);

export function parseProse(text: string): Prose {
  // `readLines` takes a leading `©` for a bullet, and removes it.
  const notices = text.match(/©.*/g)?.join('\n') ?? '';
  const isNotice = (line: Line): boolean =>
    COPYRIGHT_NOTICE.test(line.text) || (line.isBullet && notices.includes(line.text));
  const lines = readLines(text)
    .filter((line) => !isNotice(line))
    .map((line) => line.text);
  return {
    sentences: joinSplitNames(lines, text).flatMap(parseLine),
    grammar: detectGrammar(text),
  };
}
