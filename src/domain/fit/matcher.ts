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
  keys: string[];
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

interface Entry<Source> {
  passage: Source;
  position: number;
}

interface Index<Source> {
  byKeyword: Map<string, Entry<Source>[]>;
  byFirstWord: Map<string, { entry: Entry<Source>; spelling: Spelling }[]>;
  formByStem: Map<string, string>;
}

function listUnder<Value>(lists: Map<string, Value[]>, key: string): Value[] {
  let list = lists.get(key);
  if (!list) lists.set(key, (list = []));
  return list;
}

function indexOf<Source extends Passage>(passages: readonly Source[]): Index<Source> {
  const index: Index<Source> = {
    byKeyword: new Map(),
    byFirstWord: new Map(),
    formByStem: new Map(),
  };
  passages.forEach((passage, position) => {
    const entry = { passage, position };
    for (const { text, key, stem } of keywordTermsOf(passage.text)) {
      const entries = listUnder(index.byKeyword, key);
      if (entries.length === 0) index.formByStem.set(stem, text);
      if (entries.at(-1) !== entry) entries.push(entry);
    }
    for (const spelling of passage.isName ? spellingsOf(passage.text) : []) {
      listUnder(index.byFirstWord, spelling.keys[0] ?? '').push({ entry, spelling });
    }
  });
  return index;
}

function coverageOf(sharedKeywords: number, hasExactName: boolean): Coverage {
  if (hasExactName || sharedKeywords >= 2) return 'covered';
  return sharedKeywords === 1 ? 'partial' : 'none';
}

function match<Source>(index: Index<Source>, requirement: string): Match<Source> {
  const words = wordsOf(requirement);
  const hits = new Map<number, Hit<Source> & Entry<Source>>();
  const hitFor = ({ passage, position }: Entry<Source>): Hit<Source> => {
    const hit = hits.get(position) ?? { passage, position, keys: [], isExact: false };
    hits.set(position, hit);
    return hit;
  };

  const named = new Set<Word>();
  words.forEach(({ key }, at) => {
    for (const { entry, spelling } of index.byFirstWord.get(key) ?? []) {
      if (!standsAt(spelling, words, at)) continue;
      hitFor(entry).isExact = true;
      for (const word of words.slice(at, at + spelling.keys.length)) named.add(word);
    }
  });

  const isShared = (word: Word): boolean => word.isKeyword && index.byKeyword.has(word.key);
  const isMatched = (word: Word): boolean => named.has(word) || isShared(word);
  const shared = distinctWords(words.filter(isShared));
  for (const { key } of shared) {
    for (const entry of index.byKeyword.get(key) ?? []) hitFor(entry).keys.push(key);
  }

  return {
    requirement,
    coverage: coverageOf(shared.length, named.size > 0),
    hits: [...hits.values()].sort(
      (first, second) =>
        second.keys.length - first.keys.length ||
        Number(second.isExact) - Number(first.isExact) ||
        first.position - second.position,
    ),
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
  const index = indexOf(passages);
  return (requirement) => match(index, requirement);
}
