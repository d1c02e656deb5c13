export interface SampledColumn {
  /** Empty if the column has none. */
  heading: string;
  /** Some of its filled cells. */
  sample: string[];
}

/** Returns the share of `sample`, from 0 to 1, that passes `test`. */
export function getMatchRatio(sample: readonly string[], test: (cell: string) => unknown): number {
  return sample.filter(test).length / Math.max(sample.length, 1);
}

export function matchesMostCells(
  sample: readonly string[],
  test: (cell: string) => unknown,
): boolean {
  return getMatchRatio(sample, test) > 0.5;
}
