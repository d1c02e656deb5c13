// `npm run images` draws the app's icon, splash mark, favicon and website icons from one outline.
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../browser/chromium';
import { runScript } from '../launch/processes';

// A folio of two sheets, the front one cut through with a tick.
const FOLIO = `
  <mask id="cut"><rect width="100" height="100" fill="#fff"/>
    <path d="M35.5 55l7.5 7.5 13.5-16" fill="none" stroke="#000" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/></mask>
  <path d="M38 21h27a10 10 0 0 1 10 10v36" fill="none" stroke="#fff" stroke-opacity=".6" stroke-width="4.5" stroke-linecap="round"/>
  <rect x="24" y="28" width="44" height="53" rx="7" fill="#fff" mask="url(#cut)"/>`;

const ground = (corner: number): string => `
  <linearGradient id="purple" x2="1" y2="1"><stop stop-color="#8133FF"/><stop offset="1" stop-color="#5400CC"/></linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#purple)"/>`;

const MARK = `<rect width="100" height="100" rx="24" fill="#6200EE"/>${FOLIO}`;

// A launcher may crop all but a centred circle of 80%.
const MASKABLE_MARK = `<rect width="100" height="100" fill="#6200EE"/>
  <g transform="translate(7.5 7.5) scale(.85)">${FOLIO}</g>`;

const IMAGES = [
  { path: 'assets/images/icon.png', size: 1024, drawing: ground(0) + FOLIO },
  // Android may crop all but the middle two thirds.
  {
    path: 'assets/images/adaptive-icon.png',
    size: 1024,
    drawing: `<g transform="translate(15 15) scale(.7)">${FOLIO}</g>`,
  },
  { path: 'assets/images/mark.png', size: 384, drawing: MARK },
  { path: 'public/icons/icon-192.png', size: 192, drawing: MARK },
  { path: 'public/icons/icon-512.png', size: 512, drawing: MARK },
  { path: 'public/icons/maskable-512.png', size: 512, drawing: MASKABLE_MARK },
  { path: 'public/icons/apple-touch-icon.png', size: 180, drawing: MASKABLE_MARK },
];

runScript(async () => {
  const browser = await chromium.launch(chromiumOptions());
  for (const { path, size, drawing } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100">${drawing}</svg>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
});
