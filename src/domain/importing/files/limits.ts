import { formatCount } from '@/utils/text';
import { ImportError } from './importError';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileMegabytes: 100,
  /** Counts only the members of a ZIP that are opened. */
  unpackedMegabytes: 100,
  /** A Word file's XML, without its pictures. */
  wordTextMegabytes: 10,
  rows: 10_000,
  cvPages: 50,
  cvCharacters: 200_000,
  cvLines: 5_000,
  evidenceItems: 2_000,
} as const;

export function checkFileSize(name: string, byteCount: number): void {
  if (byteCount <= IMPORT_LIMITS.fileMegabytes * MEGABYTE) return;
  throw new ImportError(
    `“${name}” is larger than ${IMPORT_LIMITS.fileMegabytes} MB, the most that can be imported. ` +
      'Choose a smaller file. If it is a ZIP, unpack it and choose the files inside.',
  );
}

export function checkUnpackedSize(
  name: string,
  byteCount: number,
  megabytes: number = IMPORT_LIMITS.unpackedMegabytes,
): void {
  if (byteCount <= megabytes * MEGABYTE) return;
  throw new ImportError(
    `“${name}” unpacks to more than ${megabytes} MB, the most that can be imported. ` +
      'Save a copy that holds only what you want to bring in.',
  );
}

export function tooManyRows(name: string): ImportError {
  return new ImportError(
    `“${name}” has more than ${formatCount(IMPORT_LIMITS.rows)} rows, the most that can be ` +
      'imported at once. Split it into smaller files.',
  );
}

export function checkPageCount(name: string, pageCount: number): void {
  if (pageCount <= IMPORT_LIMITS.cvPages) return;
  throw new ImportError(
    `“${name}” has more than ${IMPORT_LIMITS.cvPages} pages, the most that can be imported. ` +
      'Save the pages of your CV as a file of their own.',
  );
}

export function checkCvLength(characterCount: number): void {
  if (characterCount <= IMPORT_LIMITS.cvCharacters) return;
  throw new ImportError(
    `This has more than ${formatCount(IMPORT_LIMITS.cvCharacters)} characters, the most ` +
      'that can be read as a CV. Import it in shorter parts.',
  );
}

export function checkCvLineCount(lineCount: number): void {
  if (lineCount <= IMPORT_LIMITS.cvLines) return;
  throw new ImportError(
    `This has more than ${formatCount(IMPORT_LIMITS.cvLines)} lines, the most that can be ` +
      'read as a CV. Import it in shorter parts.',
  );
}

export function checkItemCount(itemCount: number): void {
  if (itemCount <= IMPORT_LIMITS.evidenceItems) return;
  throw new ImportError(
    `This holds more than ${formatCount(IMPORT_LIMITS.evidenceItems)} items of evidence, ` +
      'the most that can be imported at once. Import it in smaller parts.',
  );
}
