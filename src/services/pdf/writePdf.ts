import { strToU8 } from 'fflate';
import { create, type Font } from 'fontkit';
import PDFDocument from 'pdfkit';
import { toBytes } from 'pdfkit/output';
import type { FontFile, FontName, Layout, Role } from '../../types/layout.types';
import { drawDecoration, drawText } from './drawFragment';

const STRUCTURE_TYPES: Partial<Record<Role, string>> = {
  name: 'H1',
  heading: 'H2',
  title: 'H3',
  position: 'H4',
};

/** Decoding a font's tables takes longer than writing a page, so it is done once. */
const parsedFonts = new Map<FontName, Font>();

function parseFont({ name, base64 }: FontFile): Font {
  const font = parsedFonts.get(name) ?? (create(strToU8(atob(base64), true)) as Font);
  parsedFonts.set(name, font);
  return font;
}

/**
 * Writes the website's PDF, tagged for screen readers and parsers. A character that `fonts` lack
 * would be lost, so check `findMissingCharacters` first.
 */
export function writePdf(layout: Layout, fonts: readonly FontFile[]): Promise<Uint8Array> {
  const pdf = new PDFDocument({
    info: { Title: layout.title, Author: layout.author, Creator: 'Meritfolio' },
    lang: layout.locale,
    displayTitle: true,
    tagged: true,
    pdfVersion: '1.5',
    autoFirstPage: false,
    // Otherwise PDFKit loads Helvetica.
    font: '',
  });
  const bytes = toBytes(pdf);
  const context = { pdf, layout, baselineShift: 0 };
  for (const fontFile of fonts) {
    const font = parseFont(fontFile);
    pdf.registerFont(fontFile.name, font);
    // Centres text in its line as a browser does. The faces of a family share these metrics.
    context.baselineShift = (font.ascent + font.descent) / 2 / font.unitsPerEm;
  }

  const root = pdf.struct('Document');
  pdf.addStructure(root);
  for (const page of layout.pages) {
    pdf.addPage({ size: [layout.paper.width, layout.paper.height], margin: 0 });
    pdf.markContent('Artifact', { type: 'Pagination' });
    for (const fragment of page) {
      drawDecoration(context, fragment);
      if (fragment.block.role === 'pageHeader') drawText(context, fragment);
    }
    pdf.endMarkedContent();
    for (const fragment of page.filter(({ block }) => block.role !== 'pageHeader')) {
      const type = STRUCTURE_TYPES[fragment.block.role] ?? 'P';
      root.add(pdf.struct(type, {}, () => drawText(context, fragment)));
    }
  }
  root.end();
  pdf.end();
  return bytes;
}
