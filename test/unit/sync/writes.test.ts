import { createRecord, deleteRecord, insertRecord, updateRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createFirestoreError, type FakeServer } from '../../support/fakeServer';
import {
  advanceTime,
  APPLICATION,
  createServer,
  CV,
  insertNote,
  NOTES,
  TestTab,
  useFakeClock,
} from './testTab';

useFakeClock();

let server: FakeServer;
let tab: TestTab;

beforeEach(async () => {
  server = createServer();
  tab = await new TestTab(server).open();
});

const updateApplication = (fields: object) => [
  updateRecord(collections.applications, APPLICATION, fields),
];
const getRefusalReasons = () => tab.unsavedWrites.map(({ refusal }) => refusal?.reason);

/** Saves `changes` on a stalled link, has another device write `otherChanges`, and reconnects. */
async function saveConcurrently(changes, otherChanges) {
  tab.link.setFault('stall');
  await tab.engine.writer.saveChanges(changes);
  server.seedRecords(otherChanges);
  await advanceTime();
  tab.link.setFault(undefined);
  await advanceTime();
}

describe.each(['refuse', 'stall', 'dropAcknowledgement'] as const)(
  'under the fault "%s"',
  (fault) => {
    test('a waiting write is applied once after a restart, with no screen open', async () => {
      tab.link.setFault(fault);
      await tab.engine.writer.saveChanges([insertNote('note')]);
      await advanceTime();
      tab.kill();
      tab.link.setFault(undefined);
      await tab.open([]);
      await advanceTime();

      expect(server.listDocuments(NOTES.path)).toMatchObject([
        { fields: { text: 'note', revision: 1 } },
      ]);
      expect(tab.unsavedWrites).toEqual([]);
    });

    test('the app is offline within 10 s of a save', async () => {
      tab.link.setFault(fault);
      await tab.engine.writer.saveChanges([insertNote('note')]);
      await advanceTime(10_000);

      expect(tab.engine.connection.isOffline).toBe(true);
    });
  },
);

test('a write whose acknowledgement was lost does not bring back what was deleted since', async () => {
  tab.link.setFault('dropAcknowledgement');
  await tab.engine.writer.saveChanges([insertNote('note')]);
  await advanceTime();
  server.seedRecords([deleteRecord(NOTES, server.listRecords(NOTES)[0])]);
  tab.link.setFault(undefined);
  await advanceTime();

  expect(server.listRecords(NOTES)).toEqual([]);
});

test('the records show a waiting write', async () => {
  tab.link.setFault('stall');
  await tab.engine.writer.saveChanges([insertNote('note')]);

  expect(tab.getRecords(NOTES)).toMatchObject([{ id: 'note' }]);
});

test('a write that is denied while its form waits changes nothing on the device', async () => {
  const usage = { id: '2027-01-01', periodStart: '2027-01-01', runs: 0 };
  const saving = tab.engine.writer.saveChanges(
    [{ action: 'insert', path: 'usage', id: usage.id, record: usage }],
    { timeoutMs: 4000 },
  );
  await advanceTime();

  expect(await saving).toEqual({ status: 'refused', refusal: { reason: 'denied' } });
  expect(tab.unsavedWrites).toEqual([]);
});

describe('when the record has changed on another device', () => {
  test('edits to different fields are both kept', async () => {
    await saveConcurrently(
      updateApplication({ location: 'Leeds' }),
      updateApplication({ salaryNote: '£40k' }),
    );

    expect(server.listRecords(collections.applications)).toMatchObject([
      { location: 'Leeds', salaryNote: '£40k' },
    ]);
  });

  test('an edit to the same field is held with both versions', async () => {
    await saveConcurrently(
      updateApplication({ location: 'Leeds' }),
      updateApplication({ location: 'York' }),
    );

    expect(tab.unsavedWrites).toMatchObject([
      { refusal: { conflicts: [{ mine: 'Leeds', theirs: 'York' }] } },
    ]);
  });

  test('a held write survives a restart', async () => {
    await saveConcurrently(
      updateApplication({ location: 'Leeds' }),
      updateApplication({ location: 'York' }),
    );
    await tab.restart();

    expect(getRefusalReasons()).toEqual(['conflict']);
  });

  test('a delete is refused', async () => {
    await saveConcurrently(
      [deleteRecord(collections.applications, APPLICATION)],
      updateApplication({ location: 'York' }),
    );

    expect(getRefusalReasons()).toEqual(['changedSince']);
  });

  test('a record in a newer format is not overwritten', async () => {
    const fields = { schemaVersion: 3, revision: 2, role: {} };
    server.storeDocuments([{ path: 'applications', id: 'role', fields }]);
    await saveConcurrently(updateApplication({ location: 'Leeds' }), []);

    expect(getRefusalReasons()).toEqual(['unreadable']);
    expect(server.listDocuments('applications')).toMatchObject([{ fields }]);
  });
});

describe('when the record was deleted on another device', () => {
  const deletion = [deleteRecord(collections.applications, APPLICATION)];

  test('an edit is held', async () => {
    await saveConcurrently(updateApplication({ location: 'Leeds' }), deletion);

    expect(getRefusalReasons()).toEqual(['deleted']);
  });

  test('a new note under it is held', async () => {
    await saveConcurrently([insertNote('note')], deletion);

    expect(getRefusalReasons()).toEqual(['parentDeleted']);
  });

  test('a fit answer for it is held', async () => {
    await saveConcurrently(
      [insertRecord(collections.fitAnswers, createRecord('role', { answers: [] }))],
      deletion,
    );

    expect(getRefusalReasons()).toEqual(['parentDeleted']);
  });

  test('a record that the app wrote unasked is dropped', async () => {
    const assessment = { id: 'assessment', createdAt: CV.createdAt, rows: [] };
    await saveConcurrently([insertRecord(collections.assessments('role'), assessment)], deletion);

    expect(tab.engine.queue.entries).toEqual([]);
  });

  test('an update without writing is dropped, and the rest of its write is saved', async () => {
    const exportDate = updateRecord(collections.cvs, CV, { lastExportedAt: CV.createdAt });
    await saveConcurrently([exportDate, insertNote('note')], [deleteRecord(collections.cvs, CV)]);

    expect([server.listRecords(collections.cvs), server.listRecords(NOTES)]).toMatchObject([
      [],
      [{ id: 'note' }],
    ]);
  });
});

test('a tombstone holds none of the record’s content', async () => {
  await tab.engine.writer.saveChanges([deleteRecord(collections.cvs, CV)]);
  await advanceTime();

  const tombstone = { deleted: true, revision: 2, schemaVersion: 2 };
  expect(['cvs', 'cvSummaries'].map((path) => server.listDocuments(path)[0].fields)).toEqual([
    tombstone,
    tombstone,
  ]);
});

test('Undo after a delete brings the record back', async () => {
  const changes = [deleteRecord(collections.cvs, CV)];
  await tab.engine.writer.saveChanges(changes);
  tab.engine.writer.undoChanges(changes);
  await advanceTime();

  expect(server.listRecords(collections.cvs)).toEqual([CV]);
});

test('a write that is too large for a row leaves the offline cache alone', async () => {
  await advanceTime();
  const expectedKeys = [...tab.storage.rows.keys()];
  tab.link.setFault('stall');
  await tab.engine.writer.saveChanges([insertNote('note', 'x'.repeat(2_000_000))]);

  expect([...tab.storage.rows.keys()]).toEqual(expectedKeys);
});

test('a save learns that another tab had it refused', async () => {
  await new TestTab(server, tab.storage).open();
  tab.link.setFault('refuse');
  const { outcome } = await tab.engine.writer.saveChanges(updateApplication({ location: 'Leeds' }));
  server.seedRecords(updateApplication({ location: 'York' }));
  await advanceTime();

  expect(await outcome).toMatchObject({ refusal: { reason: 'conflict' } });
});

describe('when the server answers reads and fails every commit', () => {
  beforeEach(async () => {
    vi.spyOn(server, 'storeDocuments').mockImplementation(() => {
      throw createFirestoreError('resource-exhausted');
    });
    await tab.engine.writer.saveChanges([insertNote('note')]);
    await advanceTime(60_000);
  });

  test('the write is reported as waiting', () => {
    expect(tab.unsavedWrites).toMatchObject([{ isOverdue: true }]);
  });

  test('the attempts back off', () => {
    expect(server.storeDocuments).toHaveBeenCalledTimes(6);
  });
});

test('a write that was applied despite an error is confirmed without a second upload', async () => {
  const database = server.createDatabase();
  const commitWrites = vi.fn(async (writes) => {
    await database.commitWrites(writes);
    throw createFirestoreError('internal');
  });
  vi.spyOn(server, 'createDatabase').mockReturnValue({ ...database, commitWrites });
  await tab.restart([]);
  await tab.engine.writer.saveChanges([insertNote('note')]);
  await advanceTime();

  expect(tab.unsavedWrites).toEqual([]);
  expect(commitWrites).toHaveBeenCalledOnce();
});

describe('when the device’s storage is full', () => {
  test('the offline cache makes room for a waiting write', async () => {
    await advanceTime();
    tab.storage.quotaBytes = tab.storage.getUsedBytes();
    tab.link.setFault('stall');

    expect(await tab.engine.writer.saveChanges([insertNote('note')])).toMatchObject({
      isMemoryOnly: false,
    });
  });

  test('a write that still does not fit is not reported as kept', async () => {
    tab.storage.quotaBytes = 0;
    tab.link.setFault('stall');

    expect(await tab.engine.writer.saveChanges([insertNote('note')])).toMatchObject({
      isMemoryOnly: true,
    });
  });
});
