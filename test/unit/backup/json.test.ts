import { isBackup } from '@/domain/backup/backup';
import { buildBackupItems } from '@/domain/backup/backupItems';
import { readBackup } from '@/domain/backup/readBackup';
import {
  buildRestoreChanges,
  listCvIdsToRelink,
  selectRestoredRecords,
} from '@/domain/backup/restoreChanges';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRecords } from '../tracker/importing';
import { BACKUP_JSON, DATA, FILE } from './sampleData';

const NOTHING = { evidence: [], applications: [], cvs: [] };
const EVERYTHING = { ...DATA, applications: [FILE.application] };
const cloneBackup = () => structuredClone(BACKUP_JSON);

function restoreBackup(storedRecords, isTicked = ({ novelty }) => novelty === 'new') {
  const { backup } = readBackup(cloneBackup());
  const items = buildBackupItems(backup, storedRecords);
  const ticked = new Set(items.filter(isTicked).map(({ key }) => key));
  const restored = selectRestoredRecords(backup, storedRecords, ticked);
  const relinkedIds = listCvIdsToRelink(restored, storedRecords);
  const groups = buildRestoreChanges(
    restored,
    storedRecords,
    storedRecords.cvs.filter(({ id }) => relinkedIds.includes(id)),
  );
  return { items, groups, changes: groups.flat() };
}

test('a download is told from other JSON', () => {
  expect([cloneBackup(), { basics: {} }, [], null].map(isBackup)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('all that the user wrote comes back, and nothing that the server did', () => {
  const { changes } = restoreBackup(NOTHING);
  const expected = {
    profile: [DATA.profile],
    evidence: DATA.evidence,
    cvs: DATA.cvs,
    applications: [FILE.application],
    posting: FILE.posting,
    notes: FILE.notes,
    letter: FILE.letter,
    events: FILE.events,
    assessments: FILE.assessments,
    sent: FILE.sent,
  };
  for (const [name, records] of Object.entries(expected))
    expect(getRecords(changes, name), name).toEqual(records);
  expect(changes).toHaveLength(Object.values(expected).flat().length);
});

test('what is already there is never written over', () => {
  const { items, changes } = restoreBackup(EVERYTHING, ({ part }) => part !== 'profile');
  expect(new Set(items.map(({ novelty }) => novelty))).toEqual(new Set(['present']));
  expect(changes).toEqual([]);
});

test('a different profile is replaced only when it is ticked', () => {
  const storedRecords = {
    ...EVERYTHING,
    profile: { ...DATA.profile, updatedAt: '2027-01-01T00:00:00.000Z' },
  };
  expect(restoreBackup(storedRecords).changes).toEqual([]);
  expect(getRecords(restoreBackup(storedRecords, () => true).changes, 'profile')).toEqual([
    DATA.profile,
  ]);
});

test('a job that was typed in again takes the achievements and CV sections of its twin', () => {
  const { changes } = restoreBackup({
    ...NOTHING,
    evidence: [{ ...DATA.evidence[0], id: 'twin' }],
  });
  expect(getRecords(changes, 'evidence')).toMatchObject([{ id: 'win', experienceId: 'twin' }]);
  expect(getRecords(changes, 'cvs')[0].sections[0].lines[0].sources).toMatchObject([
    { evidenceId: 'twin' },
  ]);
});

test.each([
  ['cvs/cv', 'applications', 'cvId'],
  ['applications/role', 'cvs', 'applicationId'],
  ['evidence/job', 'evidence', 'experienceId'],
])('leaving out %s leaves no link to it', (unticked, collection, link) => {
  const { changes } = restoreBackup(NOTHING, ({ key }) => key !== unticked);
  expect(getRecords(changes, collection).map((record) => record[link])).toEqual([undefined]);
});

test.each([
  ['application', { applications: [], cvs: [{ ...DATA.cvs[0], applicationId: undefined }] }],
  ['CV', { cvs: [], applications: [{ ...FILE.application, cvId: undefined }] }],
])('a deleted %s is linked again, in one write', (_name, after) => {
  const { groups, changes } = restoreBackup({ ...EVERYTHING, ...after });
  expect(groups).toHaveLength(1);
  expect(getRecords(changes, 'applications')).toMatchObject([{ cvId: 'cv' }]);
  expect(getRecords(changes, 'cvs')).toMatchObject([{ applicationId: 'role' }]);
});

test('a deleted job gets its achievements back', () => {
  const evidence = [{ ...DATA.evidence[1], experienceId: undefined }];
  expect(restoreBackup({ ...EVERYTHING, evidence }).groups).toMatchObject([
    [{ id: 'job' }, { action: 'update', record: { id: 'win', experienceId: 'job' } }],
  ]);
});

test('an achievement stays unlinked from a job that was not deleted', () => {
  const evidence = [DATA.evidence[0], { ...DATA.evidence[1], experienceId: undefined }];
  expect(restoreBackup({ ...EVERYTHING, evidence }).changes).toEqual([]);
});

test('a deleted base CV is linked to its application again', () => {
  const json = cloneBackup();
  json.cvs[0] = { ...json.cvs[0], kind: 'base', applicationId: undefined };
  const stored = { ...NOTHING, applications: [{ ...FILE.application, cvId: undefined }] };
  const restored = selectRestoredRecords(readBackup(json).backup, stored, new Set(['cvs/cv']));
  const changes = buildRestoreChanges(restored, stored, []).flat();
  expect(getRecords(changes, 'applications')).toMatchObject([{ cvId: 'cv' }]);
});

test.each([
  ['an interrupted restore saved first', 'cv'],
  ['has another CV by now', 'other'],
])('a tailored CV keeps its link to an application that %s', (_name, cvId) => {
  const applications = [{ ...FILE.application, cvId }];
  expect(restoreBackup({ ...EVERYTHING, cvs: [], applications }).changes).toMatchObject([
    { path: 'cvs', record: { applicationId: 'role' } },
  ]);
});

test('a damaged record is named, and the rest come in', () => {
  const json = cloneBackup();
  json.evidence[0].startDate = 'soon';
  json.applications[0].notes[0] = null;
  json.applications.push(7);
  const { backup, problems } = readBackup(json);
  expect(problems).toEqual([
    'Evidence item 1 was left out: its “startDate” is missing or damaged.',
    expect.stringMatching(/^A note of .* was left out: .* damaged\.$/),
    'Application 2 was left out: it is damaged.',
  ]);
  expect(backup.evidence).toMatchObject([{ id: 'win' }]);
  expect(getRecords(backup.dependents.get('applications/role'), 'notes')).toMatchObject([
    { id: 'two' },
  ]);
});

test.each([
  [{ version: 3, evidence: 'reshaped' }, /newer version/],
  [{ applications: 'none' }, /is damaged/],
])('a download with %j is refused', (fields, message) => {
  expect(() => readBackup({ ...cloneBackup(), ...fields })).toThrow(message);
});

test('no JSON in a record’s place fails the file', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), (records) => {
      const { problems } = readBackup({
        ...cloneBackup(),
        evidence: records,
        applications: records,
        cvs: records,
      });
      expect(problems).toHaveLength(3 * records.length);
    }),
    { seed: 2027 },
  );
});
