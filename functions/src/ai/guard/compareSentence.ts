import { hasApplicationCue } from '@/domain/letter/applicationCues';
import type { ComparedWord, Comparison } from './checks/check';
import { findDates } from './checks/checkDates';
import { findStatedWords, hasRelatedWord, parseText, selectSources } from './sources';
import type { ParsedText, Source } from './sources';
import {
  COURTESY_WORD,
  GENERIC_WORD,
  LANGUAGE_WORDS,
  type GuardLanguage,
} from './vocabulary/grammar';
import {
  AWARD_CLASSES,
  CREDENTIAL_WORD,
  DEGREE_WORD,
  OPTIONAL_NAME_PART,
} from './vocabulary/records';
import { isCapitalised, isEnglishWord, type Word } from './words';

export type ScopeContext = Omit<Comparison, keyof ParsedText | 'sources' | 'language'>;

/** Words that claim nothing, or whose claim `checkEmployers` or `checkQualifications` verifies. */
const NO_CLAIM_WORDS = [
  GENERIC_WORD,
  OPTIONAL_NAME_PART,
  DEGREE_WORD,
  CREDENTIAL_WORD,
  ...AWARD_CLASSES,
];

/** In detecting a sentence's language, its whole context counts as this many words. */
const CONTEXT_WEIGHT = 5;

/** A short sentence may have no telling word, so its context counts too, though for little. */
function detectLanguage(sentence: ParsedText, context: readonly ParsedText[]): GuardLanguage {
  const contextWords = context.flatMap(({ words }) => words);
  const getScore = (language: GuardLanguage): number => {
    const countWords = (words: readonly Word[]): number =>
      words.filter(({ key }) => LANGUAGE_WORDS[language].test(key)).length;
    return (
      countWords(sentence.words) +
      (CONTEXT_WEIGHT * countWords(contextWords)) / (contextWords.length + 1)
    );
  };
  const languages: GuardLanguage[] = ['en', 'de', 'other'];
  return languages.reduce((best, next) => (getScore(next) > getScore(best) ? next : best));
}

/** An initial capital proves little at the start of a sentence, or in German. */
function isSpeltAsName(word: Word, { words }: ParsedText, language: GuardLanguage): boolean {
  if (/.[\p{Lu}\d+#]/u.test(word.text)) return true;
  if (!isCapitalised(word)) return false;
  if (word === words[0])
    return language === 'en' && !isEnglishWord(word) && !/(?:ed|ing)$/.test(word.key);
  return language !== 'de' || isEnglishWord(word);
}

function compareWords(
  sentence: ParsedText,
  { sources, candidates, entry, language, scopeKind }: Omit<Comparison, keyof ParsedText>,
): ComparedWord[] {
  const findStatedIn = (texts: readonly Source[]): Set<Word> =>
    new Set(texts.flatMap((source) => findStatedWords(sentence.words, source)));
  const statedWords = findStatedIn(sources);
  // Under a job, only its title and description are context for every line.
  const contextWords = findStatedIn(candidates.filter(({ item }) => !entry || item === entry));
  const dates = findDates(sentence.text);
  const isAddressedToEmployer = scopeKind !== 'entry' && hasApplicationCue(sentence.text);

  return sentence.words.map((word) => {
    const isName = word.isContent && isSpeltAsName(word, sentence, language);
    const isInDate = dates.some(({ start, end }) => start <= word.start && word.start < end);
    const isCourtesy = isAddressedToEmployer && !isName && COURTESY_WORD.test(word.key);
    const isContent = word.isContent && !isInDate && !isCourtesy;
    if (!isContent || statedWords.has(word))
      return { ...word, isName: isName && !isInDate, isContent, support: 'stated' };
    const isRelated =
      contextWords.has(word) ||
      NO_CLAIM_WORDS.some((pattern) => pattern.test(word.key)) ||
      sources.some((source) => hasRelatedWord(word, source));
    return { ...word, isName, support: isRelated ? 'related' : 'new' };
  });
}

/** Selects the sources of the sentence `text`, and says how they support each of its words. */
export function compareSentence(text: string, scopeContext: ScopeContext): Comparison {
  const sentence = parseText(text);
  const evidenceSources = scopeContext.candidates.filter(({ item }) => item);
  const ownSources = scopeContext.candidates.filter(({ item }) => !item);
  // Selected apart, so that the user's own copy of an achievement does not displace the item itself.
  const sources = [evidenceSources, ownSources].flatMap((group) => selectSources(sentence, group));
  const language = detectLanguage(sentence, [...sources, ...ownSources]);
  const context = { ...scopeContext, sources, language };
  return { ...sentence, ...context, words: compareWords(sentence, context) };
}
