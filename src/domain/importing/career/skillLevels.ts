import type { SKILL_LEVELS } from '@/types/evidence.types';

type Level = (typeof SKILL_LEVELS)[number];

const LEVEL_WORDS: [Level, RegExp][] = [
  ['basic', /^(basic|beginner|elementary|novice|a[12])$/],
  ['working', /^((limited |professional )?working|intermediate|conversational|b[12])$/],
  [
    'advanced',
    /^(advanced|expert|master|fluent|native( or bilingual)?|mother tongue|full professional|c[12])$/,
  ],
];

/** Our level for the words that others use. */
export function levelOf(words: string): Level | undefined {
  const level = words.toLowerCase().replace(/ (proficiency|speaker|level)$/, '');
  return LEVEL_WORDS.find(([, pattern]) => pattern.test(level))?.[0];
}
