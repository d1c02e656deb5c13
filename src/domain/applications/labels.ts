// An application's labels are its source, tags and priority.
import * as v from 'valibot';
import { PRIORITIES, roleEntries, type Priority, type Role } from '../../types/application.types';
import { createErrorCheck, orAbsent } from '../../types/fields.types';
import { deduplicateItems } from '../../utils/arrays';
import { compareText, filledLines, fold } from '../../utils/text';

export const PRIORITY_LABELS: Record<Priority, string> = {
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

const COMMON_SOURCES = ['Job board', 'Employer’s site', 'Referral', 'Recruiter'];

type Labels = Pick<Role, 'source' | 'tags' | 'priority'>;

export interface LabelCount {
  label: string;
  count: number;
}

/** Keeps the first spelling of labels that differ only in case or accents. */
export function deduplicateLabels(labels: readonly string[]): string[] {
  return deduplicateItems(labels, fold);
}

/** Splits `text` at commas and line breaks. */
export function parseTags(text: string): string[] {
  return deduplicateLabels(filledLines(text.replace(/[,，、]/g, '\n')));
}

export function formatTags(tags: readonly string[] = []): string {
  return tags.join(', ');
}

/** Counts `labels` without regard to case or accents, the most frequent first. */
function countLabels(labels: readonly string[]): LabelCount[] {
  const countsByKey = new Map<string, LabelCount>();
  for (const label of labels) {
    const key = fold(label);
    const entry = countsByKey.get(key) ?? { label, count: 0 };
    countsByKey.set(key, { ...entry, count: entry.count + 1 });
  }
  return [...countsByKey.values()].sort(
    (a, b) => b.count - a.count || compareText(fold(a.label), fold(b.label)),
  );
}

export function countSources(applications: readonly Labels[]): LabelCount[] {
  return countLabels(applications.flatMap(({ source }) => source ?? []));
}

export function countTags(applications: readonly Labels[]): LabelCount[] {
  return countLabels(applications.flatMap(({ tags }) => tags ?? []));
}

/** Returns the sources of `applications`, followed by common ones. */
export function suggestSources(applications: readonly Labels[]): string[] {
  const usedSources = countSources(applications).map(({ label }) => label);
  return deduplicateLabels([...usedSources, ...COMMON_SOURCES]);
}

/** Returns the tags of `applications` that `typedText` does not contain yet. */
export function suggestTags(applications: readonly Labels[], typedText: string): string[] {
  const typedKeys = parseTags(typedText).map(fold);
  return countTags(applications)
    .map(({ label }) => label)
    .filter((tag) => !typedKeys.includes(fold(tag)));
}

const typedTagsSchema = v.pipe(
  v.string(),
  v.transform(parseTags),
  // A nested schema would report a tag's issue under its index, where the form has no field.
  createErrorCheck((tags) => v.safeParse(roleEntries.tags, tags).issues?.[0].message),
);

/** Form fields that hold strings, and output the labels as they are stored. */
export const labelFormEntries = {
  source: roleEntries.source,
  tags: orAbsent(typedTagsSchema),
  priority: orAbsent(v.pipe(v.string(), v.picklist(PRIORITIES))),
};

export type LabelValues = Partial<Record<keyof Labels, string>>;

export function getLabelValues({ source = '', tags, priority }: Labels = {}): LabelValues {
  return { source, tags: formatTags(tags), priority: priority ?? '' };
}
