import type { Application, Status } from '../../types/application.types';

export type StatusGroups = Record<Status, Application[]>;

export function groupByStatus(applications: readonly Application[]): StatusGroups {
  const groups: StatusGroups = { saved: [], applied: [], interviewing: [], offer: [], closed: [] };
  for (const application of applications) groups[application.status].push(application);
  return groups;
}
