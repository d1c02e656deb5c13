import * as v from 'valibot';
import { expect, test } from 'vitest';
import { profileFormSchema } from '@/domain/evidence/profileForm';
import { profileFieldsSchema } from '@/types/profile.types';

test.each([
  ['abc', false],
  ['12', false],
  ['ada19905@example.com', false],
  ['', true],
  ['+44 (0)20 7946 0000 ext. 12', true],
])('the form’s verdict on the phone number "%s" is %s', (phone, expected) => {
  expect(v.is(profileFormSchema, { name: 'Ada', links: '', phone })).toBe(expected);
});

test('a profile stored with an invalid phone number stays readable', () => {
  expect(v.is(profileFieldsSchema, { name: 'Ada', links: [], phone: 'abc' })).toBe(true);
});
