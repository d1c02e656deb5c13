/**
 * Compiles a list of folded words, in English, German, French and Spanish. Each is a regular
 * expression in which `*` stands for any letters, and `~` for an English inflection.
 */
export function compileWords(list: TemplateStringsArray): RegExp {
  const source = String.raw(list).replace(/\s+/g, '|').replaceAll('*', '.*');
  return new RegExp(`^(?:${source.replaceAll('~', '(?:e|e?s|ed|ing|ly)?')})$`);
}

export const joinLists = (...lists: RegExp[]): RegExp =>
  new RegExp(lists.map(({ source }) => source).join('|'));
