import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readCsv } from '@/domain/importing/files/csv';
import { textFile } from './sampleFiles';

const readCells = (text: string) => readCsv(textFile('sheet.csv', text)).map((row) => row.cells);
const TABLE = [
  ['Company', 'Applied'],
  ['Northwind', 'May 3, 2026'],
  ['Café Ümit', 'June 9, 2026'],
];
const formatTable = (delimiter: string, lineEnd = '\n') =>
  TABLE.map((cells) =>
    cells.map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell)).join(delimiter),
  ).join(lineEnd);

describe('readCsv', () => {
  it.each([',', ';', '\t', '|'])('reads cells parted by %j, with or without a title', (mark) => {
    expect(readCells(formatTable(mark))).toEqual(TABLE);
    expect(readCells(`My search\n\n${formatTable(mark)}`).slice(1)).toEqual(TABLE);
  });

  it.each(['\r\n', '\r', '\r\r\n'])('reads the line end %j', (lineEnd) => {
    expect(readCells(formatTable(',', lineEnd))).toEqual(TABLE);
  });

  it("drops a byte-order mark and obeys Excel's sep= line", () => {
    expect(readCells(`\uFEFFsep=;\r\n${formatTable(';')}`)).toEqual(TABLE);
  });

  it('numbers rows as a spreadsheet does, and leaves out the empty ones', () => {
    expect(readCsv(textFile('a.csv', 'a,b\n\n , \n"two\nlines",c\nd,e\n'))).toEqual([
      { number: 1, cells: ['a', 'b'] },
      { number: 4, cells: ['two\nlines', 'c'] },
      { number: 5, cells: ['d', 'e'] },
    ]);
  });

  it('keeps a stray quotation mark from swallowing the rows after it', () => {
    expect(readCsv(textFile('a.csv', 'a,b\n"Contoso,c\nd,"e"\nf,g'))).toEqual([
      { number: 1, cells: ['a', 'b'] },
      { number: 2, cells: ['"Contoso', 'c'], hasStrayQuote: true },
      { number: 3, cells: ['d', 'e'] },
      { number: 4, cells: ['f', 'g'] },
    ]);
  });

  it('takes 10,000 rows under a header and refuses many more', () => {
    expect(readCells('a,b\n'.repeat(10_001))).toHaveLength(10_001);
    expect(() => readCells('a,b\n'.repeat(500_000))).toThrow(/more than 10,000 rows/);
  });

  it('reads any short text, in rising row order', () => {
    const text = fc.string({
      unit: fc.constantFrom('"', ',', ';', '\n', '\r', 'a'),
      size: 'medium',
    });
    fc.assert(
      fc.property(text, (typed) => {
        const numbers = readCsv(textFile('a.csv', typed)).map((row) => row.number);
        expect(numbers).toEqual([...new Set(numbers)].sort((a, b) => a - b));
      }),
      { seed: 8, numRuns: 500 },
    );
  });
});
