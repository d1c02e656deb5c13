import { formatBackup } from '@/domain/backup/backup';
import { parseExportedDocuments } from '@/domain/backup/exportPage';
import { readBackup } from '@/domain/backup/readBackup';
import { buildRestoreChanges } from '@/domain/backup/restoreChanges';
import { getCollectionAt } from '@/domain/records/collections';
import { parseDocument } from '@/domain/records/storedFormat';
import { expect, test } from 'vitest';
import { FORMAT_1_DOCUMENTS, readFormat1File } from '../../fixtures/format1Account';

const FORMAT_1_DOWNLOAD = readFormat1File('download.json');
const EMPTY_ACCOUNT = { evidence: [], applications: [], cvs: [] };

const parseStoredDocument = (document) => parseDocument(getCollectionAt(document.path), document);

test('every format 1 document is read as a record', () => {
  expect(FORMAT_1_DOCUMENTS.filter((document) => !parseStoredDocument(document).record)).toEqual(
    [],
  );
});

test.each([
  ['format 1', () => FORMAT_1_DOWNLOAD],
  ['format 2', () => formatBackup(parseExportedDocuments(FORMAT_1_DOCUMENTS), { exportedAt: '' })],
])('a %s download restores every record that the user wrote', (_format, getDownload) => {
  const expected = FORMAT_1_DOCUMENTS.filter(
    ({ path }) => getCollectionAt(path).writer === 'owner',
  ).map((document) => [`${document.path}/${document.id}`, parseStoredDocument(document).record]);

  const changes = buildRestoreChanges(
    readBackup(JSON.parse(getDownload())).backup,
    EMPTY_ACCOUNT,
    [],
  ).flat();

  expect(
    Object.fromEntries(changes.map(({ path, id, record }) => [`${path}/${id}`, record])),
  ).toEqual(Object.fromEntries(expected));
});

test('a restore says what it leaves out', () => {
  expect(readBackup(JSON.parse(FORMAT_1_DOWNLOAD)).omissions).toMatch(
    /your plan.* 2 AI runs .* AI hints\.$/,
  );
});

test('a download holds an unreadable document as it is stored', () => {
  const document = { path: 'evidence', id: 'newer', fields: { schemaVersion: 3, words: 'Kept' } };

  expect(
    JSON.parse(formatBackup(parseExportedDocuments([document]), { exportedAt: '' })).unreadable,
  ).toEqual([document]);
});
