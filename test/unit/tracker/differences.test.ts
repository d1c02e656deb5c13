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
