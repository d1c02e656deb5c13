import { getBody, getVisibleLines } from '@/domain/lines/lineText';
import { applyEdits } from '@/domain/tailoring/applyEdits';
import type { CvSection } from '@/types/cv.types';
import type { Suggestion } from '@/types/suggestion.types';
import type { LeftOut } from '@/types/tailoring.types';
import { truncateText } from '@/utils/text';
import type { ScreenedLines } from './screenLines';

const MAX_QUOTE_LENGTH = 120;

export interface Screening {
  suggestions: Suggestion[];
  leftOut: LeftOut[];
}

export function rejectSection({ key }: CvSection, reason: 'tooLong' | 'beyondLight'): Screening {
  return { suggestions: [], leftOut: [{ sectionKey: key, reasons: [reason] }] };
}

/** Returns no suggestion if the edits that remain leave the section as it is. */
export function createSuggestion(
  { key: sectionKey, lines }: Pick<CvSection, 'key' | 'lines'>,
  { edits, droppedLines }: ScreenedLines,
): Screening {
  const originalLines = getVisibleLines(lines);
  const original = getBody(originalLines);
  const suggested = getBody(applyEdits(originalLines, edits));
  const suggestion: Suggestion = {
    id: sectionKey,
    sectionKey,
    original,
    suggested,
    originalLines,
    edits,
    decision: 'undecided',
  };
  return {
    suggestions: suggested === original ? [] : [suggestion],
    leftOut: droppedLines.map(({ findings }) => ({
      sectionKey,
      reasons: findings.map(({ kind }) => kind),
      quotes: findings.map(({ text }) => truncateText(text, MAX_QUOTE_LENGTH)),
    })),
  };
}
