import type { CvSection, CvSource } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import { withItems } from './body';
import { buildSections, HEADINGS, recency } from './buildSections';
import { findVerbatim, stillStands } from './locate';
import { sourceOf } from './wording';

const USUAL_ORDER = Object.keys(HEADINGS);

function usesEvidence(sections: readonly CvSection[], item: Evidence): boolean {
  const isSource = sections.some((section) =>
    section.sources.some((source) => source.evidenceId === item.id && stillStands(section, source)),
  );
  if (isSource) return true;
  const { text, entry } = sourceOf(item);
  return !entry && sections.some((section) => findVerbatim(section, text));
}

/** Returns a memoized predicate for evidence that `sections` neither derive from nor quote. */
export function createUnusedFilter(sections: readonly CvSection[]): (item: Evidence) => boolean {
  const resultsById = new Map<string, boolean>();
  return (item) => {
    const isUnused = resultsById.get(item.id) ?? !usesEvidence(sections, item);
    resultsById.set(item.id, isUnused);
    return isUnused;
  };
}

/** A job or degree goes among its own kind by date. Anything else goes where a CV usually has it. */
export function placeSection(sections: readonly CvSection[], section: CvSection): CvSection[] {
  const heading =
    (section.entry && sections.find(({ kind }) => kind === section.kind)?.heading) ??
    section.heading;
  const peers = sections.filter(
    (peer) => peer.entry && peer.kind === section.kind && peer.heading === heading,
  );
  const older = peers.find((peer) => recency(peer.entry) < recency(section.entry));
  const rank = USUAL_ORDER.indexOf(section.kind);
  const leading =
    peers.length > 0 ? peers : sections.filter(({ kind }) => USUAL_ORDER.indexOf(kind) <= rank);
  const [previous] = leading.slice(-1);
  const at = older
    ? sections.indexOf(older)
    : sections.findIndex((known) => known === previous) + 1;
  return [...sections.slice(0, at), { ...section, heading }, ...sections.slice(at)];
}

/** Records `source` in `section`, and appends `text` unless the body already has it. */
export function appendSource(section: CvSection, source: CvSource, text = source.text): CvSection {
  const missingTexts = findVerbatim(section, text) ? [] : [text];
  const otherSources = section.sources.filter(({ evidenceId }) => evidenceId !== source.evidenceId);
  return {
    ...section,
    hidden: undefined,
    body: withItems(section.kind, section.body, missingTexts),
    sources: [...otherSources, source],
  };
}

function jobOf(sections: readonly CvSection[], item: Evidence): CvSection | undefined {
  if (item.kind !== 'achievement') return undefined;
  return sections.find(({ key, hidden }) => key === item.experienceId && !hidden);
}

function pullInOne(sections: CvSection[], item: Evidence): CvSection[] {
  const [, alone] = buildSections(undefined, [item]);
  if (!alone) return sections;
  if (alone.entry) {
    return sections.some(({ key }) => key === alone.key) ? sections : placeSection(sections, alone);
  }
  const home = jobOf(sections, item) ?? sections.find(({ kind }) => kind === alone.kind);
  if (!home) return placeSection(sections, alone);
  return sections.map((section) =>
    section === home ? appendSource(home, sourceOf(item)) : section,
  );
}

/** Adds evidence to a CV, each item where it belongs, and leaves what is written as it is. */
export function pullIn(sections: readonly CvSection[], items: readonly Evidence[]): CvSection[] {
  const isJob = (item: Evidence): number => Number(item.kind === 'experience');
  return [...items]
    .sort(
      (first, second) =>
        isJob(second) - isJob(first) || first.createdAt.localeCompare(second.createdAt),
    )
    .reduce(pullInOne, [...sections]);
}
