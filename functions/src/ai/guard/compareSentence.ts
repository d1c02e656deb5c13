import { hasApplicationCue } from '@/domain/letter/applicationCues';
import type { Evidence } from '@/types/evidence.types';
import { findStatedWords, hasRelatedWord, hasStatedWord, sharesWord } from './matching';
import { findDates, type DateMention } from './claims/findDates';
import { isInRanges, type Phrase } from './phrases';
import { selectSources } from './selectSources';
import { isQualification, parseText, type ParsedText, type Source } from './sources';
import { chooseTag, isTaggedAs } from './tagging/tags';
import { assignProbabilities } from './tagging/tagWords';
import { COURTESY_WORD, HOLDING_VERB, type GuardLanguage } from './vocabulary/grammar';
import { LEGAL_FORM, VENDOR } from './vocabulary/names';
import { detectLanguage, isContent, isEnglishWord, type Word } from './words';

export interface ScopeContext {
  /** Under a job or degree, in the list of courses, in a letter or a hint, or anywhere else. */
  scopeKind: 'entry' | 'courses' | 'application' | 'general';
  entry?: Evidence;
  /** What a sentence may rest on. Under a job, that is its items and the section's own wording. */
  candidates: Source[];
  career: Source[];
  careerByStem: Map<string, Source[]>;
  /** The posting's requirements, from which a model is likely to borrow. */
  requirements: ParsedText[];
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

/** An initial capital proves little at the start of a sentence, or in German. */
function isSpeltAsName(word: Word, { words, language }: Sentence): boolean {
  if (INNER_CAPITAL_OR_SYMBOL.test(word.text)) return true;
  if (!word.isCapitalised) return false;
  if (isTaggedAs([word], ['tool'], 'even')) return true;
  if (word !== words[0]) return language !== 'de';
  return language === 'en' && !isEnglishWord(word) && !VERB_ENDING.test(word.key);
}

function isRewordedWord(word: Word, { sources, candidates, entry }: Sentence): boolean {
  if (word.isGeneric || LEGAL_FORM.test(word.key) || VENDOR.test(word.key)) return true;
  const isAboutStudy = isTaggedAs([word], ['cue'], 'even') || HOLDING_VERB.test(word.key);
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
    word.tag = chooseTag(word);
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
  const language = detectLanguage(parsed.words, context.career);
  assignProbabilities(parsed.words, context.career);
  const sentence = { ...parsed, ...context, sources, language, dates: findDates(text) };
  annotateWords(sentence);
  return sentence;
}

/** Compares the work around `span` with that of `statement`, whose own words for it are `uses`. */
export function compareUses(
  span: Phrase,
  statement: Source,
  sentence: Sentence,
): { uses: Word[]; sharesWork: boolean; isRestated: boolean } {
  assignProbabilities(statement.words, sentence.career);
  const uses = findStatedWords(statement.words, span);
  const context = sentence.words.filter((word) => !span.includes(word) && word.tag !== 'title');
  const work = statement.words.filter((word) => word.isContent && !uses.includes(word));
  const count = work.filter((word) => sharesWord([word], context)).length;
  const isOriginal = !!sentence.entry && sentence.sources[0] === statement;
  return {
    uses,
    sharesWork: count > 0,
    isRestated: isOriginal || count >= Math.min(2, work.length),
  };
}
