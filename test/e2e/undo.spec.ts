import type { Page } from '@playwright/test';
import { buildAnalystChanges } from '../../dev/seed/analystRecords';
import { readOwnRecords } from '../support/accountRecords';
import { expect, test } from './support/fixtures';
import { button, chooseFromMenu, dialog, field } from './support/locators';

const DELETIONS = [
  {
    name: 'an application',
    path: '/applications/fabrikam',
    startDeletion: (page: Page) => button(page, 'Delete application').click(),
  },
  {
    name: 'a CV',
    path: '/cvs',
    startDeletion: (page: Page) =>
      chooseFromMenu(button(page, /^Options for .* at Fabrikam/), 'Delete'),
  },
  {
    name: 'a note',
    path: '/applications/fabrikam',
    startDeletion: async (page: Page) => {
      await button(page, /^Edit note/).click();
      await button(dialog(page), 'Delete').click();
    },
  },
  {
    name: 'a job with achievements',
    path: '/evidence/northwind',
    startDeletion: (page: Page) => button(page, /^Delete/).click(),
  },
];

for (const { name, path, startDeletion } of DELETIONS) {
  test(`Undo after deleting ${name} brings back every record and link`, async ({
    page,
    member,
  }) => {
    await member.seed(buildAnalystChanges());
    const expected = await readOwnRecords(member.userId);
    await member.open(path);
    await startDeletion(page);
    await button(dialog(page, /^Delete this/), 'Delete').click();
    await button(page, 'Undo').click();

    await expect.poll(() => readOwnRecords(member.userId)).toEqual(expected);
  });
}

test('Undo brings back the text that was typed in another tab', async ({
  page,
  context,
  member,
}) => {
  await member.seed(buildAnalystChanges());
  await member.open('/applications/tailspin');
  const secondTab = await context.newPage();
  await secondTab.goto('/applications/tailspin/edit');
  await field(secondTab, 'Location').fill('York');
  await button(page, 'Delete application').click();
  await button(dialog(page, /^Delete this/), 'Delete').click();
  await expect(field(secondTab, 'Location')).toBeHidden();
  await button(page, 'Undo').click();

  await expect(field(secondTab, 'Location')).toHaveValue('York');
});
