import { COMPOUND_HEAD, TERM_TABLES } from './vocabulary/terms';

export interface Term {
  name: string;
  kind: keyof typeof TERM_TABLES;
  spellings: string[];
  broaderNames: string[];
}

type Token = { text: string; key: string; isCapitalised: boolean; next?: Token };
type Spelling = { term: Term; parts: string[] };

const INFLECTIONS = ['', 's', 'e', 'es', 'ee', 'em', 'en', 'er', 'in', 'o', 'a', 'os', 'as'];

function listKeys(part: string): string[] {
  const key = part.toLowerCase();
  return key.endsWith('~') ? INFLECTIONS.map((ending) => key.replace('~', ending)) : [key];
}

const termsByName = new Map<string, Term>();
const spellingsByFirstKey = new Map<string | undefined, Spelling[]>();
for (const [kind, table] of Object.entries(TERM_TABLES) as [Term['kind'], string][]) {
  for (const entry of table.trim().split(/;\s+/)) {
    const [spellings = [], broader = []] = entry.split(' > ').map((list) => list.split(/,\s+/));
    const term = { name: spellings[0] ?? '', kind, spellings, broaderNames: broader };
    termsByName.set(term.name, term);
    for (const parts of spellings.map((spelling) => spelling.split(' ')))
      for (const key of listKeys(parts[0] ?? ''))
        spellingsByFirstKey.set(key, [...(spellingsByFirstKey.get(key) ?? []), { term, parts }]);
  }
}

function matchesParts(token: Token | undefined, [part, ...rest]: string[]): boolean {
  if (part === undefined) return true;
  if (!token || !listKeys(part).includes(token.key)) return false;
  const countCapitals = (text: string): number => text.replace(/[^A-Z]/g, '').length;
  return countCapitals(token.text) >= countCapitals(part) && matchesParts(token.next, rest);
}

/** Returns the longest spelling of a term that starts at `token`, or the one that ends it. */
export function findSpelling(token: Token): Spelling | undefined {
  const spellings = spellingsByFirstKey.get(token.key);
  const matches = spellings?.filter(({ parts }) => matchesParts(token, parts));
  if (matches) return matches.sort((a, b) => b.parts.length - a.parts.length)[0];
  const head = token.isCapitalised ? COMPOUND_HEAD.exec(token.key)?.[0] : undefined;
  return spellingsByFirstKey.get(head)?.find(({ parts }) => parts.length === 1);
}

/** Whether whoever holds the term `heldName` also holds `claimedName`, as a BSc is a degree. */
export function impliesTerm(heldName: string, claimedName: string): boolean {
  const broaderNames = termsByName.get(heldName)?.broaderNames ?? [];
  return heldName === claimedName || broaderNames.some((name) => impliesTerm(name, claimedName));
}
