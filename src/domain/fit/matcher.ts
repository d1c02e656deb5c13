import type { Coverage } from '../../types/fit.types';
import { appendToList } from '../../utils/multimap';
import { isEverydayUse } from './everydayWords';
import { spellingsOf, standsAt, type Spelling } from './exactNames';
import { deduplicateWords, listKeywordTerms, parseWords, type Word } from './keywords';

/** The text of an evidence item, to match against. */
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

function buildIndex<Source extends Passage>(passages: readonly Source[]): Index<Source> {
  const index: Index<Source> = {
    passages,
    positionsByKeyword: new Map(),
    namesByFirstWord: new Map(),
    formByStem: new Map(),
  };
  passages.forEach((passage, position) => {
    for (const { text, key, stem } of listKeywordTerms(passage.text)) {
      if (!index.positionsByKeyword.has(key)) index.formByStem.set(stem, text);
      appendToList(index.positionsByKeyword, key, position);
    }
    for (const spelling of passage.isName ? spellingsOf(passage.text) : []) {
      appendToList(index.namesByFirstWord, spelling.keys[0] ?? '', { position, spelling });
    }
  });
  return index;
}

function classifyCoverage(sharedKeywords: number, hasExactName: boolean): Coverage {
  if (hasExactName || sharedKeywords >= 2) return 'covered';
  return sharedKeywords === 1 ? 'partial' : 'none';
}

/** Finds the skill and tool names that occur whole in `words`. */
function findExactNames(
  index: Index<unknown>,
  requirement: string,
  words: readonly Word[],
): { exactWords: Set<Word>; exactPositions: Set<number> } {
  const exactWords = new Set<Word>();
  const exactPositions = new Set<number>();
  words.forEach(({ key }, wordIndex) => {
    for (const { position, spelling } of index.namesByFirstWord.get(key) ?? []) {
      if (!standsAt(spelling, words, wordIndex)) continue;
      if (spelling.keys.length === 1 && isEverydayUse(requirement, words, wordIndex)) continue;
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

function isShared({ positionsByKeyword }: Index<unknown>, word: Word): boolean {
  return word.isKeyword && positionsByKeyword.has(word.key);
}

interface RuleResult extends ReturnType<typeof findExactNames> {
  coverage: Coverage;
  words: Word[];
  sharedWords: Word[];
}

function applyRule(index: Index<unknown>, requirement: string): RuleResult {
  const words = parseWords(requirement);
  const exactNames = findExactNames(index, requirement, words);
  const sharedWords = deduplicateWords(words.filter((word) => isShared(index, word)));
  const coverage = classifyCoverage(sharedWords.length, exactNames.exactWords.size > 0);
  return { ...exactNames, coverage, words, sharedWords };
}

function matchRequirement<Source>(index: Index<Source>, requirement: string): Match<Source> {
  const { coverage, words, sharedWords, exactWords, exactPositions } = applyRule(
    index,
    requirement,
  );
  const isMatched = (word: Word): boolean => exactWords.has(word) || isShared(index, word);

  return {
    requirement,
    coverage,
    hits: findHits(index, sharedWords, exactPositions),
    matchedWords: words.filter(isMatched),
    missingWords: deduplicateWords(words.filter((word) => word.isKeyword && !isMatched(word))).map(
      (word) => ({ ...word, otherForm: index.formByStem.get(word.stem) }),
    ),
  };
}

export interface Matcher<Source> {
  match: (requirement: string) => Match<Source>;
  /** Returns only the label, in time that does not grow with the number of passages. */
  getCoverage: (requirement: string) => Coverage;
}

/** The keyword rule. The passages are read once, however many requirements follow. */
export function createMatcher<Source extends Passage>(
  passages: readonly Source[],
): Matcher<Source> {
  const index = buildIndex(passages);
  return {
    match: (requirement) => matchRequirement(index, requirement),
    getCoverage: (requirement) => applyRule(index, requirement).coverage,
  };
}
