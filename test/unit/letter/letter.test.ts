import { describe, expect, test } from 'vitest';
import { assessFit } from '@/domain/fit/assessFit';
import {
  blankLetter,
  containsSentence,
  countContentWords,
  insertSentence,
} from '@/domain/letter/letterText';
import { getTalkingPoints } from '@/domain/letter/talkingPoints';
import { achievement, skill } from '../evidence/builders';

const blank = blankLetter({ title: 'Analyst', employer: 'Northwind' }, { name: 'Ada Okafor' });

test('a new letter makes no claim', () => {
  expect(blank).toEqual({
    recipient: 'Northwind',
    subject: 'Application for Analyst',
    body: 'Dear Hiring Manager,\n\n\n\nYours faithfully,\nAda Okafor',
  });
});

test.each([
  [blank.body, 0],
  ['Dear Sam,\n\nI am applying.\n\nKind regards,\nAda', 3],
  ['Bonjour à tous', 3],
])('%j has %i words between greeting and sign-off', (body, expected) => {
  expect(countContentWords(body)).toBe(expected);
});

describe('inserting an achievement', () => {
  /** The bar marks the cursor, before and after. */
  function insert(marked) {
    const at = marked.includes('|') ? marked.indexOf('|') : undefined;
    const { body, cursor } = insertSentence(marked.replace('|', ''), 'Saved $& more', at);
    return `${body.slice(0, cursor)}|${body.slice(cursor)}`;
  }

  test.each([
    ['', 'Saved $& more.|'],
    ['Hello.\n', 'Hello.\n\nSaved $& more.|'],
    [blank.body, 'Dear Hiring Manager,\n\nSaved $& more.|\n\nYours faithfully,\nAda Okafor'],
    ['Hi.\nKind regards,\nAda|', 'Hi.\n\nSaved $& more.|\n\nKind regards,\nAda'],
    ['|Dear Sam,\n\nOne.', 'Dear Sam,\n\nOne.\n\nSaved $& more.|'],
    ['One.| Two.', 'One. Saved $& more.| Two.'],
    ['One. |Two.', 'One. Saved $& more.| Two.'],
    ['O|ne. Two.', 'One. Saved $& more.| Two.'],
    ['One.\n\n|\n\nTwo.', 'One.\n\nSaved $& more.|\n\nTwo.'],
  ])('%j becomes %j', (before, after) => {
    expect(insert(before)).toBe(after);
  });

  test('it counts as quoted after being worked into a sentence', () => {
    expect(containsSentence('Last year I cut waits by half, and more.', 'Cut waits by half.')).toBe(
      true,
    );
    expect(containsSentence('Last year I cut costs.', 'Cut waits by half.')).toBe(false);
  });
});

test('each requirement offers its two best achievements, and the rest stay at hand', () => {
  const texts = ['Ran payroll', 'Fixed payroll', 'Monthly payroll audits', 'Hung doors'];
  const [first, second, best, unrelated] = texts.map((text) => achievement(text));
  const evidence = [skill('Payroll'), first, second, best, unrelated];
  const { points, others } = getTalkingPoints(
    assessFit(['Payroll audits', 'Welding'], evidence),
    evidence,
  );
  expect(points.map(({ achievements }) => achievements)).toEqual([[best, first], []]);
  expect(others).toEqual([second, unrelated]);
});
