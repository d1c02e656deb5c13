import { findTopic } from '../cv/headings';
import { findPeriod, isDateWord, isOnlyPeriod } from '../cv/periods';
import { isProse } from '../cv/pieces';
import { startsWithBullet } from './cvLine';
import type { Phrase } from './pdfRows';

/** Within an entry, as a multiple of the type size. */
const MAX_LEADING = 2;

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
