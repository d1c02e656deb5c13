import fc from 'fast-check';
import Papa from 'papaparse';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createWorkbook } from '~/dev/bench/records/workbook';
import { CSV_COLUMNS } from '@/domain/backup/csvColumns';
import { ImportError } from '@/domain/importing/files/importError';
import { canImport } from '@/domain/importing/tracker/previewRows';
import { buildRowChanges } from '@/domain/importing/tracker/rowChanges';
import { collections } from '@/domain/records/collections';
import { previewSheet } from './importing';

const RUNS = { seed: 2027, numRuns: 300 };
const HEADINGS = [
  ...Object.keys(CSV_COLUMNS),
  ...'Stage,Interview,Rejected,Archived,Contact,Email,Phone,Min salary,Currency,Source'.split(','),
];

const fragment = fc.constantFrom(
  ...'" , ; | \n \t \' = <p> &amp; @ a@b.cd http:// 2026-02-30 3/4/26 Mar 12:30 Yes N/A'.split(' '),
  ...['Rejected', 'Offer', '2026-03-01', '2026-03-01 | Applied', ' | ', 'constructor', '__proto__'],
);
const cell = fc.oneof(
  fc.string({ unit: 'binary' }).map((text) => text.replaceAll('\0', '')),
  fc.array(fragment, { maxLength: 4 }).map((parts) => parts.join('')),
  fc.tuple(fragment, fc.nat(3000)).map(([part, count]) => part.repeat(count)),
);

async function tryPreview(source, options?) {
  try {
    return await previewSheet(source, options);
  } catch (error) {
    expect(error).toBeInstanceOf(ImportError);
    return { rows: [] };
  }
}

test('any text is read or refused in plain words', async () => {
  const text = fc.array(cell).map((parts) => parts.join(''));
  await fc.assert(
    fc.asyncProperty(text, async (each) => void (await tryPreview(each))),
    RUNS,
  );
});

test('a workbook damaged at any byte is read or refused in plain words', async () => {
  const { name, bytes } = createWorkbook({
    Jobs: [
      ['Company', 'Role'],
      ['A', { text: 'B', link: 'https://b.example' }],
    ],
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, byte) => {
      await tryPreview({ name, bytes: bytes.with(index, byte) });
    }),
    RUNS,
  );
});

test('whatever the cells hold, a row that can be ticked saves only valid records', async () => {
  const sheets = fc.shuffledSubarray(HEADINGS).chain((headings) => {
    const row = fc.array(cell, { minLength: headings.length + 2, maxLength: headings.length + 2 });
    return fc
      .array(row, { minLength: 1, maxLength: 3 })
      .map((rows) => [['Company', 'Role', ...headings], ...rows]);
  });
  const corrections = { defaults: { statusDate: '2026-01-01' } };
  let savedRows = 0;

  await fc.assert(
    fc.asyncProperty(sheets, async (sheet) => {
      const { rows } = await tryPreview(Papa.unparse(sheet), { corrections });
      for (const row of rows.filter(canImport)) {
        savedRows += 1;
        for (const { path, record } of buildRowChanges(row, new Date())) {
          const [, , name] = path.split('/');
          const { schema } = name ? collections[name](row.id) : collections.applications;
          expect(v.parse(schema, record)).toEqual(record);
        }
      }
    }),
    RUNS,
  );
  expect(savedRows).toBeGreaterThan(50);
});

test.each([' ', '1', 'a', "'", '<', '<p>', '&', 'a@', 'a.', '1/'])(
  'cells of nothing but “%s” cannot make a pattern hang',
  async (unit) => {
    const long = `x${unit.repeat(21_000 / unit.length)}x`;
    const foreign = HEADINGS.filter((heading) => !/began|before closing/.test(heading));
    for (const headings of [HEADINGS, foreign]) {
      const { rows } = await previewSheet(Papa.unparse([headings, headings.map(() => long)]));
      expect(rows).toHaveLength(1);
    }
  },
);
