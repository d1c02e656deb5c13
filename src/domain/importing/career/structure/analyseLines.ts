import { findPeriod } from '../cv/periods';
import { hasClass, isWord, tokenizeLine } from './tokens';
import type { AnalysedLine, PreparedLine, Token, Word } from './types';

const MIN_PROSE_SHARE = 0.4;
const MAX_PROSE_WORD_COUNT = 9;
const MAX_HEADER_WORD_COUNT = 14;

export function analyseLines(lines: readonly PreparedLine[]): AnalysedLine[] {
  return lines.map((line, index) => {
    const period = findPeriod(line.text, line.dateOrder);
    return { ...line, index, tokens: tokenizeLine(line, period), period };
  });
}

/** Returns the share of `words` that are in lower case, other than articles and prepositions. */
export function getLowercaseShare(words: readonly Token[]): number {
  const lowercase = words.filter(
    ({ shape, classes }) => shape === 'lower' && classes[0] !== 'function',
  );
  return lowercase.length / words.length;
}

function isPlainProse({ tokens, period, bullet }: AnalysedLine, previous?: AnalysedLine): boolean {
  const words = tokens.filter(isWord);
  return (
    words.length > MAX_HEADER_WORD_COUNT &&
    !period &&
    (bullet || !previous?.period) &&
    getLowercaseShare(words) > MIN_PROSE_SHARE &&
    !words.some((word) => hasClass(word, 'legalForm', 'jobType'))
  );
}

/** Returns the words that the network reads, line by line. Of a duty, it needs only the start. */
export function listWords(lines: readonly AnalysedLine[]): Word[][] {
  let rowCount = 0;
  return lines.map((line, lineIndex) => {
    const maxCount = isPlainProse(line, lines[lineIndex - 1]) ? MAX_PROSE_WORD_COUNT : Infinity;
    const words: Word[] = [];
    line.tokens.forEach((token, position) => {
      if (token.kind !== 'mark' && words.length < maxCount)
        words.push({ row: rowCount + words.length, token, position, lineIndex });
    });
    rowCount += words.length;
    return words;
  });
}
