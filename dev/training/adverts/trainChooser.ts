import { buildChoice } from '@/domain/adverts/role/choices';
import { findRoleCandidates, getInitials } from '@/domain/adverts/role/mentions';
import { tagLines } from '@/domain/adverts/role/phrases';
import type {
  Choice,
  RoleCandidate,
  RoleField,
  TaggedLine,
} from '@/domain/adverts/role/role.types';
import { loadModel, type StoredModel } from '@/domain/models/model';
import { createRandom } from '../random';
import { trainModel, type TrainingItem, type TrainingSettings } from '../trainModel';
import type { Corpus, LabelledAdvert, Listing } from './corpus';
import { createAdvertGenerator } from './generateAdverts';
import { computeSimilarity, shortenEmployer, shortenTitle } from './labelling';
import { readSourceLines } from './trainTagger';

export interface TaggedAdvert {
  lines: TaggedLine[];
  expected: Record<RoleField, string[]>;
}

const RIGHT_LABEL = 'right';
const SETTINGS: TrainingSettings = {
  objective: 'choice',
  labels: [RIGHT_LABEL],
  frequentFeatureCount: 560,
  hiddenSize: 12,
  hashedSize: 11_000,
  epochCount: 8,
  learningRate: 0.07,
  dropoutRate: 0.15,
  minExampleCount: 12,
};

/** Between these, the best candidate is neither clearly right nor clearly wrong. */
const MIN_RIGHT_SIMILARITY = 0.63;
const MAX_WRONG_SIMILARITY = 0.3;
/** There are few real pages, and they are what the generated ones imitate. */
const REAL_PAGE_REPEAT_COUNT = 3;
const INCOMPLETE_BODY_SHARE = 0.5;
const PAGE_SHARE = 0.55;
const HEADED_SHARE = 0.2;
const SHORT_PAGE_SHARE = 0.15;
const UNKNOWN_TITLE_SHARE = 0.08;
const ACRONYM_SHARE = 0.12;
const HTML_SHARE = 0.35;

function labelInput(input: string, { title, employer }: Listing): LabelledAdvert {
  return { input, titles: [title], employers: [employer] };
}

function* generateLongAdverts(corpus: Corpus): Generator<LabelledAdvert> {
  const random = createRandom();
  const { generateAdvert } = createAdvertGenerator(corpus, random);
  yield* corpus.adverts;
  for (const listing of corpus.listings) {
    // A body without the listing's values often states others, which would be learned as wrong.
    const statesRole = [shortenTitle(listing.title), shortenEmployer(listing.employer)].every(
      (value) => listing.text.toLowerCase().includes(value.toLowerCase()),
    );
    if (statesRole || random() < INCOMPLETE_BODY_SHARE) yield labelInput(listing.text, listing);
    if (random() < HEADED_SHARE)
      yield labelInput(generateAdvert('headedAdvert', listing).text, listing);
    if (random() >= PAGE_SHARE) continue;
    const { html, text } = generateAdvert('page', listing);
    yield labelInput(random() < HTML_SHARE ? html : text, listing);
  }
}

function* generateShortAdverts(corpus: Corpus): Generator<LabelledAdvert> {
  const random = createRandom();
  const { generateAdvert, renameListing } = createAdvertGenerator(corpus, random);
  for (const listing of corpus.listings)
    for (const rule of [
      'shortAdvert',
      random() < SHORT_PAGE_SHARE ? 'shortPage' : 'shortAdvert',
      'prose',
      'prose',
    ]) {
      const renamed = renameListing(listing);
      const { html, text } = generateAdvert(rule, renamed);
      yield labelInput(rule === 'shortPage' ? html : text, renamed);
    }
}

/** Cases that differ from a common one in one detail, which the other sources show too rarely. */
function* generateContrasts(corpus: Corpus): Generator<LabelledAdvert> {
  const random = createRandom();
  const { generateAdvert, renameListing } = createAdvertGenerator(corpus, random);
  for (const listing of corpus.listings) {
    const renamed = renameListing({ ...listing, text: '' });
    const isPage = random() < SHORT_PAGE_SHARE;
    const { html, text } = generateAdvert(isPage ? 'contrastPage' : 'contrast', renamed);
    yield labelInput(isPage ? html : text, renamed);
    if (random() < ACRONYM_SHARE) {
      // Few of the corpus's employers have a name of two letters.
      const abbreviated = {
        ...renamed,
        employer: getInitials(`${renamed.employer} ${renamed.title}`).slice(0, 2),
      };
      yield labelInput(generateAdvert('employerSentence', abbreviated).text, abbreviated);
    }
    if (random() >= UNKNOWN_TITLE_SHARE) continue;
    // A title's first word stands in for a trade that the tagger does not know.
    const retitled = { ...renamed, title: renamed.title.replace(/ .*/, '') };
    yield labelInput(generateAdvert('plainHeading', retitled).text, retitled);
  }
}

function repeatPages({ pages }: Corpus): LabelledAdvert[] {
  return pages.flatMap((page) => Array<LabelledAdvert>(REAL_PAGE_REPEAT_COUNT).fill(page));
}

export const ADVERT_SOURCES = [
  generateLongAdverts,
  generateShortAdverts,
  repeatPages,
  generateContrasts,
];

export function* tagAdverts(
  adverts: Iterable<LabelledAdvert>,
  tagger: StoredModel,
): Generator<TaggedAdvert> {
  for (const { input, titles, employers } of adverts)
    yield {
      lines: tagLines(loadModel(tagger), readSourceLines(input)),
      expected: { title: titles, employer: employers },
    };
}

function labelChoice(
  { candidates, features }: Choice,
  expected: readonly string[],
  field: RoleField,
): TrainingItem[] | undefined {
  const similarities = candidates.map(({ key }) =>
    Math.max(0, ...expected.map((value) => computeSimilarity(key, value, field))),
  );
  const best = Math.max(0, ...similarities);
  if (best > MAX_WRONG_SIMILARITY && best < MIN_RIGHT_SIMILARITY) return undefined;
  const isStated = best >= MIN_RIGHT_SIMILARITY;
  const areRight = [
    ...similarities.map((similarity) => isStated && similarity === best),
    !isStated,
  ];
  return features.map((item, index) => ({
    features: item,
    labels: areRight[index] ? [RIGHT_LABEL] : [],
  }));
}

function findExpectedTitle({ lines, expected }: TaggedAdvert): RoleCandidate | undefined {
  return findRoleCandidates(lines, 'title').find(({ key }) =>
    expected.title.some((title) => computeSimilarity(key, title, 'title') >= MIN_RIGHT_SIMILARITY),
  );
}

export function* generateChoices(
  adverts: Iterable<TaggedAdvert>,
  field: RoleField,
): Generator<TrainingItem[]> {
  for (const advert of adverts) {
    const title = field === 'employer' ? findExpectedTitle(advert) : undefined;
    const example = labelChoice(
      buildChoice(advert.lines, field, title),
      advert.expected[field],
      field,
    );
    if (example && example.length > 1) yield example;
  }
}

export function trainChooser(choices: Iterable<TrainingItem[]>): StoredModel {
  return trainModel(choices, SETTINGS);
}
