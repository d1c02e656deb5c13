import { expect, it } from 'vitest';
import { predictsOutcome } from '@/domain/tailoring/predictions';

it.each([
  'You have a good chance.',
  'An 80% match.',
  'An 80％ match.',
  'About eighty per cent of this is covered.',
  'You are LIKELY to be hired.',
  'This would probably get you an interview.',
  'Adding it will help you land the job.',
  'I would put this at 8/10.',
  'Seven out of ten.',
  'Your match score is high.',
  'That makes you a stronger candidate.',
  'You are a perfect\nfit.',
  'You seem under-qualified.',
  'Recruiters will reject this.',
  'This should get you shortlisted.',
  'Damit steigen Ihre Chancen.',
])('catches “%s”', (hint) => {
  expect(predictsOutcome(hint)).toBe(true);
});

it.each([
  'Say which reports you built in SQL, and who used them.',
  'If you ran user interviews, add one and what it changed.',
  'Name the qualification and the year you gained it.',
  'Add the size of the operating budget, if you held one.',
])('lets through “%s”', (hint) => {
  expect(predictsOutcome(hint)).toBe(false);
});

it.each([
  ['Say what your credit scoring work decided.', 'Credit scoring'],
  ['Name the scoring models that you built.', 'Credit scoring'],
  ['Say whether you can travel up to 25%.', 'Travel up to 25%'],
])('lets “%s” use the words of “%s”', (hint, requirement) => {
  expect(predictsOutcome(hint, [requirement])).toBe(false);
});

it('catches a prediction beside the requirement’s own words', () => {
  expect(predictsOutcome('Credit scoring gives you a good chance.', ['Credit scoring'])).toBe(true);
});
