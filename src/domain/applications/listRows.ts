import type { Application, Status } from '../../types/application.types';
import type { StatusGroups } from './groups';

export type ListRow =
  | { type: 'upNext'; key: string }
  | { type: 'heading'; key: string; status: Status; count: number }
  | { type: 'card'; key: string; application: Application };

/** Flattens the groups for `statuses` into heading and card rows, omitting empty groups. */
export function buildListRows(
  groups: StatusGroups,
  statuses: readonly Status[],
  includeUpNext: boolean,
): ListRow[] {
  const rows: ListRow[] = includeUpNext ? [{ type: 'upNext', key: ':upNext' }] : [];
  for (const status of statuses) {
    const count = groups[status].length;
    if (count > 0) rows.push({ type: 'heading', key: `:${status}`, status, count });
    for (const application of groups[status])
      rows.push({ type: 'card', key: application.id, application });
  }
  return rows;
}
