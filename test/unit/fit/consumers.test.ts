import { expect, test } from 'vitest';
import { buildSections } from '@/domain/cv/buildSections';
import { createRelevance } from '@/domain/cv/relevance';
import { getTalkingPoints } from '@/domain/letter/talkingPoints';
import { createAchievement, createSkill } from '../evidence/builders';
import { assessRequirements, confirmItems, createAnswers, dismissItems } from './builders';

const REQUIREMENT = 'Payroll audits';
const keywordMatch = createAchievement('Filed the payroll audits');
const chosenItem = createAchievement('Checked every wage slip');
const evidence = [keywordMatch, chosenItem];

const assessWithAnswer = (answer) =>
  assessRequirements([REQUIREMENT], evidence, [createAnswers('role', answer)]);

function listAnsweringLines(rows, items) {
  const { getRequirements } = createRelevance(rows);
  return buildSections(undefined, items)
    .flatMap(({ lines }) => lines)
    .filter((line) => getRequirements(line).length > 0)
    .map(({ text }) => text);
}

test('on a CV, the confirmed item answers the requirement in place of the keyword match', () => {
  const rows = assessWithAnswer(confirmItems(REQUIREMENT, chosenItem));
  expect(listAnsweringLines(rows, evidence)).toEqual([chosenItem.text]);
});

test('the label "Front end" does not answer "back-end services"', () => {
  const items = [createSkill('CSS', { group: 'Front end' })];
  expect(listAnsweringLines(assessRequirements(['Back-end services'], items), items)).toEqual([]);
});

test('a letter is offered the confirmed item', () => {
  const { points } = getTalkingPoints(
    assessWithAnswer(confirmItems(REQUIREMENT, chosenItem)),
    evidence,
  );
  expect(points).toMatchObject([{ achievements: [chosenItem] }]);
});

test('a letter is never offered a dismissed item', () => {
  const { points } = getTalkingPoints(
    assessWithAnswer(dismissItems(REQUIREMENT, keywordMatch)),
    evidence,
  );
  expect(points[0].achievements).not.toContain(keywordMatch);
});
