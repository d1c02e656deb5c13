import { expect } from 'vitest';
import { findRequirements } from '@/domain/postings/findRequirements';

/** Checks a posting in which a `+` marks each line that is a requirement. */
export function expectMarkedLines(marked: string): void {
  const lines = marked.split('\n').map((line) => line.trim());
  const expected = lines
    .filter((line) => line.startsWith('+'))
    .map((line) => line.replace(/^\+(• )?/, ''));
  expect(findRequirements(lines.map((line) => line.replace(/^\+/, '')).join('\n'))).toEqual(
    expected,
  );
}
