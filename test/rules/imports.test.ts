import { doc, writeBatch } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { generateTrackerCsv } from '../../dev/bench/records/trackerFiles';
import { formatApplicationsCsv } from '../../src/domain/backup/applicationsCsv';
import { readBackup } from '../../src/domain/backup/readBackup';
import { buildRestoreChanges } from '../../src/domain/backup/restoreChanges';
import { planImport } from '../../src/domain/importing/career/preview/careerChanges';
import { createCareerPreview } from '../../src/domain/importing/career/preview/careerPreview';
import { readPastedCareer } from '../../src/domain/importing/career/readCareer';
import { buildRowChanges } from '../../src/domain/importing/tracker/rowChanges';
import { createDocumentWrites } from '../../src/domain/records/storedFormat';
import { CV_TEXT } from '../fixtures/cvFiles';
import { BACKUP_JSON, FILE } from '../unit/backup/sampleData';
import { previewSheet } from '../unit/tracker/importing';
import { getDocumentPath } from './collections';
import { addSyncFields, isAllowed, PEOPLE, setUpDatabase } from './database';

const { clientOf } = setUpDatabase('imports');

function buildCvChanges() {
  const emptyAccount = { evidence: [] };
  const preview = createCareerPreview(readPastedCareer(CV_TEXT), emptyAccount);
  return planImport(preview, emptyAccount, new Date(2027, 0, 7)).changes;
}

async function buildTrackerChanges(file, importTime = new Date(2027, 0, 7)) {
  const { rows } = await previewSheet(file);
  return rows.flatMap((row) => buildRowChanges(row, importTime));
}

function buildBackupChanges() {
  const emptyAccount = { evidence: [], applications: [], cvs: [] };
  return buildRestoreChanges(readBackup(BACKUP_JSON).backup, emptyAccount, []).flat();
}

/** Whether the rules let `person` write `changes` to the owner's account. */
function commitAs(person, changes) {
  const client = clientOf(person);
  const batch = writeBatch(client);
  for (const write of changes.flatMap((change) => createDocumentWrites(change, change.record, 1)))
    batch.set(doc(client, getDocumentPath(write, write.id)), addSyncFields(write.fields));
  return isAllowed(batch.commit());
}

describe.each([
  ['a spreadsheet', () => buildTrackerChanges(generateTrackerCsv(5))],
  ['the CSV download', () => buildTrackerChanges(formatApplicationsCsv([FILE]))],
  ['the JSON download', buildBackupChanges],
  ['a CV', buildCvChanges],
])('the documents imported from %s', (_source, buildChanges) => {
  test('are accepted from the owner', async () => {
    expect(await commitAs('owner', await buildChanges())).toBe(true);
  });

  test.each(PEOPLE.filter((person) => person !== 'owner'))(
    'are denied to the %s',
    async (person) => {
      expect(await commitAs(person, await buildChanges())).toBe(false);
    },
  );
});

test('a second import of a row cannot overwrite the first', async () => {
  const file = generateTrackerCsv(1);
  await commitAs('owner', await buildTrackerChanges(file));

  expect(await commitAs('owner', await buildTrackerChanges(file, new Date(2027, 0, 8)))).toBe(
    false,
  );
});
