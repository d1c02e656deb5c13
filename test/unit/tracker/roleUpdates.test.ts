import { describe, expect, test } from 'vitest';
import { formatApplicationsCsv } from '@/domain/backup/applicationsCsv';
import { listBulkSelectionIds } from '@/domain/importing/tracker/importPlan';
import { addDifferences, buildUpdateChanges } from '@/domain/importing/tracker/updates/rowUpdates';
import { createRecord } from '@/domain/records/changes';
import { createApplication } from '../applications/builders';
import { getRecords, previewSheet, TODAY } from './importing';

const STORED = createApplication({
  title: 'Analyst',
  employer: 'Northwind',
  status: 'applied',
  statusDate: '2026-11-02',
  appliedDate: '2026-11-02',
  followedUpDate: '2026-11-20',
  requirements: ['SQL', 'Python'],
});
const SOURCES = [{ evidenceId: 'costs', text: 'Cut costs' }];
const LETTER = createRecord('main', {
  recipient: 'Northwind',
  subject: '',
  lines: [
    { id: 'first', text: 'I cut costs.', sources: SOURCES },
    { id: 'second', text: 'I can start in May.' },
  ],
});

/** Compares `STORED` with a CSV download of it that has `fields` and `letter`. */
async function compareDownload(fields, { letter = [], storedLetter = [] } = {}) {
  const file = {
    application: { ...STORED, ...fields },
    posting: [],
    events: [],
    notes: [],
    letter,
  };
  const { rows } = await previewSheet(formatApplicationsCsv([file]), { saved: [STORED] });
  return addDifferences(rows[0], new Map([[STORED.id, { letter: storedLetter }]]), TODAY);
}

function acceptDifferences(row) {
  const selection = Object.fromEntries(listBulkSelectionIds([row], true).map((id) => [id, true]));
  return buildUpdateChanges(row, selection, new Date());
}

describe('another employer', () => {
  test.each(['Northwind Traders', 'Northwynd'])('“%s” is offered unticked', async (employer) => {
    expect((await compareDownload({ employer })).differences).toMatchObject([
      { before: 'Northwind', isSuggested: false, fields: { employer } },
    ]);
  });

  test('is no difference if it only adds a legal form', async () => {
    expect((await compareDownload({ employer: 'Northwind Ltd' })).differences).toEqual([]);
  });

  test('with an unrelated name is another application', async () => {
    expect((await compareDownload({ employer: 'Contoso' })).match).toBeUndefined();
  });

  test('reaches the letter once accepted', async () => {
    const row = await compareDownload({ employer: 'Northwynd' }, { storedLetter: [LETTER] });
    expect(getRecords(acceptDifferences(row), 'letter')).toMatchObject([
      { recipient: 'Northwynd' },
    ]);
  });
});

test('desirable requirements are offered', async () => {
  const fields = { desirableRequirements: ['Python'] };
  expect((await compareDownload(fields)).differences).toMatchObject([
    { isSuggested: true, fields },
  ]);
});

test.each([
  ['2026-12-01', true],
  ['2026-11-10', false],
])('a last follow-up on %s is offered with isSuggested %s', async (followedUpDate, isSuggested) => {
  expect((await compareDownload({ followedUpDate })).differences).toMatchObject([
    { isSuggested, fields: { followedUpDate } },
  ]);
});

describe('a letter', () => {
  const EDITED = {
    ...LETTER,
    lines: [LETTER.lines[0], { id: 'second', text: 'I can start now.' }],
  };

  test('that the application lacks starts ticked', async () => {
    const { differences } = await compareDownload({}, { letter: [LETTER] });
    expect(differences).toMatchObject([{ key: 'letter', isSuggested: true }]);
  });

  test('that equals the stored one is no difference', async () => {
    const { differences } = await compareDownload({}, { letter: [LETTER], storedLetter: [LETTER] });
    expect(differences).toEqual([]);
  });

  test('that differs shows the changed paragraph, unticked', async () => {
    const { differences } = await compareDownload({}, { letter: [EDITED], storedLetter: [LETTER] });
    expect(differences).toMatchObject([
      { before: 'I can start in May.', after: 'I can start now.', isSuggested: false },
    ]);
  });

  test('keeps the evidence of its unchanged paragraphs', async () => {
    const row = await compareDownload({}, { letter: [EDITED], storedLetter: [LETTER] });
    expect(getRecords(acceptDifferences(row), 'letter')[0].lines).toMatchObject([
      { sources: SOURCES },
      { text: 'I can start now.' },
    ]);
  });
});
