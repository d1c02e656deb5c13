import { expect, it } from 'vitest';
import { buildLinkCvChanges, buildUnlinkCvChanges } from '@/domain/applications/cvLinks';
import { createCvSnapshot } from '@/domain/documents/snapshots';
import { createCareer, createCv } from '~/dev/bench/records/cvs';
import { createApplication, getWrittenRecords } from './builders';

const BASE_CV = { ...createCv('cv1', createCareer(1)), kind: 'base' } as const;
const TAILORED_CV = { ...BASE_CV, kind: 'tailored' } as const;

it.each([
  ['a base CV', BASE_CV],
  ['another application’s CV', { ...TAILORED_CV, applicationId: 'other' }],
])('links %s without changing it', (_, cv) => {
  const changes = buildLinkCvChanges(createApplication(), cv);
  expect(getWrittenRecords(changes, 'applications')).toMatchObject([{ cvId: 'cv1' }]);
  expect(getWrittenRecords(changes, 'cvs')).toEqual([]);
});

it('links a tailored CV without an application in both directions', () => {
  expect(
    getWrittenRecords(buildLinkCvChanges(createApplication(), TAILORED_CV), 'cvs'),
  ).toMatchObject([{ applicationId: 'a1' }]);
});

it('stores the sent copy and marks it as the user’s choice', () => {
  const copy = {
    id: 'copy',
    exportedAt: '2027-01-05T09:00:00.000Z',
    snapshot: createCvSnapshot(BASE_CV, undefined),
  };
  const changes = buildLinkCvChanges(
    createApplication({ sentCvId: 'old', assumedSentIds: ['old'] }),
    BASE_CV,
    copy,
  );
  const [{ sentCvId, assumedSentIds }] = getWrittenRecords(changes, 'applications');
  expect(getWrittenRecords(changes, 'applications/a1/sent')).toMatchObject([{ id: 'copy' }]);
  expect({ sentCvId, assumedSentIds }).toEqual({ sentCvId: 'copy', assumedSentIds: [] });
});

it.each([
  ['a1', 1],
  ['other', 0],
])('unlinking a CV of application %s changes %d CVs', (applicationId, expectedCount) => {
  const changes = buildUnlinkCvChanges(createApplication({ cvId: 'cv1' }), {
    ...TAILORED_CV,
    applicationId,
  });
  expect(getWrittenRecords(changes, 'applications')[0]).not.toHaveProperty('cvId');
  expect(getWrittenRecords(changes, 'cvs')).toHaveLength(expectedCount);
});
