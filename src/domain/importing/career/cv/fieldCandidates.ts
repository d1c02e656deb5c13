import { isAnnotation, isEmploymentTerm } from './entryLines';
import type { RoleField } from './fieldLabels';
import { isLikelyPlace, joinSegments, type Segment, type Separator } from './headerSegments';
import { countLowercaseWords, isProse, trimMarks } from './pieces';
import { PLACE_SCORES } from './places';
import { isJobTitle, isLegalForm, namesOrganisation, scoreTitle } from './vocabulary';

/** A run of segments that may be a job's title or employer. A higher `score` is likelier. */
export interface FieldCandidate {
  text: string;
  segments: Segment[];
  first: Segment;
  last: Segment;
  score: number;
}

/** The cost of ending a field at a separator, and of continuing each field across it. */
export const SEPARATOR_COSTS: Record<Separator, Record<'split' | RoleField, number>> = {
  line: { split: 0, title: 1, employer: 1 },
  gap: { split: 0, title: Infinity, employer: Infinity },
  at: { split: 0.5, title: 1, employer: 0 },
  as: { split: 0, title: 2, employer: 2 },
  dash: { split: 0.5, title: 0.25, employer: 1 },
  comma: { split: 0.625, title: 0.25, employer: 1.5 },
  bracket: { split: 1.75, title: 0, employer: 0 },
  slash: { split: 1.25, title: 0, employer: 0.5 },
  locative: { split: 1, title: 0.25, employer: 0 },
  preposition: { split: 2, title: 0, employer: 0 },
  space: { split: 2.5, title: 0, employer: 0 },
};

const SCORES = {
  title: 2.5,
  employer: 3.25,
  labelled: 10,
  /** An employer after "at", or a title after "as". */
  introduced: 1,
  employerBeforePlace: 1.25,
  lowercaseWord: -1,
  organisationWord: 1.5,
  /** A known title that does not end the field, as in "Engineer Co-op". */
  innerTitle: -1.5,
  /** Other words and a dash before a title, as in "Otley - Cook". */
  titlePrefix: -2,
  innerFontChange: -1.5,
  emphasised: 3,
};
const FRAGMENT = /^(?:(?:an?|and|in|of|or|to|via|with) |\P{L}*$|\p{Ll}.*\p{Ll}{4}\.$)/u;
const MAX_SEGMENT_COUNT = 5;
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
  if (segment.label || (segment.separator === 'line' && !canBeWrapped(previous, segment)))
    return Infinity;
  const followsLegalForm = isLegalForm(previous.text.split(' ').at(-1) ?? '');
  if (followsLegalForm && ['dash', 'comma'].includes(segment.separator)) return Infinity;
  const isTitlePrefix =
    field === 'title' && segment.separator === 'dash' && run.every((part) => part.titleScore <= 0);
  // Text that one style sets apart on a line of its own is more likely one field.
  const { isEmphasised, period, leads = [] } = segment.line;
  const weight = isEmphasised && !period && leads.length === 0 ? 0.5 : 1;
  return (
    weight * SEPARATOR_COSTS[segment.separator][field] -
    (segment.hasFontChange ? SCORES.innerFontChange : 0) -
    (isTitlePrefix ? SCORES.titlePrefix : 0)
  );
}

/** True if `segment` can be the wrapped end of the line that `previous` ends. */
function canBeWrapped(previous: Segment, segment: Segment): boolean {
  return (
    previous.lineIndex + 1 === segment.lineIndex &&
    previous.line.look === segment.line.look &&
    !previous.line.period &&
    (!isJobTitle(previous.text) || isJobTitle(segment.text)) &&
    previous.piece.length >= MIN_WRAPPED_LINE_LENGTH &&
    !segment.text.includes(' ')
  );
}

function scoreWords(field: RoleField, text: string, segments: readonly Segment[]): number {
  if (isAnnotation(text) || isEmploymentTerm(text) || FRAGMENT.test(text)) return -Infinity;
  if (segments.every(({ placeScore }) => placeScore === PLACE_SCORES.certain)) return -Infinity;
  const wordScore = scoreTitle(text);
  const isEmphasised = segments.some(({ line }) => line.isEmphasised);
  if (isProse(text) && Math.abs(wordScore) <= 2 && !isEmphasised) return -Infinity;
  const lowercaseScore = SCORES.lowercaseWord * Math.min(countLowercaseWords(text), 3);
  if (field === 'title') {
    const last = segments.at(-1);
    // "Cook Harbour Hotel" is a title and an employer, whereas "Cook - Hotel" may be one title.
    if (last?.separator === 'space' && last.titleScore < 0 && last.text.includes(' '))
      return -Infinity;
    const innerScores = segments.map((segment) => segment.titleScore + SCORES.innerTitle);
    return (
      SCORES.title + Math.max(wordScore, ...innerScores) + (wordScore > 0 ? 0 : lowercaseScore)
    );
  }
  if (wordScore > 0) return SCORES.employer + lowercaseScore - wordScore;
  // One word such as "Agency" is not a name by itself.
  const isOrganisation = namesOrganisation(text) && /^[^ ,]+ /.test(text);
  return SCORES.employer + lowercaseScore + (isOrganisation ? SCORES.organisationWord : 0);
}

function scorePosition(field: RoleField, first: Segment, next: Segment | undefined): number {
  if (first.label) return first.label === field ? SCORES.labelled : -Infinity;
  if (field === 'title') {
    if (['at', 'locative', 'preposition'].includes(first.separator)) return -Infinity;
    return first.separator === 'as' ? SCORES.introduced : 0;
  }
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
      cost += last.placeScore + getJoinCost(field, run, last);
      if (cost === Infinity) break;
      run.push(last);
      const next = segments[startIndex + run.length];
      const endCost = !next || isLikelyPlace(next) ? 0 : getSplitCost(next);
      const text = trimMarks(joinSegments(run));
      const score =
        scoreWords(field, text, run) +
        scorePosition(field, first, next) +
        (first.line.isEmphasised && first.separator === 'line' ? SCORES.emphasised : 0) -
        cost -
        endCost;
      if (score > -Infinity) candidates.push({ text, segments: [...run], first, last, score });
    }
  });
  return candidates.sort((a, b) => b.score - a.score).slice(0, MAX_CANDIDATE_COUNT);
}
