import { describe, expect, it } from 'vitest';
import { textLines } from '@/domain/importing/career/lines/textLines';
import { prepareLines } from '@/domain/importing/career/structure/prepareLines';
import { createCell, createRun, getLineTexts } from './pdfRuns';

function createList(prefix: string, length: number) {
  return Array.from({ length }, (_item, index) => `${prefix} ${'ABCDEFGHIJ'.charAt(index)}.`);
}

describe('a header in the margin of a PDF', () => {
  it('keeps the lines of a wrapped employer together', () => {
    const margin = ['Northwind', 'Traders', '2019 - 2021'];
    const page = [
      ...createCell(margin, 1, 50),
      createRun('Senior Supply Chain Data Analyst', 1, 150),
    ];
    expect(getLineTexts(page)).toEqual([...margin, 'Senior Supply Chain Data Analyst']);
  });

  it('precedes the dates in the cell beside it', () => {
    const body = ['2019 - 2021', 'Senior Supply Chain Data Analyst'];
    const page = [...createCell(['Northwind', 'Traders'], 1, 50), ...createCell(body, 1, 150)];
    expect(getLineTexts(page)).toEqual(['Northwind', 'Traders', ...body]);
  });
});

describe('a place in the right margin of a PDF', () => {
  it('follows the last line of the header that wraps beside it', () => {
    const page = [
      ...createCell(['Data Analyst, Northwind', 'Traders'], 1, 50),
      createRun('Otley', 1, 280),
    ];
    expect(getLineTexts(page)).toEqual(['Data Analyst, Northwind', 'Traders\tOtley']);
  });
});

describe('the columns of a PDF', () => {
  it('are separated without headings if each is drawn in one piece', () => {
    const [sidebar, main] = [createList('Client', 8), createList('Planned the budget of depot', 8)];
    const page = [...createCell(main, 1, 250), ...createCell(sidebar, 1.5, 50)];
    expect(getLineTexts(page)).toEqual([...sidebar, ...main]);
  });

  it('continue on a page where the main column starts further left', () => {
    const createPage = (sidebar: string[], main: string[], left: number) => [
      ...createCell(sidebar, 1, 50),
      ...createCell(main, 1, left),
    ];
    const texts = getLineTexts(
      createPage(
        ['Skills', 'SQL', 'Excel', 'Python'],
        ['Experience', 'Analyst', 'Northwind', 'Otley'],
        250,
      ),
      createPage(
        ['Languages', 'Welsh', 'Dutch', 'Greek'],
        ['Cashier', 'Fabrikam', 'Education', 'BSc'],
        230,
      ),
    );
    expect(texts[texts.indexOf('Otley') + 1]).toBe('Cashier');
  });
});

describe('a margin of headings in a PDF', () => {
  const createHeading = (text: string, rowIndex: number, left = 50) => ({
    ...createRun(text, rowIndex, left),
    font: 'heading',
  });

  it('is no column, although the text beside it has a heading too', () => {
    const page = [
      createHeading('Profile', 1.5),
      createHeading('Languages', 7.5),
      ...createCell(createList('Planned the budget of depot', 3), 2, 200),
      { ...createRun('Tools', 5, 200), font: 'subheading' },
      ...createCell(['Excel'], 6, 200),
      ...createCell(['Welsh', 'Dutch'], 8, 200),
    ];
    expect(getLineTexts(page).slice(-4)).toEqual(['Excel', 'Languages', 'Welsh', 'Dutch']);
  });

  it.each([
    ['Teaching', 'Experience'],
    ['Work', 'Experience'],
    ['Professional', 'Background'],
  ])('joins %j and %j beside an entry', (first, second) => {
    const page = [
      ...createCell([first, second], 1, 50),
      createRun('Northwind College', 1, 200),
      createRun('Tutor', 3, 200),
    ];
    expect(getLineTexts(page)).toEqual([`${first} ${second}\tNorthwind College`, 'Tutor']);
  });
});

describe('a month on each of two lines', () => {
  const getTexts = (text: string) => prepareLines(textLines(text)).map((line) => line.text);

  it('is one range above the bullets of a job', () => {
    expect(getTexts('Oct 2023\tNorthwind\nMay 2024\tAnalyst\n• Ran reports')).toEqual([
      'Oct 2023 - May 2024\tNorthwind',
      'Analyst',
      'Ran reports',
    ]);
  });

  it('stays two dates in a list of one-line entries', () => {
    const texts = ['Oct 2023\tFirst Aid', 'May 2024\tFire Safety'];
    expect(getTexts(texts.join('\n'))).toEqual(texts);
  });
});
