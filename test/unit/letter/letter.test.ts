import { describe, expect, test } from 'vitest';
import { assessRequirements } from '../fit/builders';
import { getEmptyMessage } from '@/domain/documents/readiness';
import { insertSentence, usesSource } from '@/domain/letter/insertSentence';
import { buildLetter } from '@/domain/letter/letterFrame';
import { countContentWords } from '@/domain/letter/letterParts';
import { getTalkingPoints } from '@/domain/letter/talkingPoints';
import { parseBody } from '@/domain/lines/lineText';
import { createRecord, insertRecord } from '@/domain/records/changes';
import { collections, MAIN } from '@/domain/records/collections';
import { planWrite } from '@/domain/records/planWrite';
import { LANGUAGES } from '@/types/documentSettings.types';
import { createApplication } from '../applications/builders';
import { buildLetterSnapshot } from '../documents/snapshots';
import { createAchievement, createSkill } from '../evidence/builders';

const BLANK_BODY = 'Dear Hiring Manager,\n\n\n\nYours faithfully,\nAda Okafor';
const SOURCE = { evidenceId: 'saving', text: 'Saved $& more' };

test.each(LANGUAGES)('a blank letter in %s has no words, with or without a contact', (language) => {
  const wordCounts = [[], [{ name: 'Dr. Sam Lee' }]].map((contacts) => {
    const { lines } = buildLetter({
      application: createApplication({ contacts }),
      profile: { name: 'Ada Okafor' },
      language,
    });
    return countContentWords(lines, 'Ada Okafor');
  });
  expect(wordCounts).toEqual([0, 0]);
});

test.each([
  ['Dear Sam,\n\nI am applying.\n\nKind regards,\nAda', 3],
  [`${BLANK_BODY}\nP.S. Call me.`, 3],
  ['Bonjour à tous', 3],
])('%j has %i words', (body, expected) => {
  expect(countContentWords(parseBody('letter', body), 'Ada Okafor')).toBe(expected);
});

test('a letter with text only below its sign-off can be exported', () => {
  expect(
    getEmptyMessage(buildLetterSnapshot('Dear Sam,\n\nYours faithfully,\nI am applying.')),
  ).toBeUndefined();
});

test('a letter over its limit is refused with the limit and its length', () => {
  const letter = createRecord(MAIN, {
    recipient: '',
    subject: '',
    lines: parseBody('', 'a'.repeat(10_050)),
  });
  const changes = [
    insertRecord(collections.applications, createApplication({ id: 'role' })),
    insertRecord(collections.letter('role'), letter),
  ];
  expect(planWrite({ changes }, () => undefined).refusal).toEqual({
    reason: 'invalid',
    message: 'A letter holds at most 10,000 characters. This has 10,050.',
  });
});

describe('inserting an achievement', () => {
  /** The bar marks the cursor, before and after. */
  function insert(marked) {
    const markedLines = marked.split('\n').map((text, index) => ({ id: String(index), text }));
    const caretLine = markedLines.find(({ text }) => text.includes('|'));
    const { lines, caret } = insertSentence(
      markedLines.map(({ id, text }) => ({ id, text: text.replace('|', '') })),
      SOURCE,
      'en-GB',
      caretLine && { lineId: caretLine.id, offset: caretLine.text.indexOf('|') },
    );
    return lines
      .map(({ id, text }) =>
        id === caret.lineId ? `${text.slice(0, caret.offset)}|${text.slice(caret.offset)}` : text,
      )
      .join('\n');
  }

  test.each([
    ['', 'I saved $& more.|'],
    ['Hello.\n', 'Hello.\n\nI saved $& more.|'],
    [BLANK_BODY, 'Dear Hiring Manager,\n\nI saved $& more.|\n\nYours faithfully,\nAda Okafor'],
    ['Hi.\nKind regards,\nAda|', 'Hi.\n\nI saved $& more.|\n\nKind regards,\nAda'],
    ['|Dear Sam,\n\nOne.', 'Dear Sam,\n\nOne.\n\nI saved $& more.|'],
    ['One.| Two.', 'One. I saved $& more.| Two.'],
    ['One. |Two.', 'One. I saved $& more.| Two.'],
    ['O|ne. Two.', 'One. I saved $& more.| Two.'],
    ['One.\n\n|\n\nTwo.', 'One.\n\nI saved $& more.|\n\nTwo.'],
  ])('%j becomes %j', (before, after) => {
    expect(insert(before)).toBe(after);
  });

  test('the paragraph rests on the achievement', () => {
    const { lines } = insertSentence([{ id: 'a', text: 'One.' }], SOURCE, 'en-GB', {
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
  const [first, weak, second, unrelated] = texts.map((text) => createAchievement(text));
  const evidence = [createSkill('Payroll'), first, weak, second, unrelated];
  const { points, others } = getTalkingPoints(
    assessRequirements(['Payroll audits', 'Welding'], evidence),
    evidence,
  );
  expect(points.map(({ achievements }) => achievements)).toEqual([[first, second], []]);
  expect(others).toEqual([weak, unrelated]);
});
