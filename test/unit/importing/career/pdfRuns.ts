import { readPdfLines } from '@/domain/importing/career/lines/pdfLines';
import type { PdfRun } from '@/domain/importing/career/lines/pdfRows';

const CHARACTER_WIDTH = 5;
const LINE_HEIGHT = 14;

export function createRun(text: string, rowIndex: number, left = 50) {
  const right = left + text.length * CHARACTER_WIDTH;
  return { text, left, right, baseline: rowIndex * LINE_HEIGHT, size: 10, font: 'body', links: [] };
}

/** Returns the runs of a table's cell, in drawing order. */
export function createCell(texts: string[], rowIndex: number, left: number) {
  return texts.map((text, index) => createRun(text, rowIndex + index, left));
}

export function getLineTexts(...pages: PdfRun[][]) {
  return readPdfLines(pages).map(({ text }) => text);
}
