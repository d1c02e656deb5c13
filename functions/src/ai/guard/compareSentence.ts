import { hasApplicationCue } from '@/domain/letter/applicationCues';
import type { Evidence } from '@/types/evidence.types';
import { findStatedWords, hasRelatedWord, hasStatedWord } from './matching';
import { findDates, type DateMention } from './mentions/findDates';
import { isInRanges } from './ranges';
import { selectSources } from './selectSources';
import { isQualification, parseText, type ParsedText, type Source } from './sources';
import { COURTESY_WORD, LANGUAGES, type GuardLanguage } from './vocabulary/grammar';
import { KNOWN_TOOL, OPTIONAL_NAME_PART } from './vocabulary/names';
import { HOLDING_VERB, LEVEL } from './vocabulary/qualifications';
import { isContent, isEnglishWord, isQualificationWord, type Word } from './words';

export interface ScopeContext {
  /** Under a job or degree, in the list of courses, in a letter or a hint, or anywhere else. */
  scopeKind: 'entry' | 'courses' | 'application' | 'general';
  entry?: Evidence;
  /** What a sentence may rest on. Under a job, that is its items and the section's own wording. */
  candidates: Source[];
  career: Source[];
  careerByStem: Map<string, Source[]>;
  posting: { employer: ParsedText; requirements: ParsedText[] };
}

/** One suggested sentence, compared with its sources. */
export interface Sentence extends ParsedText, ScopeContext {
  /** What the sentence rests on, best first. */
  sources: Source[];
  dates: DateMention[];
  language: GuardLanguage;
}

const INNER_CAPITAL_OR_SYMBOL = /.[\p{Lu}\d+#]/u;
const VERB_ENDING = /(?:ed|ing)$/;

/** A short sentence may have no distinctive word, so the mean count of `context` is added. */
function detectLanguage({ words }: ParsedText, context: ParsedText[]): GuardLanguage {
  const scores = { en: 0, de: 0, romance: 0 };
  for (const { language } of words) if (language) scores[language] += 1;
  for (const { language } of context.flatMap((text) => text.words))
    if (language) scores[language] += 1 / context.length;
  return LANGUAGES.reduce((best, other) => (scores[other] > scores[best] ? other : best));
}

/** An initial capital proves little at the start of a sentence, or in German. */
function isSpeltAsName(word: Word, { words, language }: Sentence): boolean {
  if (INNER_CAPITAL_OR_SYMBOL.test(word.text)) return true;
  if (!word.isCapitalised) return false;
  if (KNOWN_TOOL.test(word.key)) return true;
  if (word !== words[0]) return language !== 'de' || LEVEL.test(word.text);
  return language === 'en' && !isEnglishWord(word) && !VERB_ENDING.test(word.key);
}

function isRewordedWord(word: Word, { sources, candidates, entry }: Sentence): boolean {
  if (word.isGeneric || OPTIONAL_NAME_PART.test(word.key)) return true;
  const isAboutStudy = isQualificationWord(word) || HOLDING_VERB.test(word.key);
  if (isAboutStudy && sources.some(isQualification)) return true;
  if (sources.some((source) => hasRelatedWord(word, source.words))) return true;
  // Under a job, only its title and description are context for every line.
  const context = entry ? candidates.filter(({ item }) => item === entry) : candidates;
  return context.some((source) => hasStatedWord([word], source.words));
}

function annotateWords(sentence: Sentence): void {
  const { text, words, sources, dates, scopeKind } = sentence;
  const isAddressedToEmployer = scopeKind !== 'entry' && hasApplicationCue(text);
  for (const word of words) {
    const isCourtesy = isAddressedToEmployer && COURTESY_WORD.test(word.key);
    if (isCourtesy || isInRanges(word, dates)) word.isContent = false;
    word.isName = word.isContent && isSpeltAsName(word, sentence);
  }
  const statedWords = sources.flatMap((source) => findStatedWords(words, source.words));
  for (const word of words.filter(isContent))
    if (!statedWords.includes(word))
      word.support = isRewordedWord(word, sentence) ? 'related' : 'new';
}

export function compareSentence(text: string, context: ScopeContext): Sentence {
  const parsed = parseText(text);
  const evidenceSources = context.candidates.filter(({ item }) => item);
  const ownSources = context.candidates.filter(({ item }) => !item);
  // Selected apart, so that the user's own copy of an achievement does not displace the item itself.
  const sources = [evidenceSources, ownSources].flatMap((group) => selectSources(parsed, group));
  const language = detectLanguage(parsed, [...sources, ...context.career.slice(0, 4)]);
  const sentence = { ...parsed, ...context, sources, language, dates: findDates(text) };
  annotateWords(sentence);
  return sentence;
}
