import * as v from 'valibot';
import { deduplicateLabels, formatTags } from '@/domain/applications/labels';
import { applicationSchema, type Application } from '@/types/application.types';
import { upsertItem } from '@/utils/arrays';
import { formatDay } from '@/utils/days';
import { fold } from '@/utils/text';
import type { ImportedApplication } from '../tracker';
import type { Difference } from './difference';

/** The ids that the row readers and `compareItems` give. The app's own are random. */
const IMPORTED_ID = /^(?:imported|interview|contact)(?:-\d+)?$/;

interface ItemComparison<Item> {
  /** In the row only, with ids that no stored item has. */
  newItems: Item[];
  /** Imported earlier and not in the row, so changed since in the sheet or in the app. */
  changedItems: Item[];
}

function compareItems<Item extends { id: string }>(
  incoming: readonly Item[],
  stored: readonly Item[],
  getKey: (item: Item) => string,
): ItemComparison<Item> {
  const storedKeys = new Set(stored.map(getKey));
  const incomingKeys = new Set(incoming.map(getKey));
  const lastNumber = Math.max(
    0,
    ...stored.map(({ id }) => Number(/^imported-(\d+)$/.exec(id)?.[1] ?? 0)),
  );
  return {
    newItems: incoming
      .filter((item) => !storedKeys.has(getKey(item)))
      .map((item, index) => ({ ...item, id: `imported-${lastNumber + index + 1}` })),
    changedItems: stored.filter(
      (item) => IMPORTED_ID.test(item.id) && !incomingKeys.has(getKey(item)),
    ),
  };
}

function compareTags(row: ImportedApplication, { tags = [] }: Application): Difference {
  const allTags = deduplicateLabels([...tags, ...(row.tags ?? [])]);
  return {
    key: 'tags',
    label: 'New tags',
    after: formatTags(allTags.slice(tags.length)),
    isSuggested: true,
    fields: { tags: allTags },
  };
}

/** A changed date moves its interview, unless it follows one that is over: that is a further round. */
function compareInterviews(
  row: ImportedApplication,
  { interviews = [] }: Application,
  today: string,
): Difference {
  const { newItems, changedItems } = compareItems(
    row.interviews ?? [],
    interviews,
    ({ date }) => date,
  );
  const [first, ...laterItems] = newItems;
  const after = newItems.map(({ date }) => formatDay(date)).join(', ');
  const moved = first && changedItems.find(({ date }) => date > today || date > first.date);
  if (!first || !moved) {
    const fields = { interviews: [...interviews, ...newItems] };
    return { key: 'interviews', label: 'New interview', after, isSuggested: true, fields };
  }
  const rescheduled = { ...moved, date: first.date, time: first.time ?? moved.time };
  return {
    key: 'interviews',
    label: 'Interview',
    before: formatDay(moved.date),
    after,
    isSuggested: first.date > moved.date,
    fields: { interviews: [...upsertItem(interviews, rescheduled), ...laterItems] },
  };
}

function compareContacts(row: ImportedApplication, { contacts = [] }: Application): Difference {
  const { newItems, changedItems } = compareItems(row.contacts ?? [], contacts, ({ name }) =>
    fold(name),
  );
  return {
    key: 'contacts',
    label: 'New contact',
    after: newItems.map(({ name }) => name).join(', '),
    // It may be a stored contact whose name was corrected.
    isSuggested: changedItems.length === 0,
    fields: { contacts: [...contacts, ...newItems] },
  };
}

/** Lists never shrink: an item that the row lacks may have been added in the app. */
export function compareLists(
  row: ImportedApplication,
  stored: Application,
  today: string,
): Difference[] {
  return [
    compareTags(row, stored),
    compareInterviews(row, stored, today),
    compareContacts(row, stored),
  ].filter(({ after, fields }) => after && v.is(applicationSchema, { ...stored, ...fields }));
}
