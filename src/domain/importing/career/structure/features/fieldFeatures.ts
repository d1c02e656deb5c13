import { findBucket, listFeatures, listLevels, prefixFeatures } from '@/domain/models/features';
import {
  findCandidates,
  getProbability,
  haveOverlap,
  listWordTags,
  type Draft,
} from '../candidates';
import { listClasses } from '../tokens';
import { ENTRY_FIELDS, type Candidate, type Entry, type Field } from '../types';
import { describeInheritance } from './inheritanceFeatures';
import { COARSE_LEVELS, describeSpan, PROBABILITY_LEVELS } from './spanFeatures';

export interface DescribedCandidate extends Candidate {
  features: string[];
}

type Layout = Record<string, string | number | undefined>;

/** Only near entries are compared, so that time stays linear in their number. */
const SIBLING_DISTANCE = 3;

/** Returns where `candidate` stands in `entry`. The entries of a section tend to repeat these. */
function getLayout({ lines }: Entry, { ranges }: Candidate): Layout {
  const [start, end] = [ranges[0], ranges.at(-1)];
  if (!start || !end) return {};
  const token = start.line.tokens[start.first];
  const lineOffset = Math.min(start.line.index - (lines[0]?.index ?? 0), 5);
  const dateLine = lines.find(({ period }) => period);
  return {
    line: lineOffset,
    fromDate: dateLine && findBucket(start.line.index - dateLine.index, [-2, -1, 0, 1, 2, 3]),
    clause: `${lineOffset},${Math.min(token?.clause ?? 0, 3)}`,
    opener: start.line.tokens[start.first - 1]?.shape ?? 'none',
    closer: end.line.tokens[end.last + 1]?.shape ?? 'none',
    look: token?.look,
  };
}

/** Returns a function that describes how many of `siblings` have `field` in the given layout. */
function createAgreementDescriber(
  siblings: readonly Draft[],
  field: Field,
): (layout: Layout) => string[] {
  const votes = siblings.flatMap((sibling) =>
    (sibling.candidates.get(field) ?? []).slice(0, 1).map((best) => ({
      layout: getLayout(sibling, best),
      weight: getProbability(best, field) ** 2,
    })),
  );
  const total = votes.reduce((sum, { weight }) => sum + weight, 0);
  return (layout) => {
    const shares: Layout = {};
    for (const key in layout) {
      const agreeing = votes.reduce(
        (sum, vote) => sum + (vote.layout[key] === layout[key] ? vote.weight : 0),
        0,
      );
      if (layout[key] !== undefined && total > 0.3)
        shares[key] = findBucket(agreeing / total, [0.15, 0.5, 0.85]);
    }
    return listFeatures(shares);
  };
}

function describeField(
  draft: Draft,
  earlier: readonly Draft[],
  later: readonly Draft[],
  field: Field,
): DescribedCandidate[] {
  const candidates = draft.candidates.get(field) ?? [];
  const [best] = candidates;
  const siblings = [...earlier, ...later];
  const [role = 'title'] = ENTRY_FIELDS[draft.kind];
  const rivalField = field === 'organisation' ? role : 'organisation';
  const [rival] = draft.candidates.get(rivalField) ?? [];
  const kind = `${draft.kind}.${field}`;
  const describeAgreement = createAgreementDescriber(siblings, field);
  const describeRivalry = createAgreementDescriber(siblings, rivalField);
  const getMass = (candidate: Candidate): number =>
    listWordTags(candidate).reduce((sum, tag) => sum + tag[field], 0);
  const totalMass = getMass({
    ranges: [...new Set(candidates.flatMap(({ ranges }) => ranges.map(({ line }) => line)))].map(
      (line) => ({ line, first: 0, last: line.tokens.length - 1 }),
    ),
  });
  const firstLine = draft.lines.find((line) => line.maxTag[field] > 0.4);

  const described = candidates.map((candidate, rank) => {
    const layout = getLayout(draft, candidate);
    const [range, rivalRange] = [candidate.ranges[0], rival?.ranges[0]];
    const features = [
      kind,
      `field=${field}`,
      ...listFeatures({
        ...layout,
        look: undefined,
        rank: Math.min(rank, 3),
        coverage: findBucket(getMass(candidate) / (totalMass + 0.01), [0.1, 0.3, 0.5, 0.7, 0.9]),
        firstFound: range && range.line === firstLine,
        overlapsBest: best && haveOverlap(candidate, best),
        overlapsRival: rival && haveOverlap(candidate, rival),
        rivalOffset:
          range &&
          rivalRange &&
          findBucket(
            range.line.index -
              rivalRange.line.index +
              Math.sign(range.first - rivalRange.first) / 4,
            [-1.5, -0.5, 0, 0.5, 1.5],
          ),
      }),
      ...listLevels('deficit', (best?.score ?? 0) - candidate.score, [0.01, 0.5, 1, 2, 3, 5]),
      ...describeSpan(candidate, draft, field),
      ...prefixFeatures('agrees', describeAgreement(layout)),
      ...prefixFeatures('rivals', describeRivalry(layout)),
    ];
    return { ...candidate, features };
  });

  const getPresence = ({ lines }: Entry, name: Field): number =>
    lines.reduce(
      (max, line) => (line.role.endsWith('Text') ? max : Math.max(max, line.maxTag[name])),
      0,
    );
  const absence = prefixFeatures('absent', [
    kind,
    ...listLevels('best', getProbability(best, field), COARSE_LEVELS),
    ...listLevels('own', getPresence(draft, field), PROBABILITY_LEVELS),
    ...listLevels('rival', getPresence(draft, rivalField), COARSE_LEVELS),
    ...listLevels(
      'siblings',
      siblings.reduce((sum, entry) => sum + getPresence(entry, field), 0) / siblings.length,
      COARSE_LEVELS,
    ),
  ]);
  const absent = { ranges: [], features: absence };
  const isFreelance = listClasses(draft.lines[0]?.tokens ?? []).includes('freelance');
  if (field !== 'organisation' || earlier.length === 0 || isFreelance)
    return [...described, absent];
  const inheritance = prefixFeatures('inherited', [kind, ...describeInheritance(draft, earlier)]);
  return [
    ...described,
    absent,
    { ranges: [], isInherited: true, features: [...absence, ...inheritance] },
  ];
}

/** Returns a function that lists the candidates for a field of `entries[index]`. */
export function createCandidateDescriber(
  entries: readonly Entry[],
): (index: number, field: Field) => DescribedCandidate[] {
  const drafts = entries.map((entry): Draft => ({
    ...entry,
    candidates: new Map(
      ENTRY_FIELDS[entry.kind].map((field) => [field, findCandidates(entry, field)]),
    ),
  }));
  return (index, field) => {
    const draft = drafts[index];
    const earlier = drafts.slice(Math.max(0, index - SIBLING_DISTANCE), index);
    const later = drafts.slice(index + 1, index + 1 + SIBLING_DISTANCE);
    return draft ? describeField(draft, earlier, later, field) : [];
  };
}
