import type { Block, Column, Piece, Span } from '../../types/layout.types';
import { breakLines, bridgedDates } from './breakLines';

/** A paragraph leaves at least this many lines on each side of a page break. */
const FEWEST_LINES = 2;

interface Row {
  block: Block;
  spans: Span[];
  first: boolean;
  before: number;
  height: number;
  mayEndPage: boolean;
}

function rowsOf(column: Column, block: Block): Row[] {
  const style = column.design.styles[block.role];
  const ruleHeight = block.rule ? block.rule.gap + block.rule.thickness : 0;
  return breakLines(column, block).map((spans, index, lines) => {
    const following = lines.length - index - 1;
    const splitsWell = Math.min(index + 1, following) >= FEWEST_LINES;
    return {
      block,
      spans,
      first: index === 0,
      before: index === 0 ? (block.before ?? style.before) : 0,
      height: style.leading + (following === 0 ? ruleHeight : 0),
      mayEndPage: !block.keepWithNext && (following === 0 || splitsWell),
    };
  });
}

/** The index of the row that opens the next page. */
function pageEnd(rows: readonly Row[], start: number, room: number): number {
  let used = 0;
  let lastGoodEnd: number | undefined;
  for (let index = start, row = rows[index]; row; row = rows[++index]) {
    used += row.height + (index > start ? row.before : 0);
    if (used > room) return lastGoodEnd ?? index;
    if (row.mayEndPage) lastGoodEnd = index + 1;
  }
  return rows.length;
}

function piecesOf(column: Column, rows: readonly Row[]): Piece[] {
  const pieces: Piece[] = [];
  let top = 0;
  for (const row of rows) {
    const above = pieces.at(-1);
    const before = above ? row.before : 0;
    top += before;
    if (above && !row.first) above.lines.push(row.spans);
    else
      pieces.push({
        block: row.block,
        lines: [row.spans],
        top,
        before,
        continued: !row.first,
        dates: bridgedDates(column, row.block),
      });
    top += row.height;
  }
  return pieces;
}

/** There is always a first page, even with nothing on it. */
export function breakPages(column: Column, blocks: readonly Block[]): Piece[][] {
  const rows = blocks.flatMap((block) => rowsOf(column, block));
  const pages: Piece[][] = [];
  let start = 0;
  do {
    const end = pageEnd(rows, start, column.height);
    pages.push(piecesOf(column, rows.slice(start, end)));
    start = end;
  } while (start < rows.length);
  return pages;
}
