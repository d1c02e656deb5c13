import type { PdfLibrary } from './pdfLibrary.types';

export async function loadPdfLibrary(): Promise<PdfLibrary> {
  // With the worker module loaded, pdf.js runs it on the main thread and needs no `workerSrc`.
  const [pdfLibrary] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    import('pdfjs-dist/legacy/build/pdf.worker.mjs'),
  ]);
  return pdfLibrary;
}
