import type { Page } from '@playwright/test';
import { createRecord, insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { today } from '@/utils/days';
import { buildApplication } from '../support/applications';
import { expectAccessible } from './support/access';
import { expect, test, testWithFaults, type Member } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, text } from './support/locators';
import { getCard } from './support/tracker';

/** Returns each stored application's outcome, or else its status, in id order. */
async function readStatuses(member: Member) {
  const applications = await member.read(collections.applications);
  return applications.map(({ status, outcome }) => outcome ?? status);
}

async function selectCards(page: Page, ...employers: string[]) {
  await chooseFromMenu(button(page, 'More actions'), 'Select several');
  for (const employer of employers) await page.getByRole('checkbox', { name: employer }).click();
}

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test.beforeEach(async ({ member }) => {
    await member.seed([
      ...buildApplication('a', { employer: 'Adatum', status: 'applied' }),
      insertRecord(collections.notes('a'), createRecord('note', { text: 'Call Sam' })),
      ...buildApplication('b', { employer: 'Bellows', status: 'applied' }),
      ...buildApplication('c', { employer: 'Contoso', status: 'applied', statusDate: today() }),
    ]);
    await member.open('/applications');
  });

  test('two taps close the silent applications, and one Undo reverses that', async ({
    page,
    member,
  }) => {
    await button(page, 'Close all with no reply').click();
    await expectAccessible(page);
    await button(dialog(page), 'Close 2').click();
    await expect(text(page, 'Closed 2 applications.')).toBeVisible();
    expect(await readStatuses(member)).toEqual(['noReply', 'noReply', 'applied']);
    await button(page, 'Undo').click();

    await expect.poll(() => readStatuses(member)).toEqual(['applied', 'applied', 'applied']);
    expect(await member.read(collections.events('a'))).toHaveLength(1);
  });

  test('the selected applications move together', async ({ page, member }) => {
    await selectCards(page, 'Adatum', 'Contoso');
    await expectAccessible(page);
    await chooseFromMenu(button(page, 'Move'), 'Interviewing');
    await button(dialog(page), 'Move 2').click();

    await expect
      .poll(() => readStatuses(member))
      .toEqual(['interviewing', 'applied', 'interviewing']);
    await expect(button(page, 'Stop selecting')).toBeHidden();
  });

  test('a note typed for a bulk move returns after a reload', async ({ page }) => {
    await button(page, 'Close all with no reply').click();
    await field(dialog(page), 'Note').fill('Chased twice');
    await page.reload();
    await button(page, 'Close all with no reply').click();

    await expect(field(dialog(page), 'Note')).toHaveValue('Chased twice');
  });

  test('the selected applications get a tag', async ({ page }) => {
    await selectCards(page, 'Adatum', 'Bellows');
    await button(page, 'Tag').click();
    await field(dialog(page), 'Tags to add').fill('remote');
    await button(dialog(page), 'Save').click();

    await expect(getCard(page, / at /).filter({ hasText: 'remote' })).toHaveCount(2);
  });

  test('one Undo restores the deleted applications with their notes', async ({ page, member }) => {
    await selectCards(page);
    await button(page, 'Select all').click();
    await button(page, 'Delete').click();
    await button(dialog(page, 'Delete 3 applications?'), 'Delete').click();
    await expect(text(page, 'Deleted 3 applications.')).toBeVisible();
    expect(await member.read(collections.notes('a'))).toEqual([]);
    await button(page, 'Undo').click();

    await expect.poll(() => readStatuses(member)).toHaveLength(3);
    expect(await member.read(collections.notes('a'))).toMatchObject([{ text: 'Call Sam' }]);
  });
});

for (const fault of ['refuse', 'dropAcknowledgement'] as const) {
  testWithFaults(
    `a bulk close that is cut off (${fault}) says so, and finishes once after a restart`,
    async ({ page, member, faultProxy }) => {
      // More than one batch.
      const ids = Array.from({ length: 60 }, (_, index) => `application-${index}`);
      await member.seed(ids.flatMap((id) => buildApplication(id, { status: 'applied' })));
      await member.open('/applications');
      await button(page, 'Close all with no reply').click();
      void faultProxy.injectFaultOnWrite(fault);
      await button(dialog(page), 'Close 60').click();
      await expect(text(page, 'Still to be saved: 60 applications.')).toBeVisible();
      await page.goto('about:blank');
      faultProxy.clearFault();
      await member.open('/applications');

      await expect.poll(() => readStatuses(member)).toEqual(ids.map(() => 'noReply'));
      await expect(text(page, 'Closed (60)')).toBeVisible();
      const timelines = await Promise.all(ids.map((id) => member.read(collections.events(id))));
      expect(timelines.map((events) => events.length)).toEqual(ids.map(() => 2));
      await expect(text(page, 'could not be saved')).toBeHidden();
    },
  );
}
