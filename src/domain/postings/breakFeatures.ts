import { findBucket } from '../models/features';
import type { Features } from '../models/model';

export interface BreakCandidate {
  /** Where the next line would start. */
  offset: number;
  features: Features;
}

interface Token {
  offset: number;
  end: number;
  word: string;
  /** Its letter case, such as `Aa`, or `0` for digits, or the punctuation mark itself. */
  shape: string;
}

/** A longer line is a paragraph, or several lines that have lost their breaks. */
export const MAX_ITEM_LENGTH = 250;

/** `SQLExperience3+` is four tokens. */
const TOKEN = /([a-zß-ÿœ]+)|([A-ZÀ-Þ][a-zß-ÿœ]+)|([A-ZÀ-Þ]+(?![a-zß-ÿœ]))|(\d+)|([!-~’–])|\S/g;
const OPENING_SHAPES = new Set(['Aa', 'A', 'AA', '0', 'symbol', '-', '–', '*', '+']);
/** Most short lines lack this, and it is much cheaper to search for than a candidate. */
const FUSED_PAIR = /[a-zß-ÿ.:;!?)][A-ZÀ-Þ\d]|[A-Z]{3}[a-z\d]/;
const FUSED_WORDS = /[a-zß-ÿ]{3}[.:;?)]?[A-Z]/;
const MAX_ACRONYM_LENGTH = 4;
const SUFFIX_LENGTH = 3;

function getShape([text, lower, capitalised, upper, digits, mark]: RegExpExecArray): string {
  if (lower) return text.length > 1 ? 'aa' : 'a';
  if (capitalised) return 'Aa';
  if (upper) return text.length > MAX_ACRONYM_LENGTH ? 'AA' : 'A';
  return digits ? '0' : (mark ?? 'symbol');
}

function splitTokens(line: string): Token[] {
  return Array.from(line.matchAll(TOKEN), (match) => ({
    offset: match.index,
    end: match.index + match[0].length,
    word: match[0].toLowerCase(),
    shape: getShape(match),
  }));
}

/** A paragraph has many full stops, and a German one many capitals as well. */
function listLineFeatures(line: string): string[] {
  const countPerThousand = (pattern: string | RegExp): number =>
    ((line.split(pattern).length - 1) * 1000) / line.length;
  return [
    `length=${findBucket(line.length, [MAX_ITEM_LENGTH, 500, 1000, 1600])}`,
    `stops=${findBucket(countPerThousand('. '), [1, 3, 5])}`,
    `fused=${findBucket(countPerThousand(FUSED_WORDS), [1, 4, 8, 30])}`,
    `capitals=${findBucket(countPerThousand(/ [A-Z]/), [12, 24, 40, 60])}`,
    `dashes=${findBucket(line.split(' - ').length - 1, [1, 3, 6])}`,
    `closed=${/[.!?]$/.test(line)}`,
  ];
}

function listTokenFeatures(tokens: readonly Token[], index: number, gap: number): string[] {
  const [last, first, second] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  return [
    `gap=${gap}`,
    `shapes=${last?.shape} ${gap} ${first?.shape}`,
    `secondLastShape=${tokens[index - 2]?.shape}`,
    `secondShape=${second?.shape}`,
    `thirdShape=${tokens[index + 2]?.shape}`,
    `secondLast=${tokens[index - 2]?.word}`,
    `last=${last?.shape} ${last?.word}`,
    `first=${first?.word}`,
    `opening=${gap} ${first?.shape} ${first?.word}`,
    `second=${second?.word}`,
    `pair=${last?.word} ${first?.word}`,
    `firstPair=${first?.word} ${second?.word}`,
    `lastSuffix=${last?.word.slice(-SUFFIX_LENGTH)}`,
    `firstSuffix=${first?.word.slice(-SUFFIX_LENGTH)}`,
  ];
}

/** Lists where `line` may have lost a break. In a short line, a space is never such a place. */
export function listBreakCandidates(line: string): BreakCandidate[] {
  const isLong = line.length > MAX_ITEM_LENGTH;
  if (!isLong && !FUSED_PAIR.test(line)) return [];
  const tokens = splitTokens(line);
  const lineFeatures = listLineFeatures(line);
  const candidates: BreakCandidate[] = [];
  tokens.forEach(({ offset, shape }, index) => {
    const previous = tokens[index - 1];
    if (!previous || !OPENING_SHAPES.has(shape)) return;
    const gap = Math.min(offset - previous.end, 2);
    // An emoji is several symbols, and `iPhone` starts with one letter.
    if (gap > 0 ? !isLong : ['symbol', 'a'].includes(previous.shape)) return;
    candidates.push({
      offset,
      features: listTokenFeatures(tokens, index, gap).concat(lineFeatures),
    });
  });
  return candidates;
}
