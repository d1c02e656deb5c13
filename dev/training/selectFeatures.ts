import type { TrainingItem } from './trainModel';

/** Much of what a combination such as `last=skills` tells, its words tell already. */
const COMBINATION_DISCOUNT = 0.3;

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the `maxCount` features that have the most mutual information with the label. */
export function selectFeatures(items: Iterable<TrainingItem>, maxCount: number): string[] {
  const labelIndexes = new Map<string | undefined, number>();
  const counts = new Map<string, number[]>();
  const totals: number[] = [];
  for (const { features, labels } of items) {
    const label = labelIndexes.get(labels.at(-1)) ?? labelIndexes.size;
    labelIndexes.set(labels.at(-1), label);
    totals[label] = (totals[label] ?? 0) + features.length;
    for (const feature of features) {
      const row = counts.get(feature) ?? [];
      row[label] = (row[label] ?? 0) + 1;
      counts.set(feature, row);
    }
  }
  const shares = totals.map((total) => total / sumValues(totals));
  return Array.from(counts, ([feature, row]) => {
    const terms = row.map(
      (count, label) => count * Math.log(count / sumValues(row) / (shares[label] ?? 1)),
    );
    return { feature, score: sumValues(terms) * (/[ =]/.test(feature) ? COMBINATION_DISCOUNT : 1) };
  })
    .sort((a, b) => b.score - a.score)
    .slice(0, maxCount)
    .map(({ feature }) => feature);
}
