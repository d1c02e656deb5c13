import type { CvSection } from '../../types/cv.types';
import type { Line } from '../../types/line.types';
import { linkCurrentFigures } from '../corrections/quotedFigures';
import { parseBodyLines } from '../cv/body';
import { getDefaultLineKind } from '../cv/buildSections';
import { updateSections } from '../cv/outline';
import type { Wordings } from '../cv/wording';
import { assignStableIds, type LineFields } from './lineIds';
import { addSources, getMainSources } from './lineSources';
import { measureCommonEnds } from './textEdits';
import { typeText, type Caret } from './typing';

export interface LineAddress {
  sectionKey: string;
  lineId: string;
}

interface TypingContext {
  wordings: Wordings;
  /** The `cutLine` of the last result that had one. */
  cutLine?: Line;
}

interface TypingResult {
  sections: CvSection[];
  caret?: Caret;
  /** The line before this edit, if the edit removed text that may be pasted elsewhere. */
  cutLine?: Line;
}

/** A shorter excerpt could come from any line, or from the keyboard's word completion. */
const MIN_EXCERPT_LENGTH = 20;

/** A section without lines still needs one to type in. It is stored with the first keystroke. */
export function getEditableLines({ key, kind, lines }: CvSection): Line[] {
  return lines.length > 0
    ? lines
    : assignStableIds(key, [{ kind: getDefaultLineKind(kind), text: '' }]);
}

function isCopyOf(excerpt: string, { text }: LineFields): boolean {
  return (
    excerpt === text.trim() || (excerpt.length >= MIN_EXCERPT_LENGTH && text.includes(excerpt))
  );
}

/** Gives `line` the sources of each of `origins` from which a part of `insertedText` was copied. */
function addPastedSources(line: Line, insertedText: string, origins: readonly LineFields[]): Line {
  const sources = parseBodyLines(insertedText)
    .filter(({ text }) => line.text.includes(text))
    .flatMap(({ text }) => origins.find((origin) => origin.sources && isCopyOf(text, origin)) ?? [])
    .flatMap(getMainSources);
  return addSources(line, sources);
}

/**
 * Applies the text that the input of one line now holds. Text that is cut or copied from another
 * line brings its evidence along, and a figure that is quoted from the evidence is linked to it.
 */
export function applyTyping(
  sections: readonly CvSection[],
  { sectionKey, lineId }: LineAddress,
  typedText: string,
  { wordings, cutLine }: TypingContext,
): TypingResult {
  const section = sections.find(({ key }) => key === sectionKey);
  const previousLines = section ? getEditableLines(section) : [];
  const previous = previousLines.find(({ id }) => id === lineId);
  if (!previous) return { sections: [...sections] };

  const { prefixLength, suffixLength } = measureCommonEnds(previous.text, typedText);
  const insertedText = typedText.slice(prefixLength, typedText.length - suffixLength);
  const removedLength = previous.text.length - prefixLength - suffixLength;
  const origins =
    insertedText.length > 1
      ? [{ lines: cutLine ? [cutLine] : [] }, ...sections, ...wordings.values()].flatMap(
          ({ lines }) => lines,
        )
      : [];

  const { lines, caret } = typeText(previousLines, lineId, typedText);
  const linkedLines = lines.map((line) =>
    previousLines.includes(line)
      ? line
      : linkCurrentFigures(addPastedSources(line, insertedText, origins), wordings),
  );
  return {
    sections: updateSections(sections, [sectionKey], { lines: linkedLines }),
    caret,
    cutLine: removedLength > 1 ? previous : undefined,
  };
}
