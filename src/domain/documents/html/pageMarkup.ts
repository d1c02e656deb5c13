import type { DesignSpec, Piece, Role, Span } from '@/types/layout.types';
import { BULLET } from '../designs';
import { missingCharacters } from '../measure';
import { blockCss, inkCss } from './styleSheets';

const TAGS: Partial<Record<Role, string>> = { name: 'h1', heading: 'h2', title: 'h3' };

/** Users' text reaches HTML only through here. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function spanMarkup(design: DesignSpec, { text, link, ink }: Span): string {
  const content = escapeHtml(text);
  if (link)
    return `<a href="${escapeHtml(link)}" dir="ltr" target="_blank" rel="noreferrer">${content}</a>`;
  return ink ? `<span style="${inkCss(design, ink)}">${content}</span>` : content;
}

function pieceMarkup(
  design: DesignSpec,
  { block, lines, before, continued, dates }: Piece,
): string {
  // Our line breaks are only guesses for a font that the device chooses, so the browser wraps those.
  const wraps = missingCharacters({ design, blocks: [block] }).length > 0;
  const text = lines
    .map((spans) => spans.map((span) => spanMarkup(design, span)).join(''))
    .join(wraps ? '' : '<br>');
  const content = [
    block.bullet && `<span class="mark">${continued ? '' : BULLET.mark}</span>`,
    `<span class="${wraps ? 'words wraps' : 'words'}">${text}</span>`,
    dates && `<span class="dates" dir="ltr">${escapeHtml(wraps ? dates.trim() : dates)}</span>`,
  ].filter(Boolean);

  const tag = TAGS[block.role] ?? 'p';
  const direction = block.rightToLeft ? 'rtl' : 'ltr';
  const style = blockCss(block, before);
  return `<${tag} class="${block.role}" dir="${direction}" style="${style}">${content.join(' ')}</${tag}>`;
}

export function pageMarkup(design: DesignSpec, page: readonly Piece[]): string {
  return `<div class="page">${page.map((piece) => pieceMarkup(design, piece)).join('\n')}</div>`;
}
