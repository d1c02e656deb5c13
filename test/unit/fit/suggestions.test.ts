import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import vocabularyLines from '@/domain/fit/related/vocabulary.json';
import { listTerms } from '@/domain/fit/keywords';
import { compileVocabulary } from '~/dev/assets/vocabulary';
import { trySupport } from '~/dev/try/support';
import {
  createAchievement,
  createCourse,
  createEducation,
  createExperience,
  createSkill,
  createTool,
} from '../evidence/builders';
import { assessRequirement, listItems } from './builders';

function listSuggestions(requirement, ...evidence) {
  return assessRequirement(requirement, ...evidence)
    .evidence.filter(({ source }) => source !== 'keyword')
    .map(({ item }) => item);
}

test('the shipped vocabulary is current: run `npm run vocabulary` after changing it or the stemmer', () => {
  expect(vocabularyLines).toEqual(compileVocabulary());
});

test.each([
  ['Mentorship', createAchievement('Mentored 12 nurses')],
  ['Teaching', createAchievement('Taught evening classes')],
  ['Basic Life Support', createCourse('BLS')],
  ['Certified Wound Specialist', createCourse('CWS')],
  ['CWS required', createCourse('Certified Wound Specialist')],
  ['Electronic health records', createTool('Epic')],
  ['Tableau or similar', createTool('Looker')],
  ['Attention to detail', createAchievement('Caught 40 invoice errors')],
  ['Kenntnisse in der Buchhaltung', createSkill('Kreditorenbuchhaltung')],
  ['Projektsteuerung', createAchievement('Drei Projekte gesteuert')],
  ['Fire alarms', createAchievement('Serviced smoke detectors')],
  ['Confident use of ICT', createTool('Google Classroom')],
  ['Class 1 licence', createCourse('Category C+E')],
  ['Anglais courant', createSkill('English')],
  ['Capacidad de negociación', createAchievement('Negocié contratos')],
])('"%s" suggests evidence that shares no keyword', (requirement, item) => {
  const row = assessRequirement(requirement, item, createAchievement('Hung doors'));
  expect({ coverage: row.coverage, items: listItems(row) }).toEqual({
    coverage: 'none',
    items: [item],
  });
});

test('another product is not suggested for a named one', () => {
  expect(listSuggestions('Tableau', createTool('Looker'))).toEqual([]);
});

test('an item that shares only a general word is listed as a keyword match, and is not support', () => {
  const item = createAchievement('Tidied the practice');
  expect(assessRequirement('Cytology best practice', item)).toMatchObject({
    evidence: [{ item, source: 'keyword' }],
    support: [],
  });
});

describe('degree levels', () => {
  test.each([
    ['Bachelor’s degree', 'B.Sc.'],
    ['Educated to degree level', 'MEng'],
    ['High school diploma or GED', 'BA'],
    ['Abgeschlossenes Studium', 'Master of Arts'],
    ['Bac+3', 'Licence'],
    ['Titulación universitaria', 'Grado'],
  ])('"%s" is supported by a %s', (requirement, qualification) => {
    const item = createEducation(qualification);
    expect(assessRequirement(requirement, item).support).toEqual([item]);
  });

  test.each([
    ['Master’s degree in nursing', 'BSc Nursing'],
    ['Bachelor’s degree', 'HND'],
    ['A high degree of autonomy', 'BSc'],
    ['MS Office', 'MSc'],
  ])('"%s" does not suggest a %s', (requirement, qualification) => {
    expect(assessRequirement(requirement, createEducation(qualification)).support).toEqual([]);
  });
});

test('a licence lists the certificate before the deed', () => {
  const [deed, certificate] = [createAchievement('Drove a forklift'), createCourse('Forklift')];
  expect(listSuggestions('Forklift licence', deed, certificate)[0]).toBe(certificate);
});

test('a length of time lists the related jobs, and no other', () => {
  const [nurse, florist] = [createExperience('Staff Nurse'), createExperience('Florist')];
  expect(listSuggestions('18 months post registration experience', florist, nurse)).toEqual([
    nurse,
  ]);
});

test('a length of time with no subject lists every job', () => {
  const jobs = [createExperience('Florist', { current: true }), createExperience('Porter')];
  expect(listSuggestions('5+ years of relevant experience', ...jobs)).toEqual(jobs);
});

describe('stems', () => {
  const countStems = (words) => new Set(listTerms(words).map(({ stem }) => stem)).size;

  test.each([
    'lead led leading leader leadership',
    'manage managed manager management',
    'organise organized organisation organizational',
    'analyse analysis analyst analytical',
    'care cared caring',
    'plan plans planned planning',
    'leiten geleitet Leitung Leiter',
    'encadrer encadré encadrement',
  ])('"%s" share one', (words) => expect(countStems(words)).toBe(1));

  test.each([
    'mental mentor',
    'hospital hospitality',
    'appraisal apprentice',
    'conference confidential',
  ])('"%s" do not share one', (words) => expect(countStems(words)).toBe(2));
});

// Model-labelled careers. Tune on the first file only.
test.each([
  ['tuning', 0.9],
  ['heldOut', 0.7],
])(
  'in the %s careers, a supporting item is among the first three for at least %d of them',
  async (name, minShare) => {
    const file = `test/fixtures/support/${name}.json`;
    const listedIds = await trySupport(file);
    const supported = JSON.parse(readFileSync(file, 'utf8'))
      .flatMap(({ requirements }) => requirements)
      .filter(({ supportedBy }) => supportedBy.length > 0);
    const found = supported.filter(({ id, supportedBy }) =>
      listedIds[id].slice(0, 3).some((evidenceId) => supportedBy.includes(evidenceId)),
    );
    expect(found.length / supported.length).toBeGreaterThanOrEqual(minShare);
  },
);
