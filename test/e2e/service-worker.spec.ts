import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { submitSignIn } from '../../dev/browser/signIn';
import { buildAnalystChanges } from '../../dev/seed/analystRecords';
import { DEV_SITE_PORT } from '../../dev/stack';
import { collections } from '../../src/domain/records/collections';
import { expectAccessible } from './support/access';
import { countRecordsContaining, getOfflineBanner } from './support/editors';
import { getPreview } from './support/exports';
import type { FaultProxy } from './support/faultProxy';
import { expect, testWithFaults as test } from './support/fixtures';
import { button, dialog, field, text } from './support/locators';
import { createRelease } from './support/releases';

// One worker process runs the file, so that the releases are built once.
test.describe.configure({ mode: 'default', timeout: 300_000 });
test.skip(
  ({ baseURL }) => Number(new URL(baseURL).port) === DEV_SITE_PORT,
  'Only a production build has a service worker.',
);

let releasesDirectory: string;
let serveOldRelease: RequestListener;
let serveNewRelease: RequestListener;

test.beforeAll(async () => {
  releasesDirectory = mkdtempSync(join(tmpdir(), 'meritfolio-releases-'));
  serveOldRelease = await createRelease('old', join(releasesDirectory, 'old'));
  serveNewRelease = await createRelease('new', join(releasesDirectory, 'new'));
});

test.afterAll(() => rmSync(releasesDirectory, { recursive: true }));

test.beforeEach(async ({ member, faultProxy }) => {
  faultProxy.setSiteHandler(serveOldRelease);
  await member.seed(buildAnalystChanges());
});

const getCard = (page: Page) => page.getByRole('group', { name: /Insight Analyst at Lamna/ });
const getUpdateBanner = (page: Page) => text(page, 'Meritfolio has been updated');

const hasRegistration = (page: Page) =>
  page.evaluate(async () => Boolean(await navigator.serviceWorker.getRegistration()));

async function waitUntilControlled(page: Page) {
  const getState = () => page.evaluate(() => navigator.serviceWorker.controller?.state);
  await expect.poll(getState, { timeout: 90_000 }).toBe('activated');
}

/** A waiting worker takes over once the old one is idle, which under a debugger can take 5 minutes. */
async function stopReplacedWorker(page: Page) {
  const hasWaitingWorker = await page.evaluate(async () =>
    Boolean((await navigator.serviceWorker.getRegistration())?.waiting),
  );
  if (!hasWaitingWorker) return;
  const session = await page.context().newCDPSession(page);
  await session.send('ServiceWorker.enable');
  await session.send('ServiceWorker.stopAllWorkers');
}

/** Deploys the new release, and then returns to the tab. */
async function deployNewRelease(page: Page, faultProxy: FaultProxy) {
  faultProxy.setSiteHandler(serveNewRelease);
  // Repeated, because the browser merges an update check into one that is already running.
  await expect(async () => {
    await stopReplacedWorker(page);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getUpdateBanner(page)).toBeVisible({ timeout: 5000 });
  }).toPass();
}

/** Deploys the new release just before the host answers the request for `chunkName`. */
function deployBeforeChunk(faultProxy: FaultProxy, chunkName: string) {
  let serveRelease = serveOldRelease;
  faultProxy.setSiteHandler((request, response) => {
    if (request.url.includes(chunkName)) serveRelease = serveNewRelease;
    serveRelease(request, response);
  });
}

async function reloadIntoNewRelease(page: Page) {
  await button(page, 'Reload').click();
  await expect(page.locator('body > script').last()).toHaveAttribute('src', /^\/_expo\/new\//);
}

test.describe('with a service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it is not registered before sign-in', async ({ page }) => {
    await page.clock.install();
    await page.goto('/');
    await expect(button(page, 'Sign in')).toBeVisible();

    await page.clock.runFor(60_000);

    expect(await hasRegistration(page)).toBe(false);
  });

  test('it caches only files of the release', async ({ page, member, baseURL }) => {
    await member.open('/applications');
    await waitUntilControlled(page);
    await member.open('/applications/fabrikam');
    await expect(text(page, 'The panel is Tom and the head of data')).toBeVisible();

    const cachedUrls = await page.evaluate(async () => {
      const requestLists = (await caches.keys()).map(async (name) =>
        (await caches.open(name)).keys(),
      );
      return (await Promise.all(requestLists)).flat().map(({ url }) => url.split('?')[0]);
    });

    const releaseUrls = readdirSync(join(releasesDirectory, 'old'), { recursive: true }).map(
      (fileName) => `${baseURL}/${fileName}`,
    );
    expect(cachedUrls).toContain(`${baseURL}/index.html`);
    expect(cachedUrls.filter((url) => !releaseUrls.includes(url))).toEqual([]);
  });

  test('its first installation is not announced as an update', async ({ page, member }) => {
    const releaseCheck = page.waitForResponse(
      (response) => response.fromServiceWorker() && response.url().endsWith('/'),
      { timeout: 90_000 },
    );
    await member.open('/applications');
    await (await releaseCheck).finished();

    await expect(getCard(page)).toBeVisible();
    await expect(getUpdateBanner(page)).toBeHidden();
  });

  test('without a connection, a new tab shows the last data read-only', async ({
    page,
    context,
    member,
    faultProxy,
  }) => {
    await member.open('/cvs/base');
    await waitUntilControlled(page);
    const summary = await field(page, 'Summary text').inputValue();
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await page.close();
    faultProxy.injectFault('refuse');
    faultProxy.setSiteHandler((_, response) => response.destroy());
    await context.setOffline(true);

    const newTab = await context.newPage();
    await newTab.goto('/cvs/base');

    await expect(getOfflineBanner(newTab)).toBeVisible();
    await expect(field(newTab, 'Summary text')).toHaveValue(summary);
    await expect(field(newTab, 'Summary text')).not.toBeEditable();
    await expect(getPreview(newTab)).toContainText('Experience');
  });

  test('the site can be installed', async ({ page, context }) => {
    await page.goto('/');
    const session = await context.newCDPSession(page);

    const { errors, manifest } = await session.send('Page.getAppManifest');
    const iconSizes = await page.evaluate(
      (urls) =>
        Promise.all(
          urls.map(async (url) => (await createImageBitmap(await (await fetch(url)).blob())).width),
        ),
      manifest.icons.map(({ url }) => url),
    );

    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({
      name: 'Meritfolio',
      display: expect.stringMatching(/standalone/i),
    });
    expect(iconSizes).toEqual(expect.arrayContaining([192, 512]));
  });

  test("reloading into a new release keeps a form's typed text", async ({
    page,
    member,
    faultProxy,
  }) => {
    await member.open('/applications/new');
    await waitUntilControlled(page);
    await deployNewRelease(page, faultProxy);
    await expectAccessible(page);

    await button(page, /^Type the details/).click();
    await field(page, 'Job title').fill('Harbour Pilot');
    await reloadIntoNewRelease(page);

    await expect(field(page, 'Job title')).toHaveValue('Harbour Pilot');
    await expect(getUpdateBanner(page)).toBeHidden();
  });

  test('a new release saves the CV edit that the old one could not send', async ({
    page,
    member,
    faultProxy,
  }) => {
    await member.open('/cvs/base');
    await waitUntilControlled(page);
    await deployNewRelease(page, faultProxy);
    const stalledWrite = faultProxy.injectFaultOnWrite('stall');
    await field(page, 'Summary text').fill('Typed before the update.');
    await stalledWrite;

    await reloadIntoNewRelease(page);
    faultProxy.clearFault();

    await expect
      .poll(() => countRecordsContaining(member, collections.cvs, 'Typed before the update.'))
      .toBe(1);
  });

  test('an old tab asks to be reloaded when another tab finds the release', async ({
    page,
    context,
    member,
    faultProxy,
  }) => {
    await member.open('/applications');
    await waitUntilControlled(page);
    const secondTab = await context.newPage();
    await secondTab.goto('/applications');
    await expect(getCard(secondTab)).toBeVisible();

    await deployNewRelease(secondTab, faultProxy);

    await expect(getUpdateBanner(page)).toBeVisible();
  });
});

test.describe('without a service worker', () => {
  test('an old tab asks to be reloaded when a chunk has gone', async ({
    page,
    member,
    faultProxy,
  }) => {
    deployBeforeChunk(faultProxy, 'writeDocx');
    await member.open('/cvs/base');

    await button(page, 'Export Word').click();

    await expect(getUpdateBanner(page)).toBeVisible();
  });

  test('an old tab asks to be reloaded when the PDF worker has gone', async ({
    page,
    member,
    faultProxy,
  }) => {
    deployBeforeChunk(faultProxy, 'writePdf');
    await member.open('/cvs/base');

    await button(page, 'Export PDF').click();

    await expect(getUpdateBanner(page)).toBeVisible();
  });

  test('an old sign-in screen asks to be reloaded when its chunks have gone', async ({
    page,
    member,
    faultProxy,
  }) => {
    deployBeforeChunk(faultProxy, 'firestoreRequests');
    await page.goto('/');

    await submitSignIn(page, member.email);

    await expect(getUpdateBanner(page)).toBeVisible();
  });

  test('with storage full, Reload asks before it loses typed text', async ({
    page,
    member,
    faultProxy,
  }) => {
    await member.open('/evidence/profile');
    await expect(field(page, /^Summary/)).toBeVisible();
    await deployNewRelease(page, faultProxy);
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Storage is full.', 'QuotaExceededError');
      };
    });
    await field(page, /^Summary/).fill('Only in memory.');

    await button(page, 'Reload').click();

    await expect(dialog(page, 'Reload before saving?')).toContainText('no room');
  });
});
