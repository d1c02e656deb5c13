import { expect, test } from 'vitest';
import { createPassageIndex } from '@/domain/guard/passageIndex';
import { wordsIn } from '@/domain/guard/reading/sentences';
import { buildTerms } from '@/domain/guard/reading/terms';

const index = createPassageIndex(
  ['Basic Life Support', 'Managed the CRM', 'Wound care'].map((text) => buildTerms(wordsIn(text))),
);

test.each([
  ['words in another order', 'care of wounds'],
  ['an abbreviation of a passage', 'BLS'],
  ['an expansion of an abbreviation', 'Customer Relationship Management'],
])('finds %s', (_, phrase) => {
  expect(index.hasPhrase(wordsIn(phrase))).toBe(true);
});

test('does not combine words from different passages', () => {
  expect(index.hasPhrase(wordsIn('Wound Support'))).toBe(false);
});

test('finds a phrase in the parent index', () => {
  expect(createPassageIndex([], index).hasPhrase(wordsIn('Life Support'))).toBe(true);
});
