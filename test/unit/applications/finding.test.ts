import { describe, expect, it } from 'vitest';
import { findLookalike, indexRoles } from '@/domain/applications/duplicates';
import { searchApplications } from '@/domain/applications/search';
import { sortApplications } from '@/domain/applications/sorting';
import { createApplication } from './builders';

const joinIds = (applications) => applications.map(({ id }) => id).join(' ');

describe('search', () => {
  const all = [
    createApplication({ id: 'a', title: 'Ingénieur', employer: 'L’Oréal', location: 'Zürich' }),
    createApplication({
      id: 'b',
      title: 'C++ Developer',
      employer: 'Ørsted',
      source: 'LinkedIn',
      tags: ['remote'],
      priority: 'high',
    }),
    createApplication({
      id: 'c',
      employer: 'Озон',
      contacts: [
        {
          id: 'p',
          name: 'Łucja Nowak',
          role: 'Talent partner',
          email: 'ln@ozon.example',
          phone: '(503) 555-0119',
        },
      ],
    }),
    createApplication({ id: 'd', employer: '楽天', status: 'closed', outcome: 'rejected' }),
  ];

  it.each([
    ['INGENIEUR', 'a'],
    ["l'oreal", 'a'],
    ['zurich  loreal', 'a'],
    ['orsted', 'b'],
    ['c++', 'b'],
    ['озон', 'c'],
    ['lucja', 'c'],
    ['talent partner', 'c'],
    ['ln@ozon', 'c'],
    ['555-0119', 'c'],
    ['5035550119', 'c'],
    ['linkedin', 'b'],
    ['remote', 'b'],
    ['high priority', 'b'],
    ['楽天', 'd'],
    ['rejected', 'd'],
    ['ánalyst', 'c d'],
    ['  ', 'a b c d'],
    ['.*', ''],
    ['undefined', ''],
  ])('for "%s" finds "%s"', (query, found) => {
    expect(joinIds(searchApplications(all, query))).toBe(found);
  });
});

describe('sorting', () => {
  const all = [
    createApplication({
      id: 'a',
      employer: 'Zeta',
      title: 'b',
      statusDate: '2027-01-02',
      priority: 'low',
      followUpDate: '2027-01-05',
    }),
    createApplication({
      id: 'b',
      employer: 'Épée',
      title: 'D',
      statusDate: '2027-01-04',
      deadline: '2027-01-01',
    }),
    createApplication({
      id: 'c',
      employer: 'acme',
      title: 'C',
      priority: 'high',
      statusDate: '2027-01-01',
      deadline: '2027-02-01',
    }),
    createApplication({
      id: 'd',
      employer: 'Fable',
      title: 'A',
      statusDate: '2027-01-03',
      deadline: '2027-01-07',
    }),
  ];

  it.each([
    ['statusDate', true, 'b d a c'],
    ['statusDate', false, 'c a d b'],
    ['deadline', false, 'd c b a'],
    ['nextStep', false, 'a d c b'],
    ['employer', false, 'c b d a'],
    ['title', false, 'd a c b'],
    ['priority', false, 'c a b d'],
    ['priority', true, 'a c b d'],
  ] as const)('by %s, descending: %s', (field, isDescending, expected) => {
    const clock = { today: '2027-01-07', time: '12:00' };
    expect(joinIds(sortApplications(all, { field, isDescending }, clock))).toBe(expected);
  });
});

describe('a role that looks like one already saved', () => {
  const createRole = ([title, employer, url]: string[]) => ({ title, employer, url });
  const looksAlike = (saved, typed) =>
    findLookalike(createRole(typed), indexRoles([createRole(saved)])) !== undefined;

  it.each([
    [
      ['Data Analyst', 'Northwind'],
      [' data  analyst', 'NORTHWIND Ltd.'],
    ],
    [
      ['Sr. Front-end Developer', 'Nestlé S.A.'],
      ['Senior Frontend Developer', 'Nestle'],
    ],
    [
      ['Buyer', 'Marks & Spencer'],
      ['Buyer', 'Marks and Spencer plc'],
    ],
    [
      ['Analyst', 'Озон'],
      ['analyst', 'ОЗОН'],
    ],
    [
      ['Nurse', 'NHS', 'https://www.jobs.example/view/12/?utm_source=x'],
      ['', '', 'jobs.example/view/12'],
    ],
  ])('is found: %j and %j', (saved, typed) => {
    expect(looksAlike(saved, typed)).toBe(true);
  });

  it.each([
    [
      ['Analyst', 'Озон'],
      ['Analyst', '楽天'],
    ],
    [
      ['C++ Developer', 'Acme'],
      ['C# Developer', 'Acme'],
    ],
    [
      ['Analyst', 'Acme'],
      ['Senior Analyst', 'Acme'],
    ],
    [
      ['Analyst', 'SAS'],
      ['Analyst', 'AG'],
    ],
    [
      ['Analyst', 'Acme'],
      ['', ''],
    ],
    [
      ['Nurse', 'NHS', 'https://jobs.example/view?jk=1'],
      ['Porter', 'NHS', 'https://jobs.example/view?jk=2'],
    ],
    [
      ['Nurse', 'NHS', 'https://jobs.example/'],
      ['Porter', 'NHS', 'jobs.example'],
    ],
  ])('is not imagined: %j and %j', (saved, typed) => {
    expect(looksAlike(saved, typed)).toBe(false);
  });
});
