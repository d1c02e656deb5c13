import { expect, test } from 'vitest';
import { completeLink, isWebLink } from '@/utils/links';

test.each([
  ['example.com/jobs', 'https://example.com/jobs'],
  [' //example.com ', 'https://example.com'],
  ['example.com:8443/jobs', 'https://example.com:8443/jobs'],
  ['HTTP://example.com', 'http://example.com'],
])('completeLink(%j) is %j', (input, expected) => {
  expect(completeLink(input)).toBe(expected);
});

test.each([
  'javascript:alert(1)',
  'data:text/html,hello',
  'ftp://example.com',
  'https://user@example.com',
  'not a link',
])('%j is not a web link', (input) => {
  expect(isWebLink(completeLink(input))).toBe(false);
});
