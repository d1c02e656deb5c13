import { expect, test } from 'vitest';
import { previewSheet } from './importing';

const HEADER = 'Company,Role,Location,Status,Date applied,Notes';
const ALIGNED_ROW = 'Fabrikam,Nurse,York,Applied,2026-03-01,';

async function previewLine(line: string) {
  const { rows } = await previewSheet([HEADER, ALIGNED_ROW, line].join('\n'));
  return rows[1];
}

test('a cell that an unquoted comma has split is joined', async () => {
  const { application } = await previewLine('Contoso,Cook,Leeds, UK,Rejected,2026-03-24,Nights');
  expect(application).toMatchObject({
    location: 'Leeds, UK',
    outcome: 'rejected',
    appliedDate: '2026-03-24',
    notes: [{ text: 'Nights' }],
  });
});

test('a missing cell is inserted', async () => {
  const { application } = await previewLine('Contoso,Cook,Rejected,2026-03-24');
  expect(application).toMatchObject({ title: 'Cook', location: undefined, outcome: 'rejected' });
});

test('a realigned row is reported', async () => {
  const { doubts } = await previewLine('Contoso,Cook,Rejected,2026-03-24');
  expect(doubts).toEqual([expect.stringContaining('weren’t under their headings')]);
});

test('the cells are joined on the side of a date that keeps it in its column', async () => {
  const sheet = 'Company,Date,Role,Status\nContoso, Inc.,2026-03-24,Cook,Applied';
  expect((await previewSheet(sheet)).applications).toMatchObject([
    { employer: 'Contoso, Inc.', title: 'Cook' },
  ]);
});

test('an unknown status beside a note that reads as one is not realigned', async () => {
  const { statusWords } = await previewSheet('Company,Role,Status,Notes\nA,Cook,Parked,Applied');
  expect(statusWords).toMatchObject([{ text: 'Parked' }]);
});
