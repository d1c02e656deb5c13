import { describe, expect, test } from 'vitest';
import { assessRequirements } from '../fit/builders';
import {
  blankLetter,
  countContentWords,
  insertSentence,
  usesSource,
} from '@/domain/letter/letterText';
import { getTalkingPoints } from '@/domain/letter/talkingPoints';
import { parseBody } from '@/domain/lines/lineText';
import { achievement, skill } from '../evidence/builders';

const BLANK_BODY = 'Dear Hiring Manager,\n\n\n\nYours faithfully,\nAda Okafor';
const SOURCE = { evidenceId: 'saving', text: 'Saved $& more' };
const blank = blankLetter(
  { title: 'Analyst', employer: 'Northwind' },
  { name: 'Ada Okafor' },
  'en-GB',
);

test('a new letter makes no claim', () => {
  expect(blank).toEqual({
    recipient: 'Northwind',
    subject: 'Application for Analyst',
    lines: parseBody('letter', BLANK_BODY),
  });
});

test.each([
  [BLANK_BODY, 0],
  ['Dear Sam,\n\nI am applying.\n\nKind regards,\nAda', 3],
  ['Bonjour à tous', 3],
])('%j has %i words between greeting and sign-off', (body, expected) => {
  expect(countContentWords(parseBody('letter', body))).toBe(expected);
});

describe('inserting an achievement', () => {
  /** The bar marks the cursor, before and after. */
  function insert(marked) {
    const markedLines = marked.split('\n').map((text, index) => ({ id: String(index), text }));
    const caretLine = markedLines.find(({ text }) => text.includes('|'));
    const { lines, caret } = insertSentence(
      markedLines.map(({ id, text }) => ({ id, text: text.replace('|', '') })),
      SOURCE,
      caretLine && { lineId: caretLine.id, offset: caretLine.text.indexOf('|') },
    );
    return lines
      .map(({ id, text }) =>
        id === caret.lineId ? `${text.slice(0, caret.offset)}|${text.slice(caret.offset)}` : text,
      )
      .join('\n');
  }

  test.each([
    ['', 'Saved $& more.|'],
    ['Hello.\n', 'Hello.\n\nSaved $& more.|'],
    [BLANK_BODY, 'Dear Hiring Manager,\n\nSaved $& more.|\n\nYours faithfully,\nAda Okafor'],
    ['Hi.\nKind regards,\nAda|', 'Hi.\n\nSaved $& more.|\n\nKind regards,\nAda'],
    ['|Dear Sam,\n\nOne.', 'Dear Sam,\n\nOne.\n\nSaved $& more.|'],
    ['One.| Two.', 'One. Saved $& more.| Two.'],
    ['One. |Two.', 'One. Saved $& more.| Two.'],
    ['O|ne. Two.', 'One. Saved $& more.| Two.'],
    ['One.\n\n|\n\nTwo.', 'One.\n\nSaved $& more.|\n\nTwo.'],
  ])('%j becomes %j', (before, after) => {
    expect(insert(before)).toBe(after);
  });

  test('the paragraph rests on the achievement', () => {
    const { lines } = insertSentence([{ id: 'a', text: 'One.' }], SOURCE, {
      lineId: 'a',
      offset: 4,
    });
    expect(lines[0].sources).toEqual([SOURCE]);
  });

  test.each([
    [{ text: 'Last year I saved $& more, twice.' }, true],
    [{ text: 'Reworded beyond recognition.', sources: [SOURCE] }, true],
    [{ text: 'Last year I cut costs.' }, false],
  ])('%j uses it: %s', (line, expected) => {
    expect(usesSource([line], SOURCE)).toBe(expected);
  });
});

test('each requirement offers its two best achievements, and the rest stay at hand', () => {
  const texts = ['Audited payroll', 'Fixed payroll', 'Monthly payroll audits', 'Hung doors'];
  const [first, weak, second, unrelated] = texts.map((text) => achievement(text));
  const evidence = [skill('Payroll'), first, weak, second, unrelated];
  const { points, others } = getTalkingPoints(
    assessRequirements(['Payroll audits', 'Welding'], evidence),
    evidence,
  );
  expect(points.map(({ achievements }) => achievements)).toEqual([[first, second], []]);
  expect(others).toEqual([weak, unrelated]);
});
