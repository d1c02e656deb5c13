import { assessRequirements } from './builders';
import { assessmentChanges } from '@/domain/fit/assessmentChanges';
import { assessmentSchema } from '@/types/fit.types';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { applyChanges } from '../../support/applyChanges';
import { achievement, skill } from '../evidence/builders';

const sql = skill('SQL');
const changes = (id, evidence, stored) =>
  assessmentChanges({
    id,
    applicationId: 'app',
    rows: assessRequirements(['SQL', 'Welding'], evidence),
    stored,
  });
const first = applyChanges([], changes('first', [sql], []));

test('an assessment stores each row’s label, items and hint, and nothing else', () => {
  expect(v.parse(assessmentSchema, first[0])).toStrictEqual(first[0]);
  expect(first[0].rows).toStrictEqual([
    { requirement: 'SQL', coverage: 'covered', evidenceIds: [sql.id], hint: expect.any(String) },
    { requirement: 'Welding', coverage: 'none', evidenceIds: [] },
  ]);
});

test('the same result writes nothing, and a new one replaces the old', () => {
  expect(changes('second', [sql], first)).toEqual([]);
  expect(applyChanges(first, changes('second', [], first))).toMatchObject([{ id: 'second' }]);
});

test('a word that hundreds of items share stores only the best twenty', () => {
  const evidence = Array.from({ length: 300 }, () => achievement('Wrote SQL'));
  expect(changes('many', evidence, [])[0].record.rows[0].evidenceIds).toHaveLength(20);
});
