import type {
  Block,
  BlockStyle,
  DesignSpec,
  FontFile,
  Layout,
  Rule,
  TextStyle,
} from '@/types/layout.types';
import { ROLES } from '@/types/layout.types';
import { PAPER_SIZES } from '../designs';
import {
  BAND,
  BULLET,
  getFontName,
  getHeaderRise,
  getInlineRuleOffset,
  UNDERLINE,
} from '../textStyles';

const PIXELS_PER_POINT = 96 / 72;
const PREVIEW_GUTTER = 18;

/** In CSS pixels: the wider paper at full size, with the room around it. */
export const PREVIEW_WIDTH = PAPER_SIZES.letter.width * PIXELS_PER_POINT + 2 * PREVIEW_GUTTER;

// A browser leaves out its own date, address and page number where the page has such boxes.
const NO_BROWSER_HEADERS = '@top-center{content:""}@bottom-center{content:""}';

export function buildTextStyleCss(design: DesignSpec, style: TextStyle): string {
  const { face, color, underlineColor } = style;
  return [
    `font-family:${getFontName(design, style)},${design.officeFont},sans-serif`,
    `font-weight:${face.startsWith('SemiBold') ? 600 : 400}`,
    `font-style:${face.endsWith('Italic') ? 'italic' : 'normal'}`,
    `color:${color}`,
    underlineColor &&
      `text-decoration-line:underline;text-decoration-color:${underlineColor};` +
        `text-decoration-thickness:${UNDERLINE.thickness}pt;text-underline-offset:${UNDERLINE.offset}pt`,
  ]
    .filter(Boolean)
    .join(';');
}

export function buildBlockCss({ rule, band }: Block, before: number): string {
  return [
    `margin:${before}pt ${band ? -BAND.outset : 0}pt 0`,
    band &&
      `padding:0 ${BAND.outset}pt 0 ${BAND.outset - BAND.edgeWidth}pt;background:${band.color};` +
        `border-left:${BAND.edgeWidth}pt solid ${band.edgeColor}`,
    rule &&
      !rule.isInline &&
      `padding-bottom:${rule.gap}pt;border-bottom:${rule.thickness}pt solid ${rule.color}`,
  ]
    .filter(Boolean)
    .join(';');
}

export function buildInlineRuleCss(rule: Rule, style: BlockStyle): string {
  return `flex:1;height:${rule.thickness}pt;margin-top:${getInlineRuleOffset(rule, style)}pt;margin-inline-start:${rule.gap}pt;background:${rule.color}`;
}

/** Each file answers for every weight, so that only a device's own fallback is ever emboldened. */
export function buildFontCss(fonts: readonly FontFile[]): string {
  return fonts
    .map(
      ({ name, base64 }) =>
        `@font-face{font-family:${name};font-weight:400 600;font-style:${name.endsWith('Italic') ? 'italic' : 'normal'};src:url(data:font/ttf;base64,${base64})}`,
    )
    .join('\n');
}

function buildTypographyCss(design: DesignSpec): string {
  const roles = ROLES.map((role) => {
    const style = design.styles[role];
    const alignment = style.centred ? 'center' : 'start';
    return `.${role}{${buildTextStyleCss(design, style)};font-size:${style.size}pt;line-height:${style.leading}pt;text-align:${alignment}}`;
  });
  return `
    html{-webkit-text-size-adjust:none;text-rendering:geometricPrecision}
    body{margin:0}
    a{color:inherit;text-decoration:none}
    .page>*{display:flex;white-space:nowrap}
    .words{flex:1;min-width:0}
    .ruled{flex:0 1 auto}
    .wraps{font-variant-ligatures:no-common-ligatures;white-space:normal;overflow-wrap:anywhere}
    .mark{flex:none;width:${BULLET.hang - BULLET.inset}pt;margin-inline-start:${BULLET.inset}pt;color:${design.styles.heading.color}}
    .dates{white-space:pre;${buildTextStyleCss(design, design.detail)}}
    ${roles.join('\n')}`;
}

/**
 * Each page already ends above its bottom margin. Giving the printer a smaller one means that an
 * engine which rounds line heights up cannot push a last line onto a page of its own. The top margin
 * is smaller too, because an engine would clip a running header that reaches into it.
 */
export function getPrintMargins(
  design: DesignSpec,
): Record<'top' | 'right' | 'bottom' | 'left', number> {
  const { margin } = design;
  const side = margin.x - BAND.outset;
  return { top: margin.y - getHeaderRise(design), right: side, bottom: margin.y / 2, left: side };
}

/** Returns the `@page` rule, which sets the paper size and margins. */
export function buildPageRule({ design, paper }: Layout): string {
  const { top, left, bottom } = getPrintMargins(design);
  return `@page{size:${paper.width}pt ${paper.height}pt;margin:${top}pt ${left}pt ${bottom}pt;${NO_BROWSER_HEADERS}}`;
}

export function buildPrintCss({ design, paper }: Layout): string {
  return `${buildTypographyCss(design)}
    html{-webkit-print-color-adjust:exact;print-color-adjust:exact}
    .page{width:${Math.floor(paper.width - 2 * design.margin.x)}pt;padding:${getHeaderRise(design)}pt ${BAND.outset}pt 0}
    .page+.page{break-before:page}`;
}

export function buildPreviewCss({ design, paper }: Layout): string {
  return `${buildTypographyCss(design)}
    .page{box-sizing:border-box;width:${paper.width}pt;min-height:${paper.height}pt;
      margin:${PREVIEW_GUTTER}px auto;padding:${design.margin.y}pt ${design.margin.x}pt 0;
      background:white;box-shadow:0 1px 6px rgb(0 0 0/.3);content-visibility:auto}
    html{overflow-anchor:none;scroll-padding:120px 0}`;
}
