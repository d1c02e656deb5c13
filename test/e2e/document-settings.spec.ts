import type { Page } from '@playwright/test';
import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { collections } from '@/domain/records/collections';
import { buildDocumentRecords, buildSentCopyRecord } from '../fixtures/documents';
import { readDocx, readPdf } from '../support/readBack';
import { expectAccessible } from './support/access';
import { readCv } from './support/cvs';
import { exportDocument, getPreview } from './support/exports';
import { expect, test, type Member } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, panel, text } from './support/locators';

async function openCv(member: Member, overrides = {}) {
  await member.seed(buildDocumentRecords(overrides));
  await member.open('/cvs/cv');
}

const getRadio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('one tap fits a CV that runs over to one page', async ({ page, member }) => {
  await openCv(member, { profile: { summary: 'One line\n'.repeat(42) } });
  await expect(text(page, /Runs over 1 page by \d+ lines/)).toBeVisible();

  await button(page, 'Fit to 1 page').click();

  expect((await readPdf((await exportDocument(page, 'PDF')).bytes)).pages).toHaveLength(1);
});

test('a CV that cannot fit offers bullets to untick', async ({ page, member }) => {
  await openCv(member, {
    profile: { summary: '• One line\n'.repeat(60) },
    cv: { settings: { ...DEFAULT_SETTINGS, maxPages: 1 } },
  });

  await button(page, 'Shorten').click();
  await expectAccessible(page);
  await button(page, /^Leave out \d+ bullets$/).click();

  await expect(panel(page, 'Export')).toContainText('1 page');
});

test('each settings panel is accessible, and its change is saved', async ({ page, member }) => {
  await openCv(member);

  for (const [tab, control] of Object.entries({
    Length: getRadio(page, '2 pages'),
    Layout: button(page, 'Increase text size'),
    Colour: getRadio(page, 'Green'),
    Language: getRadio(page, 'German'),
    Options: page.getByRole('checkbox', { name: 'Group roles at one employer' }),
  })) {
    await button(page, tab).click();
    await control.click();
    await expectAccessible(page);
  }

  await expect
    .poll(() => readCv(member, 'cv'))
    .toMatchObject({
      settings: {
        maxPages: 2,
        textSize: 10.5,
        accentColor: '#276738',
        language: 'de',
        groupsRolesByEmployer: true,
      },
      sections: [{ heading: 'Profil' }, { heading: 'Berufserfahrung' }],
    });
});

test('a section starts on a new page', async ({ page, member }) => {
  await openCv(member);

  await chooseFromMenu(button(page, 'Options for Experience'), 'Start on a new page');

  await expect(getPreview(page).locator('.page').nth(1)).toContainText(/Page 2 of 2\s+Experience/);
});

test('bold, italic and a link reach the Word file after further typing', async ({
  page,
  member,
}) => {
  await openCv(member);
  const summary = field(page, 'Summary text');

  await summary.press('Home');
  await button(page, 'Bold').click();
  await summary.press('ControlOrMeta+i');
  await summary.press('End');
  await summary.press('ArrowLeft');
  await button(page, 'Link').click();
  await field(page, 'Web address').fill('example.com/ada');
  await expectAccessible(page);
  await button(dialog(page), 'Save').click();
  await summary.press('Home');
  await summary.pressSequentially('A ');

  const file = await readDocx((await exportDocument(page, 'Word')).bytes);
  expect(await file.html()).toContain(
    'A <strong><em>Careful</em></strong> <a href="https://example.com/ada">analyst</a>.',
  );
});

test('a section is copied as text', async ({ page, context, member }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openCv(member);

  await button(page, 'Copy as text').click();
  await expectAccessible(page);
  await button(page, 'Copy Summary').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Careful analyst.');
});

test('a letter inherits its CV’s language', async ({ page, member }) => {
  await member.seed(
    buildDocumentRecords({ cv: { settings: { ...DEFAULT_SETTINGS, language: 'de' } } }),
  );

  await member.open('/applications/northwind/letter?view=preview');

  await expect(getPreview(page)).toContainText('Bewerbung als Data Analyst');
});

test('a sent copy’s file has the copy’s own date', async ({ page, member }) => {
  await member.seed([...buildDocumentRecords(), buildSentCopyRecord('copy', '2025-02-01')]);
  await member.open('/applications/northwind/sent/copy');

  expect((await exportDocument(page, 'PDF')).fileName).toBe('Ada Reid CV-2025-02-01.pdf');
});

test.describe('while a font request hangs', () => {
  test.beforeEach(async ({ page, context, member }) => {
    await context.route(/\.ttf/, () => undefined);
    await openCv(member);
    await button(page, 'Export PDF').click();
  });

  test('the Word file can be exported', async ({ page }) => {
    expect((await exportDocument(page, 'Word')).text).toContain('Careful analyst.');
  });

  test('a Word export keeps its copy when the PDF export times out', async ({ page, member }) => {
    await exportDocument(page, 'Word');
    await expect(text(page, 'fonts did not load')).toBeVisible({ timeout: 30_000 });

    await expect.poll(() => member.read(collections.sent('northwind'))).toHaveLength(1);
  });

  test('the PDF export ends in a message, and a retry loads the fonts again', async ({
    page,
    context,
  }) => {
    await expect(text(page, 'fonts did not load')).toBeVisible({ timeout: 30_000 });
    await context.unroute(/\.ttf/);

    expect((await exportDocument(page, 'PDF')).text).toContain('Careful analyst.');
  });
});
