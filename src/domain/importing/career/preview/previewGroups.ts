import { EVIDENCE_KINDS, type EvidenceKind } from '@/types/evidence.types';
import { countOf } from '@/utils/text';
import { getJobId, type CareerPreview, type PreviewItem } from './careerPreview';

interface PreviewRow {
  item: PreviewItem;
  achievements: PreviewItem[];
}

export interface PreviewGroup {
  kind: EvidenceKind;
  rows: PreviewRow[];
}

const NOUNS_BY_KIND: Record<EvidenceKind, string> = {
  experience: 'job',
  achievement: 'achievement',
  education: 'qualification',
  course: 'course',
  skill: 'skill',
  tool: 'tool',
};

/** Groups `items` by kind, with linked achievements nested under their job. Omits empty groups. */
export function groupPreviewItems(items: readonly PreviewItem[]): PreviewGroup[] {
  const rowsById = new Map<string | undefined, PreviewRow>(
    items.map((item) => [item.id, { item, achievements: [] }]),
  );
  for (const item of items) {
    const jobRow = rowsById.get(getJobId(item.fields));
    if (!jobRow) continue;
    jobRow.achievements.push(item);
    rowsById.delete(item.id);
  }
  const rows = [...rowsById.values()];
  return EVIDENCE_KINDS.map((kind) => ({
    kind,
    rows: rows.filter(({ item }) => item.fields.kind === kind),
  })).filter((group) => group.rows.length > 0);
}

/** The profile counts as one item. */
export function countSelectedItems({ profile, items }: CareerPreview): number {
  return [profile, ...items].filter((item) => item?.selected).length;
}

/** Returns labels such as `['Your profile', '2 jobs', '1 skill']`. */
export function describeSelection({ profile, items }: CareerPreview): string[] {
  const labels = EVIDENCE_KINDS.flatMap((kind) => {
    const count = items.filter((item) => item.selected && item.fields.kind === kind).length;
    return count > 0 ? countOf(count, NOUNS_BY_KIND[kind]) : [];
  });
  return profile?.selected ? ['Your profile', ...labels] : labels;
}
