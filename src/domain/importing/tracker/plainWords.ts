import { fold } from '@/utils/text';

const LONGEST_LABEL = 200;

/** `companyName`, `COMPANY_NAME` and `🏢 Company name:` all as `company name`. */
export function toPlainWords(label: string): string {
  const spaced = label
    .slice(0, LONGEST_LABEL)
    .replace(/([A-Za-z][a-z])([A-Z][a-z]|URL\b)/g, '$1 $2');
  return (
    fold(spaced)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? []
  ).join(' ');
}
