import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';

/** `prepareChanges` may send several requests, each of which has a timeout. */
const MAX_CONCURRENT_COUNT = 10;

export async function prepareChangeGroups(
  applications: readonly Application[],
  prepareChanges: (application: Application) => Promise<Change[]>,
): Promise<Change[][]> {
  const changeGroups: Change[][] = [];
  for (let start = 0; start < applications.length; start += MAX_CONCURRENT_COUNT) {
    const chunk = applications.slice(start, start + MAX_CONCURRENT_COUNT);
    changeGroups.push(...(await Promise.all(chunk.map(prepareChanges))));
  }
  return changeGroups;
}
