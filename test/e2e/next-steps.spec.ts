import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { daysAfter, today } from '@/utils/days';
import { buildApplication } from '../support/applications';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, panel, text } from './support/locators';
import { getCard, getChoice } from './support/tracker';

const ID = 'northwind';
const DETAIL_PATH = `/applications/${ID}`;

async function downloadCalendarFile(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Add to calendar/).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test.use({ viewport: { width: 390, height: 844 } });

test('following up removes a silent application from Up next', async ({ page, member }) => {
  await member.seed(buildApplication(ID, { status: 'applied' }));
  await member.open('/applications');
  await button(page, 'No news (1)').click();
  await expectAccessible(page);
  await chooseFromMenu(button(page, /^Options: No news/), 'I followed up');

  await expect(panel(page, 'Up next')).toBeHidden();
  await expect(getCard(page)).not.toContainText('No news');
});

test('a follow-up can be deleted', async ({ page, member }) => {
  await member.seed(buildApplication(ID, { followUpDate: '2025-02-01' }));
  await member.open(DETAIL_PATH);
  await chooseFromMenu(button(page, /^Options: Follow-up due/), 'Delete the follow-up');

  await expect(panel(page, 'Next steps')).not.toContainText('Follow-up due');
});

test('Up next prompts for a debrief, which the interview notes then show', async ({
  page,
  member,
}) => {
  const interviews = [{ id: 'first', date: daysAfter(today(), -2) }];
  await member.seed(buildApplication(ID, { status: 'interviewing', interviews }));
  await member.open('/applications');
  await button(panel(page, 'Today'), /^How did the interview go/).click();
  await field(dialog(page), 'Debrief').fill('They asked about SQL.');
  await expectAccessible(page);
  await button(dialog(page), 'Save').click();
  await expect(panel(page, 'Up next')).toBeHidden();
  await member.open(`${DETAIL_PATH}/interview`);

  await expect(panel(page, 'Earlier interviews')).toContainText('They asked about SQL.');
});

test('the detail screen shows a deadline once', async ({ page, member }) => {
  await member.seed(buildApplication(ID, { deadline: '2999-03-01' }));
  await member.open(DETAIL_PATH);

  await expect(text(page, '1 Mar 2999')).toHaveCount(1);
});

test('a follow-up set for tomorrow appears under Up next', async ({ page, member }) => {
  await member.seed(buildApplication(ID));
  await member.open(DETAIL_PATH);
  await button(page, 'Set follow-up').click();
  await getChoice(page, 'Tomorrow').click();
  await expectAccessible(page);
  await button(dialog(page), 'Save').click();
  await button(page, 'Back').click();

  await expect(panel(page, 'Up next')).toContainText('Follow up tomorrow');
});

test('a new contact is listed with an e-mail link', async ({ page, member }) => {
  await member.seed(buildApplication(ID));
  await member.open(DETAIL_PATH);
  await button(page, 'Add contact').click();
  await field(dialog(page), 'Name').fill('Tom Okafor');
  await field(dialog(page), 'E-mail').fill('tom@northwind.example');
  await expectAccessible(page);
  await button(dialog(page), 'Save').click();

  await expect(panel(page, 'Contacts').getByRole('link')).toHaveText('tom@northwind.example');
});

test.describe('in Auckland (UTC+13)', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('the .ics file of an interview converts its local time to UTC', async ({ page, member }) => {
    await member.seed(buildApplication(ID, { status: 'interviewing' }));
    await member.open(DETAIL_PATH);
    await button(page, 'Add interview').click();
    await field(dialog(page), 'Date').fill('2037-03-01');
    await field(dialog(page), 'Time').fill('9:30 am');
    await expectAccessible(page);
    await button(dialog(page), 'Save').click();

    expect(await downloadCalendarFile(page)).toContain('DTSTART:20370228T203000Z');
  });
});

// At each `localTime`, the UTC date differs from the local date of 20 February.
for (const { timezoneId, localTime } of [
  { timezoneId: 'America/Los_Angeles', localTime: '2025-02-20T23:30:00-08:00' },
  { timezoneId: 'Pacific/Auckland', localTime: '2025-02-20T00:30:00+13:00' },
]) {
  test.describe(`near midnight in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('dates keep their calendar day', async ({ page, member }) => {
      await page.clock.setSystemTime(localTime);
      await member.open('/applications/new');
      await button(page, /^Type the details/).click();
      await field(page, 'Job title').fill('Data Analyst');
      await field(page, 'Employer').fill('Northwind');
      await button(page, /^More details/).click();
      await field(page, 'Deadline').fill('2027-03-01');
      await button(page, 'Save').click();
      await expect(text(page, 'Application added.')).toBeVisible();
      await button(page, 'Back').click();

      await expect(text(getCard(page), '20 Feb 2025')).toBeVisible();
      await expect(text(getCard(page), 'Apply by 1 Mar 2027')).toBeVisible();
      expect(await downloadCalendarFile(page)).toContain('DTSTART;VALUE=DATE:20270301');
    });
  });
}
