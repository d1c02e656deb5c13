import type { Application } from '../../types/application.types';
import type { Change, Fields } from '../../types/records.types';
import type { PendingWrite } from '../../types/writes.types';
import { sameJson } from '../../utils/sameJson';
import { formatRole } from '../applications/formatRole';
import { getCollectionAt } from './collections';
import { describeValue, isInternalField } from './describeValue';
import { getFieldLabel, getItemLabel, indexItems, isFields } from './fields';
import { getRootKey } from './pendingChanges';

export interface WriteDetail {
  label: string;
  text: string;
}

export interface WriteDescription {
  title: string;
  /** The application, CV or item that it belongs to. */
  subject?: string;
  /** What the write changes, so that the user can read and copy it. */
  details: WriteDetail[];
}

const ACTION_LABELS = { insert: 'New', update: 'Changed', delete: 'Deleted' };

function listFieldDetails(before: unknown, after: Fields, label?: string): WriteDetail[] {
  const oldFields = isFields(before) ? before : {};
  return Object.keys({ ...after, ...oldFields })
    .filter((name) => !isInternalField(name))
    .flatMap((name) =>
      listValueDetails(oldFields[name], after[name], name, label ?? getFieldLabel(name)),
    );
}

function listValueDetails(
  before: unknown,
  after: unknown,
  name: string,
  label: string,
): WriteDetail[] {
  if (sameJson(before, after)) return [];
  const [oldItems, newItems] = [indexItems(before), indexItems(after)];
  if (oldItems && newItems) {
    return [...new Set([...newItems.keys(), ...oldItems.keys()])].flatMap((id) => {
      const [oldItem, newItem] = [oldItems.get(id), newItems.get(id)];
      return listValueDetails(oldItem, newItem, name, getItemLabel(newItem ?? oldItem) ?? label);
    });
  }
  // A line is shown whole, as it is merged whole.
  if (isFields(after) && !('text' in after)) return listFieldDetails(before, after, label);

  const [oldText, text] = [describeValue(before, name), describeValue(after, name)];
  if (text) return [{ label, text }];
  return oldText ? [{ label: `${label} (removed)`, text: oldText }] : [];
}

function listChangeDetails({ path, base, record }: Change): WriteDetail[] {
  return record && !getCollectionAt(path).isAutomatic ? listFieldDetails(base, { ...record }) : [];
}

/** One detail for each label. A status move says the same in two records, and is shown once. */
function groupDetails(details: readonly WriteDetail[]): WriteDetail[] {
  const textsByLabel = new Map<string, Set<string>>();
  for (const { label, text } of details)
    textsByLabel.set(label, (textsByLabel.get(label) ?? new Set<string>()).add(text));
  return Array.from(textsByLabel, ([label, texts]) => {
    // An item's label is one of its own texts, such as a section's heading.
    if (texts.size > 1) texts.delete(label);
    return { label, text: [...texts].join('\n') };
  });
}

export function describeWrite(
  { changes }: PendingWrite,
  applications: readonly Application[],
): WriteDescription {
  const detailLists = changes.map(listChangeDetails);
  const details = groupDetails(detailLists.flat());
  const main =
    changes.find(({ action }, index) => action === 'delete' || detailLists[index]?.length) ??
    changes[0];
  if (!main) return { title: 'Change', details };

  const otherCount =
    new Set(changes.filter(({ path }) => path === main.path).map(getRootKey)).size - 1;
  const title = `${ACTION_LABELS[main.action]} ${getCollectionAt(main.path).label}`;
  const application = applications.find(({ id }) => getRootKey(main) === `applications/${id}`);
  return {
    title: otherCount > 0 ? `${title}, and ${otherCount} more` : title,
    subject: application ? formatRole(application) : getItemLabel(main.record ?? main.base),
    details,
  };
}
