import type { Page } from '@playwright/test';
import { collections } from '@/domain/records/collections';
import { buildApplication } from '../support/applications';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, panel } from './support/locators';
import { getStatusChip } from './support/tracker';

function getEntries(page: Page) {
  return panel(page, 'Timeline').getByRole('listitem');
}

test.beforeEach(async ({ member }) => {
  await member.seed(
    buildApplication('northwind', {
      status: 'closed',
      outcome: 'rejected',
      appliedDate: '2025-01-06',
      statusDate: '2025-01-16',
    }),
  );
  await member.open('/applications/northwind');
});

test('Progress follows a corrected date', async ({ page, member }) => {
  await button(page, /^Correct: Applied/).click();
  await field(dialog(page), 'Date').fill('2025-01-13');
  await expectAccessible(page);
  await button(dialog(page), 'Save').click();
  await expect(getEntries(page).first()).toContainText('13 Jan 2025');
  await member.open('/progress');

  await expect(panel(page, 'Usual wait for a reply')).toContainText('3 days');
});

test('undoing the last move removes its entry and restores the status', async ({
  page,
  member,
}) => {
  await chooseFromMenu(button(page, /^Correct: Closed/), 'Undo this move');

  await expect(getEntries(page)).toHaveText([/Applied/]);
  await expect
    .poll(() => member.read(collections.applications))
    .toMatchObject([{ status: 'applied', statusDate: '2025-01-06' }]);
});

test('a move dated before the previous one is saved only after a question', async ({ page }) => {
  await chooseFromMenu(getStatusChip(page), 'Reopen to Applied');
  await field(dialog(page), 'Date').fill('2025-01-10');
  await button(dialog(page), 'Reopen').click();
  await button(dialog(page, 'Is this date right?'), 'Change it').click();
  await button(dialog(page), 'Reopen').click();
  await button(dialog(page, 'Is this date right?'), 'Keep the date').click();

  await expect(getEntries(page)).toHaveText([/^Applied/, /^Reopened/, /^Closed/]);
});

test('saving an unchanged reason adds no entry', async ({ page, member }) => {
  await chooseFromMenu(getStatusChip(page), 'Change the reason');
  await button(dialog(page), 'Save').click();

  await expect(dialog(page)).toBeHidden();
  expect(await member.read(collections.events('northwind'))).toHaveLength(2);
});
