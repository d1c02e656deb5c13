import { expect, test } from 'vitest';
import { createRelevanceRanker } from '@/domain/fit/relevance';

function rankTexts(requirement: string, texts: string[]) {
  const rankPassages = createRelevanceRanker(texts.map((text) => ({ text })));
  return rankPassages(requirement).map(({ passage }) => passage.text);
}

test('another form of a word is relevant', () => {
  expect(rankTexts('Mentorship', ['Mentored 12 nurses'])).toEqual(['Mentored 12 nurses']);
});

test('another form of a word raises the rank', () => {
  expect(rankTexts('Mentoring students', ['Drove students', 'Mentored students'])).toEqual([
    'Mentored students',
    'Drove students',
  ]);
});

test('a single general word is not relevant', () => {
  expect(rankTexts('Clinical best practice', ['Trained as a practice assessor'])).toEqual([]);
});
