import { describe, expect, it } from 'vitest';
import { createCell, createRun, getLineTexts } from './pdfRuns';

const FULL_LINE = 'Planned the budgets of all depots, and reported on them every month.';

describe('the letters of a PDF', () => {
  it.each([
    ['SOFTWARE ENGiNEER', 'SOFTWARE ENGINEER'],
    ['iOS DEVELOPER', 'iOS DEVELOPER'],
    ['SoŌware ApplicaƟon Engineer', 'Software Application Engineer'],
    ['Engineer, Ōtsu', 'Engineer, Ōtsu'],
  ])('%j are read as %j', (text, expected) => {
    expect(getLineTexts([createRun(text, 1)])).toEqual([expected]);
  });

  it('are no bullets if an initial has a font of its own', () => {
    const titles = ['Steward', 'Surveyor', 'Stylist'];
    const page = titles.flatMap((title, index) => [
      { ...createRun('S', index + 1), font: 'subset' },
      createRun(title.slice(1), index + 1, 55),
    ]);
    expect(getLineTexts(page)).toEqual(titles);
  });
});

describe('two short lines of a PDF', () => {
  it.each([
    ['Northwind Traders', 'Pvt. Ltd.'],
    ['Sales &', 'Marketing'],
    ['Contoso (Fabrikam', 'Group)'],
  ])('%j and %j are joined', (above, below) => {
    const [text] = getLineTexts(createCell([above, below, FULL_LINE], 1, 50));
    expect(text).toBe(`${above} ${below}`);
  });

  it('stay apart if the second is a lowercase name that would fit on the first', () => {
    const lines = ['Sales Enablement Manager', 'northwind AG', FULL_LINE];
    expect(getLineTexts(createCell(lines, 1, 50))).toEqual(lines);
  });

  it('stay apart if a bulleted title is above dates in another style', () => {
    const page = [
      createRun('•', 1, 40),
      { ...createRun('Supply Chain Data Analyst', 1), color: 'blue' },
      createRun('Northwind / 2019 - 2021', 2),
    ];
    expect(getLineTexts(page)).toEqual(['Supply Chain Data Analyst', 'Northwind / 2019 - 2021']);
  });
});
