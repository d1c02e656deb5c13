import type { FontFile, Layout } from '@/types/layout.types';
import { buildPagesMarkup, escapeHtml } from './pageMarkup';
import { buildPageRule, buildPrintCss, buildFontCss } from './styleSheets';

/**
 * Returns a self-contained HTML document for a print engine. Set `includePageRule` to false if the
 * engine receives the paper size and margins separately.
 */
export function buildPrintHtml(
  layout: Layout,
  fonts: readonly FontFile[],
  { includePageRule = true } = {},
): string {
  return `<!doctype html>
<html lang="${layout.locale}">
<head>
<meta charset="utf-8">
<meta name="author" content="${escapeHtml(layout.author)}">
<title>${escapeHtml(layout.title)}</title>
<style>${buildFontCss(fonts)}${buildPrintCss(layout)}${includePageRule ? buildPageRule(layout) : ''}</style>
</head>
<body>${buildPagesMarkup(layout).join('\n')}</body>
</html>`;
}
