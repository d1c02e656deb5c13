import { appendToList } from '@/utils/multimap';
import { listTerms, type Term } from '../keywords';
import { wordSet } from '../stopWords';
import { splitCompound } from './compounds';
import { VOCABULARY } from './vocabulary';

/** One entry of the vocabulary. */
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
  a an the and of to in on for with at as my our their your own
  der die das den dem des ein eine einer eines von und im mit zu zur zum fur
  le la les un une de du d l et en au aux el los las del una y al con`);

const isSignificant = ({ text }: Term): boolean =>
  !IGNORED_WORDS.has(text.toLowerCase()) && !/^\d\d?$/.test(text);

function compileVocabulary(): Map<string, Phrase[]> {
  const phrasesByKey = new Map<string, Phrase>();
  const phrasesByFirstStem = new Map<string, Phrase[]>();

  const internPhrase = (text: string): Phrase => {
    const stems = listTerms(text)
      .filter(isSignificant)
      .map(({ stem }) => stem);
    const needsCapitals = text !== text.toLowerCase();
    const key = `${stems.join(' ')}${needsCapitals ? '!' : ''}`;
    let phrase = phrasesByKey.get(key);
    if (!phrase) {
      phrase = { stems, needsCapitals, nameOf: [], exampleOf: [] };
      phrasesByKey.set(key, phrase);
      appendToList(phrasesByFirstStem, stems[0] ?? '', phrase);
    }
    return phrase;
  };

  for (const entry of VOCABULARY.trim().split(/\n+(?=\S)/)) {
    const [names = [], examples = []] = entry
      .split('>')
      .map((list) => list.split(',').map(internPhrase));
    const concept = { names, examples };
    for (const name of names) name.nameOf.push(concept);
    for (const example of examples) example.exampleOf.push(concept);
  }
  return phrasesByFirstStem;
}

// Compiled on first use, so that screens without a fit result do not pay for it.
let compiledVocabulary: Map<string, Phrase[]> | undefined;

function listPhrasesStartingWith(stem: string): readonly Phrase[] {
  compiledVocabulary ??= compileVocabulary();
  return compiledVocabulary.get(stem) ?? [];
}

function startsAt(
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
  const words = allWords.filter((word) => word.isKeyword || isSignificant(word));
  const matches: PhraseMatch<Word>[] = [];
  words.forEach((word, index) => {
    for (const phrase of listPhrasesStartingWith(word.stem)) {
      if (!startsAt(phrase, words, index)) continue;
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
