import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import type { PendingWrite } from '../../types/writes.types';
import { getCollectionAt } from './collections';
import { describeValue, getItemLabel } from './describeValue';
import { getRootKey } from './pendingChanges';

export interface WriteDescription {
  title: string;
  /** The application, CV or item that it belongs to. */
  subject?: string;
  /** What the write adds, so that the user can read and copy it. */
  text: string;
}

const ACTION_LABELS = { insert: 'New', update: 'Changed', delete: 'Deleted' };

function listAddedLines({ base, record }: Change): string[] {
  const baseLines = new Set(describeValue(base).split('\n'));
  return describeValue(record)
    .split('\n')
    .filter((line) => !baseLines.has(line));
}

export function describeWrite(
  { changes }: PendingWrite,
  applications: readonly Application[],
): WriteDescription {
  const text = [...new Set(changes.flatMap(listAddedLines))].join('\n');
  const [first] = changes;
  if (!first) return { title: 'Change', text };

  const otherCount =
    new Set(changes.filter(({ path }) => path === first.path).map(getRootKey)).size - 1;
  const title = `${ACTION_LABELS[first.action]} ${getCollectionAt(first.path).label}`;
  const application = applications.find(({ id }) => getRootKey(first) === `applications/${id}`);
  return {
    title: otherCount > 0 ? `${title}, and ${otherCount} more` : title,
    subject: application
      ? `${application.title} at ${application.employer}`
      : getItemLabel(first.record ?? first.base),
    text,
  };
}
