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
import { findBucket, listFeatures, prefixFeatures } from '../../models/features';
import type { Features } from '../../models/model';

interface Word {
  /** The folded text. All numbers, links and gender markers share one each. */
  key: string;
  /** Its capitalisation and its class in the vocabulary. */
  type: string;
  hasCapital: boolean;
  /** The features that it gives a token from which it is at each of `WINDOW_OFFSETS`. */
  windowFeatures: readonly Features[];
}

export interface Token extends Word {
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
const WINDOW_OFFSETS = [-2, -1, 0, 1, 2];
const TOKEN_COUNT_BUCKETS = [2, 3, 5, 8, 14];

const describeWord = memoizeByText((text): Word => {
  const [shape = 'symbol'] = SHAPES.find(([, pattern]) => pattern.test(text)) ?? [];
  const hasText = !SHAPES_WITHOUT_TEXT.includes(shape);
  const key = hasText ? fold(text).replace('’', "'") : `<${shape}>`;
  const hasCapital = hasText && text !== text.toLowerCase();
  const [wordClass] = WORD_CLASSES.find(([, isOfClass]) => isOfClass(key)) ?? [];
  const type = `${shape}:${wordClass ?? (hasCapital && isPlace(text) ? 'place' : '')}`;
  // `Years` in a name has nothing to learn from `years`.
  const spelling = hasCapital ? [`word=${key}`, `start=${key.slice(0, 4)}`] : [key];
  const ownFeatures = [type, `${shape}=${key.slice(-3)}`, ...spelling];
  return {
    key,
    type,
    hasCapital,
    windowFeatures: WINDOW_OFFSETS.map((offset) =>
      prefixFeatures(String(offset), offset === 0 ? ownFeatures : [key, type]),
    ),
  };
});

export function splitTokens(line: string): Token[] {
  return Array.from(line.matchAll(TOKEN), ({ 0: text, index }) => {
    const { key, type, hasCapital, windowFeatures } = describeWord(text);
    return { key, type, hasCapital, windowFeatures, start: index, end: index + text.length };
  });
}

/** Returns the keys of the tokens from `start` up to `end`. */
export function joinKeys(tokens: readonly Token[], start: number, end: number): string {
  return tokens
    .slice(Math.max(start, 0), Math.max(end, 0))
    .map(({ key }) => key)
    .join(' ');
}

const MAX_RUN_LENGTH = 6;

/** The words around a run of capitalised words say what all of it is. */
function listRunFeatures(tokens: readonly Token[], index: number): string[] {
  let start = index;
  let end = index + 1;
  const followsSpace = (other: number): boolean => tokens[other]?.start !== tokens[other - 1]?.end;
  while (index - start < MAX_RUN_LENGTH && tokens[start - 1]?.hasCapital && followsSpace(start))
    start -= 1;
  while (end - index < MAX_RUN_LENGTH && tokens[end]?.hasCapital && followsSpace(end)) end += 1;
  return listFeatures({
    before: joinKeys(tokens, start - 1, start),
    before2: joinKeys(tokens, start - 2, start),
    before3: tokens[start - 3]?.key,
    after: joinKeys(tokens, end, end + 1),
    after2: joinKeys(tokens, end, end + 2),
    lastType: tokens[end - 1]?.type,
    last: tokens[end - 1]?.key,
    run: end - start,
  });
}

/** Returns the features of each of a line's tokens. */
export function listTokenFeatures(tokens: readonly Token[]): Features[] {
  const boundary = describeWord('');
  const tokenCount = `tokens=${findBucket(tokens.length, TOKEN_COUNT_BUCKETS)}`;
  return tokens.map(({ start, end, type, hasCapital }, index) => {
    const features = [tokenCount];
    WINDOW_OFFSETS.forEach((offset, windowIndex) =>
      features.push(...((tokens[index + offset] ?? boundary).windowFeatures[windowIndex] ?? [])),
    );
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    if (hasCapital && previous?.end === start) features.push(`attachedTo=${previous.type}`);
    if (next?.hasCapital && next.start === end) features.push(`attached=${type}`);
    if (hasCapital || type.includes('job')) features.push(...listRunFeatures(tokens, index));
    return features;
  });
}
