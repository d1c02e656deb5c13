import { parseMonth } from '@/utils/months';

/** `month` is `yyyy-mm` or `yyyy`. */
export type DateMention = { start: number; end: number; month: string };

const YEAR =
  /(?<![\p{L}\p{Sc}\d])(?:19[5-9]|20[0-4])\d(?:-(?:0\d|1[0-2])(?![\d/]))?(?![\p{L}\d%+]| ?\p{Sc})/gu;
/** "FY24", "’17" and the end of "2017–21". */
const SHORT_YEAR = /(?:\bFY(?:20| |['’])?|(?<= )['’]|(?<=\b20\d\d–))([0-4]\d)\b(?!['’])/g;
const MONTH_PREFIX = /(?:\p{L}{3,}\.?(?: de)? |\b[01]?\d[./])$/u;
const DATE_LEAD_IN =
  /\b(?:a|the|in|since|from|to|until|early|mid|late|summer|seit|sommer|im|en|depuis|desde|\d{4} and) $/i;
const PLURAL_NOUN = /^(?: (?!with|from)\p{Ll}{4,})? \p{Ll}{2,}[^s\W]s\b/u;

export function findDates(text: string): DateMention[] {
  const matches = [...text.matchAll(YEAR), ...text.matchAll(SHORT_YEAR)];
  return matches.flatMap(({ 0: match, 1: shortYear, index: start }) => {
    const [before, end] = [text.slice(0, start), start + match.length];
    const year = shortYear ? `20${shortYear}` : match;
    const [prefix = ''] = MONTH_PREFIX.exec(before) ?? [];
    const month = prefix && parseMonth(prefix + year);
    if (month) return { start: start - prefix.length, end, month };
    const isCount = !shortYear && PLURAL_NOUN.test(text.slice(end)) && !DATE_LEAD_IN.test(before);
    return isCount ? [] : { start, end, month: parseMonth(year) ?? year };
  });
}
