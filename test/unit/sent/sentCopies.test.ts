import { createCvSnapshot } from '@/domain/documents/snapshots';
import { parseBody } from '@/domain/lines/lineText';
import { findDifferences } from '@/domain/sent/differences';
import {
  assumeLatestCopies,
  buildCopyDeletion,
  buildMarkSentChanges,
} from '@/domain/sent/markSent';
import { buildExportChanges } from '@/domain/sent/recordExport';
import { sentCopySchema } from '@/types/snapshot.types';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import {
  buildCvSnapshot,
  createJob,
  buildLetterSnapshot,
  createSection,
} from '../documents/snapshots';

const summary = createSection('Summary', 'Careful analyst', { key: 'summary' });
const work = { ...createJob('Analyst', ['Cut costs by 10%']), key: 'work' };
const first = buildCvSnapshot([summary, work]);
const second = buildCvSnapshot([summary, { ...work, lines: parseBody('', '• Cut costs by 12%') }]);
const createCopy = (day: number, snapshot) => ({
  id: `day${day}`,
  exportedAt: `2027-03-0${day}T09:00:00.000Z`,
  snapshot,
});
const buildChanges = (snapshot, copies) =>
  buildExportChanges({ ...createCopy(9, snapshot), application: { id: 'a', copies } });

describe('an export', () => {
  it('dates a CV that has no application, and freezes nothing', () => {
    expect(buildExportChanges({ ...createCopy(1, first), cv: { id: 'cv' } })).toMatchObject([
      { path: 'cvs', record: { lastExportedAt: '2027-03-01T09:00:00.000Z' } },
    ]);
  });

  it('freezes what was printed, without hidden sections or the rest of the profile', () => {
    const cv = { ...first, sections: [summary, { ...work, hidden: true }] };
    const [change] = buildChanges(
      createCvSnapshot(cv, { name: 'Ada', links: [], summary: 'Unused' }),
      [],
    );

    expect(change.path).toBe('applications/a/sent');
    expect(v.is(sentCopySchema, change.record)).toBe(true);
    expect(JSON.stringify(change.record)).not.toMatch(/Cut costs|Unused/);
  });

  it('adds no copy when the file is the same as the latest of its kind', () => {
    const respaced = buildCvSnapshot([
      { ...summary, lines: parseBody('', 'Careful  analyst \n') },
      work,
      createSection('Empty', ''),
    ]);
    expect(
      buildChanges(respaced, [createCopy(1, first), createCopy(2, buildLetterSnapshot('Hello'))]),
    ).toEqual([]);
  });

  it.each([
    ['wording', second],
    ['design', { ...first, settings: { ...first.settings, design: 'modern' } }],
    ['paper', { ...first, settings: { ...first.settings, paper: 'letter' } }],
    ['contact details', { ...first, letterhead: { ...first.letterhead, phone: '0113 496 0000' } }],
  ])('adds a copy after a change of %s', (_, changed) => {
    expect(buildChanges(changed, [createCopy(1, first)])).toHaveLength(1);
  });

  it('adds a copy on going back to older wording, so that the latest is what was exported last', () => {
    expect(buildChanges(first, [createCopy(2, second), createCopy(1, first)])).toHaveLength(1);
  });
});

describe('which copy was sent', () => {
  const application = { id: 'a', sentCvId: 'day2', sentLetterId: 'day3' };

  it('is at first the latest of each kind', () => {
    const copies = [
      createCopy(2, second),
      createCopy(3, buildLetterSnapshot('Hello')),
      createCopy(1, first),
    ];
    expect(assumeLatestCopies(application, copies)).toMatchObject({
      sentCvId: 'day2',
      sentLetterId: 'day3',
    });
  });

  it('can be corrected for the CV alone', () => {
    expect(buildMarkSentChanges(application, createCopy(1, first), true)).toMatchObject([
      { record: { sentCvId: 'day1', sentLetterId: 'day3' } },
    ]);
  });

  it('is cleared by deleting that copy, and by no other', () => {
    expect(buildCopyDeletion(application, createCopy(2, second))).toMatchObject([
      { record: { sentCvId: undefined } },
      { action: 'delete' },
    ]);
    expect(buildCopyDeletion(application, createCopy(1, first))).toMatchObject([
      { action: 'delete' },
    ]);
  });
});

describe('how today’s document differs', () => {
  const getDifferenceLabels = (current) =>
    findDifferences(first, current).map(({ label }) => label);

  it('finds nothing when only spaces or empty sections changed', () => {
    expect(
      getDifferenceLabels(
        buildCvSnapshot([
          { ...summary, lines: parseBody('', ' Careful analyst\n') },
          work,
          createSection('Empty', ''),
        ]),
      ),
    ).toEqual([]);
  });

  it('gives the wording then and now', () => {
    expect(findDifferences(first, second)).toMatchObject([
      {
        label: 'Analyst, Northwind',
        before: expect.stringContaining('10%'),
        after: expect.stringContaining('12%'),
      },
    ]);
  });

  it('tells a removed section from an added one, and calls neither a new order', () => {
    expect(
      findDifferences(first, buildCvSnapshot([work, createSection('Awards', 'Prize')])),
    ).toMatchObject([
      { label: 'Summary', after: '' },
      { label: 'Awards', before: '' },
    ]);
  });

  it('notices dates, order, design and contact details', () => {
    const redated = { ...work, entry: { ...work.entry, endDate: '2024' } };
    const letterhead = { name: 'Ada Cole', links: [] };
    expect(
      getDifferenceLabels(
        buildCvSnapshot([redated, summary], { settings: { design: 'compact' }, letterhead }),
      ),
    ).toEqual([
      'Name and contact details',
      'Analyst, Northwind',
      'Design and paper',
      'Order of sections',
    ]);
  });

  describe('in the letterhead', () => {
    const letterhead = {
      name: 'Ada Reid',
      headline: 'Analyst',
      phone: '0113 496 0000',
      links: ['https://example.org/ada'],
    };
    const compareLetterhead = (fields) =>
      findDifferences(
        { ...first, letterhead },
        { ...first, letterhead: { ...letterhead, ...fields } },
      );

    it('lists a changed headline by itself', () => {
      expect(compareLetterhead({ headline: 'Data Analyst' })).toMatchObject([
        { label: 'Headline', before: 'Analyst', after: 'Data Analyst' },
      ]);
    });

    it('lists only the contact details that changed', () => {
      expect(compareLetterhead({ phone: '0113 496 0001', links: [] })).toMatchObject([
        {
          label: 'Name and contact details',
          before: '0113 496 0000\nhttps://example.org/ada',
          after: '0113 496 0001',
        },
      ]);
    });

    it('does not count spaces or an empty field', () => {
      expect(compareLetterhead({ name: 'Ada  Reid ', location: '' })).toEqual([]);
    });
  });

  it('lists only the settings that changed', () => {
    const settings = { ...first.settings, design: 'compact', margins: -1 };
    expect(findDifferences(first, { ...first, settings })).toMatchObject([
      { before: 'Design: Classic\nMargins: Normal', after: 'Design: Compact\nMargins: Narrow' },
    ]);
  });

  it('lists only sections in a change of order', () => {
    expect(findDifferences(first, buildCvSnapshot([work, summary]))).toMatchObject([
      { label: 'Order of sections', after: 'Analyst, Northwind\nSummary' },
    ]);
  });

  it('omits an unchanged heading from the compared text', () => {
    expect(
      findDifferences(
        first,
        buildCvSnapshot([{ ...summary, lines: parseBody('', 'Bold analyst') }, work]),
      ),
    ).toMatchObject([{ before: 'Careful analyst', after: 'Bold analyst' }]);
  });

  it('reports a renamed section as one difference', () => {
    expect(
      findDifferences(first, buildCvSnapshot([{ ...summary, heading: 'Profile' }, work])),
    ).toMatchObject([{ before: 'Summary\nCareful analyst', after: 'Profile\nCareful analyst' }]);
  });

  it('does not count a letter’s date', () => {
    expect(
      findDifferences(
        buildLetterSnapshot('Hello'),
        buildLetterSnapshot('Hello', { date: '2027-04-01' }),
      ),
    ).toEqual([]);
  });
});
