import { expect, test } from 'vitest';
import {
  additionChanges,
  deletionChanges,
  editChange,
} from '../../../src/domain/evidence/evidenceChanges';
import { itemsOfKind } from '../../../src/domain/evidence/ordering';
import { applyChanges } from '../../../src/domain/records/changes';
import { achievement, experience } from './builders';

test('items added together keep their order, and a retry doubles none', () => {
  const skills = ['SQL', 'Excel', 'R'].map((name) => ({ kind: 'skill', name }));
  const twice = [...additionChanges('id', skills), ...additionChanges('id', skills)];
  expect(itemsOfKind('skill', applyChanges([], twice).reverse())).toMatchObject(skills);
});

test('an edit is the next revision, without the fields that were emptied', () => {
  const item = achievement('Cut waits', { metric: '30%' });
  const { record } = editChange(item, { kind: 'achievement', text: 'Cut queues' });
  expect(record).toMatchObject({
    id: item.id,
    revision: 2,
    createdAt: item.createdAt,
    text: 'Cut queues',
  });
  expect(record).not.toHaveProperty('metric');
});

test('deleting an experience keeps its achievements, unlinked, and touches no others', () => {
  const [job, otherJob] = [experience('Analyst'), experience('Clerk')];
  const own = achievement('Cut waits', { experienceId: job.id });
  const other = achievement('Filed', { experienceId: otherJob.id });
  const evidence = [job, otherJob, own, other];
  expect(applyChanges(evidence, deletionChanges(job, evidence))).toEqual([
    otherJob,
    { ...own, experienceId: undefined, revision: 2, updatedAt: expect.any(String) },
    other,
  ]);
});
