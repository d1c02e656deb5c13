import { SKILL_LEVELS } from '@/types/evidence.types';
import { LEVEL_FILLERS, LEVEL_WORDS } from './words/languageWords';
import { createAlternation, createMatcher } from './words/wordTable';

type Level = (typeof SKILL_LEVELS)[number];

const FILLER = new RegExp(`\\b${createAlternation(LEVEL_FILLERS)}\\b`, 'gi');
const LEVEL_MATCHERS = SKILL_LEVELS.map((level) => ({
  level,
  matches: createMatcher(LEVEL_WORDS[level]),
}));

/** Our level for the words that others use. */
export function parseLevel(words: string): Level | undefined {
  const level = words.replace(FILLER, '');
  return LEVEL_MATCHERS.find(({ matches }) => matches(level))?.level;
}
