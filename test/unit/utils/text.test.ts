import { expect, test } from 'vitest';
import { truncateText } from '@/utils/text';

test('truncateText leaves text of the maximum length unchanged', () => {
  expect(truncateText('SQL', 3)).toBe('SQL');
});

test('truncateText does not split an emoji', () => {
  expect(truncateText('Go🚀 team', 3)).toBe('Go…');
});
