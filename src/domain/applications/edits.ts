import type { Application, Interview } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { upsertItem } from '../../utils/arrays';
import { updateRecord } from '../records/changes';
import { collections } from '../records/collections';

export function buildFieldChanges(
  application: Application,
  fields: Partial<Application>,
): Change[] {
  return [updateRecord(collections.applications, application, fields)];
}

export function buildInterviewChanges(application: Application, interview: Interview): Change[] {
  return buildFieldChanges(application, {
    interviews: upsertItem(application.interviews, interview),
  });
}

export function buildSkipDebriefChanges(application: Application, interview: Interview): Change[] {
  return buildInterviewChanges(application, { ...interview, isDebriefSkipped: true });
}

/** Records a follow-up made on `day`, in place of any that is due. */
export function buildFollowedUpChanges(application: Application, day: string): Change[] {
  return buildFieldChanges(application, { followUpDate: undefined, followedUpDate: day });
}
