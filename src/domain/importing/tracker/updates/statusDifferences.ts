import {
  getFurthestStage,
  getStatusRank,
  getStageDatesAfter,
  hasReachedStage,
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
import type { StatusFields, TimelineStep } from '../tracker';
import type { Difference } from './difference';

const IMPORT_DATE_NOTE = 'The file gave no new date for this, so it has the day of the import.';

function isSameStatus(row: StatusFields, stored: StatusFields): boolean {
  return row.status === stored.status && (!row.outcome || row.outcome === stored.outcome);
}

/** A reply supersedes `No reply`, and a reason supersedes none. */
function hasMovedOn(row: StatusFields, stored: StatusFields): boolean {
  if (stored.status !== 'closed') return getStatusRank(row.status) > getStatusRank(stored.status);
  return row.status === 'closed' && (stored.outcome ?? 'noReply') === 'noReply';
}

/**
 * True if the row has moved on to a stage that awaits a reply, and has no new date for it. An older
 * date would have the application listed under "No news" at once.
 */
function isUndatedAdvance(
  { application, isDateBorrowed }: RowReading,
  stored: Application,
): boolean {
  const { status, statusDate = stored.statusDate, appliedDate, interviewingDate } = application;
  const lacksStageDate =
    (status === 'applied' && !appliedDate) || (status === 'interviewing' && !interviewingDate);
  const isDateStale = isDateBorrowed || statusDate === stored.statusDate;
  return lacksStageDate && isDateStale && hasMovedOn(application, stored);
}

/** The row's moves after the stored status. The app's own CSV also holds those before it. */
function listNewSteps(row: RowReading, stored: Application, statusDate: string): TimelineStep[] {
  const steps = getTimelineSteps(row, statusDate);
  const earlierSteps = steps.slice(0, -1);
  const storedIndex = earlierSteps.findLastIndex(({ to }) => to === stored.status);
  return [
    ...earlierSteps
      .slice(storedIndex + 1)
      .filter(({ to }) => getStatusRank(to) > getStatusRank(stored.status)),
    ...steps.slice(-1),
  ];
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

function planMove(
  row: RowReading,
  stored: Application,
  today: string,
): { fields: Partial<Application>; steps: TimelineStep[] } {
  const { status, statusNote, statusDate: rowDate = stored.statusDate } = row.application;
  if (isUndatedAdvance(row, stored)) {
    const note = [statusNote, IMPORT_DATE_NOTE].filter(Boolean).join(' ');
    return {
      // Progress must not measure the wait for a reply up to the day of the import.
      fields: { ...getMovedFields(row, stored, today), interviewingDate: undefined },
      steps: [...listNewSteps(row, stored, today).slice(0, -1), { to: status, date: today, note }],
    };
  }
  const statusDate =
    row.isDateBorrowed && rowDate < stored.statusDate ? stored.statusDate : rowDate;
  const isDateBorrowed = row.isDateBorrowed || !row.application.statusDate;
  return {
    fields: getMovedFields(row, stored, statusDate),
    steps: listNewSteps({ ...row, isDateBorrowed }, stored, statusDate),
  };
}

/** A row that is behind its application is offered too, but not suggested. */
export function compareStatus(row: RowReading, stored: Application, today: string): Difference[] {
  const { application, isStatusMissing, doubts } = row;
  if (isStatusMissing || isSameStatus(application, stored)) return [];
  const { fields, steps } = planMove(row, stored, today);
  const difference: Difference = {
    key: 'status',
    label: 'Status',
    before: formatStatus(stored.status, stored.outcome),
    after: formatStatus(application.status, application.outcome),
    isSuggested: hasMovedOn(application, stored) && doubts.length === 0,
    fields,
    buildChanges: (importTime) =>
      createEvents(steps, importTime, {
        from: stored.status,
        idPrefix: `imported-${importTime.getTime()}`,
      }).map((event) => insertRecord(collections.events(stored.id), event)),
  };
  return [difference];
}

/** Offers a date of applying to an application that was sent and has none. */
export function compareMissingAppliedDate(
  { application: { appliedDate } }: RowReading,
  stored: Application,
): Difference[] {
  if (!appliedDate || stored.appliedDate || !hasReachedStage(stored, 'applied')) return [];
  const difference: Difference = {
    key: 'appliedDate',
    label: FIELD_LABELS.appliedDate,
    after: formatDay(appliedDate),
    // After the stored status's date, it may be that of a second application for the role.
    isSuggested: appliedDate <= stored.statusDate,
    fields: { appliedDate },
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
