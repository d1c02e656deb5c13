import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { submitSignIn } from '../../dev/browser/signIn';
import { PASSWORD } from '../../dev/seed/admin';
import { PROJECT_ID } from '../../dev/stack';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, dialog, field, heading, text } from './support/locators';

const REGISTRATION_CLOSED = 'No account found; registration is closed.';

const callAuthEmulator = (path: string, request?: RequestInit) =>
  fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/${path}`,
    request,
  );

async function protectFromEnumeration(enableImprovedEmailPrivacy: boolean) {
  const response = await callAuthEmulator('config', {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy } }),
  });
  expect(response.ok).toBe(true);
}

test.describe('with and without enumeration protection', () => {
  // The setting belongs to the whole emulator, so these take turns.
  test.describe.configure({ mode: 'default' });
  test.afterEach(() => protectFromEnumeration(false));

  for (const [protection, wrongPassword] of [
    ['off', 'Wrong e-mail or password.'],
    ['on', `Check your e-mail and password.If both are right: ${REGISTRATION_CLOSED}`],
  ]) {
    test(`Acceptance 1: an unknown account is told that registration is closed (protection ${protection})`, async ({
      page,
    }) => {
      await protectFromEnumeration(protection === 'on');
      await page.goto('/');
      await submitSignIn(page, 'nobody@example.test');
      await expect(page.getByRole('alert')).toContainText(REGISTRATION_CLOSED);
      await expect(page).toHaveURL('/sign-in');
      await expect(button(page, 'Sign in')).toBeEnabled();
    });

    test(`a wrong password says to check it (protection ${protection})`, async ({
      page,
      member,
    }) => {
      await protectFromEnumeration(protection === 'on');
      await page.goto('/');
      await submitSignIn(page, member.email, 'not-the-password');
      await expect(page.getByRole('alert')).toContainText(wrongPassword);
    });
  }
});

test('a visitor sees only the sign-in screen, whatever address they open', async ({ page }) => {
  for (const path of ['/evidence', '/applications/some-id/edit', '/no/such/page', '/_sitemap']) {
    await page.goto(path);
    await expect(text(page, 'Registration unavailable')).toBeVisible();
    await expect(page.getByRole('navigation')).toHaveCount(0);
  }
  await expect(page).toHaveTitle('Sign in · Meritfolio');
  await button(page, 'Sign in').click();
  await expect(text(page, 'Enter your password.')).toBeVisible();
  await expect(field(page, 'E-mail')).toBeFocused();
  await expectAccessible(page);
});

test('signing in opens Applications, and lasts across a restart', async ({
  page,
  context,
  member,
}) => {
  await page.goto('/');
  await submitSignIn(page, ` ${member.email.toUpperCase()} `);
  await expect(page).toHaveURL('/applications');
  await page.close();

  const restarted = await context.newPage();
  await restarted.goto('/sign-in');
  await expect(restarted).toHaveURL('/applications');
  await expect(heading(restarted, /^Applications$/i)).toBeVisible();
});

test('a disabled account, too many attempts and no connection each get their own words', async ({
  page,
  context,
  member,
}) => {
  await getAuth().updateUser(member.userId, { disabled: true });
  await page.goto('/');
  await submitSignIn(page, member.email);
  await expect(page.getByRole('alert')).toContainText('This account has been disabled.');

  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('No connection.');
  await context.setOffline(false);

  // The emulator never throttles, so this is the live service's documented answer.
  await page.route(/signInWithPassword/, (route) =>
    route.fulfill({
      status: 400,
      json: { error: { code: 400, message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } },
    }),
  );
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Too many attempts.');
});

test('a sign-in without an account record is turned away', async ({ page }) => {
  const { email } = await getAuth().createUser({
    email: `${crypto.randomUUID()}@example.test`,
    password: PASSWORD,
  });
  await page.goto('/');
  await submitSignIn(page, email);
  await expect(page.getByRole('alert')).toHaveText(REGISTRATION_CLOSED);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a member whose account record is removed is signed out', async ({ page, member }) => {
  await member.open('/applications');
  await expect(text(page, '30 AI runs left')).toBeVisible();
  await getFirestore().doc(`accounts/${member.userId}`).delete();
  await expect(page.getByRole('alert')).toContainText('this account has been deleted');
});

test('a forgotten password is reset through the e-mailed link', async ({ page, member }) => {
  await page.goto('/');
  await field(page, 'E-mail').fill(member.email);
  await button(page, 'Forgot your password?').click();
  await button(dialog(page), 'Send link').click();
  await expect(text(page, 'a link is on its way')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Forgot your password?')).toBeFocused();

  const { oobCodes } = await (await callAuthEmulator('oobCodes')).json();
  const { oobLink } = oobCodes.find(({ email }) => email === member.email);
  await fetch(`${oobLink}&newPassword=a-new-password`);
  await submitSignIn(page, member.email, 'a-new-password');
  await expect(page).toHaveURL('/applications');
});

test('a link that was opened while signed out is where sign-in leads', async ({ page, member }) => {
  await page.goto('/evidence/new?kind=course');
  await submitSignIn(page, member.email);
  await expect(page).toHaveURL('/evidence/new?kind=course');
});
