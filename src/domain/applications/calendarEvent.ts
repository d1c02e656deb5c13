import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { isWebLink } from '../../utils/links';
import { formatFileName } from '../documents/fileName';
import { formatRole } from './formatRole';
import type { NextStep } from './nextSteps';

export interface CalendarEvent {
  uid: string;
  /** Grows with each edit, so that a calendar replaces its earlier copy of the event. */
  sequence: number;
  title: string;
  fileName: string;
  day: string;
  /** Absent for an all-day event. */
  interval?: { start: Date; end: Date };
  location: string;
  url?: string;
}

const SUBJECTS: Record<NextStep['kind'], string> = {
  deadline: 'Deadline',
  interview: 'Interview',
  followUp: 'Follow up',
  offerReply: 'Reply to offer',
  debrief: 'Debrief',
  silence: 'Follow up',
};

/** ical.js escapes a line feed, but lets a carriage return start a line of its own. */
function removeLineBreaks(text: string): string {
  return text.replace(/[\p{Cc}\s]+/gu, ' ');
}

/** An interview with a time lasts an hour on the user's clock. Any other step takes the whole day. */
export function buildCalendarEvent({
  key,
  kind,
  date,
  interview,
  application,
}: NextStep): CalendarEvent {
  const { employer, url, createdAt, updatedAt } = application;
  const start = interview?.time ? parseISO(`${date}T${interview.time}`) : undefined;
  return {
    uid: `${key}@meritfolio`,
    sequence: Math.max(Math.floor((Date.parse(updatedAt) - Date.parse(createdAt)) / 1000), 0),
    title: removeLineBreaks(`${SUBJECTS[kind]}: ${formatRole(application)}`),
    fileName: formatFileName(`${SUBJECTS[kind]} ${employer}`, date, 'ics'),
    day: date,
    interval: start && { start, end: addHours(start, 1) },
    location: removeLineBreaks(interview?.place ?? ''),
    url: [interview?.place, url].find((link) => link && isWebLink(link)),
  };
}
