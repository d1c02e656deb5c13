import type { Page } from '@playwright/test';
import { insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { generateApplications } from '../../dev/bench/records/applications';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, text } from './support/locators';
import { getChoice } from './support/tracker';

const APPLICATION_COUNT = 60;

/** `rowNumber` counts the data rows from 1. */
function getRow(page: Page, rowNumber: number) {
  return page.locator(`[aria-rowindex="${rowNumber + 1}"]`);
}

test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(async ({ page, member }) => {
  await member.seed(
    generateApplications(APPLICATION_COUNT).map((application) =>
      insertRecord(collections.applications, application),
    ),
  );
  await member.open('/applications');
  await getChoice(page, 'Table').click();
});

test('15 whole rows fit a window of 1280 × 800', async ({ page }) => {
  await expect(getRow(page, 15)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test('a column heading sorts ascending, and then descending', async ({ page }) => {
  await button(page, 'Employer').press('Enter');
  await expect(getRow(page, 1)).toContainText('Company 0000');
  await button(page, 'Employer').press('Enter');

  await expect(getRow(page, 1)).toContainText('Company 0029');
  await expect(page.getByRole('columnheader', { name: 'Employer' })).toHaveAttribute(
    'aria-sort',
    'descending',
  );
});

test('the keyboard reaches and opens a row outside the viewport', async ({ page }) => {
  await getRow(page, 1).getByRole('checkbox').press('ArrowRight');
  await page.keyboard.press('End');
  await page.keyboard.press('ArrowUp');
  await expect(getRow(page, APPLICATION_COUNT - 1)).toBeInViewport();
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL('/applications/application-00000058');
});

test('Tab leaves the table after one row', async ({ page }) => {
  await getRow(page, 3).getByRole('checkbox').press('Space');
  for (let count = 0; count < 3; count += 1) await page.keyboard.press('Tab');

  await expect(button(page, 'Stop selecting')).toBeFocused();
});

test('Shift extends the selection, by pointer and by keyboard', async ({ page }) => {
  await getRow(page, 2).getByRole('checkbox').click();
  await getRow(page, 5)
    .getByRole('checkbox')
    .click({ modifiers: ['Shift'] });
  await expect(text(page, '4 selected')).toBeVisible();
  await page.keyboard.press('Shift+ArrowDown');

  await expect(text(page, '5 selected')).toBeVisible();
});

test('Escape clears the selection', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(text(page, `${APPLICATION_COUNT} selected`)).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(getRow(page, 1).getByRole('checkbox')).not.toBeChecked();
});
