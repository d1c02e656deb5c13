import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create, type Font } from 'fontkit';
import { getUsedFonts } from '../../src/domain/documents/textStyles';
import {
  FONT_FACES,
  FONT_FAMILIES,
  type FontFile,
  type FontName,
  type Layout,
} from '../../src/types/layout.types';

export const FONT_NAMES = FONT_FAMILIES.flatMap((family) =>
  FONT_FACES.map((face): FontName => `${family}-${face}`),
);

function readFontBytes(name: FontName): Buffer {
  return readFileSync(join(__dirname, '../../assets/fonts', `${name}.ttf`));
}

/** What the app loads as assets, read from disk. */
export function readFonts(layout: Layout): FontFile[] {
  return getUsedFonts(layout).map((name) => ({
    name,
    base64: readFontBytes(name).toString('base64'),
  }));
}

/** The font's characters, grouped by their width in thousandths of an em. */
export function measureFont(name: FontName): Record<number, string> {
  const font = create(readFontBytes(name)) as Font;
  const groups: Record<number, string> = {};
  for (const codePoint of font.characterSet.filter((point) => font.hasGlyphForCodePoint(point))) {
    const width = Math.round(
      (font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm) * 1000,
    );
    groups[width] = (groups[width] ?? '') + String.fromCodePoint(codePoint);
  }
  return groups;
}
