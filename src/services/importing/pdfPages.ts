import type { PdfRun } from '../../domain/importing/career/lines/pdfRows';
import { ImportError } from '../../domain/importing/files/importError';
import type { PickedFile } from '../../domain/importing/files/pickedFile';

/** pdf.js needs a browser's engine, and doesn't run in the phone's. */
export function readPdfPages(file: PickedFile): Promise<PdfRun[][]> {
  return Promise.reject(
    new ImportError(
      `“${file.name}” is a PDF, which the phone app can’t read. ` +
        'Choose a Word copy, paste its text, or import it on the website.',
    ),
  );
}
