import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import type { FitRow } from './assessFit';

export function buildPriorityChange(
  application: Application,
  requirement: string,
  priority: FitRow['priority'],
): Change {
  const desirableRequirements = application.requirements.filter((each) =>
    each === requirement
      ? priority === 'desirable'
      : application.desirableRequirements?.includes(each),
  );
  return updateRecord(collections.applications, application, { desirableRequirements });
}
