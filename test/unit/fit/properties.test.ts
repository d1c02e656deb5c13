import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assessRequirements } from './builders';
import { splitAtPhrases } from '@/domain/fit/phrases';
import {
  createAchievement,
  createCourse,
  createEducation,
  createExperience,
  createSkill,
  createTool,
} from '../evidence/builders';

const CASELESS_WORDS = `SQL C++ C# .NET Node.js CI/CD A/B R&D P&L Power BI API APIs AWS iOS B.Sc
  policy policies nurse’s nurses Sécurité Straße Учёт ΟΔΟΣ 簿記 the of and with experience years 5 27001
  track record social work managed managing e-mail`.split(/\s+/);
const CASED_WORDS = ['C', 'R', 'Go', 'go', 'IT', 'it', '(BLS)', 'BLS', 'grade', 'Teams', 'team'];

const createTextArbitrary = (words, maxLength) =>
  fc
    .array(fc.tuple(fc.constantFrom(...words), fc.constantFrom(' ', ' ', ', ', '/', '-', '. ')), {
      minLength: 1,
      maxLength,
    })
    .map((parts) => parts.flat().slice(0, -1).join(''));

function createInputArbitraries(words) {
  const createItem = fc.constantFrom(
    createAchievement,
    createCourse,
    createEducation,
    createExperience,
    createSkill,
    createTool,
  );
  return {
    requirements: fc.array(createTextArbitrary(words, 6), { minLength: 1, maxLength: 6 }),
    drafts: fc.array(fc.tuple(createItem, createTextArbitrary(words, 3)), { maxLength: 8 }),
  };
}

const { requirements, drafts } = createInputArbitraries([...CASELESS_WORDS, ...CASED_WORDS]);
const evidence = drafts.map((list) => list.map(([createItem, text]) => createItem(text)));
const pairWithShuffle = (lists) =>
  lists.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );

const getLabels = (...input) => assessRequirements(...input).map(({ coverage }) => coverage);
const assertProperty = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 20270107, numRuns: 500 });

test('more evidence never lowers a label', () => {
  const rank = (label) => ['none', 'partial', 'covered'].indexOf(label);
  assertProperty(requirements, evidence, evidence, (lines, items, added) => {
    const after = getLabels(lines, [...items, ...added]);
    getLabels(lines, items).forEach((before, row) =>
      expect(rank(after[row])).toBeGreaterThanOrEqual(rank(before)),
    );
  });
});

test('the order of the evidence and of the requirements changes nothing in a row', () => {
  assertProperty(
    pairWithShuffle(requirements),
    pairWithShuffle(evidence),
    ([lines, shuffledLines], [items, shuffledItems]) => {
      const rows = assessRequirements(lines, items);
      expect(assessRequirements(shuffledLines, shuffledItems)).toEqual(
        shuffledLines.map((line) => rows[lines.indexOf(line)]),
      );
    },
  );
});

test('letter case changes no label', () => {
  const caseless = createInputArbitraries(CASELESS_WORDS);
  const recase = fc.constantFrom(
    (text) => text,
    (text) => text.toUpperCase(),
    (text) => text.toLowerCase(),
  );
  assertProperty(
    caseless.requirements,
    caseless.drafts,
    recase,
    recase,
    (lines, items, first, second) => {
      const recased = getLabels(
        lines.map(first),
        items.map(([createItem, text]) => createItem(second(text))),
      );
      expect(recased).toEqual(
        getLabels(
          lines,
          items.map(([createItem, text]) => createItem(text)),
        ),
      );
    },
  );
});

test('highlighting gives back any text whole', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    createTextArbitrary(CASELESS_WORDS, 8),
  );
  assertProperty(anyText, (text) => {
    const [{ matchedWords }] = assessRequirements(
      [text],
      [createAchievement(text), createSkill(text)],
    );
    expect(splitAtPhrases(text, matchedWords).join('')).toBe(text);
  });
});
