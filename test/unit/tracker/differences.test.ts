import { describe, expect, test } from 'vitest';
import { compareFields } from '@/domain/importing/tracker/updates/fieldDifferences';
import { compareLists } from '@/domain/importing/tracker/updates/listDifferences';
import { compareNotes } from '@/domain/importing/tracker/updates/textDifferences';
import { createApplication } from '../applications/builders';
import { previewRow, TODAY } from './importing';

/** Compares a row that has `newCell` under `heading` with the import of one that had `oldCell`. */
async function compareCells(heading: string, oldCell: string, newCell: string) {
  const { interviews, contacts } = await previewRow({ [heading]: oldCell });
  const { application } = await previewRow({ [heading]: newCell });
  return compareLists(application, createApplication({ interviews, contacts }), TODAY);
}

describe('another interview date', () => {
  test('moves an interview that is still to come', async () => {
    expect(await compareCells('Interview date', '2027-01-12', '2027-01-14')).toMatchObject([
      {
        before: '12 Jan 2027',
        isSuggested: true,
        fields: { interviews: [{ date: '2027-01-14' }] },
      },
    ]);
  });

  test('is a further round after an interview that is over', async () => {
    expect(await compareCells('Interview date', '2027-01-04', '2027-01-14')).toMatchObject([
      { fields: { interviews: [{ date: '2027-01-04' }, { date: '2027-01-14' }] } },
    ]);
  });

  test('is offered unticked if it is the earlier one', async () => {
    expect(await compareCells('Interview date', '2027-01-14', '2027-01-12')).toMatchObject([
      { isSuggested: false, fields: { interviews: [{ date: '2027-01-12' }] } },
    ]);
  });

  test('does not move an interview that was added in the app', async () => {
    const { application } = await previewRow({ 'Interview date': '2027-01-14' });
    const stored = createApplication({ interviews: [{ id: 'x7Kq', date: '2027-01-12' }] });
    expect(compareLists(application, stored, TODAY)[0].fields.interviews).toHaveLength(2);
  });
});

test.each([
  ['2027-01-12', { before: undefined, isSuggested: true }],
  ['2027-01-12 10:00', { before: '10:00', isSuggested: false }],
])('a new time for the interview of %s is offered', async (oldCell, expected) => {
  expect(await compareCells('Interview date', oldCell, '2027-01-12 14:30')).toMatchObject([
    { ...expected, fields: { interviews: [{ date: '2027-01-12', time: '14:30' }] } },
  ]);
});

test.each([
  ['Dana Reid', true],
  ['Dana Reid <old@crux.example>', false],
])('a new address for the contact %s is offered', async (oldCell, isSuggested) => {
  expect(await compareCells('Contact', oldCell, 'Dana Reid <dana@crux.example>')).toMatchObject([
    { isSuggested, fields: { contacts: [{ name: 'Dana Reid', email: 'dana@crux.example' }] } },
  ]);
});

test.each([
  ['Interview date', '2027-01-12 10:00', '2027-01-12'],
  ['Contact', 'Dana Reid <dana@crux.example>', 'Dana Reid'],
])('a shortened %s cell removes nothing', async (heading, oldCell, newCell) => {
  expect(await compareCells(heading, oldCell, newCell)).toEqual([]);
});

test('a contact under another name is offered unticked', async () => {
  expect(await compareCells('Contact', 'Dana Reid', 'Dana Reed')).toMatchObject([
    { isSuggested: false },
  ]);
});

test('the old wording of an edited note is offered unticked', async () => {
  const row = await previewRow({ Notes: 'Sent by psot' });
  const note = {
    id: 'imported-0',
    text: 'Sent by post',
    createdAt: '2027-01-01',
    updatedAt: '2027-01-02',
  };
  expect(compareNotes(row, 'role', [note])).toMatchObject([{ isSuggested: false }]);
});

describe('a row’s offer', () => {
  const row = createApplication({ offer: { amount: 30_000, currency: 'GBP', terms: undefined } });

  test('fills an application that has none', () => {
    expect(compareFields(row, createApplication(), [])).toMatchObject([
      { after: '£30,000', isSuggested: true },
    ]);
  });

  test('keeps the stored terms that its cells leave empty', () => {
    const stored = createApplication({ offer: { terms: 'Car' } });
    expect(compareFields(row, stored, [])).toMatchObject([
      { fields: { offer: { amount: 30_000, terms: 'Car' } } },
    ]);
  });
});
