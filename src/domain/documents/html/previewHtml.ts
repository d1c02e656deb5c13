import type { FontFile, Layout } from '@/types/layout.types';
import { buildPagesMarkup } from './pageMarkup';
import { buildPreviewCss, buildFontCss, PREVIEW_WIDTH } from './styleSheets';

/** Shows 10 pt text at about 15 px. */
const REFLOW_ZOOM = 1.125;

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

export function buildPreviewParts(layout: Layout, fonts: readonly FontFile[]): string[] {
  return [
    `<style>${buildFontCss(fonts)}</style>`,
    `<style>${buildPreviewCss(layout)}</style>`,
    ...buildPagesMarkup(layout),
  ];
}

/**
 * Returns a style element that joins the pages into one column of wrapping text, enlarged to undo
 * `frameScale`. Its selectors start with `html` to take precedence over the design's.
 */
export function buildReflowStyle(frameScale: number): string {
  const zoom = REFLOW_ZOOM / frameScale;
  return `<style>
    html{background:white}
    html body{box-sizing:border-box;width:${100 / zoom}%;padding:8px 16px 72px;transform:scale(${zoom});transform-origin:0 0}
    html .page{width:auto;min-height:0;margin:6px 0;padding:0;box-shadow:none;content-visibility:visible}
    html .page>*,html .dates{white-space:normal;overflow-wrap:anywhere}
    html .page>.title,html .page>.position,html .page>.subtitle{flex-direction:column}
    html br,html .page>.pageHeader{display:none}
  </style>`;
}

/** The next parts, with `null` for each that is already showing. */
export function getChangedParts(
  showing: readonly string[],
  next: readonly string[],
): (string | null)[] {
  return next.map((part, index) => (part === showing[index] ? null : part));
}

/**
 * Returns a selector for the first block whose markup differs between the two lists of parts.
 * Returns `undefined` if a style changed, as on the first render or after a change of design.
 */
export function findEditedBlockSelector(
  renderedParts: readonly string[],
  nextParts: readonly string[],
): string | undefined {
  const partIndex = nextParts.findIndex((part, index) => part !== renderedParts[index]);
  const nextPart = nextParts[partIndex];
  if (!nextPart?.startsWith('<div class="page"')) return undefined;

  // A page's markup has one line for each block.
  const renderedBlocks = renderedParts[partIndex]?.split('\n') ?? [];
  const blockIndex = nextPart
    .split('\n')
    .findIndex((block, index) => block !== renderedBlocks[index]);
  return `body>:nth-child(${partIndex + 1})>.page>:nth-child(${blockIndex + 1})`;
}

/** Returns the script that updates a WebView's document from `renderedParts` to `nextParts`. */
export function buildUpdateScript(
  renderedParts: readonly string[],
  nextParts: readonly string[],
): string {
  const update = {
    changes: getChangedParts(renderedParts, nextParts),
    selector: findEditedBlockSelector(renderedParts, nextParts),
  };
  return `(({ changes, selector }, body) => {
    while (body.children.length > changes.length) body.lastElementChild.remove();
    changes.forEach((markup, index) => {
      const container = body.children[index] || body.appendChild(document.createElement('div'));
      if (markup !== null) container.innerHTML = markup;
    });
    if (selector) body.querySelector(selector).scrollIntoView({ block: 'nearest' });
  })(${JSON.stringify(update)}, document.body); true;`;
}
