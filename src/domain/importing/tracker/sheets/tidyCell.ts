import { unguardFormula } from '@/domain/backup/formulaGuard';
import { normalizeSpaces } from '@/utils/text';
import { extractHtmlText, looksLikeHtml } from '../../files/htmlText';

const PLACEHOLDER =
  /^(?:#?n\/a|#(?:div\/0|value|ref|num|error)!|#name\?|n\.a\.|na|null|none|nil|nan|nat|undefined|[-–—?]+|\[\]|\{\})$/i;

/** A cell's text without markup or invisible characters. `N/A` and its like are empty. */
export function tidyCell(cell: string): string {
  const text = normalizeSpaces(looksLikeHtml(cell) ? extractHtmlText(cell) : unguardFormula(cell))
    .normalize('NFC')
    .trim();
  return PLACEHOLDER.test(text) ? '' : text;
}
