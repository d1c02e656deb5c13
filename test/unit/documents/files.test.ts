import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { tryExport } from '~/dev/try/export';
import { formatFileName } from '@/domain/documents/fileName';
import { layOut } from '@/domain/documents/layOut';
import { writeDocx } from '@/services/docx/writeDocx';
import { DESIGNS } from '@/types/documentSettings.types';
import seniorCareer from '../../fixtures/seniorCareer.json';
import { readDocx, readPdf } from '../../support/readBack';
import { buildCvSnapshot, createJob } from './snapshots';

describe('a file name', () => {
  it.each([
    ['Ada Reid CV', 'Ada Reid CV'],
    ['Jürgen: R&D/QA #2 100%?', 'Jürgen R&DQA #2 100%'],
    ['履歴書', '履歴書'],
    ['???', 'CV'],
    ['../../.profile', 'profile'],
    ['CON.draft', 'CONdraft'],
    [' two\nlines | \u202Eexe ', 'two lines exe'],
  ])('of %j starts with %j', (name, stem) => {
    expect(formatFileName(name, '2027-03-01', 'pdf')).toBe(`${stem}-2027-03-01.pdf`);
  });

  it('fits a file system, and is never cut inside a character', () => {
    expect(formatFileName(`a${'𠮷'.repeat(99)}`, '2027-03-01', 'docx')).toBe(
      `a${'𠮷'.repeat(49)}-2027-03-01.docx`,
    );
  });
});

describe.each(DESIGNS)('the Word file in %s', (design) => {
  const readWordExport = async (sections, more = {}) =>
    readDocx(await writeDocx(layOut(buildCvSnapshot(sections, { settings: { design }, ...more }))));

  it('has real headings, lists and links, and no tables, headers or letter-spacing', async () => {
    const letterhead = { name: 'Ada Reid', email: 'ada@example.com', links: [] };
    const file = await readWordExport([createJob('Analyst', ['One', 'Two'])], { letterhead });

    expect(await file.html()).toMatch(
      /<a href="mailto:ada@example.com">.*<h1>Experience<\/h1><h2>Analyst.*<ul><li>One<\/li><li>Two<\/li><\/ul>$/,
    );
    expect(file.xml('word/document.xml')).not.toMatch(/<w:tbl>|headerReference|<w:spacing w:val/);
    expect(file.xml('word/document.xml')).toMatch(/"Heading2"\/><w:keepNext\/>/);
  });

  it('names only fonts that come with Word', async () => {
    const styles = (await readWordExport([])).xml('word/styles.xml');
    expect(styles.match(/(?<=w:ascii=")[^"]+/g)).toEqual([
      expect.stringMatching(/^(Cambria|Arial|Calibri)$/),
    ]);
  });

  it('has a title and an author, and no character that XML forbids', async () => {
    const letterhead = { name: 'Ada\0 <Reid>', links: [] };
    const file = await readWordExport([createJob('A\u0008', ['One\vtwo\u001F\uFFFF'])], {
      name: 'R&D\vCV',
      letterhead,
    });

    expect(file.xml('docProps/core.xml')).toContain('<dc:title>R&amp;D CV</dc:title>');
    expect(file.xml('docProps/core.xml')).toContain('<dc:creator>Ada &lt;Reid&gt;</dc:creator>');
    expect(file.xml('word/document.xml')).not.toMatch(/[\p{Cc}\uFFFF]/u);
  });

  it('keeps Japanese, and marks Arabic as right to left', async () => {
    const file = await readWordExport([createJob('東京電機', ['طورت تقارير SQL'])]);

    expect(file.text).toMatch(/東京電機[^]*طورت تقارير SQL/);
    expect(file.xml('word/document.xml')).toMatch(
      /<w:bidi\/>.*<w:rtl\/><\/w:rPr><w:t [^>]*>طورت تقارير</,
    );
  });
});

describe('try export', () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'meritfolio-'));
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('writes both formats in each design, with each achievement under its job', async () => {
    const paths = await tryExport('test/fixtures/career.json', outputDirectory);

    expect(new Set(paths).size).toBe(6);
    for (const path of paths) {
      const { text } = await (path.endsWith('.pdf') ? readPdf : readDocx)(readFileSync(path));
      expect(text).toMatch(/Contoso Freight[^]*Traced late deliveries[^]*Tailspin Toys/);
    }
  });

  it('takes a language and a page limit', async () => {
    const file = join(outputDirectory, 'german.json');
    writeFileSync(
      file,
      JSON.stringify({ ...seniorCareer, settings: { language: 'de', maxPages: 1 } }),
    );

    const paths = await tryExport(file, outputDirectory);

    const pdfPath = paths.find((path) => /Compact.*pdf$/.test(path));
    const { text, pages } = await readPdf(readFileSync(pdfPath));
    expect(pages).toHaveLength(1);
    expect(text).toMatch(/Berufserfahrung[^]*10\/2022 - heute[^]*Note: First class/);
  });

  it('prints a degree that the import left without a start date', async () => {
    const file = join(outputDirectory, 'undated.json');
    const degree = { institution: 'Leeds', qualification: 'PhD', startDate: '' };
    writeFileSync(file, JSON.stringify({ education: [degree] }));

    const [pdfPath] = await tryExport(file, outputDirectory);

    expect((await readPdf(readFileSync(pdfPath))).text).toBe('Education\nPhD\nLeeds');
  });

  it('refuses what the evidence form would, in its words', async () => {
    const file = join(outputDirectory, 'career.json');
    writeFileSync(file, JSON.stringify({ skills: [{ name: ' ' }] }));
    await expect(tryExport(file, outputDirectory)).rejects.toThrow(
      'skills.0.name: Enter the skill.',
    );
  });
});
