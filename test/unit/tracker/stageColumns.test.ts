import { describe, expect, test } from 'vitest';
import { formatStatusQuestion } from '@/domain/importing/tracker/questions';
import { previewSheet, previewRow } from './importing';

const APPLIED_CELLS = { 'Date applied': '2026-03-01' };

describe('tick columns', () => {
  test.each([
    ['Got interview?', 'interviewing'],
    ['HR Screening', 'interviewing'],
    ['2nd Round (Y/N)', 'interviewing'],
    ['Round 3', 'interviewing'],
    ['Online assessment', 'interviewing'],
    ['Zweitgespräch', 'interviewing'],
    ['Entretien RH', 'interviewing'],
    ['Prueba técnica', 'interviewing'],
    ['Absage erhalten', 'rejected'],
    ['Did I get an offer?', 'offer'],
    ['Denied', 'rejected'],
    ['Ghosted', 'noReply'],
    ['Withdrew', 'withdrawn'],
    ['Accepted (Y/N)', 'accepted'],
    ['Offer declined', 'declined'],
    ['No offer', 'rejected'],
    ['Interview count', 'interviewing'],
    ['Tech exam', 'interviewing'],
    ['Probetag', 'interviewing'],
    ['Zurückgezogen', 'withdrawn'],
    ['Sans réponse', 'noReply'],
  ])('a tick under “%s” gives %s', async (heading, expected) => {
    const { status, outcome } = await previewRow({ ...APPLIED_CELLS, [heading]: 'x' });
    expect(outcome ?? status).toBe(expected);
  });

  test.each([
    'Offers sponsorship',
    'Interview prep',
    'Test required',
    'Onsite',
    'Heard back?',
    'Hiring manager',
    'References',
    'Clear next step',
  ])('a tick under “%s” does not change the status', async (heading) => {
    expect((await previewRow({ ...APPLIED_CELLS, [heading]: 'Yes' })).status).toBe('applied');
  });

  test('“Onsite” is an interview round beside another interview column', async () => {
    const row = await previewRow({ ...APPLIED_CELLS, 'Coding challenge': '', Onsite: 'yes' });
    expect(row.status).toBe('interviewing');
  });

  test('a description of the interview process is not an interview date', async () => {
    const row = await previewRow({ ...APPLIED_CELLS, 'Interview process': '4-5 rounds' });
    expect(row.status).toBe('applied');
  });

  test('a phone number beside an interview column is not an interview date', async () => {
    const row = await previewRow({ Interview: '', Contact: 'Ana', Phone: '06 12 34 56 78' });
    expect(row.contacts).toMatchObject([{ phone: '06 12 34 56 78' }]);
  });

  test('a ticked “Applied?” takes its date from the date column', async () => {
    const row = await previewRow({ Date: '2026-03-01', 'Applied?': 'TRUE' });
    expect(row).toMatchObject({ status: 'applied', appliedDate: '2026-03-01' });
  });

  test('an unticked “Applied?” keeps a dated row saved', async () => {
    const row = await previewRow({ Date: '2026-03-01', 'Applied?': 'FALSE' });
    expect(row).toMatchObject({ status: 'saved', notes: [{ text: 'Date: 2026-03-01' }] });
  });

  test('an unticked “Application filled” keeps a dated row saved', async () => {
    const row = await previewRow({ Date: '2026-03-01', 'Application filled': 'no' });
    expect(row.status).toBe('saved');
  });

  test.each(['WAHR', 'VRAI', 'VERDADERO', 'checked', '1.0', '√'])(
    '“%s” is a tick',
    async (cell) => {
      expect((await previewRow({ ...APPLIED_CELLS, Interview: cell })).status).toBe('interviewing');
    },
  );

  test('a cross after a ticked round is a guessed rejection', async () => {
    const row = await previewRow({ ...APPLIED_CELLS, 'Round 1': '✓', 'Round 2': '✗', Offer: '' });
    expect(row).toMatchObject({ outcome: 'rejected', doubts: [expect.stringContaining('guess')] });
  });

  test('crosses under every round are no rejection', async () => {
    const row = await previewRow({ ...APPLIED_CELLS, 'Round 1': '✗', 'Round 2': '✗' });
    expect(row.status).toBe('applied');
  });

  test('a tick overrides a vague status word', async () => {
    expect((await previewRow({ Status: 'Pending', Interview: 'Yes' })).status).toBe('interviewing');
  });

  test('a tick that contradicts a definite status word is reported', async () => {
    const { doubts } = await previewRow({ Status: 'Applied', Offer: 'Yes' });
    expect(doubts).toEqual(['Its status is Applied, but “Offer” says that it went further.']);
  });
});

describe('rows without a status', () => {
  const SHEET = 'Timestamp,Company,Role\n2026-02-14,Northwind,Analyst\n,Total,1';

  test('a sheet with no status blocks the import with a question', async () => {
    expect((await previewSheet(SHEET)).open).toEqual([
      '1 row has no status. Have you applied for it, or only saved it?',
    ]);
  });

  test('the answer sets the status, with the date of the row', async () => {
    const { applications } = await previewSheet(SHEET, { choices: { defaultStatus: 'applied' } });
    expect(applications).toMatchObject([{ status: 'applied', statusDate: '2026-02-14' }]);
  });

  test('the question does not block when other rows have a status', async () => {
    const reading = await previewSheet('Company,Role,Status\nA,Nurse,Offer\nB,Nurse,\nC,Nurse,');
    expect(formatStatusQuestion(reading)).toContain('2 rows have no status');
    expect(reading.open).toEqual([]);
  });

  test('a “Saved Date” column needs no question', async () => {
    const reading = await previewSheet('Saved Date,Company,Role\n2026-02-14,Northwind,Analyst');
    expect(formatStatusQuestion(reading)).toBeUndefined();
  });
});

describe('a “Last updated” column', () => {
  const CELLS = { ...APPLIED_CELLS, 'Last updated': '2026-06-20' };

  test('does not replace the date of the stage', async () => {
    expect((await previewRow({ ...CELLS, Status: 'Applied' })).statusDate).toBe('2026-03-01');
  });

  test('dates a status that has no date of its own', async () => {
    expect((await previewRow({ ...CELLS, Status: 'Rejected' })).statusDate).toBe('2026-06-20');
  });
});
