import type { Application, Role, StatusEvent } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { now } from '../../utils/days';
import { createRecord, insertRecord } from '../records/changes';
import { MAIN, collections } from '../records/collections';
import { getFurthestStage, getStageDatesAfter, type StageDates } from './stages';

export type NewApplication = Role &
  StageDates &
  Pick<
    Application,
    | 'status'
    | 'statusDate'
    | 'outcome'
    | 'previousStatus'
    | 'interviews'
    | 'followUpDate'
    | 'contacts'
  > & { postingText: string };

function buildFirstEvents(application: Application): StatusEvent[] {
  const { status, statusDate, outcome, appliedDate, createdAt: at } = application;
  const current = { id: 'added', to: status, date: statusDate, at, outcome };
  if (appliedDate === undefined || status === 'applied') return [current];
  return [
    { id: 'added-applied', to: 'applied', date: appliedDate, at },
    { ...current, from: 'applied' },
  ];
}

/** An application at any status, with its posting, if it has one, and the start of its timeline. */
export function buildNewApplicationChanges(
  id: string,
  { postingText, outcome, previousStatus, ...fields }: NewApplication,
  timeline?: readonly StatusEvent[],
): Change[] {
  const { status, statusDate, appliedDate } = fields;
  const closing = status === 'closed' && {
    outcome,
    previousStatus:
      previousStatus ??
      getFurthestStage({ status, outcome, previousStatus: appliedDate ? 'applied' : 'saved' }),
  };
  const at = now();
  const stageDates = getStageDatesAfter(fields, status, statusDate);
  const application = createRecord(id, { ...fields, ...stageDates, ...closing }, at);
  return [
    insertRecord(collections.applications, application),
    ...(postingText
      ? [insertRecord(collections.posting(id), createRecord(MAIN, { postingText }, at))]
      : []),
    ...(timeline ?? buildFirstEvents(application)).map((event) =>
      insertRecord(collections.events(id), event),
    ),
  ];
}
