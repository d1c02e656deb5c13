// In the grammar, [tag words] marks a span.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { TAGS, type Tag } from '~/functions/src/ai/guard/tagging/tags';
import type { GuardLanguage } from '~/functions/src/ai/guard/vocabulary/grammar';
import { isConjunction, splitWords, type Word } from '~/functions/src/ai/guard/words';
import { expandTemplate, readGrammar, type Grammar } from '../grammar';

export interface LabelledSentence {
  text: string;
  language: GuardLanguage;
  /** For each word, every tag that counts as right. */
  labels: (readonly Tag[])[];
}

const GRAMMARS: { name: string; language: GuardLanguage; sentenceCount: number }[] = [
  { name: 'en', language: 'en', sentenceCount: 28_000 },
  { name: 'de', language: 'de', sentenceCount: 10_000 },
  { name: 'fr', language: 'romance', sentenceCount: 6000 },
  { name: 'es', language: 'romance', sentenceCount: 6000 },
];

const SPAN_OR_PLAIN_TEXT = /\[(\w+) (the )?([^[\]]*)\]|[^[]+/g;

export function listGrammarFiles(name: string): string[] {
  const directory = join(__dirname, 'grammar', name);
  return readdirSync(directory).map((file) => join(directory, file));
}

/** Applies the spelling rules that the grammar leaves out: "an", French elision and the first capital. */
export function generateSentence(grammar: Grammar, name: string, random: () => number): string {
  let text = expandTemplate('{sentence}', grammar, random).replace(/ +(?=[ ,]|$)|^ +/g, '');
  if (name === 'en') text = text.replace(/\ba (?=(?:\[\w+ )?[aeioAEIO])/g, 'an ');
  if (name === 'fr')
    text = text.replace(/(?<=^| )([dl])(?:' |[ea] (?=(?:\[\w+ )?[aeéiou]))/g, "$1'");
  return text.replace(/(?<=^(?:\[\w+ )?)\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** Returns the words of `markup`, each with the tag of its span. */
function parseMarkup(markup: string): { text: string; words: Word[] } {
  const tagsByOffset: Tag[] = [];
  const text = markup.replace(SPAN_OR_PLAIN_TEXT, (part, ...groups: (string | undefined)[]) => {
    const [name = 'other', article = '', content = part] = groups;
    const tag = TAGS.find((other) => other === name);
    if (!tag) throw new Error(`Unknown tag ${name} in: ${markup}`);
    tagsByOffset.push(...Array<Tag>(article.length).fill('other'));
    tagsByOffset.push(...Array<Tag>(content.length).fill(tag));
    return article + content;
  });
  if (/[[\]<>{}|]/.test(text)) throw new Error(`Unbalanced or nested markup in: ${markup}`);
  const words = splitWords(text);
  for (const word of words) word.tag = tagsByOffset[word.start] ?? 'other';
  return { text, words };
}

/** Tags the links in "A and B" and "degree in Law", since a label sees only its neighbours' labels. */
function tagLinks(words: Word[]): void {
  words.forEach(({ tag }, index) => {
    const earlierIndex = words.slice(0, index).findLastIndex((word) => word.tag !== 'other');
    const [earlierTag, links] = [words[earlierIndex]?.tag, words.slice(earlierIndex + 1, index)];
    if (links.length > 3 || links.some((word) => word.isContent || /\d/.test(word.key))) return;
    const startsSubject =
      tag === 'subject' && (earlierTag === 'cue' || earlierTag === 'credential');
    if (links.some(isConjunction) ? tag === earlierTag : startsSubject)
      for (const link of links) link.tag = tag;
  });
}

export function* generateSentences(random: () => number): Generator<LabelledSentence> {
  for (const { name, language, sentenceCount } of GRAMMARS) {
    const grammar = readGrammar(['shared', name].flatMap(listGrammarFiles));
    for (let count = 0; count < sentenceCount; count += 1) {
      const { text, words } = parseMarkup(generateSentence(grammar, name, random));
      tagLinks(words);
      yield { text, language, labels: words.map(({ tag }) => [tag]) };
    }
  }
}
