import { appendToList } from '@/utils/multimap';
import type { Term } from '../keywords';
import { wordSet } from '../stopWords';
import { splitCompound } from './compounds';
import vocabularyLines from './vocabulary.json';

/** One entry of the vocabulary, whose source is in dev/assets/vocabulary. */
export interface Concept {
  /** Phrases that mean the concept: synonyms, acronyms and translations. */
  names: Phrase[];
  /** Phrases that show it without naming it: tools, licences, job titles and deeds. */
  examples: Phrase[];
}

/** A word or a sequence of words that the vocabulary knows. There is one object per phrase. */
export interface Phrase {
  stems: string[];
  /** Set for an acronym that is also a word, such as REST. It matches only in capitals. */
  needsCapitals: boolean;
  nameOf: Concept[];
  exampleOf: Concept[];
}

export interface PhraseMatch<Word extends Term> {
  phrase: Phrase;
  words: Word[];
  /** The phrase is only a part of the word, as "Buchhaltung" is of "Lohnbuchhaltung". */
  isCompoundPart: boolean;
}

/** Ignored inside a phrase, so that "led the team" is "lead team". */
const IGNORED_WORDS = wordSet(`
  a an the and of to for with as my our their your own
  der die das den dem des ein eine einer eines von und im mit zu zur zum fur
  le la les un une de du d l et en au aux el los las del una y al con`);

/** Returns false for the articles, prepositions and small numbers that a phrase skips. */
export function isPhraseWord({ key, isKeyword }: Term): boolean {
  return isKeyword || !(IGNORED_WORDS.has(key) || Number(key) > 0);
}

/** A line is `names>examples`. A phrase is its stems, and ends in `!` if it needs capitals. */
function parseVocabulary(): Map<string, Phrase[]> {
  const phrasesByText = new Map<string, Phrase>();
  const phrasesByFirstStem = new Map<string, Phrase[]>();

  const internPhrase = (text: string): Phrase => {
    let phrase = phrasesByText.get(text);
    if (!phrase) {
      const stems = text.replace('!', '').split(' ');
      phrase = { stems, needsCapitals: text.endsWith('!'), nameOf: [], exampleOf: [] };
      phrasesByText.set(text, phrase);
      appendToList(phrasesByFirstStem, stems[0] ?? '', phrase);
    }
    return phrase;
  };

  for (const line of vocabularyLines) {
    const [names = [], examples = []] = line
      .split('>')
      .map((list) => list.split(',').map(internPhrase));
    const concept = { names, examples };
    for (const name of names) name.nameOf.push(concept);
    for (const example of examples) example.exampleOf.push(concept);
  }
  return phrasesByFirstStem;
}

// Parsed on first use, so that screens without a fit result do not pay for it.
let vocabulary: Map<string, Phrase[]> | undefined;
const NO_PHRASES: readonly Phrase[] = [];

function listPhrasesStartingWith(stem: string): readonly Phrase[] {
  vocabulary ??= parseVocabulary();
  return vocabulary.get(stem) ?? NO_PHRASES;
}

function matchesPhraseAt(
  { stems, needsCapitals }: Phrase,
  words: readonly Term[],
  index: number,
): boolean {
  const first = words[index];
  if (!first || (needsCapitals && !/^[^a-z]+s?$/.test(first.text))) return false;
  if (stems.length === 1) return first.isKeyword || needsCapitals;
  return stems.every((stem, offset) => words[index + offset]?.stem === stem);
}

/** Finds every phrase of the vocabulary in `allWords`. Matches may overlap. */
export function findPhrases<Word extends Term>(allWords: readonly Word[]): PhraseMatch<Word>[] {
  const words = allWords.filter(isPhraseWord);
  const matches: PhraseMatch<Word>[] = [];
  words.forEach((word, index) => {
    for (const phrase of listPhrasesStartingWith(word.stem)) {
      if (!matchesPhraseAt(phrase, words, index)) continue;
      const matchedWords = words.slice(index, index + phrase.stems.length);
      matches.push({ phrase, words: matchedWords, isCompoundPart: false });
    }
    for (const part of splitCompound(word)) {
      const phrase = listPhrasesStartingWith(part).find(({ stems }) => stems.length === 1);
      if (phrase && !phrase.needsCapitals)
        matches.push({ phrase, words: [word], isCompoundPart: true });
    }
  });
  return matches;
}
