import { collections } from '../../src/domain/records/collections';
import { readyToTailor } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { waitUntilSaved } from './support/cvs';
import { exportDocument, getPreview } from './support/exports';
import { expect, test } from './support/fixtures';
import { button, dialog, field } from './support/locators';

test.beforeEach(({ member }) => member.seed(readyToTailor));

test('a figure that the evidence lacks is added to it in one tap', async ({ page, member }) => {
  await member.open('/cvs/base');
  await field(page, 'Summary text').fill('Careful analyst. Saved £85,000 a year.');
  await button(page, 'Export Word').click();
  await expect(dialog(page, 'Before you send')).toContainText(
    '“£85,000” is nowhere in your evidence.',
  );
  await expectAccessible(page);

  await button(page, 'This is true: add it to my evidence').click();
  await expect(dialog(page)).toContainText('Nothing is left to check.');
  await expect
    .poll(() => member.read(collections.evidence))
    .toContainEqual(expect.objectContaining({ text: 'Saved £85,000 a year.' }));
});

test('an unreadable date keeps the old one, and is mentioned on export', async ({
  page,
  member,
}) => {
  await member.open('/cvs/base');
  await button(page, 'Edit details of Analyst, Northwind').click();
  await field(page, 'Start').clear();
  await page.keyboard.type('Sept 19');
  await button(page, 'Close details of Analyst, Northwind').click();
  await expect(getPreview(page)).toContainText('Mar 2021');

  await button(page, 'Export Word').click();
  await button(dialog(page), 'Use Sep 2019').click();
  await expect(getPreview(page)).toContainText('Sep 2019');
});

test('a placeholder in a letter that was exported anyway is not raised again', async ({
  page,
  member,
}) => {
  await member.open('/applications/role/letter');
  await field(page, 'Letter, line 3').fill('I admire [what they do].');
  await button(page, 'Export Word').click();
  await Promise.all([page.waitForEvent('download'), button(page, 'Export anyway').click()]);
  await waitUntilSaved(page);

  await page.reload();
  expect((await exportDocument(page, 'Word')).text).toContain('[what they do]');
});
