import pdfMake from 'pdfmake/build/pdfmake';
import type { FontFile, Layout } from '../../types/layout.types';
import { pdfDefinition } from './pdfDefinition';

const WARM_UP_TEXT = 'Quickly fixed 12 bugs, and drew a major overview of the project’s size.';

function registerFont({ name, base64 }: FontFile): void {
  if (name in pdfMake.fonts) return;
  pdfMake.addFontContainer({ vfs: { [name]: base64 }, fonts: { [name]: { normal: name } } });
}

/** The website's PDF. A character that the fonts lack would be lost, so check for those first. */
export function writePdf(layout: Layout, fonts: readonly FontFile[]): Promise<Uint8Array> {
  fonts.forEach(registerFont);
  return pdfMake.createPdf(pdfDefinition(layout)).getBuffer();
}

/**
 * Writes and discards a short PDF, unless `fonts` have been used already. pdfmake's first document
 * pays for lazy compilation and table set-up, which this moves out of the first export.
 */
export async function warmUpPdfWriter(fonts: readonly FontFile[]): Promise<void> {
  if (fonts.every(({ name }) => name in pdfMake.fonts)) return;
  fonts.forEach(registerFont);
  const content = fonts.map(({ name }) => ({ text: WARM_UP_TEXT, font: name }));
  await pdfMake.createPdf({ content }).getBuffer();
}
