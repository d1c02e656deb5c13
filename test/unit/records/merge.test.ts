import { mergeFormFields } from '@/domain/records/formDraft';
import { mergeWithAnswers } from '@/domain/records/merge';
import { describe, expect, test } from 'vitest';

const createList = (...texts: string[]) => ({
  lines: texts.map((text) => ({ id: text[0], text })),
});

describe('lists of items with ids', () => {
  const base = createList('a', 'b', 'c');

  test.each([
    ['edits to different items', ['a1', 'b', 'c'], ['a', 'b', 'c2'], ['a1', 'b', 'c2']],
    [
      'additions on both sides',
      ['a', 'x', 'b', 'c'],
      ['a', 'b', 'c', 'y'],
      ['a', 'x', 'b', 'c', 'y'],
    ],
    ['a removal and an edit elsewhere', ['a', 'c'], ['a1', 'b', 'c'], ['a1', 'c']],
    ['a move and an edit', ['c', 'a', 'b'], ['a', 'b', 'c2'], ['c2', 'a', 'b']],
  ])('%s are both kept', (_name, mine, theirs, expected) => {
    expect(
      mergeWithAnswers({ base, mine: createList(...mine), theirs: createList(...theirs) }),
    ).toEqual({
      merged: createList(...expected),
      conflicts: [],
    });
  });

  test('an edit to an item that the other side removed is a conflict', () => {
    const { conflicts } = mergeWithAnswers({
      base,
      mine: createList('a1', 'b', 'c'),
      theirs: createList('b', 'c'),
    });

    expect(conflicts).toMatchObject([{ mine: { text: 'a1' }, theirs: undefined }]);
  });

  test('a line never takes its text from one side and its evidence from the other', () => {
    const createLineRecord = (text: string, sourceText: string) => ({
      lines: [{ id: 'a', text, sources: [{ text: sourceText }] }],
    });
    const mine = createLineRecord('Led five', 'Led 5');

    expect(
      mergeWithAnswers({
        base: createLineRecord('Led 5', 'Led 5'),
        mine,
        theirs: createLineRecord('Led 8', 'Led 8'),
      }).merged,
    ).toEqual(mine);
  });
});

describe('an answer to a conflict', () => {
  const versions = { base: { title: 'a' }, mine: { title: 'b' }, theirs: { title: 'c' } };
  const answers = [{ conflict: mergeWithAnswers(versions).conflicts[0], side: 'theirs' as const }];

  test('selects that side', () => {
    expect(mergeWithAnswers(versions, answers)).toEqual({ merged: { title: 'c' }, conflicts: [] });
  });

  test('does not hold for a version that the user has not seen', () => {
    expect(
      mergeWithAnswers({ ...versions, theirs: { title: 'd' } }, answers).conflicts,
    ).toHaveLength(1);
  });
});

test('the fields of a group come from one side', () => {
  const versions = {
    base: { status: 'saved' },
    mine: { status: 'offer' },
    theirs: { status: 'closed', outcome: 'rejected' },
  };

  expect(mergeWithAnswers(versions, [], { fieldGroups: [['status', 'outcome']] }).merged).toEqual({
    status: 'offer',
  });
});

test('a form follows the stored record in the fields that the user left alone', () => {
  const merges = mergeFormFields(
    { title: 'Mine', place: 'Old' },
    { title: 'Old', place: 'Old' },
    { title: 'Theirs', place: 'New' },
  );

  expect(merges).toMatchObject([
    { value: 'Mine', conflict: { label: 'Title', theirs: 'Theirs' } },
    { value: 'New', conflict: undefined },
  ]);
});
