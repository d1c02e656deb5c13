import type { BlockFragment, DesignSpec, Layout, Role, Span } from '@/types/layout.types';
import { findMissingCharacters } from '../measure';
import { BULLET, getSpanStyle } from '../textStyles';
import { buildBlockCss, buildInlineRuleCss, buildTextStyleCss } from './styleSheets';

const TAGS: Partial<Record<Role, string>> = {
  name: 'h1',
  heading: 'h2',
  title: 'h3',
  position: 'h4',
};

/** Users' text reaches HTML only through here. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildSpanMarkup(design: DesignSpec, role: Role, span: Span): string {
  const text = escapeHtml(span.text);
  const content = span.style
    ? `<span style="${buildTextStyleCss(design, getSpanStyle(design, role, span))}">${text}</span>`
    : text;
  return span.link
    ? `<a href="${escapeHtml(span.link)}" dir="auto" target="_blank" rel="noreferrer">${content}</a>`
    : content;
}

function buildFragmentMarkup(
  design: DesignSpec,
  { block, lines, before, continued, dates }: BlockFragment,
): string {
  // Our line breaks are only guesses for a font that the device chooses, so the browser wraps those.
  const wraps = findMissingCharacters({ design, blocks: [block] }).length > 0;
  const text = lines
    .map((spans) => spans.map((span) => buildSpanMarkup(design, block.role, span)).join(''))
    .join(wraps ? '' : '<br>');
  const inlineRule = block.rule?.isInline ? block.rule : undefined;
  const classNames = ['words', wraps && 'wraps', inlineRule && 'ruled'].filter(Boolean);
  const content = [
    block.bullet && `<span class="mark">${continued ? '' : BULLET.mark}</span>`,
    `<span class="${classNames.join(' ')}">${text}</span>`,
    inlineRule &&
      `<span style="${buildInlineRuleCss(inlineRule, design.styles[block.role])}"></span>`,
    dates && `<span class="dates" dir="ltr">${escapeHtml(wraps ? dates.trim() : dates)}</span>`,
  ].filter(Boolean);

  const tag = TAGS[block.role] ?? 'p';
  const direction = block.rightToLeft ? 'rtl' : 'ltr';
  const style = buildBlockCss(block, before);
  return `<${tag} class="${block.role}" dir="${direction}" style="${style}">${content.join(' ')}</${tag}>`;
}

export function buildPagesMarkup({ design, locale, pages }: Layout): string[] {
  return pages.map((page) => {
    const fragments = page.map((fragment) => buildFragmentMarkup(design, fragment));
    return `<div class="page" lang="${locale}">${fragments.join('\n')}</div>`;
  });
}
