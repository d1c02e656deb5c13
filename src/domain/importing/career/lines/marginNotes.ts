import { findTopic } from '../cv/headings';
import { findPeriod, isDateWord, isOnlyPeriod } from '../cv/periods';
import { isProse } from '../cv/pieces';
import { startsWithBullet } from './cvLine';
import type { Phrase } from './pdfRows';

// Within an entry, as multiples of the type size.
const MAX_LEADING = 2;
const MAX_FULL_LINE_GAP = 12;

const MIN_FULL_LINE_LENGTH = 20;

function isBullet({ text, isTableCell }: Phrase): boolean {
  const endsDateRange = /^[-–—]/.test(text) && (isOnlyPeriod(text) || isDateWord(text.slice(1)));
  return startsWithBullet(text) && !endsDateRange && !isTableCell;
}

/** True if `notes` start a section or an entry, rather than add to `header`. */
function startsHeader(notes: readonly Phrase[], header: readonly Phrase[]): boolean {
  if (notes[0]?.isTableCell) return true;
  if ([...notes, ...header.slice(-1)].some(({ text }) => findTopic(text))) return true;
  return header.some(({ text }) => findPeriod(text)) && notes[0]?.font === header[0]?.font;
}

/** Moves dates and places from the margin beside an entry's bullets into the entry's header. */
export function liftMarginNotes<Text extends Phrase>(rows: readonly Text[][]): Text[][] {
  const outputRows: Text[][] = [];
  let header: Text[] | undefined;
  let bottom = 0;
  for (const row of rows) {
    const bullets = row.filter(isBullet);
    const notes = row.filter((phrase) => !isBullet(phrase));
    const [first] = row;
    const followsSpace = row.every(({ baseline, size }) => baseline - bottom > MAX_LEADING * size);
    bottom = Math.max(bottom, ...row.map(({ baseline, depth }) => baseline + depth));
    const isBulletedHeader = bullets.length === 1 && first === bullets[0] && notes.length > 0;
    if (first && isBulletedHeader && !isProse(first.text.slice(2))) {
      outputRows.push((header = [...row]));
      continue;
    }
    if (header && !followsSpace && bullets.length > 0 && !startsHeader(notes, header))
      header.push(...notes);
    else if (notes.length > 0) outputRows.push((header = notes));
    outputRows.push(...bullets.map((bullet) => [bullet]));
  }
  return outputRows;
}

/** True if `line` fills its cell, which `next` continues before `note` is drawn in the next cell. */
function wrapsBeside(line: Phrase, next: Phrase, note: Phrase): boolean {
  return (
    line.turn < next.turn &&
    next.turn < note.turn &&
    line.text.length >= MIN_FULL_LINE_LENGTH &&
    note.left - line.right < MAX_FULL_LINE_GAP * line.size &&
    Math.abs(next.left - line.indent) < 1 &&
    next.baseline - line.baseline - line.depth < MAX_LEADING * next.size &&
    line.spans.at(-1)?.look === next.spans[0]?.look &&
    !isBullet(next) &&
    !isOnlyPeriod(line.text)
  );
}

/** Moves a date or a place in the right margin to the last line of the text that wraps beside it. */
export function lowerMarginNotes<Text extends Phrase>(rows: readonly Text[][]): Text[][] {
  const outputRows = rows.map((row) => [...row]);
  outputRows.forEach((row, index) => {
    const [line, note] = row.slice(-2);
    const rowBelow = outputRows[index + 1] ?? [];
    const next = rowBelow.length === 1 && rowBelow[0];
    if (line && note && next && wrapsBeside(line, next, note)) rowBelow.push(...row.splice(-1));
  });
  return outputRows;
}
