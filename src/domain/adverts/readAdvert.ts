import { parseDocument } from 'htmlparser2';
import * as v from 'valibot';
import type { Advert, AdvertDetails, AdvertField } from '../../types/advert.types';
import { APPLICATION_LIMITS, roleEntries } from '../../types/application.types';
import { truncateText } from '../../utils/text';
import { findPrioritizedRequirements } from '../postings/findRequirements';
import {
  rankCandidates,
  SCORES,
  selectCandidate,
  type Candidate,
  type SelectionRules,
} from './candidates';
import { getNameKey } from './mentions/employerMentions';
import { findEmployerCandidates } from './mentions/employerScores';
import { findTitleCandidates, getTitleKey } from './mentions/titleScores';
import { parseProse } from './mentions/tokens';
import { readJobPosting } from './page/jobPosting';
import { extractMainText } from './page/mainText';
import { findMetadataCandidates, readMetadata } from './page/metadata';
import { findSchemaItems } from './page/structuredData';
import { ownsSite, readSite, type Site } from './site';
import { findAdvertLinks, findDeadlines, findLocations, findSalaries } from './text/facts';
import { readHeader } from './text/header';
import { mergeHeaderCandidates, type HeaderCandidates } from './text/headline';
import { findLabelledEmployer, findLabelledTitle } from './text/labelledRole';
import { splitAdvertLines } from './text/labels';

const MAX_SUGGESTION_COUNT = 3;
// An advert may state several places or salaries, but it has only one title and one employer.
const ROLE_RULES: SelectionRules = {
  certainScore: SCORES.heading,
  maxRivalShare: 0.9,
  minSuggestionScore: SCORES.possible,
};
const FACT_RULES: SelectionRules = {
  certainScore: SCORES.strong,
  maxRivalShare: 0.75,
  minSuggestionScore: 0,
};
/** A shorter description in structured data is a teaser, and the advert is in the page's text. */
const MIN_DESCRIPTION_LENGTH = 300;
/** An advert may quote a tag, but only markup starts with one. */
const HTML_START = /^\s*<(?:!doctype|!--|\?xml|[a-z][a-z\d]*(?:\s[^<>]*)?>)/i;

interface AdvertSource {
  postingText: string;
  /** Values that the page states as data. They take precedence over what its text says. */
  statedDetails?: AdvertDetails;
  metadataCandidates?: HeaderCandidates;
  site?: Site;
  hasStructuredData?: boolean;
}

function parsePage(html: string): AdvertSource {
  const document = parseDocument(html);
  const metadata = readMetadata(document);
  const headings = [...metadata.titles, ...metadata.headings].join(' ');
  const posting = readJobPosting(findSchemaItems(document), headings);
  const description = posting?.description ?? '';
  const mainText = description.length < MIN_DESCRIPTION_LENGTH ? extractMainText(document) : '';
  const text = mainText.length > description.length ? mainText : description;
  return {
    postingText: truncateText(text, APPLICATION_LIMITS.postingText - 1),
    statedDetails: { ...posting?.details, url: metadata.url },
    metadataCandidates: findMetadataCandidates(metadata),
    site: metadata.site,
    hasStructuredData: posting !== undefined,
  };
}

function findCandidates(
  text: string,
  { metadataCandidates, site = readSite(text) }: AdvertSource,
  today: string,
): Record<AdvertField, Candidate[]> {
  const lines = splitAdvertLines(text);
  const prose = parseProse(text);
  const proseNames = findEmployerCandidates(prose, text, site);
  const textHeader = readHeader(lines, proseNames, metadataCandidates?.title[0]?.text);
  const header = mergeHeaderCandidates([metadataCandidates ?? [], textHeader].flat());
  const employers = rankCandidates(
    [...header.employer, ...findLabelledEmployer(lines), ...proseNames],
    getNameKey,
  );
  const isJobBoardName = ({ text: name, score }: Candidate): boolean =>
    site.isJobBoard && ownsSite(name, site) && score < SCORES.labelled;
  return {
    title: rankCandidates(
      [...header.title, ...findLabelledTitle(lines), ...findTitleCandidates(prose)],
      getTitleKey,
    ),
    employer: employers.filter((employer) => !isJobBoardName(employer)),
    location: rankCandidates([...header.location, ...findLocations(lines)]),
    salaryNote: rankCandidates(findSalaries(lines)),
    deadline: findDeadlines(lines, today),
    url: findAdvertLinks(lines),
  };
}

function readSource(source: AdvertSource, today: string): Advert {
  const text = source.postingText.slice(0, APPLICATION_LIMITS.postingText);
  const candidates = findCandidates(text, source, today);
  const advert: Advert = {
    details: {},
    suggestions: {},
    postingText: source.postingText,
    ...findPrioritizedRequirements(text),
  };
  for (const field of Object.keys(candidates) as AdvertField[]) {
    const isValid = (value: string): boolean => v.is(roleEntries[field], value);
    const ranked = candidates[field].filter((candidate) => isValid(candidate.text));
    const stated = source.statedDetails?.[field];
    const rules = field === 'title' || field === 'employer' ? ROLE_RULES : FACT_RULES;
    const value = stated && isValid(stated) ? stated : selectCandidate(ranked, rules);
    if (value) advert.details[field] = value;
    advert.suggestions[field] = ranked
      .filter(({ score }) => score >= rules.minSuggestionScore)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map((candidate) => candidate.text);
  }
  return advert;
}

/**
 * Reads an advert given as text or as HTML. A field is left out unless the advert states it clearly.
 * Labels and phrases are read in English, German, French and Spanish; structured data in any language.
 */
export function readAdvert(input: string, today: string): Advert {
  return readSource(HTML_START.test(input) ? parsePage(input) : { postingText: input }, today);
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
