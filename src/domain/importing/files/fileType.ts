import { createDamagedFileError, ImportError } from './importError';
import { checkFileSize, checkUnpackedSize } from './limits';
import type { PickedFile } from './pickedFile';
import { findZipMembers } from './zip';

/** CSV and TSV are `text`. */
export type FileType = 'pdf' | 'docx' | 'xlsx' | 'zip' | 'json' | 'text';

const HEAD_LENGTH = 1024;
const OLD_OFFICE = '\xD0\xCF\x11\xE0';
const PICTURE = /^(?:\xFF\xD8\xFF|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif|avif))/s;
const WEB_PAGE = /^(?:\xEF\xBB\xBF)?\s*<(?:!doctype html|html|\?xml)/i;
const JSON_START = /^(?:\xEF\xBB\xBF)?\s*(?:\{\s*["}]|\[\s*[{\]])/;
const SAVE_AGAIN = 'Save a CV as Word (.docx), or a spreadsheet as .xlsx or CSV, and choose that.';

function oldOfficeAdvice(name: string): string {
  // Office wraps a modern file in its old container when it sets a password.
  if (/\.(docx|xlsx)$/i.test(name))
    return 'is locked with a password, or is in an old Office format. Open it, save a new copy without a password, and choose that.';
  return /\.xls$/i.test(name)
    ? 'is an old Excel file (.xls). Open it, save it as .xlsx or CSV, and choose that.'
    : 'is an old Word file (.doc). Open it, save it as .docx, and choose that.';
}

function zipTypeOf(file: PickedFile): FileType {
  const isEncrypted = ((file.bytes[6] ?? 0) & 1) === 1;
  if (isEncrypted)
    throw new ImportError(
      `“${file.name}” is locked with a password. Unpack it, and choose the files inside.`,
    );
  const members = findZipMembers(file, () => true);
  const holds = (path: RegExp): boolean => members.some((member) => path.test(member.name));
  if (holds(/^word\/document\d*\.xml$/)) return 'docx';
  if (holds(/^(content\.xml|Index\/Document\.iwa)$/))
    throw new ImportError(
      `“${file.name}” is an OpenDocument, Pages or Numbers file. ${SAVE_AGAIN}`,
    );
  if (!holds(/^xl\/workbook\.xml$/)) return 'zip';
  checkUnpackedSize(
    file.name,
    members.reduce((sum, member) => sum + member.originalSize, 0),
  );
  return 'xlsx';
}

/** Goes by content, since names lie. Refuses a file that is empty, too large, or of no use to us. */
export function fileTypeOf(file: PickedFile): FileType {
  const { name, bytes } = file;
  const refusal = (reason: string): ImportError => new ImportError(`“${name}” ${reason}`);
  checkFileSize(name, bytes.length);
  if (bytes.length === 0) throw refusal('is empty. Save or download it again.');

  const head = String.fromCharCode(...bytes.subarray(0, HEAD_LENGTH));
  if (head.startsWith('PK\x03\x04') || head.startsWith('PK\x05\x06')) return zipTypeOf(file);
  if (/%PDF-\d/.test(head)) return 'pdf';
  if (head.startsWith(OLD_OFFICE)) throw refusal(oldOfficeAdvice(name));
  if (head.startsWith('{\\rtf')) throw refusal(`is a Rich Text file. ${SAVE_AGAIN}`);
  if (WEB_PAGE.test(head)) throw refusal(`is a web page or XML. ${SAVE_AGAIN}`);
  if (PICTURE.test(head))
    throw refusal('is a picture, so it has no text to read. Choose the original document.');
  if (/\.(pdf|docx|xlsx|zip)$/i.test(name)) throw createDamagedFileError(name);
  return JSON_START.test(head) || /\.json$/i.test(name) ? 'json' : 'text';
}
