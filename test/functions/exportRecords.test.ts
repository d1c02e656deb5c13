import { expect, test } from 'vitest';
import { generateApplications } from '../../dev/bench/records/applications';
import { createMember, writeAsServer } from '../../dev/seed/admin';
import {
  EXPORT_PAGE_SIZES,
  handleExportRecords,
} from '../../functions/src/account/handleExportRecords';
import { buildApplicationFiles } from '../../src/domain/backup/backup';
import { parseExportedDocuments } from '../../src/domain/backup/exportPage';
import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { adminServices, createEmail } from './emulatorClients';

const [APPLICATION] = generateApplications(1);

/** Each application gets one note, whose text is `<userId>/<applicationId>`. */
async function createUser(applicationIds: string[]) {
  const userId = await createMember({ email: createEmail() });
  const changes = applicationIds.flatMap((id) => [
    insertRecord(collections.applications, { ...APPLICATION, id }),
    insertRecord(collections.notes(id), createRecord('note', { text: `${userId}/${id}` })),
  ]);
  await writeAsServer(userId, changes);
  return userId;
}

async function exportPage(userId: string | undefined, cursor: string | null = null) {
  const request = { collectionName: 'applications', cursor };
  const { documents, nextCursor } = await handleExportRecords(adminServices.db, userId, request);
  return { applications: buildApplicationFiles(parseExportedDocuments(documents)), nextCursor };
}

function getNoteTexts({ applications }) {
  return applications.map(({ notes }) => notes.map(({ text }) => text));
}

test('consecutive pages hold every application once, with its notes', async () => {
  const ids = generateApplications(EXPORT_PAGE_SIZES.withNested + 1).map(({ id }) => id);
  const userId = await createUser(ids);

  const firstPage = await exportPage(userId);
  const lastPage = await exportPage(userId, firstPage.nextCursor);

  expect([firstPage, lastPage].flatMap(getNoteTexts)).toEqual(ids.map((id) => [`${userId}/${id}`]));
  expect(lastPage.nextCursor).toBeNull();
});

test('an id that is a prefix of another id gets only its own notes', async () => {
  const ids = ['row-1', 'row-1-1', 'row-10'];
  const userId = await createUser(ids);

  expect(getNoteTexts(await exportPage(userId))).toEqual(ids.map((id) => [`${userId}/${id}`]));
});

test('another user’s notes under the same application id are not exported', async () => {
  const userIds = await Promise.all([createUser(['shared']), createUser(['shared'])]);

  const pages = await Promise.all(userIds.map((userId) => exportPage(userId)));

  expect(pages.map(getNoteTexts)).toEqual(userIds.map((userId) => [[`${userId}/shared`]]));
});

test('an account without applications exports an empty page', async () => {
  expect(await exportPage(await createUser([]))).toEqual({ applications: [], nextCursor: null });
});

test.each([
  ['a visitor', undefined, 'unauthenticated'],
  ['a sign-in without an account record', 'no-account', 'permission-denied'],
])('%s is refused', async (_caller, userId, expectedCode) => {
  await expect(exportPage(userId)).rejects.toMatchObject({ code: expectedCode });
});

test('a cursor that is not an id is refused', async () => {
  await expect(exportPage(await createUser([]), 'one/notes/two')).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
