import { expect, test } from 'vitest';
import { clashingFields, editsOf, fieldsToFollow } from '@/domain/records/formMerge';

const base = { title: 'Analyst', employer: 'Northwind', location: 'Leeds', salary: '' };
const local = { title: 'Lead', employer: 'Northwind', location: 'York', salary: '£40k' };
const remote = { title: 'Manager', employer: 'Contoso', location: 'York', salary: '' };

test('the edits are the fields that differ from the base', () => {
  expect(editsOf(local, base)).toEqual({ title: 'Lead', location: 'York', salary: '£40k' });
});

test('unedited fields and identical edits take the remote value', () => {
  expect(fieldsToFollow(local, base, remote)).toEqual(['employer', 'location']);
});

test('a field conflicts only when both sides changed it to different values', () => {
  expect(clashingFields(local, base, remote)).toEqual(['title']);
});
