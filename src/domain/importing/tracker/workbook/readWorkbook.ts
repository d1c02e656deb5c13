import { createDamagedFileError } from '../../files/importError';
import type { PickedFile } from '../../files/pickedFile';
import { openZipMembers } from '../../files/zip';
import type { Sheet } from '../sheets/sheet';
import { createCellFormatter } from './cellText';
import { readWorksheet } from './readWorksheet';
import { readRelationships, walkPart } from './workbookParts';

const WORKBOOK_PATH = 'xl/workbook.xml';

/** Reads cells and links in one pass over each worksheet's XML, however slow the device is. */
export function readWorkbook(file: PickedFile): Sheet[] {
  const members = openZipMembers(file, (name) => /\.(xml|rels)$/.test(name));
  const parts = new Map(members.map(({ path, bytes }) => [path, bytes]));
  const targets = readRelationships(parts, WORKBOOK_PATH);
  const sheets: { name: string; path: string }[] = [];
  let uses1904Dates = false;
  walkPart(parts.get(WORKBOOK_PATH), {
    onOpen: (tag, { name = '', date1904, 'r:id': id }) => {
      if (date1904 === '1' || date1904 === 'true') uses1904Dates = true;
      const target = tag === 'sheet' ? targets.get(id) : undefined;
      if (target)
        sheets.push({ name, path: target.startsWith('/') ? target.slice(1) : `xl/${target}` });
    },
  });
  if (sheets.length === 0 || sheets.some(({ path }) => !parts.has(path)))
    throw createDamagedFileError(file.name);

  const workbook = {
    fileName: file.name,
    parts,
    formatCell: createCellFormatter(parts, uses1904Dates),
  };
  return sheets.map(({ name, path }) => ({ name, rows: readWorksheet(workbook, path) }));
}
