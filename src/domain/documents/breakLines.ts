import type { Block, Column, Span } from '../../types/layout.types';
import { BULLET } from './designs';
import { measureEach, widthOf } from './measure';

function lineStarts(column: Column, block: Block): number[] {
  const room = column.width - (block.bullet ? BULLET.hang : 0);
  const starts = [0];
  let offset = 0;
  let previous = '';
  let line = { start: 0, width: 0 };
  let word = { start: 0, width: 0 };

  measureEach(column.design, block, (character, width) => {
    while (character !== ' ' && line.width + width > room) {
      const fillsTheLine = word.start === line.start;
      if (fillsTheLine) word = { start: offset, width: 0 };
      line = { ...word };
      starts.push(line.start);
    }
    line.width += width;
    word.width += width;
    offset += character.length;
    if (character === ' ' && previous !== '-') word = { start: offset, width: 0 };
    previous = character;
  });
  return starts;
}

function sliceSpans(spans: readonly Span[], start: number, end = Infinity): Span[] {
  let offset = 0;
  return spans.flatMap((span) => {
    const text = span.text.slice(Math.max(start - offset, 0), Math.max(end - offset, 0));
    offset += span.text.length;
    return text ? [{ ...span, text }] : [];
  });
}

/**
 * Breaks only at spaces, and never after a hyphen: a parser takes a hyphen at a line's end for a
 * split word, and reads "cross-" over "functional" as "crossfunctional". Only a word that is wider
 * than the column is cut.
 */
export function breakLines(column: Column, block: Block): Span[][] {
  return lineStarts(column, block).map((start, index, starts) =>
    sliceSpans(block.spans, start, starts[index + 1]),
  );
}

/**
 * A block's dates, with spaces that reach back to its text. Across an empty gap, a parser that goes
 * by position takes dates for a second column, and reads them at the foot of the page. Our fonts
 * draw each pair of spaces as one blank glyph, because Poppler skips single ones.
 */
export function bridgedDates({ design, width }: Column, block: Block): string | undefined {
  if (!block.dates) return undefined;
  const widthAsDates = (text: string): number =>
    widthOf(design, { ...block, spans: [{ text, ink: design.detail }] });
  const gap = width - widthOf(design, block) - widthAsDates(block.dates);
  return '  '.repeat(Math.floor(gap / widthAsDates('  '))) + block.dates;
}
