import { PRIORITIES, type Application } from '../../types/application.types';
import { compareText, fold } from '../../utils/text';
import type { Clock } from './clock';
import { formatTags } from './labels';
import type { NextStep } from './nextSteps';
import { getStatusRank } from './stages';
import { createSummaryStepFinder } from './upNext';

export type SortField =
  | 'title'
  | 'employer'
  | 'location'
  | 'status'
  | 'statusDate'
  | 'nextStep'
  | 'deadline'
  | 'source'
  | 'tags'
  | 'priority';

export interface SortOrder {
  field: SortField;
  isDescending: boolean;
}

export const DEFAULT_SORT_ORDER: SortOrder = { field: 'statusDate', isDescending: true };

export const SORT_PRESETS: readonly { label: string; order: SortOrder }[] = [
  { label: 'Latest first', order: DEFAULT_SORT_ORDER },
  { label: 'Oldest first', order: { field: 'statusDate', isDescending: false } },
  { label: 'Next deadline', order: { field: 'deadline', isDescending: false } },
  { label: 'Highest priority', order: { field: 'priority', isDescending: false } },
  { label: 'Employer, A to Z', order: { field: 'employer', isDescending: false } },
  { label: 'Job title, A to Z', order: { field: 'title', isDescending: false } },
];

/** Returns the order after a press on the column heading of `field`. */
export function toggleSortOrder(order: SortOrder, field: SortField): SortOrder {
  if (order.field === field) return { field, isDescending: !order.isDescending };
  return { field, isDescending: field === DEFAULT_SORT_ORDER.field };
}

/** Deadlines that are still ahead precede those that have passed. */
function getDeadlineKey(deadline: string | undefined, today: string): string {
  return deadline ? `${deadline >= today ? 1 : 3}${deadline}` : '';
}

/** Steps that are due precede silences, which precede expired deadlines. */
function getStepKey(step: NextStep | undefined, today: string): string {
  if (!step || step.kind === 'deadline') return getDeadlineKey(step?.date, today);
  return `${step.kind === 'silence' ? 2 : 1}${step.date}${step.interview?.time ?? ''}`;
}

/** A key is empty if the application has no value for its field. */
function createKeyGetters(clock: Clock): Record<SortField, (application: Application) => string> {
  const findSummaryStep = createSummaryStepFinder(clock);
  return {
    title: ({ employer, title }) => fold(`${title}\n${employer}`),
    employer: ({ employer, title }) => fold(`${employer}\n${title}`),
    location: ({ location = '' }) => fold(location),
    status: ({ status, outcome = '', statusDate }) =>
      `${getStatusRank(status)}${outcome}${statusDate}`,
    statusDate: ({ statusDate, createdAt }) => statusDate + createdAt,
    nextStep: (application) => getStepKey(findSummaryStep(application), clock.today),
    deadline: ({ deadline }) => getDeadlineKey(deadline, clock.today),
    source: ({ source = '' }) => fold(source),
    tags: ({ tags }) => fold(formatTags(tags)),
    priority: ({ priority }) => (priority ? String(PRIORITIES.indexOf(priority)) : ''),
  };
}

/** Applications without a value for `field` come last in both directions. */
export function sortApplications(
  applications: readonly Application[],
  { field, isDescending }: SortOrder,
  clock: Clock,
): Application[] {
  const getKey = createKeyGetters(clock)[field];
  const direction = isDescending ? -1 : 1;
  return applications
    .map((application) => ({ application, key: getKey(application) }))
    .sort((a, b) => Number(!a.key) - Number(!b.key) || direction * compareText(a.key, b.key))
    .map(({ application }) => application);
}
