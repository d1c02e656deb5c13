import { expect, test } from 'vitest';
import { previewSheet, previewRow, TODAY } from './importing';

async function readColumn(cells: string[], choices = {}) {
  const lines = cells.map((cell, index) => `Firm ${index};Nurse;${cell}`);
  const sheet = ['Company;Role;Date applied;Deadline', ...lines].join('\n');
  const { applications, open } = await previewSheet(sheet, { choices });
  return { days: applications.map(({ appliedDate }) => appliedDate), open };
}

test.each([
  '2026-03-24',
  '2026/3/24',
  '2026.03.24',
  '20260324',
  '2026-03-24 23:59:59',
  '2026-03-24T00:00:00.000Z',
  '24/03/2026',
  '3/24/26',
  '24.3.2026',
  '24. 3. 2026',
  '24-03-26',
  '24 Mar 2026',
  '24-Mar-26',
  '24MAR2026',
  '24th of March, 2026',
  'March 24, 2026',
  'Mar. 24th 2026',
  'Tuesday, 24 March 2026 at 2pm',
  'Tue Mar 24 2026',
  '24. März 2026',
  '24 de marzo de 2026',
  '2026年3月24日',
  '2026-Mar-24',
  '46105',
])('%s is 24 March 2026', async (cell) => {
  expect(await previewRow({ Applied: cell })).toMatchObject({
    appliedDate: '2026-03-24',
    notes: [],
  });
});

test('one date anywhere in the column settles the order for all', async () => {
  expect(await readColumn(['03/04/2026', '25/04/2026'])).toEqual({
    days: ['2026-04-03', '2026-04-25'],
    open: [],
  });
  expect((await readColumn(['03/04/2026', '04/25/2026'])).days[0]).toBe('2026-03-04');
  expect((await readColumn(['03/04/2026;30/04/2026'])).days).toEqual(['2026-04-03']);
});

test.each([
  ['shows no order', ['03/04/2026', '05/05/2026']],
  ['shows both', ['03/04/2026', '25/04/2026', '04/25/2026']],
])('a column that %s is asked about, not guessed', async (_name, cells) => {
  const asked = await readColumn(cells);
  expect(asked.open).toEqual([expect.stringContaining('“03/04/2026”')]);
  expect(asked.days.map(Boolean)).toEqual(cells.map((_, index) => index > 0));

  const answered = await readColumn(cells, { dayOrder: 'monthFirst' });
  expect(answered).toEqual({ days: ['2026-03-04', ...asked.days.slice(1)], open: [] });
});

test('dates without a year are asked about, and may run over New Year', async () => {
  const cells = ['Dec 14', '3 Jan', '25/11'];
  expect((await readColumn(cells)).open).toEqual([expect.stringContaining('have no year')]);
  expect(await readColumn(cells, { yearEnd: '2027-03-31' })).toEqual({
    days: ['2026-12-14', '2027-01-03', '2026-11-25'],
    open: [],
  });
});

test.each(['31/02/2026', '29 Feb 2026', 'March 2026', '2026-13-01'])(
  '%s is named, and kept in a note',
  async (cell) => {
    expect(await previewRow({ Status: 'Applied', Applied: cell })).toMatchObject({
      invalidFields: ['statusDate'],
      remarks: [`Applied “${cell}” isn’t a date, so it goes into a note.`],
      notes: [{ text: `Applied: ${cell}` }],
    });
  },
);

test('words beside a date are kept', async () => {
  expect(await previewRow({ Applied: '24 Mar 2026, by e-mail' })).toMatchObject({
    appliedDate: '2026-03-24',
    notes: [{ text: 'Applied: 24 Mar 2026, by e-mail' }],
  });
});

test('an interview still to come does not date the status', async () => {
  const cells = { Status: 'Interview', Applied: '2026-12-20', Interview: '2027-02-01 9:30 am' };
  expect(await previewRow(cells)).toMatchObject({
    statusDate: '2026-12-20',
    isDateBorrowed: true,
    interviews: [{ date: '2027-02-01', time: '09:30' }],
  });
});

test('only a role that is merely saved goes without a date', async () => {
  expect(await previewRow({ Status: 'Wishlist' })).toMatchObject({
    statusDate: TODAY,
    invalidFields: [],
  });
  expect(await previewRow({ Status: 'Offer' })).toMatchObject({ invalidFields: ['statusDate'] });
});
