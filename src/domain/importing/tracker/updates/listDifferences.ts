import * as v from 'valibot';
import { deduplicateLabels, formatTags } from '@/domain/applications/labels';
import {
  applicationSchema,
  type Application,
  type Contact,
  type Interview,
} from '@/types/application.types';
import { upsertItem } from '@/utils/arrays';
import { formatDay } from '@/utils/days';
import { fold, joinDetails } from '@/utils/text';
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

/** Finds an interview whose day the row shares, and to which it gives another time. */
function compareInterviewTimes(
  incoming: readonly Interview[],
  stored: readonly Interview[],
): Difference | undefined {
  const isListed = (list: readonly Interview[], { date, time }: Interview): boolean =>
    list.some((other) => other.date === date && other.time === time);
  for (const { date, time } of incoming.filter((each) => !isListed(stored, each))) {
    const moved = stored.find((each) => each.date === date && !isListed(incoming, each));
    if (!moved || !time) continue;
    return {
      key: 'interviews',
      label: `Interview on ${formatDay(date)}`,
      before: moved.time,
      after: time,
      isSuggested: !moved.time,
      fields: { interviews: upsertItem(stored, { ...moved, time }) },
    };
  }
  return undefined;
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
  const timeDifference = !first && compareInterviewTimes(row.interviews ?? [], interviews);
  if (timeDifference) return timeDifference;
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

function formatContactDetails({ role, email, phone }: Contact): string {
  return joinDetails(role, email, phone);
}

/** Finds a contact whose name the row shares, and to whom it gives other details. */
function compareContactDetails(
  incoming: readonly Contact[],
  stored: readonly Contact[],
): Difference | undefined {
  for (const contact of incoming) {
    const [known, ...others] = stored.filter(({ name }) => fold(name) === fold(contact.name));
    if (!known || others.length > 0) continue;
    const { role = known.role, email = known.email, phone = known.phone } = contact;
    const updated = { ...known, role, email, phone };
    const [before, after] = [formatContactDetails(known), formatContactDetails(updated)];
    if (after === before) continue;
    return {
      key: 'contacts',
      label: known.name,
      before: before || undefined,
      after,
      isSuggested: (['role', 'email', 'phone'] as const).every(
        (field) => !known[field] || known[field] === updated[field],
      ),
      fields: { contacts: upsertItem(stored, updated) },
    };
  }
  return undefined;
}

function compareContacts(row: ImportedApplication, { contacts = [] }: Application): Difference {
  const { newItems, changedItems } = compareItems(row.contacts ?? [], contacts, ({ name }) =>
    fold(name),
  );
  const detailsDifference =
    newItems.length === 0 && compareContactDetails(row.contacts ?? [], contacts);
  if (detailsDifference) return detailsDifference;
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
