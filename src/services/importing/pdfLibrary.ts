import type { PdfLibrary } from './pdfLibrary.types';

/** unpdf's build of pdf.js includes its worker, and needs no DOM. */
export async function loadPdfLibrary(): Promise<PdfLibrary> {
  await import('./pdfPolyfills');
  // The two builds declare the same classes with private members, so their types are not assignable.
  return (await import('unpdf/pdfjs')) as unknown as PdfLibrary;
}
