// A job search in progress. Dates are relative to the day of seeding.
import type { StatusMove } from '../../src/domain/applications/statusMoves';
import type { Application, Role } from '../../src/types/application.types';
import { daysAfter, today } from '../../src/utils/days';

export type SampleApplication = Role &
  Pick<Application, 'id' | 'interviews' | 'contacts' | 'followUpDate'> & {
    savedDate: string;
    moves: StatusMove[];
  };

function getDay(offsetFromToday: number): string {
  return daysAfter(today(), offsetFromToday);
}

export const ANALYST_APPLICATIONS: SampleApplication[] = [
  {
    id: 'fabrikam',
    title: 'Senior Data Analyst',
    employer: 'Fabrikam Energy',
    location: 'Leeds (hybrid)',
    url: 'https://fabrikam.example/careers/senior-data-analyst',
    salaryNote: '£52,000 to £58,000',
    requirements: [
      'Advanced SQL',
      'Experience designing dashboards in Power BI or Tableau',
      'Confident presenting findings to senior stakeholders',
      'Demand forecasting',
      'Experience with Snowflake',
      'Mentoring junior colleagues',
    ],
    interviews: [{ id: 'panel', date: getDay(3), time: '10:30', place: '4 Wharf Street, Leeds' }],
    contacts: [
      { id: 'tom', name: 'Tom Okafor', role: 'Recruiter', email: 'tom.okafor@fabrikam.example' },
    ],
    savedDate: getDay(-24),
    moves: [
      { to: 'applied', date: getDay(-21), note: 'Through their careers page' },
      { to: 'interviewing', date: getDay(-6), note: 'Phone screen went well' },
    ],
  },
  {
    id: 'tailspin',
    title: 'Analytics Engineer',
    employer: 'Tailspin Travel',
    location: 'Remote, UK',
    deadline: getDay(2),
    requirements: [
      'Building and testing SQL models with dbt',
      'Automated data quality checks',
      'Version control with Git',
      'Experience with Snowflake',
      'Scheduling pipelines in Airflow',
    ],
    savedDate: getDay(-2),
    moves: [],
  },
  {
    id: 'lamna',
    title: 'Insight Analyst',
    employer: 'Lamna Healthcare',
    location: 'York',
    deadline: getDay(20),
    requirements: ['A degree in statistics or mathematics', 'Python or R', 'Tableau'],
    savedDate: getDay(-1),
    moves: [],
  },
  {
    id: 'woodgrove',
    title: 'Product Analyst',
    employer: 'Woodgrove Bank',
    location: 'Manchester',
    followUpDate: getDay(0),
    requirements: ['Designing and reading A/B tests', 'SQL and Python', 'Tableau'],
    savedDate: getDay(-12),
    moves: [{ to: 'applied', date: getDay(-9), note: 'Referred by Sam' }],
  },
  {
    id: 'fourth-coffee',
    title: 'Commercial Analyst',
    employer: 'Fourth Coffee',
    location: 'Leeds',
    requirements: ['Pricing and margin analysis', 'Advanced Excel', 'Experience with Snowflake'],
    savedDate: getDay(-6),
    moves: [{ to: 'applied', date: getDay(-4) }],
  },
  {
    id: 'proseware',
    title: 'BI Developer',
    employer: 'Proseware',
    location: 'Bradford',
    salaryNote: 'Offered £47,500',
    requirements: ['Power BI and DAX', 'Data modelling'],
    savedDate: getDay(-44),
    moves: [
      { to: 'applied', date: getDay(-41) },
      { to: 'interviewing', date: getDay(-30) },
      { to: 'offer', date: getDay(-3), note: 'They would like an answer within two weeks' },
    ],
  },
  {
    id: 'litware',
    title: 'Data Scientist',
    employer: 'Litware',
    location: 'London',
    requirements: ['Machine learning in production', 'Python'],
    savedDate: getDay(-42),
    moves: [
      { to: 'applied', date: getDay(-40) },
      { to: 'closed', date: getDay(-27), outcome: 'rejected' },
    ],
  },
  {
    id: 'wingtip',
    title: 'Supply Chain Analyst',
    employer: 'Wingtip Toys',
    location: 'Wakefield',
    requirements: ['Demand forecasting', 'Advanced Excel'],
    savedDate: getDay(-56),
    moves: [
      { to: 'applied', date: getDay(-54) },
      { to: 'closed', date: getDay(-15), outcome: 'noReply' },
    ],
  },
];
