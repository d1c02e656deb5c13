import { normalizeSpaces } from '@/utils/text';
import { readCsv, type SheetRow } from '../../files/csv';
import { ImportError } from '../../files/importError';
import { checkCvLength } from '../../files/limits';
import type { PickedFile } from '../../files/pickedFile';
import { openZipMembers } from '../../files/zip';
import { joinCareers, type Career } from '../career';
import { LINKEDIN_MEMBER, LINKEDIN_TABLES, type LinkedinTable } from './linkedinTables';

const MOST_ROWS_ABOVE_THE_HEADER = 10;

function getColumnKey(column: string): string {
  return column.toLowerCase().replace(/[^a-z]/g, '');
}

function findTableByHeader({ cells }: SheetRow): LinkedinTable | undefined {
  const keys = cells.map(getColumnKey).filter(Boolean);
  return LINKEDIN_TABLES.find(
    ({ columns, allColumns }) =>
      columns.every((column) => keys.includes(getColumnKey(column))) &&
      keys.every((key) => allColumns?.map(getColumnKey).includes(key) ?? true),
  );
}

/** Nothing for a sheet that isn't one of the career files of LinkedIn's export. */
export function readLinkedinCsv(file: PickedFile): Career | undefined {
  const rows = readCsv(file);
  const header = rows.slice(0, MOST_ROWS_ABOVE_THE_HEADER).find(findTableByHeader);
  const table = header && findTableByHeader(header);
  if (!header || !table) return undefined;
  checkCvLength(file.bytes.length);

  const keys = header.cells.map(getColumnKey);
  return joinCareers(
    rows.slice(rows.indexOf(header) + 1).map(({ number, cells, hasStrayQuote }) => {
      if (cells.map(getColumnKey).join() === keys.join()) return {};
      if (!hasStrayQuote && !cells.slice(keys.length).some(Boolean))
        return table.readRow(
          (column) => normalizeSpaces(cells[keys.indexOf(getColumnKey(column))] ?? '').trim(),
          file.name,
        );
      const fault = hasStrayQuote ? 'a stray quotation mark' : 'more cells than there are columns';
      return {
        problems: [`Row ${number} of “${file.name}” couldn’t be read: it has ${fault}.`],
        unplaced: [cells.join(', ')],
      };
    }),
  );
}

function readMember(member: PickedFile): Partial<Career> {
  try {
    const unknown = `“${member.name}” was left out: it hasn’t the columns that LinkedIn gives it.`;
    return readLinkedinCsv(member) ?? { problems: [unknown] };
  } catch (error) {
    if (error instanceof ImportError) return { problems: [error.message] };
    throw error;
  }
}

export function readLinkedinZip(zip: PickedFile): Career | undefined {
  const members = openZipMembers(zip, (name) => LINKEDIN_MEMBER.test(name));
  return members.length > 0 ? joinCareers(members.map(readMember)) : undefined;
}
