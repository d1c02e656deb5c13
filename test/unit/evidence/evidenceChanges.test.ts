import { buildEvidenceDeletion, buildEntryChanges } from '@/domain/evidence/evidenceChanges';
import { listItemsOfKind } from '@/domain/evidence/ordering';
import { expect, test } from 'vitest';
import { applyChanges } from '../../support/applyChanges';
import { createAchievement, createExperience } from './builders';

function saveEntry(evidence, { items, achievements = [] }, editedId?) {
  const changes = buildEntryChanges({ items, achievements }, { editedId, newId: 'new', evidence });
  return applyChanges(evidence, changes);
}

const jobEntry = {
  items: [{ kind: 'experience', title: 'Analyst' }],
  achievements: [{ kind: 'achievement', text: 'Cut waits' }],
};

test('skills added together keep their typed order', () => {
  const items = ['SQL', 'Excel', 'R'].map((name) => ({ kind: 'skill', name }));
  expect(listItemsOfKind('skill', saveEntry([], { items }).reverse())).toMatchObject(items);
});

test('an achievement typed under a new job is linked to it', () => {
  const [job, linkedAchievement] = saveEntry([], jobEntry);
  expect(linkedAchievement).toMatchObject({ text: 'Cut waits', experienceId: job.id });
});

test('a retried save creates no duplicates', () => {
  expect(saveEntry(saveEntry([], jobEntry), jobEntry)).toHaveLength(2);
});

test('an edit updates the same record', () => {
  const item = createAchievement('Cut waits');
  const items = [{ kind: 'achievement', text: 'Cut queues' }];
  expect(saveEntry([item], { items }, item.id)).toMatchObject([
    { id: item.id, createdAt: item.createdAt, text: 'Cut queues' },
  ]);
});

test('an edit removes a field that was emptied', () => {
  const item = createAchievement('Cut waits', { metric: '30%' });
  const items = [{ kind: 'achievement', text: 'Cut waits' }];
  expect(saveEntry([item], { items }, item.id)[0]).not.toHaveProperty('metric');
});

test('deleting an experience keeps its achievements, unlinked, and touches no others', () => {
  const [job, otherJob] = [createExperience('Analyst'), createExperience('Clerk')];
  const own = createAchievement('Cut waits', { experienceId: job.id });
  const other = createAchievement('Filed', { experienceId: otherJob.id });
  const evidence = [job, otherJob, own, other];
  expect(applyChanges(evidence, buildEvidenceDeletion(job, evidence))).toEqual([
    otherJob,
    { ...own, experienceId: undefined, updatedAt: expect.any(String) },
    other,
  ]);
});
