import { isWebLink } from '@/utils/links';
import { IMPORT_LIMITS, tooManyRows } from '../../files/limits';
import { checkColumnCount, type LinkedRow } from '../sheets/sheet';
import type { CellFormatter } from './cellText';
import { readRelationships, walkPart, type Attributes, type WorkbookParts } from './workbookParts';

interface Workbook {
  fileName: string;
  parts: WorkbookParts;
  formatCell: CellFormatter;
}

interface CellPosition {
  row: number;
  column: number;
}

/** A template's unused rows hold unticked boxes, which don't count as applications. */
const MAX_FILLED_ROW_COUNT = 2 * IMPORT_LIMITS.rows;
const HYPERLINK_FORMULA = /^HYPERLINK\("([^"]+)"\s*[,;)]/i;

/** `B7` as row 7, column 1. A range goes by its first cell. */
function parseReference(reference = ''): CellPosition | undefined {
  const [, letters, digits] = /^([A-Z]{1,3})(\d+)/.exec(reference) ?? [];
  if (!letters) return undefined;
  const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { row: Number(digits), column: column - 1 };
}

/** Returns the filled rows of the worksheet at `path`, with the links behind their cells. */
export function readWorksheet(
  { fileName, parts, formatCell }: Workbook,
  path: string,
): LinkedRow[] {
  const targets = readRelationships(parts, path);
  const rows = new Map<number, LinkedRow>();
  let position: CellPosition = { row: 0, column: -1 };
  let cell: Attributes = {};
  let value = '';
  let formula = '';

  function addCell(text: string): void {
    if (!text.trim()) return;
    checkColumnCount(fileName, position.column + 1);
    const row = rows.get(position.row) ?? { number: position.row, cells: [] };
    while (row.cells.length < position.column) row.cells.push('');
    row.cells[position.column] = text;
    if (rows.set(row.number, row).size > MAX_FILLED_ROW_COUNT) throw tooManyRows(fileName);
  }

  function addLink(linkPosition: CellPosition | undefined, link = ''): void {
    const row = linkPosition && rows.get(linkPosition.row);
    if (row && isWebLink(link)) row.links = new Map(row.links).set(linkPosition.column, link);
  }

  // A row or a cell without a reference follows the one before it.
  function onOpen(tag: string, attributes: Attributes): void {
    if (tag === 'row') {
      position = { row: Number(attributes.r) || position.row + 1, column: -1 };
    } else if (tag === 'c') {
      position = parseReference(attributes.r) ?? { ...position, column: position.column + 1 };
      [cell, value, formula] = [attributes, '', ''];
    } else if (tag === 'hyperlink') {
      const address = [targets.get(attributes['r:id']), attributes.location];
      addLink(parseReference(attributes.ref), address.filter(Boolean).join('#'));
    }
  }

  function onClose(tag: string, text: string): void {
    if (tag === 'v' || tag === 't') value += text;
    if (tag === 'f') formula = text;
    if (tag !== 'c') return;
    addCell(formatCell(value, cell));
    if (formula) addLink(position, HYPERLINK_FORMULA.exec(formula)?.[1]);
  }

  walkPart(parts.get(path), { onOpen, onClose });
  return [...rows.values()];
}
