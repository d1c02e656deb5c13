// `npm run screenshots` captures the README's images from the sample account.
import { join } from 'node:path';
import { chromium, type Locator } from '@playwright/test';
import { chromiumOptions } from '../browser/chromium';
import { rememberSignIn } from '../browser/signIn';
import { ROOT } from '../launch/paths';
import { runScript } from '../launch/processes';
import { connectToStack } from '../launch/site';
import { createMember, writeAsServer } from '../seed/admin';
import { buildAnalystChangesWithRun } from '../seed/analystRecords';
import { BENCH_SITE_PORT } from '../stack';

const PHONE_VIEWPORT = { width: 390, height: 800 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
/** For fonts, the preview's frame and transitions, which no locator can wait for. */
const RENDER_DELAY_MS = 2000;
const SCROLL_MARGIN = '16px';

/** Captures the page once `content` is visible. */
async function saveScreenshot(content: Locator, name: string): Promise<void> {
  const page = content.page();
  await content.first().waitFor();
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: join(ROOT, 'docs/images', `${name}.png`) });
}

async function scrollToTop(content: Locator): Promise<void> {
  await content.evaluate((element, margin) => {
    element.style.scrollMarginTop = margin;
    element.scrollIntoView();
  }, SCROLL_MARGIN);
}

runScript(async () => {
  const baseURL = await connectToStack('bench', BENCH_SITE_PORT);
  const email = `${crypto.randomUUID()}@example.test`;
  await writeAsServer(await createMember({ email, aiConsent: true }), buildAnalystChangesWithRun());

  const browser = await chromium.launch(chromiumOptions());
  const context = await browser.newContext({
    baseURL,
    locale: 'en-GB',
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 1.5,
    serviceWorkers: 'block',
  });
  await rememberSignIn(context, baseURL, email);
  const page = await context.newPage();

  await page.goto('/applications');
  await saveScreenshot(page.getByText('suggestions waiting'), 'applications');

  await page.goto('/applications/tailspin/fit');
  await saveScreenshot(page.getByText('May be related'), 'fit');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/cvs/lamna-cv/review');
  const suggestion = page.getByText('Suggested', { exact: true }).nth(1);
  await scrollToTop(suggestion);
  await saveScreenshot(suggestion, 'review');

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto('/cvs/fabrikam-cv');
  const experience = page.getByRole('group', { name: 'Experience', exact: true });
  await scrollToTop(experience);
  await saveScreenshot(experience, 'editor');
  await browser.close();
});
