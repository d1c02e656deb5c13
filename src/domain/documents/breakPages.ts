import type { Block, BlockFragment, Column, Span } from '../../types/layout.types';
import { breakLines, padDates } from './breakLines';
import { getHeaderRise } from './textStyles';

/** A paragraph leaves at least this many lines on each side of a page break. */
const MIN_FRAGMENT_LINES = 2;
const GAP_BELOW_HEADER = 12;

type BuildHeader = (pageNumber: number, pageCount: number) => Block;

interface Row {
  block: Block;
  spans: Span[];
  isFirst: boolean;
  before: number;
  height: number;
  mayEndPage: boolean;
}

function buildRows(column: Column, block: Block): Row[] {
  const style = column.design.styles[block.role];
  const { rule } = block;
  const ruleHeight = rule && !rule.isInline ? rule.gap + rule.thickness : 0;
  return breakLines(column, block).map((spans, index, lines) => {
    const followingCount = lines.length - index - 1;
    const canSplit = Math.min(index + 1, followingCount) >= MIN_FRAGMENT_LINES;
    return {
      block,
      spans,
      isFirst: index === 0,
      before: index === 0 ? (block.before ?? style.before) : 0,
      height: style.leading + (followingCount === 0 ? ruleHeight : 0),
      mayEndPage: !block.keepWithNext && (followingCount === 0 || canSplit),
    };
  });
}

/** Returns the index of the row that opens the page after the one that `start` opens. */
function findPageEnd(rows: readonly Row[], start: number, pageHeight: number): number {
  let usedHeight = 0;
  let lastBreakIndex: number | undefined;
  for (let index = start, row = rows[index]; row; row = rows[++index]) {
    if (index > start && row.isFirst && row.block.startsNewPage) return index;
    usedHeight += row.height + (index > start ? row.before : 0);
    if (usedHeight > pageHeight) return lastBreakIndex ?? index;
    if (row.mayEndPage) lastBreakIndex = index + 1;
  }
  return rows.length;
}

/** Appends `rows` to `fragments`. The first row has `firstGap` above it, in place of its own. */
function appendRows(
  column: Column,
  fragments: BlockFragment[],
  rows: readonly Row[],
  firstGap: number,
): void {
  const header = fragments.at(-1);
  let top = header ? header.top + column.design.styles.pageHeader.leading : 0;
  rows.forEach((row, index) => {
    const before = index === 0 ? firstGap : row.before;
    top += before;
    if (index > 0 && !row.isFirst) fragments.at(-1)?.lines.push(row.spans);
    else
      fragments.push({
        block: row.block,
        lines: [row.spans],
        top,
        before,
        continued: !row.isFirst,
        dates: padDates(column, row.block),
      });
    top += row.height;
  });
}

/** Always returns a first page. `buildHeader` gives the one-line block at the top of each later one. */
export function breakPages(
  column: Column,
  blocks: readonly Block[],
  buildHeader?: BuildHeader,
): BlockFragment[][] {
  const { design, height } = column;
  const headerRise = getHeaderRise(design);
  const headerHeight = buildHeader
    ? design.styles.pageHeader.leading + GAP_BELOW_HEADER - headerRise
    : 0;

  const rows = blocks.flatMap((block) => buildRows(column, block));
  const rowsByPage: Row[][] = [];
  let start = 0;
  do {
    const end = findPageEnd(rows, start, start === 0 ? height : height - headerHeight);
    rowsByPage.push(rows.slice(start, end));
    start = end;
  } while (start < rows.length);

  return rowsByPage.map((pageRows, index) => {
    const fragments: BlockFragment[] = [];
    const header = index > 0 ? buildHeader?.(index + 1, rowsByPage.length) : undefined;
    if (header) appendRows(column, fragments, buildRows(column, header), -headerRise);
    appendRows(column, fragments, pageRows, header ? GAP_BELOW_HEADER : 0);
    return fragments;
  });
}
