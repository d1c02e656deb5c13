import { describe, expect, it } from 'vitest';
import { createCell, createRun, getLineTexts } from './pdfRuns';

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

  it('has one line for a row of three wrapped cells in one font', () => {
    const page = [
      ...['Company', 'Post', 'Period'].map((text, index) => createRun(text, 1, 50 + 150 * index)),
      ...createCell(['Northwind', 'Traders'], 3, 50),
      ...createCell(['Mechanical', 'Technician'], 3, 200),
      ...createCell(['2015 - 2019'], 3, 350),
    ];
    expect(getLineTexts(page)[1]).toBe('Northwind Traders\tMechanical Technician\t2015 - 2019');
  });

  it('has the fields of a row before the bullets in its last cell', () => {
    const page = [
      ...['Period', 'Company', 'Post', 'Tasks'].map((text, index) =>
        createRun(text, 0, 50 + 100 * index),
      ),
      ...createCell(['2015 - 2019'], 1, 50),
      ...createCell(['Northwind', 'Traders'], 1, 150),
      ...createCell(['Data', 'Analyst'], 1, 250),
      ...createCell(['• Automated the forecast', '• Coached graduates'], 1, 350),
    ];
    expect(getLineTexts(page).slice(1)).toEqual([
      '2015 - 2019\tNorthwind Traders\tData Analyst',
      'Automated the forecast',
      'Coached graduates',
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
