import type { Application, Interview } from '../../types/application.types';
import type { Change, Identified } from '../../types/records.types';
import { updateRecord } from '../records/changes';
import { collections } from '../records/collections';

export function buildFieldChanges(
  application: Application,
  fields: Partial<Application>,
): Change[] {
  return [updateRecord(collections.applications, application, fields)];
}

/** Replaces the element that has the id of `item`, keeping its index, or appends `item`. */
export function upsertItem<Item extends Identified>(
  items: readonly Item[] = [],
  item: Item,
): Item[] {
  return [...new Map([...items, item].map((each) => [each.id, each])).values()];
}

export function removeItem<Item extends Identified>(
  items: readonly Item[] = [],
  id: string,
): Item[] {
  return items.filter((each) => each.id !== id);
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
