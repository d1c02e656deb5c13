import type { Page } from '@playwright/test';
import { buildAnalystChanges } from '../../dev/seed/analystRecords';
import { collections } from '../../src/domain/records/collections';
import { buildReadyRunSeed } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { getOfflineBanner } from './support/editors';
import { expect, testWithFaults as test } from './support/fixtures';
import { button, field, panel, text } from './support/locators';
import { fillStorage, waitUntilCached } from './support/storage';

const getCard = (page: Page) => page.getByRole('group', { name: /Insight Analyst at Lamna/ });

test.beforeEach(({ member }) => member.seed(buildAnalystChanges()));

test('Acceptance 11: offline, the banner appears and Save is disabled', async ({
  page,
  context,
  member,
}) => {
  await member.open('/applications/new');
  await button(page, /^Type the details/).click();
  await field(page, 'Job title').fill('Data Analyst');
  await context.setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);
});

test('Acceptance 11: offline, Export is disabled', async ({ page, context, member }) => {
  await member.open('/cvs/base');
  await expect(button(page, 'Export PDF')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, 'Export PDF')).toBeDisabled();
  await expect(button(page, 'Export Word')).toBeDisabled();
});

test('the banner clears when the connection returns', async ({ page, context, member }) => {
  await member.open('/applications');
  await expect(getCard(page)).toBeVisible();
  await context.setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await context.setOffline(false);
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a cold start without Firebase shows the cached list', async ({
  page,
  member,
  faultProxy,
}) => {
  await member.open('/applications');
  await waitUntilCached(page, 'applications');
  faultProxy.injectFault('refuse');
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getCard(page)).toBeVisible();
});

test('a cold start without Firebase shows notes that were opened before', async ({
  page,
  member,
  faultProxy,
}) => {
  await member.open('/applications/fabrikam');
  await waitUntilCached(page, 'applications');
  await waitUntilCached(page, 'applications/fabrikam/notes');
  faultProxy.injectFault('refuse');
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(text(page, 'The panel is Tom and the head of data')).toBeVisible();
});

test('a list that was never loaded says so, and does not look empty', async ({
  page,
  member,
  faultProxy,
}) => {
  faultProxy.injectFault('refuse');
  await member.open('/applications');
  await expect(text(page, 'Not available offline')).toBeVisible();
  await expect(text(page, 'No applications yet')).toBeHidden();
});

test('a corrupt cache is ignored', async ({ page, member }) => {
  await member.open('/applications');
  await waitUntilCached(page, 'applications');
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.includes(':rows:')) localStorage.setItem(key, '[{"id":7}]');
    }
  });
  await page.reload();
  await expect(getCard(page)).toBeVisible();
});

test('saving works when device storage is full', async ({ page, member }) => {
  await member.open('/applications/new');
  await button(page, /^Type the details/).click();
  await field(page, 'Job title').waitFor();
  await fillStorage(page);
  await field(page, 'Job title').fill('Archivist');
  await field(page, 'Employer').fill('Northwind');
  await button(page, 'Save').click();
  await expect(field(page, 'Job title')).toBeHidden();
  await expect(text(page, 'Archivist').first()).toBeVisible();
});

test('an app whose code did not load says so, and opens once it has loaded', async ({
  page,
  member,
}) => {
  await page.route(/memberApp/, (route) => route.abort());
  await member.open('/evidence');
  await expect(text(page, 'Meritfolio could not be loaded')).toBeVisible();

  await page.unroute(/memberApp/);

  await expect(page).toHaveTitle('Evidence · Meritfolio');
});

test('a decision made on a stale cached CV is saved on the current revision', async ({
  page,
  member,
}) => {
  await member.seed(buildReadyRunSeed());
  await member.open('/cvs/tailored/review');
  await waitUntilCached(page, 'cvs/tailored');
  await waitUntilCached(page, 'tailorRuns/run/suggestions');
  await page.goto('about:blank');
  await member.change(collections.cvs, 'tailored', { name: 'Renamed elsewhere' });

  // The listeners' chunk is held back, so the click lands on cached records.
  await page.route(/\/firestoreListeners-/, async (route) => {
    await button(panel(page, 'Summary'), 'Accept').click();
    await route.continue();
  });
  await page.goto('/cvs/tailored/review', { waitUntil: 'commit' });
  await expect(text(page, '1 of 3 decided')).toBeVisible();
});
