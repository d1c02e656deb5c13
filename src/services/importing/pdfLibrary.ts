import type { PdfLibrary } from './pdfLibrary.types';

const polyfilledClone = globalThis.structuredClone;

/** pdf.js passes `null` as the options, which the standard allows and Expo's polyfill throws on. */
function cloneWithoutOptions<Value>(value: Value): Value {
  return polyfilledClone(value);
}

/** unpdf's build of pdf.js includes its worker, and needs no DOM. */
export async function loadPdfLibrary(): Promise<PdfLibrary> {
  globalThis.structuredClone = cloneWithoutOptions;
  // The two builds declare the same classes with private members, so their types are not assignable.
  return (await import('unpdf/pdfjs')) as unknown as PdfLibrary;
}

/** The phone's bundle already holds pdf.js, and evaluates it only when a PDF is read. */
export function prefetchPdfLibrary(): Promise<void> {
  return Promise.resolve();
}
