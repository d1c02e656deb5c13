// Presents a letter to the AI review, which works on sections: one for each paragraph or bullet.
import type { CvSection } from '../../types/cv.types';
import { letterEntries, type Letter } from '../../types/letter.types';
import type { Line } from '../../types/line.types';
import { getValidationError } from '../cv/limits';
import { getVisibleLines } from '../lines/lineText';
import { updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import type { ReviewedDocument } from '../tailoring/decisions';
import { listWords } from '../../utils/text';
import { findLetterParts, getContentLines } from './letterParts';

/** A line below the sign-off with fewer words is taken for the name or for contact details. */
const MIN_POSTSCRIPT_WORD_COUNT = 6;

/** A section's key is the id of its line. */
export function getLetterSections(lines: readonly Line[]): CvSection[] {
  const { signOffIndex } = findLetterParts(lines);
  const signatureLines = (signOffIndex < 0 ? [] : lines.slice(signOffIndex)).filter(
    ({ text }) => listWords(text).length < MIN_POSTSCRIPT_WORD_COUNT,
  );
  return getVisibleLines(getContentLines(lines))
    .filter((line) => !signatureLines.includes(line))
    .map((line, index) => ({
      key: line.id,
      kind: 'custom',
      heading: `Paragraph ${index + 1}`,
      lines: [line],
    }));
}

/** The user's own wording may replace every line, and the card must still find its paragraph. */
function getKeyedLines({ key, lines }: CvSection): Line[] {
  if (lines.some(({ id }) => id === key)) return lines;
  return lines.map((line, index) => (index === 0 ? { ...line, id: key } : line));
}

export function createReviewedLetter(applicationId: string, letter: Letter): ReviewedDocument {
  return {
    sections: getLetterSections(letter.lines),
    buildChanges(sections) {
      const linesByKey = new Map(sections.map((section) => [section.key, getKeyedLines(section)]));
      const lines = letter.lines.flatMap((line) => linesByKey.get(line.id) ?? line);
      const sizeError = getValidationError(letterEntries.lines, lines);
      if (sizeError) throw new RangeError(sizeError);
      return [updateRecord(collections.letter(applicationId), letter, { lines })];
    },
  };
}
