import type { Application } from '../../types/application.types';
import { fold } from '../../utils/text';
import { compareText } from './compareText';

export const SORT_ORDERS = ['latest', 'oldest', 'deadline', 'employer', 'title'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const SORT_LABELS: Record<SortOrder, string> = {
  latest: 'Latest first',
  oldest: 'Oldest first',
  deadline: 'Next deadline',
  employer: 'Employer, A to Z',
  title: 'Job title, A to Z',
};

function activityKey({ statusDate, createdAt }: Application): string {
  return statusDate + createdAt;
}

/** Deadlines still ahead, then those that have passed, then roles without one. */
function deadlineKey({ deadline }: Application, today: string): string {
  if (!deadline) return '3';
  return (deadline >= today ? '1' : '2') + deadline;
}

const SORT_KEYS: Record<SortOrder, (application: Application, today: string) => string> = {
  latest: activityKey,
  oldest: activityKey,
  deadline: deadlineKey,
  employer: ({ employer, title }) => fold(`${employer}\n${title}`),
  title: ({ employer, title }) => fold(`${title}\n${employer}`),
};

export function sortApplications(
  applications: readonly Application[],
  order: SortOrder,
  today: string,
): Application[] {
  const direction = order === 'latest' ? -1 : 1;
  return applications
    .map((application) => ({ application, key: SORT_KEYS[order](application, today) }))
    .sort((a, b) => direction * compareText(a.key, b.key))
    .map(({ application }) => application);
}
