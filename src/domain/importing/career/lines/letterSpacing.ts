import { escapePattern } from '@/utils/text';

const MIN_TOKEN_COUNT = 4;
const MAX_MEAN_TOKEN_LENGTH = 2.5;

/** True for text such as "A N A L Y S T": pdf.js inserts a space into every wide letter gap. */
function isLetterSpaced(text: string): boolean {
  const tokens = text.trim().split(' ');
  const meanTokenLength = tokens.join('').length / tokens.length;
  if (tokens.length > 1 && meanTokenLength === 1) return true;
  return tokens.length >= MIN_TOKEN_COUNT && meanTokenLength <= MAX_MEAN_TOKEN_LENGTH;
}

/**
 * Returns letter-spaced `text` with only the spaces that it has in `glyphText`, the page's glyphs
 * in drawing order. Returns `text` unchanged if the PDF draws no space glyphs, as TeX's do not.
 */
export function removeLetterSpacing(text: string, glyphText: string): string {
  if (!isLetterSpaced(text) || !glyphText.includes(' ')) return text;
  const pattern = [...text.replaceAll(' ', '')].map(escapePattern).join(' *');
  return new RegExp(pattern).exec(glyphText)?.[0] ?? text;
}
