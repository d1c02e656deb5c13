import { readCsv } from '../files/csv';
import { fileTypeOf } from '../files/fileType';
import { ImportError } from '../files/importError';
import { IMPORT_LIMITS, tooManyRows } from '../files/limits';
import type { PickedFile } from '../files/pickedFile';
import { findTable } from './sheets/findTable';
import { joinTables } from './sheets/joinTables';
import { addLinkColumns } from './sheets/linkColumns';
import { selectTables } from './sheets/selectTables';
import type { Sheet } from './sheets/sheet';
import { addSheetNameColumn } from './sheets/statusGroups';
import { trackerFilesIn } from './sheets/trackerFiles';
import type { Tracker } from './tracker';
import { readWorkbook } from './workbook/readWorkbook';

function readSheets(file: PickedFile): Sheet[] {
  const type = fileTypeOf(file);
  if (type === 'xlsx') return readWorkbook(file);
  if (type === 'text') return [{ name: file.name, rows: readCsv(file) }];
  if (type === 'zip')
    return trackerFilesIn(file).map((member) => ({ name: member.name, rows: readCsv(member) }));
  throw new ImportError(
    `“${file.name}” isn’t a spreadsheet. Choose a CSV, TSV or Excel (.xlsx) file. ` +
      'To bring in a CV, use Import on the Evidence tab.',
  );
}

/** The applications in CSV, TSV, XLSX and ZIP files, as one table with its columns recognised. */
export function readTracker(files: readonly PickedFile[]): Tracker {
  const name = files.map((file) => file.name).join('”, “');
  const sheets = files.flatMap(readSheets);
  const { tables: chosen, problems } = selectTables(sheets.map(findTable));
  if (chosen.length === 0)
    throw new ImportError(
      `No applications were found in “${name}”. A sheet needs a row for each application, ` +
        'best under headings such as Company and Job title.',
    );
  if (chosen.reduce((sum, { rows }) => sum + rows.length, 0) > IMPORT_LIMITS.rows)
    throw tooManyRows(name);

  const linked = chosen.map(addLinkColumns);
  return {
    ...joinTables(linked.length > 1 ? linked.map(addSheetNameColumn) : linked),
    problems,
  };
}
