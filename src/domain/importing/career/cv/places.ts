import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { CITIES, REGIONS, STATE_CODES } from '../words/placeNames';
import { CACHE_SIZE } from '../words/wordTable';
import { splitClauses, trimMarks } from './pieces';
import { isIncompleteName, isLegalForm, namesJob, namesOrganisation } from './vocabulary';

interface Placed {
  /** Empty when the text is only a place. */
  name: string;
  place?: string;
}

const POSTCODE = / (?:\d[\d-]{3,9}|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d])$/;

const AREA_WORDS =
  /^(?:Greater|Région de|Großraum|Metropolregion|Gran|Área metropolitana de) | (?:(?:Bay |Metro(?:politan)? )?(?:Area|Region)|Governorate|und Umgebung|et périphérie|y alrededores)$/g;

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
function hasCampuses(name: string): boolean {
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
