import type { Page } from '@playwright/test';
import { buildUsageChange } from '../../dev/seed/plans';
import { collections } from '../../src/domain/records/collections';
import { baseCv, readyToTailor, insertRun, buildTailoredCvSeed } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, dialog, heading, panel, text } from './support/locators';

const SETUP_PATH = '/applications/role/tailor';
const CALLABLE_URL = '**/runAi';

const getRadio = (page: Page, name: string) => page.getByRole('radio', { name });

/** Intercepts the next callable request, and resolves with its route for the test to continue. */
async function startDelayedRun(page: Page) {
  let resolveRoute;
  const route = new Promise((resolve) => (resolveRoute = resolve));
  await page.route(CALLABLE_URL, (intercepted) =>
    intercepted.request().postDataJSON().data.action === 'tailor'
      ? resolveRoute(intercepted)
      : intercepted.continue(),
  );
  await button(page, 'Get suggestions').click();
  await expect(heading(page, 'Working on your suggestions')).toBeVisible();
  return route;
}

test.describe('without consent', () => {
  test('Acceptance 6: Not now makes no AI call, and manual editing stays available', async ({
    page,
    member,
  }) => {
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    await member.seed(readyToTailor);
    await member.open('/applications/role');

    await button(page, /^Tailor CV/).click();
    await expect(dialog(page, 'Allow AI help?')).toContainText('What is sent');
    await expectAccessible(page);
    await button(page, 'Not now').click();
    await button(page, 'Tailor by hand').click();

    await expect(heading(page, 'Edit CV')).toBeVisible();
    expect(requestUrls.filter((url) => url.endsWith('/runAi'))).toEqual([]);
  });

  test('Allow enables a guided run, which changes a copy and not the base CV', async ({
    page,
    member,
  }) => {
    await member.seed(readyToTailor);
    await member.open(SETUP_PATH);
    await button(page, 'Allow').click();
    await button(page, 'Get suggestions').click();
    await button(panel(page, 'Summary'), 'Accept').click();
    await expect(text(page, '1 of 3 decided')).toBeVisible();

    const cvs = await member.read(collections.cvs);
    expect(cvs.find(({ kind }) => kind === 'base')).toEqual(baseCv);
    expect(cvs.find(({ kind }) => kind === 'tailored').sections[0].lines[0].text).toContain('SQL');
  });

  test('refining hints asks for consent, then adds AI hints for one run', async ({
    page,
    member,
  }) => {
    await member.seed(readyToTailor);
    await member.open('/applications/role/fit');
    await button(page, 'Refine hints with AI').click();
    await button(page, 'Allow').click();

    await expect(text(page, /AI hint/)).toHaveCount(2);
    await expect(text(page, '29 AI runs left')).toBeVisible();
  });
});

test.describe('with the quota used up', () => {
  test.use({ account: { planId: 'starter', aiConsent: true, runsUsed: 5 } });

  test('Acceptance 7: the AI modes are disabled and the reset date is shown', async ({
    page,
    member,
  }) => {
    await member.seed(readyToTailor);
    await member.open(SETUP_PATH);

    await expect(getRadio(page, 'Guided improvement')).toBeDisabled();
    await expect(getRadio(page, 'Light tailoring')).toBeDisabled();
    await expect(text(page, /^Resets on 1 \w{3} \d{4}$/)).toBeVisible();
    await expectAccessible(page);
  });
});

test.describe('with consent', () => {
  test.use({ account: { planId: 'starter', aiConsent: true } });

  test('light tailoring from the evidence rewords only the summary', async ({ page, member }) => {
    await member.seed(readyToTailor);
    await member.open(SETUP_PATH);
    await getRadio(page, 'Light tailoring').click();
    await getRadio(page, 'A new CV from').click();
    await button(page, 'Get suggestions').click();

    await expect(text(page, '0 of 2 decided')).toBeVisible();
    await expect(panel(page, 'Analyst, Northwind')).toContainText('Only the order changes');
  });

  test('a run completes after the user leaves, and a snackbar leads back to it', async ({
    page,
    member,
  }) => {
    await member.seed(readyToTailor);
    await member.open(SETUP_PATH);
    const route = await startDelayedRun(page);
    await button(page, 'Back').click();
    await expect(button(page, /^Tailor CV/)).toBeVisible();

    await route.continue();
    await button(page, 'Review').click();
    await expect(text(page, '0 of 3 decided')).toBeVisible();
  });

  test('a cancelled run is not charged, and creates no CV', async ({ page, member }) => {
    await member.seed(readyToTailor);
    await member.open(SETUP_PATH);
    const route = await startDelayedRun(page);
    await expectAccessible(page);
    await button(page, 'Cancel run').click();
    await expect(text(page, 'The request was cancelled. No run was used.')).toBeVisible();

    await Promise.all([page.waitForResponse(CALLABLE_URL), route.continue()]);
    expect(await member.read(collections.usage)).toEqual([]);
    expect(await member.read(collections.cvs)).toEqual([baseCv]);
  });

  test('a quota refusal from the server shows the reset date', async ({ page, member }) => {
    await member.seed(readyToTailor);
    await member.open(SETUP_PATH);
    const route = await startDelayedRun(page);
    await member.seed([buildUsageChange(5)]);
    await route.continue();

    await expect(text(page, /used all your AI runs\. Your runs reset on 1 \w{3}/)).toBeVisible();
    await expect(button(page, 'Try again')).toBeHidden();
  });

  test('a pending run is named, and must be cancelled before another starts', async ({
    page,
    member,
  }) => {
    await member.seed([...buildTailoredCvSeed(), insertRun({ state: 'pending' })]);
    await member.open(SETUP_PATH);
    await expect(heading(page, 'Guided improvement is running')).toBeVisible();
    await expect(button(page, 'Get suggestions')).toBeDisabled();

    await button(page, 'Cancel run').click();
    await expect(button(page, 'Get suggestions')).toBeEnabled();
  });

  test('a hints run that was started before a reload cannot be started again', async ({
    page,
    member,
  }) => {
    const run = insertRun({
      job: 'refineHints',
      mode: 'assess',
      cvId: undefined,
      state: 'pending',
    });
    await member.seed([...readyToTailor, run]);
    await member.open('/applications/role/fit');

    await expect(button(page, 'Cancel run')).toBeVisible();
    await expect(button(page, 'Refine hints with AI')).toBeDisabled();
  });

  test('a run left pending by a crash times out, and can be retried', async ({ page, member }) => {
    await member.seed([
      ...buildTailoredCvSeed(),
      insertRun({ state: 'pending', createdAt: '2020-01-01T00:00:00.000Z' }),
    ]);
    await member.open('/cvs/tailored/review');
    await expect(text(page, 'The AI did not answer within a minute.')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Try again').click();
    await expect(text(page, '0 of 3 decided')).toBeVisible();
    await expect(text(page, '4 AI runs left')).toBeVisible();
  });
});
