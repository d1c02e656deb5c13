// The career of a fictional data analyst.
import { createRecord } from '../../src/domain/records/changes';
import { MAIN } from '../../src/domain/records/collections';
import type { Evidence, EvidenceFields } from '../../src/types/evidence.types';
import type { Profile } from '../../src/types/profile.types';

export const ANALYST_PROFILE: Profile = createRecord(MAIN, {
  name: 'Priya Raman',
  headline: 'Data Analyst',
  email: 'priya.raman@example.test',
  phone: '+44 7700 900123',
  location: 'Leeds, UK',
  links: ['https://priyaraman.example'],
  extraLine: 'Full right to work in the UK',
  summary:
    'Data analyst with a background in retail and logistics. I turn untidy operational data into reports that managers act on. Happiest when a slow manual process becomes a tested SQL model.',
});

function createAchievements(experienceId: string, texts: string[]): [string, EvidenceFields][] {
  return texts.map((text, index) => [
    `${experienceId}-${index + 1}`,
    { kind: 'achievement', experienceId, text },
  ]);
}

const FIELDS_BY_ID: [string, EvidenceFields][] = [
  [
    'northwind',
    {
      kind: 'experience',
      title: 'Data Analyst',
      employer: 'Northwind Traders',
      location: 'Leeds',
      startDate: '2022-05',
      current: true,
      summary: 'Reporting and analysis for the buying and supply teams of a grocery wholesaler.',
    },
  ],
  ...createAchievements('northwind', [
    'Rebuilt the weekly sales report as SQL models in dbt, cutting its preparation from two days to 40 minutes',
    'Designed Power BI dashboards on stock and margin that 60 buyers and depot managers use every day',
    'Ran A/B tests on checkout offers and presented the findings to senior stakeholders, lifting average order value by 6%',
    'Introduced automated data quality checks in Python that catch pricing errors before they reach invoices',
  ]),
  [
    'contoso',
    {
      kind: 'experience',
      title: 'Reporting Analyst',
      employer: 'Contoso Freight',
      location: 'Sheffield',
      startDate: '2019-09',
      endDate: '2022-04',
      current: false,
      summary: '',
    },
  ],
  ...createAchievements('contoso', [
    'Responsible for the monthly performance pack for 14 depots, built in Excel and SQL Server',
    'Built a demand forecast that reduced agency driver spend by £85,000 a year',
    'Trained 25 depot supervisors to answer their own questions with pivot tables',
  ]),
  [
    'code-club',
    {
      kind: 'experience',
      category: 'volunteering',
      title: 'Mentor',
      employer: 'Leeds Code Club',
      startDate: '2021-01',
      endDate: '2023-07',
      current: false,
      summary: 'Weekly Python sessions for teenagers.',
    },
  ],
  [
    'degree',
    {
      kind: 'education',
      qualification: 'BSc',
      field: 'Mathematics and Statistics',
      institution: 'University of Sheffield',
      startDate: '2016',
      endDate: '2019',
      grade: '2:1',
    },
  ],
  [
    'power-bi-course',
    {
      kind: 'course',
      name: 'Power BI Data Analyst Associate',
      provider: 'Microsoft',
      completedDate: '2023-03',
    },
  ],
  ['sql', { kind: 'skill', name: 'SQL', level: 'advanced', group: 'Programming' }],
  ['python', { kind: 'skill', name: 'Python', level: 'working', group: 'Programming' }],
  ['forecasting', { kind: 'skill', name: 'Forecasting', level: 'working', group: 'Analysis' }],
  [
    'data-modelling',
    { kind: 'skill', name: 'Data modelling', level: 'working', group: 'Analysis' },
  ],
  ['ab-testing', { kind: 'skill', name: 'A/B testing', level: 'working', group: 'Analysis' }],
  ['tamil', { kind: 'skill', name: 'Tamil', isLanguage: true, proficiency: 'Fluent' }],
  ['french', { kind: 'skill', name: 'French', isLanguage: true, proficiency: 'B1' }],
  ['power-bi', { kind: 'tool', name: 'Power BI', yearsUsed: 4 }],
  ['excel', { kind: 'tool', name: 'Excel', yearsUsed: 7 }],
  ['dbt', { kind: 'tool', name: 'dbt', yearsUsed: 2 }],
  ['git', { kind: 'tool', name: 'Git' }],
];

// Evidence is ordered by createdAt, so each item is 1 ms newer than the previous one.
export const ANALYST_EVIDENCE: Evidence[] = FIELDS_BY_ID.map(([id, fields], index) =>
  createRecord(id, fields, new Date(Date.UTC(2026, 0, 1) + index).toISOString()),
);
