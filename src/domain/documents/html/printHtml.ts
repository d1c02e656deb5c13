import type { FontFile, Layout } from '../../../types/layout.types';
import { escapeHtml, pageMarkup } from './pageMarkup';
import { fontCss, printCss } from './styleSheets';

/** A whole document, fonts and all, for a phone's or a browser's printing engine. */
export function printHtml(layout: Layout, fonts: readonly FontFile[]): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="author" content="${escapeHtml(layout.author)}">
<title>${escapeHtml(layout.title)}</title>
<style>${fontCss(fonts)}${printCss(layout)}</style>
</head>
<body>${layout.pages.map((page) => pageMarkup(layout.design, page)).join('\n')}</body>
</html>`;
}
