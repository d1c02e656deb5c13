import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import {
  assignColumn,
  assignStatusCode,
  createPreviewDraft,
  editRow,
  isSameFile,
  previewDraftSchema,
} from '@/domain/importing/tracker/previewDraft';
import {
  describeIncompleteRows,
  getDefaultableFields,
  isRowSelected,
} from '@/domain/importing/tracker/previewRows';
import { getYearEndOptions } from '@/domain/importing/tracker/questions';
import {
  getChangedValues,
  getRowFormValues,
  rowFormSchema,
} from '@/domain/importing/tracker/rowForm';
import { buildRowChanges } from '@/domain/importing/tracker/rowChanges';
import { previewSheet, getRecords, previewRow } from './importing';

const COLUMNS = [
  { heading: 'Company', field: 'employer' },
  { heading: 'Status', field: 'status' },
  { heading: 'Other', field: 'extra' },
];
const DRAFT = createPreviewDraft('jobs.csv', COLUMNS);

function getFields({ columns }) {
  return columns.map(({ field }) => field);
}

async function readEditedRow(cells: Record<string, string>, changedValues: object) {
  const { id } = await previewRow(cells);
  return previewRow(cells, { corrections: editRow(DRAFT, id, changedValues) });
}

describe('assigning a column', () => {
  test('releases the column that had a single-column field', () => {
    expect(getFields(assignColumn(DRAFT, 2, 'employer'))).toEqual(['extra', 'status', 'employer']);
  });

  test('keeps the other columns of a repeatable field', () => {
    expect(getFields(assignColumn(DRAFT, 2, 'status'))).toEqual(['employer', 'status', 'status']);
  });
});

describe('a row edit', () => {
  test('stores only the changed values', async () => {
    const initialValues = getRowFormValues(await previewRow({ Location: 'Leeds' }));
    const submitted = v.parse(rowFormSchema, { ...initialValues, title: 'Nurse', location: '' });
    expect(getChangedValues(submitted, initialValues)).toEqual({ title: 'Nurse', location: '' });
  });

  test('can clear an optional field', async () => {
    const { location } = await readEditedRow({ Location: 'Leeds' }, { location: '' });
    expect(location).toBeUndefined();
  });

  test('leaves the other fields as the file has them', async () => {
    const { location } = await readEditedRow({ Location: 'Leeds' }, { title: 'Nurse' });
    expect(location).toBe('Leeds');
  });

  test('to an open status removes the closing reason', async () => {
    const row = await readEditedRow({ Status: 'Rejected' }, { statusCode: 'applied' });
    expect(row).toMatchObject({ status: 'applied', outcome: undefined });
  });
});

describe('a stored draft', () => {
  test('keeps a status word that is also the name of an object property', () => {
    const draft = assignStatusCode(DRAFT, 'constructor', 'offer');
    expect(v.parse(previewDraftSchema, JSON.parse(JSON.stringify(draft)))).toEqual(draft);
  });

  test('applies to the same file after a column correction', () => {
    expect(isSameFile(assignColumn(DRAFT, 2, 'title'), DRAFT)).toBe(true);
  });

  test.each([
    ['name', createPreviewDraft('other.csv', COLUMNS)],
    ['set of headings', createPreviewDraft('jobs.csv', COLUMNS.slice(1))],
  ])('does not apply to a file with another %s', (_difference, otherDraft) => {
    expect(isSameFile(DRAFT, otherDraft)).toBe(false);
  });
});

describe('incomplete rows', () => {
  const SHEET = 'Company,Role,Status\nNorthwind,,Saved\nFabrikam,Nurse,Applied';

  test('cannot be selected', async () => {
    const [row] = (await previewSheet(SHEET)).rows;
    expect(isRowSelected(row, { [row.id]: true })).toBe(false);
  });

  test('are summarised with the fields that they lack', async () => {
    const { rows } = await previewSheet(SHEET);
    expect(describeIncompleteRows(rows)).toBe('2 rows need a job title or a date.');
  });

  test('are offered defaults only for the fields that they lack', async () => {
    const { rows } = await previewSheet(SHEET);
    expect(getDefaultableFields(rows, {})).toEqual(['title', 'statusDate']);
  });
});

test('the first answer for dates without a year is twelve months that end after today', () => {
  expect(getYearEndOptions('2027-01-07', [])[0]).toEqual({
    value: '2027-03-31',
    label: 'Apr 2026 to Mar 2027',
  });
});

test('the answers for dates without a year include the year of the file’s other dates', async () => {
  const row = await previewRow({ Applied: '2019-08-28' });
  expect(getYearEndOptions('2027-01-07', [row])).toContainEqual({
    value: '2019-12-31',
    label: '2019',
  });
});

describe('a corrected date', () => {
  async function readSavedDates(cells: Record<string, string>, changedValues: object) {
    const changes = buildRowChanges(await readEditedRow(cells, changedValues), new Date());
    const [{ statusDate, appliedDate }] = getRecords(changes, 'applications');
    return {
      statusDate,
      appliedDate,
      events: getRecords(changes, 'events').map(({ date }) => date),
    };
  }
  const DAY = '2026-03-05';

  test.each(['statusDate', 'appliedDate'])(
    'in %s moves an Applied card and its event',
    async (field) => {
      expect(await readSavedDates({ Applied: '2026-05-03' }, { [field]: DAY })).toEqual({
        statusDate: DAY,
        appliedDate: DAY,
        events: [DAY],
      });
    },
  );

  test('moves the status that borrowed it', async () => {
    const cells = { Applied: '2026-05-03', Status: 'Rejected' };
    expect(await readSavedDates(cells, { appliedDate: DAY })).toEqual({
      statusDate: DAY,
      appliedDate: DAY,
      events: [DAY, DAY],
    });
  });

  test('moves the entry in a timeline from the app’s own CSV', async () => {
    const sheet =
      'Job title,Employer,Status,Status date,Stage before closing,Timeline\nCook,Dyno,Applied,2026-05-03,,2026-05-03 | Applied';
    const [{ id }] = (await previewSheet(sheet)).rows;
    const { applications } = await previewSheet(sheet, {
      corrections: editRow(DRAFT, id, { statusDate: DAY }),
    });
    expect(applications).toMatchObject([{ appliedDate: DAY, timeline: [{ date: DAY }] }]);
  });
});

describe('a date of applying in the future', () => {
  test('is questioned', async () => {
    const { doubts } = await previewRow({ Applied: '2027-11-25' });
    expect(doubts).toEqual(['Applied on 25 Nov 2027? That is in the future.']);
  });

  test('is no longer questioned once corrected', async () => {
    const { doubts } = await readEditedRow({ Applied: '2027-11-25' }, { statusDate: '2026-11-25' });
    expect(doubts).toEqual([]);
  });
});

test('an edit to a duplicate row leaves it unticked', async () => {
  const sheet = 'Company,Role\nNorthwind,Nurse\nNorthwind,Nurse';
  const [, { id }] = (await previewSheet(sheet)).rows;
  const draft = editRow(DRAFT, id, { salaryNote: '£30k' });
  const [, row] = (await previewSheet(sheet, { corrections: draft })).rows;
  expect(isRowSelected(row, draft.selection)).toBe(false);
});
