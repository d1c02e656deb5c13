import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { insertDrawnBullets } from '../../domain/importing/career/lines/drawnBullets';
import { applyDrawnText } from '../../domain/importing/career/lines/glyphs';
import type { PdfRun } from '../../domain/importing/career/lines/pdfRows';
import { createDamagedFileError, ImportError } from '../../domain/importing/files/importError';
import { checkCvLength, checkPageCount } from '../../domain/importing/files/limits';
import type { PickedFile } from '../../domain/importing/files/pickedFile';
import type { PdfLibrary } from './pdfLibrary.types';
import { readPageDrawing } from './pdfOperators';

interface LoadedFont {
  name?: string;
  isType3Font?: boolean;
}

interface Annotation {
  url?: string;
  rect: [left: number, bottom: number, right: number, top: number];
}

/** Returns a name such as "Lato-Bold", which all subsets of a font share. Needs the operator list. */
function getFontName(page: PDFPageProxy, fontId: string): string {
  const font = page.commonObjs.has(fontId) ? (page.commonObjs.get(fontId) as LoadedFont) : {};
  if (!font.name || font.isType3Font) return fontId;
  // A family's name, such as "Open Sans", is the same for every weight.
  return /^\w+ [\w ]+$/.test(font.name) ? font.name + fontId : font.name.replace(/^[A-Z]{6}\+/, '');
}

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
      font: getFontName(page, item.fontName),
      links,
    };
  });
}

async function readPage(page: PDFPageProxy, pdfLibrary: PdfLibrary): Promise<PdfRun[]> {
  const { texts, shapes } = await readPageDrawing(page, pdfLibrary);
  const runs = await readTextRuns(page);
  checkCvLength(texts.reduce((sum, { text }) => sum + text.length, 0));
  return insertDrawnBullets(applyDrawnText(runs, texts), shapes);
}

function toImportError(error: unknown, name: string): ImportError {
  if (error instanceof ImportError) return error;
  if (!(error instanceof Error) || error.name !== 'PasswordException')
    return createDamagedFileError(name);
  return new ImportError(
    `“${name}” is locked with a password. Open it and save a copy without one, or paste its text.`,
  );
}

export async function readPdfPages(
  file: PickedFile,
  loadPdfLibrary: () => Promise<PdfLibrary>,
): Promise<PdfRun[][]> {
  const pdfLibrary = await loadPdfLibrary();
  const task = pdfLibrary.getDocument({
    // Copied, because pdf.js detaches the buffer.
    data: new Uint8Array(file.bytes),
    isEvalSupported: false,
    // Nothing is rendered, so fonts are not installed and images are not decoded.
    disableFontFace: true,
    maxImageSize: 1,
    verbosity: pdfLibrary.VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await task.promise;
    checkPageCount(file.name, pdf.numPages);
    const pages: PdfRun[][] = [];
    let characterCount = 0;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const runs = await readPage(await pdf.getPage(pageNumber), pdfLibrary);
      characterCount += runs.reduce((sum, run) => sum + run.text.length, 0);
      checkCvLength(characterCount);
      pages.push(runs);
    }
    return pages;
  } catch (error) {
    throw toImportError(error, file.name);
  } finally {
    await task.destroy();
  }
}
