import { chromium, type Browser } from '@playwright/test';
import { buildPrintHtml } from '../../src/domain/documents/html/printHtml';
import type { Layout } from '../../src/types/layout.types';
import { readFonts } from '../assets/fontFiles';
import { chromiumOptions } from '../browser/chromium';

export function launchPrinter(): Promise<Browser> {
  return chromium.launch(chromiumOptions());
}

/** What "Save as PDF" in the print dialog gives, and what Android's WebView prints. */
export async function printInChromium(browser: Browser, layout: Layout): Promise<Uint8Array> {
  const page = browser.contexts()[0]?.pages()[0] ?? (await browser.newPage());
  await page.setContent(buildPrintHtml(layout, readFonts(layout)));
  return page.pdf({ preferCSSPageSize: true });
}
