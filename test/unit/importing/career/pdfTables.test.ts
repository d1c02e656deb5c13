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
});
