import { describe, expect, test } from 'vitest';
import { previewRow, previewSheet } from './importing';

const APPLIED_CELLS = { 'Date applied': '2026-03-01' };

describe('a status outside the status column', () => {
  test.each([
    ['Interview', 'Scheduled', 'interviewing'],
    ['Interview', '2', 'interviewing'],
    ['Interview', 'Yes, by video', 'interviewing'],
    ['Interview', 'Accepted', 'interviewing'],
    ['Interview', 'Failed', 'rejected'],
    ['Interview', 'Cancelled', 'applied'],
    ['Offer', 'Accepted', 'accepted'],
    ['Offer', 'No offer', 'applied'],
    ['Response date', 'Rejected', 'rejected'],
    ['Notes', 'Rejected by e-mail', 'rejected'],
    ['Applied?', 'Withdrawn', 'withdrawn'],
    ['Notes', 'Rejected by e-mail, as they wanted someone who lives nearer', 'rejected'],
    ['Notes', 'They reject most people', 'applied'],
  ])('under “%s”, “%s” gives %s', async (heading, text, expected) => {
    const { status, outcome } = await previewRow({ ...APPLIED_CELLS, [heading]: text });
    expect(outcome ?? status).toBe(expected);
  });

  test('is reported as a guess', async () => {
    const { doubts } = await previewRow({ ...APPLIED_CELLS, Notes: 'Rejected' });
    expect(doubts).toEqual(['Its status is a guess from “Rejected” under “Notes”.']);
  });

  test('overrides a vague status word', async () => {
    const row = await previewRow({ Status: 'In process', Notes: 'First interview booked' });
    expect(row.status).toBe('interviewing');
  });

  test.each([
    ['Applied', 'Interview date', '2026-03-09'],
    ['Applied', 'Interview', 'Rejected'],
    ['New', 'Applied?', 'Yes'],
  ])('is reported if it is beyond “%s” under “%s”', async (status, heading, text) => {
    const { doubts } = await previewRow({ Status: status, [heading]: text });
    expect(doubts).toEqual([expect.stringContaining(`“${heading}” says that it went further`)]);
  });

  test('does not override the status column', async () => {
    expect((await previewRow({ Status: 'Applied', Notes: 'Rejected' })).status).toBe('applied');
  });
});

describe('a column under an unknown heading', () => {
  test('is the status column if it holds statuses and an outcome', async () => {
    const { columns } = await previewSheet('Company,Role,Verdict\nA,Cook,Sent\nB,Cook,Rejected');
    expect(columns[2].field).toBe('status');
  });

  test.each([
    ['ticks and statuses', 'Heard back?\nA,Cook,No\nB,Cook,No\nC,Cook,Rejected'],
    ['dated events', 'Progress\nA,Cook,Applied 2026-03-01'],
  ])('is the status column if it is about progress and holds %s', async (_name, sheet) => {
    expect((await previewSheet(`Company,Role,${sheet}`)).columns[2].field).toBe('status');
  });

  test('is the status column if its only outcomes are far down', async () => {
    const sheet = `Company,Role,Verdict\n${'A,Cook,Sent\n'.repeat(80)}${'B,Cook,Rejected\n'.repeat(9)}`;
    expect((await previewSheet(sheet)).columns[2].field).toBe('status');
  });

  test('is not the status column if it holds work modes', async () => {
    expect((await previewSheet('Company,Role,Mode\nA,Cook,Onsite')).columns[2].field).toBe('extra');
  });
});

describe('two status columns', () => {
  test('that disagree on applying are reported', async () => {
    const { doubts } = await previewRow({ Stage: 'Prospect', Status: 'Follow-up sent' });
    expect(doubts).toEqual(['It says both “Prospect” and “Follow-up sent”. Have you applied?']);
  });

  test('give a declined offer for “Offer” and “Declined”', async () => {
    expect((await previewRow({ Status: 'Offer', Outcome: 'Declined' })).outcome).toBe('declined');
  });

  test('prefer any other outcome to No reply', async () => {
    expect((await previewRow({ Status: 'Ghosted', Outcome: 'Rejected' })).outcome).toBe('rejected');
  });

  test('give Saved for an application that is not complete', async () => {
    const { status } = await previewRow({ Stage: 'Application', Status: 'Not complete' });
    expect(status).toBe('saved');
  });
});

describe('a date in the status cell', () => {
  test('dates the status', async () => {
    const row = await previewRow({ ...APPLIED_CELLS, Status: 'Rejected 2026-04-17' });
    expect(row.statusDate).toBe('2026-04-17');
  });

  test('is ignored if it is in the future', async () => {
    const row = await previewRow({ ...APPLIED_CELLS, Status: 'Interview 2027-02-17' });
    expect(row.statusDate).toBe('2026-03-01');
  });
});

test('an unreadable date of applying gives Applied, and needs a date', async () => {
  expect(await previewRow({ 'Date applied': '3/242026' })).toMatchObject({
    status: 'applied',
    invalidFields: ['statusDate'],
  });
});

describe('a status cell written as a diary', () => {
  test.each([
    'Applied 2026-03-01; interview 2026-03-20; rejected 2026-04-17',
    'Rejected April 17, 2026, interview March 20, 2026, applied March 1, 2026',
    '01.03.2026 beworben\n20.03.2026 Gespräch\n17.04.2026 Absage',
  ])('%j dates each stage', async (cell) => {
    expect(await previewRow({ Status: cell })).toMatchObject({
      outcome: 'rejected',
      appliedDate: '2026-03-01',
      interviewingDate: '2026-03-20',
      statusDate: '2026-04-17',
    });
  });

  test('is read to its end, however long', async () => {
    const cell = `Applied; ${'left a message for Dana; '.repeat(20)}rejected`;
    expect((await previewRow({ Status: cell })).outcome).toBe('rejected');
  });

  test('is a guess if its silence may have ended', async () => {
    const { doubts } = await previewRow({ Status: '3/1 applied; 3/20 no response; 4/2 interview' });
    expect(doubts).toEqual([expect.stringContaining('guess')]);
  });
});

describe('a vague status word', () => {
  const findDoubtfulWords = async (...cells: string[]) => {
    const sheet = ['Company,Role,Status', ...cells.map((cell) => `A,Cook,${cell}`)].join('\n');
    const { statusWords } = await previewSheet(sheet);
    return statusWords.filter(({ isDoubtful }) => isDoubtful).map(({ text }) => text);
  };

  test('is doubtful in a column that also has “Applied”', async () => {
    expect(await findDoubtfulWords('Applied', 'In progress')).toEqual(['In progress']);
  });

  test('is not doubtful in a column with no other word for Applied', async () => {
    expect(await findDoubtfulWords('Rejected', 'In progress')).toEqual([]);
  });

  test('that awaits a reply gives Applied beside an empty date of applying', async () => {
    const row = await previewRow({ Status: 'Awaiting response', 'Date applied': '' });
    expect(row.status).toBe('applied');
  });
});

describe('section rows', () => {
  const readStatuses = async (sheet: string) =>
    (await previewSheet(sheet)).applications.map(({ status, outcome }) => outcome ?? status);

  test.each([
    ['below one header', 'Company,Role\nINTERVIEWING\nA,Cook\nRejected (1)\nB,Cook'],
    ['above each header', 'Interviewing\nCompany,Role\nA,Cook\nRejected\nCompany,Role\nB,Cook'],
    ['without a header', 'Interviewing\nOrrin,Cook,Leeds\nRejected\nDyno,Cook,York'],
  ])('%s give their status to the rows that follow', async (_name, sheet) => {
    expect(await readStatuses(sheet)).toEqual(['interviewing', 'rejected']);
  });

  test('do not override a row’s own status', async () => {
    const sheet = 'Company,Role,Status\nApplied\nA,Cook,\nClosed\nB,Cook,Offer';
    expect(await readStatuses(sheet)).toEqual(['applied', 'offer']);
  });

  test('end at a section that is not a status', async () => {
    const sheet = 'Company,Role\nApplied\nA,Cook\nRejected\nB,Cook\nDream firms\nC,Cook';
    expect((await previewSheet(sheet)).rows.at(-1).isStatusMissing).toBe(true);
  });

  test('are not found in one employer whose name reads as a status', async () => {
    expect((await previewSheet('Company,Role\nTarget,\nDyno,Cook')).rows).toHaveLength(2);
  });
});
