import { createAlternation, type WordTable } from '@/domain/importing/career/words/wordTable';

// Lists are regular expressions over folded words. `*` stands for any letters, `~` for an English
// inflection, and `…` for up to four words. Spaces separate words, and commas separate phrases.
// Each holds English, German, French and Spanish, in that order.
type ListTag = (list: TemplateStringsArray) => RegExp;

function createListTag(separator: RegExp, prefix: string, suffix: string): ListTag {
  return (list) => {
    const items = String.raw(list).split(separator).join('|');
    const source = items.replaceAll('*', '[^ ]*').replaceAll(' …', '(?: [^ ]+){0,4}');
    return new RegExp(`${prefix}(?:${source.replaceAll('~', '(?:e|e?s|ed|ing|ly)?')})${suffix}`);
  };
}

export const compileWords = createListTag(/\s+/, '^', '$');
export const compilePhrases = createListTag(/,\s+/, '\\b', '\\b');
export const compileLeadIns = createListTag(/,\s+/, '\\b', '$');
export const compileLeadOuts = createListTag(/,\s+/, '^', '\\b');

export const compileTable = (table: WordTable): RegExp =>
  new RegExp(`^${createAlternation(table)}$`);

export const joinLists = (...lists: RegExp[]): RegExp =>
  new RegExp(lists.map(({ source }) => source).join('|'));
