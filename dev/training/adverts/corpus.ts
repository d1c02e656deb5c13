import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { KEY_GETTERS } from '@/domain/adverts/role/mentions';
import type { PhraseLabel } from '@/domain/adverts/role/role.types';
import { computeHash } from '@/utils/hash';

/** A row of a job board's data. `text` is the advert's body, without its heading. */
export interface Listing extends Record<PhraseLabel, string> {
  language: string;
  text: string;
}

/** A page's HTML or an advert's text, with every value that counts as right. */
export interface LabelledAdvert {
  input: string;
  titles: string[];
  employers: string[];
}

/** The lines above and below the content of an organisation's web page. */
interface Site {
  name: string;
  header: string[];
  footer: string[];
}

interface Name {
  language: string;
  kind: PhraseLabel;
  text: string;
}

/** Each property is a JSON Lines file of that name in the corpus directory. */
export interface Corpus {
  listings: Listing[];
  adverts: LabelledAdvert[];
  /** Whole pages, as HTML or as copied text. */
  pages: LabelledAdvert[];
  sites: Site[];
  names: Name[];
}

export function readCorpus(directory: string): Corpus {
  const readRows = <Row>(name: keyof Corpus): Row[] =>
    readFileSync(join(directory, `${name}.jsonl`), 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line) as Row);
  return {
    listings: readRows('listings'),
    adverts: readRows('adverts'),
    pages: readRows('pages'),
    sites: readRows('sites'),
    names: readRows('names'),
  };
}

/** Returns half 0 or half 1 of `corpus`. No employer is in both. */
export function selectHalf(
  { listings, adverts, pages, sites, names }: Corpus,
  half: number,
): Corpus {
  const isInHalf = (name = ''): boolean => computeHash(KEY_GETTERS.employer(name)) % 2 === half;
  return {
    listings: listings.filter(({ employer }) => isInHalf(employer)),
    adverts: adverts.filter(({ employers }) => isInHalf(employers[0])),
    pages: pages.filter(({ employers }) => isInHalf(employers[0])),
    sites: sites.filter(({ name }) => isInHalf(name)),
    names: names.filter(({ text }) => isInHalf(text)),
  };
}
