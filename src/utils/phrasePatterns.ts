// A vocabulary is written as folded text, with a comma after each phrase. In a phrase, `*` stands
// for the rest of a word, `~` for up to three words, and `(a|b)` for a choice.

function joinPhrases(lists: readonly string[]): string {
  const phrases = lists.flatMap((list) => list.split(',')).map((phrase) => phrase.trim());
  return phrases
    .filter(Boolean)
    .join('|')
    .replace(/\|\n */g, '|')
    .replace(/\s+/g, ' ')
    .replace(/\((?!\?)/g, '(?:')
    .replace(/\*/g, '[a-z]{0,24}')
    .replace(/~ /g, '(?:[^ ]{1,30} ){0,3}');
}

export function createPhrasePattern(...lists: string[]): RegExp {
  return new RegExp(`\\b(?:${joinPhrases(lists)})(?![a-z])`);
}

/** Where several phrases match, the one that is listed first wins. */
export function createPrefixPattern(...lists: string[]): RegExp {
  return new RegExp(`^(?:${joinPhrases(lists)})(?![a-z])`);
}

export function createExactPattern(...lists: string[]): RegExp {
  return new RegExp(`^(?:${joinPhrases(lists)})$`);
}
