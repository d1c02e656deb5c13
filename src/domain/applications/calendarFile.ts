import ICAL from 'ical.js';
import { daysAfter } from '../../utils/days';
import type { CalendarEvent } from './calendarEvent';

export function buildCalendarFile({
  uid,
  sequence,
  title,
  fileName,
  day,
  interval,
  location,
  url,
}: CalendarEvent): {
  name: string;
  mimeType: string;
  content: string;
} {
  const properties = {
    uid,
    sequence,
    dtstamp: ICAL.Time.fromJSDate(new Date(), true),
    dtstart: interval ? ICAL.Time.fromJSDate(interval.start, true) : ICAL.Time.fromDateString(day),
    dtend: interval
      ? ICAL.Time.fromJSDate(interval.end, true)
      : ICAL.Time.fromDateString(daysAfter(day, 1)),
    summary: title,
    location,
    url,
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
    name: fileName,
    mimeType: 'text/calendar',
    content: `${calendar.toString()}\r\n`,
  };
}
