import { groupConsecutiveItems } from '@/utils/arrays';
import { isFunctionWord } from '../words/functionWords';
import { joinPhrases, type Phrase, type Row } from './pdfRows';

// As multiples of the type size.
const MAX_WORD_GAP = 6;
const TOLERANCE = 0.3;

/** True if the gaps in `line` are word spaces, which can be as wide as those between cells. */
function isJustified(line: Row, neighborLines: readonly (Row | undefined)[]): boolean {
  const last = line.at(-1);
  if (!last || !line.slice(1).some(({ text }) => /^[a-zà-ÿ]+(?:,| |$)/.test(text))) return false;
  const gaps = line
    .slice(1)
    .map(({ left }, index) => (left - (line[index]?.right ?? 0)) / last.size);
  const [minGap, maxGap] = [Math.min(...gaps), Math.max(...gaps)];
  if (maxGap >= MAX_WORD_GAP) return false;
  // A preposition or an article is never a cell of its own.
  if (line.some(({ text }) => /^[a-zà]+$/.test(text) && isFunctionWord(text)))
    return maxGap < 2 * minGap;
  const isFlush = neighborLines.some(
    (other) => Math.abs((other?.at(-1)?.right ?? 0) - last.right) < TOLERANCE * last.size,
  );
  const hasOnlyWords = !line.some(({ text }) => /\w \w/.test(text));
  return isFlush && maxGap - minGap < TOLERANCE && (hasOnlyWords || maxGap < 1 + TOLERANCE);
}

/** `phrases` are in drawing order. */
export function joinJustifiedLines(phrases: readonly Phrase[]): Phrase[] {
  return groupConsecutiveItems(
    phrases,
    ({ baseline, left }, previous) =>
      Math.abs(baseline - previous.baseline) > 1 || left < previous.left,
  ).flatMap((line, index, lines) =>
    isJustified(line, [lines[index - 1], lines[index + 1]])
      ? line.reduce((a, b) => joinPhrases(a, b, `${a.text} ${b.text}`))
      : line,
  );
}
