export type Range = { start: number; end: number };

export function isInRanges({ start }: Range, ranges: readonly Range[]): boolean {
  return ranges.some((range) => range.start <= start && start < range.end);
}

export function getMatchRange({ 0: text, index }: RegExpExecArray): Range {
  return { start: index, end: index + text.length };
}
