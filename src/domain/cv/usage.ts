import type { CvSection, CvSource } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import { findCorrections, outcomeOf } from './corrections';
import { stillStands } from './locate';
import { sourceOf } from './wording';

/** Whether a CV has today's wording, has an update waiting, or was left with the old on purpose. */
export type Standing = 'current' | 'waiting' | 'left';

function placesOf(sections: readonly CvSection[], item: Evidence): [CvSection, CvSource][] {
  return sections.flatMap((section) =>
    section.sources
      .filter((source) => source.evidenceId === item.id && stillStands(section, source))
      .map((source): [CvSection, CvSource] => [section, source]),
  );
}

/** What these sections say of the item that the evidence no longer does. */
export function oldWordingIn(sections: readonly CvSection[], item: Evidence): string | undefined {
  return placesOf(sections, item)
    .map(([section, source]) => outcomeOf(section, source, sourceOf(item))?.before)
    .find(Boolean);
}

/** Absent when the sections do not use the item. */
export function standingIn(sections: readonly CvSection[], item: Evidence): Standing | undefined {
  const using = placesOf(sections, item).map(([section]) => section);
  if (using.length === 0) return undefined;
  const wordings = new Map(
    using.flatMap(({ sources }) => sources).map((source) => [source.evidenceId, source]),
  );
  if (findCorrections(using, wordings.set(item.id, sourceOf(item))).length > 0) return 'waiting';
  return oldWordingIn(using, item) ? 'left' : 'current';
}
