import { expect, test } from 'vitest';
import { getDroppedKinds } from './accountantCareer';

test.each([
  ['an owner that the evidence names', 'Built a margin model for a Tailspin-owned brand.'],
  ['the abbreviation of a common noun', 'Ran record-to-report (RtR) tasks.'],
  ['a field of work', 'Accountant in food technology.'],
])('does not drop %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual([]);
});
