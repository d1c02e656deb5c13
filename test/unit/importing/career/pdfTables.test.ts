import { describe, expect, it } from 'vitest';
import { createRun, getLineTexts } from './pdfRuns';

/** Returns the runs of a table's cell, in drawing order. */
function createCell(texts: string[], rowIndex: number, left: number) {
  return texts.map((text, index) => createRun(text, rowIndex + index, left));
}

describe('a table in a PDF', () => {
  it('has one line for a row whose cells wrap', () => {
    const page = [
      ...createCell(['Education'], 1, 50),
      ...createCell(['Higher', 'Diploma'], 3, 50),
      ...createCell(['Otley', 'Technical', 'College'], 2.5, 150),
      ...createCell(['2015'], 3.5, 300),
      ...createCell(['71%'], 3.5, 400),
    ];
    expect(getLineTexts(page)).toEqual([
      'Education',
      'Higher Diploma\tOtley Technical College\t2015\t71%',
    ]);
  });

  it('is not read as a sidebar of labels beside a column of values', () => {
    const rows = [
      ['Databases', 'PostgreSQL and Oracle Database'],
      ['Systems', 'Debian and Windows Server'],
      ['Networks', 'Routing and Switching'],
      ['Office', 'Excel and PowerPoint'],
      ['Cloud', 'Azure and Terraform'],
    ];
    const page = rows.flatMap((row, rowIndex) =>
      row.map((text, index) => createRun(text, rowIndex + 2, 50 + 150 * index)),
    );
    expect(getLineTexts([createRun('Skills', 1), ...page]).slice(1)).toEqual(
      rows.map((row) => row.join('\t')),
    );
  });

  it.each([
    [['09/2020', '–', 'Present'], '09/2020 – Present'],
    [['09/2020', '03/2022'], '09/2020 03/2022'],
    [['2015', '2019'], '2015 - 2019'],
  ])('keeps the wrapped date range %j whole', (dates, expected) => {
    const page = [
      ...createCell(dates, 1, 50),
      { ...createRun('Analyst', 1, 200), font: 'bold' },
      createRun('Northwind', 2, 200),
    ];
    expect(getLineTexts(page)).toEqual([`${expected}\tAnalyst`, 'Northwind']);
  });

  it('keeps the years of two entries apart', () => {
    const page = [
      ...createCell(['2015', '2019'], 1, 50),
      ...createCell(['Cashier', 'Analyst'], 1, 200),
    ];
    expect(getLineTexts(page)).toEqual(['2015\tCashier', '2019\tAnalyst']);
  });

  it('has a vertically centred date on the first line of its entry', () => {
    const page = [
      createRun('2015 - 2019', 2),
      ...createCell(['Analyst', 'Northwind', 'Otley'], 1, 200),
    ];
    expect(getLineTexts(page)[0]).toBe('2015 - 2019\tAnalyst');
  });

  it('has no bullet where a cell starts with the dash of a date range', () => {
    const page = [createRun('07/2016', 1), createRun('- 08/2016', 1, 120)];
    expect(getLineTexts(page)).toEqual(['07/2016\t- 08/2016']);
  });
});
