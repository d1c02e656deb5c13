import * as v from 'valibot';
import type { Advert, AdvertField } from '../../types/advert.types';
import { APPLICATION_LIMITS, roleEntries } from '../../types/application.types';
import { findPrioritizedRequirements } from '../postings/findRequirements';
import { proposeFact, type Proposal } from './candidates';
import {
  MIN_DESCRIPTION_LENGTH,
  parsePage,
  parseTextOrPage,
  type AdvertSource,
} from './page/parsePage';
import { readRole } from './role/readRole';
import { selectSourceLines } from './role/sourceLines';
import { findAdvertLinks, findDeadlines, findLocations, findSalaries } from './text/facts';
import { splitFactLines } from './text/labels';

const MAX_SUGGESTION_COUNT = 3;

function proposeFields(
  text: string,
  { metadata }: AdvertSource,
  today: string,
): Record<AdvertField, Proposal> {
  const lines = splitFactLines(text);
  const { title, employer, locations } = readRole([...selectSourceLines(text), ...metadata]);
  return {
    title,
    employer,
    location: proposeFact([...locations, ...findLocations(lines)]),
    salaryNote: proposeFact(findSalaries(lines)),
    deadline: proposeFact(findDeadlines(lines, today)),
    url: proposeFact(findAdvertLinks(lines)),
  };
}

function readSource(source: AdvertSource, today: string): Advert {
  const text = source.postingText.slice(0, APPLICATION_LIMITS.postingText);
  const proposals = proposeFields(text, source, today);
  const advert: Advert = {
    details: {},
    suggestions: {},
    postingText: source.postingText,
    ...findPrioritizedRequirements(text),
  };
  for (const field of Object.keys(proposals) as AdvertField[]) {
    const isValid = (value?: string): boolean => Boolean(value) && v.is(roleEntries[field], value);
    const { value: proposed, suggestions } = proposals[field];
    const value = [source.statedDetails?.[field], proposed].find(isValid);
    if (value) advert.details[field] = value;
    advert.suggestions[field] = suggestions.filter(isValid).slice(0, MAX_SUGGESTION_COUNT);
  }
  return advert;
}

/**
 * Reads an advert given as text or as HTML. A field is left out unless the advert states it clearly.
 * Labels and phrases are read in English, German, French and Spanish; structured data in any language.
 */
export function readAdvert(input: string, today: string): Advert {
  return readSource(parseTextOrPage(input), today);
}

/** A page with more U+FFFD characters than this is not UTF-8. */
const MAX_UNDECODED_CHARACTER_COUNT = 2;

/** Reads a downloaded page. Returns `undefined` for a sign-in form, a bot check or an empty shell. */
export function readAdvertPage(html: string, today: string): Advert | undefined {
  const source = parsePage(html);
  const advert = readSource(source, today);
  const { details, postingText, requirements } = advert;
  if (postingText.split('\ufffd').length - 1 > MAX_UNDECODED_CHARACTER_COUNT) return undefined;
  const hasBody = postingText.length >= MIN_DESCRIPTION_LENGTH;
  const signalCount = [details.title, details.employer, requirements[0]].filter(Boolean).length;
  return source.hasStructuredData || (hasBody && signalCount >= 2) ? advert : undefined;
}
