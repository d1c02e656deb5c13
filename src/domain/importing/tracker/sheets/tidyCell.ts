import { unguardFormula } from '@/domain/backup/formulaGuard';
import { extractHtmlText, looksLikeHtml } from '../../files/htmlText';

const PLACEHOLDER =
  /^(?:#?n\/a|#(?:div\/0|value|ref|num|error)!|#name\?|n\.a\.|na|null|none|nil|nan|nat|undefined|[-–—?]+|\[\]|\{\})$/i;

/** A cell's text without markup or invisible characters. `N/A` and its like are empty. */
export function tidyCell(cell: string): string {
  const text = (looksLikeHtml(cell) ? extractHtmlText(cell) : unguardFormula(cell))
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .normalize('NFC')
    .trim();
  return PLACEHOLDER.test(text) ? '' : text;
}
