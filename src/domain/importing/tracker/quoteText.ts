import { truncateText } from '@/utils/text';

const MAX_QUOTE_LENGTH = 40;

export function quoteText(text: string): string {
  return `“${truncateText(text, MAX_QUOTE_LENGTH)}”`;
}
