import type { Page } from '@playwright/test';
import { buildAnalystChanges } from '../../dev/seed/analystRecords';
import {
  AUTOSAVING_EDITORS,
  countRecordsContaining,
  FORM_EDITORS,
  getOfflineBanner,
  getSaveStatus,
} from './support/editors';
import { FAULTS } from './support/faultProxy';
import { expect, testWithFaults as test } from './support/fixtures';
import { button, dialog, field, text } from './support/locators';

const TYPED_TEXT = 'Typed during a fault';
const LONG_TEXT = 'word '.repeat(300).trim();
const BANNER_DEADLINE_MS = 10_000;
const CONFIRMATION_TIMEOUT_MS = 4000;

const getWaitingBanner = (page: Page) => text(page, '1 change is waiting to be saved.');

test.use({ viewport: { width: 390, height: 844 } });
test.beforeEach(({ member }) => member.seed(buildAnalystChanges()));

for (const { name, path, openField } of [...FORM_EDITORS, ...AUTOSAVING_EDITORS]) {
  test(`${name}: 300 unsaved words survive a reload`, async ({ page, member, faultProxy }) => {
    await member.open(path);
    const input = await openField(page);
    await input.fill(LONG_TEXT);
    faultProxy.injectFault('stall');
    await page.reload();
    faultProxy.clearFault();
    await expect(await openField(page)).toHaveValue(LONG_TEXT);
  });
}

for (const [index, { name, path, openField, collection }] of FORM_EDITORS.entries()) {
  const fault = FAULTS[index % FAULTS.length];

  test(`${name}: saving twice under "${fault}" stores one record`, async ({
    page,
    member,
    faultProxy,
  }) => {
    await page.clock.install();
    await member.open(path);
    const input = await openField(page);
    await input.fill(TYPED_TEXT);

    const faultStarted = faultProxy.injectFaultOnWrite(fault);
    await button(page, 'Save').dblclick();
    await faultStarted;
    await page.clock.fastForward(CONFIRMATION_TIMEOUT_MS);
    await expect(input).toBeHidden();
    await expect(getWaitingBanner(page)).toBeVisible();

    faultProxy.clearFault();
    await expect(getWaitingBanner(page)).toBeHidden();
    expect(await countRecordsContaining(member, collection, TYPED_TEXT)).toBe(1);
  });
}

for (const { name, path, openField, collection } of AUTOSAVING_EDITORS) {
  test(`${name}: an unconfirmed edit is saved after reconnecting`, async ({
    page,
    member,
    faultProxy,
  }) => {
    await page.clock.install();
    await member.open(path);
    const faultStarted = faultProxy.injectFaultOnWrite('stall');
    const input = await openField(page);
    await input.fill(TYPED_TEXT);
    await faultStarted;
    await page.clock.runFor(BANNER_DEADLINE_MS);
    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getSaveStatus(page)).not.toHaveText('Saved');

    faultProxy.clearFault();
    await expect(getSaveStatus(page)).toHaveText('Saved');
    expect(await countRecordsContaining(member, collection, TYPED_TEXT)).toBe(1);
  });
}

test('unsaved text survives going back', async ({ page, member }) => {
  await member.open('/applications/new');
  await field(page, 'Posting text').fill(LONG_TEXT);
  await button(page, 'Back').click();
  await button(page, 'Add application').click();
  await expect(field(page, 'Posting text')).toHaveValue(LONG_TEXT);
});

test('restored text is discarded only after a question', async ({ page, member }) => {
  await member.open('/applications/new');
  await button(page, /^Type the details/).click();
  await field(page, 'Employer').fill('Contoso');
  await button(page, 'Back').click();
  await button(page, 'Add application').click();
  await button(page, 'Discard').click();
  await button(dialog(page, 'Discard your changes?'), 'Discard').click();
  await expect(field(page, 'Employer')).toHaveValue('');
});

test('a write that the rules deny shows an error and changes nothing', async ({ page, member }) => {
  const { path, openField, collection } = FORM_EDITORS[0];
  // The rules deny unknown fields, so renaming one in transit causes a real denial.
  await page.route(/documents:commit/, (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll('employer', 'employee') }),
  );
  await member.open(path);
  const input = await openField(page);
  await input.fill(TYPED_TEXT);
  await button(page, 'Save').click();

  await expect(text(page, 'That could not be saved')).toBeVisible();
  await expect(input).toHaveValue(TYPED_TEXT);
  expect(await countRecordsContaining(member, collection, TYPED_TEXT)).toBe(0);
  await button(page, 'Back').click();
  const { length: expectedCount } = await member.read(collection);
  await expect(page.getByRole('radio', { name: `All (${expectedCount})` })).toBeVisible();
});
