import { afterEach, expect, test, vi } from 'vitest';
import { MAX_REMINDER_COUNT, planReminders } from '@/domain/reminders/planReminders';
import { daysAfter, dayOf } from '@/utils/days';
import { createApplication } from '../applications/builders';

function describeReminders(fields: object, now = new Date(2027, 1, 1)) {
  return planReminders([createApplication(fields)], now).map(
    ({ time, title }) => `${dayOf(time)} ${time.toTimeString().slice(0, 5)} ${title}`,
  );
}

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'in %s, an interview has a reminder the evening before and two hours before',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(
      describeReminders({ interviews: [{ id: 'i', date: '2027-03-01', time: '14:30' }] }),
    ).toEqual([
      '2027-02-28 18:00 Interview tomorrow at 14:30',
      '2027-03-01 12:30 Interview today at 14:30',
    ]);
  },
);

test('a deadline has a reminder two days before and on the day', () => {
  expect(describeReminders({ deadline: '2027-03-01' })).toEqual([
    '2027-02-27 09:00 Apply by Mon 1 Mar',
    '2027-03-01 09:00 Apply by today',
  ]);
});

test('an offer has reminders for its reply date', () => {
  expect(describeReminders({ status: 'offer', offer: { replyByDate: '2027-03-01' } })).toEqual([
    expect.stringMatching(/^2027-02-27 09:00 .*offer/i),
    expect.stringMatching(/^2027-03-01 09:00 .*offer/i),
  ]);
});

test('a reminder whose time has passed is left out', () => {
  expect(describeReminders({ deadline: '2027-03-01' }, new Date(2027, 1, 28))).toHaveLength(1);
});

test.each([
  ['a deadline after applying', { status: 'applied', deadline: '2027-03-01' }],
  ['a closed application', { status: 'closed', interviews: [{ id: 'i', date: '2027-03-01' }] }],
])('%s has no reminder', (_, fields) => {
  expect(describeReminders(fields)).toEqual([]);
});

test('only the earliest reminders that iOS can hold are planned', () => {
  const applications = Array.from({ length: 100 }, (_, index) =>
    createApplication({ id: `a${index}`, followUpDate: daysAfter('2027-12-01', -index) }),
  );
  const reminders = planReminders(applications, new Date(2027, 1, 1));
  expect(reminders).toHaveLength(MAX_REMINDER_COUNT);
  expect(reminders[0].applicationId).toBe('a99');
});
