import { parseDocument } from 'htmlparser2';
import type { AdvertDetails } from '@/types/advert.types';
import { APPLICATION_LIMITS } from '@/types/application.types';
import { truncateText } from '@/utils/text';
import type { LineSource, SourceLine } from '../role/role.types';
import { readJobPosting } from './jobPosting';
import { extractMainText } from './mainText';
import { readMetadata } from './metadata';
import { findSchemaItems } from './structuredData';

export interface AdvertSource {
  postingText: string;
  metadata: SourceLine[];
  /** Values that the page states as data. They take precedence over what its text says. */
  statedDetails?: AdvertDetails;
  hasStructuredData?: boolean;
}

/** A shorter description in structured data is a teaser, and the advert is in the page's text. */
export const MIN_DESCRIPTION_LENGTH = 300;
/** An advert may quote a tag, but only markup starts with one. */
const HTML_START = /^\s*<(?:!doctype|!--|\?xml|[a-z][a-z\d]*(?:\s[^<>]*)?>)/i;

export function parsePage(html: string): AdvertSource {
  const document = parseDocument(html);
  const metadata = readMetadata(document);
  const listTexts = (...sources: LineSource[]): string[] =>
    metadata.filter(({ source }) => sources.includes(source)).map(({ text }) => text);
  const headings = listTexts('sharedTitle', 'pageTitle', 'h1').join(' ');
  // Searching the markup is faster than searching its elements.
  const items = /JobPosting/i.test(html) ? findSchemaItems(document) : [];
  const posting = readJobPosting(items, headings);
  const description = posting?.description ?? '';
  const mainText = description.length < MIN_DESCRIPTION_LENGTH ? extractMainText(document) : '';
  const text = mainText.length > description.length ? mainText : description;
  return {
    postingText: truncateText(text, APPLICATION_LIMITS.postingText - 1),
    metadata,
    statedDetails: { ...posting?.details, url: listTexts('url')[0] },
    hasStructuredData: posting !== undefined,
  };
}

export function parseTextOrPage(input: string): AdvertSource {
  return HTML_START.test(input) ? parsePage(input) : { postingText: input, metadata: [] };
}
