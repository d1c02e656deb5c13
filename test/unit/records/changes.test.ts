import { expect, test } from 'vitest';
import {
  applyChanges,
  createRecord,
  insertRecord,
  patch,
  remove,
  revised,
  storedFields,
  upserted,
} from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';

const notes = collections.notes('application');
const note = createRecord('note', { text: 'First' });

test('a put adds the record', () => {
  expect(applyChanges([], [insertRecord(notes, note)])).toEqual([note]);
});

test('a late acknowledgement does not replace a higher revision', () => {
  const newerNote = revised(note, { text: 'Second' });
  expect(applyChanges([newerNote], [insertRecord(notes, note)])).toEqual([newerNote]);
});

test('a patch does not recreate a removed record', () => {
  const changes = [remove(notes, note.id), patch(notes, note.id, { text: 'Second' })];
  expect(applyChanges([note], changes)).toEqual([]);
});

test('an untouched record keeps its identity', () => {
  const [first] = applyChanges(
    [note],
    [insertRecord(notes, createRecord('other', { text: 'Other' }))],
  );
  expect(first).toBe(note);
});

test('stored fields omit the id and undefined values', () => {
  const record = { id: 'note', text: 'First', extra: undefined };
  expect(storedFields(record)).toStrictEqual({ text: 'First' });
});

test('an upsert of an existing record increments its revision and keeps createdAt', () => {
  expect(upserted(note, note.id, { text: 'Second' })).toMatchObject({
    text: 'Second',
    revision: 2,
    createdAt: note.createdAt,
  });
});
