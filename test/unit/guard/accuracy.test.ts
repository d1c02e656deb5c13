import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CV_LIMITS } from '@/types/cv.types';
import { tryGuard } from '~/dev/try/guard';
import { tryMarks } from '~/dev/try/marks';
import { checkText, GENERAL_SCOPE, guard } from './career';
import { scoreMarks } from './scoreMarks';

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

test('returns the expected verdict for every model-labelled sentence', () => {
  const file = 'test/fixtures/guard.json';
  const expectedVerdicts = readJson(file).cases.map(({ id, expected }) => [id, expected]);
  expect(tryGuard(file)).toEqual(Object.fromEntries(expectedVerdicts));
});

const MARKS_FILE = 'test/fixtures/marks.json';
const scores = scoreMarks(readJson(MARKS_FILE), tryMarks(MARKS_FILE));

test.each([
  ['untruthsMarked', 0.95, 1],
  ['untruthsWarned', 0.75, 1],
  ['inventionsDropped', 1, 1],
  ['honestLinesWarned', 0, 0.2],
  ['honestLinesDropped', 0, 0.01],
  ['honestWordsMarked', 0, 0.25],
])('keeps the share of %s between %d and %d on model-labelled sections', (name, min, max) => {
  const [count, total] = scores[name];
  expect(count / total).toBeGreaterThanOrEqual(min);
  expect(count / total).toBeLessThanOrEqual(max);
});

test.each([tryGuard, tryMarks])('%o rejects a file without cases', (tryVerb) => {
  expect(() => tryVerb('package.json')).toThrow('not a file of cases');
});

test('findings in any text quote it at their offsets, and never overlap', () => {
  const fragments =
    'at|ex-|Litware|Fabrikam|would|BSc|in|of|certified|(|2019|May|£|%|1,000|and|Led|’s|constructor|__proto__|.|,|-';
  const fragment = fc.oneof(
    fc.constantFrom(...fragments.split('|')),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const parts = fc.array(fc.tuple(fragment, fc.constantFrom(' ', ' ', '')), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(parts, (pairs) => {
      const input = pairs.flat().join('');
      let previousEnd = 0;
      for (const { start, end, text } of guard(GENERAL_SCOPE)(input).findings) {
        expect(start).toBeGreaterThanOrEqual(previousEnd);
        expect(text).toBe(input.slice(start, end));
        previousEnd = end;
      }
    }),
    { seed: 6, numRuns: 300 },
  );
});

test.each(['a', ' ', 'at Aa, ', '2019-'])(
  'finds an employer after a maximum-length text of “%s”',
  (unit) => {
    const text = `${unit.repeat(CV_LIMITS.body / unit.length)} and then joined Litware`;
    expect(checkText(text).at(-1)).toBe('employer: Litware');
  },
);
