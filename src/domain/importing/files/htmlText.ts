import { Parser } from 'htmlparser2';
import { filledLines } from '@/utils/text';

const MARKUP =
  /<\/(?:p|div|li|ul|span|strong|b|i|em|a|h\d)>|<(?:p|li|br ?\/?)>|&(?:amp|nbsp|quot|#\d+);/i;
const BLOCK = /^(?:p|div|br|li|ul|ol|tr|h\d|section|blockquote)$/;
const UNSEEN = /^(?:script|style)$/;
const BULLET = '•';

export function looksLikeHtml(text: string): boolean {
  return MARKUP.test(text);
}

/** What a browser would show: a line to each block, and a bullet to each list item. */
export function extractHtmlText(html: string): string {
  const parts: string[] = [];
  let isUnseen = false;
  let owesBullet = false;
  new Parser({
    onopentag(name) {
      isUnseen = UNSEEN.test(name);
      owesBullet ||= name === 'li';
      if (BLOCK.test(name)) parts.push('\n');
    },
    ontext(text) {
      if (isUnseen) return;
      if (owesBullet && text.trim()) {
        parts.push(`${BULLET} `);
        owesBullet = false;
      }
      parts.push(text);
    },
    onclosetag(name) {
      isUnseen = false;
      if (BLOCK.test(name)) parts.push('\n');
      else if (name === 'td' || name === 'th') parts.push(' ');
    },
  }).end(html);
  return filledLines(parts.join('').replace(/[^\S\n]+/g, ' ')).join('\n');
}
