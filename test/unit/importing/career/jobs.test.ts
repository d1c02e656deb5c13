import { describe, expect, it } from 'vitest';
import { parseDateField } from '@/domain/importing/career/cv/periods';
import { readPastedCareer } from '@/domain/importing/career/readCareer';
import { parseSection } from './parsing';

const parseJobs = (text: string) => parseSection('Experience', text);

describe('title, employer and start date', () => {
  it.each([
    'Data Analyst, Northwind, Feb 2021 - Present',
    'Northwind - Data Analyst (Feb 2021 - Present)',
    'Feb 2021 - Present\tData Analyst at Northwind',
    'Data Analyst\nNorthwind\nFeb 2021 - Present',
    'Data Analyst\nNorthwind\n02. 2021 - heute',
    'Northwind\nFeb 2021 - Present\nData Analyst',
    'Feb 2021 - Present\nNorthwind\nData Analyst',
    'Northwind\tLeeds, UK\nData Analyst\tFeb 2021 - Present',
    'Employer: Northwind\nJob title: Data Analyst\nDates: Feb 2021 - Present',
    '### Data Analyst | **Northwind** | Feb 2021 - Present',
    'Data Analyst | Feb 2021 - Present\nNorthwind - https://northwind.example',
    'Northwind, Client: Fabrikam\tFeb 2021 - Present\nData Analyst',
    'Northwind – Various Locations\tFeb 2021 - Present\nData Analyst',
    'Data Analyst - Part-time\tFeb 2021 - Present\nNorthwind',
    'Data Analyst\nNorthwind, Hebden Bridge\tFeb 2021 - Present',
    'Data Analyst\nNorthwind Austin TX, Feb 2021 - Present',
    'Data Analyst, Northwind\tFeb 2021 - Present\nPython, Looker, Power BI, Snowflake',
    'Northwind, Otley — Data Analyst\nFeb 2021 - Present',
    'Northwind, Elkton MD - Data Analyst\nFeb 2021 - Present',
    'Northwind Elkton, MD\nData Analyst Feb 2021 - Present',
    'Feb 2021 - Present\tData Analyst, Northwind, Otley',
    'Northwind\n12 Main St, Elkton, MD 21921\n(410) 555-0100\nData Analyst\n2/15/21 - Present\nSupervisor: Pat Doe',
    'Dates\tFeb 2021 - Present\nOccupation or position held\tData Analyst\nName and address of employer\tNorthwind',
  ])('are read from %j', (header) => {
    expect(parseJobs(`${header}\n• Cut costs by 5%`)).toMatchObject([
      { title: 'Data Analyst', employer: 'Northwind', startDate: '2021-02' },
    ]);
  });

  it('are read from a sentence-case line below the dates', () => {
    expect(parseJobs('2017-2019\nPolicy writer and editor for the Fabrikam Trust.')).toMatchObject([
      { title: 'Policy writer and editor', employer: 'Fabrikam Trust' },
    ]);
  });

  it('follow the layout of the other jobs when no word is a known title', () => {
    const jobs = parseJobs(
      'Fabrikam\nFront of House\n2021 - 2023\nNorthwind\nCashier\n2019 - 2021',
    );
    expect(jobs[0]).toMatchObject({ title: 'Front of House', employer: 'Fabrikam' });
  });

  it('are not taken from the unbulleted duties of the previous job', () => {
    const jobs = parseJobs(
      'Office Manager\nNorthwind\n2021 - 2023\nScheduling\nFront Desk\nFabrikam\n2019 - 2021',
    );
    expect(jobs[1]).toMatchObject({ title: 'Front Desk', employer: 'Fabrikam' });
  });

  it('include the wrapped last word of an employer', () => {
    expect(parseJobs('Designer\nNorthwind Digital Marketing\nAgency | 2019 - 2021')).toMatchObject([
      { employer: 'Northwind Digital Marketing Agency' },
    ]);
  });

  it('do not share an employer with freelance work', () => {
    const jobs = parseJobs(
      'Northwind Ltd\nAnalyst\t2021 - 2023\n• Ran reports\nFreelance Photographer\t2019 - 2021',
    );
    expect(jobs[1]).toMatchObject({ employer: '' });
  });

  it('share an employer that heads several roles', () => {
    const jobs = parseJobs(
      'Northwind Ltd\nSenior Analyst\t2021 - 2023\n• Led the team\nAnalyst\t2019 - 2021\n• Ran reports',
    );
    expect(jobs.map((job) => job.employer)).toEqual(['Northwind Ltd', 'Northwind Ltd']);
  });

  it('keep a comma in a title that is styled like the title above it', () => {
    const jobs = parseJobs(
      '## Northwind Ltd\n### Analyst | 2021 - 2023\n• Led the team\n### Buyer, Homeware | 2019 - 2021',
    );
    expect(jobs[1]).toMatchObject({ title: 'Buyer, Homeware', employer: 'Northwind Ltd' });
  });

  it.each([
    ['title', 'Northwind Ltd\t2019 - 2021\n• Ran reports'],
    ['employer', 'Data Analyst\t2019 - 2021\n• Ran reports'],
    ['employer', '2019 - 2021\tVolunteer: part of a food buying group for students'],
    ['employer', 'Babysitter - Elkton, MD\t2019 - 2021'],
    ['employer', 'Stay at home parent\t2019 - 2021'],
    ['employer', 'Resident Assistant (RA)\t2019 - 2021'],
    ['employer', 'Private Tutor\t2019 - 2021\nOtley, UK'],
    ['startDate', 'Data Analyst, Northwind Ltd\n• Ran reports'],
  ])('leave %s empty in %j', (field, text) => {
    expect(parseJobs(text)).toMatchObject([{ [field]: '' }]);
  });
});

describe('dates', () => {
  it.each([
    ['March 2019 to Sept. 2020', '2019-03', '2020-09'],
    ['03/2019 – 09/2020', '2019-03', '2020-09'],
    ['2019-03 - 2020-09', '2019-03', '2020-09'],
    ['Mar ’19 - Sep ’20', '2019-03', '2020-09'],
    ['März 2019 bis Oktober 2020', '2019-03', '2020-10'],
    ['Mar 2019 | Sep 2020', '2019-03', '2020-09'],
    ['2019-20', '2019', '2020'],
    ['Summer 2019', '2019', '2019'],
    ['Nov - Feb 2020', '2019-11', '2020-02'],
    ['May 23rd – August 2nd, 2018', '2018-05', '2018-08'],
    ['May 23 – August 2, 2018', '2018-05', '2018-08'],
    ['3 May - 2 August 2018', '2018-05', '2018-08'],
    ['01/06/2019 - 16/06/2020', '2019-06', '2020-06'],
    ['Dec. 29,2017-Jan. 26,2018', '2017-12', '2018-01'],
    ['03/04/2019 - 05/06/2020', '2019', '2020'],
    ['7 de marzo de 2019 - 10 de diciembre de 2020', '2019-03', '2020-12'],
    ['Du 18/02 au 17/05/2019', '2019-02', '2019-05'],
    ["du 15/03/2019 jusqu'au 30/06/2019", '2019-03', '2019-06'],
    ['von 03.2019 bis 09.2020', '2019-03', '2020-09'],
    ['2020, Jul-Okt', '2020-07', '2020-10'],
    ['2019/2020', '2019', '2020'],
  ])('%s is %s to %s', (period, startDate, endDate) => {
    expect(parseJobs(`Analyst, Northwind\t${period}`)).toMatchObject([
      { startDate, endDate, current: false },
    ]);
  });

  it.each([
    '2019 - present',
    'Since 2019',
    '2019 to date',
    '2019 -',
    'seit 2019',
    '2019 - bis jetzt',
    '2019 à aujourd’hui',
    '2019 - en cours',
    '2019 – En curso',
  ])('%s is current', (period) => {
    expect(parseJobs(`Analyst, Northwind\t${period}`)).toMatchObject([
      { startDate: '2019', endDate: undefined, current: true },
    ]);
  });

  it('a job is current if its margin has "Present" above the start', () => {
    expect(parseJobs('Present\tAnalyst\nMay 2019\tNorthwind Ltd\n• Ran the reports')).toMatchObject(
      [{ startDate: '2019-05', current: true }],
    );
  });
});

describe('an ambiguous numeric date', () => {
  const JOB = 'Experience\nCook, Northwind\t03/04/2021 - Present';

  it('produces a note that names it', () => {
    expect(readPastedCareer(JOB).findings[0].doubts).toEqual([
      expect.stringContaining('“03/04/2021”'),
    ]);
  });

  it.each([
    ['25/12/2018', '2021-04'],
    ['12/25/2018', '2021-03'],
  ])('takes its order from %s elsewhere in the CV', (otherDate, startDate) => {
    const career = readPastedCareer(`${JOB}\nWaiter, Fabrikam\t${otherDate} - 2020`);
    expect(career.findings[0]).toMatchObject({ startDate, doubts: [] });
  });

  it('stays ambiguous when the CV uses both orders', () => {
    const { findings } = readPastedCareer(`${JOB}\nWaiter, Fabrikam\t25/12/2018 - 12/25/2019`);
    expect(findings[0].doubts).toHaveLength(1);
  });

  it('produces no note inside an achievement', () => {
    const text = 'Experience\nCook, Northwind\t2019 - 2021\n• Opened the kitchen on 03/04/2020';
    expect(readPastedCareer(text).findings[0].doubts).toEqual([]);
  });

  it('is left unchanged in a date field, for the user to correct', () => {
    expect(parseDateField('03/04/2021')).toBe('03/04/2021');
  });
});

describe('a job’s text', () => {
  const parseBody = (body: string) => parseJobs(`Analyst, Northwind\t2019 - 2021\n${body}`)[0];

  it.each(['•', '-', '*', '▹', '➤', '\uF0B7', '1.'])('has a bullet after %j', (mark) => {
    expect(parseBody(`${mark} Cut costs by 5%`).bullets).toEqual(['Cut costs by 5%']);
  });

  it('has the paragraph above its bullets as the summary', () => {
    const { summary } = parseBody('Responsible for reporting at 12 depots.\n• Cut costs');
    expect(summary).toBe('Responsible for reporting at 12 depots.');
  });

  it('joins a wrapped bullet', () => {
    expect(parseBody('• Rebuilt the weekly forecast for\n140 stores').bullets).toEqual([
      'Rebuilt the weekly forecast for 140 stores',
    ]);
  });

  it('splits bullets that share a line', () => {
    expect(parseBody('Ran the weekly reports • Trained all new staff').bullets).toEqual([
      'Ran the weekly reports',
      'Trained all new staff',
    ]);
  });

  it('keeps an undated line that mentions a title', () => {
    expect(parseBody('• Cut costs\nTest Lab Technician').bullets).toEqual([
      'Cut costs',
      'Test Lab Technician',
    ]);
  });

  it('keeps no invisible part of a composed emoji', () => {
    expect(parseBody('• Built the intranet 👩\u200D💻').bullets).toEqual(['Built the intranet']);
  });

  it('expands ligatures', () => {
    expect(parseBody('• Ran o\uFB03ce sta\uFB03ng').bullets).toEqual(['Ran office staffing']);
  });

  it('excludes a town that the place list lacks', () => {
    expect(parseJobs('Northwind\tOtley, UK\nAnalyst\t2019 - 2021')).toMatchObject([
      { location: 'Otley, UK', summary: '' },
    ]);
  });
});

it('finds a job with an unknown title below a known one under an unknown heading', () => {
  const jobs = parseSection(
    'Pat Doe\nMy story so far',
    'Cashier, Northwind\t2021 - 2023\n• Ran the tills\nFront of House, Fabrikam\t2019 - 2021',
  );
  expect(jobs).toMatchObject([{ employer: 'Northwind' }, { employer: 'Fabrikam' }]);
});

it.each(['Healthcare Experience', 'Restaurant Experience'])(
  '%s ends the education section',
  (heading) => {
    const findings = parseSection(
      'Education',
      `BSc Nursing, University of Otley\t2015 - 2018\n${heading}\nPorter, Northwind\t2019 - 2021`,
    );
    expect(findings).toMatchObject([
      { kind: 'education' },
      { kind: 'experience', title: 'Porter' },
    ]);
  },
);
