import { expect, it } from 'vitest';
import { currentAiHints } from '@/domain/tailoring/aiHints';

const stored = [{ id: 'r1', requirement: 'SQL', evidenceIds: ['a', 'b'], hint: 'Name a report.' }];
const row = {
  requirement: 'SQL',
  coverage: 'covered',
  evidenceIds: ['b', 'a'],
  hint: 'More detail may help.',
};

it('shows an AI hint while its row matches the same evidence', () => {
  expect(currentAiHints([row], stored).get('SQL')).toBe('Name a report.');
});

it.each([
  ['matches other evidence', { evidenceIds: ['a', 'b', 'c'] }],
  ['is reworded', { requirement: 'Advanced SQL' }],
  ['needs no hint', { hint: undefined }],
])('stops showing it once the row %s', (_, change) => {
  expect(currentAiHints([{ ...row, ...change }], stored).size).toBe(0);
});
