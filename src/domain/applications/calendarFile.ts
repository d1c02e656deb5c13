import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import ICAL from 'ical.js';
import { daysAfter } from '../../utils/days';
import { isWebLink } from '../../utils/links';
import { datedFileName } from '../documents/fileName';
import type { NextStep } from './nextSteps';

const SUBJECTS: Record<NextStep['kind'], string> = {
  deadline: 'Deadline',
  interview: 'Interview',
  followUp: 'Follow up',
  offerReply: 'Reply to offer',
  debrief: 'Debrief',
  silence: 'Follow up',
};

/** ical.js escapes a line feed, but lets a carriage return start a line of its own. */
function withoutBreaks(text: string): string {
  return text.replace(/[\p{Cc}\s]+/gu, ' ');
}

/** An hour from the interview's time on the user's clock, or else the whole day. */
function spanOf({ date, interview }: NextStep): [ICAL.Time, ICAL.Time] {
  if (!interview?.time) {
    return [ICAL.Time.fromDateString(date), ICAL.Time.fromDateString(daysAfter(date, 1))];
  }
  const start = parseISO(`${date}T${interview.time}`);
  return [ICAL.Time.fromJSDate(start, true), ICAL.Time.fromJSDate(addHours(start, 1), true)];
}

export function buildCalendarFile(step: NextStep): {
  name: string;
  mimeType: string;
  content: string;
} {
  const { title, employer, url, createdAt, updatedAt } = step.application;
  const [dtstart, dtend] = spanOf(step);
  const properties = {
    uid: `${step.key}@meritfolio`,
    // It must grow with each change, for a calendar to replace its copy.
    sequence: Math.max(0, Math.floor((Date.parse(updatedAt) - Date.parse(createdAt)) / 1000)),
    dtstamp: ICAL.Time.fromJSDate(new Date(), true),
    dtstart,
    dtend,
    summary: withoutBreaks(`${SUBJECTS[step.kind]}: ${title} at ${employer}`),
    location: withoutBreaks(step.interview?.place ?? ''),
    url: [step.interview?.place, url].find((link) => link && isWebLink(link)),
  };

  const event = new ICAL.Component('vevent');
  for (const [name, value] of Object.entries(properties)) {
    if (value) event.addPropertyWithValue(name, value);
  }
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Meritfolio//Applications//EN');
  calendar.addSubcomponent(event);
  return {
    name: datedFileName(`${SUBJECTS[step.kind]} ${employer}`, step.date, 'ics'),
    mimeType: 'text/calendar',
    content: `${calendar.toString()}\r\n`,
  };
}
