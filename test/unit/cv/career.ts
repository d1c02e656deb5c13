import { buildSections } from '../../../src/domain/cv/buildSections';
import { created } from '../../../src/domain/records/changes';

let clock = Date.UTC(2026, 0, 1);
export const item = (id, fields) => created(id, fields, new Date((clock += 1000)).toISOString());

export const job = (id, title, employer, startDate, endDate?, summary = '') =>
  item(id, { kind: 'experience', title, employer, startDate, endDate, current: !endDate, summary });

export const achievement = (id, text, experienceId?, metric?) =>
  item(id, { kind: 'achievement', text, experienceId, metric });

export const profile = item('main', {
  name: 'Ada Byron',
  links: [],
  summary: 'Analyst of six years.',
});

export const evidence = [
  job('contoso', 'Junior Analyst', 'Contoso', '2018-09', '2021-01'),
  job('northwind', 'Analyst', 'Northwind', '2021-02', undefined, 'Reporting for 12 depots.'),
  achievement('close', 'Cut the month-end close by 30% with SQL', 'northwind'),
  achievement('coach', 'Coached four graduates', 'northwind'),
  achievement('stock', 'Built stock forecasts in Python', 'contoso'),
  achievement('prize', 'Won the regional chess prize'),
  item('degree', {
    kind: 'education',
    institution: 'Leeds',
    qualification: 'BSc',
    field: 'Maths',
    startDate: '2014',
    endDate: '2017',
    grade: '2:1',
  }),
  item('course', {
    kind: 'course',
    name: 'Data Ethics',
    provider: 'ODI',
    completedDate: '2022-05',
  }),
  item('server', { kind: 'skill', name: 'SQL Server' }),
  item('sql', { kind: 'skill', name: 'SQL' }),
  item('excel', { kind: 'tool', name: 'Excel' }),
];

export const sections = buildSections(profile, evidence);

export const cv = item('cv', {
  name: 'Ada Byron CV',
  kind: 'base',
  design: 'classic',
  paper: 'a4',
  sections,
});

export const itemOf = (id) => evidence.find((known) => known.id === id);
export const keysOf = (list) => list.map(({ key }) => key);
export const sectionOf = (list, key) => list.find((section) => section.key === key);
export const bodyOf = (list, key) => sectionOf(list, key)?.body;
export const withBody = (list, key, body) =>
  list.map((section) => (section.key === key ? { ...section, body } : section));
export const evidenceWith = (id, fields) =>
  evidence.map((known) => (known.id === id ? { ...known, ...fields } : known));
export const evidenceWithout = (...ids) => evidence.filter(({ id }) => !ids.includes(id));
