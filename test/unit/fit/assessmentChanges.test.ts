import { assessRequirements } from './builders';
import { buildAssessmentChanges } from '@/domain/fit/assessmentChanges';
import { assessmentSchema } from '@/types/fit.types';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { applyChanges } from '../../support/applyChanges';
import { createAchievement, createSkill } from '../evidence/builders';

const sql = createSkill('SQL');
const buildChanges = (id, evidence, stored) =>
  buildAssessmentChanges({
    id,
    applicationId: 'app',
    rows: assessRequirements(['SQL', 'Welding'], evidence),
    stored,
  });
const first = applyChanges([], buildChanges('first', [sql], []));

test('an assessment stores each row’s label, items and hint, and nothing else', () => {
  expect(v.parse(assessmentSchema, first[0])).toStrictEqual(first[0]);
  expect(first[0].rows).toStrictEqual([
    { requirement: 'SQL', coverage: 'covered', evidenceIds: [sql.id], hint: expect.any(String) },
    { requirement: 'Welding', coverage: 'none', evidenceIds: [] },
  ]);
});

test('the same result writes nothing, and a new one replaces the old', () => {
  expect(buildChanges('second', [sql], first)).toEqual([]);
  expect(applyChanges(first, buildChanges('second', [], first))).toMatchObject([{ id: 'second' }]);
});

test('a word that hundreds of items share stores only the best twenty', () => {
  const evidence = Array.from({ length: 300 }, () => createAchievement('Wrote SQL'));
  expect(buildChanges('many', evidence, [])[0].record.rows[0].evidenceIds).toHaveLength(20);
});
