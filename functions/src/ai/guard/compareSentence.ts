import { hasApplicationCue } from '@/domain/letter/applicationCues';
import { memoizeByIdentity } from '@/utils/memoize';
import { isInside, type Comparison } from './checks/check';
import { findDates } from './mentions/findDates';
import { findStatedWords, hasRelatedWord } from './phrases';
import { isQualification, parseText, selectSources, type ParsedText } from './sources';
import { COURTESY_WORD, LANGUAGE_WORDS, type GuardLanguage } from './vocabulary/grammar';
import { KNOWN_TOOL, OPTIONAL_NAME_PART } from './vocabulary/names';
import { HOLDING_VERB, LEVEL } from './vocabulary/qualifications';
import { isContent, isEnglishWord, isQualificationWord, type Word } from './words';

type ScopeContext = Omit<Comparison, keyof ParsedText | 'sources' | 'language' | 'dates'>;

const LANGUAGES: GuardLanguage[] = ['en', 'de', 'other'];

const countLanguageWords = memoizeByIdentity(({ words }: ParsedText) =>
  LANGUAGES.map((language) => words.filter(({ key }) => LANGUAGE_WORDS[language].test(key)).length),
);

/** A short sentence may have no telling word, so the texts of its context count too, as one text. */
function detectLanguage(sentence: ParsedText, context: ParsedText[]): GuardLanguage {
  const counts = context.map(countLanguageWords);
  const scores = countLanguageWords(sentence).map((count, index) =>
    counts.reduce((sum, row) => sum + (row[index] ?? 0) / counts.length, count),
  );
  return LANGUAGES[scores.indexOf(Math.max(...scores))] ?? 'en';
}

/** An initial capital proves little at the start of a sentence, or in German. */
function isSpeltAsName(word: Word, { words, language }: Comparison): boolean {
  if (/.[\p{Lu}\d+#]/u.test(word.text)) return true;
  if (!word.isCapitalised || KNOWN_TOOL.test(word.key)) return word.isCapitalised;
  if (word !== words[0]) return language !== 'de' || LEVEL.test(word.text);
  return language === 'en' && !isEnglishWord(word) && !/(?:ed|ing)$/.test(word.key);
}

function findSupport(word: Word, { sources, candidates, entry }: Comparison): Word['support'] {
  // Under a job, only its title and description are context for every line.
  const context = candidates.filter(({ item }) => !entry || item === entry);
  const isRelated =
    word.isGeneric ||
    OPTIONAL_NAME_PART.test(word.key) ||
    ((isQualificationWord(word) || HOLDING_VERB.test(word.key)) && sources.some(isQualification)) ||
    sources.some((source) => hasRelatedWord(word, source.words)) ||
    context.some((source) => findStatedWords([word], source.words).length > 0);
  return isRelated ? 'related' : 'new';
}

/** Selects the sources of the sentence `text`, and says how they support each of its words. */
export function compareSentence(text: string, scopeContext: ScopeContext): Comparison {
  const sentence = parseText(text);
  const evidenceSources = scopeContext.candidates.filter(({ item }) => item);
  const ownSources = scopeContext.candidates.filter(({ item }) => !item);
  // Selected apart, so that the user's own copy of an achievement does not displace the item itself.
  const sources = [evidenceSources, ownSources].flatMap((group) => selectSources(sentence, group));
  const language = detectLanguage(sentence, [...sources, ...scopeContext.career.slice(0, 4)]);
  const dates = findDates(text);
  const comparison = Object.assign(sentence, scopeContext, { sources, language, dates });

  const isAddressedToEmployer = scopeContext.scopeKind !== 'entry' && hasApplicationCue(text);
  for (const word of sentence.words) {
    word.isContent &&= !isInside(word, dates);
    word.isName = word.isContent && isSpeltAsName(word, comparison);
    word.isContent &&= word.isName || !isAddressedToEmployer || !COURTESY_WORD.test(word.key);
  }
  const statedWords = sources.flatMap(({ words }) => findStatedWords(sentence.words, words));
  for (const word of sentence.words.filter(isContent))
    if (!statedWords.includes(word)) word.support = findSupport(word, comparison);
  return comparison;
}
