import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { insertAnswer, QUESTION, readyToWrite } from '../fixtures/letters';
import { createApplication } from '../unit/applications/builders';
import { expectAccessible } from './support/access';
import { exportDocument } from './support/exports';
import { expect, test } from './support/fixtures';
import { button, dialog, field, panel, text } from './support/locators';

const ANSWER_PATH = '/applications/role/answers/coaching';

test.use({
  viewport: { width: 390, height: 844 },
  permissions: ['clipboard-read', 'clipboard-write'],
});

test.beforeEach(({ member }) => member.seed(readyToWrite));

test('a new question is answered with a live count, and saved', async ({ page, member }) => {
  await member.open('/applications/role');
  await button(page, /^Form answers/).click();
  await expect(button(page, 'Add question')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add question').click();
  await field(page, 'Question').fill(QUESTION);
  await field(page, 'Limit').fill('3');
  await button(page, 'Save').click();
  await field(page, 'Answer').pressSequentially('I listen to them first.');
  await expect(text(page, '2 over the limit')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(async () => (await member.read(collections.formAnswers))[0].answers)
    .toMatchObject([{ limit: { count: 3 }, lines: [{ text: 'I listen to them first.' }] }]);
});

test('an earlier answer that suits the question is inserted and copied', async ({
  page,
  member,
}) => {
  await member.seed([
    insertRecord(collections.applications, createApplication({ id: 'old', employer: 'Litware' })),
    insertAnswer('old', 'I would coach at Litware.'),
    insertAnswer('role', ''),
  ]);
  await member.open(ANSWER_PATH);
  await button(panel(page, 'Earlier answers that suit it'), /^Insert/).click();
  await button(page, 'Copy answer').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('I would coach at Fabrikam.');
});

test('a correction reaches evidence that was inserted into an answer', async ({ page, member }) => {
  await member.seed([insertAnswer('role', '')]);
  await member.open(ANSWER_PATH);
  await button(panel(page, 'Evidence that suits it'), 'Insert: Coached four graduates').click();
  await member.change(collections.evidence, 'coach', { text: 'Coached three graduates' });
  await button(page, 'Review').click();
  await button(dialog(page), 'Accept').click();
  await expect(field(page, 'Answer')).toHaveValue('I coached three graduates.');
});

test('a deleted question comes back with Undo', async ({ page, member }) => {
  await member.seed([insertAnswer('role', 'I listen.')]);
  await member.open(ANSWER_PATH);
  await button(page, 'Edit question').click();
  await button(page, 'Delete').click();
  await button(dialog(page, 'Delete this question?'), 'Delete').click();
  await expect(text(page, 'Does their form ask questions?')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /I listen\./)).toBeVisible();
});

test('answers appear in the interview notes', async ({ page, member }) => {
  await member.seed([insertAnswer('role', 'I listen.')]);
  await member.open('/applications/role/interview');
  await expect(panel(page, 'Your form answers')).toContainText(`${QUESTION}I listen.`);
});

test('a supporting statement exports like a letter, and leaves a copy', async ({
  page,
  member,
}) => {
  await member.open('/applications/role/answers');
  await button(page, /^Supporting statement/).click();
  await page.getByPlaceholder(/^How do you meet this/).fill('I am learning it.');
  await expectAccessible(page);
  expect((await exportDocument(page, 'Word')).text).toContain(
    'Planning As Junior Analyst at Contoso, I built stock forecasts in Python. Experience with Tableau I am learning it.',
  );
  await expect
    .poll(() => member.read(collections.sent('role')))
    .toMatchObject([{ snapshot: { kind: 'statement' } }]);
});
