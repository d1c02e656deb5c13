import { findBucket, listFeatures } from '@/domain/models/features';
import { findPeriod } from '../cv/periods';
import { findBodySize } from '../lines/cvLine';
import { isWord, listClasses, tokenizeLine } from './tokens';
import type { AnalysedLine, PreparedLine, Token } from './types';

const MAIN_CLASSES = [
  'job',
  'organisation',
  'school',
  'degree',
  'city',
  'region',
  'titleLabel',
  'employerLabel',
  'nameLabel',
];

export function findSizeBucket(size: number | undefined, bodySize: number): number {
  return findBucket((size ?? bodySize) / bodySize, [0.97, 1.03, 1.15, 1.4, 1.9]);
}

/** Returns the share of `words` that are in lower case, other than articles and prepositions. */
export function getLowercaseShare(words: readonly Token[]): number {
  const lowercase = words.filter(
    ({ shape, classes }) => shape === 'lower' && classes[0] !== 'function',
  );
  return lowercase.length / words.length;
}

export function analyseLines(lines: readonly PreparedLine[]): AnalysedLine[] {
  const bodySize = findBodySize(lines);
  return lines.map((line, index) => {
    const { text, bullet, isBold, look } = line;
    const period = findPeriod(text, line.dateOrder);
    const tokens = tokenizeLine(line, period);
    const words = tokens.filter(isWord);
    const opening = text.slice(words[0]?.start, (words[1] ?? words[0])?.end);
    const isCapitals = opening === opening.toUpperCase() && opening !== opening.toLowerCase();
    const traits = listFeatures({
      bullet,
      bold: isBold,
      capitals: isCapitals,
      size: look === undefined ? 'plain' : findSizeBucket(line.size, bodySize),
      words: findBucket(words.length, [1, 2, 4, 7, 12, 20]),
      lowercase: findBucket(getLowercaseShare(words), [0.1, 0.4]),
      date: period && (period.isRange ? 'range' : 'single'),
      ending: /[.:]$/.exec(text.slice(-1))?.[0],
      address: words.some(({ shape }) => shape === 'address'),
    }).concat(listClasses(words.slice(0, 12)).filter((name) => MAIN_CLASSES.includes(name)));
    const style = [look ?? isCapitals, bullet].join();
    return { ...line, index, tokens, period, style, traits };
  });
}

/** Returns a function that tells whether a line has more space above it than most of `lines`. */
export function createSpaceBucketer(
  lines: readonly PreparedLine[],
): (line?: PreparedLine) => number | undefined {
  const spaces = lines.flatMap(({ spaceAbove }) => spaceAbove ?? []).sort((a, b) => a - b);
  const [usual = 0, large = 0] = [0.3, 0.9].map(
    (share) => spaces[Math.floor(share * spaces.length)],
  );
  return (line) =>
    line?.spaceAbove === undefined || usual === large
      ? undefined
      : findBucket(line.spaceAbove - usual, [-0.7, 0.2, 0.5, 0.9, 1.6]);
}
