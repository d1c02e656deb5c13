import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { tryFit } from '~/dev/try/fit';
import { assessRequirements } from './builders';
import {
  createAchievement,
  createCourse,
  createExperience,
  createSkill,
} from '../evidence/builders';

const getCoverage = (requirement, ...evidence) =>
  assessRequirements([requirement], evidence)[0].coverage;

test('every model-labelled case holds', async () => {
  const file = 'test/fixtures/fit.json';
  const cases = JSON.parse(readFileSync(file, 'utf8'));
  expect(await tryFit(file)).toEqual(
    Object.fromEntries(cases.map(({ id, expected }) => [id, expected])),
  );
});

test('C++, R and Java cover C++ and nothing that merely looks like them', () => {
  const rows = assessRequirements(
    ['C++', 'C#', 'R&D budgeting', 'JavaScript'],
    [createSkill('C++'), createSkill('R'), createSkill('Java')],
  );
  expect(rows.map(({ coverage }) => coverage)).toEqual(['covered', 'none', 'none', 'none']);
});

describe('a skill or tool', () => {
  test.each([
    ['C', 'C/C++ for drivers'],
    ['C', 'C & C++'],
    ['C++', 'C++17 or later'],
    ['C#', 'C#.NET services'],
    ['C#', 'C♯'],
    ['F#', 'F#, OCaml'],
    ['.NET', 'C#/.NET'],
    ['.NET', '(.Net 8)'],
    ['Node.js', 'NodeJS services'],
    ['CI/CD', 'Owns CI / CD.'],
    ['A/B testing', 'A/B-testing'],
    ['R&D', 'R & D budgets'],
    ['P&L', 'Ran several P&Ls'],
    ['FP&A', 'FP&A or audit'],
    ['R', 'Python/R'],
    ['r', 'R-based models'],
    ['Go', 'Services in Go.'],
    ['IT', 'IT literate'],
    ['UX', 'UI/UX'],
    ['SQL', 'Python+SQL'],
    ['SQL', '“SQL”'],
    ['SQL', 'ＳＱＬ'],
    ['Excel', 'Uses Excel.Must drive'],
    ['Excel', 'Excel’s solver'],
    ['Less', 'Less or Sass'],
    ['Teams', 'Microsoft Teams'],
    ['Airflow', 'Airﬂow'],
    ['Power BI', 'Power\u00a0BI'],
    ['Problem-solving', 'Problem solving'],
    ['Coordination', 'Co-ordination of rotas'],
    ['WiFi', 'Wi-Fi surveys'],
    ['E-commerce', 'Ecommerce'],
    ['Spreadsheets', 'Spreadsheet modelling'],
    ['User Experience (UX)', 'UX'],
    ['Software as a Service (SaaS)', 'SaaS'],
    ['Advanced Life Support (ALS)', 'ALS provider'],
    ['Kubernetes (K8s)', 'K8s clusters'],
    ['Simple Storage Service (S3)', 'Stores files in S3'],
    ['Бухгалтерия', 'БУХГАЛТЕРИЯ и аудит'],
    ['Python', 'Pythonでの開発経験'],
    ['簿記', '簿記の資格'],
    ['项目管理', '具有项目管理经验'],
  ])('%s covers "%s"', (name, requirement) => {
    expect(getCoverage(requirement, createSkill(name))).toBe('covered');
  });

  test.each([
    ['C', 'C#'],
    ['C', 'GCSE Maths at grade C'],
    ['C', 'GCSEs at grades A to C'],
    ['C', 'GCSE Maths, 4/C or above'],
    ['C', 'Briefs the C-suite'],
    ['C', 'A/C servicing'],
    ['R', 'A/R ledger'],
    ['R', 'R & D'],
    ['R', 'Oracle(R) reports'],
    ['Go', 'Happy to go on site'],
    ['Go', 'Go-to-market plans'],
    ['Go', 'Go the extra mile'],
    ['IT', 'Gets it done'],
    ['Node.js', 'Vue.js'],
    ['Node.js', 'Lymph node biopsy'],
    ['CI/CD', 'CD mastering'],
    ['Security+', 'Security clearance'],
    ['Canva', 'Canvas LMS'],
    ['DB', 'DBS check'],
    ['SQL', 'NoSQL'],
  ])('%s says nothing about "%s"', (name, requirement) => {
    expect(getCoverage(requirement, createSkill(name))).toBe('none');
  });

  test.each([
    ['Teams', 'Team player'],
    ['Payroll (UK)', 'Right to work in the UK'],
    ['Spanish (Fluent)', 'Fluent French'],
    ['React Native', 'React'],
    ['Chinese (C1)', 'German at C1'],
  ])('%s only shares a word with "%s"', (name, requirement) => {
    expect(getCoverage(requirement, createSkill(name))).toBe('partial');
  });
});

test.each([
  ['Writes policies and processes', 'Wrote the policy for a process', 'covered'],
  ['KPIs and APIs', 'One KPI per API', 'covered'],
  ['Liaise with GPs and TAs', 'Briefed a GP and a TA', 'covered'],
  ['Headaches and coaches', 'Treated a coach for a headache', 'covered'],
  ['Root-cause analyses', 'Analysis of each cause', 'covered'],
  ['Children’s wards', 'Each child on the ward', 'covered'],
  ['Social work', 'Social work placement', 'covered'],
  ['Straßenbau und Prüfung', 'Prufung im Strassenbau', 'covered'],
  ['تقارير مالية', 'أعددت تقارير مالية', 'covered'],
  ['CI/CD', 'Set up CI/CD', 'partial'],
  ['IT support', 'Gave it support', 'partial'],
  ['A track record in sales', 'Kept records of track repairs', 'none'],
  ['Budgets over £30,000', 'Served 5,000 guests', 'none'],
  ['Erfahrung mit der Buchhaltung', 'Erfahrung mit der Pflege', 'none'],
  ['Expérience dans la vente', 'Expérience dans la cuisine', 'none'],
  ['Experiencia con los clientes', 'Experiencia con los motores', 'none'],
  ['constructor', 'Built a wall', 'none'],
])('"%s" against "%s" is %s', (requirement, text, expected) => {
  expect(getCoverage(requirement, createAchievement(text))).toBe(expected);
});

test('names of employers, providers and places are not evidence', () => {
  const job = createExperience('Cleaner', { employer: 'Google Cloud', location: 'London' });
  expect(
    getCoverage('Google Cloud, London', job, createCourse('First aid', { provider: 'Google' })),
  ).toBe('none');
});
