import type { Coverage } from '../../types/fit.types';
import { spellingsOf, standsAt, type Spelling } from './exactNames';
import { distinctWords, keywordTermsOf, wordsOf, type Word } from './keywords';

/** A piece of text to match against: an evidence item, or a line of a CV. */
export interface Passage {
  text: string;
  /** The name of a skill or tool, which covers any requirement that it stands in. */
  isName?: boolean;
}

export interface Hit<Source> {
  passage: Source;
  /** The keywords that it shares with the requirement. */
  keys: readonly string[];
  isExact: boolean;
}

export interface MissingWord extends Word {
  /** A passage's other form of it, such as "Managed" for "managing". It never counts as a match. */
  otherForm?: string;
}

export interface Match<Source> {
  requirement: string;
  coverage: Coverage;
  /** The passage that shares most comes first; then an exact name; then the order given. */
  hits: Hit<Source>[];
  /** Each place in the requirement where a word matched. */
  matchedWords: Word[];
  /** The requirement's keywords that no passage has, each once. */
  missingWords: MissingWord[];
}

/** An inverted index. A `position` is an index into `passages`. */
interface Index<Source> {
  passages: readonly Source[];
  positionsByKeyword: Map<string, number[]>;
  namesByFirstWord: Map<string, { position: number; spelling: Spelling }[]>;
  formByStem: Map<string, string>;
}

function listUnder<Value>(lists: Map<string, Value[]>, key: string): Value[] {
  let list = lists.get(key);
  if (!list) lists.set(key, (list = []));
  return list;
}

function buildIndex<Source extends Passage>(passages: readonly Source[]): Index<Source> {
  const index: Index<Source> = {
    passages,
    positionsByKeyword: new Map(),
    namesByFirstWord: new Map(),
    formByStem: new Map(),
  };
  passages.forEach((passage, position) => {
    for (const { text, key, stem } of keywordTermsOf(passage.text)) {
      const positions = listUnder(index.positionsByKeyword, key);
      if (positions.length === 0) index.formByStem.set(stem, text);
      if (positions.at(-1) !== position) positions.push(position);
    }
    for (const spelling of passage.isName ? spellingsOf(passage.text) : []) {
      listUnder(index.namesByFirstWord, spelling.keys[0] ?? '').push({ position, spelling });
    }
  });
  return index;
}

function coverageOf(sharedKeywords: number, hasExactName: boolean): Coverage {
  if (hasExactName || sharedKeywords >= 2) return 'covered';
  return sharedKeywords === 1 ? 'partial' : 'none';
}

/** Finds the skill and tool names that occur whole in `words`. */
function findExactNames(
  index: Index<unknown>,
  words: readonly Word[],
): { exactWords: Set<Word>; exactPositions: Set<number> } {
  const exactWords = new Set<Word>();
  const exactPositions = new Set<number>();
  words.forEach(({ key }, wordIndex) => {
    for (const { position, spelling } of index.namesByFirstWord.get(key) ?? []) {
      if (!standsAt(spelling, words, wordIndex)) continue;
      exactPositions.add(position);
      for (const word of words.slice(wordIndex, wordIndex + spelling.keys.length))
        exactWords.add(word);
    }
  });
  return { exactWords, exactPositions };
}

/** Returns, by position, the keys of `sharedWords` that each passage contains. */
function getKeysByPosition(
  { passages, positionsByKeyword }: Index<unknown>,
  sharedWords: readonly Word[],
): (readonly string[])[] {
  const keysByPosition = new Array<readonly string[]>(passages.length).fill([]);
  for (const { key } of sharedWords) {
    // Passages with equal keys share one array, which avoids an allocation per match.
    const extendedKeysCache = new Map<readonly string[], readonly string[]>();
    for (const position of positionsByKeyword.get(key) ?? []) {
      const keys = keysByPosition[position] ?? [];
      let extendedKeys = extendedKeysCache.get(keys);
      if (!extendedKeys) {
        extendedKeys = [...keys, key];
        extendedKeysCache.set(keys, extendedKeys);
      }
      keysByPosition[position] = extendedKeys;
    }
  }
  return keysByPosition;
}

function findHits<Source>(
  index: Index<Source>,
  sharedWords: readonly Word[],
  exactPositions: ReadonlySet<number>,
): Hit<Source>[] {
  const keysByPosition = getKeysByPosition(index, sharedWords);
  const exactFlags = new Uint8Array(index.passages.length);
  for (const position of exactPositions) exactFlags[position] = 1;

  // A bucket sort: each shared keyword adds 2 to a hit's rank, and an exact name adds 1.
  const hitsByRank = Array.from({ length: 2 * sharedWords.length + 2 }, (): Hit<Source>[] => []);
  index.passages.forEach((passage, position) => {
    const keys = keysByPosition[position] ?? [];
    const isExact = exactFlags[position] === 1;
    const rank = 2 * keys.length + (isExact ? 1 : 0);
    if (rank > 0) hitsByRank[rank]?.push({ passage, keys, isExact });
  });
  return hitsByRank.reduceRight((hits, bucket) => hits.concat(bucket));
}

function matchRequirement<Source>(index: Index<Source>, requirement: string): Match<Source> {
  const words = wordsOf(requirement);
  const { exactWords, exactPositions } = findExactNames(index, words);
  const isShared = (word: Word): boolean =>
    word.isKeyword && index.positionsByKeyword.has(word.key);
  const isMatched = (word: Word): boolean => exactWords.has(word) || isShared(word);
  const sharedWords = distinctWords(words.filter(isShared));

  return {
    requirement,
    coverage: coverageOf(sharedWords.length, exactWords.size > 0),
    hits: findHits(index, sharedWords, exactPositions),
    matchedWords: words.filter(isMatched),
    missingWords: distinctWords(words.filter((word) => word.isKeyword && !isMatched(word))).map(
      (word) => ({ ...word, otherForm: index.formByStem.get(word.stem) }),
    ),
  };
}

/** The keyword rule. The passages are read once, however many requirements follow. */
export function createMatcher<Source extends Passage>(
  passages: readonly Source[],
): (requirement: string) => Match<Source> {
  const index = buildIndex(passages);
  return (requirement) => matchRequirement(index, requirement);
}
