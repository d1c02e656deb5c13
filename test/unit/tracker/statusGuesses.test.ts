import { describe, expect, test } from 'vitest';
import { guessStatus } from '@/domain/importing/tracker/statuses/guessStatus';
import { readStatusPhrase } from '@/domain/importing/tracker/statusWords';
import { previewRow, previewSheet } from './importing';

test.each([
  ['Applied through Dana', 'applied'],
  ['Interview cancelled', 'interviewing'],
  ['Offer pending', 'interviewing'],
  ['Rejected?', 'rejected'],
  ['Rejected / ghosted', 'rejected'],
  ['Declined', 'rejected'],
  ['Descartada', 'rejected'],
  ['I was rejected', 'rejected'],
  ['Gespräch abgesagt', 'interviewing'],
  ['CV accepted', 'applied'],
  ['Candidature retenue', 'applied'],
  ['Called to follow up', 'applied'],
  ['Cover letter in progress', 'saved'],
  ['Apply failed', 'saved'],
  ['Still open', 'saved'],
  ['Rejcted', 'rejected'],
  ['Interveiw', 'interviewing'],
  ['They went in a different direction', 'rejected'],
  ['Changed my mind', 'withdrawn'],
  ['Got the offer woohoo', 'offer'],
  ['Link broken', 'closed'],
  ['Anschreiben fehlt', 'saved'],
  ['Nie gemeldet', 'noReply'],
  ['À creuser', 'saved'],
  ['Nunca llamaron', 'noReply'],
  ['❌', 'rejected'],
  ['👻', 'noReply'],
])('“%s” is doubtful, and its guess is %s', (phrase, expected) => {
  const guess = guessStatus(phrase);
  expect(readStatusPhrase(phrase).isUnderstood).toBe(false);
  expect(guess?.outcome ?? guess?.status).toBe(expected);
});

test.each(['Offer unlikely', 'Accepted into talent pool', '🎉'])(
  '“%s” is not guessed to be an offer',
  (phrase) => {
    const guess = guessStatus(phrase);
    expect(['offer', 'accepted', 'declined']).not.toContain(guess?.outcome ?? guess?.status);
  },
);

test.each(['Hybrid', 'Misc', '42'])('“%s” has no guess', (phrase) => {
  expect(guessStatus(phrase)).toBeUndefined();
});

test.each([
  ['FAILED', 'rejected'],
  ['Selected', 'offer'],
  ['Successful', 'offer'],
])('the status “%s” is only a guess of %s', async (cell, expected) => {
  const { status, outcome, doubts } = await previewRow({ Status: cell });
  expect(outcome ?? status).toBe(expected);
  expect(doubts).toEqual([expect.stringContaining('guess')]);
});

test('the French “Candidaté” is not questioned', async () => {
  expect(await previewRow({ Status: 'Candidaté' })).toMatchObject({
    status: 'applied',
    doubts: [],
  });
});

test('“Candidate” beside an empty date of applying suggests Saved', async () => {
  expect((await previewRow({ Status: 'Candidate', 'Date applied': '' })).status).toBe('saved');
});

test('unknown words do not outweigh a known status', () => {
  expect(guessStatus('Golden goose – watching')).toEqual({ status: 'saved' });
});

test('a guessed ending keeps the interview that its phrase names', () => {
  expect(guessStatus('Bombed the interview')).toMatchObject({
    outcome: 'rejected',
    previousStatus: 'interviewing',
  });
});

test('a guess of Applied gives way to an interview date', async () => {
  const row = await previewRow({ Status: 'Fingers crossed', 'Interview date': '2026-03-09' });
  expect(row.status).toBe('interviewing');
});

describe('the other rows of the sheet', () => {
  const guessFirstRow = async (...rows: string[]) => {
    const lines = ['Company,Role,Status,Date applied', ...rows.map((row) => `Orrin,Cook,${row}`)];
    const [{ status, outcome }] = (await previewSheet(lines.join('\n'))).applications;
    return outcome ?? status;
  };

  test('make an undated ending the user’s own, if they date their applications', async () => {
    expect(await guessFirstRow('Descartada,', 'Enviada,2026-03-04')).toBe('withdrawn');
  });

  test('leave an undated guess alone, if they do not date their applications', async () => {
    expect(await guessFirstRow('Descartada,', 'Enviada,')).toBe('rejected');
  });

  test.each([
    ['Descartada', 'Rechazada'],
    ['ruled_out', 'rejected'],
  ])('steer “%s” away from the ending that they call “%s”', async (word, otherWord) => {
    expect(await guessFirstRow(`${word},2026-03-04`, `${otherWord},2026-03-04`)).toBe('withdrawn');
  });
});
