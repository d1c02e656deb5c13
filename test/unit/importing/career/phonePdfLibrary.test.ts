import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { loadPdfLibrary } from '@/services/importing/pdfLibrary';
import { readPdfPages } from '@/services/importing/pdfPages';

it('the phone’s build of pdf.js finds drawn bullets', { timeout: 30_000 }, async () => {
  const bytes = readFileSync(join(__dirname, '../../../fixtures/cvs/drawn-bullets.pdf'));
  const [runs] = await readPdfPages({ name: 'cv.pdf', bytes }, loadPdfLibrary);
  expect(runs.filter(({ text }) => text === '•')).toHaveLength(5);
});
