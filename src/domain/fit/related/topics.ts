import { memoizeByIdentity, memoizeByText } from '@/utils/memoize';
import { isIncidentalUse } from '../everydayWords';
import { BROAD_WORDS, isSpecificWord } from '../generalWords';
import { parseWords, type Word } from '../keywords';
import { findDemands } from '../requirementDemands';
import { wordSet } from '../stopWords';
import { listInitialisms, parseAcronym } from './acronyms';
import { splitCompound } from './compounds';
import { findPhrases, type Phrase, type PhraseMatch } from './concepts';
import type { Feature } from './evidenceIndex';

/** One thing that a requirement mentions: a keyword, or a phrase of the vocabulary. */
export interface Topic {
  words: Word[];
  /** Its share of the requirement's meaning. An ordinary keyword has 1. */
  weight: number;
  /** How well each feature of an item shows the topic, from 0 to 1. */
  strengths: Map<Feature, number>;
}

export const STRENGTHS = {
  sameWord: 1,
  synonym: 0.9,
  example: 0.75,
  synonymOfExample: 0.65,
  compoundPart: 0.6,
  similarProduct: 0.55,
  broaderConcept: 0.45,
  exampleOfExample: 0.35,
} as const;

const WEIGHTS = { phrase: 1.5, specific: 1, broad: 0.5, general: 0.2 } as const;
/** Scales a word inside a known phrase: "life" alone says little about "basic life support". */
const PHRASE_WORD_FACTOR = 0.4;
const COMPOUND_PART_FACTOR = 0.8;

/** Where a qualification is asked for, these state its level, which is compared separately. */
const LEVEL_WORDS = wordSet(`
  associate bachelor college diploma doctorate educated ged graduate graduation honour honor master
  postgraduate program programme school undergraduate university
  abschluss ausbildung berufsausbildung hochschulabschluss hochschulstudium studium
  bac diplome ecole formation superieure grado licenciatura titulacion universitaria universitario`);

function raiseStrength(strengths: Map<Feature, number>, feature: Feature, strength: number): void {
  if (strength > (strengths.get(feature) ?? 0)) strengths.set(feature, strength);
}

/** Returns the phrases that show what `phrase` names, following examples two levels deep. */
const expandPhrase = memoizeByIdentity((phrase: Phrase) => {
  const strengths = new Map<Feature, number>([[phrase, STRENGTHS.sameWord]]);
  const addPhrases = (phrases: readonly Phrase[], strength: number): void =>
    phrases.forEach((each) => raiseStrength(strengths, each, strength));
  for (const { names, examples } of phrase.nameOf) {
    addPhrases(names, STRENGTHS.synonym);
    addPhrases(examples, STRENGTHS.example);
    for (const narrower of examples.flatMap(({ nameOf }) => nameOf)) {
      addPhrases(narrower.names, STRENGTHS.synonymOfExample);
      addPhrases(narrower.examples, STRENGTHS.exampleOfExample);
    }
  }
  // "Food hygiene" may show "allergens", though less surely than the reverse.
  for (const { names } of phrase.exampleOf)
    addPhrases(names, STRENGTHS.broaderConcept / Math.sqrt(phrase.exampleOf.length));
  return strengths;
});

function getWordWeight(word: Word, namesConcept: boolean): number {
  if (!isSpecificWord(word)) return namesConcept ? WEIGHTS.broad : WEIGHTS.general;
  return BROAD_WORDS.has(word.key) ? WEIGHTS.broad : WEIGHTS.specific;
}

function createWordTopic(
  word: Word,
  matches: readonly PhraseMatch<Word>[],
  acceptsSimilar: boolean,
): Topic {
  const strengths = new Map<Feature, number>([[word.stem, STRENGTHS.sameWord]]);
  const acronym = parseAcronym(word);
  if (acronym && matches.length === 0) strengths.set(`initials:${acronym}`, STRENGTHS.example);
  for (const part of splitCompound(word)) raiseStrength(strengths, part, STRENGTHS.compoundPart);
  for (const { phrase, isCompoundPart } of matches) {
    const factor = isCompoundPart ? COMPOUND_PART_FACTOR : 1;
    expandPhrase(phrase).forEach((strength, feature) =>
      raiseStrength(strengths, feature, strength * factor),
    );
    const isProduct = phrase.nameOf.length === 0 && word.text !== word.text.toLowerCase();
    if (!acceptsSimilar || !isProduct || isCompoundPart) continue;
    for (const sibling of phrase.exampleOf.flatMap(({ examples }) => examples)) {
      raiseStrength(strengths, sibling, STRENGTHS.similarProduct);
    }
  }
  const namesConcept = matches.some(({ phrase }) => phrase.nameOf.length > 0);
  return { words: [word], weight: getWordWeight(word, namesConcept), strengths };
}

/** Splits a requirement into its topics. A word that only looks like a tool's name is none. */
export const extractTopics = memoizeByText((requirement): readonly Topic[] => {
  const { acceptsSimilar, asksForQualification } = findDemands(requirement);
  const words = parseWords(requirement)
    .filter(
      (word, index, all) => !isSpecificWord(word) || !isIncidentalUse(requirement, all, index),
    )
    .filter(({ key }) => !asksForQualification || !LEVEL_WORDS.has(key));
  const matches = findPhrases(words);

  const phraseTopics = matches
    .filter((match) => match.words.length > 1)
    .map((match): Topic => ({
      words: match.words,
      weight: WEIGHTS.phrase,
      strengths: expandPhrase(match.phrase),
    }));

  const wordTopics = new Map<string, Topic>();
  for (const word of words) {
    const ownMatches = matches.filter(
      (match) => match.words.length === 1 && match.words[0] === word,
    );
    if (!word.isKeyword || wordTopics.has(word.stem)) continue;
    const topic = createWordTopic(word, ownMatches, acceptsSimilar);
    if (phraseTopics.some((phrase) => phrase.words.includes(word)))
      topic.weight *= PHRASE_WORD_FACTOR;
    wordTopics.set(word.stem, topic);
  }
  for (const { initials, words: longForm } of listInitialisms(words)) {
    for (const { stem } of longForm)
      wordTopics.get(stem)?.strengths.set(`acronym:${initials}`, STRENGTHS.example);
  }
  return [...phraseTopics, ...wordTopics.values()];
}, 5000);
