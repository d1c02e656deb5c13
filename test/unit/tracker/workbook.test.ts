import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { readWorkbook } from '@/domain/importing/tracker/workbook/readWorkbook';
import { createWorkbook } from '~/dev/bench/records/workbook';
import { previewSheet, createZipFile } from './importing';

test('dates, numbers and tick boxes come in as Excel shows them', async () => {
  const { applications, rows, open } = await previewSheet(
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
  expect((await previewSheet(inLinkColumn)).applications).toMatchObject([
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
  expect((await previewSheet(onTitle)).applications).toMatchObject([
    { title: 'Analyst', url: link },
  ]);
});

test('sheets named for a status give it, and other sheets are named as left out', async () => {
  const { rows, problems } = await previewSheet(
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

test('a stray value in the last column is refused before the gap is filled in', async () => {
  const file = createWorkbook({ Jobs: [['Company', { text: 'x', reference: 'XFD1' }]] });
  await expect(previewSheet(file)).rejects.toThrow(/more than 200 columns/);
});

test('a stray value in the last row is named', async () => {
  const file = createWorkbook({ Jobs: [['Company', { text: 'x', reference: 'Z1048576' }]] });
  expect((await previewSheet(file)).problems).toEqual([expect.stringContaining('Row 1048576')]);
});

test('a large workbook is read whole on a device where every step is slow', () => {
  const rows = Array.from({ length: 3000 }, (_, index) => [`Employer ${index}`, 'Nurse']);
  const file = createWorkbook({ Jobs: rows });
  let clock = Date.now();
  const slowClock = vi.spyOn(Date, 'now').mockImplementation(() => (clock += 50));
  onTestFinished(() => slowClock.mockRestore());
  expect(readWorkbook(file)[0].rows).toHaveLength(3000);
});

describe('cell values', () => {
  function readCells(cells: string, { properties = '', strings = '', format = '' } = {}) {
    const file = createZipFile({
      'xl/workbook.xml': `<workbook>${properties}<sheets><sheet name="A" r:id="r1"/></sheets></workbook>`,
      'xl/_rels/workbook.xml.rels':
        '<Relationships><Relationship Id="r1" Target="/xl/a.xml"/></Relationships>',
      'xl/sharedStrings.xml': `<sst>${strings}</sst>`,
      'xl/styles.xml': `<styleSheet><numFmt numFmtId="164" formatCode='${format}'/><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
      'xl/a.xml': `<worksheet><row>${cells}</row></worksheet>`,
    });
    return readWorkbook(file)[0].rows[0].cells;
  }

  test('a shared string joins its runs, without their pronunciation', () => {
    const strings =
      '<si><t/></si><si><r><t>東京</t></r><r><t>電機</t></r><rPh><t>トウキョウ</t></rPh></si>';
    expect(readCells('<c t="s"><v>1</v></c>', { strings })).toEqual(['東京電機']);
  });

  test('an escaped character is restored', () => {
    expect(readCells('<c t="str"><v>a_x000A_b &amp; c</v></c>')).toEqual(['a\nb & c']);
  });

  test('a cell without a reference follows the one before it', () => {
    expect(readCells('<c r="B1"><v>1</v></c><c t="e"><v>#N/A</v></c><c><v>2</v></c>')).toEqual([
      '',
      '1',
      '',
      '2',
    ]);
  });

  test.each([
    ['dd\\.mm\\.yyyy', '2026-03-03'],
    ['[$-40C]d mmmm yyyy', '2026-03-03'],
    ['#,##0 "a month";[Red]0', '46084'],
  ])('a number in the format %s is %s', (format, expected) => {
    expect(readCells('<c s="1"><v>46084</v></c>', { format })).toEqual([expected]);
  });

  test('a workbook can count its dates from 1904', () => {
    const options = { properties: '<workbookPr date1904="1"/>', format: 'd/m/yy' };
    expect(readCells('<c s="1"><v>44622</v></c>', options)).toEqual(['2026-03-03']);
  });
});

test('a workbook with its parts missing is called damaged', async () => {
  const file = createZipFile({ 'xl/workbook.xml': '<workbook' }, 'jobs.xlsx');
  await expect(previewSheet(file)).rejects.toThrow(/“jobs.xlsx” is damaged/);
});
