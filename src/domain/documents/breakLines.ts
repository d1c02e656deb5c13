import type { Block, Column, Span } from '../../types/layout.types';
import { measureEach, measureWidth } from './measure';
import { joinSpanText } from './printable';
import { BULLET } from './textStyles';

/** In characters. A shorter last line, such as "7%", takes words from the line above. */
const MIN_LAST_LINE_LENGTH = 10;

/** Returns the offset in the block's text at which each line starts. */
function findLineStarts(column: Column, block: Block): number[] {
  const maxWidth = column.width - (block.bullet ? BULLET.hang : 0);
  const lastBreakOffset = joinSpanText(block.spans).length - MIN_LAST_LINE_LENGTH;
  const starts = [0];
  let offset = 0;
  let previousCharacter = '';
  let line = { start: 0, width: 0 };
  // The text since the last break opportunity.
  let segment = { start: 0, width: 0 };
  // In a name, the text since the last hyphen.
  let afterHyphen = { start: 0, width: 0 };

  measureEach(column.design, block, (character, width) => {
    while (character !== ' ' && line.width + width > maxWidth) {
      const segmentFillsLine = segment.start === line.start;
      if (segmentFillsLine) {
        segment = afterHyphen.start > line.start ? { ...afterHyphen } : { start: offset, width: 0 };
      }
      line = { ...segment };
      starts.push(line.start);
    }
    line.width += width;
    segment.width += width;
    afterHyphen.width += width;
    offset += character.length;
    if (character === '-' && block.role === 'name') afterHyphen = { start: offset, width: 0 };

    const endsWord = character === ' ' && previousCharacter !== '-';
    // A wide segment, such as a URL, is not extended: it could exceed maxWidth and be split.
    const joinsLastLine = offset > lastBreakOffset && segment.width < maxWidth / 3;
    if (endsWord && !joinsLastLine) segment = { start: offset, width: 0 };
    previousCharacter = character;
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
 * than the column is cut: a name at its hyphen, and anything else at the margin.
 */
export function breakLines(column: Column, block: Block): Span[][] {
  return findLineStarts(column, block).map((start, index, starts) =>
    sliceSpans(block.spans, start, starts[index + 1]),
  );
}

/**
 * A block's dates, with spaces that reach back to its text. Across an empty gap, a parser that goes
 * by position takes dates for a second column, and reads them at the foot of the page. Our fonts
 * draw each pair of spaces as one blank glyph, because Poppler skips single ones.
 */
export function padDates({ design, width }: Column, block: Block): string | undefined {
  if (!block.dates) return undefined;
  const measureDateText = (text: string): number =>
    measureWidth(design, { ...block, spans: [{ text, style: design.detail }] });
  const gap = width - measureWidth(design, block) - measureDateText(block.dates);
  return '  '.repeat(Math.floor(gap / measureDateText('  '))) + block.dates;
}
