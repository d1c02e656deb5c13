import type { Line } from './lines';

/** Below this share of words in common, a line reads better as new than as changed. */
const LEAST_LIKENESS = 0.25;
/** Past this many comparisons, changed lines pair up in their order. */
const MOST_COMPARISONS = 20_000;

type Pair = [later: Line, earlier: Line];

function wording({ words }: Line): string {
  return words.map(({ text }) => text).join(' ');
}

function vocabulary({ words }: Line): Set<string> {
  return new Set(
    words.map(({ text }) => text.toLowerCase()).filter((text) => /[\p{L}\p{N}]/u.test(text)),
  );
}

function likenessOf(a: Set<string>, b: Set<string>): number {
  const shared = [...a].filter((word) => b.has(word)).length;
  return shared && (2 * shared) / (a.size + b.size);
}

function identicalPairs(before: readonly Line[], after: readonly Line[]): Pair[] {
  const waiting = new Map<string, Line[]>(before.map((line) => [wording(line), []]));
  for (const line of [...before].reverse()) waiting.get(wording(line))?.push(line);
  return after.flatMap((later): Pair[] => {
    const earlier = waiting.get(wording(later))?.pop();
    return earlier ? [[later, earlier]] : [];
  });
}

/** Possible pairs, the most alike first. */
function similarPairs(before: readonly Line[], after: readonly Line[]): Pair[] {
  if (before.length * after.length > MOST_COMPARISONS) {
    return after.flatMap((later, index): Pair[] => (before[index] ? [[later, before[index]]] : []));
  }
  const earlierLines = before.map((line) => ({ line, words: vocabulary(line) }));
  return after
    .flatMap((later) => {
      const words = vocabulary(later);
      return earlierLines.map((earlier) => ({
        later,
        earlier,
        likeness: likenessOf(words, earlier.words),
      }));
    })
    .filter(({ likeness }) => likeness >= LEAST_LIKENESS)
    .sort((a, b) => b.likeness - a.likeness)
    .map(({ later, earlier }) => [later, earlier.line]);
}

/** For each later line, the earlier one that it came from, wherever it has moved to. */
export function pairLines(before: readonly Line[], after: readonly Line[]): Map<Line, Line> {
  const origins = new Map(identicalPairs(before, after));
  const taken = new Set(origins.values());
  const candidates = similarPairs(
    before.filter((line) => !taken.has(line)),
    after.filter((line) => !origins.has(line)),
  );
  for (const [later, earlier] of candidates) {
    if (origins.has(later) || taken.has(earlier)) continue;
    origins.set(later, earlier);
    taken.add(earlier);
  }
  return origins;
}
