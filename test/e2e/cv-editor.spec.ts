import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { ORIGINAL, readyToTailor } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { expectLines, readCv, waitUntilSaved } from './support/cvs';
import { getPreview } from './support/exports';
import { expect, test } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, text } from './support/locators';

const JOB_FIELD = 'Analyst, Northwind text';
const [FIRST_BULLET, SECOND_BULLET] = ORIGINAL.job.replaceAll('• ', '').split('\n');

test.beforeEach(async ({ member }) => {
  await member.seed(readyToTailor);
  await member.open('/cvs/base');
});

test('the preview follows typing', async ({ page }) => {
  await field(page, 'Summary text').fill('Analyst and coach.');
  await expect(getPreview(page)).toContainText('Analyst and coach.');
  await expectAccessible(page);
});

test('Enter continues a list in the middle of a section', async ({ page }) => {
  await field(page, JOB_FIELD).press('End');
  await page.keyboard.type('\nLed audits');
  await expectLines(page, JOB_FIELD, [FIRST_BULLET, 'Led audits', SECOND_BULLET]);
});

test('Backspace at the start of a line joins it, with the cursor at the join', async ({ page }) => {
  await field(page, `${JOB_FIELD}, line 2`).press('ControlOrMeta+Home');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('; ');
  await expectLines(page, JOB_FIELD, [`${FIRST_BULLET}; ${SECOND_BULLET}`]);
});

test('pasted lines become bullets, with the cursor after them', async ({ page }) => {
  await button(page, 'Add a line to Analyst, Northwind').click();
  await page.keyboard.insertText('- One\n- Two');
  await page.keyboard.type('!');
  await expectLines(page, JOB_FIELD, [FIRST_BULLET, SECOND_BULLET, 'One', 'Two!']);
});

test('a moved line keeps the cursor', async ({ page }) => {
  await field(page, `${JOB_FIELD}, line 2`).press('ControlOrMeta+End');
  await button(page, 'Move line up').click();
  await page.keyboard.type('!');
  await expectLines(page, JOB_FIELD, [`${SECOND_BULLET}!`, FIRST_BULLET]);
});

test('a line is moved to another section from its options', async ({ page }) => {
  await field(page, JOB_FIELD).click();
  await button(page, 'Line options').click();
  await expectAccessible(page);
  await chooseFromMenu(button(page, 'Move to…'), 'Summary');
  await expectLines(page, 'Summary text', [ORIGINAL.summary, FIRST_BULLET]);
});

test('an unticked skill leaves the preview and stays in the editor', async ({ page }) => {
  await expect(getPreview(page)).toContainText('Forecasting');
  await page.getByRole('checkbox', { name: 'Forecasting' }).click();
  await expect(getPreview(page)).not.toContainText('Forecasting');
  await expectLines(page, 'Skills text', ['Forecasting', 'SQL']);
});

test('a new line is saved as evidence under its job', async ({ page, member }) => {
  await button(page, 'Add a line to Analyst, Northwind').click();
  await page.keyboard.type('Led audits');
  await button(page, 'Save as evidence: Led audits').click();
  await expect(button(page, 'Save as evidence: Led audits')).toBeHidden();
  await expect
    .poll(() => member.read(collections.evidence))
    .toContainEqual(expect.objectContaining({ text: 'Led audits', experienceId: 'job' }));
});

test('a headline belongs to one CV', async ({ page, member }) => {
  await field(page, 'Headline').fill('Pricing analyst');
  await expect(getPreview(page)).toContainText('Pricing analyst');
  await expect.poll(() => readCv(member)).toMatchObject({ headline: 'Pricing analyst' });
  expect((await member.read(collections.profile))[0].headline).toBeUndefined();
});

test('the undo shortcut restores a removed section', async ({ page }) => {
  await chooseFromMenu(button(page, 'Options for Skills'), 'Remove');
  await expect(field(page, 'Skills text')).toBeHidden();
  await page.keyboard.press('ControlOrMeta+z');
  await expectLines(page, 'Skills text', ['Forecasting', 'SQL']);
});

test('a hidden section is omitted from the preview', async ({ page }) => {
  await expect(getPreview(page)).toContainText('Forecasting');
  await chooseFromMenu(button(page, 'Options for Skills'), 'Hide');
  await expect(getPreview(page)).not.toContainText('Forecasting');
});

test('a section can be renamed', async ({ page }) => {
  await chooseFromMenu(button(page, 'Options for Experience'), 'Rename');
  await field(page, 'Heading').fill('Career');
  await expectAccessible(page);
  await button(dialog(page, 'Rename'), 'Done').click();
  await expect(getPreview(page)).toContainText('Career');
});

test('sections can be reordered', async ({ page }) => {
  await button(page, 'Reorder').click();
  await button(page, 'Move Skills up').click();
  await expect(getPreview(page)).toContainText(/Skills.*Courses and certificates/s);
  await expectAccessible(page);
});

test('a new custom section takes the focus', async ({ page }) => {
  await chooseFromMenu(button(page, 'Add section'), 'Your own heading');
  await field(page, 'Heading').fill('Languages');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Languages text')).toBeFocused();
  await expect(field(page, 'Languages text')).toBeEmpty();
});

test('a job can be added by hand', async ({ page }) => {
  await chooseFromMenu(button(page, 'Add section'), 'Job');
  await field(page, 'Job title').fill('Clerk');
  await field(page, 'Start').pressSequentially('2/2019');
  await field(page, 'End').pressSequentially('May 2020');
  await expect(getPreview(page)).toContainText(/Clerk\s*Feb 2019 - May 2020/);
});

test('a newer job from evidence is added above the older one', async ({ page, member }) => {
  const job = {
    kind: 'experience',
    title: 'Lead',
    employer: 'Fabrikam',
    startDate: '2025-01',
    current: true,
    summary: '',
  };
  await member.seed([insertRecord(collections.evidence, createRecord('newer', job))]);
  await button(page, 'Add from evidence').click();
  await page.getByRole('checkbox', { name: /^Lead/ }).click();
  await expectAccessible(page);
  await button(page, 'Add to CV').click();
  await expect(getPreview(page)).toContainText(/Fabrikam.*Northwind/s);
});

test('the name, design and paper are saved', async ({ page, member }) => {
  await field(page, 'CV name').fill('Odile Marsh - Analyst ');
  await page.getByRole('radio', { name: 'Compact' }).click();
  await button(page, 'Layout').click();
  await page.getByRole('radio', { name: 'Letter' }).click();
  await waitUntilSaved(page);
  expect(await readCv(member)).toMatchObject({
    name: 'Odile Marsh - Analyst',
    settings: { design: 'compact', paper: 'letter' },
  });
});

test('a CV deleted on another device shows the not-found screen', async ({ page, member }) => {
  await expect(field(page, 'Summary text')).toBeVisible();
  await member.change(collections.cvs, 'base');
  await expect(text(page, 'This CV was not found')).toBeVisible();
});
