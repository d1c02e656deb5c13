// Letters that Unicode does not decompose into a base letter and a mark.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Text as it compares: no case, ligatures, or accents on Latin and Greek letters. */
export function fold(text: string): string {
  if (/^[ -~\n]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(/([a-zα-ω])\p{M}+/gu, '$1')
    .normalize('NFC');
}

/** Replaces no-break spaces with plain ones, and removes zero-width ones. */
export function normalizeSpaces(text: string): string {
  return text.replace(/[\u00a0\u202f]/g, ' ').replace(/[\u200b\ufeff]/g, '');
}

/** The lines that hold something, trimmed. */
export function filledLines(text: string): string[] {
  return text
    .split(/[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Groups the digits of an integer. The first call of `toLocaleString` would load locale data. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 note`, `1,200 notes`. */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Cuts `text` to `maxLength` code units and appends an ellipsis. Never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The words of `text` as a word processor or a web form counts them. */
export function listWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Escapes `text` for use as a literal in a regular expression. */
export function escapePattern(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, String.raw`\$&`);
}

/** Orders days, instants and folded text, many times faster than `localeCompare`. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `a, b and c`. Hermes lacks `Intl.ListFormat`. */
export function joinWithConjunction(items: readonly string[], conjunction: string): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** `Northwind · Leeds`, without the details that are empty or absent. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
