import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { Header, Paragraph, PositionalTab, TextRun, Table, TableCell, TableRow } from 'docx';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readCareerFile } from '~/dev/try/careerFile';
import { tryExport } from '~/dev/try/export';
import { createCareerPreview } from '@/domain/importing/career/preview/careerPreview';
import { DESIGNS } from '@/types/documentSettings.types';
import { createParagraphs, createWordFile } from '~/test/fixtures/cvFiles';
import { getFindings, parseFiles } from './parsing';

function createTable(...rows: string[][]) {
  return new Table({
    style: 'TableGrid',
    rows: rows.map((cells) => {
      const children = cells.map((text) => new TableCell({ children: createParagraphs(text) }));
      return new TableRow({ children });
    }),
  });
}

async function parseWordFile(section: Parameters<typeof createWordFile>[0]) {
  return parseFiles({ name: 'cv.docx', bytes: await createWordFile(section) });
}

describe('a Word CV', () => {
  it('is read from a layout table', async () => {
    const table = createTable(
      ['Staff Nurse\nFabrikam Hospital\n• Ran the night shift', '2020 - 2022'],
      ['Carer\nContoso Homes Ltd\n• Planned care', '2018 - 2020'],
    );
    const { findings } = await parseWordFile({
      children: [...createParagraphs('Experience'), table],
    });
    expect(findings).toMatchObject([
      { title: 'Staff Nurse', startDate: '2020', bullets: ['Ran the night shift'] },
      { title: 'Carer', startDate: '2018', bullets: ['Planned care'] },
    ]);
  });

  it('gets its name from a table in the page header', async () => {
    const { profile } = await parseWordFile({
      headers: { default: new Header({ children: [createTable(['Ada Byron'])] }) },
      children: createParagraphs('Skills\nSQL'),
    });
    expect(profile.name).toBe('Ada Byron');
  });

  it('separates text at an alignment tab', async () => {
    const tab = new PositionalTab({ alignment: 'right', relativeTo: 'margin', leader: 'none' });
    const run = new TextRun({ children: ['Analyst, Northwind', tab, 'May 2019 - Present'] });
    const { findings } = await parseWordFile({
      children: [...createParagraphs('Experience'), new Paragraph({ children: [run] })],
    });
    expect(findings).toMatchObject([{ employer: 'Northwind', startDate: '2019-05' }]);
  });

  it('joins a bullet that continues in the next paragraph', async () => {
    const firstLine = 'Rebuilt the weekly demand forecast for all of the regional stores';
    const { findings } = await parseWordFile({
      children: createParagraphs(
        `Experience\nAnalyst, Northwind, 2019 - 2021\n• ${firstLine}\nand their depots`,
      ),
    });
    expect(findings[0].bullets).toEqual([`${firstLine} and their depots`]);
  });
});

describe('an exported CV', () => {
  const careerPath = join(__dirname, '../../../fixtures/career.json');
  const stored = readCareerFile(careerPath);
  const outputDirectory = mkdtempSync(join(tmpdir(), 'meritfolio-'));
  let paths: string[];

  beforeAll(async () => {
    paths = await tryExport(careerPath, outputDirectory);
  }, 60_000);
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  const cases = DESIGNS.flatMap((design) => ['pdf', 'docx'].map((format) => ({ design, format })));

  describe.each(cases)('in $design as $format', ({ design, format }) => {
    let career;

    beforeAll(async () => {
      const pattern = new RegExp(`${design}.*\\.${format}$`, 'i');
      const path = paths.find((candidate) => pattern.test(basename(candidate)));
      career = await parseFiles({ name: basename(path), bytes: readFileSync(path) });
    }, 60_000);

    it('has the same profile', () => {
      expect({ ...stored.profile, ...career.profile }).toEqual(stored.profile);
    });

    it('has the same jobs', () => {
      const expectedJobs = stored.evidence
        .filter((item) => item.kind === 'experience')
        .map(({ title, employer, location, startDate, endDate, summary }) => ({
          title,
          employer,
          location,
          startDate,
          endDate,
          summary,
        }));
      expect(getFindings(career, 'experience')).toMatchObject(expectedJobs);
    });

    it('matches every stored item exactly once', () => {
      const duplicateIds = createCareerPreview(career, stored).items.map(
        (item) => item.duplicateId,
      );
      expect(duplicateIds.sort()).toEqual(stored.evidence.map(({ id }) => id).sort());
    });
  });
});
