import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { CV_TEXT } from '../fixtures/cvFiles';
import { expectAccessible } from './support/access';
import { IMPORT_PATH, pasteCv, saveImport } from './support/evidenceImport';
import { expect, test } from './support/fixtures';
import { button, panel, text } from './support/locators';

test.beforeEach(async ({ page, member }) => {
  await member.open(IMPORT_PATH);
  await pasteCv(page);
  await saveImport(page);
});

test('a second import of the same CV has nothing to save', async ({ page }) => {
  await page.reload();
  await pasteCv(page);

  await expect(text(page, 'You already have all of this evidence.')).toBeVisible();
  await expect(button(page, 'Import 0 items')).toBeDisabled();
});

test('a newer CV ends the stored job', async ({ page, member }) => {
  await page.reload();

  await pasteCv(page, CV_TEXT.replace('Present', 'Jun 2025'));
  await expect(panel(page, 'Updates (1)').getByRole('checkbox')).toBeChecked();
  await expectAccessible(page);
  await saveImport(page);

  const jobs = (await member.read(collections.evidence)).filter(
    ({ kind }) => kind === 'experience',
  );
  expect(jobs).toMatchObject([{ current: false }, { current: false }]);
});

test('a deleted job is imported again with its bullets', async ({ page, member }) => {
  const stored = await member.read(collections.evidence);
  const job = stored.find(({ kind }) => kind === 'experience');
  await member.change(collections.evidence, job.id);
  await page.reload();

  await pasteCv(page);
  await saveImport(page);

  expect(await member.read(collections.evidence)).toHaveLength(stored.length);
});

test('a job that is deleted while the preview is open is imported again', async ({
  page,
  member,
}) => {
  const stored = await member.read(collections.evidence);
  await page.reload();
  await pasteCv(page);
  await expect(button(page, 'Import 0 items')).toBeVisible();

  await member.change(collections.evidence, stored.find(({ kind }) => kind === 'experience').id);
  await saveImport(page);

  expect(await member.read(collections.evidence)).toMatchObject(stored.map(({ id }) => ({ id })));
});

test('a skill that is added while the preview is open is left out', async ({ page, member }) => {
  await page.reload();
  await pasteCv(page, 'Skills\nWelding, Joinery');
  await expect(button(page, 'Import 2 items')).toBeVisible();

  await member.seed([
    insertRecord(collections.evidence, createRecord('welding', { kind: 'skill', name: 'Welding' })),
  ]);

  await expect(button(page, 'Import 1 item')).toBeEnabled();
});
