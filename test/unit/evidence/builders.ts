import { createRecord } from '@/domain/records/changes';

let count = 0;

function createItem(fields) {
  count += 1;
  const at = new Date(Date.UTC(2026, 0, 1) + count).toISOString();
  return createRecord(`item-${String(count).padStart(6, '0')}`, fields, at);
}

export const createSkill = (name, more = {}) => createItem({ kind: 'skill', name, ...more });
export const createTool = (name, more = {}) => createItem({ kind: 'tool', name, ...more });
export const createCourse = (name, more = {}) => createItem({ kind: 'course', name, ...more });
export const createAchievement = (text, more = {}) =>
  createItem({ kind: 'achievement', text, ...more });

export const createExperience = (title, more = {}) =>
  createItem({
    kind: 'experience',
    title,
    employer: 'Northwind',
    startDate: '2020-01',
    current: false,
    summary: '',
    ...more,
  });

export const createEducation = (qualification, more = {}) =>
  createItem({
    kind: 'education',
    qualification,
    institution: 'Calder University',
    startDate: '2014',
    ...more,
  });
