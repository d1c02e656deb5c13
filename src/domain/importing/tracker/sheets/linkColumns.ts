import type { Table } from './findTable';

/**
 * Brings a workbook's hidden links into view. In the link column they replace words such as
 * "Apply here"; any other column's links get a column of their own.
 */
export function withLinkColumns(table: Table): Table {
  const linkColumn = table.columns.findIndex(({ field }) => field === 'url');
  const linked = table.columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ index }) => index !== linkColumn)
    .filter(({ index }) =>
      table.rows.some(({ cells, links }) => links?.has(index) && links.get(index) !== cells[index]),
    );
  const posting = ['title', 'postingText', 'employer']
    .map((wanted) => linked.find(({ field }) => field === wanted))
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
