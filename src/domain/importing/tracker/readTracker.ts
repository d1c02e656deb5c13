import { readCsv } from '../files/csv';
import { fileTypeOf } from '../files/fileType';
import { ImportError } from '../files/importError';
import { IMPORT_LIMITS, tooManyRows } from '../files/limits';
import type { PickedFile } from '../files/pickedFile';
import { findTable, type Table } from './sheets/findTable';
import { getHeadingKey } from './sheets/headings';
import { joinTables } from './sheets/joinTables';
import { addLinkColumns } from './sheets/linkColumns';
import type { Sheet } from './sheets/sheet';
import { addSheetNameColumn } from './sheets/statusGroups';
import { trackerFilesIn } from './sheets/trackerFiles';
import { hasRoleHeading, namesRoles, type Tracker } from './tracker';
import { readWorkbook } from './workbook/readWorkbook';

/** LinkedIn's lists of past jobs and of connections also name a company and a title. */
const NOT_APPLICATIONS = new Set(['startedon', 'connectedon']);
/** So may a template's other sheets. */
const SIDE_SHEET =
  /contact|network|referral|research|drop.?down|dashboard|summary|instruction|settings|example/i;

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

function isOtherList({ columns }: Table): boolean {
  return columns.some(({ heading }) => NOT_APPLICATIONS.has(getHeadingKey(heading)));
}

/** With no heading that we know, one table is kept, for the user to check or name its columns. */
function selectTables(tables: readonly Table[]): Table[] {
  const candidates = tables.filter((table) => table.rows.length > 0 && !isOtherList(table));
  const named = candidates.filter(hasRoleHeading);
  const main = named.filter(({ name }) => !SIDE_SHEET.test(name));
  if (named.length > 0) return main.length > 0 ? main : named;
  return candidates
    .filter(({ columns }) => columns.length > 1)
    .sort((a, b) => Number(namesRoles(b)) - Number(namesRoles(a)) || b.rows.length - a.rows.length)
    .slice(0, 1);
}

/** The applications in CSV, TSV, XLSX and ZIP files, as one table with its columns recognised. */
export function readTracker(files: readonly PickedFile[]): Tracker {
  const name = files.map((file) => file.name).join('”, “');
  const sheets = files.flatMap(readSheets);
  const tables = sheets.map(findTable);
  const chosen = selectTables(tables);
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
    problems: tables
      .filter((table) => table.rows.length > 0 && !chosen.includes(table))
      .map((table) => `“${table.name}” was left out: it doesn’t look like a list of applications.`),
  };
}
