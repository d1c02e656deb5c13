// The features by which a model chooses among the candidates for the title or the employer.
import { memoizeByIdentity } from '@/utils/memoize';
import { findBucket, listFeatures, listLevels, prefixFeatures } from '../../models/features';
import { loadModel, scoreLabels, type StoredModel } from '../../models/model';
import { computeSoftmax } from '../../models/vectors';
import { readWording } from '../../postings/wording';
import { classifyPrefix, listWordingCues } from './cues';
import { abbreviatesName, findRoleCandidates, isPartOfKey, splitFoldedWords } from './mentions';
import { PHRASE_LABELS } from './phrases';
import type {
  Choice,
  Mention,
  PhraseLabel,
  RankedCandidate,
  RoleCandidate,
  RoleField,
  TaggedLine,
} from './role.types';
import { isText, JOB_BOARD_LINK } from './sourceLines';
import { ADDRESS, splitTokens } from './tokens';

const PROBABILITY_BUCKETS = [0.03, 0.1, 0.25, 0.45, 0.65, 0.8, 0.92];
const COARSE_BUCKETS = [0.1, 0.45, 0.8];
const MARGIN_BUCKETS = [-0.1, 0.02, 0.1, 0.3, 0.55, 0.8];
const SUPPORT_BUCKETS = [0.1, 0.3, 0.6, 1, 1.5, 2.5, 4];
const SHARE_BUCKETS = [0.05, 0.1, 0.2, 0.35, 0.6];
const COUNT_BUCKETS = [1, 2, 3, 4, 6, 10, 20, 50];
const DISTANCE_BUCKETS = [-30, -12, -6, -3, -2, -1, 0, 1, 2, 3, 4, 8, 20];
const NEIGHBOUR_COUNT = 4;
const MAX_MENTION_COUNT = 25;
/** Later lines with the title are more often links to similar jobs. */
export const MAX_HEADING_COUNT = 3;
const MIN_RIVAL_SUPPORT = 0.5;
/** A job title under such a line is that of the person to contact. */
const CONTACT_LINE = /^(?:contact )?name\b|\bcontact(?: details)?:$/i;
const ADDRESSES = new RegExp(ADDRESS, 'g');
/** An employer keeps its jobs in a section or subdomain with such a name. A job board has no need. */
const CAREERS_URL = /\/(?:careers?|karriere|carrieres?|recrutement|join-us|work-with-us)[./]/;

const describeAdvert = memoizeByIdentity((lines: readonly TaggedLine[]) => {
  const text = lines.map((line) => line.text).join('\n');
  const addresses = (text.match(ADDRESSES) ?? []).join(' ').toLowerCase();
  const isJobBoard = lines.some((line) => JOB_BOARD_LINK.test(line.text));
  const isPage = lines.some(({ source }) => source === 'pageTitle' || source === 'h1');
  return {
    text,
    lowercaseText: text.toLowerCase(),
    addresses: addresses.replaceAll('-', ''),
    site: isJobBoard ? 'board' : CAREERS_URL.test(addresses) ? 'careers' : 'unknown',
    form: isPage ? 'page' : `text${findBucket(lines.length, [3, 8])}`,
    metadata: lines
      .filter((line) => !isText(line))
      .map((line) => ({ ...line, text: line.text.toLowerCase() })),
    isGerman: text.includes(' und '),
    bodyIndex: lines.findIndex((line) => line.kind === 'sentence' && !/cookie/i.test(line.text)),
  };
});

function classifyWording(line?: TaggedLine): string | undefined {
  return line && isText(line) ? readWording(line.text).kind : undefined;
}

function listMentionFeatures(
  mention: Mention,
  lines: readonly TaggedLine[],
  field: RoleField,
): string[] {
  const { phrase, line, lineIndex } = mention;
  const { site, bodyIndex } = describeAdvert(lines);
  const { extent, before, after } = phrase;
  const origin = `${line.source}.${extent}`;
  const features = listFeatures({
    [origin]: findBucket(phrase.probabilities[field], COARSE_BUCKETS),
    attached: phrase.isAttached,
    prefix: classifyPrefix(mention, field),
    [`${extent}.wording`]: classifyWording(line),
    wordingAround:
      isText(line) && [-1, 1].map((offset) => classifyWording(lines[lineIndex + offset])).join(),
    before: before[0],
    after: after[0],
    before2: before.join(' '),
    after2: after.join(' '),
    [`${isText(line) ? 'text' : line.source}.between`]: [before[0], after[0]].join(' '),
    [`${origin}.at`]: isText(line) ? findBucket(lineIndex, COUNT_BUCKETS) : site,
  });
  if (line.source !== 'line' || line.kind === 'sentence') return features;

  const [above2, above, below, below2] = [-2, -1, 1, 2].map((offset) => lines[lineIndex + offset]);
  const neighbours = lines.slice(
    Math.max(lineIndex - NEIGHBOUR_COUNT, 0),
    lineIndex + NEIGHBOUR_COUNT + 1,
  );
  const isRival = ({ kind, text }: TaggedLine): boolean => kind === field && text !== line.text;
  return features.concat(
    listFeatures({
      [`${extent}.above`]: above?.kind ?? 'none',
      [`${extent}.below`]: below?.kind ?? 'none',
      above2: [above2?.kind, above?.kind].join(),
      below2: [below?.kind, below2?.kind].join(),
      wordsAbove: above?.opening,
      wordsAbove2: above2?.opening,
      wordsBelow: below?.opening,
      label: before[0] === ':' ? line.label : above && !/: \S/.test(above.text) && above.label,
      isLabel: !before[0] && line.label !== 'none',
      contact: [above2, above].some((other) => CONTACT_LINE.test(other?.text ?? '')),
      fromBody: bodyIndex >= 0 && findBucket(lineIndex - bodyIndex, DISTANCE_BUCKETS),
      nearRivals: Math.min(neighbours.filter(isRival).length, 3),
    }),
  );
}

function listSpellingFeatures(
  { text, key }: RoleCandidate,
  lines: readonly TaggedLine[],
): string[] {
  const advert = describeAdvert(lines);
  const tokens = splitTokens(text);
  const lowercase = text.toLowerCase();
  const words = key.split(' ');
  const isInAddress = (name = ''): boolean => name.length > 2 && advert.addresses.includes(name);
  const occurrences = findBucket(advert.lowercaseText.split(lowercase).length - 1, COUNT_BUCKETS);
  const hasRareWord = tokens.some(({ type }) => type.endsWith('rare'));
  return listFeatures({
    words: findBucket(words.length, COUNT_BUCKETS),
    last: tokens.at(-1)?.term,
    firstType: tokens[0]?.type,
    lastType: tokens.at(-1)?.type,
    germanType: advert.isGerman && tokens.length === 1 && tokens[0]?.type,
    symbols: text.replace(/[^,:|(–—·!?]+/g, '').slice(0, 2),
    boardName: /job|stellen|emploi|empleo|\.com$/.test(lowercase),
    occurrences,
    [hasRareWord ? 'rare' : 'common']: Math.min(occurrences, 3),
    commonWord: text !== lowercase && advert.text.includes(` ${lowercase} `),
    address: isInAddress(words.join('')) && advert.site,
    addressStart: words.length > 1 && isInAddress(words[0]),
  }).concat(
    listWordingCues(text),
    prefixFeatures(
      'word',
      tokens.map(({ term }) => term),
    ),
    prefixFeatures(
      'type',
      tokens.map(({ type }) => type),
    ),
    prefixFeatures(
      `${advert.site}.in`,
      advert.metadata.filter((line) => line.text.includes(lowercase)).map(({ source }) => source),
    ),
  );
}

/** How the candidate compares with those that abbreviate it, contain it or are part of it. */
function listRivalFeatures(candidate: RoleCandidate, rivals: readonly RoleCandidate[]): string[] {
  return rivals.flatMap((rival) => {
    if (rival === candidate) return [];
    const strength = findBucket(rival.support / candidate.support, [0.4, 0.8, 1, 1.25, 2.5]);
    if (isPartOfKey(candidate.key, rival.key)) return `partOf=${strength}`;
    if (isPartOfKey(rival.key, candidate.key)) return `contains=${strength}`;
    if (abbreviatesName(rival.text, candidate.text)) return `hasAcronym=${strength}`;
    return abbreviatesName(candidate.text, rival.text) ? 'abbreviates' : [];
  });
}

function listTitleFeatures({ text, mentions }: RoleCandidate, title: RoleCandidate): string[] {
  const features = listFeatures({
    inTitle: isPartOfKey(splitFoldedWords(text).join(' '), title.key),
    hasTitle: text.includes(title.text),
  });
  const headings = title.mentions
    .filter(({ line }) => line.source === 'line')
    .slice(0, MAX_HEADING_COUNT);
  for (const { line, lineIndex, phrase } of mentions) {
    if (line.text.includes(title.text)) features.push(`withTitle=${line.source}`);
    if (line.source !== 'line') continue;
    for (const heading of headings) {
      const distance = lineIndex - heading.lineIndex;
      if (Math.abs(distance) > NEIGHBOUR_COUNT) continue;
      const start = phrase.before[0] ? 'inside' : 'start';
      features.push(
        `${phrase.extent}.fromTitle=${distance}`,
        `${start}.fromTitle${Math.min(heading.lineIndex, 2)}=${distance}`,
      );
      if (heading.lineIndex > 0 && mentions.length === 1)
        features.push(`once.fromTitle=${distance}`);
    }
  }
  return features;
}

function listTaggerFeatures({ mentions, support }: RoleCandidate, field: RoleField): string[] {
  const findMax = (measure: 'probabilities' | 'margins', label: PhraseLabel): number =>
    Math.max(...mentions.map(({ phrase }) => phrase[measure][label]));
  return [
    ...listLevels('support', support, SUPPORT_BUCKETS),
    ...listLevels('mentions', mentions.length, [2, 3, 5]),
    ...listLevels('margin', findMax('margins', field), MARGIN_BUCKETS),
    ...PHRASE_LABELS.flatMap((label) =>
      listLevels(
        label,
        findMax('probabilities', label),
        label === field ? PROBABILITY_BUCKETS : COARSE_BUCKETS,
      ),
    ),
  ];
}

/** `title` is the advert's title, which the employer's name is often near. */
export function buildChoice(
  lines: readonly TaggedLine[],
  field: RoleField,
  title?: RoleCandidate,
): Choice {
  const candidates = findRoleCandidates(lines, field);
  const { form, site } = describeAdvert(lines);
  const totalSupport = candidates.reduce((sum, { support }) => sum + support, 0);
  const getFirstIndex = ({ mentions }: RoleCandidate): number => mentions[0]?.lineIndex ?? 0;
  const features = candidates.map((candidate, rank) => {
    const earlierRivals = candidates.filter(
      (rival) =>
        rival.support >= MIN_RIVAL_SUPPORT && getFirstIndex(rival) < getFirstIndex(candidate),
    );
    const all = listFeatures({
      form,
      supportShare: findBucket(candidate.support / totalSupport, SHARE_BUCKETS),
      rank: findBucket(rank, COUNT_BUCKETS),
      earlier: findBucket(earlierRivals.length, COUNT_BUCKETS),
    }).concat(
      listTaggerFeatures(candidate, field),
      listSpellingFeatures(candidate, lines),
      listRivalFeatures(candidate, candidates),
      title ? listTitleFeatures(candidate, title) : [],
      ...candidate.mentions
        .slice(0, MAX_MENTION_COUNT)
        .map((mention) => listMentionFeatures(mention, lines, field)),
    );
    return [...new Set(all)];
  });
  return { candidates, features: [...features, prefixFeatures('none', [field, form, site])] };
}

/** Returns the likeliest first. */
export function rankChoice(
  stored: StoredModel,
  { candidates, features }: Choice,
): RankedCandidate[] {
  const model = loadModel(stored);
  const probabilities = computeSoftmax(features.map((item) => scoreLabels(model, item)[0] ?? 0));
  return candidates
    .map((candidate, index) => ({ ...candidate, probability: probabilities[index] ?? 0 }))
    .sort((a, b) => b.probability - a.probability);
}
