import { EVIDENCE_KINDS, type Evidence, type EvidenceKind } from '../../types/evidence.types';
import { createSearch } from '../../utils/search';
import { countOf } from '../../utils/text';
import { getEvidenceSubtitle, getEvidenceTitle } from './describe';
import { listItemsOfKind } from './ordering';

export interface HubSection {
  kind: EvidenceKind;
  items: readonly Evidence[];
}

export function buildHubSections(evidence: readonly Evidence[]): HubSection[] {
  return EVIDENCE_KINDS.map((kind) => ({ kind, items: listItemsOfKind(kind, evidence) }));
}

const searchEvidence = createSearch<Evidence>((item) => [
  getEvidenceTitle(item),
  getEvidenceSubtitle(item),
  'group' in item ? item.group : undefined,
  ...(item.kind === 'experience' ? [item.location, item.summary] : []),
]);

/** The sections that have something with every word of the query, holding only that. */
export function searchSections(sections: readonly HubSection[], query: string): HubSection[] {
  return sections
    .map(({ kind, items }) => ({ kind, items: searchEvidence(items, query) }))
    .filter(({ items }) => items.length > 0);
}

/** By an item's id: an achievement's employer, or how many achievements a job has. */
export function buildLinkCaptions(evidence: readonly Evidence[]): Map<string, string> {
  const jobs = new Map(
    listItemsOfKind('experience', evidence).map((job) => [job.id, { job, count: 0 }]),
  );
  const captions = new Map<string, string>();
  for (const item of evidence) {
    const linked = item.kind === 'achievement' && jobs.get(item.experienceId ?? '');
    if (!linked) continue;
    linked.count += 1;
    captions.set(item.id, linked.job.employer);
  }
  for (const [id, { count }] of jobs)
    if (count > 0) captions.set(id, countOf(count, 'achievement'));
  return captions;
}
