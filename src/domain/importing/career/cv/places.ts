import { fold } from '../../../../utils/text';
import { clausesOf, trimMarks } from './pieces';
import { CITIES, REGIONS, STATE_CODES } from './placeNames';
import { namesJob, namesOrganisation } from './vocabulary';

export interface Placed {
  /** Empty when the text is only a place. */
  name: string;
  place?: string;
}

const POSTCODE = / (?:\d[\d-]{3,9}|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d])$/;

function bare(text: string): string {
  return text
    .replace(POSTCODE, '')
    .replaceAll('.', '')
    .replace(/^Greater | (?:Bay )?Area$/g, '');
}

const isState = (text: string): boolean => STATE_CODES.has(bare(text));
const isRegion = (text: string): boolean => isState(text) || REGIONS.has(fold(bare(text)));
const isCity = (text: string): boolean => CITIES.has(fold(bare(text)));

export function couldBeTown(text: string): boolean {
  return (
    /^[\p{L}.'’-]+( [\p{L}.'’-]+){0,2}$/u.test(text) && !namesJob(text) && !namesOrganisation(text)
  );
}

/** Pasted text loses the gap in "Contoso   San Diego, CA". */
function cityAtEnd(text: string): string | undefined {
  const words = text.split(' ');
  return [3, 2, 1].map((count) => words.slice(-count).join(' ')).find(isCity);
}

/** Parts "Contoso, Ithaca, NY" into a name and the place that follows it. */
export function splitPlace(text: string): Placed {
  const clauses = clausesOf(text);
  const textAt = (index: number): string => clauses[index]?.text ?? '';
  if (clauses.length === 2 && isCity(textAt(0)) && couldBeTown(textAt(1)))
    return { name: '', place: text };

  let first = clauses.length;
  while (isRegion(textAt(first - 1)) || isCity(textAt(first - 1))) first -= 1;
  if (first === clauses.length) return { name: text };

  let start = clauses[first]?.start ?? 0;
  const before = clauses[first - 1];
  if (before && isRegion(textAt(first)) && !(isCity(textAt(first)) && textAt(first + 1))) {
    const city = cityAtEnd(before.text);
    // In "Analyst, Contoso, UK" the word before the country is no town.
    const followsEmployer = clauses.slice(0, first - 1).some((clause) => !namesJob(clause.text));
    if (city && !/\b(of|at)$/.test(before.text.slice(0, -city.length).trim()))
      start = before.start + before.text.length - city.length;
    else if (couldBeTown(before.text) && (followsEmployer || isState(textAt(first))))
      start = before.start;
  }
  if (before?.start === start && isCity(textAt(first - 2))) start = clauses[first - 2]?.start ?? 0;
  // A campus is part of the name, as in "University of California, Berkeley".
  if (
    /^university of/i.test(before?.text ?? '') &&
    isRegion(textAt(first - 1).slice(14)) &&
    !textAt(first + 1)
  )
    return { name: text };
  return { name: trimMarks(text.slice(0, start)), place: trimMarks(text.slice(start)) };
}

export function isPlace(text: string): boolean {
  return splitPlace(text).name === '';
}

/** Splits "Contoso Labs Bangalore IN" before the city, where a region follows without a comma. */
export function splitUnpunctuatedPlace(text: string): string[] {
  const [, head = '', region = ''] = /^([^,]+) (\p{L}+)$/u.exec(text) ?? [];
  const city = isRegion(region) ? cityAtEnd(head) : undefined;
  return city ? [trimMarks(head.slice(0, -city.length)), `${city}, ${region}`] : [text];
}
