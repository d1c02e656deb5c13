import { expect, it } from 'vitest';
import { isReordering } from '@/domain/tailoring/isReordering';

it.each([
  ['reordered bullets', 'job', '• One\n• Two', '• Two\n• One', true],
  ['reordered skills', 'skills', 'SQL, Excel', 'Excel, SQL', true],
  ['a reworded bullet', 'job', '• One\n• Two', '• Two\n• One more', false],
  ['a dropped skill', 'skills', 'SQL, Excel', 'Excel', false],
  ['clauses swapped between bullets', 'job', '• A, b\n• C, d', '• A, d\n• C, b', false],
])('isReordering classifies %s', (_, kind, original, suggested, expected) => {
  expect(isReordering(kind, original, suggested)).toBe(expected);
});
