// Reads one line that holds a job title, an employer or a place, such as a page's title.
import { isPlace } from '../../importing/career/cv/places';
import { namesOrganisation } from '../../importing/career/cv/vocabulary';
import { countWords, SCORES, trimPunctuation, type Candidate } from '../candidates';
import { isNamePhrase, isTitlePhrase, statesEmploymentTerms } from './phrases';

export type HeaderCandidates = Record<'title' | 'employer' | 'location', Candidate[]>;

const MAX_HEADLINE_WORD_COUNT = 30;
const HOST_NAME = /^[a-z.-]+\.(?:com|net|org|de|fr|es|uk)$/;

export const SEGMENT_SEPARATOR = / [|·•>»›–—-] /;
const TITLE_AT_EMPLOYER = /^(.+) (?:at|@|bei|chez) (.+)$/;
const TITLE_IN_EMPLOYER = /^(.+) (?:en|with|for) (\p{Lu}.+)$|^([^,]+), (\p{Lu}.+)$/u;
const EMPLOYER_HIRING_TITLE =
  /^(.+?) (?:(?:is )?hiring|sucht|recrute|busca):?(?: an?| eine?n?| une?| una)? (.+?)(?: in (\p{Lu}.+))?$/u;
const SHARED_MESSAGE = /\b(?:job|role|vacancy) at ([^:]+): (.+)$/;
/** `Baker job with Hollin Loaf`, `Baker Job in Leeds`, `Baker Job Details`. */
const TITLE_THEN_JOB =
  /^(.+?) [Jj]obs?(?: Details)?(?: in ([^|]+?))?(?: (?:with|at|posted by) (.+?))?( [|–-] .+)?$/;
const TITLE_PREFIX =
  /^(?:job application for|(?:we(?:['’]re| are) |now )?hiring|wanted|wir suchen|se busca)\b[:! –-]+(?:an? )?/i;
const TITLE_SUFFIX =
  / (?:\([^()]*|up to )?[$£€]\d.*| (?:urgently )?(?:wanted|needed)\b.*|- job post$/i;

export function mergeHeaderCandidates(sources: readonly HeaderCandidates[]): HeaderCandidates {
  return {
    title: sources.flatMap(({ title }) => title),
    employer: sources.flatMap(({ employer }) => employer),
    location: sources.flatMap(({ location }) => location),
  };
}

function isLocation(text: string): boolean {
  return text !== '' && isPlace(text.replace(/ \(.*\)$/, ''));
}

/** Reads a line such as `Acme · Leeds, UK (Hybrid)`. Only its first name gets `employerScore`. */
export function parseFactLine(line: string, employerScore: number): HeaderCandidates {
  const segments = line.split(SEGMENT_SEPARATOR).map(trimPunctuation);
  return {
    title: [],
    employer: segments
      .filter((text) => isNamePhrase(text) && !isLocation(text) && !HOST_NAME.test(text))
      .map((text, index) => ({
        text,
        score: (index === 0 ? employerScore : SCORES.weak) + (namesOrganisation(text) ? 2 : 0),
      })),
    location: segments.filter(isLocation).map((text) => ({
      text,
      score: statesEmploymentTerms(text) ? SCORES.likely : SCORES.strong,
    })),
  };
}

export function containsPlace(line: string): boolean {
  return line.split(SEGMENT_SEPARATOR).map(trimPunctuation).some(isLocation);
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
    { title: sharedTitle, facts: sharedEmployer ?? '', employerScore: SCORES.heading },
    { title: hiredTitle, facts: `${hirer} | ${place}`, employerScore: SCORES.heading },
    {
      title: titleBeforeJob,
      facts: `${jobEmployer}${jobRest} | ${isPlace(jobPlace) ? jobPlace : ''}`,
      employerScore: jobEmployer ? SCORES.heading : SCORES.possible,
    },
    ...(startsWithName(afterAt)
      ? [{ title: titleBeforeAt, facts: afterAt, employerScore: SCORES.heading }]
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

/** Removes the pay or the `wanted` that some adverts append to their title. */
export function trimTitle(title: string): string {
  return trimPunctuation(title.replace(TITLE_SUFFIX, ''));
}

/** Reads a line that holds the job title, and perhaps the employer and location beside it. */
export function parseHeadline(line: string, titleScore: number): HeaderCandidates | undefined {
  if (countWords(line) > MAX_HEADLINE_WORD_COUNT) return undefined;
  const headline = splitHeadline(line.replace(/ ?https?:\/\/\S+/, '').replace(TITLE_PREFIX, ''))
    .map((parts) => ({ ...parts, title: trimTitle(parts.title) }))
    .find(({ title }) => title !== '' && isTitlePhrase(title));
  return (
    headline && {
      ...parseFactLine(headline.facts, headline.employerScore),
      title: [{ text: headline.title, score: titleScore }],
    }
  );
}
