import type { Page } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import { submitSignIn } from '../../dev/browser/signIn';
import { PASSWORD } from '../../dev/seed/admin';
import { collections } from '../../src/domain/records/collections';
import { buildDocumentRecords } from '../fixtures/documents';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, dialog, field, text } from './support/locators';

const NEW_PASSWORD = 'three unrelated words';
const WRONG_PASSWORD_MESSAGE = 'That is not your password.';
const DELETED_MESSAGE = 'Your account has been deleted.';

async function submitPasswordChange(page: Page, currentPassword: string) {
  await field(page, 'Current password').fill(currentPassword);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await field(page, 'Repeat new password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
}

async function submitDeletion(page: Page, password = PASSWORD) {
  await field(page, 'Password').fill(password);
  await button(page, 'Delete my account').click();
}

async function confirmDeletion(page: Page, password = PASSWORD) {
  await submitDeletion(page, password);
  await button(dialog(page), 'Delete for good').click();
}

test.describe('changing the password', () => {
  test.beforeEach(({ member }) => member.open('/settings/password'));

  test('makes the new password sign in', async ({ page, member }) => {
    await submitPasswordChange(page, PASSWORD);
    await expect(text(page, 'Your password has been changed.')).toBeVisible();

    await button(page, 'Sign out').click();
    await submitSignIn(page, member.email, NEW_PASSWORD);

    await expect(page).toHaveURL('/applications');
  });

  test('reports a wrong current password on its field', async ({ page }) => {
    await submitPasswordChange(page, 'wrong password');

    await expect(field(page, 'Current password')).toHaveAccessibleDescription(
      WRONG_PASSWORD_MESSAGE,
    );
    await expect(field(page, 'Current password')).toBeFocused();
    await expectAccessible(page);
  });

  test('stores no typed password on the device', async ({ page }) => {
    await field(page, 'New password').fill(NEW_PASSWORD);
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/account');

    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(NEW_PASSWORD);
  });
});

test.describe('deleting the account', () => {
  test.beforeEach(async ({ member }) => {
    await member.seed(buildDocumentRecords());
    await member.open('/settings/delete-account');
  });

  test('erases it from the server and the device', async ({ page, member }) => {
    await confirmDeletion(page);

    await expect(page.getByRole('alert')).toContainText(DELETED_MESSAGE);
    const findUsers = async () => (await getAuth().getUsers([{ uid: member.userId }])).users;
    await expect.poll(findUsers).toEqual([]);
    expect(await member.read(collections.cvs)).toEqual([]);
    await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  });

  test('is confirmed even if the response is lost', async ({ page }) => {
    await page.route('**/deleteAccount', async (route) => {
      await route.fetch();
      await route.abort();
    });
    const failedRequest = page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/deleteAccount'),
    );
    await confirmDeletion(page);
    await failedRequest;

    await expect(page.getByRole('alert')).toContainText(DELETED_MESSAGE);
  });

  test('can be retried if the request fails', async ({ page }) => {
    await page.route('**/deleteAccount', (route) => route.abort());
    await confirmDeletion(page);

    await expect(page.getByRole('alert')).toContainText('That did not go through.');
    await expect(button(page, 'Delete my account')).toBeEnabled();
  });

  test('needs the right password', async ({ page, member }) => {
    await confirmDeletion(page, 'wrong password');

    await expect(field(page, 'Password')).toHaveAccessibleDescription(WRONG_PASSWORD_MESSAGE);
    expect(await member.read(collections.account(member.userId))).toHaveLength(1);
    await expectAccessible(page);
  });

  test('can be cancelled at the confirmation', async ({ page, member }) => {
    await submitDeletion(page);
    await expect(dialog(page, 'Delete your account for good?')).toBeVisible();
    await expectAccessible(page);

    await button(dialog(page), 'Cancel').click();

    await expect(button(page, 'Delete my account')).toBeFocused();
    expect(await member.read(collections.account(member.userId))).toHaveLength(1);
  });
});
