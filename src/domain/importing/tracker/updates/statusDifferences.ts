import {
  getFurthestStage,
  getStatusRank,
  getStageDatesAfter,
  STAGES,
} from '@/domain/applications/stages';
import { formatStatus } from '@/domain/applications/statuses';
import { insertRecord, updateRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import type { Application, StatusEvent } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { FIELD_LABELS } from '../fields';
import type { RowReading } from '../rows/readRows';
import { createEvents, getTimelineSteps } from '../rowTimeline';
import type { StatusFields } from '../tracker';
import type { Difference } from './difference';

function isSameStatus(row: StatusFields, stored: StatusFields): boolean {
  return row.status === stored.status && (!row.outcome || row.outcome === stored.outcome);
}

/** A reply supersedes `No reply`, and a reason supersedes none. */
function hasMovedOn(row: StatusFields, stored: StatusFields): boolean {
  if (stored.status !== 'closed') return getStatusRank(row.status) > getStatusRank(stored.status);
  return row.status === 'closed' && (stored.outcome ?? 'noReply') === 'noReply';
}

function getMovedFields(
  { application }: RowReading,
  stored: Application,
  statusDate: string,
): Partial<Application> {
  const { status, outcome } = application;
  const knownDates = Object.fromEntries(
    STAGES.map(({ field }) => [field, stored[field] ?? application[field]]),
  );
  const [furthest] = [getFurthestStage(stored), getFurthestStage(application)].sort(
    (a, b) => getStatusRank(b) - getStatusRank(a),
  );
  return {
    ...getStageDatesAfter(knownDates, status, statusDate),
    status,
    statusDate,
    outcome,
    previousStatus: status === 'closed' ? furthest : undefined,
  };
}

/** A row that is behind its application is offered too, but not suggested. */
export function compareStatus(row: RowReading, stored: Application): Difference[] {
  const { application, isDateBorrowed, isStatusMissing, doubts } = row;
  if (isStatusMissing || isSameStatus(application, stored)) return [];
  const { statusDate: rowDate = stored.statusDate } = application;
  const statusDate = isDateBorrowed && rowDate < stored.statusDate ? stored.statusDate : rowDate;
  const steps = getTimelineSteps(row, statusDate).filter(
    ({ to }, index, all) =>
      index === all.length - 1 || getStatusRank(to) > getStatusRank(stored.status),
  );
  const difference: Difference = {
    key: 'status',
    label: 'Status',
    before: formatStatus(stored.status, stored.outcome),
    after: formatStatus(application.status, application.outcome),
    isSuggested: hasMovedOn(application, stored) && doubts.length === 0,
    fields: getMovedFields(row, stored, statusDate),
    buildChanges: (importTime) =>
      createEvents(steps, importTime, {
        from: stored.status,
        idPrefix: `imported-${importTime.getTime()}`,
      }).map((event) => insertRecord(collections.events(stored.id), event)),
  };
  return [difference];
}

/** Corrects the card and the timeline together, so it needs the stored `events`. */
export function compareAppliedDate(
  { application: { appliedDate } }: RowReading,
  stored: Application,
  events: readonly StatusEvent[] | undefined,
): Difference[] {
  const before = stored.appliedDate;
  if (!events || !before || !appliedDate || appliedDate === before) return [];
  // A later status that borrowed the date of applying follows it.
  const redated = events.filter(({ to, date }) => to !== 'saved' && date === before);
  const difference: Difference = {
    key: 'appliedDate',
    label: FIELD_LABELS.appliedDate,
    before: formatDay(before),
    after: formatDay(appliedDate),
    isSuggested: false,
    fields: Object.fromEntries(
      (['statusDate', ...STAGES.map(({ field }) => field)] as const)
        .filter((field) => stored[field] === before)
        .map((field) => [field, appliedDate]),
    ),
    buildChanges: () =>
      redated.map((event) =>
        updateRecord(collections.events(stored.id), event, { date: appliedDate }),
      ),
  };
  return [difference];
}
