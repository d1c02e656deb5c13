import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tryGuard } from '../../../dev/try/guard';
import { createGuard } from '@/domain/guard/checkSuggestion';
import { CV_LIMITS } from '@/types/cv.types';
import { evidence, guard, checkRewrite, posting } from './career';

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(
    ...`at|ex-|Litware|BSc|in|of|certified|Level|2019|03|May|£|%|1,000|hundred|and|Led|Senior|’s|constructor|__proto__|.|,|-|/|\n`.split(
      '|',
    ),
  ),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const textArbitrary = fc
  .array(fc.tuple(fragmentArbitrary, fc.constantFrom(' ', ' ', '')), { maxLength: 40, size: 'max' })
  .map((parts) => parts.flat().join(''));
const PROPERTY_OPTIONS = { seed: 6, numRuns: 500 };

test('returns the expected verdict for every model-labelled case', async () => {
  const file = 'test/fixtures/guard.json';
  const { cases } = JSON.parse(readFileSync(file, 'utf8'));
  const verdicts = await tryGuard(file);
  for (const { id, expected, suggested } of cases) expect(verdicts[id], suggested).toBe(expected);
});

test('rejects a file without cases', async () => {
  await expect(tryGuard('package.json')).rejects.toThrow('not a file of guard cases');
});

test('reports every finding in reading order, with the most severe verdict', () => {
  expect(checkRewrite('Built 90 reports at Litware in 2009.')).toEqual([
    'drop',
    'number: 90',
    'employer: Litware',
    'date: 2009',
  ]);
});

test('trusts what the user wrote elsewhere on the CV', () => {
  const rewrite = { original: '', suggested: 'PRINCE2-certified analyst.' };
  const withCv = createGuard({ evidence, posting, ownWords: ['PRINCE2 Foundation'] });
  expect(guard.check(rewrite).verdict).toBe('drop');
  expect(withCv.check(rewrite).verdict).toBe('keep');
});

test('findings in any text quote it at their offsets, and never overlap', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (original, suggested) => {
      let previousEnd = 0;
      for (const { start, end, text } of guard.check({ original, suggested }).findings) {
        expect(start).toBeGreaterThanOrEqual(previousEnd);
        expect(text).toHaveLength(end - start);
        expect(text.trim()).not.toBe('');
        previousEnd = end;
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('the user’s own lines, in any order, are always kept', () => {
  fc.assert(
    fc.property(textArbitrary, (original) => {
      const suggested = original.split('\n').reverse().join('\n');
      expect(guard.check({ original, suggested }).findings).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['a', ' ', '1,', 'A. ', 'Aa ', 'at Aa, ', '2019-'])(
  'finds a fabrication after a maximum-length section of “%s”',
  (unit) => {
    const suggested = `${unit.repeat(CV_LIMITS.body / unit.length)}\nJoined Litware`;
    expect(checkRewrite(suggested).at(-1)).toBe('employer: Litware');
  },
);
