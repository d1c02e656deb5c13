import { describe, expect, it } from 'vitest';
import { readPastedCareer } from '@/domain/importing/career/readCareer';
import { IMPORT_LIMITS } from '@/domain/importing/files/limits';
import { CV_TEXT } from '~/test/fixtures/cvFiles';
import { binaryFile, textFile, zipFile } from '../files/sampleFiles';
import { createPdfFile, parseFiles } from './parsing';

describe('a file that cannot be imported', () => {
  const pages = Array.from({ length: IMPORT_LIMITS.cvPages + 1 }, () => ({
    text: 'Page',
    pageBreak: 'after',
  }));

  it.each([
    ['is a scan', { content: { canvas: [{ type: 'rect', x: 0, y: 0, w: 90, h: 90 }] } }],
    ['is locked with a password', { content: CV_TEXT, userPassword: 'secret' }],
    ['has more than 50 pages', { content: pages }],
  ])('is a PDF that %s', { timeout: 30_000 }, async (cause, definition) => {
    await expect(parseFiles(await createPdfFile(definition))).rejects.toThrow(`“cv.pdf” ${cause}`);
  });

  it.each([
    ['is damaged', textFile('cv.pdf', '%PDF-1.7 cut short')],
    ['is damaged', zipFile('cv.docx', { 'word/document.xml': '<w:document' })],
    ['is an old Word file', binaryFile('cv.doc', '\xD0\xCF\x11\xE0')],
    ['isn’t UTF-8 text', binaryFile('cv.txt', 'Jos\xE9\nSkills\nSQL')],
    ['isn’t in the JSON Resume format', textFile('package.json', '{"version": 1}')],
    ['holds none of LinkedIn’s career files', zipFile('photos.zip', { 'a.txt': 'a' })],
    ['hasn’t the columns', textFile('Positions.csv', 'Title,Started On\nAnalyst,2020')],
    ['is a spreadsheet', textFile('jobs.csv', 'Company,Status\nNorthwind,Applied')],
  ])('gets the message that it %s (case %#)', { timeout: 30_000 }, async (cause, file) => {
    await expect(parseFiles(file)).rejects.toThrow(`“${file.name}” ${cause}`);
  });

  it('becomes a problem when another file is readable', async () => {
    const career = await parseFiles(textFile('cv.txt', CV_TEXT), textFile('empty.txt', ''));
    expect(career.problems).toEqual([expect.stringContaining('“empty.txt” is empty')]);
  });
});

describe('pasted text that cannot be imported', () => {
  const skills = Array.from(
    { length: IMPORT_LIMITS.evidenceItems + 1 },
    (_, index) => `S${index}x`,
  );

  it.each([
    ['No jobs, education or skills were found', 'Dear Sir or Madam'],
    ['more than 200,000 characters', 'a'.repeat(IMPORT_LIMITS.cvCharacters + 1)],
    ['more than 5,000 lines', 'A\n'.repeat(IMPORT_LIMITS.cvLines + 1)],
    ['more than 2,000 items', `Skills\n${skills.join(', ')}`],
  ])('gets the message "%s"', (message, text) => {
    expect(() => readPastedCareer(text)).toThrow(message);
  });
});
