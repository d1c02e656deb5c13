import { isPlace } from '../../importing/career/cv/places';
import { loadModel } from '../../models/model';
import { SCORES, type Candidate, type Proposal } from '../candidates';
import { buildChoice, MAX_HEADING_COUNT, rankChoice } from './choices';
import { isPlausible } from './cues';
import employerModel from './employer.model.json';
import { abbreviatesName, getInitials, isPartOfKey, trimCandidate } from './mentions';
import { tagLines } from './phrases';
import type {
  Phrase,
  RankedCandidate,
  RoleCandidate,
  RoleField,
  SourceLine,
  TaggedLine,
} from './role.types';
import { isText } from './sourceLines';
import taggerModel from './tagger.model.json';
import titleModel from './title.model.json';

interface Role {
  title: Proposal;
  employer: Proposal;
  /** The places beside the title. */
  locations: Candidate[];
}

/** Chosen on sites and employers that training did not use. See docs/accuracy.md. */
const MIN_FILL_PROBABILITIES = { title: 0.7, employer: 0.65 };
/** For a title on the first line and the name below it, which the user expects to be taken. */
const MIN_HEADING_FILL_PROBABILITIES = { fullAdvert: 0.5, message: 0.3 };
/** A shorter text is a heading or a shared message. */
const MIN_FULL_ADVERT_LINE_COUNT = 9;
const MIN_SUGGESTION_PROBABILITY = 0.2;
const MIN_FULL_NAME_PROBABILITY = 0.25;
const MIN_LOCATION_PROBABILITY = 0.85;
/** An unknown town before its region, as in `Otterby, Kent`. */
const MIN_TOWN_PROBABILITY = 0.6;
const LOCATION_LINE_COUNT = 4;

/** `HBC` and `HBC North` abbreviate `Hollin Bread Cooperative`. */
function isAbbreviation(short: RoleCandidate, long: RoleCandidate): boolean {
  const [acronym] = /^[A-Z]{3,}(?= )/.exec(short.text) ?? [];
  return acronym
    ? getInitials(long.text).startsWith(acronym)
    : abbreviatesName(short.text, long.text);
}

function isShortForm(short: RoleCandidate, long: RoleCandidate): boolean {
  return isPartOfKey(short.key, long.key) || isAbbreviation(short, long);
}

/** `Acme`, `AF` and `Acme Foods` are not rivals, since each would be right. */
function areVariants(a: RoleCandidate, b: RoleCandidate): boolean {
  return isShortForm(a, b) || isShortForm(b, a);
}

function isFullAdvert(lines: readonly TaggedLine[]): boolean {
  return lines.filter(isText).length >= MIN_FULL_ADVERT_LINE_COUNT;
}

/** A message may open with its title in a sentence. A full advert's heading is a line of its own. */
function startsHeading(
  lines: readonly TaggedLine[],
  index: number,
  candidate?: RoleCandidate,
): boolean {
  const mention = candidate?.mentions.find(({ lineIndex }) => lineIndex === index);
  if (!mention || mention.phrase.before[0]) return false;
  return (
    !isFullAdvert(lines) || (mention.line.source === 'line' && mention.line.kind !== 'sentence')
  );
}

/** The tagger can miss the start of a name, and propose `Bake` beside `easyBake`. */
function spellsOutValue({ text, probability }: RankedCandidate, best: RoleCandidate): boolean {
  const endsInBest = !best.text.includes(' ') && text !== best.text && text.endsWith(best.text);
  return endsInBest ? probability >= MIN_FULL_NAME_PROBABILITY : abbreviatesName(best.text, text);
}

function proposeValue(ranked: readonly RankedCandidate[], minConfidence: number): Proposal {
  const [best] = ranked;
  if (!best) return { suggestions: [] };
  const confidence = ranked
    .filter((other) => areVariants(other, best))
    .reduce((sum, { probability }) => sum + probability, 0);
  const spelledOut = ranked.find((other) => spellsOutValue(other, best)) ?? best;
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

function rankCandidates(
  lines: readonly TaggedLine[],
  field: RoleField,
  title?: RoleCandidate,
): RankedCandidate[] {
  const model = field === 'title' ? titleModel : employerModel;
  return rankChoice(model, buildChoice(lines, field, title))
    .map((candidate) => trimCandidate(candidate, field))
    .filter((candidate) => isPlausible(candidate, field));
}

/** Reads the title, the employer and the place beside them from an advert's text and metadata. */
export function readRole(sourceLines: readonly SourceLine[]): Role {
  const lines = tagLines(loadModel(taggerModel), sourceLines);
  const titles = rankCandidates(lines, 'title');
  const title = titles.find(({ probability }) => probability >= MIN_SUGGESTION_PROBABILITY);
  const employers = rankCandidates(lines, 'employer', title);
  const headingProbability =
    MIN_HEADING_FILL_PROBABILITIES[isFullAdvert(lines) ? 'fullAdvert' : 'message'];
  const isTitleInHeading = startsHeading(lines, 0, title);
  const isEmployerInHeading = isTitleInHeading && startsHeading(lines, 1, employers[0]);
  const employer = proposeValue(
    employers,
    isEmployerInHeading ? headingProbability : MIN_FILL_PROBABILITIES.employer,
  );
  return {
    title: proposeValue(
      titles,
      isTitleInHeading ? headingProbability : MIN_FILL_PROBABILITIES.title,
    ),
    employer,
    locations: findHeadingLocations(lines, title, employer.value),
  };
}
