import type { Application, Status } from '../../types/application.types';

export type StatusGroups = Record<Status, Application[]>;

export function groupByStatus(applications: readonly Application[]): StatusGroups {
  const groups: StatusGroups = { saved: [], applied: [], interviewing: [], offer: [], closed: [] };
  for (const application of applications) groups[application.status].push(application);
  return groups;
}

/** Returns the id of the next application in the group that contains `id`, or else the previous. */
export function findAdjacentId(groups: StatusGroups, id: string): string | undefined {
  for (const group of Object.values(groups)) {
    const index = group.findIndex((application) => application.id === id);
    if (index !== -1) return (group[index + 1] ?? group[index - 1])?.id;
  }
  return undefined;
}
