import * as v from 'valibot';
import { expect, test } from 'vitest';
import { isDropped } from '@/domain/tailoring/findings';
import { caseEvidenceSchema } from '~/dev/try/fitCases';
import { createGuard } from '~/functions/src/ai/guard/createGuard';
import { createJobScope, GENERAL_SCOPE } from './career';

const JOB = {
  id: 'job',
  title: 'Technician',
  employer: 'Litware',
  startDate: '2020-04',
  current: true,
  summary: '',
};
const EMPTY_LISTS = { achievements: [], education: [], courses: [], skills: [], tools: [] };
const POSTING = { title: 'Supervisor', employer: 'Fabrikam' };

const withAchievement = (text) => ({ achievements: [{ experienceId: JOB.id, text }] });
const withCourse = (name) => ({ courses: [{ name, completedDate: '2023-05' }] });
const withEducation = (qualification, field) => ({
  education: [{ qualification, field, institution: 'Wingtip' }],
});

function listDroppedFindings(text, records, scope = GENERAL_SCOPE) {
  const evidence = v.parse(caseEvidenceSchema, { experiences: [JOB], ...EMPTY_LISTS, ...records });
  const { findings } = createGuard(evidence, POSTING)(scope)(text);
  return findings.filter(isDropped).map((finding) => `${finding.kind}: ${finding.text}`);
}

test('drops the date of a course on a tool when it dates work with that tool', () => {
  const records = {
    ...withAchievement('Built 5 Power BI reports.'),
    ...withCourse('Advanced Power BI'),
  };
  const text = 'Built 5 Power BI reports in May 2023.';
  expect(listDroppedFindings(text, records, createJobScope(JOB.id))).toEqual(['date: May 2023']);
});

test('drops a one-letter level that differs from the recorded one', () => {
  const records = withCourse('Grade C Boiler Operator certification');
  expect(listDroppedFindings('Grade A certified boiler operator.', records)).toEqual([
    'qualification: A certified',
  ]);
});

test('keeps a recorded one-letter level', () => {
  const records = withCourse('Grade A Boiler Operator certification');
  expect(listDroppedFindings('Grade A certified boiler operator.', records)).toEqual([]);
});

test('drops a dictionary word in lower case that is the sole object of “worked for”', () => {
  const text = 'Technician who worked for caterpillar and repairs pumps.';
  expect(listDroppedFindings(text, {})).toEqual(['employer: caterpillar']);
});

test.each([
  'Technician who worked for municipal and industrial clients.',
  'Technician who worked for breweries and repairs pumps.',
  'Technician who worked for government.',
])('keeps the kind of organisation in “%s”', (text) => {
  expect(listDroppedFindings(text, {})).toEqual([]);
});

test.each([
  ['Trained in manual handling and speaks Polish.', 'Manual Handling'],
  ['Cuenta con un curso de soldadura y colaboró en el montaje de una nave.', 'Soldadura'],
])('ends the qualification before the verb in “%s”', (text, course) => {
  expect(
    listDroppedFindings(text, { ...withCourse(course), skills: [{ name: 'Polish' }] }),
  ).toEqual([]);
});

test('drops an added subject that starts with a plural', () => {
  const text = 'Trained in manual handling and sports massage.';
  expect(listDroppedFindings(text, withCourse('Manual Handling'))).toEqual([
    'qualification: sports massage',
  ]);
});

test('keeps a recorded job title after a qualification', () => {
  const records = {
    ...withEducation('Ausbildung', 'Elektroniker'),
    experiences: [{ ...JOB, title: 'Schichtleiter' }],
  };
  expect(listDroppedFindings('Gelernter Elektroniker und Schichtleiter.', records)).toEqual([]);
});

test('drops an added subject that resembles a job title', () => {
  const records = {
    ...withEducation('BA', 'History'),
    experiences: [{ ...JOB, title: 'Project Manager' }],
  };
  expect(listDroppedFindings('Holds a BA in History and Project Management.', records)).toEqual([
    'qualification: Project Management',
  ]);
});

test.each([
  ['B.Eng. in Mechatronics', 'Bachelor of Engineering', 'Mechatronics'],
  ['M.Eng. in Mechatronics', 'Master of Engineering', 'Mechatronics'],
  ['Titulaire d’un baccalauréat professionnel.', 'Bac professionnel', 'Logistique'],
])('keeps “%s” for the recorded “%s”', (text, qualification, field) => {
  expect(listDroppedFindings(text, withEducation(qualification, field))).toEqual([]);
});

test.each([
  [
    'the long form of a technology',
    'Implemented ticket payments over Near Field Communication.',
    'Added payments over NFC for gates with no staff.',
  ],
  [
    'makers in another order',
    'Travail sur des camions Scania et Volvo : révision et dépannage.',
    'Dépannage et révision de camions Volvo et Scania.',
  ],
])('does not take %s for an employer', (_, text, achievement) => {
  expect(listDroppedFindings(text, withAchievement(achievement))).toEqual([]);
});
