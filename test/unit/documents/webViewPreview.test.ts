import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { launchPrinter } from '~/dev/try/printInChromium';
import {
  buildUpdateScript,
  PREVIEW_SHELL,
  buildPreviewParts,
} from '@/domain/documents/html/previewHtml';
import { layOut } from '@/domain/documents/layOut';
import { buildCvSnapshot, createSection } from './snapshots';

const TWO_PAGES = 'One line\n'.repeat(60);

let browser;
let page;
beforeAll(async () => {
  browser = await launchPrinter();
  page = await browser.newPage({ isMobile: true, viewport: { width: 390, height: 500 } });
});
beforeEach(() => page.setContent(PREVIEW_SHELL));
afterAll(() => browser.close());

const buildParts = (body: string) =>
  buildPreviewParts(layOut(buildCvSnapshot([createSection('Summary', body)])), []);

/** Runs the scripts that the phone's WebView receives as the summary changes through `bodies`. */
async function renderInSequence(...bodies: string[]) {
  let renderedParts = [];
  for (const parts of bodies.map(buildParts)) {
    await page.evaluate(buildUpdateScript(renderedParts, parts));
    renderedParts = parts;
  }
}

it('shows quotes, backslashes and markup as typed', async () => {
  const body = 'O\'Neill "C:\\new" `${x}` </script> <b>saved</b>';
  await renderInSequence(body);
  expect(await page.locator('.page').textContent()).toContain(body);
});

it('removes a page that is no longer needed', async () => {
  await renderInSequence(TWO_PAGES, 'Short');
  expect(await page.locator('.page').count()).toBe(1);
});

it('starts at the top of the first page', async () => {
  await renderInSequence(TWO_PAGES);
  expect(await page.evaluate('scrollY')).toBe(0);
});

it('scrolls to an edit on the second page', async () => {
  await renderInSequence(TWO_PAGES, `${TWO_PAGES}Added`);
  expect(await page.evaluate('scrollY')).toBeGreaterThan(0);
});
