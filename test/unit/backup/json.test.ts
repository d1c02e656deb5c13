import fc from 'fast-check';
import { expect, test } from 'vitest';
import { backupJson, isBackup } from '@/domain/backup/backup';
import { buildBackupItems } from '@/domain/backup/backupItems';
import { readBackup } from '@/domain/backup/readBackup';
import { restoreChanges } from '@/domain/backup/restoreChanges';
import { recordsIn } from '../tracker/importing';
import { DATA, FILE } from './sampleData';

const NOTHING = { evidence: [], applications: [], cvs: [] };
const EVERYTHING = { ...DATA, applications: [FILE.application] };
const download = () => JSON.parse(backupJson(DATA, '2027-01-07T10:00:00.000Z'));
const asNew = (records) => records.map((record) => ({ ...record, revision: 1 }));

function restore(held, isTicked = ({ novelty }) => novelty === 'new') {
  const { backup } = readBackup(download());
  const items = buildBackupItems(backup, held);
  const ticked = new Set(items.filter(isTicked).map(({ key }) => key));
  const groups = restoreChanges(backup, held, ticked);
  return { items, groups, changes: groups.flat() };
}

test('a download is told from other JSON', () => {
  expect([download(), { basics: {} }, [], null].map(isBackup)).toEqual([true, false, false, false]);
});

test('all that the user wrote comes back, and nothing that the server did', () => {
  const { changes } = restore(NOTHING);
  const expected = {
    profile: asNew([DATA.profile]),
    evidence: asNew(DATA.evidence),
    cvs: asNew(DATA.cvs),
    applications: asNew([FILE.application]),
    posting: asNew(FILE.posting),
    notes: asNew(FILE.notes),
    letter: asNew(FILE.letter),
    events: FILE.events,
    assessments: FILE.assessments,
    sent: FILE.sent,
  };
  for (const [name, records] of Object.entries(expected))
    expect(recordsIn(changes, name), name).toEqual(records);
  expect(changes).toHaveLength(Object.values(expected).flat().length);
});

test('what is already there is never written over', () => {
  const { items, changes } = restore(EVERYTHING, ({ part }) => part !== 'profile');
  expect(new Set(items.map(({ novelty }) => novelty))).toEqual(new Set(['present']));
  expect(changes).toEqual([]);
});

test('a different profile is replaced only when it is ticked', () => {
  const held = {
    ...EVERYTHING,
    profile: { ...DATA.profile, revision: 9, updatedAt: '2027-01-01T00:00:00.000Z' },
  };
  expect(restore(held).changes).toEqual([]);
  expect(recordsIn(restore(held, () => true).changes, 'profile')).toEqual([
    { ...DATA.profile, revision: 10 },
  ]);
});

test('a job that was typed in again takes the achievements and CV sections of its twin', () => {
  const { changes } = restore({ ...NOTHING, evidence: [{ ...DATA.evidence[0], id: 'twin' }] });
  expect(recordsIn(changes, 'evidence')).toMatchObject([{ id: 'win', experienceId: 'twin' }]);
  expect(recordsIn(changes, 'cvs')[0].sections[0].lines[0].sources).toMatchObject([
    { evidenceId: 'twin' },
  ]);
});

test.each([
  ['cvs/cv', 'applications', 'cvId'],
  ['applications/role', 'cvs', 'applicationId'],
  ['evidence/job', 'evidence', 'experienceId'],
])('leaving out %s leaves no link to it', (unticked, collection, link) => {
  const { changes } = restore(NOTHING, ({ key }) => key !== unticked);
  expect(recordsIn(changes, collection).map((record) => record[link])).toEqual([undefined]);
});

test.each([
  [
    'application',
    { applications: [], cvs: [{ ...DATA.cvs[0], applicationId: undefined }] },
    [1, 8],
  ],
  ['CV', { cvs: [], applications: [{ ...FILE.application, cvId: undefined }] }, [8, 1]],
])('a deleted %s is linked again, in one write', (_name, after, [ofApplication, ofCv]) => {
  const { groups, changes } = restore({ ...EVERYTHING, ...after });
  expect(groups).toHaveLength(1);
  expect(recordsIn(changes, 'applications')).toMatchObject([
    { cvId: 'cv', revision: ofApplication },
  ]);
  expect(recordsIn(changes, 'cvs')).toMatchObject([{ applicationId: 'role', revision: ofCv }]);
});

test('a damaged record is named, and the rest come in', () => {
  const json = download();
  json.evidence[0].startDate = 'soon';
  json.applications[0].notes[0] = null;
  json.applications.push(7);
  const { backup, problems } = readBackup(json);
  expect(problems).toEqual([
    'Evidence item 1 was left out: its “startDate” is missing or damaged.',
    expect.stringMatching(/^A note of .* was left out: it is damaged\.$/),
    'Application 2 was left out: it is damaged.',
  ]);
  expect(backup).toMatchObject({
    evidence: [{ id: 'win' }],
    applications: [{ notes: [{ id: 'two' }] }],
  });
});

test.each([
  [{ version: 2, evidence: 'reshaped' }, /newer version/],
  [{ applications: 'none' }, /is damaged/],
])('a download with %j is refused', (fields, message) => {
  expect(() => readBackup({ ...download(), ...fields })).toThrow(message);
});

test('no JSON in a record’s place fails the file', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), (records) => {
      const { problems } = readBackup({
        ...download(),
        evidence: records,
        applications: records,
        cvs: records,
      });
      expect(problems).toHaveLength(3 * records.length);
    }),
    { seed: 2027 },
  );
});
