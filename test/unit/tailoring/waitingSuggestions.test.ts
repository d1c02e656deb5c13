import {
  describeWaitingSuggestions,
  selectReadySubjects,
} from '@/domain/tailoring/waitingSuggestions';
import { expect, test } from 'vitest';

const SUBJECTS = { cvId: 'cv', applicationId: 'role' };
const LETTER_RUN = { job: 'improveLetter', applicationId: 'role', state: 'ready' };
const CV_RUN = { ...LETTER_RUN, job: 'tailor', cvId: 'cv' };

test('a letter with a ready run is selected, although its application has no CV', () => {
  expect(selectReadySubjects([LETTER_RUN], { applicationId: 'role' })).toEqual({
    applicationId: 'role',
  });
});

test('a CV’s run does not select the letter of its application', () => {
  expect(selectReadySubjects([CV_RUN], SUBJECTS)).toEqual({ cvId: 'cv' });
});

test.each([
  { state: 'pending' },
  { state: 'failed' },
  { state: 'reviewed' },
  { job: 'refineHints' },
  { applicationId: 'other' },
])('a run with %j selects nothing', (fields) => {
  expect(selectReadySubjects([{ ...LETTER_RUN, ...fields }], SUBJECTS)).toEqual({});
});

test('the label adds the letter’s suggestions to the CV’s', () => {
  const statuses = [2, 1].map((undecidedCount) => ({ state: 'undecided', undecidedCount }));
  expect(describeWaitingSuggestions(statuses)).toBe('3 suggestions waiting');
});

test('there is no label without an undecided suggestion', () => {
  expect(describeWaitingSuggestions([{ state: 'decided' }, undefined])).toBeUndefined();
});
