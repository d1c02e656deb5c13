import { describe, expect, test } from 'vitest';
import { findCommonGaps, findGapSuggestions } from '@/domain/fit/commonGaps';
import { createAchievement, createSkill, createTool } from '../evidence/builders';
import { confirmItems, createAnswers, dismissItems, createVerdictAnswer } from './builders';

const createApplication = (...requirements) => ({ status: 'applied', requirements });

function listGaps(applications, ...evidence) {
  return findCommonGaps(applications, evidence, []).map(
    ({ term, askedBy }) => `${term}: ${askedBy.length}`,
  );
}

/** Lists the gaps of one application per requirement, with no evidence. */
const listGapsAcross = (...requirements) =>
  listGaps(requirements.map((requirement) => createApplication(requirement)));

const applications = [
  createApplication('SQL and Tableau', 'Tableau Server', 'Attention to detail'),
  createApplication('Confident with Power BI or Tableau', 'Great attention to detail'),
  createApplication('Tableau, Power BI, SQL', 'Forklift licence'),
];

test('gaps are sorted by the number of applications that ask for them', () => {
  expect(listGaps(applications, createSkill('SQL'))).toEqual([
    'Tableau: 3',
    'Attention to detail: 2',
    'Power BI: 2',
    'Forklift licence: 1',
  ]);
});

test('a term that the evidence mentions is not a gap', () => {
  expect(
    listGaps(
      applications,
      createSkill('SQL'),
      createTool('Tableau Server'),
      createTool('Power BI'),
    ),
  ).toEqual(['Attention to detail: 2', 'Forklift licence: 1']);
});

test('a requirement labelled "none" stays a gap, even with another form of its word', () => {
  expect(listGaps([createApplication('Mentoring')], createAchievement('Mentored two'))).toEqual([
    'Mentoring: 1',
  ]);
});

test('"Registered" is no gap of its own', () => {
  expect(listGapsAcross('Registered Midwife', 'Registered Paramedic')).toEqual([
    'Registered Midwife: 1',
    'Registered Paramedic: 1',
  ]);
});

test('an alternative is no gap when the other is met', () => {
  expect(listGaps([createApplication('Oracle or SAP')], createTool('SAP'))).toEqual([]);
});

test('closed applications are ignored', () => {
  expect(listGaps([{ ...createApplication('Welding'), status: 'closed' }])).toEqual([]);
});

test('words that every advert uses are not gaps', () => {
  expect(listGapsAcross('Thrives in a fast-paced environment')).toEqual([]);
});

test('a modifier is not part of the term', () => {
  expect(listGapsAcross('Advanced Excel', 'Basic Excel')).toEqual(['Excel: 2']);
});

test('a name is found inside different terms', () => {
  expect(listGapsAcross('Tableau dashboards', 'Tableau reporting')).toEqual(['Tableau: 2']);
});

test('an ordinary word inside different terms is not a shared gap', () => {
  expect(listGapsAcross('Stock control', 'Infection control')).toEqual([
    'Stock control: 1',
    'Infection control: 1',
  ]);
});

test('a hyphenated compound stays whole', () => {
  expect(listGapsAcross('Back-end services', 'Back-end testing')).toEqual(['Back-end: 2']);
});

test('a gap carries the requirement that asks for it', () => {
  const requirement = 'Must have a forklift licence';
  const application = createApplication(requirement);
  expect(findCommonGaps([application], [], [])).toMatchObject([
    { term: 'forklift licence', askedBy: [{ application, requirement }] },
  ]);
});

test('the order of the applications does not change the result', () => {
  const first = { ...createApplication('Diploma'), id: 'first' };
  const second = { ...createApplication('A diploma'), id: 'second' };
  expect(listGaps([second, first])).toEqual(listGaps([first, second]));
});

describe('with answers', () => {
  const mentored = createAchievement('Mentored two');
  const findGaps = (requirement, answer) =>
    findCommonGaps(
      [{ ...createApplication(requirement), id: 'role' }],
      [mentored],
      [createAnswers('role', answer)],
    );

  test('a confirmed requirement is no gap', () => {
    expect(findGaps('Mentoring', confirmItems('Mentoring', mentored))).toEqual([]);
  });

  test('a requirement that does not apply is no gap', () => {
    expect(findGaps('Mentoring', createVerdictAnswer('Mentoring', 'notApplicable'))).toEqual([]);
  });

  test('a real gap is listed although it names no missing term', () => {
    const requirement = '10 years of experience';
    expect(findGaps(requirement, createVerdictAnswer(requirement, 'gap'))).toMatchObject([
      { term: requirement, askedBy: [{ isMarked: true }] },
    ]);
  });

  test('a gap suggests the evidence that words it differently', () => {
    const [gap] = findGaps('Mentoring', dismissItems('Mentoring'));
    expect(findGapSuggestions(gap, [mentored])).toEqual([mentored]);
  });

  test('a gap never suggests a dismissed item', () => {
    const [gap] = findGaps('Mentoring', dismissItems('Mentoring', mentored));
    expect(findGapSuggestions(gap, [mentored])).toEqual([]);
  });
});
