// `npm run images` draws the app's icon, splash mark and favicon from one outline.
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

const IMAGES = [
  { name: 'icon', size: 1024, drawing: ground(0) + FOLIO },
  // Android may crop all but the middle two thirds.
  {
    name: 'adaptive-icon',
    size: 1024,
    drawing: `<g transform="translate(15 15) scale(.7)">${FOLIO}</g>`,
  },
  {
    name: 'mark',
    size: 384,
    drawing: `<rect width="100" height="100" rx="24" fill="#6200EE"/>${FOLIO}`,
  },
];

runScript(async () => {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, drawing } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100">${drawing}</svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
