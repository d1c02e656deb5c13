import { clausesOf, trimMarks, type Clause } from './pieces';
import { isDepartment, isLegalForm, namesJob, namesOrganisation, titleScore } from './vocabulary';

interface SplitRole {
  /** The title and the employer, in the order written. */
  names: string[];
  town?: string;
}

const AT = /\s(?:at|@|bei|chez)\s|\s@/i;
const JOINING_WORD = /^(?:of|for|in|to|and|[&/]|i+|\d+|\(.*)$/i;

export function lowest<Item>(
  items: readonly Item[],
  rank: (item: Item) => number,
): Item | undefined {
  const ranks = items.map(rank);
  return items[ranks.indexOf(Math.min(...ranks))];
}

function cutAt(piece: string, ...cuts: (number | undefined)[]): string[] {
  const ends = cuts.map((cut) => cut ?? piece.length);
  return [0, ...ends].map((start, index) => trimMarks(piece.slice(start, ends[index])));
}

/** "Analyst at Contoso", but not "Analyst, University of Texas at Austin". */
function splitAtAt(piece: string): SplitRole | undefined {
  const at = AT.exec(piece);
  if (!at) return undefined;
  const [title = '', , employer = ''] = cutAt(piece, at.index, at.index + at[0].length);
  const isTitle = clausesOf(title).every(({ text }) => titleScore(text) >= 0);
  return isTitle ? { names: [title, employer] } : undefined;
}

export function namesBoth(piece: string): boolean {
  return namesJob(splitAtAt(piece)?.names[0] ?? '');
}

/** "Director, Finance, Contoso, Otley", or "Contoso, Otley - Director". */
function splitAtClause(piece: string, [first, ...rest]: Clause[]): SplitRole | undefined {
  if (!first || rest.length === 0) return undefined;
  const title = lowest([first, ...rest], ({ text }) => -titleScore(text));
  if (title !== first && titleScore(first.text) < 1) {
    const [employer = '', town, job = ''] = cutAt(piece, rest[0]?.start, title?.start);
    return { names: [employer, job], town };
  }
  const candidates = rest.filter(({ text }) => titleScore(text) < 2 && !isDepartment(text));
  const employer = candidates.find(({ text }) => namesOrganisation(text)) ?? candidates[0];
  if (!employer) return undefined;
  const next = rest.find(({ start, text }) => start > employer.start && !namesOrganisation(text));
  const [job = '', name = '', town] = cutAt(piece, employer.start, next?.start);
  return titleScore(job) < 0 ? undefined : { names: [job, name], town };
}

/** "Data Analyst Contoso Ltd", where only a change of font, or the words, show the join. */
function splitAtWord(piece: string, leads: readonly string[]): SplitRole | undefined {
  const words = piece.split(' ');
  const heads = words.slice(1).map((_word, index) => words.slice(0, index + 1).join(' '));
  const join = heads.find((head, index) => {
    const [last = '', next = ''] = words.slice(index);
    const tail = piece.slice(head.length + 1);
    if (JOINING_WORD.test(next) || namesJob(head) === namesJob(tail)) return false;
    if (leads.includes(head)) return true;
    if (namesJob(last)) return tail.includes(' ') && titleScore(tail) < -2;
    return index > 0 && namesJob(tail) && isLegalForm(last) && !isLegalForm(next);
  });
  return join ? { names: cutAt(piece, join.length) } : undefined;
}

/** Splits "Editor for the Fabrikam Trust", but not "Product Manager for Payments". */
function splitAtPreposition(piece: string): SplitRole | undefined {
  const [, title = '', employer = ''] =
    /^(.+?) (?:for|with) (?:the )?(\p{Lu}.*)$/u.exec(piece) ?? [];
  return titleScore(title) > 2 && namesOrganisation(employer)
    ? { names: [title, employer] }
    : undefined;
}

/** Splits a piece that holds both a title and an employer. Tries the most reliable separator first. */
export function splitRole(piece: string, leads: readonly string[]): SplitRole | undefined {
  const [, bracketed = ''] = /\(([^()]*)\)$/.exec(piece) ?? [];
  const hasBracketedName = namesJob(bracketed) || namesOrganisation(bracketed);
  return (
    splitAtAt(piece) ??
    splitAtClause(piece, clausesOf(piece, 'commasAndDashes')) ??
    splitAtPreposition(piece) ??
    splitAtWord(piece, leads) ??
    splitAtClause(piece, clausesOf(piece, hasBracketedName ? 'all' : 'slashes'))
  );
}
