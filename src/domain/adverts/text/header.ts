import { isPlace } from '../../importing/career/cv/places';
import { namesOrganisation } from '../../importing/career/cv/vocabulary';
import { namesRequirements } from '../../postings/headings';
import { toPlainWords } from '../../postings/plainWords';
import { PAGE_CONTROL } from '../../postings/vocabulary/pageParts';
import { countWords, SCORES } from '../candidates';
import {
  containsPlace,
  createHeaderCandidates,
  mergeHeaderCandidates,
  parseFactLine,
  parseHeadline,
  type HeaderCandidates,
} from './headline';
import { isLabelLine } from './labels';
import {
  couldBePlace,
  countLowercaseWords,
  isHeaderPhrase,
  isNamePhrase,
  isSectionHeading,
} from './phrases';

/** A copied page has its navigation above the title. */
const MAX_HEADER_LINE_COUNT = 40;
const MAX_PARAGRAPH_COUNT_ABOVE_TITLE = 2;
const MIN_PARAGRAPH_WORD_COUNT = 20;
const MAX_TOP_LINE_INDEX = 2;
const FACT_LINE_COUNT = 4;

const LINK_LINE = /^(?:\w+: )?https?:\S+$/;
/** Job boards put `4.2`, `83%` or `127 reviews` between the employer and the place. */
const RATING_LINE = /^[\d.,% ]+(?:out of 5 stars|[a-z]+|Bewertungen)?$/;

/** A title that the vocabulary lacks is known by its position: above a name or a label. */
function parseUnknownTitle(lines: readonly string[]): HeaderCandidates | undefined {
  const [first = '', second = '', ...rest] = lines;
  if (!isHeaderPhrase(first) || namesOrganisation(first) || isPlace(first)) return undefined;
  const hasFacts = [second, ...rest.slice(0, 2)].some(isFactLine);
  const isAboveName = isNamePhrase(second) && (hasFacts || namesOrganisation(second));
  const isListing = isAboveName && rest.slice(0, 1).some(isPlace);
  const score = isAboveName ? SCORES.likely : SCORES.possible;
  return {
    ...(isListing ? parseFactLine(second, SCORES.heading) : createHeaderCandidates()),
    title: [{ text: first, score: isListing ? SCORES.heading : score }],
  };
}

/** A job board's heading, with title, employer and place on a line each, is as clear as labels are. */
function parseListingHeader(
  lines: readonly string[],
  titleIndex: number,
): HeaderCandidates | undefined {
  const [title = '', name = '', place = '', next = ''] = lines.slice(titleIndex);
  const { employer } = parseFactLine(name, SCORES.labelled);
  // Further down, three capitalised lines are more often a menu.
  const hasPlace =
    [name, place, next].some(containsPlace) || (titleIndex <= 1 && couldBePlace(place));
  const headline = parseHeadline(title, SCORES.labelled);
  if (!headline || headline.employer.some(({ score }) => score >= SCORES.strong)) return undefined;
  return hasPlace && employer.length > 0
    ? { title: headline.title, employer, location: [] }
    : undefined;
}

function isParagraph(line: string): boolean {
  return countWords(line) >= MIN_PARAGRAPH_WORD_COUNT;
}

/** Returns the top lines of an advert, up to its third paragraph or its requirements. */
function selectHeaderLines(allLines: readonly string[]): string[] {
  const lines = allLines
    .slice(0, MAX_HEADER_LINE_COUNT)
    .filter((line) => !LINK_LINE.test(line) && !RATING_LINE.test(line));
  const lastParagraph = lines.filter(isParagraph)[MAX_PARAGRAPH_COUNT_ABOVE_TITLE];
  const end = lines.findIndex((line) => line === lastParagraph || namesRequirements(line));
  return end === -1 ? lines : lines.slice(0, end + 1);
}

/** Away from the top, a line that names a job is a title only if facts about the job follow it. */
function scoreTitleLine(lines: readonly string[], index: number): number {
  if (index === 0) return SCORES.heading;
  const isProminent = !lines.slice(0, index).some(isParagraph)
    ? index <= MAX_TOP_LINE_INDEX ||
      lines.slice(index + 1, index + FACT_LINE_COUNT).some(isFactLine)
    : /^Location:/i.test(lines[index + 1] ?? '');
  return isProminent ? SCORES.strong : SCORES.possible;
}

/** Finds the line with the job title near the top of an advert, and reads the lines around it. */
export function readHeader(allLines: readonly string[]): HeaderCandidates {
  const lines = selectHeaderLines(allLines);
  // Further down, a single word such as `Volunteer` is more often a navigation link.
  const titleIndex = lines.findIndex(
    (line, index) =>
      (index < 2 || countWords(line) > 1 || lines.lastIndexOf(line) > index) &&
      parseHeadline(line, 0),
  );
  const isAtTop = titleIndex !== -1 && !lines.slice(0, titleIndex).some(isParagraph);
  const listing = titleIndex !== -1 ? parseListingHeader(lines, titleIndex) : undefined;
  const hasKnownTitle = listing !== undefined || (isAtTop && titleIndex <= MAX_TOP_LINE_INDEX);
  const unknownTitle = hasKnownTitle ? undefined : parseUnknownTitle(lines);
  if (unknownTitle && unknownTitle.title[0]?.score !== SCORES.possible)
    return mergeHeaderCandidates([unknownTitle, ...readNeighbours(lines, 0)]);

  const headline = parseHeadline(lines[titleIndex] ?? '', scoreTitleLine(lines, titleIndex));
  const neighbours = isAtTop ? readNeighbours(lines, titleIndex) : [];
  return mergeHeaderCandidates(
    [listing, unknownTitle, headline, ...neighbours].filter((source) => source !== undefined),
  );
}

function isFactLine(line: string): boolean {
  return (
    (isLabelLine(line) && !isSectionHeading(line)) ||
    PAGE_CONTROL.test(toPlainWords(line)) ||
    containsPlace(line)
  );
}

function readNeighbours(lines: readonly string[], titleIndex: number): HeaderCandidates[] {
  const nextLines = lines.slice(titleIndex + 1, titleIndex + 1 + FACT_LINE_COUNT);
  const linesBelow = nextLines.filter(
    (_, index) => !nextLines.slice(0, index).some(isSectionHeading),
  );
  const lineAbove = lines[titleIndex - 1] ?? '';
  // Above prose, a line that is not capitalised throughout is more often a slogan or a duty.
  const scoreName = (line: string): number =>
    countLowercaseWords(line) === 0 || nextLines.some(isFactLine) ? SCORES.likely : SCORES.weak;
  return [
    ...linesBelow.map((line, index) =>
      parseFactLine(line, index === 0 ? scoreName(line) : SCORES.weak),
    ),
    parseFactLine(lineAbove, titleIndex === 1 ? scoreName(lineAbove) : SCORES.weak),
  ];
}
