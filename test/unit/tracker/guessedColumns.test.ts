import { describe, expect, test } from 'vitest';
import { assignColumn, createPreviewDraft } from '@/domain/importing/tracker/previewDraft';
import { describeGuessedColumns } from '@/domain/importing/tracker/questions';
import { previewRow, previewSheet } from './importing';

const readFields = async (sheet: string) =>
  (await previewSheet(sheet)).columns.map(({ field }) => field);

describe('a sheet without a header', () => {
  test.each([
    [
      'Northwind,Applied,2026-03-04,Rejected\nContoso,Applied,2026-03-05,',
      ['employer', 'status', 'appliedDate', 'status'],
    ],
    [
      'Ward Nurse,Orrin,https://example.com/1\nBeekeeper,Dyno,https://example.com/2',
      ['title', 'employer', 'url'],
    ],
    ['Leeds,Orrin Ltd,Applied Scientist\nYork,Dyno,Test Lead', ['extra', 'employer', 'title']],
  ])('%j has its columns recognised by their cells', async (sheet, expected) => {
    expect(await readFields(sheet)).toEqual(expected);
  });

  test.each([
    ['statuses that are also headings', 'Northwind,Applied,Rejected\nContoso,Applied,'],
    [
      'a title that is also a heading',
      'Northwind,Internship,Applied,2026-03-04\nContoso,Cook,Applied,2026-03-05',
    ],
    ['only names', 'Northwind,Data Analyst\nContoso,Cook'],
  ])('keeps a first row with %s', async (_name, sheet) => {
    const { applications } = await previewSheet(sheet);
    expect(applications).toMatchObject([{ employer: 'Northwind' }, { employer: 'Contoso' }]);
  });

  test('has no row for the title above it', async () => {
    const { applications } = await previewSheet('Job search 2026\n\nNorthwind,Cook,Rejected');
    expect(applications).toMatchObject([{ employer: 'Northwind' }]);
  });

  test.each([
    ['46105', 'appliedDate'],
    ['45000', 'extra'],
  ])('has the number %s as its %s', async (cell, expected) => {
    expect((await readFields(`Northwind,Cook,Rejected,${cell}`))[3]).toBe(expected);
  });
});

test.each([
  ['Polish', 'Firma;Stanowisko;Wysłano;Etap\nOrrin;Programista;2026-03-04;Odrzucona'],
  ['Swedish', 'Företag;Tjänst;Dag;Läge\nOrrin;Systemutvecklare;2026-03-04;Avslag'],
  ['Turkish', 'Şirket;Pozisyon;Tarih;Durum\nOrrin;Yazılım Mühendisi;2026-03-04;Olumsuz'],
  ['Chinese', '公司,岗位,时间,状态\nOrrin,测试工程师,2026-03-04,已拒绝'],
])('a sheet in %s is read by its cells', async (_language, sheet) => {
  expect(await readFields(sheet)).toEqual(['employer', 'title', 'appliedDate', 'status']);
});

test.each([
  ['Afgewezen na gesprek', 'closed'],
  ['Niet gesolliciteerd', 'saved'],
  ['Colloquio', 'interviewing'],
  ['已投递', 'applied'],
])('the status “%s” is a guess of %s', async (cell, status) => {
  expect(await previewRow({ Status: cell })).toMatchObject({
    status,
    doubts: [expect.stringContaining('guess')],
  });
});

test('among known headings, an unknown one over dates is not the date of applying', async () => {
  expect(await readFields('Company,Role,Seen\nOrrin,Cook,2026-03-04')).toEqual([
    'employer',
    'title',
    'extra',
  ]);
});

test('a guess is named until the user chooses that column’s field', async () => {
  const { columns } = await previewSheet('Northwind,Data Analyst');
  const draft = assignColumn(createPreviewDraft('jobs.csv', columns), 0, 'employer');
  expect(describeGuessedColumns(draft.columns)).toBe(
    'Going by the cells, we read “Column 2” as the job title.',
  );
});

test('serial dates are read under an unlisted heading', async () => {
  expect((await previewRow({ 'Date de soumission': '46105' })).appliedDate).toBe('2026-03-24');
});
