import { EMPLOYER_LABEL, isAnnotation, TITLE_LABEL, type EntryLine } from './entryLines';
import { isProse } from './pieces';
import { couldBeTown, isPlace, splitPlace } from './places';
import { lowest, namesBoth, splitRole } from './splitRole';
import { hasLegalForm, isDepartment, titleScore } from './vocabulary';

/** What the top of a job says, besides its dates. */
export interface Role {
  /** A title and an employer, or one of them, in the order written. */
  names: string[];
  location?: string;
  /** Anything more, such as a team or a client. */
  others: string[];
}

type Names = Omit<Role, 'location'> & { town?: string };

const LABELLED = 10;

function scoreOf(name: string): number {
  if (TITLE_LABEL.test(name)) return LABELLED;
  return EMPLOYER_LABEL.test(name) ? -LABELLED : titleScore(name);
}

/** Lower is likelier. Pieces in `locatedNames` are followed by a place, as employers usually are. */
function rankEmployer(piece: string, locatedNames: readonly string[]): number {
  if (EMPLOYER_LABEL.test(piece)) return -3;
  if (hasLegalForm(piece)) return -2;
  const rank = Math.max(scoreOf(piece), Number(isDepartment(piece)));
  return rank === 0 && locatedNames.includes(piece) ? -1 : rank;
}

function selectNames(pieces: readonly string[], header: readonly EntryLine[]): Names {
  const title = lowest(pieces, (piece) => -scoreOf(piece));
  if (!title) return { names: [], others: [] };
  const remainingPieces = pieces.filter((piece) => piece !== title);
  const locatedNames = header.flatMap(findLocatedName);
  const employer = lowest(remainingPieces, (piece) => rankEmployer(piece, locatedNames));

  const leads = header.flatMap(({ lead }) => lead ?? []);
  const split = Math.abs(scoreOf(title)) < LABELLED ? splitRole(title, leads) : undefined;
  const titleHasEmployer = namesBoth(title) || split?.names.some((name) => titleScore(name) < -2);
  const prefersSplit =
    !employer || (titleHasEmployer && scoreOf(employer) >= 0 && pieces[0] === title);
  if (split && prefersSplit) return { ...split, others: remainingPieces };
  const isName = (piece: string): boolean => piece === title || piece === employer;
  return { names: pieces.filter(isName), others: pieces.filter((piece) => !isName(piece)) };
}

/** Returns "Contoso" for the line "Contoso | Leeds, UK". */
function findLocatedName({ pieces: [first, second] }: EntryLine): string[] {
  return first && second && isPlace(second) ? [first] : [];
}

/** A sentence in a header describes the job. It is never taken as a title or an employer. */
function isDescription(text: string): boolean {
  return isProse(text) && Math.abs(scoreOf(text)) <= 2;
}

/** Keeps "Leeds, UK" and drops "Leeds" when a header has both. */
function removeRepeatedPlaces(places: readonly string[]): string[] {
  return [...new Set(places)].filter(
    (place) => !places.some((other) => other !== place && other.includes(place)),
  );
}

export function readRole(header: readonly EntryLine[]): Role {
  const pieces = header.flatMap((line) => line.pieces);
  const splitPieces = pieces.filter((piece) => !isAnnotation(piece)).map(splitPlace);
  const { names, town, others } = selectNames(
    [...new Set(splitPieces.map(({ name }) => name).filter(Boolean))],
    header,
  );
  const located = splitPieces.find((piece) => piece.place);
  // In "Otley, UK", a name that is neither the title nor the employer is the town.
  const unlistedTown = others.find((text) => text === located?.name && couldBeTown(text));
  const descriptions = [...names, town ?? ''].filter(isDescription);
  const places = removeRepeatedPlaces(splitPieces.flatMap(({ place }) => place ?? []));
  const locationParts = [town ?? unlistedTown, ...places].filter(
    (part) => part && !descriptions.includes(part),
  );
  return {
    names: names.filter((name) => !descriptions.includes(name)),
    others: [
      ...descriptions,
      ...others.filter((text) => !locationParts.includes(text)),
      ...pieces.filter(isAnnotation),
    ],
    location: locationParts.join(', ') || undefined,
  };
}

/** Above zero where the role's words show that its title comes first. */
export function titleFirstScore({ names: [first, second] }: Role): number {
  return first && second ? scoreOf(first) - scoreOf(second) : 0;
}

/** `habit` is the other jobs' titleFirstScore, which settles what this one's words leave open. */
export function titleAndEmployer(role: Role, habit: number): { title: string; employer: string } {
  const [first = '', second = ''] = role.names;
  const isTitleFirst = second
    ? titleFirstScore(role) + 1.5 * Math.sign(habit) >= 0
    : scoreOf(first) > 0;
  const [title, employer] = isTitleFirst ? [first, second] : [second, first];
  return { title: title.replace(TITLE_LABEL, ''), employer: employer.replace(EMPLOYER_LABEL, '') };
}
