import { expect, test } from 'vitest';
import { getInitials } from '@/domain/account/initials';

test.each([
  ['Amara Okafor', 'AO'],
  ['maria de la cruz', 'MC'],
  ['Łucja Nguyễn-Şahin', 'ŁN'],
  ['Amara Okafor, RN', 'AO'],
  ['Sam Lee (they/them)', 'SL'],
  ['𠮷田花子', '𠮷'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name, 'user@example.test')).toBe(expected);
});

test.each([undefined, '???'])('the name %s falls back to the e-mail', (name) => {
  expect(getInitials(name, 'user@example.test')).toBe('U');
});
