import Papa from 'papaparse';
import { afterEach, expect, test, vi } from 'vitest';
import { previewSheet, createTextFile, createZipFile } from './importing';

afterEach(() => vi.unstubAllEnvs());

const TEAL_ROW = {
  id: '7b0c8e0e-5d0f-4f0b-9a51-0c6f2f1d9a11',
  company_name: 'Northwind',
  role: 'Analyst',
  location: 'Leeds',
  url: 'https://jobs.example/1',
  status: '{"id":"x1","name":"applied"}',
  statusName: 'applied',
  min_salary: '90000',
  max_salary: '120000',
  salary_currency: 'USD',
  salary_pay_period: 'yearly',
  added_at: '2026-03-01T12:00:00Z',
  applied_at: '2026-03-04T02:30:00Z',
  application_deadline: '2026-03-20T00:00:00Z',
  follow_up_at: '',
  archived_at: '',
};

test.each([
  ['America/Los_Angeles', '2026-03-03'],
  ['Pacific/Auckland', '2026-03-04'],
])('Teal, read in %s', async (zone, appliedDate) => {
  vi.stubEnv('TZ', zone);
  const unpaid = { min_salary: '', max_salary: '0' };
  const { applications } = await previewSheet(
    Papa.unparse([
      TEAL_ROW,
      { ...TEAL_ROW, ...unpaid, statusName: 'applying', applied_at: '' },
      { ...TEAL_ROW, statusName: 'interviewing', archived_at: '2026-04-02T09:00:00Z' },
    ]),
  );
  expect(applications).toMatchObject([
    {
      title: 'Analyst',
      employer: 'Northwind',
      status: 'applied',
      statusDate: appliedDate,
      deadline: '2026-03-20',
      salaryNote: '90,000 - 120,000 USD yearly',
      notes: [],
    },
    { status: 'saved', salaryNote: undefined, notes: [] },
    { status: 'closed', previousStatus: 'interviewing', statusDate: '2026-04-02' },
  ]);
});

test('Huntr’s ZIP, with its HTML description as text', async () => {
  const jobs = Papa.unparse([
    {
      title: 'Analyst',
      companyName: 'Northwind',
      listName: 'Wishlist',
      htmlDescription:
        '<h2>R&amp;D</h2><style>p{}</style><ul><li><p>SQL &lt;5&nbsp;min</p></li><li><b>Excel</b></li></ul>',
    },
  ]);
  const { applications } = await previewSheet(
    createZipFile({
      'USER_CONTACTS_1.csv': 'title,companyName\nRecruiter,Contoso',
      'USER_JOBS_1.csv': jobs,
    }),
  );
  expect(applications).toMatchObject([
    { employer: 'Northwind', status: 'saved', postingText: 'R&D\n• SQL <5 min\n• Excel' },
  ]);
});

test('Simplify', async () => {
  const { applications, rows } = await previewSheet(
    `Job Title,Company Name,Location,Job URL,Applied Date,Status,Status Date,Archived,Notes
Analyst,Northwind,N/A,jobs.example/1,N/A,SAVED,2026-02-01,No,
Nurse,Fabrikam,Leeds,,2026-02-02,SCREENING,2026-02-09,No,"Ring Dana
on Monday"
Joiner,Contoso,,,2026-02-03,REJECTED,2026-02-20,Yes,`,
  );
  expect(applications).toMatchObject([
    { status: 'saved', location: undefined, url: 'https://jobs.example/1', notes: [] },
    { status: 'interviewing', statusDate: '2026-02-09', notes: [{ text: 'Ring Dana\non Monday' }] },
    { status: 'closed', outcome: 'rejected', appliedDate: '2026-02-03', statusDate: '2026-02-20' },
  ]);
  expect(rows.flatMap(({ remarks }) => remarks)).toEqual([]);
});

test('Notion’s ZIP inside a ZIP, taking the unfiltered table', async () => {
  const header = 'Name,Position,Status,Date Applied\n';
  const filtered = `${header}Northwind,Analyst,📞 Phone Screen,"September 30, 2026"\n`;
  const inner = createZipFile({
    'Jobs 1a2b.csv': filtered,
    'Jobs 1a2b_all.csv': `${filtered}Fabrikam,Nurse,👻 Ghosted,"May 1, 2026 3:00 PM (GMT+1)"`,
  });
  const { applications } = await previewSheet(
    createZipFile({ 'ExportBlock-1a-Part-1.zip': inner.bytes }),
  );
  expect(applications).toMatchObject([
    { employer: 'Northwind', status: 'interviewing', appliedDate: '2026-09-30' },
    { employer: 'Fabrikam', outcome: 'noReply', appliedDate: '2026-05-01', notes: [] },
  ]);
});

const APPLIED_HEADER =
  'Application Date,Contact Email,Contact Phone Number,Company Name,Job Title,Job Url,Resume Name,Question And Answers\n';
const LINKEDIN = {
  'Job Applications.csv': `${APPLIED_HEADER}"11/3/24, 11:39 PM",me@home.example,0100,Northwind,Analyst,http://jobs.example/1,cv.pdf,Visa:No`,
  'Job Applications_1.csv': `${APPLIED_HEADER}"2/4/25, 12:09\u202fAM",me@home.example,0100,Fabrikam,Nurse,http://jobs.example/2,cv.pdf,`,
  'Saved Jobs.csv': `Saved Date,Job Url,Job Title,Company Name
"1/2/25, 9:00 AM",http://jobs.example/3,Joiner,Contoso
"1/5/25, 9:00 AM",http://jobs.example/4,Joiner,Contoso
"1/6/25, 9:00 AM",http://jobs.example/5,,
"11/1/24, 9:00 AM",http://jobs.example/1,Analyst,Northwind`,
};

test.each([
  ['ZIP', createZipFile({ ...LINKEDIN, 'Connections.csv': new Uint8Array([0xff, 0]) })],
  [
    'files, chosen together',
    Object.entries(LINKEDIN).map(([name, text]) => createTextFile(text, name)),
  ],
])('LinkedIn’s %s', async (_name, source) => {
  const { rows, open } = await previewSheet(source);
  expect(open).toEqual([]);
  expect(rows).toMatchObject([
    { application: { status: 'applied', statusDate: '2024-11-03' } },
    { application: { status: 'applied', statusDate: '2025-02-04' } },
    { application: { status: 'saved', statusDate: '2025-01-02' }, duplicateOf: undefined },
    { application: { status: 'saved', title: 'Joiner' }, duplicateOf: undefined },
    { application: { url: 'http://jobs.example/5' }, invalidFields: ['title', 'employer'] },
    { duplicateOf: 'row 2 of “Job Applications.csv”' },
  ]);
  expect(JSON.stringify(rows)).not.toMatch(/me@home|0100|Visa|cv\.pdf/);
});

test.each([
  ['a PDF', createTextFile('%PDF-1.7', 'cv.pdf'), /isn’t a spreadsheet/],
  ['prose', createTextFile('Dear Dana\nThank you for your time.'), /No applications were found/],
  ['only a header', createTextFile('Company,Role\n'), /No applications were found/],
  [
    'LinkedIn’s past jobs',
    createTextFile('Company Name,Title,Started On\nNorthwind,Analyst,Jan 2020'),
    /No applications were found/,
  ],
  ['LinkedIn’s ZIP without jobs', createZipFile({ 'Profile.csv': 'a,b\n1,2' }), /holds no list/],
  [
    'too many rows',
    createTextFile(`Company,Role\n${'a,b\n'.repeat(10_001)}`),
    /more than 10,000 rows/,
  ],
  ['too many columns', createTextFile(`${'a,'.repeat(300)}\n${'b,'.repeat(300)}`), /200 columns/],
])('%s is refused with the cause', async (_name, file, message) => {
  await expect(previewSheet(file)).rejects.toThrow(message);
});
