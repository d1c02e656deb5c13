import type { Page } from '@playwright/test';
import { generateApplications } from '../../dev/bench/records/applications';
import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { buildApplication } from '../support/applications';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, panel } from './support/locators';
import { getCard, getChoice, getStatusChip } from './support/tracker';

const THREE_APPLICATIONS = [
  ...buildApplication('northwind'),
  ...buildApplication('loreal', {
    title: 'Ingénieur',
    employer: 'L’Oréal',
    statusDate: '2025-01-02',
    tags: ['remote'],
  }),
  ...buildApplication('contoso', {
    title: 'Nurse',
    employer: 'Contoso',
    status: 'closed',
    outcome: 'rejected',
    appliedDate: '2025-01-06',
    statusDate: '2025-01-16',
  }),
];

const MANY_APPLICATIONS = generateApplications(150).map((application) =>
  insertRecord(collections.applications, application),
);

function getCards(page: Page) {
  return panel(page, / at /);
}

test.describe('the list', () => {
  test.beforeEach(async ({ member }) => {
    await member.seed(THREE_APPLICATIONS);
    await member.open('/applications');
  });

  test('search ignores case and accents, and updates the chip counts', async ({ page }) => {
    await page.getByRole('searchbox').fill('INGENIEUR');

    await expect(getCards(page)).toHaveText([/Ingénieur/]);
    await expect(getChoice(page, 'Saved (1)')).toBeVisible();
  });

  test('a tag filter hides the other cards until it is removed', async ({ page }) => {
    await button(page, 'Filter').click();
    await getChoice(dialog(page), 'remote (1)').click();
    await expectAccessible(page);
    await button(page, 'Show 1 application').click();
    await expect(getCards(page)).toHaveText([/Ingénieur/]);
    await button(page, 'Remove the filter Tag: remote').click();

    await expect(getCards(page)).toHaveCount(3);
  });

  test('sorting reorders the cards within each group', async ({ page }) => {
    await chooseFromMenu(button(page, /^Sort/), 'Employer, A to Z');

    await expect(getCards(page)).toHaveText([/L’Oréal/, /Northwind/, /Contoso/]);
  });

  test('a status change from a card moves the focus to the next card', async ({ page }) => {
    await chooseFromMenu(getStatusChip(page), 'Applied');
    await button(dialog(page), 'Move').click();

    await expect(getStatusChip(page)).toHaveText('Applied');
    await expect(getStatusChip(page, 'Ingénieur')).toBeFocused();
  });

  test('Progress charts the saved applications', async ({ page }) => {
    await button(page, 'Progress').click();

    await expect(page.getByRole('img', { name: 'Applied: 1' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Rejected: 1' })).toBeVisible();
    await expect(panel(page, 'Usual wait for a reply')).toContainText('10 days');
    await expectAccessible(page);
  });
});

test('the list renders only the cards near the viewport', async ({ page, member }) => {
  await member.seed(MANY_APPLICATIONS);
  await member.open('/applications');

  await expect(getCards(page).first()).toBeVisible();
  expect(await getCards(page).count()).toBeLessThan(15);
});

test.describe('the board', () => {
  test('a keyboard move keeps the focus on the card, even far down a column', async ({
    page,
    member,
  }) => {
    const newestSaved = buildApplication('northwind', { title: 'Buyer', statusDate: '2999-01-01' });
    await member.seed([...MANY_APPLICATIONS, ...newestSaved]);
    await member.open('/applications');
    await getChoice(page, 'Board').press('Space');
    await getStatusChip(page, 'Buyer').press('Enter');
    await expect(page.getByRole('menuitem', { name: 'Applied' })).toBeFocused();
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    // The oldest date sorts the card to the end of its new column.
    await field(dialog(page), 'Date').fill('2020-01-01');
    await page.keyboard.press('Enter');
    await button(page, 'Keep the date').press('Enter');

    const movedChip = getStatusChip(panel(page, 'Interviewing'), 'Buyer');
    await expect(movedChip).toBeFocused();
    await expect(movedChip).toBeInViewport();
  });

  test('dragging a card to a column changes its status', async ({ page, member }) => {
    await member.seed(THREE_APPLICATIONS);
    await member.open('/applications');
    await getChoice(page, 'Board').click();
    await expectAccessible(page);
    await getCard(page).dragTo(panel(page, 'Offer'));
    await button(dialog(page, 'Move to Offer'), 'Move').click();

    await expect(getCard(panel(page, 'Offer'))).toBeVisible();
  });

  test('dragging a closed card to another column gives the reason', async ({ page, member }) => {
    await member.seed(THREE_APPLICATIONS);
    await member.open('/applications');
    await getChoice(page, 'Board').click();
    await getCard(page, 'Nurse at Contoso').dragTo(panel(page, 'Offer'));
    await expect(page.getByRole('alert')).toContainText('reopens to where it was: Applied');
    await button(page, 'Reopen').click();

    await expect(dialog(page, 'Reopen to Applied')).toBeVisible();
  });

  test('Up next stands above the columns', async ({ page, member }) => {
    await member.seed(buildApplication('northwind', { followUpDate: '2025-02-01' }));
    await member.open('/applications');
    await getChoice(page, 'Board').click();

    await expect(getCard(panel(page, 'Saved'))).toBeVisible();
    await expect(panel(page, 'Overdue')).toContainText('Northwind');
  });
});
