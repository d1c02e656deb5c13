import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { damagedFile } from '../../files/importError';
import { IMPORT_LIMITS, tooManyRows } from '../../files/limits';
import type { PickedFile } from '../../files/pickedFile';
import { openZipMembers } from '../../files/zip';
import { checkColumnCount, type Sheet } from './sheet';
import { surveySheets, type WorkbookParts } from './workbookParts';

/** The library fills in every empty cell up to the last one that holds something. */
const MOST_CELLS = 5_000_000;
const SECOND = 1000;

function cellText(value: unknown): string {
  if (value instanceof Date) {
    // A workbook's dates have no time zone. The library gives them as UTC, a rounding error short.
    const moment = new Date(Math.round(value.getTime() / SECOND) * SECOND);
    if (Number.isNaN(moment.getTime())) return '';
    return moment.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
  }
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

export async function readWorkbook(file: PickedFile): Promise<Sheet[]> {
  const members = openZipMembers(file, (name) => /\.(xml|rels)$/.test(name));
  const parts: WorkbookParts = Object.fromEntries(members.map(({ path, bytes }) => [path, bytes]));
  const surveys = surveySheets(parts);
  for (const { lastRow, filledRows, width } of surveys) {
    checkColumnCount(file.name, width);
    if (filledRows > 2 * IMPORT_LIMITS.rows || lastRow * width > MOST_CELLS)
      throw tooManyRows(file.name);
  }

  // The library unpacks large parts in a Web Worker, which a phone lacks, so it gets them unpacked.
  const sheets = await readExcelFile(zipSync(parts, { level: 0 })).catch(() => {
    throw damagedFile(file.name);
  });
  return sheets.map(({ sheet: name, data }) => {
    const links = surveys.find((survey) => survey.name === name)?.links;
    const rows = data
      .map((row, index) => ({
        number: index + 1,
        cells: row.map(cellText),
        links: links?.get(index + 1),
      }))
      .filter(({ cells }) => cells.some((cell) => cell.trim()));
    return { name, rows };
  });
}
