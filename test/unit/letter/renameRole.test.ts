import { expect, test } from 'vitest';
import { draftLetter } from '@/domain/letter/draftLetter';
import { buildRenameChanges } from '@/domain/letter/renameRole';
import { getBody, parseBody } from '@/domain/lines/lineText';
import { createRecord } from '@/domain/records/changes';
import { evidence } from '../../fixtures/smallCareer';
import { createDraftContext } from './builders';

const ROLE = { title: 'Analyst', employer: 'Fabrikam' };

const createLetter = (body, fields = {}) =>
  createRecord('main', { recipient: '', subject: '', lines: parseBody('letter', body), ...fields });

const renameRole = (texts, fields) =>
  buildRenameChanges(
    { applicationId: 'role', ...texts },
    { from: ROLE, to: { ...ROLE, ...fields }, evidence },
  ).map(({ record }) => record);

const listTexts = ({ recipient, subject, lines, earlierNames }) => [
  recipient,
  subject,
  lines.map(({ text, prompt }) => prompt ?? text),
  earlierNames,
];

test.each([
  [{ title: 'Buyer', employer: 'Litware' }, 'en-GB'],
  [{ title: 'Senior Analyst', employer: 'Fabrikam.com' }, 'en-US'],
  [{ employer: 'Litware' }, 'de'],
])('a draft renamed to %j equals a new draft in %s', (fields, language) => {
  const draftFor = (role) => draftLetter(createDraftContext([], { ...role, language }));
  const [letter] = renameRole({ letter: createRecord('main', draftFor(ROLE)) }, fields);
  expect(listTexts(letter)).toEqual(listTexts(draftFor({ ...ROLE, ...fields })));
});

test.each([
  ['Fabrikam’s turbines impress me.', { employer: 'Litware' }, 'Fabrikam'],
  ['I am applying for your Analyst role.', { title: 'Buyer' }, 'Analyst'],
])('the user’s own %j stays, and its old name is recorded', (body, fields, name) => {
  const [letter] = renameRole({ letter: createLetter(body) }, fields);
  expect([getBody(letter.lines), letter.earlierNames]).toEqual([body, [name]]);
});

test('an old name in a form answer is recorded', () => {
  const answers = [{ id: 'why', question: 'Why?', lines: parseBody('why', 'I like Fabrikam.') }];
  const [record] = renameRole(
    { formAnswers: createRecord('role', { answers }) },
    { employer: 'Litware' },
  );
  expect(record.answers[0].earlierNames).toEqual(['Fabrikam']);
});

test('a name that the employer takes back is no longer an earlier name', () => {
  const letter = createLetter('I like Litware.', { earlierNames: ['Litware'] });
  expect(renameRole({ letter }, { employer: 'Litware' })[0].earlierNames).toBeUndefined();
});

test('a letter without the old name is not written', () => {
  expect(renameRole({ letter: createLetter('I like wind.') }, { employer: 'Litware' })).toEqual([]);
});
