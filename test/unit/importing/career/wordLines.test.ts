import { Document, Packer, Paragraph, TextRun } from 'docx';
import { describe, expect, it } from 'vitest';
import { readWordLines } from '@/domain/importing/career/lines/wordLines';
import { readWordDocument } from '@/services/importing/wordDocument';

function createParagraph(value: string) {
  return { type: 'paragraph', children: [{ type: 'run', children: [{ type: 'text', value }] }] };
}

function getRowTexts(...cells: string[][]) {
  const children = cells.map((texts) => ({
    type: 'tableCell',
    children: texts.map(createParagraph),
  }));
  return readWordLines([{ type: 'tableRow', children }]).map(({ text }) => text);
}

describe('a row of a Word table', () => {
  it('pairs a cell of labels with a cell of values', () => {
    expect(getRowTexts(['Name:', 'Town:'], ['Ada Byron', 'Otley'])).toEqual([
      'Name:\tAda Byron',
      'Town:\tOtley',
    ]);
  });

  it('pairs a cell of dates with entries that empty paragraphs separate', () => {
    const dates = ['2019 - 2021', '', '', '2015 - 2019'];
    const entries = ['Analyst', 'Northwind', '', 'Cashier', 'Fabrikam'];
    expect(getRowTexts(dates, entries)).toEqual([
      '2019 - 2021',
      'Analyst',
      'Northwind',
      '2015 - 2019',
      'Cashier',
      'Fabrikam',
    ]);
  });

  it('keeps the two lines of one date range together', () => {
    expect(getRowTexts(['03/2019 -', '06/2021'], ['Analyst', 'Northwind'])).toEqual([
      '03/2019 -',
      '06/2021',
      'Analyst',
      'Northwind',
    ]);
  });
});

describe('the spans of a Word paragraph', () => {
  it.each([
    [{ color: '2E74B5' }, ['Analyst', 'Northwind']],
    [{ underline: {} }, ['Analyst', 'Northwind']],
    [{ color: '222222' }, ['Analyst Northwind']],
  ])('with a run in %j are %j', async (style, expected) => {
    const children = [new TextRun('Analyst '), new TextRun({ text: 'Northwind', ...style })];
    const bytes = await Packer.toBuffer(
      new Document({ sections: [{ children: [new Paragraph({ children })] }] }),
    );
    const [line] = readWordLines(await readWordDocument({ name: 'cv.docx', bytes }));
    expect(line?.spans?.map(({ text }) => text)).toEqual(expected);
  });
});
