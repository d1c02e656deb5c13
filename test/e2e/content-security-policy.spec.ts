import { createWorkbook } from '../../dev/bench/records/workbook';
import { DEV_SITE_PORT } from '../../dev/stack';
import { addContentSecurityPolicy } from '../../scripts/contentSecurityPolicy';
import { ACHIEVEMENT_TEXT, buildDocumentRecords } from '../fixtures/documents';
import { exportDocument, getPreview } from './support/exports';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { button, dialog, text } from './support/locators';

// A fulfilled document has no IP address, so Chromium requires this before it reaches the emulators.
test.use({ permissions: ['local-network-access'] });

// Chromium logs each violation as a console error, which fails the test.
test.beforeEach(async ({ page, baseURL }) => {
  const { origin, hostname, port } = new URL(baseURL);
  test.skip(Number(port) === DEV_SITE_PORT, 'The policy applies to production builds.');
  await page.route(
    (url) => url.origin === origin && !url.pathname.includes('.'),
    async (route) => {
      const response = await route.fetch();
      const body = addContentSecurityPolicy(await response.text(), [`http://${hostname}:*`]);
      await route.fulfill({ body, contentType: 'text/html' });
    },
  );
});

test('the preview loads its fonts under the policy', async ({ page, member }) => {
  await member.seed(buildDocumentRecords());
  await member.open('/cvs/cv');
  await expect(getPreview(page)).toContainText(ACHIEVEMENT_TEXT);

  const getFontStatuses = () =>
    getPreview(page).evaluate(() => [...document.fonts].map(({ status }) => status));
  await expect.poll(getFontStatuses).toContain('loaded');
});

for (const format of ['PDF', 'Word'] as const) {
  test(`a ${format} file is exported and imported under the policy`, async ({ page, member }) => {
    await member.seed(buildDocumentRecords());
    await member.open('/cvs/cv');
    const { fileName, bytes } = await exportDocument(page, format);

    await member.open('/import/evidence');
    await chooseFiles(page, { name: fileName, content: bytes });

    await expect(text(page, /Contoso/).first()).toBeVisible();
  });
}

test('a large workbook is read under the policy', async ({ page, member }) => {
  // Above 512 kB a zip library may start a blob: worker, which the policy does not allow.
  const rows = Array.from({ length: 200 }, (_, index) => [
    `Employer ${index}`,
    'Analyst',
    'Saved',
    'Note '.repeat(800),
  ]);
  const { name, bytes } = createWorkbook({
    Jobs: [['Company', 'Job title', 'Status', 'Notes'], ...rows],
  });
  await member.open('/import/applications');

  await chooseFiles(page, { name, content: bytes });

  await expect(button(page, /^Import 200 /)).toBeVisible();
});

test('the print fallback opens under the policy', async ({ page, member }) => {
  await member.seed(buildDocumentRecords({ profile: { summary: '東京電機' } }));
  await member.open('/cvs/cv');
  await button(page, 'Export PDF').click();
  await button(page, 'Open print dialog').click();

  await expect(dialog(page, 'Did you save the PDF?')).toBeVisible();
});
