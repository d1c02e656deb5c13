import { collections } from '../../src/domain/records/collections';
import {
  FORMAT_1_DOCUMENTS,
  FORMAT_1_USER_ID,
  readFormat1File,
  storeFormat1Account,
} from '../fixtures/format1Account';
import { expect, test } from './support/fixtures';
import { button, field, panel } from './support/locators';

const [APPLICATION_DRAFT, NOTE_DRAFT, CV_DRAFT] = JSON.parse(
  readFormat1File('expected.json'),
).drafts;

test.beforeEach(async ({ page, member }) => {
  await storeFormat1Account(member.userId);
  const deviceRows = JSON.parse(
    readFormat1File('device.json').replaceAll(FORMAT_1_USER_ID, member.userId),
  );
  await page.addInitScript(
    (rows) => window === top && Object.assign(localStorage, rows),
    deviceRows,
  );
});

test('every CV of a format 1 account is listed', async ({ page, member }) => {
  await member.open('/cvs');
  const cvs = FORMAT_1_DOCUMENTS.filter(({ path }) => path === 'cvs');

  await expect.poll(() => member.read(collections.cvSummaries)).toHaveLength(cvs.length);
  for (const { fields } of cvs) await expect(panel(page, fields.name)).toBeVisible();
});

test('a format 1 draft of an application opens in its form', async ({ page, member }) => {
  await member.open(APPLICATION_DRAFT.route);

  await expect(field(page, 'Job title')).toHaveValue(APPLICATION_DRAFT.text);
});

test('a format 1 draft of a note can be saved', async ({ page, member }) => {
  await member.open(NOTE_DRAFT.route);
  await button(page, 'Add note').click();
  await button(page, 'Save').click();

  const notes = collections.notes(NOTE_DRAFT.route.split('/').at(-1));
  await expect
    .poll(() => member.read(notes))
    .toContainEqual(expect.objectContaining({ text: NOTE_DRAFT.text }));
});

test('a format 1 edit to a CV is saved', async ({ member }) => {
  await member.open(CV_DRAFT.route);

  await expect
    .poll(async () => JSON.stringify(await member.read(collections.cvs)))
    .toContain(CV_DRAFT.text);
});
