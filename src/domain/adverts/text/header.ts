import { isPlace } from '../../importing/career/cv/places';
import { namesOrganisation } from '../../importing/career/cv/vocabulary';
import { countWords, SCORES, trimPunctuation, type Candidate } from '../candidates';
import { isLabelLine } from './labels';
import {
  isHeaderPhrase,
  isNamePhrase,
  isSectionHeading,
  isTitlePhrase,
  statesEmploymentTerms,
} from './phrases';

export type HeaderCandidates = Record<'title' | 'employer' | 'location', Candidate[]>;

/** A copied page has its navigation above the title. */
const MAX_HEADER_LINE_COUNT = 40;
const MAX_PARAGRAPH_COUNT_ABOVE_TITLE = 2;
const MIN_PARAGRAPH_WORD_COUNT = 20;
const FACT_LINE_COUNT = 4;

export const SEGMENT_SEPARATOR = / [|·•–—-] /;
const TITLE_AT_EMPLOYER = /^(.+) (?:at|@|bei|chez) (.+)$/;
const TITLE_IN_EMPLOYER = /^(.+) (?:en|with|for) (\p{Lu}.+)$|^([^,]+), (\p{Lu}.+)$/u;
const EMPLOYER_HIRING_TITLE =
  /^(.+?) (?:(?:is )?hiring|sucht|recrute|busca):?(?: an?| eine?n?| une?| una)? (.+?)(?: in (\p{Lu}.+))?$/u;
const SHARED_MESSAGE = /\b(?:job|role|vacancy) at ([^:]+): (.+)$/;
/** `Baker job with Hollin Loaf`, `Baker Job in Leeds`, `Baker Job Details`. */
const TITLE_THEN_JOB =
  /^(.+?) [Jj]ob(?: Details)?(?: in ([^|]+?))?(?: (?:with|at) (.+?))?( [|–-] .+)?$/;
const TITLE_PREFIX =
  /^(?:job application for|(?:we(?:['’]re| are) |now )?hiring|wanted|wir suchen|se busca)\b[:! –-]+(?:an? )?/i;

export function createHeaderCandidates(): HeaderCandidates {
  return { title: [], employer: [], location: [] };
}

export function mergeHeaderCandidates(sources: readonly HeaderCandidates[]): HeaderCandidates {
  return {
    title: sources.flatMap(({ title }) => title),
    employer: sources.flatMap(({ employer }) => employer),
    location: sources.flatMap(({ location }) => location),
  };
}

/** Reads a line such as `Acme · Leeds, UK (Hybrid)`. Only its first name gets `employerScore`. */
export function parseFactLine(line: string, employerScore: number): HeaderCandidates {
  const segments = line.split(SEGMENT_SEPARATOR).map(trimPunctuation);
  const isLocation = (text: string): boolean => isPlace(text.replace(/ \(.*\)$/, ''));
  return {
    title: [],
    employer: segments
      .filter((text) => isNamePhrase(text) && !isLocation(text))
      .map((text, index) => ({
        text,
        score: (index === 0 ? employerScore : SCORES.weak) + (namesOrganisation(text) ? 2 : 0),
      })),
    location: segments
      .filter((text) => text !== '' && isLocation(text))
      .map((text) => ({
        text,
        score: statesEmploymentTerms(text) ? SCORES.likely : SCORES.strong,
      })),
  };
}

interface Headline {
  title: string;
  /** The rest of the line. */
  facts: string;
  employerScore: number;
}

function splitHeadline(line: string): Headline[] {
  const [, sharedEmployer, sharedTitle = ''] = SHARED_MESSAGE.exec(line) ?? [];
  const [firstSegment = ''] = line.split(' | ');
  const [, hirer, hiredTitle = '', place = ''] = EMPLOYER_HIRING_TITLE.exec(firstSegment) ?? [];
  const [, titleBeforeAt = '', afterAt = ''] = TITLE_AT_EMPLOYER.exec(line) ?? [];
  const [titleBeforeIn = '', afterIn = ''] =
    TITLE_IN_EMPLOYER.exec(line)?.slice(1).filter(Boolean) ?? [];
  const [, titleBeforeJob = '', jobPlace = '', jobEmployer = '', jobRest = ''] =
    TITLE_THEN_JOB.exec(line) ?? [];
  const segments = line.split(SEGMENT_SEPARATOR);
  const startsWithName = (facts: string): boolean =>
    isNamePhrase(facts.split(SEGMENT_SEPARATOR)[0] ?? '');
  return [
    { title: sharedTitle, facts: sharedEmployer ?? '', employerScore: SCORES.strong },
    { title: hiredTitle, facts: `${hirer} | ${place}`, employerScore: SCORES.strong },
    {
      title: titleBeforeJob,
      facts: `${jobEmployer}${jobRest} | ${isPlace(jobPlace) ? jobPlace : ''}`,
      employerScore: jobEmployer ? SCORES.strong : SCORES.possible,
    },
    ...(startsWithName(afterAt)
      ? [{ title: titleBeforeAt, facts: afterAt, employerScore: SCORES.strong }]
      : []),
    ...(startsWithName(afterIn) && namesOrganisation(afterIn.split(' ').at(-1) ?? '')
      ? [{ title: titleBeforeIn, facts: afterIn, employerScore: SCORES.possible }]
      : []),
    ...segments.map((title) => ({
      title,
      facts: segments.filter((segment) => segment !== title).join(' | '),
      employerScore: SCORES.possible,
    })),
  ];
}

/** Removes the pay that some adverts append to their title. */
export function trimTitle(title: string): string {
  return trimPunctuation(title.replace(/ (?:\([^()]*|[Uu]p to )?\p{Sc}\d.*/u, ''));
}

/** Reads a line that holds the job title, and perhaps the employer and location beside it. */
export function parseHeadline(line: string, titleScore: number): HeaderCandidates | undefined {
  const headline = splitHeadline(line.replace(/ ?https?:\/\/\S+/, '').replace(TITLE_PREFIX, ''))
    .map((parts) => ({ ...parts, title: trimTitle(parts.title) }))
    .find(({ title }) => isTitlePhrase(title));
  return (
    headline && {
      ...parseFactLine(headline.facts, headline.employerScore),
      title: [{ text: headline.title, score: titleScore }],
    }
  );
}

/** A title that the vocabulary lacks is known by its position: above a name or a label. */
function parseUnknownTitle(lines: readonly string[]): HeaderCandidates | undefined {
  const [first = '', second = '', ...rest] = lines;
  if (!isHeaderPhrase(first) || namesOrganisation(first) || isPlace(first)) return undefined;
  const hasFacts = [second, ...rest.slice(0, 2)].some((line) => isLabelLine(line) || isPlace(line));
  const isAboveName = isNamePhrase(second) && (hasFacts || namesOrganisation(second));
  const score = isAboveName ? SCORES.likely : SCORES.possible;
  return { ...createHeaderCandidates(), title: [{ text: first, score }] };
}

/** A job board's heading, with title, employer and place on a line each, is as clear as labels are. */
function parseListingHeader([title = '', name = '', ...rest]: readonly string[]):
  HeaderCandidates | undefined {
  const { employer } = parseFactLine(name, SCORES.labelled);
  const hasPlace = [name, ...rest.slice(0, 2)].some(
    (line) => parseFactLine(line, 0).location.length > 0,
  );
  const headline = parseHeadline(title, SCORES.labelled);
  if (!headline || headline.employer.some(({ score }) => score >= SCORES.strong)) return undefined;
  return hasPlace && employer.length > 0
    ? { title: headline.title, employer, location: [] }
    : undefined;
}

function countParagraphs(lines: readonly string[]): number {
  return lines.filter((line) => countWords(line) >= MIN_PARAGRAPH_WORD_COUNT).length;
}

/** Finds the line with the job title near the top of an advert, and reads the lines around it. */
export function readHeader(allLines: readonly string[]): HeaderCandidates {
  const lines = allLines
    .slice(0, MAX_HEADER_LINE_COUNT)
    .filter((line) => !/^(?:\p{L}+: )?https?:\S+$/u.test(line));
  // Further down, a single word such as `Volunteer` is more often a navigation link.
  const foundIndex = lines.findIndex(
    (line, index) =>
      (index < 2 || countWords(line) > 1 || lines.lastIndexOf(line) > index) &&
      parseHeadline(line, 0),
  );
  const paragraphCount = countParagraphs(lines.slice(0, foundIndex));
  const isAtTop = foundIndex !== -1 && paragraphCount === 0;
  const unknownTitle = isAtTop && foundIndex <= 2 ? undefined : parseUnknownTitle(lines);
  const isKnown = foundIndex !== -1 && paragraphCount <= MAX_PARAGRAPH_COUNT_ABOVE_TITLE;

  const sources = [parseListingHeader(lines) ?? []].flat();
  if (unknownTitle) sources.push(unknownTitle);
  if (unknownTitle?.title[0]?.score === SCORES.likely) {
    sources.push(...readNeighbours(lines, 0));
  } else if (isKnown) {
    const score =
      isAtTop || /^Location:/i.test(lines[foundIndex + 1] ?? '') ? SCORES.strong : SCORES.possible;
    sources.push(parseHeadline(lines[foundIndex] ?? '', score) ?? createHeaderCandidates());
    if (isAtTop) sources.push(...readNeighbours(lines, foundIndex));
  }
  return mergeHeaderCandidates(sources);
}

function readNeighbours(lines: readonly string[], titleIndex: number): HeaderCandidates[] {
  const nextLines = lines.slice(titleIndex + 1, titleIndex + 1 + FACT_LINE_COUNT);
  const linesBelow = nextLines.filter(
    (_, index) => !nextLines.slice(0, index).some(isSectionHeading),
  );
  const lineAbove = lines[titleIndex - 1] ?? '';
  return [
    ...linesBelow.map((line, index) =>
      parseFactLine(line, index === 0 ? SCORES.likely : SCORES.weak),
    ),
    parseFactLine(lineAbove, titleIndex === 1 ? SCORES.likely : SCORES.weak),
  ];
}
