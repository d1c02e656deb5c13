import type { Page } from '@playwright/test';
import { createCvSnapshot } from '../../src/domain/documents/snapshots';
import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { cv, evidence, profile } from '../fixtures/smallCareer';
import { createApplication } from '../unit/applications/builders';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, panel, text } from './support/locators';
import { waitUntilCached } from './support/storage';

const NOTES_PATH = '/applications/role/interview';

const records = [
  insertRecord(
    collections.applications,
    createApplication({
      id: 'role',
      status: 'interviewing',
      requirements: ['Stock forecasts', 'Forklift licence'],
      interviews: [{ id: 'first', date: '2099-03-01', time: '14:30' }],
      contacts: [{ id: 'manager', name: 'Priya Shah' }],
      sentCvId: 'copy',
    }),
  ),
  insertRecord(
    collections.notes('role'),
    createRecord('note', { text: 'Ask about the night rota.' }),
  ),
  insertRecord(collections.sent('role'), {
    id: 'copy',
    exportedAt: '2026-12-18T10:00:00.000Z',
    snapshot: createCvSnapshot(cv, profile),
  }),
  ...evidence.map((item) => insertRecord(collections.evidence, item)),
];

test.use({ viewport: { width: 390, height: 844 } });
test.beforeEach(({ member }) => member.seed(records));

async function expectAllPanels(page: Page) {
  await expect(panel(page, 'Next interview')).toContainText('1 Mar 2099 at 14:30');
  await expect(panel(page, 'Contacts')).toContainText('Priya Shah');
  await expect(panel(page, 'Notes')).toContainText('Ask about the night rota.');
  await expect(panel(page, 'Your evidence')).toContainText('Built stock forecasts in Python');
  await expect(panel(page, 'Gaps to be ready for')).toContainText('Forklift licence');
  await button(page, 'Read the CV here').click();
  await expect(panel(page, 'What you sent')).toContainText('Coached four graduates');
}

async function waitForOfflineCache(page: Page) {
  for (const path of new Set(records.map((record) => record.path))) {
    await waitUntilCached(page, path);
  }
}

test('the detail screen opens the interview notes', async ({ page, member }) => {
  await member.open('/applications/role');
  await button(page, /^Interview notes/).click();
  await expectAllPanels(page);
  await expectAccessible(page);
});

test('once opened, the notes load without the server', async ({ page, context, member }) => {
  await member.open(NOTES_PATH);
  await waitForOfflineCache(page);

  await context.route(
    (url) => url.host === process.env.FIRESTORE_EMULATOR_HOST,
    (route) => route.abort(),
  );
  await page.reload();
  await expect(panel(page, 'Next interview')).toBeVisible();
  await context.setOffline(true);

  await expect(text(page, 'Offline – changes disabled')).toBeVisible();
  await expectAllPanels(page);
});

test('an export that is not marked as sent is not listed as sent', async ({ page, member }) => {
  await member.seed([
    insertRecord(collections.applications, createApplication({ id: 'unsent' })),
    insertRecord(collections.sent('unsent'), {
      id: 'copy',
      exportedAt: '2026-12-18T10:00:00.000Z',
      snapshot: createCvSnapshot(cv, profile),
    }),
  ]);
  await member.open('/applications/unsent/interview');

  await expect(panel(page, 'What you sent')).toContainText('Nothing is marked as sent');
});
