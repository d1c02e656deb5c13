import type { Page } from '@playwright/test';
import { expectAccessible } from './support/access';
import { expect, test, type Member } from './support/fixtures';
import { button, dialog, field } from './support/locators';

const getStorageKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage));

async function pressSignOutWithDraft(page: Page, member: Member) {
  await member.open('/evidence/profile');
  await field(page, 'Name').fill('Ada Reid');
  await member.open('/account');
  await expect.poll(() => getStorageKeys(page)).toContainEqual(expect.stringContaining(':mirror:'));
  await button(page, 'Sign out').click();
}

test('a confirmed sign-out erases the mirror, the drafts and the sign-in', async ({
  page,
  member,
}) => {
  await pressSignOutWithDraft(page, member);
  await expect(dialog(page, 'Sign out?')).toContainText('not saved yet');
  await expectAccessible(page);

  await button(dialog(page), 'Sign out').click();

  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => getStorageKeys(page)).toEqual([]);
});

test('a cancelled sign-out keeps the draft', async ({ page, member }) => {
  await pressSignOutWithDraft(page, member);

  await button(dialog(page), 'Stay signed in').click();

  await member.open('/evidence/profile');
  await expect(field(page, 'Name')).toHaveValue('Ada Reid');
});

test('signing out offline warns first, and still erases the device', async ({
  page,
  context,
  member,
}) => {
  await member.open('/account');
  await expect(page.getByText('Resets on')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline – changes disabled')).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(dialog(page, 'Sign out?')).toContainText('You are offline.');
  await button(dialog(page), 'Sign out').click();

  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => getStorageKeys(page)).toEqual([]);
});
