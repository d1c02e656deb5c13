import { deletionChanges, entryChanges } from '@/domain/evidence/evidenceChanges';
import { itemsOfKind } from '@/domain/evidence/ordering';
import { expect, test } from 'vitest';
import { applyChanges } from '../../support/applyChanges';
import { achievement, experience } from './builders';

function saveEntry(evidence, { items, achievements = [] }, editedId?) {
  const changes = entryChanges({ items, achievements }, { editedId, newId: 'new', evidence });
  return applyChanges(evidence, changes);
}

const jobEntry = {
  items: [{ kind: 'experience', title: 'Analyst' }],
  achievements: [{ kind: 'achievement', text: 'Cut waits' }],
};

test('skills added together keep their typed order', () => {
  const items = ['SQL', 'Excel', 'R'].map((name) => ({ kind: 'skill', name }));
  expect(itemsOfKind('skill', saveEntry([], { items }).reverse())).toMatchObject(items);
});

test('an achievement typed under a new job is linked to it', () => {
  const [job, linkedAchievement] = saveEntry([], jobEntry);
  expect(linkedAchievement).toMatchObject({ text: 'Cut waits', experienceId: job.id });
});

test('a retried save creates no duplicates', () => {
  expect(saveEntry(saveEntry([], jobEntry), jobEntry)).toHaveLength(2);
});

test('an edit updates the same record', () => {
  const item = achievement('Cut waits');
  const items = [{ kind: 'achievement', text: 'Cut queues' }];
  expect(saveEntry([item], { items }, item.id)).toMatchObject([
    { id: item.id, createdAt: item.createdAt, text: 'Cut queues' },
  ]);
});

test('an edit removes a field that was emptied', () => {
  const item = achievement('Cut waits', { metric: '30%' });
  const items = [{ kind: 'achievement', text: 'Cut waits' }];
  expect(saveEntry([item], { items }, item.id)[0]).not.toHaveProperty('metric');
});

test('deleting an experience keeps its achievements, unlinked, and touches no others', () => {
  const [job, otherJob] = [experience('Analyst'), experience('Clerk')];
  const own = achievement('Cut waits', { experienceId: job.id });
  const other = achievement('Filed', { experienceId: otherJob.id });
  const evidence = [job, otherJob, own, other];
  expect(applyChanges(evidence, deletionChanges(job, evidence))).toEqual([
    otherJob,
    { ...own, experienceId: undefined, updatedAt: expect.any(String) },
    other,
  ]);
});
