import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { createRecord, insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { buildApplication } from '../support/applications';
import { readPdf } from '../support/readBack';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, chooseFromMenu, field, text } from './support/locators';

async function downloadReport(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  return readFile(await download.path());
}

test.beforeEach(async ({ page, member }) => {
  await member.seed([
    ...buildApplication('northwind', {
      status: 'applied',
      source: 'Referral',
      salaryNote: '£40,000',
    }),
    insertRecord(
      collections.notes('northwind'),
      createRecord('note', { text: 'A private remark' }),
    ),
    ...buildApplication('contoso', {
      employer: 'Contoso',
      status: 'applied',
      statusDate: '2025-02-03',
    }),
  ]);
  await member.open('/applications');
  await chooseFromMenu(button(page, 'More actions'), 'Search report');
  await field(page, 'From').fill('2025-01-01');
  await field(page, 'To').fill('2025-01-31');
});

test('the PDF lists the period’s applications, without notes or pay', async ({ page }) => {
  await expectAccessible(page);
  await chooseFromMenu(button(page, /^Language/), 'French');
  const pdf = await readPdf(await downloadReport(page, 'Export PDF'));

  expect(pdf.text).toMatch(/Northwind\s+6 janvier 2025\s+Data Analyst[^]*En attente de réponse/);
  expect(pdf.text).not.toMatch(/Contoso|40,000|private/);
});

test('the CSV lists the period’s applications', async ({ page }) => {
  const csv = await downloadReport(page, 'Export CSV');

  expect(Papa.parse(csv.toString()).data).toEqual([
    ['Date', 'Employer', 'Role', 'Source', 'Contact', 'Result'],
    ['2025-01-06', 'Northwind', 'Data Analyst', 'Referral', '', 'Awaiting reply'],
  ]);
});

test('a period that ends before it starts cannot be exported', async ({ page }) => {
  await field(page, 'From').fill('2025-03-01');

  await expect(text(page, 'Choose a day no earlier than the first.')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();
});
