import { groupConsecutiveItems } from '@/utils/arrays';
import { expandLigatures } from './cvLine';
import type { PdfRun } from './pdfRows';

/** Text as a page draws it, with only the spaces that are glyphs. */
export interface DrawnText {
  text: string;
  color: string;
}

interface Glyph {
  character: string;
  color: string;
  followsSpace: boolean;
}

/** pdf.js omits text outside the page, so a run can start this many glyphs after the previous one. */
const MAX_SKIPPED_GLYPH_COUNT = 2000;
/** A shorter run could match far from its own glyphs. */
const MIN_UNIQUE_LENGTH = 6;
const MAX_MEAN_WORD_LENGTH = 10;
const LETTER_PAIR = /[A-Za-zÀ-ÿ][a-zß-ÿ]|[A-ZÀ-Þ]{2}/;

function splitGlyphs(texts: readonly DrawnText[]): Glyph[] {
  const glyphs: Glyph[] = [];
  let followsSpace = false;
  for (const { text, color } of texts)
    for (const character of expandLigatures(text).split('')) {
      if (character.trim()) glyphs.push({ character, color, followsSpace });
      followsSpace = !character.trim();
    }
  return glyphs;
}

function joinGlyphs(glyphs: readonly Glyph[]): string {
  return glyphs
    .map(({ character, followsSpace }) => (followsSpace ? ' ' : '') + character)
    .join('');
}

/** True for "A N A L Y S T" or "DA TA AN ALY ST": pdf.js inserts a space into every wide letter gap. */
function isLetterSpaced(text: string, drawnGlyphs: readonly Glyph[]): boolean {
  const tokenCount = text.trim().split(' ').length;
  const wordCount = joinGlyphs(drawnGlyphs).trim().split(' ').length;
  if (tokenCount === drawnGlyphs.length) return true;
  return (
    tokenCount >= 4 && (wordCount > 1 ? wordCount * 2 : drawnGlyphs.length / 2.5) <= tokenCount
  );
}

/** Splits `run` before each word in another colour. The positions of the parts are estimates. */
function splitByColor(run: PdfRun, glyphs: readonly Glyph[]): PdfRun[] {
  const characterWidth = (run.right - run.left) / joinGlyphs(glyphs).trim().length;
  let left = run.left;
  return groupConsecutiveItems(
    glyphs,
    (glyph, previous) => glyph.followsSpace && glyph.color !== previous.color,
  ).map((group) => {
    const text = joinGlyphs(group).trim();
    const right = left + text.length * characterWidth;
    const part = { ...run, text, left, right, color: group[0]?.color };
    if (left > run.left) part.continuesWord = false;
    left = right + run.size / 4;
    return part;
  });
}

/** Gives `runs` their colours, and removes letter spacing. `drawnTexts` is in the same order. */
export function applyDrawnText(
  runs: readonly PdfRun[],
  drawnTexts: readonly DrawnText[],
): PdfRun[] {
  const pageGlyphs = splitGlyphs(drawnTexts);
  const pageText = pageGlyphs.map(({ character }) => character).join('');
  // TeX draws no spaces.
  const spaceCount = pageGlyphs.filter(({ followsSpace }) => followsSpace).length;
  const drawsAllSpaces = spaceCount * MAX_MEAN_WORD_LENGTH > pageGlyphs.length;
  let cursor = 0;
  return runs.flatMap((run) => {
    const runGlyphs = splitGlyphs([{ text: run.text, color: '' }]);
    const { length } = runGlyphs;
    const maxOffset = length < MIN_UNIQUE_LENGTH ? MIN_UNIQUE_LENGTH : MAX_SKIPPED_GLYPH_COUNT;
    const offset = pageText
      .slice(cursor, cursor + maxOffset + length)
      .indexOf(runGlyphs.map(({ character }) => character).join(''));
    if (length === 0 || offset < 0) return { ...run, color: pageGlyphs[cursor]?.color };
    cursor += offset + length;
    const glyphs = pageGlyphs.slice(cursor - length, cursor);
    if (spaceCount > 0 && isLetterSpaced(run.text, glyphs)) {
      // A writer can also type a space after every letter.
      const isTyped = length > 3 && glyphs.slice(1).every(({ followsSpace }) => followsSpace);
      return splitByColor(
        run,
        isTyped ? glyphs.map((glyph) => ({ ...glyph, followsSpace: false })) : glyphs,
      );
    }
    // pdf.js takes uneven letter spacing for spaces.
    const isWithinWord = (index: number): boolean =>
      drawsAllSpaces &&
      !glyphs[index]?.followsSpace &&
      LETTER_PAIR.test(
        pageText.charAt(cursor - length + index - 1) + pageText.charAt(cursor - length + index),
      );
    return splitByColor(
      { ...run, continuesWord: isWithinWord(0) },
      runGlyphs.map(({ character, followsSpace }, index) => ({
        character,
        followsSpace: followsSpace && !isWithinWord(index),
        color: glyphs[index]?.color ?? '',
      })),
    );
  });
}
