import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PdfShape } from '../../domain/importing/career/lines/drawnBullets';
import type { DrawnText } from '../../domain/importing/career/lines/glyphs';
import type { PdfLibrary } from './pdfLibrary.types';

/** Glyphs, with numeric position adjustments between them. */
type ShowTextArguments = [({ unicode: string } | number)[]];
type PathArguments = [paintOperator: number, path: unknown, bounds: ArrayLike<number> | null];
type FormArguments = [matrix: ArrayLike<number> | null];

interface PageDrawing {
  /** In drawing order. */
  texts: DrawnText[];
  shapes: PdfShape[];
}

function transformBounds(bounds: ArrayLike<number>, matrix: readonly number[]): PdfShape {
  const [minX = 0, minY = 0, maxX = 0, maxY = 0] = Array.from(bounds);
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = matrix;
  const [x, y, width, height] = [(minX + maxX) / 2, (minY + maxY) / 2, maxX - minX, maxY - minY];
  return {
    centerX: a * x + c * y + e,
    centerY: b * x + d * y + f,
    width: Math.abs(a * width) + Math.abs(c * height),
    height: Math.abs(b * width) + Math.abs(d * height),
  };
}

/** Reads what pdf.js omits from a page's text content. */
export async function readPageDrawing(
  page: PDFPageProxy,
  { OPS, Util }: PdfLibrary,
): Promise<PageDrawing> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const drawing: PageDrawing = { texts: [], shapes: [] };
  const savedStates: { matrix: number[]; color: string }[] = [];
  let color = '#000000';
  let matrix = page.getViewport({ scale: 1 }).transform;

  fnArray.forEach((operator, index) => {
    const operands: unknown = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin)
      savedStates.push({ matrix, color });
    switch (operator) {
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        ({ matrix, color } = savedStates.pop() ?? { matrix, color });
        break;
      case OPS.setFillRGBColor:
        [color] = operands as [hexColor: string];
        break;
      case OPS.transform:
        matrix = Util.transform(matrix, operands) as number[];
        break;
      case OPS.paintFormXObjectBegin: {
        const [formMatrix] = operands as FormArguments;
        if (formMatrix) matrix = Util.transform(matrix, formMatrix) as number[];
        break;
      }
      case OPS.constructPath: {
        const [paintOperator, , bounds] = operands as PathArguments;
        // `endPath` ends a clipping path, which is not painted.
        if (bounds && paintOperator !== OPS.endPath)
          drawing.shapes.push(transformBounds(bounds, matrix));
        break;
      }
      case OPS.showText: {
        const [glyphs] = operands as ShowTextArguments;
        const text = glyphs
          .map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode))
          .join('');
        drawing.texts.push({ text, color });
      }
    }
  });
  return drawing;
}
