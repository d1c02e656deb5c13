import type { EvidenceFields } from '@/types/evidence.types';
import { countOf } from '@/utils/text';
import { getJobId, type CareerPreview, type PreviewItem } from './careerPreview';
import type { Update } from './updates';

/** The kinds of evidence, with projects, volunteering and languages apart. */
export const GROUP_LABELS = {
  experience: { heading: 'Experience', noun: 'job' },
  volunteering: { heading: 'Volunteering', noun: 'volunteer role' },
  project: { heading: 'Projects', noun: 'project' },
  achievement: { heading: 'Achievements', noun: 'achievement' },
  education: { heading: 'Education', noun: 'qualification' },
  course: { heading: 'Courses', noun: 'course' },
  skill: { heading: 'Skills', noun: 'skill' },
  tool: { heading: 'Tools', noun: 'tool' },
  language: { heading: 'Languages', noun: 'language' },
};
export type GroupKey = keyof typeof GROUP_LABELS;
export const GROUP_KEYS = Object.keys(GROUP_LABELS) as GroupKey[];

interface PreviewRow {
  item: PreviewItem;
  achievements: PreviewItem[];
}

export interface PreviewGroup {
  key: GroupKey;
  rows: PreviewRow[];
}

export function getGroupKey(fields: EvidenceFields): GroupKey {
  if (fields.kind === 'skill' && fields.isLanguage) return 'language';
  const category = fields.kind === 'experience' ? fields.category : undefined;
  return category && category !== 'work' ? category : fields.kind;
}

/** Groups `items`, with linked achievements nested under their job. Omits empty groups. */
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
  return GROUP_KEYS.map((key) => ({
    key,
    rows: rows.filter(({ item }) => getGroupKey(item.fields) === key),
  })).filter((group) => group.rows.length > 0);
}

/** The profile counts as one item. */
export function countSelectedItems(
  { profile, items }: CareerPreview,
  updates: readonly Update[],
): number {
  return [profile, ...items, ...updates].filter((item) => item?.selected).length;
}

/** Returns labels such as `['Your profile', '2 jobs', '1 skill', '1 update']`. */
export function describeSelection(
  { profile, items }: CareerPreview,
  updates: readonly Update[],
): string[] {
  const nouns = [
    ...GROUP_KEYS.flatMap((key) =>
      items.flatMap(({ selected, fields }) =>
        selected && getGroupKey(fields) === key ? GROUP_LABELS[key].noun : [],
      ),
    ),
    ...updates.flatMap(({ selected }) => (selected ? 'update' : [])),
  ];
  const labels = [...new Set(nouns)].map((noun) =>
    countOf(nouns.filter((other) => other === noun).length, noun),
  );
  return profile?.selected ? ['Your profile', ...labels] : labels;
}
