import { describe, expect, test } from 'vitest';
import { createMember, readAsServer, writeAsServer } from '../../dev/seed/admin';
import { handleAccountStatus } from '../../functions/src/account/handleAccountStatus';
import { handleUpgradeAccount } from '../../functions/src/account/upgradeAccount';
import { purgeExpired } from '../../functions/src/purgeExpired';
import { summarizeCv } from '../../src/domain/cv/summarizeCv';
import { createRecord, deleteRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { RETENTION_MS } from '../../src/domain/records/retention';
import { storeFormat1Account } from '../fixtures/format1Account';
import { adminServices, createEmail } from './emulatorClients';

const { db, auth } = adminServices;
const createUser = () => createMember({ email: createEmail() });

describe('upgrading a format 1 account', () => {
  async function createFormat1User() {
    const userId = await createUser();
    await storeFormat1Account(userId);
    return userId;
  }

  test('adds a summary for each CV', async () => {
    const userId = await createFormat1User();
    const cvs = await readAsServer(userId, collections.cvs);
    await handleUpgradeAccount(db, userId);

    expect(await readAsServer(userId, collections.cvSummaries)).toEqual(cvs.map(summarizeCv));
  });

  test.each([collections.cvs, collections.tailorRuns])(
    'leaves $name as they read, also when repeated',
    async (collection) => {
      const userId = await createFormat1User();
      const expected = await readAsServer(userId, collection);
      await handleUpgradeAccount(db, userId);
      await handleUpgradeAccount(db, userId);

      expect(await readAsServer(userId, collection)).toEqual(expected);
    },
  );

  test('is refused to a visitor', async () => {
    await expect(handleUpgradeAccount(db, undefined)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('the purge', () => {
  const expiredAt = new Date(Date.now() - RETENTION_MS - 60_000);
  const listIds = async (path: string) =>
    (await db.collection(path).get()).docs.map(({ id }) => id);

  test('removes only expired tombstones', async () => {
    const userId = await createUser();
    const [old, expired, recent] = ['old', 'expired', 'recent'].map((id) =>
      createRecord(id, { kind: 'skill', name: id }),
    );
    await writeAsServer(
      userId,
      [insertRecord(collections.evidence, old), deleteRecord(collections.evidence, expired)],
      expiredAt,
    );
    await writeAsServer(userId, [deleteRecord(collections.evidence, recent)]);
    await purgeExpired(db, Date.now());

    expect(await listIds(`accounts/${userId}/evidence`)).toEqual(['old', 'recent']);
  });

  test('removes only expired receipts', async () => {
    const path = `accounts/${await createUser()}/receipts`;
    await db.doc(`${path}/expired`).set({ syncedAt: expiredAt });
    await db.doc(`${path}/recent`).set({ syncedAt: new Date() });
    await purgeExpired(db, Date.now());

    expect(await listIds(path)).toEqual(['recent']);
  });
});

test.each([
  ['active', async () => undefined],
  ['disabled', (userId: string) => auth.updateUser(userId, { disabled: true })],
  ['deleted', (userId: string) => auth.deleteUser(userId)],
])('a signed-out device learns that its account is %s', async (expectedStatus, changeUser) => {
  const userId = await createUser();
  await changeUser(userId);

  expect(await handleAccountStatus(adminServices, { userId })).toBe(expectedStatus);
});
