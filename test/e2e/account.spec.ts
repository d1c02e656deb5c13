import type { Page } from '@playwright/test';
import { buildAccountChanges } from '../../dev/seed/plans';
import { collections } from '../../src/domain/records/collections';
import { buildDocumentRecords } from '../fixtures/documents';
import { expectAccessible } from './support/access';
import { expect, test, type Member } from './support/fixtures';
import { button, dialog, heading, panel, text } from './support/locators';

const getConsentSwitch = (page: Page) => page.getByRole('switch', { name: 'Allow AI help' });

async function readConsent(member: Member) {
  const [account] = await member.read(collections.account(member.userId));
  return account.aiConsent;
}

test.describe('with 2 of 5 runs used', () => {
  test.use({ account: { planId: 'starter', runsUsed: 2 } });

  test('the tab shows the e-mail, plan, usage, reset date and website note', async ({
    page,
    member,
  }) => {
    await member.seed(buildDocumentRecords());
    await member.open('/account');

    const planPanel = panel(page, 'Your plan: Starter');
    await expect(text(page, member.email)).toBeVisible();
    await expect(planPanel).toContainText('2 of 5 AI runs used');
    await expect(planPanel).toContainText(/Resets on 1 \w{3} \d{4}/);
    await expect(planPanel).toContainText('Fit hints: not included');
    await expect(text(page, 'One account for app and website')).toBeVisible();
    await expectAccessible(page);
  });
});

test('a plan change shows without a reload', async ({ page, member }) => {
  await member.open('/account');
  await expect(heading(page, 'Your plan: Plus')).toBeVisible();

  await member.seed(buildAccountChanges(member.userId, { email: member.email, planId: 'basic' }));

  await expect(panel(page, 'Your plan: Basic')).toContainText('This plan includes no AI runs.');
});

test('consent is stored only after Allow on the consent sheet', async ({ page, member }) => {
  await member.open('/account');
  await getConsentSwitch(page).click();
  await expect(dialog(page, 'Allow AI help?')).toBeVisible();
  expect(await readConsent(member)).toBe(false);

  await button(dialog(page), 'Allow').click();

  await expect(getConsentSwitch(page)).toBeChecked();
  await expect.poll(() => readConsent(member)).toBe(true);
});

test.describe('with consent', () => {
  test.use({ account: { aiConsent: true } });

  test('withdrawing it shows on another device', async ({ page, member }) => {
    await member.open('/account');
    const otherPage = await member.openOnAnotherDevice('/account');
    await expect(getConsentSwitch(otherPage)).toBeChecked();

    await getConsentSwitch(page).click();

    await expect(getConsentSwitch(otherPage)).not.toBeChecked();
  });
});

test('the chosen appearance overrides the system’s after a reload', async ({ page, member }) => {
  await member.open('/account');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('consent and downloads are disabled offline', async ({ page, context, member }) => {
  await member.seed(buildDocumentRecords());
  await member.open('/account');
  await expect(button(page, /^Evidence \(JSON Resume\)/)).toBeEnabled();

  await context.setOffline(true);

  await expect(getConsentSwitch(page)).toBeDisabled();
  await expect(
    panel(page, 'Download your data').getByRole('button', { disabled: true }),
  ).toHaveCount(3);
});

test('a help question expands to its answer', async ({ page, member }) => {
  await member.open('/account');
  await button(page, 'Help').click();
  await button(page, 'What counts as an AI run?').click();

  await expect(text(page, 'A run that fails or times out is not counted.')).toBeVisible();
  await expectAccessible(page);
});

test('the privacy page lists what the AI service receives', async ({ page, member }) => {
  await member.open('/account');
  await button(page, 'Privacy').click();

  await expect(heading(page, 'What is never sent')).toBeVisible();
  await expectAccessible(page);
});
