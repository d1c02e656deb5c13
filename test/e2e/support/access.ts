import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function violations(page: Page) {
  return page.evaluate(async (runOnly) => {
    // The preview's sandboxed frame runs no script, axe included.
    const results = await window.axe.run({ runOnly, iframes: false, resultTypes: ['violations'] });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  }, WCAG_AA);
}

/** No WCAG 2.2 AA violation in what the page shows now, in either theme. */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));
    // Polled, because colours are wrong while they fade.
    await expect.poll(() => violations(page), { message: `axe, ${colorScheme} theme` }).toEqual([]);
  }
}
