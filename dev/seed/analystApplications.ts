// A job search in progress. Dates are relative to the day of seeding.
import type { StatusMove } from '../../src/domain/applications/statusMoves';
import type { Application, Role } from '../../src/types/application.types';
import { daysAfter, today } from '../../src/utils/days';

export type SampleApplication = Role &
  Pick<Application, 'id' | 'interviews' | 'contacts' | 'followUpDate' | 'offer'> & {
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
    source: 'Employer’s site',
    tags: ['hybrid', 'energy'],
    priority: 'high',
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
    interviews: [
      {
        id: 'screen',
        date: getDay(-6),
        time: '16:00',
        round: 'Phone screen',
        people: 'Tom Okafor',
        debrief:
          'They asked most about forecasting. The panel will want a ten-minute talk on one project.',
      },
      {
        id: 'panel',
        date: getDay(3),
        time: '10:30',
        place: '4 Wharf Street, Leeds',
        round: 'Panel',
        people: 'Priya Nair, Dan Whitfield',
        questions:
          'What would a good first six months look like?\nWho uses the forecasts, and how often?',
      },
    ],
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
    source: 'Job board',
    tags: ['remote'],
    priority: 'high',
    location: 'Remote, UK',
    deadline: getDay(2),
    requirements: [
      'Building and testing SQL models with dbt',
      'Automated data quality checks',
      'Version control with Git',
      'Experience with Snowflake',
      'Coaching colleagues',
      'Scheduling pipelines in Airflow',
    ],
    desirableRequirements: ['Scheduling pipelines in Airflow'],
    savedDate: getDay(-2),
    moves: [],
  },
  {
    id: 'lamna',
    title: 'Insight Analyst',
    employer: 'Lamna Healthcare',
    source: 'Job board',
    priority: 'low',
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
    source: 'Referral',
    tags: ['finance'],
    priority: 'medium',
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
    source: 'Job board',
    location: 'Leeds',
    requirements: ['Pricing and margin analysis', 'Advanced Excel', 'Experience with Snowflake'],
    savedDate: getDay(-6),
    moves: [{ to: 'applied', date: getDay(-4) }],
  },
  {
    id: 'proseware',
    title: 'BI Developer',
    employer: 'Proseware',
    source: 'Recruiter',
    tags: ['hybrid'],
    location: 'Bradford',
    offer: {
      amount: 47_500,
      currency: 'GBP',
      period: 'year',
      terms: '25 days of holiday\nTwo office days a week\n6% pension',
      replyByDate: getDay(11),
    },
    requirements: ['Power BI and DAX', 'Data modelling'],
    savedDate: getDay(-44),
    moves: [
      { to: 'applied', date: getDay(-41) },
      { to: 'interviewing', date: getDay(-30) },
      { to: 'offer', date: getDay(-3), note: 'They would like an answer within two weeks' },
    ],
  },
  {
    id: 'adatum',
    title: 'Reporting Analyst',
    employer: 'Adatum Logistics',
    source: 'Referral',
    tags: ['remote', 'contract'],
    location: 'Remote, UK',
    offer: {
      amount: 310,
      currency: 'GBP',
      period: 'day',
      terms: 'Twelve-month contract\nFully remote',
      replyByDate: getDay(4),
    },
    requirements: ['SQL', 'Power BI'],
    savedDate: getDay(-30),
    moves: [
      { to: 'applied', date: getDay(-28) },
      { to: 'interviewing', date: getDay(-16) },
      { to: 'offer', date: getDay(-1) },
    ],
  },
  {
    id: 'relecloud',
    title: 'Marketing Analyst',
    employer: 'Relecloud',
    source: 'Job board',
    location: 'Sheffield',
    requirements: ['Campaign reporting', 'SQL'],
    savedDate: getDay(-33),
    moves: [{ to: 'applied', date: getDay(-32) }],
  },
  {
    id: 'litware',
    title: 'Data Scientist',
    employer: 'Litware',
    source: 'Job board',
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
    source: 'Job board',
    location: 'Wakefield',
    requirements: ['Demand forecasting', 'Advanced Excel'],
    savedDate: getDay(-56),
    moves: [
      { to: 'applied', date: getDay(-54) },
      { to: 'closed', date: getDay(-15), outcome: 'noReply' },
    ],
  },
];
