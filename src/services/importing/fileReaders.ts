// The one way to the file libraries, and only by `loadFileReaders`: Expo would move any module that
// two lazy chunks share into the first load.
import type { Career } from '../../domain/importing/career/career';
import { readCareer } from '../../domain/importing/career/readCareer';
import type { PickedFile } from '../../domain/importing/files/pickedFile';
import { loadPdfLibrary } from './pdfLibrary';
import { readPdfPages } from './pdfPages';
import { readWordDocument } from './wordDocument';

export { readAdvert, readAdvertPage } from '../../domain/adverts/readAdvert';
export { formatApplicationsCsv } from '../../domain/backup/applicationsCsv';
export { formatCsv } from '../../domain/backup/formatCsv';
export { readPastedCareer } from '../../domain/importing/career/readCareer';
export { decodeJsonFiles } from '../../domain/importing/files/decodeJsonFiles';
export { openTracker } from '../../domain/importing/tracker/openTracker';

export function readCareerFiles(files: readonly PickedFile[]): Promise<Career> {
  return readCareer(files, {
    readPdfPages: (pdf) => readPdfPages(pdf, loadPdfLibrary),
    readWordDocument,
  });
}
