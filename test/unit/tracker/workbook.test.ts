import { expect, test } from 'vitest';
import { createWorkbook } from '../../../dev/bench/records/workbook';
import { preview, zipFile } from './importing';

test('dates, numbers and tick boxes come in as Excel shows them', async () => {
  const { applications, rows, open } = await preview(
    createWorkbook({
      Jobs: [
        ['My search'],
        [],
        ['Company', 'Role', 'Applied', 'Interview date', 'Min salary', 'Offer?'],
        ['R&D Ltd', 'Analyst', { date: 46084 }, { date: 46091.604166666664 }, 42000, false],
        ['Fabrikam', 'Nurse', { date: 46085 }, '', '', true],
        ['', '', '', '', '', false],
      ],
    }),
  );
  expect(open).toEqual([]);
  expect(rows.map(({ place }) => place)).toEqual(['Row 4', 'Row 5']);
  expect(applications).toMatchObject([
    {
      employer: 'R&D Ltd',
      status: 'interviewing',
      appliedDate: '2026-03-03',
      interviews: [{ date: '2026-03-10', time: '14:30' }],
      salaryNote: 'from 42,000',
    },
    { employer: 'Fabrikam', status: 'offer', notes: [] },
  ]);
});

test('a link behind a cell’s words is kept', async () => {
  const link = 'https://jobs.example/1?a=1&b=2';
  const inLinkColumn = createWorkbook({
    Jobs: [
      ['Company', 'Role', 'Link'],
      [
        { text: 'Northwind', link: 'https://northwind.example' },
        'Analyst',
        { text: 'Advert', link },
      ],
      ['Fabrikam', 'Nurse', { text: 'Open', formula: `HYPERLINK("${link}","Open")` }],
      ['Contoso', 'Joiner', { text: 'Local', link: 'file:///C:/advert.pdf' }],
    ],
  });
  expect((await preview(inLinkColumn)).applications).toMatchObject([
    { url: link, notes: [{ text: 'Company (link): https://northwind.example' }] },
    { url: link },
    { url: undefined, notes: [{ text: 'Link: Local' }] },
  ]);

  const onTitle = createWorkbook({
    Jobs: [
      ['Company', 'Role'],
      ['Northwind', { text: 'Analyst', link }],
    ],
  });
  expect((await preview(onTitle)).applications).toMatchObject([{ title: 'Analyst', url: link }]);
});

test('sheets named for a status give it, and other sheets are named as left out', async () => {
  const { rows, problems } = await preview(
    createWorkbook({
      Wishlist: [
        ['Company', 'Role'],
        ['Northwind', 'Analyst'],
      ],
      Rejected: [
        ['Position', 'Company', 'Date applied'],
        ['Nurse', 'Fabrikam', { date: 46085 }],
      ],
      Networking: [
        ['Name', 'Company', 'Title'],
        ['Dana', 'Contoso', 'Recruiter'],
      ],
    }),
  );
  expect(rows).toMatchObject([
    { place: 'Row 2 of “Wishlist”', application: { title: 'Analyst', status: 'saved' } },
    { place: 'Row 2 of “Rejected”', application: { title: 'Nurse', outcome: 'rejected' } },
  ]);
  expect(problems).toEqual([expect.stringContaining('“Networking” was left out')]);
});

test.each([
  ['XFD1', /more than 200 columns/],
  ['Z1048576', /more than 10,000 rows/],
])(
  'a stray value far out at %s is refused before the gap is filled in',
  async (reference, message) => {
    await expect(
      preview(createWorkbook({ Jobs: [['Company', { text: 'x', reference }]] })),
    ).rejects.toThrow(message);
  },
);

test('a workbook with its parts missing is called damaged', async () => {
  const file = zipFile({ 'xl/workbook.xml': '<workbook' }, 'jobs.xlsx');
  await expect(preview(file)).rejects.toThrow(/“jobs.xlsx” is damaged/);
});
