import * as v from 'valibot';
import { getLinkKey } from '@/domain/applications/duplicates';
import { deduplicateLabels, formatTags, PRIORITY_LABELS } from '@/domain/applications/labels';
import { applicationSchema, type Application } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { fold } from '@/utils/text';
import { FIELD_LABELS } from '../fields';
import type { ImportedApplication } from '../tracker';
import type { Difference } from './difference';

type Compared = ImportedApplication | Application;

interface ValueField {
  name: keyof ImportedApplication & keyof Application;
  label: string;
  format: (application: Compared) => string | undefined;
  normalize?: (text: string) => string;
}

const VALUE_FIELDS: ValueField[] = [
  { name: 'title', label: FIELD_LABELS.title, format: ({ title }) => title },
  { name: 'location', label: FIELD_LABELS.location, format: ({ location }) => location },
  {
    name: 'url',
    label: FIELD_LABELS.url,
    format: ({ url }) => url,
    normalize: (url) => getLinkKey(url) ?? url,
  },
  { name: 'salaryNote', label: FIELD_LABELS.salary, format: ({ salaryNote }) => salaryNote },
  { name: 'source', label: FIELD_LABELS.source, format: ({ source }) => source },
  {
    name: 'priority',
    label: FIELD_LABELS.priority,
    format: ({ priority }) => priority && PRIORITY_LABELS[priority],
  },
  {
    name: 'deadline',
    label: FIELD_LABELS.deadline,
    format: ({ deadline }) => deadline && formatDay(deadline),
  },
  {
    name: 'followUpDate',
    label: FIELD_LABELS.followUpDate,
    format: ({ followUpDate }) => followUpDate && formatDay(followUpDate),
  },
  {
    name: 'requirements',
    label: FIELD_LABELS.requirements,
    format: ({ requirements }) => requirements.join('; '),
  },
];

function compareValue(
  { name, label, format, normalize = fold }: ValueField,
  row: ImportedApplication,
  stored: Application,
): Difference[] {
  const [before, after] = [format(stored) || undefined, format(row)];
  if (!after || (before && normalize(before) === normalize(after))) return [];
  return [{ key: name, label, before, after, isSuggested: !before, fields: { [name]: row[name] } }];
}

/** Returns the items of `incoming` that `stored` lacks, with ids that no stored item has. */
function findNewItems<Item extends { id: string }>(
  incoming: readonly Item[],
  stored: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const storedKeys = new Set(stored.map(getKey));
  const lastNumber = Math.max(
    0,
    ...stored.map(({ id }) => Number(/^imported-(\d+)$/.exec(id)?.[1] ?? 0)),
  );
  return incoming
    .filter((item) => !storedKeys.has(getKey(item)))
    .map((item, index) => ({ ...item, id: `imported-${lastNumber + index + 1}` }));
}

/** Lists only grow: an item that the row lacks may have been added in the app. */
function compareLists(row: ImportedApplication, stored: Application): Difference[] {
  const { tags = [], interviews = [], contacts = [] } = stored;
  const allTags = deduplicateLabels([...tags, ...(row.tags ?? [])]);
  const newInterviews = findNewItems(row.interviews ?? [], interviews, ({ date }) => date);
  const newContacts = findNewItems(row.contacts ?? [], contacts, ({ name }) => fold(name));
  const additions = [
    {
      key: 'tags',
      label: 'New tags',
      after: formatTags(allTags.slice(tags.length)),
      fields: { tags: allTags },
    },
    {
      key: 'interviews',
      label: 'New interview',
      after: newInterviews.map(({ date }) => formatDay(date)).join(', '),
      fields: { interviews: [...interviews, ...newInterviews] },
    },
    {
      key: 'contacts',
      label: 'New contact',
      after: newContacts.map(({ name }) => name).join(', '),
      fields: { contacts: [...contacts, ...newContacts] },
    },
  ];
  return additions
    .filter(({ after, fields }) => after && v.is(applicationSchema, { ...stored, ...fields }))
    .map((addition) => ({ ...addition, isSuggested: true }));
}

/** An empty cell is never a difference, so an import removes nothing. */
export function compareFields(
  row: ImportedApplication,
  stored: Application,
  skippedFields: readonly string[],
): Difference[] {
  const isFollowUpDone = (row.followUpDate ?? '') <= (stored.followedUpDate ?? '');
  const fields = VALUE_FIELDS.filter(
    ({ name }) => !skippedFields.includes(name) && !(name === 'followUpDate' && isFollowUpDone),
  );
  return [
    ...fields.flatMap((field) => compareValue(field, row, stored)),
    ...compareLists(row, stored),
  ];
}
