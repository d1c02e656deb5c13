import { expect, it, vi } from 'vitest';
import { parseBody } from '../../src/domain/lines/lineText';
import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections, MAIN } from '../../src/domain/records/collections';
import { createAiUser } from './aiUser';

vi.mock('firebase-functions/logger');

const SUGGESTED = 'I ran reporting at Northwind.';
const LETTER = createRecord(MAIN, {
  recipient: 'Tom Okafor',
  subject: '',
  lines: parseBody('', 'Dear Tom Okafor,\nAt Northwind I ran reporting.'),
});

async function createUserWithLetter(options = {}) {
  const user = await createAiUser(options);
  await user.write(insertRecord(collections.letter('role'), LETTER));
  return user;
}

function improveLetter(user, body = SUGGESTED) {
  const model = { answer: async () => ({ sections: [{ ref: 's1', body }] }) };
  return user.call({ action: 'improveLetter', runId: 'run', applicationId: 'role' }, { model });
}

it('stores undecided suggestions, charges one run and leaves the letter alone', async () => {
  const user = await createUserWithLetter();
  expect(await improveLetter(user)).toEqual({ state: 'ready' });
  expect(await user.suggestions('run')).toMatchObject([
    { sectionKey: LETTER.lines[1].id, suggested: SUGGESTED, decision: 'undecided' },
  ]);
  expect(await user.records.readRecord(collections.letter('role'), MAIN)).toEqual(LETTER);
  expect(await user.used()).toBe(1);
});

it('charges nothing if the guard drops every paragraph', async () => {
  const user = await createUserWithLetter();
  expect(await improveLetter(user, 'At Contoso I ran reporting.')).toMatchObject({
    failure: 'unusable',
  });
  expect(await user.used()).toBe(0);
});

it.each([
  ['noConsent', { aiConsent: false }],
  ['notInPlan', { aiFeatures: ['light', 'assess'] }],
  ['quota', { used: 5 }],
])('is refused with %s', async (reason, options) => {
  const user = await createUserWithLetter(options);
  await expect(improveLetter(user)).rejects.toMatchObject({ details: { reason } });
});

it('is refused for an application without a letter', async () => {
  await expect(improveLetter(await createAiUser())).rejects.toMatchObject({
    details: { reason: 'missing' },
  });
});
