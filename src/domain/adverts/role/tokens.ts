import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { isPlace } from '../../importing/career/cv/places';
import { isFunctionWord } from '../../importing/career/words/functionWords';
import {
  DEPARTMENT_WORDS,
  LEGAL_FORMS,
  ORGANISATION_WORDS,
  RANK_WORDS,
  TITLE_WORDS,
} from '../../importing/career/words/roleWords';
import { SCHOOL_WORDS } from '../../importing/career/words/studyWords';
import { createMatcher, createWordTest } from '../../importing/career/words/wordTable';
import { mayContainKey } from '../../models/bloomFilter';
import lexicon from './lexicon.model.json';

export interface Word {
  /** The folded text. All numbers, links and gender markers share one each. */
  key: string;
  /** What the models see of it: its key, unless few employers use the word. */
  term: string;
  /** Its capitalisation, or its kind if it is no word. */
  shape: string;
  /** Its shape and its class in the vocabulary. */
  type: string;
  hasCapital: boolean;
}

export interface Token extends Word {
  text: string;
  start: number;
  end: number;
}

/** `(m/w/d)`, `H/F`, `(all genders)`. */
export const GENDER_MARKER =
  /\(?\b[mwfhdMWFH] ?[/|] ?[mwfhdxMWFH]\b(?: ?[/|] ?[mwfdxDX]\b)?\)?|\(all genders\)/;
/** The ending of `Bäcker:in`, `chef(fe)` and `técnico/a`. */
export const GENDER_ENDING = /[/:*·.]-?(?:in|as?|f?e|ne|t?rice|euse)\b|\((?:[a-zè]{0,4}e|a|in|E)\)/;
export const ADDRESS = /(?:https?:\/\/|www\.|@(?=\w))\S+/;

/** A capital starts a word even without a space, which copying can lose: `aSenior Baker`. */
const WORD = /[A-ZÀ-Þ]*[a-zß-\u1fff]+(?:[A-Z]+\b)?|[A-ZÀ-Þ]+|\d+|['’]s\b|[^\s®™]/;
const TOKEN = new RegExp(
  [ADDRESS, GENDER_MARKER, GENDER_ENDING, WORD].map(({ source }) => source).join('|'),
  'g',
);

const SHAPES = Object.entries({
  address: ADDRESS,
  marker: GENDER_MARKER,
  ending: GENDER_ENDING,
  number: /^\d/,
  lower: /^[a-zß-\u1fff]+$/,
  initial: /^[A-ZÀ-Þ]$/,
  acronym: /^[A-ZÀ-Þ]{2,4}$/,
  upper: /^[A-ZÀ-Þ]+$/,
  capital: /[A-ZÀ-Þ]/,
});
const SHAPES_WITHOUT_TEXT = ['address', 'marker', 'ending', 'number'];
export const isLegalWord = createWordTest(LEGAL_FORMS);
const isTitleWord = createWordTest(TITLE_WORDS);
const WORD_CLASSES = Object.entries({
  function: isFunctionWord,
  legal: isLegalWord,
  job: isTitleWord,
  organisation: createWordTest(ORGANISATION_WORDS),
  school: createMatcher(SCHOOL_WORDS),
  jobs: (word: string) => word.endsWith('s') && isTitleWord(word.slice(0, -1)),
  rank: createWordTest(RANK_WORDS),
  department: createWordTest(DEPARTMENT_WORDS),
});

export const describeWord = memoizeByText((text): Word => {
  const [shape = 'symbol'] = SHAPES.find(([, pattern]) => pattern.test(text)) ?? [];
  const hasText = !SHAPES_WITHOUT_TEXT.includes(shape);
  const key = hasText ? fold(text).replace('’', "'") : `<${shape}>`;
  const hasCapital = hasText && text !== text.toLowerCase();
  const [wordClass] = WORD_CLASSES.find(([, isOfClass]) => isOfClass(key)) ?? [];
  const isRare = hasText && key.length > 1 && !mayContainKey(lexicon.commonWords, key);
  const otherClass = isRare ? 'rare' : '';
  const type = `${shape}:${wordClass ?? (hasCapital && isPlace(text) ? 'place' : otherClass)}`;
  return { key, term: isRare ? '<rare>' : key, shape, type, hasCapital };
});

export function splitTokens(line: string): Token[] {
  let end = 0;
  return (line.match(TOKEN) ?? []).map((text) => {
    const { key, term, shape, type, hasCapital } = describeWord(text);
    const start = line.indexOf(text, end);
    end = start + text.length;
    return { text, key, term, shape, type, hasCapital, start, end };
  });
}

/** Returns an empty string outside the line. */
export function getTerm(tokens: readonly Token[], index: number): string {
  return getToken(tokens, index)?.term ?? '';
}

/** A negative index is looked up as a property name, which is many times slower. */
export function getToken(tokens: readonly Token[], index: number): Token | undefined {
  return index < 0 ? undefined : tokens[index];
}

/** Returns the terms of the tokens from `start` up to `end`. */
export function joinTerms(tokens: readonly Token[], start: number, end: number): string {
  return tokens
    .slice(Math.max(start, 0), Math.max(end, 0))
    .map(({ term }) => term)
    .join(' ');
}
