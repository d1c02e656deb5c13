import { parseBody } from '../../src/domain/lines/lineText';
import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { MAIN, collections } from '../../src/domain/records/collections';
import { cv, evidence, profile } from '../fixtures/smallCareer';
import { createApplication } from '../unit/applications/builders';
import { expectAccessible } from './support/access';
import { exportDocument, getPreview } from './support/exports';
import { expect, test } from './support/fixtures';
import { button, dialog, field, text } from './support/locators';
import { DEFAULT_SETTINGS } from '../../src/domain/documents/settings';

const LETTER_PATH = '/applications/role/letter';
const PARAGRAPH = 'I ran reporting for 12 depots.';
const BODY = 'Dear Sam,\n\nI ran reporting for 12 depots.\n\nKind regards,\nAda';

test.use({ viewport: { width: 390, height: 844 } });

test.beforeEach(({ member }) =>
  member.seed([
    insertRecord(collections.profile, { ...profile, email: 'ada@example.test' }),
    insertRecord(
      collections.applications,
      createApplication({ id: 'role', requirements: ['Stock forecasts'], cvId: cv.id }),
    ),
    insertRecord(collections.cvs, {
      ...cv,
      kind: 'tailored',
      applicationId: 'role',
      settings: { ...DEFAULT_SETTINGS, design: 'modern' },
    }),
    ...evidence.map((item) => insertRecord(collections.evidence, item)),
  ]),
);

test('three taps and one sentence lead from the application to an exported letter', async ({
  page,
  member,
}) => {
  await member.open('/applications/role');
  await button(page, /^Cover letter/).click();
  await button(page, 'Write a first draft').click();
  await expect(page.getByPlaceholder(/^Why do you want this job/)).toBeFocused();
  await page.keyboard.type('I like your shops.');
  const pdf = await exportDocument(page, 'PDF');
  expect(pdf.text).toContain(
    'Data Analyst at Northwind. I like your shops. As Junior Analyst at Contoso, I built stock forecasts in Python.',
  );
});

test('a draft is not exported until its empty prompt is dealt with', async ({ page, member }) => {
  await member.open(LETTER_PATH);
  await button(page, 'Write a first draft').click();
  await expectAccessible(page);
  await button(page, 'Export PDF').click();
  await expect(button(page, 'Export anyway')).toBeDisabled();
  await button(page, 'Leave it out').click();
  await expect(button(dialog(page), 'Export')).toBeEnabled();
});

test('an earlier letter is readdressed, and a name that remains is pointed out', async ({
  page,
  member,
}) => {
  const lines = parseBody(
    'letter',
    'Dear Tom,\nI hope to join Fabrikam Energy. I like Fabrikam’s work.',
  );
  await member.seed([
    insertRecord(
      collections.applications,
      createApplication({ id: 'old', employer: 'Fabrikam Energy' }),
    ),
    insertRecord(
      collections.letter('old'),
      createRecord(MAIN, { recipient: '', subject: '', lines }),
    ),
  ]);
  await member.open(LETTER_PATH);
  await button(page, 'Start from an earlier letter').click();
  await expect(button(dialog(page), /Fabrikam Energy/)).toBeVisible();
  await expectAccessible(page);
  await button(dialog(page), /Fabrikam Energy/).click();
  await expect(field(page, 'Letter, line 2')).toHaveValue(/^I hope to join Northwind\./);
  await expect(text(page, 'This letter still mentions “Fabrikam”.')).toBeVisible();
});

test('without a linked CV, the letter has the design of the user’s only CV', async ({
  page,
  member,
}) => {
  await member.seed([insertRecord(collections.applications, createApplication({ id: 'other' }))]);
  await member.open('/applications/other/letter?view=preview');
  await expect(page.getByRole('radio', { name: 'Modern' })).toBeChecked();
});

test('typed text is saved automatically', async ({ page, member }) => {
  await member.open(LETTER_PATH);
  await field(page, 'Letter, line 3').fill(PARAGRAPH);
  await expect
    .poll(async () => (await member.read(collections.letter('role')))[0]?.lines[2].text)
    .toBe(PARAGRAPH);
  await expectAccessible(page);
});

test('a matching achievement is inserted at the cursor', async ({ page, member }) => {
  await member.open(LETTER_PATH);
  await field(page, 'Letter, line 3').fill('First.\nSecond.');
  await page.keyboard.press('Home');
  await page.keyboard.press('ArrowUp');
  await page.getByRole('main').getByRole('tab', { name: 'Evidence' }).click();
  await button(page, 'Insert: Built stock forecasts in Python').click();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Write' }).click();
  await expect(field(page, 'Letter, line 3')).toHaveValue(
    'First. I built stock forecasts in Python.',
  );
});

test('the preview has the profile’s letterhead', async ({ page, member }) => {
  await member.open(`${LETTER_PATH}?view=preview`);
  await expect(getPreview(page)).toContainText('ada@example.test');
});

test('text typed directly before an export is in the PDF', async ({ page, member }) => {
  await member.open(LETTER_PATH);
  await field(page, 'Letter, line 3').fill(PARAGRAPH);
  const pdf = await exportDocument(page, 'PDF');
  expect(pdf.fileName).toMatch(/^Ada Byron Cover Letter - Northwind-\d{4}-\d\d-\d\d\.pdf$/);
  expect(pdf.text).toContain('I ran reporting for 12 depots.');
});

test('a Word export keeps a copy in the linked CV’s design', async ({ page, member }) => {
  await member.seed([
    insertRecord(
      collections.letter('role'),
      createRecord(MAIN, { recipient: '', subject: '', lines: parseBody('letter', BODY) }),
    ),
  ]);
  await member.open(LETTER_PATH);
  await exportDocument(page, 'Word');
  await expect
    .poll(() => member.read(collections.sent('role')))
    .toMatchObject([
      {
        snapshot: {
          settings: { design: 'modern' },
          lines: BODY.split('\n').map((text) => ({ text })),
        },
      },
    ]);
});

test('text over the limit gets a field error and survives a reload', async ({ page, member }) => {
  const longBody = 'word '.repeat(2001);
  await member.open(LETTER_PATH);
  await field(page, 'Letter, line 3').fill(longBody);
  await expect(field(page, 'Letter, line 3')).toHaveAccessibleDescription(
    /at most 10,000 characters/,
  );
  await expect(
    page.getByRole('alert').filter({ hasText: 'This can’t be saved yet' }),
  ).toContainText('A letter holds at most 10,000 characters. This has 10,051.');
  await page.reload();
  await expect(field(page, 'Letter, line 3')).toHaveValue(longBody);
});

test('an evidence item leads to the letter that uses it', async ({ page, member }) => {
  await member.open(LETTER_PATH);
  await button(page, 'Write a first draft').click();
  await expect.poll(() => member.read(collections.letter('role'))).toHaveLength(1);
  await page.goto('/evidence/stock');
  await button(page, /^Letter for Data Analyst at Northwind/).click();

  await expect(page).toHaveURL(LETTER_PATH);
});

test('a letter in another language than its CV offers to switch', async ({ page, member }) => {
  const lines = parseBody(
    'letter',
    `Sehr geehrte Damen und Herren,\n\n${PARAGRAPH}\n\nMit freundlichen Grüßen\nAda`,
  );
  await member.seed([
    insertRecord(
      collections.letter('role'),
      createRecord(MAIN, { recipient: '', subject: '', lines }),
    ),
  ]);
  await member.open(LETTER_PATH);
  await expect(text(page, /^Switch this letter to/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Switch').click();

  await expect(text(page, /^Switch this letter to/)).toBeHidden();
  await expect
    .poll(async () => JSON.stringify(await member.read(collections.letter('role'))))
    .not.toContain('Grüßen');
});
