import { expect, test } from 'vitest';
import { createAchievement, createEducation, createTool } from '../evidence/builders';
import { assessRequirements, confirmItems, createAnswers, dismissItems } from './builders';

/** Shares no word or concept with any requirement below, so only learning can suggest it. */
const achievement = createAchievement('Walked Priya through her first fortnight');

function listLearned(answered, requirement, items = [achievement]) {
  const records = [createAnswers('earlier', confirmItems(answered, ...items))];
  const [row] = assessRequirements([requirement], items, records);
  return row.evidence.filter(({ source }) => source === 'learned').map(({ item }) => item);
}

test.each([
  ['Mentoring junior staff', 'Experience of mentoring students'],
  ['Mentorship', 'Able to coach others'],
  ['Able to work under pressure', 'Stays calm under pressure'],
  ['Works well as part of a team', 'A team player'],
  ['Basic Life Support', 'Current BLS certificate'],
  ['18 months post registration experience', 'A minimum of 12 months post registration experience'],
  ['Excellent communication skills', 'Strong written and verbal communication'],
  ['5 years of experience', '5 years of experience'],
])('evidence confirmed for "%s" is suggested for "%s"', (answered, requirement) => {
  expect(listLearned(answered, requirement)).toEqual([achievement]);
});

test.each([
  ['Stock control', 'Infection control'],
  ['Time management', 'Budget management'],
  ['Driving licence', 'Forklift licence'],
  ['Experience of welding', 'Experience of payroll'],
])('evidence confirmed for "%s" is not suggested for "%s"', (answered, requirement) => {
  expect(listLearned(answered, requirement)).toEqual([]);
});

test('a learned item comes before a keyword match, and is not yet an answer', () => {
  const match = createAchievement('Mentoring');
  const records = [createAnswers('earlier', confirmItems('Mentoring', achievement))];
  expect(assessRequirements(['Mentoring'], [match, achievement], records)).toMatchObject([
    { answer: undefined, support: [achievement, match] },
  ]);
});

test('a tool that answered another part of the requirement is not carried over', () => {
  const [python, sql] = [createTool('Python'), createTool('SQL')];
  expect(listLearned('Python and SQL', 'SQL and Tableau', [python, sql])).toEqual([sql]);
});

test('a degree is not carried over to a higher level', () => {
  const degree = createEducation('BSc', { field: 'Adult Nursing' });
  expect(listLearned('Bachelor’s in adult nursing', 'Master’s in adult nursing', [degree])).toEqual(
    [],
  );
});

test('a dismissal in this application outranks a confirmation in another', () => {
  const records = [
    createAnswers('earlier', confirmItems('Mentoring', achievement)),
    createAnswers('role', dismissItems('Mentoring', achievement)),
  ];
  expect(assessRequirements(['Mentoring'], [achievement], records)[0].evidence).toEqual([]);
});
