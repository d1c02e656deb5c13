import { expect, test } from 'vitest';
import { getNextInterviews, getPastInterviews } from '@/domain/interview/nextInterviews';
import { createApplication } from '../applications/builders';

const interviews = [
  { id: 'final', date: '2027-03-10' },
  { id: 'afternoon', date: '2027-03-05', time: '14:00' },
  { id: 'morning', date: '2027-03-05', time: '09:30' },
];

const getIds = (steps) => steps.map(({ interview }) => interview.id);

function getNextIds(today: string, time: string, fields = {}) {
  return getIds(getNextInterviews(createApplication({ interviews, ...fields }), { today, time }));
}

test('every interview on the next interview day is returned, in time order', () => {
  expect(getNextIds('2027-03-05', '08:00')).toEqual(['morning', 'afternoon']);
});

test('an interview stays next until an hour after its start', () => {
  expect(getNextIds('2027-03-05', '14:59')).toEqual(['afternoon']);
  expect(getNextIds('2027-03-05', '15:00')).toEqual(['final']);
});

test('an interview without a time stays next all day', () => {
  expect(getNextIds('2027-03-10', '23:59')).toEqual(['final']);
});

test('an earlier follow-up is not an interview', () => {
  expect(getNextIds('2027-03-06', '08:00', { followUpDate: '2027-03-07' })).toEqual(['final']);
});

test('past interviews are listed latest first', () => {
  const steps = getPastInterviews(createApplication({ interviews }), {
    today: '2027-03-06',
    time: '08:00',
  });
  expect(getIds(steps)).toEqual(['afternoon', 'morning']);
});
