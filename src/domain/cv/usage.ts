import type { CvSection, CvSource } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import { findCorrections, getWording, outcomeOf } from './corrections';
import { stillStands } from './locate';
import { sourceOf } from './wording';

/** Whether a CV has today's wording, has an update waiting, or was left with the old on purpose. */
export type UsageStatus = 'current' | 'waiting' | 'left';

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

/** Returns undefined if `sections` do not use `item`. */
export function getUsageStatus(
  sections: readonly CvSection[],
  item: Evidence,
): UsageStatus | undefined {
  if (placesOf(sections, item).length === 0) return undefined;

  // Every other item gets its recorded wording, so that only `item` can have a correction.
  const recordedSources = sections.flatMap(({ sources }) => sources);
  const wordings = new Map(recordedSources.map((source) => [source.evidenceId, { source }]));
  wordings.set(item.id, getWording(item));
  const corrections = findCorrections(sections, wordings);
  if (corrections.some(({ evidenceId }) => evidenceId === item.id)) return 'waiting';
  return oldWordingIn(sections, item) ? 'left' : 'current';
}
