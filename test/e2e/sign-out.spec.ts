import type { Page } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { expectAccessible } from './support/access';
import { expect, test, type Member } from './support/fixtures';
import { button, dialog, field } from './support/locators';

const getStorageKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage));

async function pressSignOutWithDraft(page: Page, member: Member) {
  await member.open('/evidence/profile');
  await field(page, 'Name').fill('Ada Reid');
  await member.open('/account');
  await expect.poll(() => getStorageKeys(page)).toContainEqual(expect.stringContaining(':cache:'));
  await button(page, 'Sign out').click();
}

test('a confirmed sign-out erases the offline cache, the drafts and the sign-in', async ({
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

/** Leaves a draft, and restarts after Auth has begun to answer with `errorMessage`, as it does for a revoked sign-in. */
async function restartWithRevokedSignIn(
  page: Page,
  member: Member,
  errorMessage: string,
  changeUser: () => Promise<unknown>,
) {
  await member.open('/evidence/profile');
  await field(page, 'Name').fill('Ada Reid');
  await page.goto('about:blank');
  await changeUser();
  await page.route(/accounts:lookup/, (route) =>
    route.fulfill({ status: 400, json: { error: { code: 400, message: errorMessage } } }),
  );
  await member.open('/account');
}

test('a device that was signed out by a password change is told why, and keeps its draft', async ({
  page,
  member,
}) => {
  await restartWithRevokedSignIn(page, member, 'TOKEN_EXPIRED', () =>
    getAuth().updateUser(member.userId, { password: 'another-password' }),
  );

  await expect(page.getByRole('alert')).toContainText('because your password was changed');
  expect(await getStorageKeys(page)).toContainEqual(expect.stringContaining(':draft:'));
});

test('a device whose account was disabled is told why, and erases its draft', async ({
  page,
  member,
}) => {
  await restartWithRevokedSignIn(page, member, 'USER_DISABLED', () =>
    getAuth().updateUser(member.userId, { disabled: true }),
  );

  await expect(page.getByRole('alert')).toContainText('This account has been disabled.');
  expect(await getStorageKeys(page)).toEqual([]);
});

test('an open question does not outlive the sign-in', async ({ page, member }) => {
  await pressSignOutWithDraft(page, member);
  await expect(dialog(page)).toBeVisible();
  await getFirestore().doc(`accounts/${member.userId}`).delete();

  await expect(page).toHaveURL('/sign-in');
  await expect(dialog(page)).toBeHidden();
});
