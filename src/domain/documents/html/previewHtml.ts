import type { FontFile, Layout } from '../../../types/layout.types';
import { pageMarkup } from './pageMarkup';
import { fontCss, PREVIEW_WIDTH, previewCss } from './styleSheets';

/** Loaded once. Parts are then swapped into its body, so nothing flickers and it never scrolls. */
export const PREVIEW_SHELL = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PREVIEW_WIDTH}">
<meta name="format-detection" content="telephone=no">
<title>Preview</title>
</head>
<body></body>
</html>`;

export function previewParts(layout: Layout, fonts: readonly FontFile[]): string[] {
  return [
    `<style>${fontCss(fonts)}</style>`,
    `<style>${previewCss(layout)}</style>`,
    ...layout.pages.map((page) => pageMarkup(layout.design, page)),
  ];
}

/** The next parts, with `null` for each that is already showing. */
export function changedParts(
  showing: readonly string[],
  next: readonly string[],
): (string | null)[] {
  return next.map((part, index) => (part === showing[index] ? null : part));
}
