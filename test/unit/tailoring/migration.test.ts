import { describe, expect, it } from 'vitest';
import { isNameList } from '@/domain/cv/body';
import { parseBody } from '@/domain/lines/lineText';
import { collections } from '@/domain/records/collections';
import { parseDocument } from '@/domain/records/storedFormat';
import { getRunProgress } from '@/domain/tailoring/runProgress';
import { describeLeftOut } from '@/domain/tailoring/wording';
import { ACCEPT, createSession, KEEP } from './reviewSession';

const migrateRecord = (collection, fields) =>
  parseDocument(collection, { id: 'one', fields }).record;

describe('a format 1 run', () => {
  const fields = { cvId: 'cv', mode: 'light', createdAt: '2027-01-09T03:31:40.836Z' };

  it.each(['pending', 'ready', 'reviewed', 'failed'])(
    'is a tailor run in the state %s',
    (state) => {
      expect(migrateRecord(collections.tailorRuns, { ...fields, state })).toEqual({
        ...fields,
        id: 'one',
        job: 'tailor',
        state,
      });
    },
  );

  it('can be retried', () => {
    const runs = [
      migrateRecord(collections.tailorRuns, { ...fields, state: 'failed', failure: 'timeout' }),
    ];
    expect(getRunProgress({ runs, allRuns: runs }).request).toEqual({
      action: 'tailor',
      runId: 'one',
      cvId: 'cv',
      mode: 'light',
    });
  });

  it('still says what it left out', () => {
    const leftOut = [{ sectionKey: 'job', reasons: ['qualification'] }];
    const run = migrateRecord(collections.tailorRuns, { ...fields, state: 'ready', leftOut });
    expect(run.leftOut.map(describeLeftOut)).toEqual([
      'the AI wrote a qualification that is not in your evidence',
    ]);
  });
});

describe('a format 1 suggestion', () => {
  const JOB = {
    original: '• Trained 9 new starters\n• Wrote reports',
    suggested: '• Wrote Tableau reports\n• Coached 9 new starters',
  };
  const NAMES = { original: 'Excel, SQL, dbt', suggested: 'SQL, dbt, Excel' };

  function startLegacyReview(key, kind, body, fields) {
    const section = { key, kind, lines: parseBody(key, body, isNameList(kind)) };
    const stored = { sectionKey: key, flags: [], decision: 'undecided', ...fields };
    return createSession(section, migrateRecord(collections.suggestions('run'), stored));
  }

  const CASES = [
    ['job', 'job', JOB],
    ['skills', 'skills', NAMES],
    ['added-by-hand', 'tools', NAMES],
  ];

  it.each(CASES)('for the section %s can be accepted', (key, kind, texts) => {
    const session = startLegacyReview(key, kind, texts.original, texts);
    session.decide(ACCEPT);
    expect(session.getBody()).toBe(texts.suggested);
  });

  it.each(CASES)('for the section %s can be reversed after it was accepted', (key, kind, texts) => {
    const session = startLegacyReview(key, kind, texts.suggested, {
      ...texts,
      decision: 'accepted',
    });
    session.decide(KEEP);
    expect(session.getBody()).toBe(texts.original);
  });

  it('keeps a flag at its words', () => {
    const flags = [{ kind: 'skill', text: 'Tableau', start: 8, end: 15 }];
    const { suggestion } = startLegacyReview('job', 'job', JOB.original, { ...JOB, flags });
    expect(suggestion.edits[0].findings).toEqual([{ ...flags[0], start: 6, end: 13 }]);
  });

  it('does not bring back a figure that was corrected since', () => {
    const session = startLegacyReview('job', 'job', JOB.original.replace('9', '4'), JOB);
    session.decide(ACCEPT);
    expect(session.getBody()).toBe('• Wrote Tableau reports\n• Trained 4 new starters');
  });
});
