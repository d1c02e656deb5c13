import { COMPOUND_HEAD, TERM_TABLE } from './vocabulary/terms';

type Token = { text: string; key: string; term?: string; next?: Token };
type Spelling = { term: string; parts: string[] };

const INFLECTIONS = ['', 's', 'e', 'es', 'ee', 'em', 'en', 'er', 'in', 'o', 'a', 'os', 'as'];

function listKeys(part: string): string[] {
  const key = part.toLowerCase();
  return key.endsWith('~') ? INFLECTIONS.map((ending) => key.replace('~', ending)) : [key];
}

const broaderTerms = new Map<string, string[]>();
const spellingsByFirstKey = new Map<string | undefined, Spelling[]>();
for (const entry of TERM_TABLE.split(/;\s+/)) {
  const [spellings = [], broader = []] = entry.split(' > ').map((list) => list.split(/,\s+/));
  const [term = ''] = spellings;
  broaderTerms.set(term, broader);
  for (const parts of spellings.map((spelling) => spelling.split(' ')))
    for (const key of listKeys(parts[0] ?? ''))
      spellingsByFirstKey.set(key, [...(spellingsByFirstKey.get(key) ?? []), { term, parts }]);
}

function matchesParts(token: Token | undefined, [part, ...rest]: string[]): boolean {
  if (part === undefined) return true;
  if (!token || !listKeys(part).includes(token.key)) return false;
  const countCapitals = (text: string): number => text.replace(/[^A-Z]/g, '').length;
  return countCapitals(token.text) >= countCapitals(part) && matchesParts(token.next, rest);
}

/** Marks the longest spelling of a term that starts at `token`, or else the one that ends it. */
export function assignTerm(token: Token, index: number, tokens: Token[]): void {
  const headSpellings = spellingsByFirstKey.get(COMPOUND_HEAD.exec(token.key)?.[0]) ?? [];
  const matches =
    spellingsByFirstKey.get(token.key)?.filter(({ parts }) => matchesParts(token, parts)) ??
    headSpellings.filter(({ parts }) => parts.length === 1);
  const [longest] = matches.sort((a, b) => b.parts.length - a.parts.length);
  if (token.term || !longest) return;
  for (const part of tokens.slice(index, index + longest.parts.length)) part.term = longest.term;
}

/** Whether whoever holds the term `held` also holds `claimed`, as a BSc is a degree. */
export const impliesTerm = (held: string, claimed: string): boolean =>
  held === claimed || !!broaderTerms.get(held)?.some((term) => impliesTerm(term, claimed));

const TERM_CLASSES = ['degree', 'licence', 'certificate', 'qualification', 'training', 'honours'];

export const classifyTerm = ({ term }: { term?: string }): string | undefined =>
  term && TERM_CLASSES.find((termClass) => impliesTerm(term, termClass));
