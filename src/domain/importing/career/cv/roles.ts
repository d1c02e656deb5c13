import { EMPLOYER_LABEL, TITLE_LABEL, type EntryLine } from './entryLines';
import { clausesOf, trimMarks } from './pieces';
import { splitPlace } from './places';
import { isDepartment, isLegalForm, namesJob, namesOrganisation, titleScore } from './vocabulary';

/** What the top of a job says, besides its dates. */
export interface Role {
  /** A title and an employer, or one of them, in the order written. */
  names: string[];
  location?: string;
  /** Anything more, such as a team or a client. */
  others: string[];
}

type Names = Omit<Role, 'location'> & { town?: string };

const AT = /\s(?:at|@|bei|chez)\s|\s@/i;
const JOINING_WORD = /^(?:of|for|in|to|and|[&/]|i+|\d+)$/i;

function scoreOf(name: string): number {
  if (TITLE_LABEL.test(name)) return 10;
  return EMPLOYER_LABEL.test(name) ? -10 : titleScore(name);
}

function lowest<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.min(...scores))];
}

function cutAt(piece: string, ...cuts: (number | undefined)[]): string[] {
  const ends = cuts.map((cut) => cut ?? piece.length);
  return [0, ...ends].map((start, index) => trimMarks(piece.slice(start, ends[index])));
}

/** "Director, Finance, Contoso, Otley", or "Contoso, Otley - Director". */
function splitAtClause(piece: string): Names | undefined {
  const [first, ...rest] = clausesOf(piece);
  if (!first || rest.length === 0) return undefined;
  const title = lowest([first, ...rest], ({ text }) => -titleScore(text));
  if (title !== first && titleScore(first.text) < 1) {
    const isBracketed = piece.charAt((rest[0]?.start ?? 0) - 1) === '(';
    const [employer = '', town, job = ''] = cutAt(
      piece,
      (isBracketed ? title : rest[0])?.start,
      title?.start,
    );
    return { names: [employer, job], town, others: [] };
  }
  const isAside = ({ text, start }: typeof first): boolean =>
    piece.charAt(start - 1) === '(' && !namesOrganisation(text);
  const candidates = rest.filter(
    (clause) => titleScore(clause.text) < 2 && !isDepartment(clause.text) && !isAside(clause),
  );
  const employer = candidates.find(({ text }) => namesOrganisation(text)) ?? candidates[0];
  if (!employer) return undefined;
  const next = rest.find(
    (clause) =>
      clause.start > employer.start &&
      piece.charAt(clause.start - 1) !== '(' &&
      !namesOrganisation(clause.text),
  );
  const [job = '', name = '', town] = cutAt(piece, employer.start, next?.start);
  return titleScore(job) < 0 ? undefined : { names: [job, name], town, others: [] };
}

/** "Data Analyst Contoso Ltd", where only a change of font, or the words, show the join. */
function splitAtWord(piece: string, leads: readonly string[]): Names | undefined {
  const words = piece.split(' ');
  const joins = words.slice(1).map((_word, index) => words.slice(0, index + 1).join(' '));
  const join = joins.find((head, index) => {
    const [last = '', next = ''] = words.slice(index);
    const tail = piece.slice(head.length + 1);
    if (JOINING_WORD.test(next) || next.startsWith('(') || namesJob(head) === namesJob(tail))
      return false;
    if (leads.includes(head)) return true;
    return namesJob(last)
      ? index + 2 < words.length && titleScore(tail) < -2
      : index > 0 && /\p{L}/u.test(last) && isLegalForm(last) && !isLegalForm(next);
  });
  return join ? { names: cutAt(piece, join.length), others: [] } : undefined;
}

function splitPiece(piece: string, leads: readonly string[]): Names | undefined {
  if (TITLE_LABEL.test(piece) || EMPLOYER_LABEL.test(piece)) return undefined;
  const at = AT.exec(piece);
  const [job = '', , employer = ''] = at ? cutAt(piece, at.index, at.index + at[0].length) : [];
  if (at && titleScore(job) >= 0 && !clausesOf(job).some(({ text }) => titleScore(text) < 0))
    return { names: [job, employer], others: [] };
  return splitAtClause(piece) ?? splitAtWord(piece, leads);
}

function namesAmong(pieces: readonly string[], leads: readonly string[]): Names {
  const title = lowest(pieces, (piece) => -scoreOf(piece));
  if (!title) return { names: [], others: [] };
  const rest = pieces.filter((piece) => piece !== title);
  const employer = lowest(
    rest,
    (piece) =>
      Math.max(scoreOf(piece), EMPLOYER_LABEL.test(piece) ? -9 : -1) + rest.indexOf(piece) * 1.5,
  );
  const split = splitPiece(title, leads);
  const holdsEmployer = AT.test(title) || split?.names.some((name) => titleScore(name) < -2);
  if (
    split &&
    (!employer ||
      (holdsEmployer && scoreOf(employer) >= 0 && scoreOf(employer) < 3 && pieces[0] === title))
  )
    return { ...split, others: rest };
  const isName = (piece: string): boolean => piece === title || piece === employer;
  return { names: pieces.filter(isName), others: pieces.filter((piece) => !isName(piece)) };
}

export function readRole(header: readonly EntryLine[]): Role {
  const placed = header.flatMap(({ pieces }) => pieces.map(splitPlace));
  const { names, town, others } = namesAmong(
    [...new Set(placed.map(({ name }) => name).filter(Boolean))],
    header.flatMap(({ lead }) => lead ?? []),
  );
  const place = placed.find((piece) => piece.place)?.place;
  return { names, others, location: [town, place].filter(Boolean).join(', ') || undefined };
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
