import type { Page } from '@playwright/test';
import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { buildApplication } from '../support/applications';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, panel, text } from './support/locators';
import { getCard, getChoice, getStatusChip } from './support/tracker';
import { DEFAULT_SETTINGS } from '../../src/domain/documents/settings';

const ID = 'northwind';
const DETAIL_PATH = `/applications/${ID}`;
const NOTE = insertRecord(
  collections.notes(ID),
  createRecord('note', { text: 'Ask about remote work' }),
);
const EMPTY_CV = { name: 'Northwind CV', settings: DEFAULT_SETTINGS, sections: [] } as const;

function buildSentCv(id: string, exportedAt: string) {
  const snapshot = { ...EMPTY_CV, kind: 'cv', letterhead: { name: 'Priya Raman', links: [] } };
  return insertRecord(collections.sent(ID), { id, exportedAt, snapshot });
}

function getTimelineEntries(page: Page) {
  return panel(page, 'Timeline').getByRole('listitem');
}

test.use({ viewport: { width: 390, height: 844 } });

test.describe('status changes', () => {
  test('Acceptance 3: a move adds a timeline entry and regroups the card', async ({
    page,
    member,
  }) => {
    await member.seed(buildApplication(ID));
    await member.open('/applications');
    await getCard(page).click();
    await chooseFromMenu(button(page, 'Change status'), 'Interviewing');
    await field(dialog(page), 'Date').fill('2025-01-20');
    await field(dialog(page), 'Note').fill('Tom called');
    await button(dialog(page), 'Move').click();
    await expect(getTimelineEntries(page)).toHaveText([
      /Saved/,
      /Interviewing.*20 Jan 2025.*Tom called/,
    ]);

    await button(page, 'Back').click();
    await expect(page.getByRole('heading', { name: /Saved|Interviewing/ })).toHaveText([
      'Interviewing',
    ]);
    await expect(getCard(page)).toContainText('20 Jan 2025');
  });

  test('a backward move is saved only after a confirmation', async ({ page, member }) => {
    await member.seed(buildApplication(ID, { status: 'offer' }));
    await member.open(DETAIL_PATH);
    await chooseFromMenu(getStatusChip(page), 'Back to Applied');
    await expect(dialog(page, 'Move back to Applied?')).toBeVisible();
    expect(await member.read(collections.applications)).toMatchObject([{ status: 'offer' }]);

    await button(dialog(page), 'Move back').click();
    await expect(getTimelineEntries(page)).toHaveText([/Offer/, /Back to Applied/]);
  });

  test('closing requires an outcome', async ({ page, member }) => {
    await member.seed(buildApplication(ID, { status: 'applied' }));
    await member.open(DETAIL_PATH);
    await chooseFromMenu(getStatusChip(page), 'Closed');
    await button(dialog(page), 'Close it').click();
    await expect(text(page, 'Choose why it closed.')).toBeVisible();
    await expectAccessible(page);

    await getChoice(page, 'No reply').click();
    await button(dialog(page), 'Close it').click();
    await expect(getStatusChip(page)).toHaveText('Closed · No reply');
  });

  test('a closed application reopens to its previous status', async ({ page, member }) => {
    await member.seed(
      buildApplication(ID, {
        status: 'closed',
        outcome: 'withdrawn',
        previousStatus: 'interviewing',
      }),
    );
    await member.open(DETAIL_PATH);
    await chooseFromMenu(getStatusChip(page), 'Reopen to Interviewing');
    await button(dialog(page), 'Reopen').click();

    await expect(getStatusChip(page)).toHaveText('Interviewing');
  });

  test('moving to Applied records the latest export as the sent CV', async ({ page, member }) => {
    await member.seed([
      ...buildApplication(ID),
      buildSentCv('latest', '2025-01-08T09:00:00.000Z'),
      buildSentCv('older', '2025-01-07T09:00:00.000Z'),
    ]);
    await member.open('/applications');
    await chooseFromMenu(getStatusChip(page), 'Applied');
    await button(dialog(page), 'Move').click();
    await getCard(page).click();
    await page.getByRole('link', { name: 'The CV they received' }).click();

    await expect(page).toHaveURL(`${DETAIL_PATH}/sent/latest`);
  });
});

test.describe('notes', () => {
  test.beforeEach(async ({ member }) => {
    await member.seed([...buildApplication(ID), NOTE]);
    await member.open(DETAIL_PATH);
  });

  test('a new note appears above older notes', async ({ page }) => {
    await button(page, 'Add note').click();
    await field(dialog(page), 'Note').fill('Bring the portfolio');
    await expectAccessible(page);
    await button(dialog(page), 'Save').click();

    await expect(panel(page, 'Notes')).toContainText(/Bring the portfolio.*Ask about remote work/);
  });

  test('editing a note replaces its text', async ({ page, member }) => {
    await button(page, /^Edit note/).click();
    await field(dialog(page), 'Note').fill('Ask about the team');
    await button(dialog(page), 'Save').click();

    await expect(panel(page, 'Notes')).toContainText('Ask about the team');
    expect(await member.read(collections.notes(ID))).toHaveLength(1);
  });

  test('deleting a note removes it', async ({ page }) => {
    await button(page, /^Edit note/).click();
    await button(dialog(page), 'Delete').click();
    await button(dialog(page, 'Delete this note?'), 'Delete').click();

    await expect(panel(page, 'Notes')).toContainText('No notes yet');
  });
});

test('Acceptance 12: deleting an application removes its notes and unlinks its CV', async ({
  page,
  member,
}) => {
  const linkedCv = createRecord('cv', { ...EMPTY_CV, kind: 'tailored', applicationId: ID });
  await member.seed([
    ...buildApplication(ID, { cvId: linkedCv.id }),
    NOTE,
    insertRecord(collections.cvs, linkedCv),
  ]);
  await member.open(DETAIL_PATH);
  await expect(panel(page, 'Linked CV')).toContainText('Northwind CV');
  await expectAccessible(page);
  await button(page, 'Delete application').click();
  await button(dialog(page, 'Delete this application?'), 'Delete').click();

  await expect(text(page, 'No applications yet')).toBeVisible();
  await expect.poll(() => member.read(collections.notes(ID))).toEqual([]);
  expect(await member.read(collections.events(ID))).toEqual([]);
  const [remainingCv] = await member.read(collections.cvs);
  expect(remainingCv.name).toBe('Northwind CV');
  expect(remainingCv.applicationId).toBeUndefined();
});

test('an unknown id shows the not-found screen', async ({ page, member }) => {
  await member.open('/applications/unknown');

  await expect(text(page, 'This application was not found')).toBeVisible();
});

test('a base CV can be linked and recorded as sent', async ({ page, member }) => {
  const baseCv = createRecord('base', { ...EMPTY_CV, name: 'My CV', kind: 'base' });
  await member.seed([...buildApplication(ID), insertRecord(collections.cvs, baseCv)]);
  await member.open(DETAIL_PATH);
  await button(page, 'Link a CV').click();
  await getChoice(dialog(page), /^My CV/).click();
  await dialog(page).getByRole('checkbox', { name: 'This is the CV I sent' }).click();
  await expectAccessible(page);
  await button(dialog(page), 'Link').click();

  await expect(panel(page, 'Linked CV')).toContainText('My CV');
  await expect(panel(page, 'What you sent')).toContainText('Sent CV');
});
