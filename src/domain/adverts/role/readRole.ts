import { isPlace } from '../../importing/career/cv/places';
import { loadModel } from '../../models/model';
import { SCORES, type Candidate, type Proposal } from '../candidates';
import { buildChoice, MAX_HEADING_COUNT, rankChoice } from './choices';
import employerModel from './employer.model.json';
import { abbreviatesName, isPartOfKey } from './mentions';
import { tagLines } from './phrases';
import type { Phrase, RankedCandidate, RoleCandidate, SourceLine, TaggedLine } from './role.types';
import taggerModel from './tagger.model.json';
import titleModel from './title.model.json';

interface Role {
  title: Proposal;
  employer: Proposal;
  /** The places beside the title. */
  locations: Candidate[];
}

/** Chosen on sites and employers that training did not use. See docs/accuracy.md. */
const MIN_FILL_PROBABILITY = 0.7;
/** For a title that opens the advert and the name below it, which the user expects to be taken. */
const MIN_HEADING_FILL_PROBABILITY = 0.3;
const MIN_SUGGESTION_PROBABILITY = 0.2;
const MIN_LOCATION_PROBABILITY = 0.85;
/** An unknown town before its region, as in `Otterby, Kent`. */
const MIN_TOWN_PROBABILITY = 0.6;
const LOCATION_LINE_COUNT = 4;

function isShortForm(short: RoleCandidate, long: RoleCandidate): boolean {
  return isPartOfKey(short.key, long.key) || abbreviatesName(short.text, long.text);
}

/** `Acme`, `AF` and `Acme Foods` are not rivals, since each would be right. */
function areVariants(a: RoleCandidate, b: RoleCandidate): boolean {
  return isShortForm(a, b) || isShortForm(b, a);
}

function startsLine({ mentions }: RoleCandidate, index?: number): boolean {
  return mentions.some(({ lineIndex, phrase }) => lineIndex === index && !phrase.before[0]);
}

function proposeValue(ranked: readonly RankedCandidate[], headingIndex?: number): Proposal {
  const [best] = ranked;
  if (!best) return { suggestions: [] };
  const confidence = ranked
    .filter((other) => areVariants(other, best))
    .reduce((sum, { probability }) => sum + probability, 0);
  const minConfidence = startsLine(best, headingIndex)
    ? MIN_HEADING_FILL_PROBABILITY
    : MIN_FILL_PROBABILITY;
  const spelledOut = ranked.find(({ text }) => abbreviatesName(best.text, text)) ?? best;
  return {
    value: confidence >= minConfidence ? spelledOut.text : undefined,
    suggestions: ranked
      .filter(({ probability }) => probability >= MIN_SUGGESTION_PROBABILITY)
      .filter(
        (candidate, index) => ranked.findIndex((other) => areVariants(other, candidate)) === index,
      )
      .map(({ text }) => text),
  };
}

function isLocation({ text, extent, probabilities: { location } }: Phrase): boolean {
  if (extent === 'words') return location >= MIN_LOCATION_PROBABILITY;
  if (/^$| [|·•–-] /.test(text)) return false;
  const minProbability = /^\S+, /.test(text) ? MIN_TOWN_PROBABILITY : MIN_LOCATION_PROBABILITY;
  return location >= minProbability || isPlace(text.replace(/ \(.*\)$/, ''));
}

function findHeadingLocations(
  lines: readonly TaggedLine[],
  title?: RoleCandidate,
  employer?: string,
): Candidate[] {
  const location = title?.mentions
    .filter(({ line }) => line.source !== 'paragraph')
    .slice(0, MAX_HEADING_COUNT)
    .flatMap(({ line, lineIndex }) =>
      line.source === 'line' ? lines.slice(lineIndex, lineIndex + 1 + LOCATION_LINE_COUNT) : line,
    )
    .filter(({ source }) => source !== 'paragraph')
    .flatMap(({ phrases }) => phrases)
    .filter(({ text }) => !employer || !text.includes(employer))
    .find((phrase) => isLocation(phrase) && !title.text.includes(phrase.text));
  return location ? [{ text: location.text, score: SCORES.strong }] : [];
}

/** Reads the title, the employer and the place beside them from an advert's text and metadata. */
export function readRole(sourceLines: readonly SourceLine[]): Role {
  const lines = tagLines(loadModel(taggerModel), sourceLines);
  const titles = rankChoice(titleModel, buildChoice(lines, 'title'));
  const title = titles.find(({ probability }) => probability >= MIN_SUGGESTION_PROBABILITY);
  const employers = rankChoice(employerModel, buildChoice(lines, 'employer', title));
  const employer = proposeValue(employers, title && startsLine(title, 0) ? 1 : undefined);
  return {
    title: proposeValue(titles, 0),
    employer,
    locations: findHeadingLocations(lines, title, employer.value),
  };
}
