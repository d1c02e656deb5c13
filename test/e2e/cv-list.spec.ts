import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import {
  baseCv,
  buildReadyRunSeed,
  buildTailoredCvSeed,
  readyToTailor,
} from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, panel, text } from './support/locators';
import { waitUntilQueueIsEmpty } from './support/storage';

test.describe('the CV builder', () => {
  test.use({ locale: 'en-US' });
  test.beforeEach(async ({ page, member }) => {
    await member.seed(readyToTailor.filter(({ path }) => path !== collections.cvs.path));
    await member.open('/cvs');
    await button(page, 'New CV').click();
  });

  test('builds a CV in one tap, with the default name and the locale’s paper', async ({
    page,
    member,
  }) => {
    await button(page, 'Build CV').click();
    await expect(field(page, 'Analyst, Northwind text, line 2')).toHaveValue(/^Wrote SQL reports/);
    await expect
      .poll(() => member.read(collections.cvs))
      .toMatchObject([{ name: 'Odile Marsh CV', kind: 'base', settings: { paper: 'letter' } }]);
  });

  test('omits unchecked evidence', async ({ page }) => {
    await page.getByRole('checkbox', { name: /^Wrote SQL reports/ }).click();
    await expectAccessible(page);
    await button(page, 'Build CV').click();
    await expect(field(page, 'Analyst, Northwind text')).toHaveValue('Trained 4 new starters');
    await expect(field(page, 'Analyst, Northwind text, line 2')).toBeHidden();
  });
});

test('a CV card shows the linked application and the last export date', async ({
  page,
  member,
}) => {
  await member.seed([
    ...buildTailoredCvSeed(),
    insertRecord(collections.cvs, {
      ...baseCv,
      lastExportedAt: new Date(2026, 2, 5, 12).toISOString(),
    }),
  ]);
  await member.open('/cvs');
  await expect(panel(page, 'CV for Contoso')).toContainText('For Data Analyst at Contoso');
  await expect(panel(page, 'Odile Marsh CV')).toContainText('Exported 5 Mar 2026');
  await expectAccessible(page);
});

test('a duplicate is linked to no application', async ({ page, member }) => {
  await member.seed(buildTailoredCvSeed());
  await member.open('/cvs');
  await chooseFromMenu(button(page, 'Options for CV for Contoso'), 'Duplicate');
  await expect(panel(page, 'CV for Contoso 2')).toBeVisible();
  await waitUntilQueueIsEmpty(page);
  const duplicate = (await member.read(collections.cvs)).find(
    ({ name }) => name === 'CV for Contoso 2',
  );
  expect(duplicate.applicationId).toBeUndefined();
});

test('deleting a CV removes its application link, runs and suggestions', async ({
  page,
  member,
}) => {
  await member.seed(buildReadyRunSeed());
  await member.open('/cvs');
  await chooseFromMenu(button(page, 'Options for CV for Contoso'), 'Delete');
  await button(dialog(page, 'Delete this CV?'), 'Delete').click();
  await expect(text(page, 'CV deleted.')).toBeVisible();

  const [application] = await member.read(collections.applications);
  expect(application.cvId).toBeUndefined();
  expect(await member.read(collections.cvs)).toMatchObject([{ id: 'base' }]);
  expect(await member.read(collections.tailorRuns)).toEqual([]);
  expect(await member.read(collections.suggestions('run'))).toEqual([]);
});
