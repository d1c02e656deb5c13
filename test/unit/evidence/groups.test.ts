import { expect, test } from 'vitest';
import { buildGroupChanges, listGroups } from '@/domain/evidence/groups';
import { applyChanges } from '../../support/applyChanges';
import { createSkill } from './builders';

const sql = createSkill('SQL', { group: 'Data' });
const python = createSkill('Python', { group: 'Data' });
const coaching = createSkill('Coaching');
const skills = [sql, python, coaching];

const describeGroups = (items) =>
  listGroups(items).map((group) => [group.name, ...group.items.map(({ name }) => name)]);

const editGroup = (previousName, name, ...members) =>
  describeGroups(
    applyChanges(
      skills,
      buildGroupChanges(skills, previousName, { name, itemIds: members.map(({ id }) => id) }),
    ),
  );

test('a language is in no group', () => {
  expect(describeGroups([sql, createSkill('Tamil', { isLanguage: true })])).toEqual([
    ['Data', 'SQL'],
  ]);
});

test('renaming a group keeps its items', () => {
  expect(editGroup('Data', 'DATA', sql, python)).toEqual([
    ['', 'Coaching'],
    ['DATA', 'SQL', 'Python'],
  ]);
});

test('an unticked item leaves the group', () => {
  expect(editGroup('Data', 'Data', sql)).toEqual([
    ['', 'Python', 'Coaching'],
    ['Data', 'SQL'],
  ]);
});

test('a new group with an existing name joins that group', () => {
  expect(editGroup(undefined, 'data', coaching)).toEqual([['Data', 'SQL', 'Python', 'Coaching']]);
});
