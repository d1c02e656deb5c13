import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  isLetterSpaced,
  removeLetterSpacing,
} from '../../domain/importing/career/lines/letterSpacing';
import type { PdfRun } from '../../domain/importing/career/lines/pdfRows';
import { damagedFile, ImportError } from '../../domain/importing/files/importError';
import { checkCvLength, checkPageCount } from '../../domain/importing/files/limits';
import type { PickedFile } from '../../domain/importing/files/pickedFile';
import type { PdfLibrary } from './pdfLibrary.types';

interface Annotation {
  url?: string;
  rect: [left: number, bottom: number, right: number, top: number];
}

/** Glyphs, with numeric position adjustments between them. */
type ShowTextArguments = [({ unicode: string } | number)[]];

async function readTextRuns(page: PDFPageProxy): Promise<PdfRun[]> {
  const { items } = await page.getTextContent();
  const annotations = (await page.getAnnotations()) as Annotation[];
  const viewport = page.getViewport({ scale: 1 });
  return items.flatMap((item) => {
    if (!('str' in item)) return [];
    const [, , skewX = 0, scaleY = 0, x = 0, y = 0] = item.transform as number[];
    const [left = 0, baseline = 0] = viewport.convertToViewportPoint(x, y) as number[];
    const links = annotations.flatMap(({ url, rect }) =>
      url && x < rect[2] && x + item.width > rect[0] && y + 2 > rect[1] && y < rect[3] ? url : [],
    );
    const size = Math.hypot(skewX, scaleY);
    return {
      text: item.str,
      left,
      right: left + item.width,
      baseline,
      size,
      font: item.fontName,
      links,
    };
  });
}

/** Reads the operator list, which is slow, only if one of `runs` is letter-spaced. */
async function restoreWordSpacing(
  runs: PdfRun[],
  page: PDFPageProxy,
  showTextOperator: number,
): Promise<PdfRun[]> {
  if (!runs.some(({ text }) => isLetterSpaced(text))) return runs;
  const { fnArray, argsArray } = await page.getOperatorList();
  const glyphText = (argsArray as ShowTextArguments[])
    .filter((_arguments, index) => fnArray[index] === showTextOperator)
    .flatMap(([glyphs]) => glyphs.map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode)))
    .join('');
  return runs.map((run) => ({ ...run, text: removeLetterSpacing(run.text, glyphText) }));
}

function explained(error: unknown, name: string): ImportError {
  if (error instanceof ImportError) return error;
  if (!(error instanceof Error) || error.name !== 'PasswordException') return damagedFile(name);
  return new ImportError(
    `“${name}” is locked with a password. Open it and save a copy without one, or paste its text.`,
  );
}

export async function readPdfPages(
  file: PickedFile,
  loadPdfLibrary: () => Promise<PdfLibrary>,
): Promise<PdfRun[][]> {
  const { getDocument, OPS, VerbosityLevel } = await loadPdfLibrary();
  const task = getDocument({
    // Copied, because pdf.js detaches the buffer.
    data: new Uint8Array(file.bytes),
    isEvalSupported: false,
    // Nothing is rendered, so fonts are not installed and images are not decoded.
    disableFontFace: true,
    maxImageSize: 1,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await task.promise;
    checkPageCount(file.name, pdf.numPages);
    const pages: PdfRun[][] = [];
    let characterCount = 0;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const runs = await readTextRuns(page);
      characterCount += runs.reduce((sum, run) => sum + run.text.length, 0);
      checkCvLength(characterCount);
      pages.push(await restoreWordSpacing(runs, page, OPS.showText));
    }
    return pages;
  } catch (error) {
    throw explained(error, file.name);
  } finally {
    await task.destroy();
  }
}
