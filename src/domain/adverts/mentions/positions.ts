// Where in an advert a name stands. Most adverts open by introducing the employer.
import { COMPANY_HEADING } from '../vocabulary/employers';
import type { Sentence } from './tokens';

const MIN_PROSE_TOKEN_COUNT = 10;
const EARLY_SENTENCE_COUNT = 3;
/** More short lines than this before the first full sentence are a page's menu. */
const MAX_HEADER_LINE_COUNT = 7;

export interface Positions {
  earlySentences: readonly Sentence[];
  /** The sentences that follow a heading such as `About us`. */
  introductions: readonly Sentence[];
}

export function isFullSentence({ text, tokens }: Sentence): boolean {
  return tokens.length >= MIN_PROSE_TOKEN_COUNT || / [a-z]+[.!]$/.test(text);
}

function isCompanyHeading(sentence: Sentence | undefined): boolean {
  return sentence !== undefined && !isFullSentence(sentence) && COMPANY_HEADING.test(sentence.text);
}

export function findPositions(sentences: readonly Sentence[]): Positions {
  const startsWithMenu = sentences.findIndex(isFullSentence) > MAX_HEADER_LINE_COUNT;
  return {
    earlySentences: startsWithMenu ? [] : sentences.slice(0, EARLY_SENTENCE_COUNT),
    introductions: sentences.filter((_, index) => isCompanyHeading(sentences[index - 1])),
  };
}
