import { findTopic } from '../cv/headings';
import { findPeriod } from '../cv/periods';
import { isProse } from '../cv/pieces';
import { startsWithBullet } from './cvLine';
import type { Phrase } from './pdfRows';

function isBullet({ text, isTableCell }: Phrase): boolean {
  return startsWithBullet(text) && !isTableCell;
}

/** True if `notes` start a section or an entry, rather than add to `header`. */
function startsHeader(notes: readonly Phrase[], header: readonly Phrase[]): boolean {
  if ([...notes, ...header.slice(-1)].some(({ text }) => findTopic(text))) return true;
  return header.some(({ text }) => findPeriod(text)) && notes[0]?.font === header[0]?.font;
}

/** Moves dates and places from the margin beside an entry's bullets into the entry's header. */
export function liftMarginNotes<Text extends Phrase>(rows: readonly Text[][]): Text[][] {
  const outputRows: Text[][] = [];
  let header: Text[] | undefined;
  let bulletLeft = 0;
  for (const row of rows) {
    const bullets = row.filter(isBullet);
    const notes = row.filter((phrase) => !isBullet(phrase));
    const [first] = row;
    const isBulletedHeader = bullets.length === 1 && first === bullets[0] && notes.length > 0;
    if (first && isBulletedHeader && !isProse(first.text.slice(2))) {
      outputRows.push((header = [...row]));
      continue;
    }
    // The lines of a header in the margin need not be level with its bullets.
    const isInMargin =
      notes[0]?.spans[0]?.look !== header?.[0]?.spans[0]?.look &&
      [...(header ?? []), ...notes].every(({ right }) => right < bulletLeft);
    if (header && (bullets.length > 0 || isInMargin) && !startsHeader(notes, header))
      header.push(...notes);
    else if (notes.length > 0) outputRows.push((header = notes));
    bulletLeft = bullets[0]?.left ?? bulletLeft;
    outputRows.push(...bullets.map((bullet) => [bullet]));
  }
  return outputRows;
}
