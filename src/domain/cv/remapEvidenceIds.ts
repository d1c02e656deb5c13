import type { CvSection } from '../../types/cv.types';
import type { Line, LineSource } from '../../types/line.types';

type MapId = (evidenceId: string) => string;

function remapSources(sources: LineSource[] | undefined, mapId: MapId): LineSource[] | undefined {
  return sources?.map((source) => ({
    ...source,
    evidenceId: mapId(source.evidenceId),
    experienceId: source.experienceId && mapId(source.experienceId),
  }));
}

export function remapLineEvidenceIds(lines: readonly Line[], mapId: MapId): Line[] {
  return lines.map((line) => ({ ...line, sources: remapSources(line.sources, mapId) }));
}

/** Points a restored CV at the ids that its evidence has in this account. */
export function remapEvidenceIds(sections: readonly CvSection[], mapId: MapId): CvSection[] {
  return sections.map(({ entrySource, ...section }) => ({
    ...section,
    entrySource: entrySource && { ...entrySource, evidenceId: mapId(entrySource.evidenceId) },
    lines: remapLineEvidenceIds(section.lines, mapId),
    unlocatedSources: remapSources(section.unlocatedSources, mapId),
  }));
}
