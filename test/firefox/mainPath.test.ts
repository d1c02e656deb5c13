// `npm test -- firefox`. The same path runs in Chromium in test/e2e/main-path.spec.ts.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from 'puppeteer-core';
import { expect, onTestFinished, test } from 'vitest';
import { connectAdmin, createMember, PASSWORD } from '../../dev/seed/admin';
import { portsFor } from '../../dev/stack';
import {
  ACHIEVEMENTS,
  CUSTOM_SUMMARY,
  EXPECTED_CV_TEXT,
  EXPECTED_REQUIREMENTS,
  POSTING,
} from '../fixtures/mainPath';
import { readDocx, readPdf, wordsOf } from '../support/readBack';
import { launchFirefox } from './launchFirefox';
import {
  enterText,
  expectText,
  expectValue,
  getButton,
  getByRole,
  getField,
  getPanelSelector,
  openPage,
  clickControl,
  retryUntilPassing,
} from './userActions';

const getTab = (name: string) => getByRole('link', name, '[role="navigation"]');

async function signIn(page: Page, siteUrl: string) {
  connectAdmin(portsFor(Number(new URL(siteUrl).port)));
  const email = `${crypto.randomUUID()}@example.test`;
  await createMember({ email });
  await enterText(page, getField('E-mail'), email);
  await enterText(page, getField('Password'), PASSWORD);
  await clickControl(page, getButton('Sign in'));
}

async function addEvidence(page: Page) {
  await clickControl(page, getTab('Evidence'));
  await clickControl(page, getButton(/^Add your name/));
  await enterText(page, getField('Name'), 'Łucja Marsh');
  await enterText(page, getField(/^E-mail/), 'lucja@example.test');
  await enterText(page, getField(/^Summary/), 'Analyst in wholesale.');
  await clickControl(page, getButton('Save'));

  await clickControl(page, getButton('Add experience'));
  await enterText(page, getField('Job title'), 'Analyst');
  await enterText(page, getField('Employer'), 'Northwind');
  await enterText(page, getField('Start date'), 'May 2022');
  await enterText(page, getField('End date'), 'Jan 2025');
  for (const [index, achievement] of ACHIEVEMENTS.entries()) {
    await clickControl(page, getButton('Add achievement'));
    await enterText(page, getField(`New achievement ${index + 1}`), achievement);
  }
  await clickControl(page, getButton('Save'));

  await clickControl(page, getButton(/^Add/, getPanelSelector('Skills (0)')));
  await enterText(page, getField('Skills'), 'Coaching, SQL');
  await clickControl(page, getButton('Save'));
  await expectText(page, 'SQL', getPanelSelector('Skills (2)'));
}

async function buildBaseCv(page: Page) {
  await clickControl(page, getTab('CVs'));
  await clickControl(page, getButton('New CV'));
  await clickControl(page, getButton('Build CV'));
  await expectValue(page, getField('Summary text'), 'Analyst in wholesale.');
  await clickControl(page, getButton('Back'));
}

async function addApplication(page: Page) {
  await clickControl(page, getTab('Applications'));
  await clickControl(page, getButton('Add application'));
  await clickControl(page, getButton(/^Type the details/));
  await enterText(page, getField('Job title'), 'Data Analyst');
  await enterText(page, getField('Employer'), 'Contoso');
  await enterText(page, getField('Posting text'), POSTING);
  await expectValue(page, getField('Requirements'), EXPECTED_REQUIREMENTS);
  await clickControl(page, getButton('Save'));

  await clickControl(page, getButton('Change status'));
  await clickControl(page, getByRole('menuitem', 'Applied'));
  await clickControl(page, getButton('Move', '[role="dialog"]'));
  await expectText(page, 'Applied', getPanelSelector('Timeline'));
}

async function assessFit(page: Page) {
  await clickControl(page, getButton(/^Assess fit/));
  await expectText(page, 'To answer (3)');
  await clickControl(page, getByRole('checkbox', /^A real gap/));
  await expectText(page, 'To answer (2)');
  await clickControl(page, getButton('Back'));
}

async function tailorCv(page: Page) {
  await clickControl(page, getButton(/^Tailor CV/));
  await clickControl(page, getButton('Allow'));
  await clickControl(page, getButton('Get suggestions'));
  await clickControl(page, getButton('Write my own', getPanelSelector('Summary')));
  await enterText(page, getField('Your wording'), CUSTOM_SUMMARY);
  await clickControl(page, getButton('Save'));
  await expectText(page, '1 of 3 decided');
  await clickControl(page, getButton('Accept', getPanelSelector('Analyst, Northwind')));
  await expectText(page, '2 of 3 decided');
  await clickControl(page, getButton('Keep original', getPanelSelector('Skills')));
  await expectText(page, '3 of 3 decided');
}

async function reloadFromServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await page.reload();
  await expectText(page, '3 of 3 decided');
}

/** Firefox creates the file before it has written it, so reading is repeated until it parses. */
function readDownload(directory: string, extension: 'pdf' | 'docx') {
  return retryUntilPassing(async () => {
    const fileName = readdirSync(directory).find((name) => name.endsWith(`.${extension}`));
    if (!fileName) throw new Error(`No .${extension} file is in ${directory}`);
    const bytes = readFileSync(join(directory, fileName));
    const { text } = await (extension === 'pdf' ? readPdf(bytes) : readDocx(bytes));
    return wordsOf(text).join(' ');
  });
}

test('the path from sign-in to export gives files with the chosen wording', async () => {
  if (!process.env.SITE_URL) throw new Error('SITE_URL is not set. Run: npm test -- firefox');
  const downloadDirectory = mkdtempSync(join(tmpdir(), 'meritfolio-downloads-'));
  const browser = await launchFirefox(downloadDirectory);
  onTestFinished(async () => {
    await browser.close();
    rmSync(downloadDirectory, { recursive: true });
  });
  const page = await openPage(browser, process.env.SITE_URL);

  await signIn(page, process.env.SITE_URL);
  await addEvidence(page);
  await buildBaseCv(page);
  await addApplication(page);
  await assessFit(page);
  await tailorCv(page);
  await reloadFromServiceWorker(page);

  await clickControl(page, getButton('Export PDF'));
  expect(await readDownload(downloadDirectory, 'pdf')).toBe(EXPECTED_CV_TEXT);
  await clickControl(page, getButton('Export Word'));
  expect(await readDownload(downloadDirectory, 'docx')).toBe(EXPECTED_CV_TEXT);
});
