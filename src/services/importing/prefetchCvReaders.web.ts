import { loadFileReaders } from './loadFileReaders';
import { loadPdfLibrary } from './pdfLibrary';

/** Downloads the readers before the user has chosen a file. Reading it repeats a failed load. */
export function prefetchCvReaders(): void {
  void Promise.allSettled([loadFileReaders(), loadPdfLibrary()]);
}
