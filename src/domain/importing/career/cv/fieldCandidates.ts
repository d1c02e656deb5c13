import { fold } from '@/utils/text';
import { findLeads } from '../lines/cvLine';
import { hasOpenEnding } from '../lines/wrapping';
import { ACTIVITY_OPENINGS, JOB_TYPES } from '../words/roleWords';
import { createAlternation, createMatcher } from '../words/wordTable';
import { isEmploymentTerm } from './annotations';
import type { RoleField } from './fieldLabels';
import { isLikelyPlace, joinSegments, type Segment, type Separator } from './headerSegments';
import { countLowercaseWords, isProse, trimMarks } from './pieces';
import { PLACE_SCORES } from './places';
import {
  endsInLegalForm,
  isDepartment,
  isJobTitle,
  isSelfEmployed,
  namesOrganisation,
  scoreTitle,
} from './vocabulary';

/** A run of segments that may be a job's title or employer. A higher `score` is likelier. */
export interface FieldCandidate {
  text: string;
  segments: Segment[];
  first: Segment;
  last: Segment;
  /** True if it is all of its piece, in one style. */
  isWhole: boolean;
  score: number;
}

/** The cost of ending a field at a separator, and of continuing each field across it. */
export const SEPARATOR_COSTS: Record<Separator, Record<'split' | RoleField, number>> = {
  line: { split: 0, title: 1, employer: 1 },
  gap: { split: 0, title: Infinity, employer: Infinity },
  at: { split: 0.5, title: 1, employer: 0 },
  as: { split: 0.25, title: 0.25, employer: 2 },
  dash: { split: 0.5, title: 0.25, employer: 1 },
  comma: { split: 0.625, title: 0, employer: 1.5 },
  bracket: { split: 1.75, title: 0.125, employer: 0 },
  slash: { split: 1.25, title: 0, employer: 0.5 },
  locative: { split: 1, title: 0.25, employer: 0 },
  preposition: { split: 2, title: 0, employer: 0 },
  space: { split: 2, title: 0, employer: 0 },
};

const SCORES = {
  title: 2.5,
  employer: 3.25,
  labelled: 10,
  /** An employer after "at", or a title after "as". */
  introduced: 1.75,
  employerBeforePlace: 1.25,
  lowercaseInTitle: -0.5,
  lowercaseInEmployer: -1,
  organisationWord: 1.5,
  commonNoun: -0.5,
  department: -2,
  /** A known title that does not end the field, as in "Engineer Co-op". */
  innerTitle: -1.5,
  remark: -2.25,
  employerInTitle: -3,
  /** Other words and a dash before a title, as in "Otley - Cook". */
  titlePrefix: -2,
  innerFontChange: -1.5,
  emphasised: 3,
  /** "Internship" at the end of a line is the title only of a job that has no other. */
  jobType: -2,
  /** An employer that starts like a duty, as "Betreuung von Kindern" does. */
  activity: -3,
  /** A capitalised name after a title and a comma or a dash. */
  nameInTitle: -1.25,
  titleInEmployer: -3.25,
  /** Multiplies the cost of a separator within an emphasised line in one style. */
  uniformLine: 0.5,
};
const FRAGMENT =
  /^(?:(?:an?|and|in|of|or|to|via|with|und|für|et|y) |\P{L}*$|\p{Ll}.*\p{Ll}{4}\.$)/u;
/** After an employer, brackets hold a town or a remark more often than a part of its name. */
const REMARK_IN_BRACKETS = /^\((?![A-Z&.]+\))[^()]*\)$/;
const ACTIVITY = new RegExp(`^${createAlternation(ACTIVITY_OPENINGS)}\\b`);
const isJobType = createMatcher(JOB_TYPES);
const MAX_SEGMENT_COUNT = 7;
const MAX_CANDIDATE_COUNT = 6;
const MIN_WRAPPED_LINE_LENGTH = 22;

/** Returns the cost of a field's boundary just before `segment`. */
function getSplitCost({ separator, hasFontChange }: Segment): number {
  return hasFontChange && separator !== 'bracket' ? 0 : SEPARATOR_COSTS[separator].split;
}

/** Returns the cost of continuing `field`, which so far is `run`, into `segment`. */
function getJoinCost(field: RoleField, run: readonly Segment[], segment: Segment): number {
  const previous = run.at(-1);
  if (!previous) return 0;
  if (segment.label || (run[0]?.separator === 'bracket' && previous.text.endsWith(')')))
    return Infinity;
  if (segment.separator === 'line') return getWrapCost(previous, segment);
  if (endsInLegalForm(previous.text) && !['slash', 'space'].includes(segment.separator))
    return Infinity;
  // As in "Smith, Jones & Partners".
  const endsList = segment.titleScore < 0 && / (?:&|and|und|et|y) /.test(segment.text);
  if (field === 'employer' && segment.separator === 'comma' && endsList) return 0;
  const isTitlePrefix =
    field === 'title' &&
    ['dash', 'as', 'slash'].includes(segment.separator) &&
    run.every((part) => part.titleScore <= 0);
  // Text that one style sets apart on a line of its own is more likely one field.
  const { isEmphasised, period } = segment.line;
  const weight =
    isEmphasised && !period && findLeads(segment.line).length === 0 ? SCORES.uniformLine : 1;
  return (
    weight * SEPARATOR_COSTS[segment.separator][field] -
    (segment.hasFontChange ? SCORES.innerFontChange : 0) -
    (field === 'employer' && REMARK_IN_BRACKETS.test(segment.text) ? SCORES.remark : 0) -
    (isTitlePrefix ? SCORES.titlePrefix : 0)
  );
}

/** Returns the cost of reading `segment` as the wrapped end of the line that `previous` ends. */
function getWrapCost(previous: Segment, segment: Segment): number {
  if (previous.lineIndex + 1 !== segment.lineIndex || previous.look !== segment.look)
    return Infinity;
  if (hasOpenEnding(previous.piece)) return 0;
  // In the style of running text, the next line is as often a duty.
  if (segment.line.mayBeWrapped && segment.line.isEmphasised) return 0;
  const isLastWord =
    !previous.line.period &&
    (!isJobTitle(previous.text) || isJobTitle(segment.text)) &&
    previous.text.length >= MIN_WRAPPED_LINE_LENGTH &&
    !segment.text.includes(' ');
  return isLastWord ? SEPARATOR_COSTS.line.title : Infinity;
}

/** A place after a preposition is often part of a name, as in "University in Cairo". */
function getPlaceCost({ placeScore, separator }: Segment): number {
  return separator === 'preposition' ? Math.min(placeScore, PLACE_SCORES.likely) : placeScore;
}

/** True for capitalised words after a comma, a dash or "at" that are no title or department. */
export function isTrailingName({ separator, titleScore, text }: Segment): boolean {
  return (
    ['comma', 'dash', 'at'].includes(separator) &&
    titleScore <= 0 &&
    countLowercaseWords(text) === 0
  );
}

function scoreTitleWords(text: string, segments: readonly Segment[]): number {
  const [, ...qualifiers] = segments;
  const wordScore = scoreTitle(text);
  const innerScores = segments.map(({ titleScore }) => titleScore + SCORES.innerTitle);
  const hasEmployer = segments.some((segment) => endsInLegalForm(segment.text));
  const isAtLineEnd = trimMarks(segments[0]?.line.text ?? '')
    .replace(/\)$/, '')
    .endsWith(text);
  return (
    SCORES.title +
    Math.max(wordScore, ...innerScores) +
    (wordScore > 0 ? 0 : SCORES.lowercaseInTitle * countLowercaseWords(text)) +
    (hasEmployer ? SCORES.employerInTitle : 0) +
    (isJobType(text) && isAtLineEnd ? SCORES.jobType : 0) +
    (qualifiers.some(isTrailingName) ? SCORES.nameInTitle : 0)
  );
}

function scoreEmployerWords(text: string, segments: readonly Segment[]): number {
  const clauseLength = segments.findIndex(
    ({ separator }, index) => index > 0 && separator !== 'space',
  );
  if (clauseLength > 0 && isJobTitle(joinSegments(segments.slice(0, clauseLength))))
    return SCORES.employer + SCORES.titleInEmployer;
  if (isDepartment(text.split(',', 1).join())) return SCORES.employer + SCORES.department;
  // One word such as "Agency" is not a name by itself.
  const organisationScore = /^[^ ,]+ /.test(text) ? SCORES.organisationWord : SCORES.commonNoun;
  const titleScore =
    endsInLegalForm(text) || (isSelfEmployed(text) && !text.includes(' ')) ? 0 : scoreTitle(text);
  const isActivity = ACTIVITY.test(fold(text));
  return (
    SCORES.employer +
    (titleScore > 0 ? -titleScore : Number(namesOrganisation(text)) * organisationScore) +
    SCORES.lowercaseInEmployer * Math.min(countLowercaseWords(text), 3) +
    (isActivity ? SCORES.activity : 0)
  );
}

function scoreWords(field: RoleField, text: string, segments: readonly Segment[]): number {
  if (segments[0]?.line.field) return SCORES[field];
  if (segments[0]?.isInAnnotation) return -Infinity;
  if (isEmploymentTerm(text) || FRAGMENT.test(text)) return -Infinity;
  if (segments.every(({ placeScore }) => placeScore === PLACE_SCORES.certain)) return -Infinity;
  const isEmphasised = segments.some(({ line }) => line.isEmphasised);
  if (isProse(text) && Math.abs(scoreTitle(text)) <= 2 && !isEmphasised) return -Infinity;
  return field === 'title' ? scoreTitleWords(text, segments) : scoreEmployerWords(text, segments);
}

function scorePosition(field: RoleField, first: Segment, next: Segment | undefined): number {
  if (first.label) return first.label === field ? SCORES.labelled : -Infinity;
  if (field === 'title') {
    if (['at', 'locative', 'preposition'].includes(first.separator)) return -Infinity;
    return first.separator === 'as' ? SCORES.introduced : 0;
  }
  if (first.separator === 'as' || (first.separator === 'locative' && isDepartment(first.text)))
    return -Infinity;
  return (
    (first.separator === 'at' ? SCORES.introduced : 0) +
    (isLikelyPlace(next) && !isLikelyPlace(first) && next?.separator !== 'line'
      ? SCORES.employerBeforePlace
      : 0)
  );
}

/** Returns the runs of `segments` that are likeliest to be `field`, best first. */
export function findFieldCandidates(
  field: RoleField,
  segments: readonly Segment[],
): FieldCandidate[] {
  const candidates: FieldCandidate[] = [];
  segments.forEach((first, startIndex) => {
    const run: Segment[] = [];
    let cost = getSplitCost(first);
    for (const last of segments.slice(startIndex, startIndex + MAX_SEGMENT_COUNT)) {
      cost += getPlaceCost(last) + getJoinCost(field, run, last);
      if (cost === Infinity) break;
      run.push(last);
      const next = segments[startIndex + run.length];
      const isAtEnd =
        !next?.start ||
        isLikelyPlace(next) ||
        (field === 'employer' && REMARK_IN_BRACKETS.test(next.text));
      const endCost = isAtEnd ? 0 : getSplitCost(next);
      const isWhole =
        first.start === 0 && !next?.start && !run.some(({ hasFontChange }) => hasFontChange);
      const text = trimMarks(joinSegments(run));
      const score =
        scoreWords(field, text, run) +
        scorePosition(field, first, next) +
        (first.line.isEmphasised && !first.line.mayBeWrapped && first.separator === 'line'
          ? SCORES.emphasised
          : 0) -
        cost -
        endCost;
      if (score > -Infinity)
        candidates.push({ text, segments: [...run], first, last, isWhole, score });
    }
  });
  return candidates
    .sort((a, b) => b.score - a.score)
    .filter(
      ({ isWhole, first }, rank) =>
        rank < MAX_CANDIDATE_COUNT ||
        (isWhole && first.line.isEmphasised && first.separator === 'line'),
    );
}
