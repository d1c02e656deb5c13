// The structure of a record of any collection, and what users call its parts.
import type { Fields } from '../../types/records.types';
import { capitalizeText } from '../../utils/text';

const FIELD_LABELS: Partial<Record<string, string>> = {
  aiConsent: 'AI consent',
  answers: 'Answer',
  completedDate: 'Completed',
  contacts: 'Contact',
  current: 'End date',
  customText: 'Your wording',
  experienceId: 'Job',
  followedUpDate: 'Followed up',
  followUpDate: 'Follow-up',
  interviews: 'Interview',
  lines: 'Text',
  outcome: 'Reason',
  postingText: 'Posting',
  replyByDate: 'Reply by',
  salaryNote: 'Salary',
  sections: 'Section',
  snapshot: 'Document',
  statusDate: 'Date',
  to: 'Status',
  url: 'Link',
};

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns undefined unless `value` is absent or a list of items with distinct ids. */
export function indexItems(value: unknown = []): Map<string, Fields> | undefined {
  if (!Array.isArray(value)) return undefined;
  const itemsById = new Map<string, Fields>();
  for (const item of value.filter(isFields)) {
    const id = item.id ?? item.key;
    if (typeof id === 'string') itemsById.set(id, item);
  }
  return itemsById.size === value.length ? itemsById : undefined;
}

/** Most names read well once they are split: `startDate` becomes `Start date`. */
export function getFieldLabel(name: string): string {
  const words = name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return FIELD_LABELS[name] ?? capitalizeText(words);
}

export function getItemLabel(item: unknown): string | undefined {
  if (!isFields(item)) return undefined;
  // The key of a fit answer is its requirement.
  const requirement = 'items' in item && item.key;
  const labels = [
    getItemLabel(item.entry),
    item.title,
    item.heading,
    item.name,
    item.question,
    requirement,
  ];
  return labels.find((label): label is string => typeof label === 'string' && label !== '');
}
