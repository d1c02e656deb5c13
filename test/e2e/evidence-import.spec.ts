import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { createParagraphs, createWordFile, CV_TEXT } from '../fixtures/cvFiles';
import { evidence } from '../fixtures/smallCareer';
import { zipFile } from '../unit/importing/files/sampleFiles';
import { expectAccessible } from './support/access';
import { IMPORT_PATH, pasteCv, saveImport } from './support/evidenceImport';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, panel, text } from './support/locators';

const INCOMPLETE_CV_TEXT = `Experience
Data Analyst, Northwind Ltd
• Coached four graduates
Education
BSc Physics, 2017
Skills
SQL`;

const getCheckbox = (page: Page, name: RegExp) => page.getByRole('checkbox', { name });

test('a Word CV leads from an empty account to tailoring for a new role', async ({
  page,
  member,
}) => {
  const content = await createWordFile({ children: createParagraphs(CV_TEXT) });
  await member.open('/applications');

  await button(page, 'Import a CV').click();
  await chooseFiles(page, { name: 'cv.docx', content });
  await saveImport(page);
  await expectAccessible(page);
  await button(page, 'Tailor for a role').click();
  await button(page, /^Type the details/).click();
  await field(page, 'Job title').fill('Data Analyst');
  await field(page, 'Employer').fill('Contoso');
  await button(page, 'Save').click();
  await button(page, 'Not now').click();
  await button(page, 'Tailor by hand').click();

  await expect
    .poll(async () => {
      const cvs = await member.read(collections.cvs);
      return JSON.stringify(cvs.filter(({ kind }) => kind === 'tailored'));
    })
    .toContain('Coached four graduates');
});

test('a PDF reaches the preview', async ({ page, member }) => {
  await page.setContent(`<div style="white-space: pre-line">${CV_TEXT}</div>`);
  const content = await page.pdf();
  await member.open(IMPORT_PATH);

  await chooseFiles(page, { name: 'cv.pdf', content });

  await expect(getCheckbox(page, /Data Analyst.*Northwind/)).toBeChecked({ timeout: 30_000 });
  await expectAccessible(page);
});

test('LinkedIn’s ZIP reaches the preview', async ({ page, member }) => {
  const { name, bytes } = zipFile('export.zip', {
    'Positions.csv': 'Company Name,Title,Started On\nNorthwind,Data Analyst,Jan 2020',
  });
  await member.open(IMPORT_PATH);

  await chooseFiles(page, { name, content: bytes });

  await expect(getCheckbox(page, /Data Analyst.*Jan 2020 - Present/)).toBeChecked();
});

test('a dropped file reaches the preview', async ({ page, member }) => {
  await member.open(IMPORT_PATH);
  const dataTransfer = await page.evaluateHandle((content) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([content], 'cv.txt'));
    return transfer;
  }, CV_TEXT);

  await button(page, 'Choose a file').hover();
  await button(page, 'Choose a file').dispatchEvent('drop', { dataTransfer });

  await expect(button(page, 'Import 9 items')).toBeVisible();
});

test('the file readers load only when the import screen opens', async ({ page, member }) => {
  const scripts: Promise<string>[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.text());
  });
  // Strings that occur only in fflate, mammoth, papaparse and pdf.js.
  const markers = ['invalid zip data', 'w:tblGrid', 'UndetectableDelimiter', 'GlobalWorkerOptions'];
  const getLoadedMarkers = async () => {
    const source = (await Promise.all(scripts)).join();
    return markers.filter((marker) => source.includes(marker));
  };
  await member.open('/applications');
  await expect(button(page, 'Import a CV')).toBeVisible();
  expect(await getLoadedMarkers()).toEqual([]);

  await button(page, 'Import a CV').click();

  await expect.poll(getLoadedMarkers).toContain('GlobalWorkerOptions');
});

test('an old Word file is refused with the cause and the remedy', async ({ page, member }) => {
  await member.open(IMPORT_PATH);

  await chooseFiles(page, { name: 'cv.doc', content: Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0) });

  await expect(text(page, /is an old Word file.*save it as \.docx/)).toBeVisible();
  await expectAccessible(page);
});

test('pasted text that is not a CV gets advice', async ({ page, member }) => {
  await member.open(IMPORT_PATH);

  await pasteCv(page, 'Dear Sir or Madam');

  await expect(text(page, /No jobs, education or skills were found/)).toBeVisible();
});

test('missing details are asked for one after the other', async ({ page, member }) => {
  await member.open(IMPORT_PATH);
  await pasteCv(page, INCOMPLETE_CV_TEXT);

  await button(page, 'Fill in').click();
  await expect(field(page, 'Start date')).toBeFocused();
  await expectAccessible(page);
  await field(page, 'Start date').fill('Feb 2021');
  await button(page, 'Next').click();
  await field(dialog(page, 'Edit education'), 'Institution').fill('University of York');
  await button(page, 'Done').click();

  await expect(button(page, 'Import 4 items')).toBeVisible();
});

test('incomplete items are left out only after a confirmation', async ({ page, member }) => {
  await member.open(IMPORT_PATH);
  await pasteCv(page, INCOMPLETE_CV_TEXT);

  await button(page, 'Import 1 item').click();
  await button(dialog(page, '2 items need a detail'), 'Import the rest').click();

  await expect.poll(() => member.read(collections.evidence)).toMatchObject([{ name: 'SQL' }]);
});

test('unplaced text can be added as evidence', async ({ page, member }) => {
  await member.open(IMPORT_PATH);
  await pasteCv(page, `${CV_TEXT}\n\nHobbies\nFirst aid`);

  await button(panel(page, 'Not placed (1)'), /^Add/).click();
  await chooseFromMenu(button(page, /^Import as/), 'Skill');
  await field(page, 'Skills').fill('First aid');
  await button(page, 'Done').click();

  await expect(getCheckbox(page, /^First aid$/)).toBeChecked();
});

test('a correction survives a reload and is saved', async ({ page, member }) => {
  await member.open(IMPORT_PATH);
  await pasteCv(page);
  await button(page, 'Edit Ada Byron').click();
  await field(page, 'Name').fill('Ada King');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(getCheckbox(page, /^Ada King/)).toBeChecked();

  await page.reload();
  await saveImport(page);

  expect(await member.read(collections.profile)).toMatchObject([{ name: 'Ada King' }]);
});

test('a doubtful job is swapped with one tap', async ({ page, member }) => {
  await member.open(IMPORT_PATH);
  await pasteCv(page, 'Experience\nGlassie\nFront of House\n2019 - 2021');
  await expect(text(page, '1 item may be misread')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Swap title and employer').click();
  await saveImport(page);

  expect(await member.read(collections.evidence)).toMatchObject([{ title: 'Glassie' }]);
});

test('a bullet is split at a chosen word, and the split can be undone', async ({
  page,
  member,
}) => {
  await member.open(IMPORT_PATH);
  await pasteCv(page);
  await button(page, 'Check Coached four graduates').click();

  await button(page, 'Split').click();
  await button(dialog(page, 'Split in two'), 'graduates').click();
  await expect(getCheckbox(page, /^graduates/)).toBeChecked();
  await button(page, 'Undo').click();

  await expect(getCheckbox(page, /^Coached four graduates/)).toBeChecked();
});

test('someone without a CV is led from their name to their first CV', async ({ page, member }) => {
  await member.open('/applications');
  await button(page, 'I have no CV yet').click();
  await field(page, 'Full name').fill('Nia Corbell');
  await button(page, 'Next').click();
  await field(page, 'Job title').fill('Barista');
  await button(page, 'Next').click();
  await expect(field(page, 'Employer')).toBeFocused();
  await expectAccessible(page);
  await field(page, 'Employer').fill('Larkspur');
  await field(page, 'Start date').fill('2024');
  await button(page, 'Next').click();
  await expect(field(page, 'Qualification')).toBeVisible();
  await button(page, 'Next').click();

  await button(page, 'Make my CV').click();

  await expect(page).not.toHaveURL(/first/);
  await expect
    .poll(async () => JSON.stringify(await member.read(collections.cvs)))
    .toContain('Larkspur');
});

test('the import is disabled while offline', async ({ page, member, context }) => {
  await member.open(IMPORT_PATH);
  await pasteCv(page);
  await expect(button(page, 'Import 9 items')).toBeEnabled();

  await context.setOffline(true);

  await expect(button(page, 'Import 9 items')).toBeDisabled();
});

test('evidence is downloaded as JSON Resume', async ({ page, member }) => {
  await member.seed(evidence.map((item) => insertRecord(collections.evidence, item)));
  await member.open('/evidence');
  await expect(text(page, 'Data Ethics')).toBeVisible();

  const download = page.waitForEvent('download');
  await chooseFromMenu(button(page, 'Import and export'), 'Export as JSON Resume');

  const resume = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(resume.work).toMatchObject([{ name: 'Northwind' }, { name: 'Contoso' }]);
});
