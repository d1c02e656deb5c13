import { expect, test } from 'vitest';
import { formatCount, truncateText } from '@/utils/text';

test('truncateText leaves text of the maximum length unchanged', () => {
  expect(truncateText('SQL', 3)).toBe('SQL');
});

test('truncateText does not split an emoji', () => {
  expect(truncateText('Go🚀 team', 3)).toBe('Go…');
});

test.each([0, 999, 1000, 15_000, 1_234_567, -1200])(
  'formatCount groups %d as English does',
  (count) => {
    expect(formatCount(count)).toBe(count.toLocaleString('en'));
  },
);
