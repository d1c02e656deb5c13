import { formatBulletLine, joinBodyLines } from '@/domain/cv/body';
import type { CvSection } from '@/types/cv.types';
import { MAX_LETTER_LENGTH } from '@/types/letter.types';
import type { CheckText } from '../guard/createGuard';
import { createSuggestion, rejectSection, type Screening } from './createSuggestion';
import { screenLines } from './screenLines';

/**
 * Screens a model's `body` for one paragraph of a letter. The result is always one line with the
 * paragraph's id, because that id is the key by which its card finds it.
 */
export function screenParagraph(section: CvSection, body: string, checkText: CheckText): Screening {
  const { key, lines } = section;
  const kind = lines[0]?.kind;
  const text = joinBodyLines(body);
  if (text === '') return { suggestions: [], leftOut: [] };
  if (text.length > MAX_LETTER_LENGTH) return rejectSection(section, 'tooLong');

  const { edits, droppedLines } = screenLines(
    lines,
    kind ? formatBulletLine(text) : text,
    checkText,
  );
  return createSuggestion(section, {
    droppedLines,
    edits: edits.map((edit) => ({ ...edit, lineId: key, kind })),
  });
}
