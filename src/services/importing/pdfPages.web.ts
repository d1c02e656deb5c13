import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PdfRun } from '../../domain/importing/career/lines/pdfRows';
import { damagedFile, ImportError } from '../../domain/importing/files/importError';
import { checkCvLength, checkPageCount } from '../../domain/importing/files/limits';
import type { PickedFile } from '../../domain/importing/files/pickedFile';

interface Annotation {
  url?: string;
  rect: [left: number, bottom: number, right: number, top: number];
}

type Matrix = number[];

async function runsOn(
  page: PDFPageProxy,
  multiply: (first: Matrix, second: Matrix) => Matrix,
): Promise<PdfRun[]> {
  const { items } = await page.getTextContent();
  const annotations: Annotation[] = await page.getAnnotations();
  const { transform } = page.getViewport({ scale: 1 });
  return items.flatMap((item) => {
    if (!('str' in item)) return [];
    const [, , , , x = 0, y = 0]: Matrix = item.transform;
    const [, , slant = 0, height = 0, left = 0, baseline = 0] = multiply(transform, item.transform);
    const links = annotations.flatMap(({ url, rect }) =>
      url && x < rect[2] && x + item.width > rect[0] && y + 2 > rect[1] && y < rect[3] ? url : [],
    );
    const size = Math.hypot(slant, height);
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

function explained(error: unknown, name: string): ImportError {
  if (error instanceof ImportError) return error;
  if (!(error instanceof Error) || error.name !== 'PasswordException') return damagedFile(name);
  return new ImportError(
    `“${name}” is locked with a password. Open it and save a copy without one, or paste its text.`,
  );
}

export async function readPdfPages(file: PickedFile): Promise<PdfRun[][]> {
  // Once its worker's module is loaded, pdf.js runs it in the page and needs no address for it.
  const [{ getDocument, Util, VerbosityLevel }] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    import('pdfjs-dist/legacy/build/pdf.worker.mjs'),
  ]);
  const task = getDocument({
    // A copy, because pdf.js takes the buffer away from its owner.
    data: new Uint8Array(file.bytes),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await task.promise;
    checkPageCount(file.name, pdf.numPages);
    const pages: PdfRun[][] = [];
    let length = 0;
    for (let number = 1; number <= pdf.numPages; number += 1) {
      const runs = await runsOn(await pdf.getPage(number), Util.transform);
      length += runs.reduce((sum, run) => sum + run.text.length, 0);
      checkCvLength(length);
      pages.push(runs);
    }
    return pages;
  } catch (error) {
    throw explained(error, file.name);
  } finally {
    await task.destroy();
  }
}
