import { createLostRecordsReader, readLostRecords } from '@/domain/backup/lostRecords';
import { readBackup } from '@/domain/backup/readBackup';
import { createRecord } from '@/domain/records/changes';
import { expect, test, vi } from 'vitest';
import { getRecords } from '../tracker/importing';
import { BACKUP_JSON, FILE } from './sampleData';

const [KEPT_ANSWER, DELETED_ANSWER] = ['kept', 'deleted'].map((id) => ({
  id,
  question: 'Why us?',
  lines: [],
}));
const FORM = createRecord(FILE.application.id, { answers: [KEPT_ANSWER, DELETED_ANSWER] });
const { backup } = readBackup({ ...BACKUP_JSON, formAnswers: [FORM] });

/** Compares the download with an account that differs from it by `overrides`. */
function compareBackup(overrides) {
  const stored = { ...FILE, formAnswers: [FORM], ...overrides };
  return readLostRecords(backup, stored.application, async ({ name }) => stored[name]);
}

test('a deleted note comes back', async () => {
  expect(await compareBackup({ notes: FILE.notes.slice(1) })).toMatchObject({
    description: '1 note',
    changes: [{ action: 'insert', record: FILE.notes[0] }],
  });
});

test('an edited note is not written over', async () => {
  const notes = FILE.notes.map((note) => ({ ...note, text: 'Edited' }));
  expect(await compareBackup({ notes })).toBeUndefined();
});

test('a deleted sent copy comes back with its mark', async () => {
  const application = { ...FILE.application, sentCvId: undefined };
  const { changes } = await compareBackup({ application, sent: [] });

  expect(getRecords(changes, 'sent')).toEqual(FILE.sent);
  expect(getRecords(changes, 'applications')).toMatchObject([{ sentCvId: FILE.sent[0].id }]);
});

test('a deleted form answer comes back beside an edited one', async () => {
  const edited = { ...KEPT_ANSWER, question: 'Why now?' };
  const { changes } = await compareBackup({ formAnswers: [{ ...FORM, answers: [edited] }] });

  expect(getRecords(changes, 'formAnswers')[0].answers).toEqual([edited, DELETED_ANSWER]);
});

test('an application that has changed is not read again', async () => {
  const readRecords = vi.fn().mockResolvedValue([]);
  const readLostById = createLostRecordsReader(backup, readRecords);
  await readLostById([FILE.application]);
  readRecords.mockClear();

  const lostById = await readLostById([{ ...FILE.application, title: 'Renamed' }]);

  expect([...lostById.keys()]).toEqual([FILE.application.id]);
  expect(readRecords).not.toHaveBeenCalled();
});

test('an application is read again after a failed read', async () => {
  const readRecords = vi.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue([]);
  const readLostById = createLostRecordsReader(backup, readRecords);
  await expect(readLostById([FILE.application])).rejects.toThrow('offline');

  const lostById = await readLostById([FILE.application]);

  expect([...lostById.keys()]).toEqual([FILE.application.id]);
});
