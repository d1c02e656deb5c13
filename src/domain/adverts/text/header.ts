// Finds an advert's title line, which a copied page has below its menus, and reads the lines around it.
import { memoizeByText } from '@/utils/memoize';
import { isPlace } from '../../importing/career/cv/places';
import { namesOrganisation } from '../../importing/career/cv/vocabulary';
import { readWording } from '../../postings/wording';
import { CACHE_SIZE, compareScores, countWords, SCORES, type Candidate } from '../candidates';
import { listTrueKeys, sumWeights } from '../mentions/cues';
import { getNameKey } from '../mentions/employerMentions';
import { UNIT_NAME } from '../vocabulary/employers';
import {
  containsPlace,
  mergeHeaderCandidates,
  parseFactLine,
  parseHeadline,
  SEGMENT_SEPARATOR,
  type HeaderCandidates,
} from './headline';
import { isKnownLabel, isLabelLine } from './labels';
import {
  couldBePlace,
  countLowercaseWords,
  endsInLegalForm,
  isHeaderPhrase,
  isInterfaceText,
  isNamePhrase,
  isSectionHeading,
  statesEmploymentTerms,
} from './phrases';

const MAX_HEADER_LINE_COUNT = 150;
const MAX_PARAGRAPH_COUNT = 4;
const MIN_PARAGRAPH_WORD_COUNT = 20;
const MAX_TOP_LINE_INDEX = 2;
const FACT_LINE_COUNT = 4;
/** Below menus, a name beside the title may be a department, so the advert's sentences can outweigh it. */
const LISTED_NAME_SCORE = 6;
const CONFIRMED_NAME_SCORE = 12;

/** What each signal adds to a line's score as the title, on the scale of `SCORES`. */
const TITLE_LINE_WEIGHTS = {
  isPageTitle: 40,
  isFirst: 16,
  isNearTop: 5,
  hasSeveralWords: 3,
  isRepeated: 6,
  precedesFact: 9,
  precedesApplyButton: 6,
  followsParagraph: -8,
  followsRequirements: -8,
  isLabelled: -12,
};

/** A link, or the `4.2`, `83%` or `127 reviews` that job boards put beside the employer. */
const IGNORED_LINE = /^(?:\w+: )?https?:\S+$|^[\d.,% ]+(?:out of 5 stars|[a-z]+|Bewertungen)?$/;
const DATE = /\d[/.]20\d\d/;
const APPLY_BUTTON = /^(?:\S+ )?(?:apply|bewerben|postuler?|inscrib|solicitar)/i;

/** A consent banner above the title does not count. */
function isParagraph(line: string): boolean {
  return countWords(line) >= MIN_PARAGRAPH_WORD_COUNT && !/cookie/i.test(line);
}

const classifyLine = memoizeByText((line) => {
  if (isParagraph(line)) return 'paragraph';
  if (APPLY_BUTTON.test(line)) return 'applyButton';
  if (readWording(line).requirementHeadingProbability > 0.9) return 'requirements';
  if (isSectionHeading(line)) return 'section';
  const isTerm = statesEmploymentTerms(line) && (countWords(line) <= 2 || /\d/.test(line));
  return isTerm ||
    DATE.test(line) ||
    isLabelLine(line) ||
    containsPlace(line.replaceAll(', ', ' | '))
    ? 'fact'
    : 'other';
}, CACHE_SIZE);

const findLineTitle = memoizeByText(
  (line) => parseHeadline(line, 0)?.title[0]?.text ?? '',
  CACHE_SIZE,
);

function selectHeaderLines(allLines: readonly string[]): string[] {
  const lines = allLines.slice(0, MAX_HEADER_LINE_COUNT).filter((line) => !IGNORED_LINE.test(line));
  const lastLine = lines.filter(isParagraph)[MAX_PARAGRAPH_COUNT];
  return lastLine ? lines.slice(0, lines.lastIndexOf(lastLine) + 1) : lines;
}

/** A title that the vocabulary lacks is known by its position: first, and above a name. */
function scoreUnknownTitle([first = '', second = '', ...rest]: readonly string[]): number {
  if (!isHeaderPhrase(first) || namesOrganisation(first) || classifyLine(first) === 'fact')
    return 0;
  const isRepeated = [second, ...rest].some((line) => line.includes(` ${first} `));
  const unconfirmedScore = isRepeated ? SCORES.possible : SCORES.weak;
  if (!isNamePhrase(second)) return unconfirmedScore;
  if (rest.slice(0, 1).some(isPlace)) return SCORES.heading;
  const hasFacts = [second, ...rest.slice(0, 2)].map(classifyLine).includes('fact');
  return hasFacts || namesOrganisation(second) ? SCORES.likely : unconfirmedScore;
}

function scoreTitleLine(lines: readonly string[], index: number, pageTitle?: string): number {
  const isPageTitle = lines[index] === pageTitle;
  const title = isPageTitle ? pageTitle : findLineTitle(lines[index] ?? '');
  if (!title) return index === 0 && !pageTitle ? scoreUnknownTitle(lines) : 0;
  const above = lines.slice(0, index).map(classifyLine);
  const below = lines.slice(index + 1, index + 1 + 2 * FACT_LINE_COUNT).map(classifyLine);
  const signals = listTrueKeys({
    isPageTitle,
    isFirst: index === 0,
    // A single word such as `Volunteer` is more often a menu item.
    isNearTop: index <= Math.min(countWords(title), MAX_TOP_LINE_INDEX),
    hasSeveralWords: title.includes(' '),
    isRepeated: title.includes(' ') && lines.filter((line) => line.includes(title)).length > 1,
    precedesFact: below.slice(0, FACT_LINE_COUNT).includes('fact'),
    precedesApplyButton: below.includes('applyButton'),
    followsParagraph: above.includes('paragraph'),
    isLabelled:
      title.includes(':') || (above.at(-1) === 'fact' && isKnownLabel(lines[index - 1] ?? '')),
    followsRequirements: above.includes('requirements'),
  });
  return sumWeights(signals, TITLE_LINE_WEIGHTS);
}

/** A job board's heading, with title, employer and place on a line each, is as clear as labels are. */
function scoreNameBelow([name = '', place = '', next = '']: string[], isAtTop: boolean): number {
  if (!isNamePhrase(name.split(SEGMENT_SEPARATOR)[0] ?? '') || UNIT_NAME.test(name.toLowerCase()))
    return SCORES.weak;
  if ([name, place, next].some(containsPlace) || (isAtTop && couldBePlace(place)))
    return isAtTop || endsInLegalForm(name) ? SCORES.labelled : LISTED_NAME_SCORE;
  // Without a place, a list or a line in lower case is more often keywords, a slogan or a duty.
  return countLowercaseWords(name) === 0 && !SEGMENT_SEPARATOR.test(name)
    ? SCORES.likely
    : SCORES.weak;
}

function readNeighbours(
  lines: readonly string[],
  titleIndex: number,
  repeatedNames: readonly Candidate[],
  isAtTop: boolean,
): HeaderCandidates[] {
  const below = lines
    .slice(titleIndex + 1, titleIndex + 1 + FACT_LINE_COUNT)
    .filter((_, index, nextLines) => !nextLines.slice(0, index).some(isSectionHeading));
  const above =
    lines
      .slice(Math.max(titleIndex - FACT_LINE_COUNT, 0), titleIndex)
      .findLast((line) => !isInterfaceText(line)) ?? '';
  const [nextLine = ''] = below;
  // A copied page may have the employer and a place such as `Leeds, UK` on one line.
  const isNeighbour = (name: string): boolean =>
    [above, nextLine].some((line) => getNameKey(line) === getNameKey(name)) ||
    (nextLine.startsWith(`${name} `) && nextLine.includes(','));
  const confirmedNames = repeatedNames
    .filter(({ text }) => isNeighbour(text))
    .map(({ text }) => ({ text, score: CONFIRMED_NAME_SCORE }));
  return [
    ...below.map((line, index) =>
      parseFactLine(line, index === 0 ? scoreNameBelow(below, isAtTop) : SCORES.weak),
    ),
    parseFactLine(above, titleIndex === 1 ? scoreNameBelow([above], false) : SCORES.possible),
    { title: [], employer: confirmedNames, location: [] },
  ];
}

/** `proseNames` are the employers that the advert's sentences suggest. */
export function readHeader(
  allLines: readonly string[],
  proseNames: readonly Candidate[],
  pageTitle?: string,
): HeaderCandidates {
  const lines = selectHeaderLines(allLines);
  const [best] = lines
    .map((text, index) => ({ text, index, score: scoreTitleLine(lines, index, pageTitle) }))
    .filter(({ score }) => score > 0)
    .sort(compareScores);
  if (!best) return mergeHeaderCandidates([]);
  const { text, index, score } = best;
  const repeatedNames = proseNames.filter(
    (name) =>
      name.score >= SCORES.possible &&
      allLines.filter((line) => line.includes(name.text)).length > 1,
  );
  return mergeHeaderCandidates([
    parseHeadline(text, score) ?? {
      title: [{ text, score }],
      employer: [],
      location: [],
    },
    ...(score >= SCORES.likely
      ? readNeighbours(lines, index, repeatedNames, index <= 1 && !pageTitle)
      : []),
  ]);
}
