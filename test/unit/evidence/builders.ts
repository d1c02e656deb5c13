import { createRecord } from '@/domain/records/changes';

let count = 0;

function item(fields) {
  count += 1;
  const at = new Date(Date.UTC(2026, 0, 1) + count).toISOString();
  return createRecord(`item-${String(count).padStart(6, '0')}`, fields, at);
}

export const skill = (name, more = {}) => item({ kind: 'skill', name, ...more });
export const tool = (name, more = {}) => item({ kind: 'tool', name, ...more });
export const course = (name, more = {}) => item({ kind: 'course', name, ...more });
export const achievement = (text, more = {}) => item({ kind: 'achievement', text, ...more });

export const experience = (title, more = {}) =>
  item({
    kind: 'experience',
    title,
    employer: 'Northwind',
    startDate: '2020-01',
    current: false,
    summary: '',
    ...more,
  });

export const education = (qualification, more = {}) =>
  item({
    kind: 'education',
    qualification,
    institution: 'Calder University',
    startDate: '2014',
    ...more,
  });
