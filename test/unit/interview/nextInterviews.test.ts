import { expect, test } from 'vitest';
import { getNextInterviews } from '@/domain/interview/nextInterviews';
import { application } from '../applications/builders';

const interviews = [
  { id: 'final', date: '2027-03-10' },
  { id: 'afternoon', date: '2027-03-05', time: '14:00' },
  { id: 'morning', date: '2027-03-05', time: '09:30' },
];

function getNextIds(today: string, fields = {}) {
  return getNextInterviews(application({ interviews, ...fields }), today).map(
    ({ interview }) => interview.id,
  );
}

test('every interview on the next interview day is returned, in time order', () => {
  expect(getNextIds('2027-03-05')).toEqual(['morning', 'afternoon']);
});

test('past interviews are skipped', () => {
  expect(getNextIds('2027-03-06')).toEqual(['final']);
});

test('an earlier follow-up is not an interview', () => {
  expect(getNextIds('2027-03-06', { followUpDate: '2027-03-07' })).toEqual(['final']);
});
