import { describe, expect, test } from 'vitest';
import { previewRow, previewSheet } from './importing';

const APPLIED_CELLS = { 'Date applied': '2026-03-01' };

describe('a status outside the status column', () => {
  test.each([
    ['Interview', 'Scheduled', 'interviewing'],
    ['Interview', 'Yes, by video', 'interviewing'],
    ['Interview', 'Accepted', 'interviewing'],
    ['Interview', 'Failed', 'rejected'],
    ['Interview', 'Cancelled', 'applied'],
    ['Offer', 'Accepted', 'accepted'],
    ['Offer', 'No offer', 'applied'],
    ['Response date', 'Rejected', 'rejected'],
    ['Notes', 'Rejected by e-mail', 'rejected'],
    ['Notes', 'They reject most people', 'applied'],
  ])('under “%s”, “%s” gives %s', async (heading, text, expected) => {
    const { status, outcome } = await previewRow({ ...APPLIED_CELLS, [heading]: text });
    expect(outcome ?? status).toBe(expected);
  });

  test('is reported as a guess', async () => {
    const { doubts } = await previewRow({ ...APPLIED_CELLS, Notes: 'Rejected' });
    expect(doubts).toEqual(['Its status is a guess from “Rejected” under “Notes”.']);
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

  test('is not the status column if it holds work modes', async () => {
    expect((await previewSheet('Company,Role,Mode\nA,Cook,Onsite')).columns[2].field).toBe('extra');
  });
});

describe('two status columns', () => {
  test('that disagree on applying are reported', async () => {
    const { doubts } = await previewRow({ Stage: 'Prospect', Status: 'Follow-up sent' });
    expect(doubts).toEqual(['It says both “Prospect” and “Follow-up sent”. Have you applied?']);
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
