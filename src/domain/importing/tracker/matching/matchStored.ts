import { groupItems } from '@/utils/arrays';
import { daysBetween } from '@/utils/days';
import { isWithinOneEdit } from '../statuses/misspellings';
import { compareKnown, isSameOpening, type Opening } from './openings';
import { getContentHash, getIdentityHash } from './rowIds';

/** `unchanged` and `changed` rows were imported before; a `similar` one only looks the same. */
export type MatchKind = 'unchanged' | 'changed' | 'similar';

interface MatchRule {
  kind: MatchKind;
  getKey: (opening: Opening) => string | undefined;
  accepts?: (row: Opening, stored: Opening) => boolean;
}

const MAX_DATE_CORRECTION_DAYS = 14;
/** Shorter names, such as BP and BT, are often one letter apart. */
const MIN_MISSPELT_NAME_LENGTH = 6;
/** A link without one may be a page that lists several roles. */
const POSTING_NUMBER = /\/.*\d{5}/;

/** True if two days differ only in their year, or by a swap of day and month. */
function isMistypedDay(first: string, second: string): boolean {
  const [year, month, day] = first.split('-');
  return second.endsWith(`-${month}-${day}`) || second === `${year}-${day}-${month}`;
}

function mayBeCorrection(row: Opening, stored: Opening): boolean {
  if (!row.appliedDate || !stored.appliedDate || compareKnown(row.link, stored.link) === false)
    return false;
  if (stored.isDateImpossible || isMistypedDay(stored.appliedDate, row.appliedDate)) return true;
  const dayCount = daysBetween(stored.appliedDate, row.appliedDate);
  return Math.abs(dayCount) <= MAX_DATE_CORRECTION_DAYS;
}

/** True for `Northwnd` and `Northwind`, and for `Northwind` and `Northwind Traders`. */
function isRespelling(first: string, second: string): boolean {
  if (first.startsWith(`${second} `) || second.startsWith(`${first} `)) return true;
  return first.length >= MIN_MISSPELT_NAME_LENGTH && isWithinOneEdit(first, second);
}

/** The most certain first, so that the result does not depend on the order of the rows. */
const MATCH_RULES: MatchRule[] = [
  { kind: 'unchanged', getKey: ({ id }) => getContentHash(id) },
  { kind: 'changed', getKey: ({ id }) => getIdentityHash(id) },
  {
    kind: 'similar',
    getKey: ({ role, appliedDate }) => `${role}\n${appliedDate}`,
    accepts: isSameOpening,
  },
  { kind: 'similar', getKey: ({ role }) => role, accepts: isSameOpening },
  { kind: 'similar', getKey: ({ link = '' }) => (POSTING_NUMBER.test(link) ? link : undefined) },
  { kind: 'similar', getKey: ({ role }) => role, accepts: mayBeCorrection },
  {
    kind: 'similar',
    getKey: ({ employer, appliedDate }) => appliedDate && `${employer}\n${appliedDate}`,
    accepts: (row) => row.title === '',
  },
  {
    kind: 'similar',
    getKey: ({ title, appliedDate }) => title && `${title}\n${appliedDate}`,
    accepts: (row, stored) =>
      isRespelling(row.employer, stored.employer) && isSameOpening(row, stored),
  },
];

function groupOpenings(
  openings: Iterable<Opening>,
  { getKey }: MatchRule,
): Map<string | undefined, Opening[]> {
  return groupItems([...openings].filter(getKey), getKey);
}

/** Pairs rows with stored applications, one to one. The result is keyed by row id. */
export function matchStored(
  rows: readonly Opening[],
  stored: readonly Opening[],
): Map<string, { storedId: string; kind: MatchKind }> {
  const matches = new Map<string, { storedId: string; kind: MatchKind }>();
  const unmatched = new Set(stored);
  for (const rule of MATCH_RULES) {
    const groups = groupOpenings(unmatched, rule);
    for (const row of groups.size > 0 ? rows : []) {
      const candidates = matches.has(row.id) ? [] : groups.get(rule.getKey(row));
      const match = candidates?.find(
        (other) => unmatched.has(other) && (rule.accepts?.(row, other) ?? true),
      );
      if (!match) continue;
      matches.set(row.id, { storedId: match.id, kind: rule.kind });
      unmatched.delete(match);
    }
  }
  return matches;
}
