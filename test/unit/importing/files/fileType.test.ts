import { describe, expect, it } from 'vitest';
import { decodeJson, decodeText } from '@/domain/importing/files/decodeText';
import { fileTypeOf } from '@/domain/importing/files/fileType';
import { openZipMembers } from '@/domain/importing/files/zip';
import { binaryFile, textFile, zipFile } from './sampleFiles';

const OLD_OFFICE = '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1';
const word = zipFile('cv.docx', { 'word/document.xml': '<w:document/>' });
const locked = zipFile('locked.zip', { 'a.csv': 'a' });
locked.bytes[6] = 1;

describe('fileTypeOf', () => {
  it.each([
    ['docx', { ...word, name: 'download' }],
    ['xlsx', zipFile('sheet.csv', { 'xl/workbook.xml': '<workbook/>' })],
    ['zip', zipFile('export.zip', { 'Positions.csv': 'Title' })],
    ['pdf', textFile('cv.docx', '\n%PDF-1.7')],
    ['json', textFile('resume.txt', '\uFEFF {\n"basics": {}}')],
    ['text', textFile('cv.txt', '[Your name]\nAnalyst')],
  ])('knows %s by its content', (type, file) => {
    expect(fileTypeOf(file)).toBe(type);
  });

  it.each([
    [textFile('cv.txt', ''), /is empty/],
    [binaryFile('cv.doc', OLD_OFFICE), /old Word file.*save it as \.docx/],
    [binaryFile('jobs.xls', OLD_OFFICE), /old Excel file/],
    [binaryFile('cv.docx', OLD_OFFICE), /locked with a password/],
    [locked, /locked with a password/],
    [textFile('cv.doc', '{\\rtf1 Analyst}'), /Rich Text/],
    [textFile('cv.pdf', '<!DOCTYPE html><title>Sign in</title>'), /web page/],
    [binaryFile('cv.jpg', '\xFF\xD8\xFF\xE0'), /is a picture/],
    [zipFile('cv.odt', { 'content.xml': '<office/>' }), /OpenDocument/],
    [{ ...word, bytes: word.bytes.slice(0, 60) }, /damaged or incomplete/],
    [textFile('cv.pdf', 'not found'), /damaged or incomplete/],
    [{ name: 'all.zip', bytes: new Uint8Array(101 * 2 ** 20) }, /larger than 100 MB/],
  ])('says what is wrong with file %#', (file, message) => {
    expect(() => fileTypeOf(file)).toThrow(message);
  });
});

describe('decoding', () => {
  it.each([
    ['Windows-1252', 'Caf\xE9 owner'],
    ['UTF-16', 'C\0V\0'],
  ])('refuses %s and does not garble it', (_encoding, content) => {
    expect(() => decodeText(binaryFile('cv.txt', content))).toThrow(/isn’t UTF-8/);
  });

  it('names broken JSON', () => {
    expect(() => decodeJson(textFile('cv.json', '{"basics": '))).toThrow(/isn’t valid JSON/);
  });
});

describe('openZipMembers', () => {
  const archive = zipFile('export.zip', {
    'Export/Skills.csv': 'Name',
    '__MACOSX/Export/._Skills.csv': 'settings',
    'Export/messages.csv': 'x'.repeat(2 * 2 ** 20),
  });

  it('opens and counts only the wanted members', () => {
    const opened = openZipMembers(archive, (name) => name.endsWith('Skills.csv'), 1);
    expect(opened.map((member) => [member.name, decodeText(member)])).toEqual([
      ['Skills.csv', 'Name'],
    ]);
  });

  it('refuses members that unpack past the limit', () => {
    expect(() => openZipMembers(archive, () => true, 1)).toThrow(/unpacks to more than 1 MB/);
  });
});
