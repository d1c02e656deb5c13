import { describe, expect, it } from 'vitest';
import { applyDrawnText } from '@/domain/importing/career/lines/glyphs';
import { createPdfFile, parseFiles } from './parsing';
import { createRun, getLineTexts } from './pdfRuns';

describe('pdfLines', () => {
  it('joins a wrapped bullet', () => {
    const page = [createRun('• Rebuilt the weekly forecast using', 1), createRun('Python', 2, 60)];
    expect(getLineTexts(page)).toEqual(['Rebuilt the weekly forecast using Python']);
  });

  it('reads words that are printed twice only once', () => {
    const page = [createRun('Designer', 1), createRun('Designer (freelance)', 1)];
    expect(getLineTexts(page)).toEqual(['Designer (freelance)']);
  });

  it('removes the hyphen of a word that is broken at the line end', () => {
    const page = [createRun('• Led the warehouse automa-', 1), createRun('tion project', 2, 60)];
    expect(getLineTexts(page)).toEqual(['Led the warehouse automation project']);
  });

  it('joins an email address that a narrow column cuts', () => {
    const page = [createRun('rosalind.achterberg@example.co', 1), createRun('m', 2)];
    expect(getLineTexts(page)).toEqual(['rosalind.achterberg@example.com']);
  });

  it('moves a date in the margin up to the job’s header', () => {
    const page = [
      createRun('Analyst, Northwind', 1),
      createRun('• Automated the weekly demand forecast', 2),
      createRun('2019 - 2021', 2, 480),
    ];
    expect(getLineTexts(page)[0]).toBe('Analyst, Northwind\t2019 - 2021');
  });

  it('collects a header that stands in the margin beside its bullets', () => {
    const page = [
      { ...createRun('Analyst', 1), font: 'bold' },
      createRun('• Automated the weekly forecast', 1, 250),
      createRun('Northwind', 2),
      createRun('• Coached four graduates', 2.5, 250),
      createRun('2019 - 2021', 3),
    ];
    expect(getLineTexts(page)).toEqual([
      'Analyst',
      'Northwind',
      '2019 - 2021',
      'Automated the weekly forecast',
      'Coached four graduates',
    ]);
  });

  it('starts another header in the margin where the first font recurs', () => {
    const page = ['Analyst', 'Cashier'].flatMap((title, index) => [
      { ...createRun(title, 4 * index), font: 'bold' },
      createRun('• Coached four graduates', 4 * index, 250),
      createRun('2019 - 2021', 4 * index + 1),
    ]);
    expect(getLineTexts(page).slice(2, 5)).toEqual([
      'Coached four graduates',
      'Cashier',
      '2019 - 2021',
    ]);
  });

  it('joins a wrapped line in the size that the line above ends in', () => {
    const page = [
      createRun('Abitur |', 1),
      { ...createRun('Anna-Lindenau-', 1, 93), size: 9 },
      { ...createRun('Gymnasium', 2), size: 9 },
    ];
    expect(getLineTexts(page)).toEqual(['Abitur | Anna-Lindenau-Gymnasium']);
  });

  it('keeps small capitals with their initial beside text on a higher baseline', () => {
    const page = [
      createRun('Otley', 0.6, 400),
      { ...createRun('S', 1), size: 14 },
      createRun('KILLS', 1, 55),
    ];
    expect(getLineTexts(page)[0]).toContain('SKILLS');
  });

  it('joins letter-spaced small capitals to their initial', () => {
    const page = [{ ...createRun('S', 1), size: 14 }, createRun('KILLS', 1, 57.5)];
    expect(getLineTexts(page)).toEqual(['SKILLS']);
  });

  it('joins a heading that wraps', () => {
    const page = [createRun('EXPÉRIENCE', 1), createRun('PROFESSIONNELLE', 2)];
    expect(getLineTexts(page)).toEqual(['EXPÉRIENCE PROFESSIONNELLE']);
  });

  it('does not join a title to a long bold employer that left room for it', () => {
    const texts = ['Northwind Regional Department of Human Services', 'Claims Reviewer'];
    const page = texts.map((text, index) => ({ ...createRun(text, index + 1), font: 'bold' }));
    expect(getLineTexts(page)).toEqual(texts);
  });

  it.each([
    ['شهور 4) ٢٠٢٠ - سبتمبر ٢٠١٩ يونيو )', '6/2019 - 9/2020'],
    ['٢٠٢١ مارس - Present (10 شهور)', '3/2021 - Present'],
    ['2023년 5월 - 2024년 8월', '5/2023 - 8/2024'],
  ])('rewrites the localized dates %j as numbers', (text, expected) => {
    expect(getLineTexts([createRun(text, 1)])).toEqual([expected]);
  });

  it('drops a duration in the margin', () => {
    const page = [createRun('• Best Paper Award', 1), createRun('4 months', 1, 480)];
    expect(getLineTexts(page)).toEqual(['Best Paper Award']);
  });

  it('joins a bullet across a page break', () => {
    const start = 'Rebuilt the weekly demand forecast for every store in the northern';
    expect(getLineTexts([createRun(`• ${start}`, 55)], [createRun('region', 1, 60)])).toEqual([
      `${start} region`,
    ]);
  });

  it('joins the words of a justified line', () => {
    const page = [
      createRun('Planning', 1),
      createRun('and', 1, 110),
      createRun('reporting', 1, 145),
    ];
    expect(getLineTexts(page)).toEqual(['Planning and reporting']);
  });

  it('keeps a superscript on its line', () => {
    const page = [
      createRun('Won 1', 1),
      { ...createRun('st', 0.6, 75), size: 6 },
      createRun('prize', 1, 88),
    ];
    expect(getLineTexts(page)).toEqual(['Won 1st prize']);
  });

  it('removes a space within a word that the page does not draw', () => {
    const drawnTexts = [{ text: 'Led the sales team in Otley', color: '' }];
    const page = applyDrawnText([createRun('Led the sa les team in Otley', 1)], drawnTexts);
    expect(getLineTexts(page)).toEqual(['Led the sales team in Otley']);
  });

  it('keeps a header of three lines on the first page only', () => {
    const header = ['Ada Byron', 'Analyst', 'Otley'];
    const pages = ['Skills', 'SQL'].map((body) =>
      [...header, body].map((text, index) => createRun(text, index + 1)),
    );
    expect(getLineTexts(...pages)).toEqual([...header, 'Skills', 'SQL']);
  });

  it('drops page numbers', () => {
    const pages = ['Skills', 'SQL'].map((text, index) => [
      createRun(text, 1),
      createRun(`Page ${index + 1} of 2`, 55),
    ]);
    expect(getLineTexts(...pages)).toEqual(['Skills', 'SQL']);
  });

  it('keeps a title that recurs at the top of two pages', () => {
    const pages = [
      ['Skills', 'SQL'],
      ['Analyst', 'Northwind'],
      ['Analyst', 'Fabrikam'],
    ].map((texts) => texts.map((text, index) => createRun(text, index + 1)));
    expect(getLineTexts(...pages)).toContain('Analyst');
  });

  it('reads a sidebar without headings before the column beside it', () => {
    const sidebar = ['ada@example.com', 'Otley', 'SQL', 'Excel', 'Python', 'Welsh'];
    const mainColumn = [
      'Experience',
      'Analyst',
      'Northwind',
      '2019 - 2021',
      'Forecasts and reports',
    ];
    const page = [
      ...sidebar.map((text, index) => createRun(text, index + 1.5)),
      ...mainColumn.map((text, index) => createRun(text, index + 1, 250)),
    ];
    expect(getLineTexts(page)).toEqual([...sidebar, ...mainColumn]);
  });

  it('restores an unmapped opening bracket', () => {
    expect(getLineTexts([createRun('Otley \0UK)', 1)])).toEqual(['Otley (UK)']);
  });

  it('reads two columns one after the other', () => {
    const sidebar = ['Skills', 'SQL', 'Python', 'Excel'];
    const mainColumn = ['Experience', 'Analyst', 'Northwind', '2019 - 2021'];
    const page = [
      ...sidebar.map((text, index) => createRun(text, index + 1)),
      ...mainColumn.map((text, index) => createRun(text, index + 1, 250)),
    ];
    expect(getLineTexts(page)).toEqual([...sidebar, ...mainColumn]);
  });

  it('reads a full-width section after the two columns above it', () => {
    const page = [
      ...['Courses', 'First Aid', 'Experience', 'Analyst'].map((text, index) =>
        createRun(text, index + 1),
      ),
      ...['Skills', 'SQL'].map((text, index) => createRun(text, index + 1, 250)),
      createRun('• Automated the weekly demand forecast for 140 stores', 5),
    ];
    expect(getLineTexts(page).slice(0, 5)).toEqual([
      'Courses',
      'First Aid',
      'Skills',
      'SQL',
      'Experience',
    ]);
  });

  it.each([
    ['Certi\0ed', 'Certified'],
    ['Crea\0ve', 'Creative'],
    ['Quan\uFFFDta\uFFFDve', 'Quantitative'],
  ])('restores the unmapped ligatures of %j', (text, expected) => {
    expect(getLineTexts([createRun(text, 1)])).toEqual([expected]);
  });

  it('marks an unmapped ligature in an unknown word', () => {
    expect(getLineTexts([createRun('Zen\0q', 1)])).toEqual(['Zen\uFFFDq']);
  });
});

it('a letter-spaced name keeps only its word spaces', { timeout: 30_000 }, async () => {
  const content = [{ text: 'ADA BYRON', characterSpacing: 3 }, 'Skills', 'SQL'];
  const { profile } = await parseFiles(await createPdfFile({ content }));
  expect(profile.name).toBe('ADA BYRON');
});
