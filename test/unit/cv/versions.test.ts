import { describe, expect, it } from 'vitest';
import { buildVersionChanges, listExpiredVersions, sortNewestFirst } from '@/domain/cv/versions';
import { cv } from '../../fixtures/smallCareer';

const MONDAY = '2027-01-04T12:00:00.000Z';
const TUESDAY = '2027-01-05T12:00:00.000Z';
const editedCv = { ...cv, headline: 'Edited' };

/** Applies each `[cv, reason, createdAt]` in turn, and returns the summaries that were written. */
function buildHistory(...requests) {
  const summaries = [];
  for (const [index, [record, reason, createdAt = MONDAY]] of requests.entries()) {
    const [, summaryChange] = buildVersionChanges(
      record,
      { id: `v${index}`, reason, createdAt },
      summaries,
    );
    if (summaryChange) summaries.push(summaryChange.record);
  }
  return summaries;
}
const listIds = (summaries) => summaries.map(({ id }) => id);

describe('a version', () => {
  it('holds the text, the headline and the settings', () => {
    const [{ path, record }] = buildVersionChanges(
      editedCv,
      { id: 'v', reason: 'export', createdAt: MONDAY },
      [],
    );
    expect([path, record]).toEqual([
      'cvs/cv/versions',
      { id: 'v', headline: 'Edited', settings: cv.settings, sections: cv.sections },
    ]);
  });

  it('is kept once for each day of editing', () => {
    expect(
      listIds(buildHistory([cv, 'edit'], [editedCv, 'edit'], [editedCv, 'edit', TUESDAY])),
    ).toEqual(['v0', 'v2']);
  });

  it('is not kept again for the same content, in any order of its keys', () => {
    const reordered = {
      ...cv,
      settings: Object.fromEntries(Object.entries(cv.settings).reverse()),
    };
    expect(listIds(buildHistory([cv, 'corrections'], [reordered, 'suggestions']))).toEqual(['v0']);
  });

  it('is the newest although the history had not loaded', () => {
    const stored = buildHistory([cv, 'edit'], [editedCv, 'restore']);
    const [added] = buildHistory([editedCv, 'export', TUESDAY]);
    expect(sortNewestFirst([...stored, added])[0]).toBe(added);
  });

  it('is the newest although its device’s clock is slow', () => {
    const history = buildHistory([cv, 'edit', TUESDAY], [editedCv, 'export', MONDAY]);
    expect(listIds(sortNewestFirst(history))).toEqual(['v1', 'v0']);
  });

  it('marks the first export of the same content', () => {
    expect(listIds(buildHistory([cv, 'edit'], [cv, 'export'], [cv, 'export']))).toEqual([
      'v0',
      'v1',
    ]);
  });
});

describe('the history drops', () => {
  const createSummaries = (count, kilobytes) =>
    Array.from({ length: count }, (_, index) => ({
      id: `v${index}`,
      sequence: index + 1,
      createdAt: TUESDAY,
      kilobytes,
    }));

  it('the versions before the latest 20', () => {
    expect(listIds(listExpiredVersions(createSummaries(22, 10)))).toEqual(['v1', 'v0']);
  });

  it('more of them when they pass 1 MB', () => {
    expect(listIds(listExpiredVersions(createSummaries(3, 400)))).toEqual(['v0']);
  });

  it('never the newest, even if its device’s clock is slow', () => {
    const summaries = [
      ...createSummaries(20, 10),
      { id: 'newest', sequence: 21, createdAt: MONDAY, kilobytes: 10 },
    ];
    expect(listIds(listExpiredVersions(summaries))).toEqual(['v0']);
  });
});
