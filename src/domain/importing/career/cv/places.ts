import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { CITIES, REGIONS, STATE_CODES } from '../words/placeNames';
import { CACHE_SIZE } from '../words/wordTable';
import { getLastClause, splitClauses, trimMarks } from './pieces';
import {
  endsInLegalForm,
  isDepartment,
  isIncompleteName,
  isLegalForm,
  namesJob,
  namesOrganisation,
} from './vocabulary';

interface Placed {
  /** Empty when the text is only a place. */
  name: string;
  place?: string;
}

const POSTCODE = / (?:\d[\d-]{3,9}|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d])$/;

const AREA_WORDS =
  /^(?:Greater|Région de|Großraum|Metropolregion|Gran|Área metropolitana de) | (?:(?:Bay |Metro(?:politan)? )?(?:Area|Region)|Governorate|und Umgebung|et périphérie|y alrededores)$/g;
/** Prefixes and suffixes that few names other than those of towns have. */
const TOWN_AFFIX =
  /^(?:Bad |Sainte?-)|-(?:sur|sous|en|l[eè]s?)-|^\S{2,}(?:b[eu]rg|heim|hausen|dorf|ingen|stadt|bach|felde?|weiler|furt|hofen|[lnw]itz|ville|bury|borough|shire)$/i;
/** A French town with the number of its department. */
const DEPARTMENT_NUMBER = /^ \(\d\d(?:\d{3})?\)/;
const ADMINISTRATIVE_AREA =
  /^(?:\S+-)?(?:Estado|Edo\.?|Provincia(?: de)?) \S+$|^\S+ (?:Province|län)$/;
const TOWN_WITH_POSTCODE = /^(?:\d{4,5} [A-ZÀ-Ý]\D{2,25}|[A-ZÀ-Ý][^\d ]{2,25} \d{5,6})$/;
const STREET_ADDRESS =
  /^\d+\w? .{2,30} (?:st|street|rd|road|ave|avenue|blvd|boulevard|dr|drive|lane|ln|way|hwy|pkwy)\b/i;
/** The last word of a text, with any prefix or suffix that is common in the names of towns. */
const TOWN_AT_END =
  /(?:\b(?:San|Santa|Los|Las|La|El|Fort|Ft|St|Saint|Mt|Mount|Lake|Port|New|North|South|East|West|Grand)\.? )?\p{Lu}[\p{L}'’-]{1,20}(?: (?:City|Beach|Park|Falls|Springs?|Ridge|Heights|Hills?|Grove|Creek|Valley|Rapids|Lake|Bay|Island|Point|Harbor|Station|Town))?$/u;
/** In French and Spanish, "IA" is artificial intelligence. Iowa's code follows a comma. */
const AI_AT_END = /[^,] IA$/;

/** How strongly a segment of a header reads as a place. */
export const PLACE_SCORES = { certain: 6, beforeRegion: 4, likely: 2, possible: 1, none: 0 };

function normalizePlace(text: string): string {
  return text.replace(POSTCODE, '').replaceAll('.', '').replace(AREA_WORDS, '');
}

const isState = (text: string): boolean =>
  STATE_CODES.has(normalizePlace(text)) && !isLegalForm(text);
const isRegion = (text: string): boolean =>
  isState(text) || REGIONS.has(fold(normalizePlace(text)));
const isCity = (text: string): boolean => CITIES.has(fold(normalizePlace(text)));

function couldBeTown(text: string): boolean {
  return (
    /^[\p{L}.'’-]+( [\p{L}.'’-]+){0,2}$/u.test(text) && !namesJob(text) && !namesOrganisation(text)
  );
}

/** Pasted text loses the gap in "Contoso   San Diego, CA". */
function findTrailingCity(text: string): string | undefined {
  const words = text.split(' ');
  return [3, 2, 1].map((count) => words.slice(-count).join(' ')).find(isCity);
}

/** True if a town after `name` is part of it, as in "University of California, Berkeley". */
export function hasCampuses(name: string): boolean {
  const [, region = ''] =
    /^university of (.+)/i.exec(name) ?? /^(.+) state university$/i.exec(name) ?? [];
  return isRegion(region) || /^(?:indian|national) institute of \w+$/i.test(name);
}

/** Parts "Contoso, Ithaca, NY" into a name and the place that follows it. */
export const splitPlace = memoizeByText((text): Placed => {
  const clauses = splitClauses(text);
  const getClauseText = (index: number): string => clauses[index]?.text ?? '';
  if (clauses.length === 2 && isCity(getClauseText(0)) && couldBeTown(getClauseText(1)))
    return { name: '', place: text };

  let first = clauses.length;
  while (isRegion(getClauseText(first - 1)) || isCity(getClauseText(first - 1))) first -= 1;
  if (first === clauses.length) return { name: text };

  let start = clauses[first]?.start ?? 0;
  const before = clauses[first - 1];
  if (before && isRegion(getClauseText(first))) {
    const city = findTrailingCity(before.text);
    // In "Analyst, Contoso, UK" the word before the country is no town.
    const followsEmployer = clauses.slice(0, first - 1).some((clause) => !namesJob(clause.text));
    if (city && !isIncompleteName(before.text.slice(0, -city.length)))
      start = before.start + before.text.length - city.length;
    else if (couldBeTown(before.text) && (followsEmployer || isState(getClauseText(first))))
      start = before.start;
  }
  if (hasCampuses(before?.text ?? '') && isCity(getClauseText(first)) && !getClauseText(first + 1))
    return { name: text };
  return { name: trimMarks(text.slice(0, start)), place: trimMarks(text.slice(start)) };
}, CACHE_SIZE);

export function isPlace(text: string): boolean {
  return splitPlace(text).name === '';
}

/** Returns the offset of a town that ends `text`, given the clause after it, or 0 if there is none. */
export function findTownOffset(text: string, nextClause: string): number {
  const [, head = '', lastWord = ''] = /^(.+) (\p{L}+)$/u.exec(text) ?? [];
  const [name, region] = isRegion(lastWord) ? [head, lastWord] : [text, nextClause];
  if (isRegion(name)) return 0;
  if (!isRegion(region)) return Math.max(0, name.search(/(?<= )(?:Remote|Hybrid|\d{5} \S+)$/));
  // Without a comma, the code of an unknown town's state may be part of a name: "Alder Finch MD".
  const town =
    findTrailingCity(name) ??
    (isState(region) && !isRegion(lastWord) ? TOWN_AT_END.exec(name)?.[0] : undefined);
  if (!town || !couldBeTown(town)) return 0;
  const beforeTown = name.slice(0, -town.length);
  return beforeTown.endsWith(' ') && !isIncompleteName(beforeTown) ? beforeTown.length : 0;
}

/** True for "Otley NY" and "Otley, UK". */
function isTownWithRegion(text: string): boolean {
  const [, town = '', comma, region = ''] = /^([^,]+)(,?) (\S+)$/.exec(normalizePlace(text)) ?? [];
  return couldBeTown(town) && (comma || isCity(town) ? isRegion(region) : isState(region));
}

/** Returns one of `PLACE_SCORES` for `text`, given the text `before` and `after` it in its piece. */
export function scorePlace(text: string, before: string, after: string): number {
  const name = trimMarks(text);
  if (AI_AT_END.test(before + name) || endsInLegalForm(name)) return PLACE_SCORES.none;
  const isTownOfState = !before && isState(after.slice(2)) && TOWN_AT_END.exec(name)?.index === 0;
  if (
    isTownOfState ||
    isPlace(name) ||
    ADMINISTRATIVE_AREA.test(name) ||
    STREET_ADDRESS.test(name) ||
    (before && TOWN_WITH_POSTCODE.test(name))
  )
    return PLACE_SCORES.certain;
  if (isTownWithRegion(name))
    return before && !before.endsWith(' at ') ? PLACE_SCORES.certain : PLACE_SCORES.likely;
  if (!couldBeTown(name) || !/^\p{Lu}/u.test(name)) return PLACE_SCORES.none;

  if (before && (DEPARTMENT_NUMBER.test(after) || TOWN_AFFIX.test(name)) && !namesJob(before))
    return PLACE_SCORES.beforeRegion;
  const followsComma = /, ?$/.test(before);
  if (isPlace(name + after.split(/ [-–—] /, 1).join()))
    return followsComma || after.startsWith(',') ? PLACE_SCORES.certain : PLACE_SCORES.likely;
  if (isDepartment(name)) return PLACE_SCORES.none;
  if (
    / (?:in|à) $/.test(before) &&
    !name.includes(' ') &&
    !namesJob(before.split(/ (?:at|bei|chez) /).at(-1) ?? '')
  )
    return PLACE_SCORES.likely;
  const precedesRegion = after.startsWith(',') && isRegion(splitClauses(after)[0]?.text ?? '');
  const previousClause = followsComma ? getLastClause(before) : '';
  // The name in "Contoso, India" is an employer if the job has no other.
  if (precedesRegion)
    return !followsComma || namesJob(previousClause) || name.includes(' ')
      ? PLACE_SCORES.likely
      : PLACE_SCORES.beforeRegion;
  const [, middleClause] = / [-–—/] (.+) [-–—/] $/.exec(before) ?? [];
  if (middleClause && !after && !namesJob(middleClause)) return PLACE_SCORES.possible;
  if (!followsComma || namesJob(previousClause)) return PLACE_SCORES.none;
  if (/^L(?:es?|a|os|as) /.test(name) || (namesOrganisation(previousClause) && !name.includes(' ')))
    return PLACE_SCORES.likely;
  // A dash follows the town in "Contoso, Otley - Cook".
  return /^ ?[-–—]/.test(after) ? PLACE_SCORES.likely : PLACE_SCORES.possible;
}
