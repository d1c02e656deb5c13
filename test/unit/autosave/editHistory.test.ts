import { EMPTY_HISTORY, recordEdit, redoEdit, undoEdit } from '@/domain/autosave/editHistory';
import { restoreTypedText } from '@/domain/autosave/restoreTypedText';
import { collections } from '@/domain/records/collections';
import { expect, test } from 'vitest';
import { CV } from '../sync/testTab';

const createValue = (name: string, headline = '') => ({ name, headline });

function typeTwice(pauseMs: number) {
  const first = recordEdit(
    EMPTY_HISTORY,
    { before: createValue(''), after: createValue('A'), field: 'name' },
    0,
  );
  return recordEdit(
    first,
    { before: createValue('A'), after: createValue('An'), field: 'name' },
    pauseMs,
  );
}

test('keystrokes without a pause are undone together', () => {
  expect(undoEdit(typeTwice(100), createValue('An'))[1]).toEqual(createValue(''));
});

test('a pause starts a new step', () => {
  expect(undoEdit(typeTwice(1000), createValue('An'))[1]).toEqual(createValue('A'));
});

test('undo keeps what another device changed since', () => {
  expect(undoEdit(typeTwice(100), createValue('An', 'Theirs'))[1]).toEqual(
    createValue('', 'Theirs'),
  );
});

test('redo reverses an undo', () => {
  expect(redoEdit(...undoEdit(typeTwice(100), createValue('An')))[1]).toEqual(createValue('An'));
});

test('a trailing space stays in the editor after the name is stored without it', () => {
  expect(
    restoreTypedText(collections.cvs, { ...CV, name: 'My ' }, { ...CV, name: 'My' }).name,
  ).toBe('My ');
});
