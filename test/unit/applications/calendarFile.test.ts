import ICAL from 'ical.js';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildCalendarEvent } from '@/domain/applications/calendarEvent';
import { buildCalendarFile } from '@/domain/applications/calendarFile';
import { getDatedSteps } from '@/domain/applications/nextSteps';
import { createApplication } from './builders';

const buildFile = (fields: object) =>
  buildCalendarFile(buildCalendarEvent(getDatedSteps(createApplication(fields))[0]));
const buildLines = (fields: object) => buildFile(fields).content.split('\r\n');

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ['America/Los_Angeles', '20270302T073000Z', '20270302T083000Z'],
  ['Pacific/Auckland', '20270301T103000Z', '20270301T113000Z'],
])('a calendar file made in %s', (zone, start, end) => {
  it('keeps a deadline on its day', () => {
    vi.stubEnv('TZ', zone);
    expect(buildLines({ deadline: '2027-03-01' })).toEqual(
      expect.arrayContaining([
        'DTSTART;VALUE=DATE:20270301',
        'DTEND;VALUE=DATE:20270302',
        'SUMMARY:Deadline: Data Analyst at Northwind',
      ]),
    );
  });

  it('gives an interview an hour from its local time', () => {
    vi.stubEnv('TZ', zone);
    const interviews = [
      { id: 'i1', date: '2027-03-01', time: '23:30', place: 'https://meet.example/x' },
    ];
    expect(buildLines({ interviews })).toEqual(
      expect.arrayContaining([`DTSTART:${start}`, `DTEND:${end}`, 'URL:https://meet.example/x']),
    );
  });
});

describe('a calendar file', () => {
  it('has what every calendar requires, and a legal name', () => {
    const { name, content } = buildFile({ employer: 'R&D/QA?', followUpDate: '2027-03-01' });
    expect(name).toBe('Follow up R&DQA-2027-03-01.ics');
    expect(content).toMatch(/^BEGIN:VCALENDAR\r\nVERSION:2\.0\r\nPRODID:/);
    expect(content).toMatch(/\r\nUID:a1-followUp@meritfolio\r\n/);
    expect(content).toMatch(/\r\nDTSTAMP:\d{8}T\d{6}Z\r\n/);
    expect(content).toMatch(/END:VCALENDAR\r\n$/);
  });

  it('keeps what the user wrote as text', () => {
    const title = `Lead; R&D, \\ ${'東京電機'.repeat(20)}`;
    const { content } = buildFile({
      title,
      employer: 'X\rATTENDEE:y\nEND:VEVENT',
      deadline: '2027-03-01',
    });
    const event = ICAL.Component.fromString(content).getFirstSubcomponent('vevent');
    expect(event.getFirstPropertyValue('summary')).toBe(
      `Deadline: ${title} at X ATTENDEE:y END:VEVENT`,
    );
    expect(content).not.toMatch(/^ATTENDEE/m);
  });
});

it('writes an offer’s reply date as an all-day event without its pay', () => {
  const { content } = buildFile({
    status: 'offer',
    offer: { amount: 47_500, terms: 'Car', replyByDate: '2027-03-01' },
  });
  const event = new ICAL.Event(ICAL.Component.fromString(content).getFirstSubcomponent('vevent'));
  expect([event.summary, event.startDate.toString(), event.description]).toEqual([
    'Reply to offer: Data Analyst at Northwind',
    '2027-03-01',
    null,
  ]);
});
