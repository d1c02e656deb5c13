import type { RoleField } from './fieldLabels';
import { hasDistinctStyles, type RoleCandidate } from './roleCandidates';
import { findSharedEmployer, type Role } from './sharedEmployer';

/** The best sequence of roles that ends in `role`. */
interface Path {
  role: Role;
  score: number;
  previous?: Path;
}

/** Bonuses for an entry that repeats the layout of the entry above it. */
const LAYOUT_SCORES = {
  sameLine: 0.75,
  sameFont: 0.75,
  lostEmphasis: -2,
  /** The title keeps its style, and the employer lacks the different one that it has above. */
  lostContrast: -2.5,
  swappedStyles: -4,
  sameSeparator: 1,
  /** The field is a whole piece in both. */
  sameExtent: 0.5,
  sameOrder: 0.75,
  sameDistance: 1.25,
  sharedEmployer: 4.5,
};

function isTitleFirst({ title, employer }: Role): boolean | undefined {
  if (!title || !employer) return undefined;
  const { line, lineIndex } = title.first;
  if (lineIndex !== employer.first.lineIndex) return lineIndex < employer.first.lineIndex;
  return line.text.indexOf(title.first.text) < line.text.indexOf(employer.first.text);
}

function getLineDistance({ title, employer }: Role): number | undefined {
  return title && employer && employer.first.lineIndex - title.first.lineIndex;
}

function scoreFieldLayout(field: RoleField, previous: Role, role: Role): number {
  const [above, below] = [previous[field]?.first, role[field]?.first];
  if (!above || !below) return 0;
  const isSameLine = above.lineIndex - previous.anchorIndex === below.lineIndex - role.anchorIndex;
  return (
    (isSameLine ? LAYOUT_SCORES.sameLine : 0) +
    (above.look === below.look ? LAYOUT_SCORES.sameFont : 0) +
    (above.line.isEmphasised && !below.line.isEmphasised ? LAYOUT_SCORES.lostEmphasis : 0) +
    (previous[field]?.isWhole && role[field]?.isWhole ? LAYOUT_SCORES.sameExtent : 0) +
    (above.separator === below.separator ? LAYOUT_SCORES.sameSeparator : 0)
  );
}

function scoreLayout(previous: Role, role: Role): number {
  const employerAbove = previous.employer ?? previous.sharedEmployer;
  const hadContrast = hasDistinctStyles({ title: previous.title, employer: employerAbove });
  const hasSwappedStyles =
    hadContrast &&
    role.title?.first.look === employerAbove?.first.look &&
    role.employer?.first.look === previous.title?.first.look;
  const hasLostContrast =
    hadContrast &&
    role.title?.first.look === previous.title?.first.look &&
    role.employer !== undefined &&
    role.employer.first.look !== employerAbove?.first.look;
  const isRepeated = (getValue: (role: Role) => unknown): boolean =>
    getValue(role) !== undefined && getValue(role) === getValue(previous);
  return (
    scoreFieldLayout('title', previous, role) +
    scoreFieldLayout('employer', previous, role) +
    (isRepeated(isTitleFirst) ? LAYOUT_SCORES.sameOrder : 0) +
    (isRepeated(getLineDistance) ? LAYOUT_SCORES.sameDistance : 0) +
    (hasSwappedStyles ? LAYOUT_SCORES.swappedStyles : 0) +
    (hasLostContrast ? LAYOUT_SCORES.lostContrast : 0) +
    (role.sharedEmployer ? LAYOUT_SCORES.sharedEmployer : 0)
  );
}

function extendPath(previous: Path, candidate: RoleCandidate): Path {
  const sharedEmployer = findSharedEmployer(previous.role, candidate);
  const role = { ...candidate, sharedEmployer };
  return { role, previous, score: previous.score + role.score + scoreLayout(previous.role, role) };
}

function findBestPath(paths: readonly Path[]): Path | undefined {
  const maxScore = Math.max(...paths.map(({ score }) => score));
  return paths.find(({ score }) => score === maxScore);
}

function scoreSequence([first, ...later]: readonly Role[]): number {
  if (!first) return 0;
  return later.reduce<Path>(extendPath, { role: first, score: first.score }).score;
}

/** Compares `roles[index]` with each of `candidates` that fits between its neighbours. */
function findMargin(roles: readonly Role[], index: number, candidates: readonly Role[]): number {
  const [previous, role, next] = [roles[index - 1], roles[index], roles[index + 1]];
  const scoreInContext = (candidate: Role | undefined): number =>
    scoreSequence([previous, candidate, next].flatMap((item) => item ?? []));
  const alternatives = candidates.filter(
    ({ title, employer, startIndex, endIndex }) =>
      // A title that keeps a qualifier, such as its team, is not misread.
      (!role?.title?.text.startsWith(title?.text ?? '') ||
        employer?.text !== role?.employer?.text) &&
      startIndex >= (previous?.endIndex ?? 0) &&
      endIndex <= (next?.startIndex ?? Infinity),
  );
  return scoreInContext(role) - Math.max(...alternatives.map(scoreInContext));
}

/**
 * Selects one candidate for each entry with the Viterbi algorithm. No two headers share a line,
 * and a repeated layout scores higher, so entries with known words decide the others.
 */
export function selectRoles(candidatesByEntry: readonly RoleCandidate[][]): Role[] {
  const [firstCandidates = [], ...laterCandidates] = candidatesByEntry;
  let paths = firstCandidates.map((role): Path => ({ role, score: role.score }));
  for (const candidates of laterCandidates) {
    const previousPaths = paths;
    paths = candidates.flatMap((candidate) => {
      const compatible = previousPaths.filter(({ role }) => role.endIndex <= candidate.startIndex);
      return findBestPath(compatible.map((path) => extendPath(path, candidate))) ?? [];
    });
  }
  const roles: Role[] = [];
  for (let path = findBestPath(paths); path; path = path.previous) roles.unshift(path.role);
  return roles.map((role, index) => ({
    ...role,
    margin: findMargin(roles, index, candidatesByEntry[index] ?? []),
  }));
}
