import { parseTextOrPage } from '@/domain/adverts/page/parsePage';
import { KEY_GETTERS, splitFoldedWords } from '@/domain/adverts/role/mentions';
import { createBloomFilter } from '@/domain/models/bloomFilter';
import { groupItems } from '@/utils/arrays';
import { readCorpus } from '../adverts/corpus';

const MIN_EMPLOYER_COUNT = 6;
/** About 1% of names then pass for common words. */
const CHARACTERS_PER_WORD = 1.7;
/** Tokens that `splitFoldedWords` does not give. */
const OTHER_WORDS = ["'s"];

/** Lists the words that many employers use. Any other word is likely to be a name. */
export function trainModels(corpusDirectory: string): Record<string, object> {
  const { listings, adverts, pages, sites } = readCorpus(corpusDirectory);
  const texts = [
    ...listings.map(({ employer, title, text }) => ({
      owner: employer,
      text: `${title}\n${text}`,
    })),
    ...[...adverts, ...pages].map(({ employers, input }) => ({
      owner: employers[0] ?? '',
      text: parseTextOrPage(input).postingText,
    })),
    ...sites.map(({ name, header, footer }) => ({
      owner: name,
      text: [...header, ...footer].join('\n'),
    })),
  ];
  const counts = new Map<string, number>();
  // The companies of a group share the first word of their names.
  for (const group of groupItems(
    texts,
    ({ owner }) => KEY_GETTERS.employer(owner).split(' ')[0],
  ).values())
    for (const word of new Set(group.flatMap(({ text }) => splitFoldedWords(text))))
      counts.set(word, (counts.get(word) ?? 0) + 1);
  const words = [...counts]
    .filter(([word, count]) => count >= MIN_EMPLOYER_COUNT && !/\d/.test(word))
    .map(([word]) => word)
    .concat(OTHER_WORDS);
  const commonWords = createBloomFilter(words, Math.round(words.length * CHARACTERS_PER_WORD));
  return { 'src/domain/adverts/role/lexicon.model.json': { commonWords } };
}
