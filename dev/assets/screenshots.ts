// `npm run screenshots` captures the README's images from the sample account.
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { chromiumOptions } from '../browser/chromium';
import { rememberSignIn } from '../browser/signIn';
import { ROOT } from '../launch/paths';
import { runScript } from '../launch/processes';
import { builtStack } from '../launch/site';
import { createMember, writeAsServer } from '../seed/admin';
import { buildAnalystChanges } from '../seed/analystRecords';
import { BENCH_SITE_PORT } from '../stack';

const PHONE_VIEWPORT = { width: 390, height: 800 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const RENDER_DELAY_MS = 3000;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: join(ROOT, 'docs/images', `${name}.png`) });
}

runScript(async () => {
  const baseURL = await builtStack('bench', BENCH_SITE_PORT);
  const email = `${crypto.randomUUID()}@example.test`;
  await writeAsServer(await createMember({ email, aiConsent: true }), buildAnalystChanges());

  const browser = await chromium.launch(chromiumOptions());
  const context = await browser.newContext({
    baseURL,
    locale: 'en-GB',
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 1.5,
  });
  await rememberSignIn(context, baseURL, email);
  const page = await context.newPage();

  await page.goto('/applications');
  await saveScreenshot(page, 'applications');

  await page.goto('/applications/tailspin/fit');
  await saveScreenshot(page, 'fit');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/applications/tailspin/tailor');
  await page.getByRole('button', { name: 'Get suggestions' }).click();
  await page.getByRole('button', { name: 'Accept' }).first().waitFor();
  await saveScreenshot(page, 'review');

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto('/cvs/base');
  await saveScreenshot(page, 'editor');
  await browser.close();
});
