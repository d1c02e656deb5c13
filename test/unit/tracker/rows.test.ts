import { describe, expect, test } from 'vitest';
import { describeDuplicate, describeInvalidFields } from '@/domain/importing/tracker/previewRows';
import { buildRowChanges } from '@/domain/importing/tracker/rowChanges';
import { previewSheet, getRecords, previewRow } from './importing';

const SHEET = `Company,Job Title,Status,Date Applied,Link
Northwind,Data Analyst,Final Round,2026-03-24,https://jobs.example/1
Озон,Аналитик,Rejected,2026-04-02,`;

test.each([
  ['semicolons', SHEET.replaceAll(',', ';')],
  ['tabs and Windows line ends', SHEET.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
  ['a byte-order mark and spaces', `\ufeff${SHEET.replaceAll(',', ' , ')}`],
  ['no-break spaces', SHEET.replaceAll(' ', '\u00a0')],
  ['a title and totals above', `My search\n\nApplied,Interview,Offer,Rejected\n2,1,0,1\n${SHEET}`],
  ['empty rows', `${SHEET.replaceAll('\n', '\n\n,,,,\n')}\n,,,,`],
  ['a repeated header', `${SHEET}\n${SHEET.split('\n')[0]}`],
  [
    'other headings',
    SHEET.replace(/.*/, '🏢 ORGANISATION,Role / Team,stage,application_date,jobUrl'),
  ],
  ['other dates', SHEET.replace('2026-03-24', '24/3/26').replace('2026-04-02', '2/4/26')],
  ['placeholders', `${SHEET}null`],
  ['a formula error', `${SHEET}#REF!`],
  ['a total below', `${SHEET}\nTotal,2,,,`],
  ['a separator line below', `${SHEET}\n=====,,,,`],
])('a sheet with %s reads as the clean one does', async (_name, variant) => {
  const clean = (await previewSheet(SHEET)).applications;
  expect(clean).toHaveLength(2);
  expect((await previewSheet(variant)).applications).toEqual(clean);
});

test.each([
  ['unknown headings', '会社,職種\n楽天,分析'],
  ['no headings', '楽天,分析,https://example.com/1'],
])(
  'a sheet with %s and no telling cells waits for the user to name its columns',
  async (_name, sheet) => {
    const asked = await previewSheet(sheet);
    expect(asked).toMatchObject({ rows: [], open: [expect.stringContaining('which columns')] });
    const fields = ['employer', 'title', 'url'];
    const columns = asked.columns.map((column, index) => ({ ...column, field: fields[index] }));
    const { applications } = await previewSheet(sheet, { choices: { columns } });
    expect(applications).toMatchObject([{ employer: '楽天', title: '分析' }]);
  },
);

describe('nothing is dropped', () => {
  test('a column with no field, and a cell that does not fit its own, go into a note', async () => {
    const cells = { '#': '1', Notes: 'Ring back', Sector: 'Retail', Link: 'javascript:alert(1)' };
    expect(await previewRow(cells)).toMatchObject({
      url: undefined,
      notes: [{ text: 'Ring back' }, { text: 'Sector: Retail\nLink: javascript:alert(1)' }],
      remarks: [expect.stringContaining('isn’t a web address')],
    });
  });

  test.each(['Notes', 'Job description'])(
    'overlong text in %s is split over notes',
    async (heading) => {
      const { notes, postingText } = await previewRow({ [heading]: `a${'🚀'.repeat(12_000)}` });
      const texts = notes.map(({ text }) => text);
      expect(texts.join('').match(/🚀/g)).toHaveLength(12_000);
      expect([...texts, postingText].every((text) => text.isWellFormed())).toBe(true);
      expect(Math.max(...texts.map(({ length }) => length))).toBeLessThanOrEqual(5000);
    },
  );

  test('bad rows are named, and the rest come in', async () => {
    const { rows, problems } = await previewSheet(
      `Company,Role,Notes\nNorthwind,,\n,,Total: 3\nFabrikam,"Nurse,\nContoso,${'x'.repeat(201)},\nTailspin,Joiner,`,
    );
    expect(rows.map((row) => [row.place, describeInvalidFields(row) ?? row.doubts[0]])).toEqual([
      ['Row 2', 'Needs a job title'],
      ['Row 4', expect.stringContaining('quotation mark')],
      ['Row 5', 'Needs a shorter job title'],
      ['Row 6', undefined],
    ]);
    expect(problems).toEqual([expect.stringMatching(/^Row 3 was left out.*“Total: 3”/)]);
  });
});

test.each([
  [{ Contact: 'Dana Reyes <dana@nw.example>' }, { name: 'Dana Reyes', email: 'dana@nw.example' }],
  [
    { Recruiter: 'Dana', Phone: '+44 113 496 0000' },
    { name: 'Dana', phone: '+44 113 496 0000' },
  ],
  [{ 'Contact email': 'hr@nw.example' }, { name: 'hr@nw.example', email: 'hr@nw.example' }],
])('a contact from %j', async (cells, contact) => {
  expect(await previewRow(cells)).toMatchObject({ contacts: [contact], notes: [] });
});

test('an edit mends one row, and one answer mends all that lack the same thing', async () => {
  const sheet = 'Company,Role,Status\nA,,Applied\nB,,Applied\nC,Joiner,Saved';
  const [first] = (await previewSheet(sheet)).rows;
  const corrections = {
    rowEdits: { [first.id]: { title: 'Midwife' } },
    defaults: { title: 'Nurse', statusDate: '2026-05-01' },
  };
  expect((await previewSheet(sheet, { corrections })).rows).toMatchObject([
    { invalidFields: [], application: { title: 'Midwife', statusDate: '2026-05-01' } },
    { invalidFields: [], application: { title: 'Nurse' } },
    { invalidFields: [], application: { title: 'Joiner' } },
  ]);
});

describe('duplicates', () => {
  test.each([
    ['NORTHWIND Ltd,analyst,,', 'row 2'],
    ['Northwind,Analyst,https://jobs.example/1?utm_source=x,2026-09-01', 'row 2'],
    ['Northwind,Analyst,https://jobs.example/2,2026-03-01', undefined],
    ['Northwind,Analyst,,2026-09-01', undefined],
    ['Northwind,Nurse,https://jobs.example/1,2026-03-01', undefined],
  ])('%s repeats %s', async (line, expected) => {
    const sheet = `Company,Role,Link,Applied\nNorthwind,Analyst,jobs.example/1,2026-03-01\n${line}`;
    expect((await previewSheet(sheet)).rows.map(({ duplicateOf }) => duplicateOf)).toEqual([
      undefined,
      expected,
    ]);
  });

  test('a role that the user already has is pointed out', async () => {
    const saved = [{ id: 'own', title: 'data analyst', employer: 'Northwind Ltd' }];
    expect((await previewSheet(SHEET, { saved })).rows.map(describeDuplicate)).toEqual([
      'Looks like one that you already have',
      undefined,
    ]);
  });

  test('a row that was saved is known again, even once renamed', async () => {
    const [first] = (await previewSheet(SHEET)).rows;
    const [application] = getRecords(buildRowChanges(first, new Date()), 'applications');
    const again = await previewSheet(SHEET.replaceAll(',', ';'), {
      saved: [{ ...application, title: 'Other' }],
    });
    expect(again.rows.map(describeDuplicate)).toEqual(['Already imported', undefined]);
  });
});

describe('the timeline', () => {
  const importEvents = async (cells) =>
    getRecords(buildRowChanges(await previewRow(cells), new Date()), 'events');

  test('keeps every real date', async () => {
    const events = await importEvents({
      'Date saved': '2026-02-20',
      Applied: '2026-03-01',
      Interview: '2026-03-10',
      Status: 'Rejected',
      'Response date': '2026-03-20',
    });
    expect(events).toMatchObject([
      { to: 'saved', date: '2026-02-20' },
      { from: 'saved', to: 'applied', date: '2026-03-01' },
      { from: 'applied', to: 'interviewing', date: '2026-03-10' },
      {
        from: 'interviewing',
        to: 'closed',
        outcome: 'rejected',
        date: '2026-03-20',
        note: undefined,
      },
    ]);
  });

  test('keeps the sheet’s own word, and owns up to a borrowed date', async () => {
    const [, last] = await importEvents({ Applied: '2026-03-01', Status: 'Final Round' });
    expect(last.note).toMatch(/^Imported as “Final Round”\. The file gave no date/);
  });

  test('dates applying by the day applied, not by the row’s last edit', async () => {
    const events = await importEvents({ Applied: '2026-03-01', 'Last updated': '2026-06-01' });
    expect(events).toMatchObject([{ to: 'applied', date: '2026-03-01' }]);
  });
});

test('semicolons and line breaks inside quoted cells do not change the delimiter', async () => {
  const notes = 'SQL; Excel; R\n'.repeat(10).trim();
  expect(await previewRow({ Notes: notes })).toMatchObject({ notes: [{ text: notes }] });
});

test('an employer named Total is not taken for a summary row', async () => {
  const { applications } = await previewSheet('Company,Role,Status\nTotal,,Applied');
  expect(applications).toMatchObject([{ employer: 'Total' }]);
});
