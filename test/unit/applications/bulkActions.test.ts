import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import {
  describeBulkMove,
  describeBulkProgress,
  planBulkMove,
} from '@/domain/applications/bulkActions';
import { buildTagWrite, createBulkTagSchema } from '@/domain/applications/bulkTags';
import { createApplication, getWrittenRecords } from './builders';

describe('a bulk move', () => {
  const applications = [
    createApplication({ id: 'saved' }),
    createApplication({ id: 'applied', status: 'applied' }),
    createApplication({ id: 'offer', status: 'offer' }),
    createApplication({ id: 'reopens', status: 'closed', previousStatus: 'applied' }),
    createApplication({ id: 'staysClosed', status: 'closed', previousStatus: 'offer' }),
  ];

  it('follows the rules of a single move, and counts what it leaves out', () => {
    const { movable, ...counts } = planBulkMove(applications, 'applied');
    expect(movable.map(({ id }) => id)).toEqual(['saved', 'offer', 'reopens']);
    expect(counts).toEqual({ backwardCount: 1, unchangedCount: 1, blockedCount: 1 });
  });

  it('never closes an application twice', () => {
    const { movable } = planBulkMove(applications, 'closed');
    expect(movable.map(({ id }) => id)).toEqual(['saved', 'applied', 'offer']);
  });
});

describe('bulk tagging', () => {
  const applications = [
    createApplication({ id: 'a', tags: ['Remote', 'old'] }),
    createApplication({ id: 'b' }),
    createApplication({ id: 'c', tags: ['remote'] }),
  ];

  it('adds and removes tags, and writes only the applications that change', () => {
    const { changeGroups } = buildTagWrite(applications, {
      addedTags: ['remote'],
      removedTags: ['OLD'],
    });
    expect(getWrittenRecords(changeGroups.flat(), 'applications')).toMatchObject([
      { id: 'a', tags: ['Remote'] },
      { id: 'b', tags: ['remote'] },
    ]);
  });

  it.each([
    ['', 'Enter a tag.'],
    ['1,2,3,4,5,6,7,8,9', 'Data Analyst at Northwind would have more than 10 tags.'],
  ])('refuses the tags "%s"', (addedTags, message) => {
    const { issues } = v.safeParse(createBulkTagSchema(applications), {
      addedTags,
      removedTags: [],
    });
    expect(v.flatten(issues).nested).toEqual({ addedTags: [message] });
  });
});

it.each([
  [{ savedCount: 19 }, 'Closed 19 applications.'],
  [
    { savedCount: 50, refusedCount: 1 },
    'Closed 50 applications. 1 application could not be changed.',
  ],
  [
    { savedCount: 50, waitingCount: 20 },
    'Closed 50 applications. Still to be saved: 20 applications. That finishes by itself when the connection allows.',
  ],
  [
    { waitingCount: 2, isMemoryOnly: true },
    'Still to be saved: 2 applications. Leave the app open until that is done.',
  ],
])('reports the progress %j', (counts, expected) => {
  const progress = {
    savedCount: 0,
    waitingCount: 0,
    refusedCount: 0,
    isMemoryOnly: false,
    ...counts,
  };
  expect(describeBulkProgress(progress, (count) => describeBulkMove(count, 'closed'))).toBe(
    expected,
  );
});
