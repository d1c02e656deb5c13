import pdfMake from 'pdfmake/build/pdfmake';
import type { FontFile, Layout } from '../../types/layout.types';
import { pdfDefinition } from './pdfDefinition';

function register({ name, base64 }: FontFile): void {
  if (name in pdfMake.fonts) return;
  pdfMake.addFontContainer({ vfs: { [name]: base64 }, fonts: { [name]: { normal: name } } });
}

/** The website's PDF. A character that the fonts lack would be lost, so check for those first. */
export function writePdf(layout: Layout, fonts: readonly FontFile[]): Promise<Uint8Array> {
  fonts.forEach(register);
  return pdfMake.createPdf(pdfDefinition(layout)).getBuffer();
}
