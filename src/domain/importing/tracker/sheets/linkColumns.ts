import { isWebLink } from '@/utils/links';
import { isOwnCsv } from '../tracker';
import type { Table } from './findTable';
import type { LinkedRow } from './sheet';

const MAX_LINKED_CELL_LENGTH = 2500;
/** `Cook - https://…`, `Cook (https://…)` and Markdown's `[Cook](https://…)`. */
const TEXT_WITH_LINK = /^\[?(.{0,200}?[^\s[])\]?[\s:|(<–—-]{1,5}(https?:\/\/\S+?)[)>]?$/;
/** A sheet that a script wrote as CSV can hold the formula in place of its result. */
const LINK_FORMULA = /^=HYPERLINK\("([^"]+)"[,;] ?"([^"]+)"\)$/i;

/** Treats an address typed after a title or an employer as the link behind that cell. */
function extractTypedLinks(row: LinkedRow, { columns }: Table): LinkedRow {
  const links = new Map(row.links);
  const cells = row.cells.map((cell, index) => {
    const isName = ['title', 'employer'].includes(columns[index]?.field ?? '');
    if (!isName || cell.length > MAX_LINKED_CELL_LENGTH) return cell;
    const [, text = '', link = ''] = TEXT_WITH_LINK.exec(cell.replace(LINK_FORMULA, '$2 $1')) ?? [];
    if (!isWebLink(link)) return cell;
    links.set(index, link);
    return text;
  });
  return links.size > 0 ? { ...row, cells, links } : row;
}

/**
 * Brings a workbook's hidden links into view. In the link column they replace words such as
 * "Apply here"; any other column's links get a column of their own.
 */
export function addLinkColumns(source: Table): Table {
  if (isOwnCsv(source)) return source;
  const table = { ...source, rows: source.rows.map((row) => extractTypedLinks(row, source)) };
  const linkColumn = table.columns.findIndex(({ field }) => field === 'url');
  const linked = table.columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ index }) => index !== linkColumn)
    .filter(({ index }) =>
      table.rows.some(({ cells, links }) => links?.has(index) && links.get(index) !== cells[index]),
    );
  const posting = ['title', 'postingText', 'employer']
    .map((expectedField) => linked.find(({ field }) => field === expectedField))
    .find(Boolean);

  return {
    ...table,
    columns: table.columns.concat(
      linked.map((column) => ({
        heading: `${column.heading} (link)`,
        field: linkColumn < 0 && column === posting ? 'url' : 'extra',
      })),
    ),
    rows: table.rows.map(({ links, ...row }) => {
      if (!links) return row;
      const cells = row.cells.map((cell, index) =>
        index === linkColumn ? (links.get(index) ?? cell) : cell,
      );
      return { ...row, cells: cells.concat(linked.map(({ index }) => links.get(index) ?? '')) };
    }),
  };
}
