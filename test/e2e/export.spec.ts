import type { Page } from '@playwright/test';
import { DEFAULT_SETTINGS } from '../../src/domain/documents/settings';
import { collections } from '../../src/domain/records/collections';
import { buildDocumentRecords } from '../fixtures/documents';
import { readPdf } from '../support/readBack';
import { expectAccessible } from './support/access';
import { exportDocument, getPreview } from './support/exports';
import { expect, test, type Member } from './support/fixtures';
import { button, dialog, field, panel, text } from './support/locators';
import { waitUntilQueueIsEmpty } from './support/storage';

const CV_TEXT =
  'Ada Reid ada@example.test Summary Careful analyst. Experience Analyst Jan 2021 - Present Contoso Cut reporting time by 40%';

async function openCv(member: Member, overrides = {}) {
  await member.seed(buildDocumentRecords(overrides));
  await member.open('/cvs/cv');
}

async function getLastExportedAt(member: Member) {
  const [cv] = await member.read(collections.cvs);
  return cv.lastExportedAt;
}

test('Acceptance 10: a Modern CV downloads as a Word file named by the rule', async ({
  page,
  member,
}) => {
  await openCv(member, {
    cv: { settings: { ...DEFAULT_SETTINGS, design: 'modern' }, name: 'Jürgen: R&D/QA #2 100%?' },
  });

  const file = await exportDocument(page, 'Word');

  expect(file.fileName).toMatch(/^Jürgen R&DQA #2 100%-\d{4}-\d\d-\d\d\.docx$/);
  expect(file.text).toBe(CV_TEXT);
});

test('an export sets the CV’s last export date', async ({ page, member }) => {
  await openCv(member);

  await exportDocument(page, 'PDF');

  await expect.poll(() => getLastExportedAt(member)).toBeDefined();
});

test('text typed directly before an export is in the file', async ({ page, member }) => {
  await openCv(member);

  await field(page, 'Summary text').fill('Certified in Airflow.');
  const file = await exportDocument(page, 'PDF');

  expect(file.text).toBe(CV_TEXT.replace('Careful analyst.', 'Certified in Airflow.'));
});

for (const { timezoneId, localTime } of [
  { timezoneId: 'America/Los_Angeles', localTime: '2025-03-01T23:30:00-08:00' },
  { timezoneId: 'Pacific/Auckland', localTime: '2025-03-01T00:30:00+13:00' },
]) {
  test.describe(`in ${timezoneId}`, () => {
    // A narrow window has no preview, whose sandbox would reject Playwright's clock script.
    test.use({ timezoneId, viewport: { width: 390, height: 800 } });

    test('the file name has the local date', async ({ page, member }) => {
      await page.clock.setSystemTime(localTime);
      await openCv(member);

      const file = await exportDocument(page, 'PDF');

      expect(file.fileName).toBe('Ada Reid CV-2025-03-01.pdf');
    });
  });
}

function failNextDownload(page: Page) {
  return page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = () => {
      URL.createObjectURL = createObjectURL;
      throw new Error('Simulated createObjectURL failure');
    };
  });
}

test.describe('after a failed export', () => {
  test.beforeEach(async ({ page, member }) => {
    await openCv(member);
    await failNextDownload(page);
    await button(page, 'Export Word').click();
    await expect(text(page, 'The export failed')).toBeVisible();
  });

  test('no export date or copy is stored', async ({ page, member }) => {
    await waitUntilQueueIsEmpty(page);

    expect(await getLastExportedAt(member)).toBeUndefined();
    expect(await member.read(collections.sent('northwind'))).toEqual([]);
  });

  test('a successful retry clears the error', async ({ page }) => {
    await exportDocument(page, 'Word');

    await expect(text(page, 'The export failed')).toBeHidden();
  });
});

test('an export without contact details asks first', async ({ page, member }) => {
  await openCv(member, { profile: { email: undefined } });

  await button(page, 'Export PDF').click();
  await expect(dialog(page, 'Before you export')).toContainText(
    'Your contact details are missing.',
  );
  await expectAccessible(page);
  await button(page, 'Export anyway').click();

  await expect(text(page, 'Exported as PDF.')).toBeVisible();
});

test.describe('a PDF with Japanese and Arabic text', () => {
  const getPrintFrame = (page: Page) => page.locator('iframe[inert]');

  test.beforeEach(async ({ page, member }) => {
    await openCv(member, { profile: { summary: '東京電機\nطورت تقارير SQL' } });
    await button(page, 'Export PDF').click();
  });

  test('explains why it needs the print dialog', async ({ page }) => {
    await expect(dialog(page)).toContainText('Our fonts lack some of your characters (東 京 電 機');
    await expectAccessible(page);
  });

  test('prints every character, with the file name as the title', async ({ page, context }) => {
    await button(page, 'Open print dialog').click();

    // Headless Chromium has no print dialog, so a second page prints the frame's HTML.
    const html = await getPrintFrame(page).getAttribute('srcdoc');
    const printPage = await context.newPage();
    await printPage.setContent(html);
    const pdf = await readPdf(await printPage.pdf({ preferCSSPageSize: true }));

    expect(pdf.info.Title).toMatch(/^Ada Reid CV-\d{4}-\d\d-\d\d$/);
    expect([...pdf.text.normalize('NFKC')]).toEqual(
      expect.arrayContaining([...'東京電機طورتتقاريرSQL']),
    );
  });

  test('is recorded if the user saved it', async ({ page, member }) => {
    await button(page, 'Open print dialog').click();
    await button(page, 'Yes, I saved it').click();

    await expect.poll(() => getLastExportedAt(member)).toBeDefined();
  });

  test('is not recorded if the user cancelled', async ({ page, member }) => {
    await button(page, 'Open print dialog').click();
    await button(dialog(page, 'Did you save the PDF?'), 'No').click();

    await expect(text(page, 'The export was cancelled.')).toBeVisible();
    await waitUntilQueueIsEmpty(page);
    expect(await getLastExportedAt(member)).toBeUndefined();
  });
});

test.describe('the preview', () => {
  test('shows markup as typed', async ({ page, member }) => {
    const summary = `Ran O'Neill's P&L in $'000; cut waits to <5 min; <b>saved</b> $$`;
    await openCv(member, { profile: { summary } });

    await expect(getPreview(page)).toContainText(summary);
  });

  test('has the page count of the export bar and the PDF', async ({ page, member }) => {
    await openCv(member, { profile: { summary: 'One line\n'.repeat(60) } });

    const pdf = await readPdf((await exportDocument(page, 'PDF')).bytes);

    expect(pdf.pages).toHaveLength(2);
    await expect(panel(page, 'Export')).toContainText('2 pages');
    await expect(getPreview(page).locator('.page')).toHaveCount(2);
  });

  test('scrolls to an edit on a later page', async ({ page, member }) => {
    await openCv(member, { profile: { summary: 'One line\n'.repeat(60) } });
    await expect(getPreview(page)).toContainText('One line');

    await field(page, 'Analyst, Contoso text').fill('Built a forecast');

    await expect(getPreview(page).getByText('Built a forecast')).toBeInViewport();
  });

  test('reflows larger text within a narrow window', async ({ page, member }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openCv(member, { profile: { summary: 'A long sentence. '.repeat(10) } });
    await page.getByRole('tab', { name: 'Preview' }).click();

    await button(page, 'Show larger text').click();

    const paragraphBox = await getPreview(page).getByText('A long sentence.').boundingBox();
    expect(paragraphBox.height).toBeGreaterThan(80);
    expect(paragraphBox.x + paragraphBox.width).toBeLessThan(320);
  });
});
