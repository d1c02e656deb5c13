import type { AdvertDetails } from '@/types/advert.types';
import { isDay } from '@/utils/days';
import { parseWrittenDate, isAmbiguousDate } from '../../importing/tracker/writtenDate';
import { isFields } from '../../records/fields';
import { getComparisonKey } from '../candidates';
import { collapseSpaces, convertEscapedHtmlToText } from './elements';
import { isJobPosting, type SchemaItem } from './structuredData';

export interface StructuredPosting {
  details: AdvertDetails;
  description: string;
}

const MAX_LOCATION_COUNT = 3;
const CURRENCY_SYMBOLS = new Map([
  ['GBP', '£'],
  ['EUR', '€'],
  ['USD', '$'],
]);
const PAY_PERIOD = /^(?:hour|day|week|month|year)/i;

/** Properties that hold parts of the advert, with the heading that each gets in the text. */
const SECTION_PROPERTIES = {
  Responsibilities: ['responsibilities'],
  Requirements: ['qualifications', 'experienceRequirements', 'educationRequirements', 'skills'],
};

/** Any schema.org property may hold one value or several. */
function getValues(value: unknown): unknown[] {
  return [value ?? []].flat();
}

function getProperty(value: unknown, name: string): unknown {
  return getValues(value).find(isFields)?.[name];
}

function getTexts(value: unknown): string[] {
  return getValues(value)
    .flatMap((each) => (typeof each === 'string' || typeof each === 'number' ? String(each) : []))
    .map(convertEscapedHtmlToText)
    .filter((text) => !/^(?:|-|n\/a|null|undefined|unavailable)$/i.test(text));
}

/** Returns `value` as one line: the text itself, or the name of the item. */
function getName(value: unknown): string | undefined {
  const [text] = [
    value,
    ...['name', 'legalName', '@value'].map((name) => getProperty(value, name)),
  ].flatMap(getTexts);
  return text && collapseSpaces(text);
}

function formatPlace(place: unknown): string | undefined {
  const address = getProperty(place, 'address') ?? place;
  const [locality, region, country] = ['addressLocality', 'addressRegion', 'addressCountry'].map(
    (name) => getName(getProperty(address, name)),
  );
  const parts = [...new Set([locality, region, country])].filter(Boolean);
  if (locality?.includes(',')) return locality;
  return parts.slice(0, 2).join(', ') || (getName(address) ?? getName(place));
}

function formatLocation(places: readonly unknown[], locationType: unknown): string | undefined {
  const names = [...new Set(places.flatMap((place) => formatPlace(place) ?? []))];
  const location = names.slice(0, MAX_LOCATION_COUNT).join('; ');
  if (getName(locationType) !== 'TELECOMMUTE' || /remote/i.test(location))
    return location || undefined;
  return location ? `${location} (remote)` : 'Remote';
}

function formatSalary(posting: SchemaItem): string | undefined {
  const salary = posting.baseSalary;
  const quantity = getProperty(salary, 'value') ?? salary;
  const getPart = (name: string): string | undefined =>
    getName(getProperty(quantity, name) ?? getProperty(salary, name));
  const range = [getPart('minValue'), getPart('maxValue')].filter((bound) => Number(bound) > 0);
  const value = getPart('value') ?? getTexts(quantity)[0];
  const amounts = [...new Set((range.length > 0 ? range : [value]).map(Number))];
  // A value such as `£30,000 plus car` is already written for people.
  if (amounts.some(Number.isNaN)) return value;
  if (amounts.includes(0)) return undefined;

  const currency = getPart('currency') ?? getName(posting.salaryCurrency);
  const prefix = currency ? (CURRENCY_SYMBOLS.get(currency) ?? `${currency} `) : '';
  const formatAmount = (amount: number): string =>
    prefix +
    amount.toLocaleString('en', { minimumFractionDigits: Number.isInteger(amount) ? 0 : 2 });
  const period = PAY_PERIOD.exec(getPart('unitText') ?? '')?.[0].toLowerCase();
  return amounts.map(formatAmount).join(' – ') + (period ? ` per ${period}` : '');
}

/** Takes the day as the page writes it, without converting its time zone. */
function parseValidThrough(text = ''): string | undefined {
  if (isDay(text.slice(0, 10))) return text.slice(0, 10);
  const date = parseWrittenDate(text);
  const day = date && !isAmbiguousDate(date) && `${date.year}-${date.dayFirst ?? date.monthFirst}`;
  return day && isDay(day) ? day : undefined;
}

function formatDescription(posting: SchemaItem): string {
  const description = getTexts(posting.description).join('\n');
  const sections = Object.entries(SECTION_PROPERTIES).flatMap(([heading, names]) => {
    const texts = names
      .flatMap((name) => getTexts(posting[name]))
      .filter((text) => !description.includes(text));
    return texts.length > 0 ? [heading, ...new Set(texts)].join('\n') : [];
  });
  return [description, ...sections].join('\n\n').trim();
}

function getTitle(posting: SchemaItem): string | undefined {
  return getName(posting.title) ?? getName(posting.name);
}

/** A page may also describe related jobs. Its own is the one that its headings name. */
function selectPosting(postings: readonly SchemaItem[], headings: string): SchemaItem | undefined {
  if (new Set(postings.map(getTitle)).size === 1) return postings[0];
  const headingsKey = getComparisonKey(headings);
  return postings
    .map((posting) => ({ posting, key: getComparisonKey(getTitle(posting) ?? '') }))
    .filter(({ key }) => key !== '' && headingsKey.includes(key))
    .sort((a, b) => b.key.length - a.key.length)[0]?.posting;
}

/** Reads the page's schema.org JobPosting from `items`. `headings` is its title and `h1` text. */
export function readJobPosting(
  items: readonly SchemaItem[],
  headings: string,
): StructuredPosting | undefined {
  const posting = selectPosting(items.filter(isJobPosting), headings);
  if (!posting) return undefined;
  // In a graph, a property may hold only the `@id` of an item that is described elsewhere.
  const resolveReference = (value: unknown): unknown => {
    const id = getProperty(value, '@id');
    const descriptions = id === undefined ? [] : items.filter((item) => item['@id'] === id);
    return isFields(value) ? Object.assign({}, ...descriptions, value) : value;
  };
  return {
    details: {
      title: getTitle(posting),
      employer: getName(getValues(posting.hiringOrganization).map(resolveReference)),
      location: formatLocation(
        getValues(posting.jobLocation).map(resolveReference),
        posting.jobLocationType,
      ),
      salaryNote: formatSalary(posting),
      deadline: parseValidThrough(getName(posting.validThrough)),
    },
    description: formatDescription(posting),
  };
}
