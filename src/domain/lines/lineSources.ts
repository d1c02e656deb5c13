import type { Line, LineSource } from '../../types/line.types';

export function getSources(lines: readonly Pick<Line, 'sources'>[]): LineSource[] {
  return lines.flatMap(({ sources = [] }) => sources);
}

export function isSameSource(first: LineSource, second: LineSource): boolean {
  return (
    first.evidenceId === second.evidenceId &&
    first.text === second.text &&
    first.experienceId === second.experienceId &&
    first.figure === second.figure
  );
}

/** Replaces the sources of `line`, without duplicates. */
export function setSources(line: Line, sources: readonly LineSource[]): Line {
  const distinctSources = sources.filter(
    (source, index) => sources.findIndex((other) => isSameSource(source, other)) === index,
  );
  return { ...line, sources: distinctSources.length > 0 ? distinctSources : undefined };
}

export function addSources(line: Line, sources: readonly LineSource[]): Line {
  return sources.length > 0 ? setSources(line, [...(line.sources ?? []), ...sources]) : line;
}

/** The sources that `line` rests on as a whole, without those of which it only quotes a figure. */
export function getMainSources(line: Pick<Line, 'sources'>): LineSource[] {
  return line.sources?.filter(({ figure }) => figure === undefined) ?? [];
}
