import { listFeatures, prefixFeatures } from '@/domain/models/features';
import { groupConsecutiveItems } from '@/utils/arrays';
import { hashText } from '@/utils/hash';
import { memoizeByIdentity, memoizeByText } from '@/utils/memoize';
import { classifyTerm } from '../terms';
import type { GuardLanguage } from '../vocabulary/grammar';
import { isConjunction, isEnglishWord, type Word } from '../words';

/** The ids of the words in each class, such as `tool`, separated by spaces. */
export type Lexicon = Record<string, string>;

const LEFT_WINDOW = 7;
const RIGHT_WINDOW = 4;

const hashStem = memoizeByText((stem) => hashText(stem, 5));

/** Words are hashed, so that the model file holds no names. */
export const getWordId = ({ stem, isAcronym }: Word): string =>
  hashStem(isAcronym ? stem.toUpperCase() : stem);

const indexLexicon = memoizeByIdentity((lexicon: Lexicon) => {
  const classesById = new Map<string, string>();
  for (const [name, ids] of Object.entries(lexicon))
    for (const id of ids.split(' ')) classesById.set(id, (classesById.get(id) ?? '') + name);
  return classesById;
});

export const getWordClass = (word: Word, lexicon: Lexicon): string =>
  indexLexicon(lexicon).get(getWordId(word)) ?? '';

/** Reduces "McKinsey" to "XxXx", and "B2" to "X0". */
const getShape = memoizeByText((text) => {
  if (/^(?:19|20)\d\d$/.test(text)) return 'year';
  const classes = text.replace(/\p{Lu}/gu, 'X').replace(/[^X\d.&'’]+/gu, 'x');
  return classes.replace(/X{3,}/, 'XXX').replace(/\d+/g, '0').replace('’', "'").slice(0, 5);
});

/** Faster than `Array.join`. */
const joinPair = (first = '', second = ''): string => `${first},${second}`;

const startsChunk = (word: Word, previous: Word): boolean =>
  !(word.previous && word.isContent && previous.isContent) ||
  (word.isCapitalised !== previous.isCapitalised && word.separator !== '-');

/** Returns the features of each word of a sentence. None depends on the user's evidence. */
export function listWordFeatures(
  words: Word[],
  language: GuardLanguage,
  lexicon: Lexicon,
): string[][] {
  const shapes = words.map(({ text }) => getShape(text));
  const ids = words.map((word) => (/^\d+$/.test(word.key) ? getShape(word.text) : getWordId(word)));
  const classes = words.map((word, index) =>
    word.isContent ? getWordClass(word, lexicon) : ids[index],
  );
  const separators = words.map(({ start, separator }) =>
    start > 0 ? separator.trim().slice(-1) : '^',
  );
  const [leftFeatures, rightFeatures] = [prefixFeatures('left', ids), prefixFeatures('right', ids)];
  // The indexes of the last content word, and of the last word that is no part of a list of names.
  let [end, governor, listLead] = [0, -1, -1];
  let earlierTerm = '';

  return groupConsecutiveItems(words, startsChunk).flatMap((chunk) => {
    const start = end;
    end += chunk.length;
    const lead = [ids[start - 1], separators[start]].join('');
    const chunkFeatures = listFeatures({
      lead,
      governor: ids[governor] ?? '',
      governorLead: joinPair(ids[governor], lead),
      governorClass: joinPair(classes[governor], lead),
      listLead: joinPair(ids[listLead - 1], ids[listLead]),
      follower: joinPair(separators[end], ids[end]),
      first: ids[start],
      last: ids[end - 1],
      lastClass: classes[end - 1],
      earlierTerm: joinPair(earlierTerm, classes[start - 1]),
      laterTerm: words
        .slice(end - 1, end + RIGHT_WINDOW)
        .map(classifyTerm)
        .find(Boolean),
    });
    return chunk.map((word, offset) => {
      const index = start + offset;
      if (word.isContent) governor = index;
      earlierTerm = classifyTerm(word) ?? (word.isGeneric ? '' : earlierTerm);
      if (index === 0 || !(word.isCapitalised || isConjunction(word))) listLead = index;
      return listFeatures({
        id: ids[index],
        form: `${language},${index === 0},${shapes[index]},${isEnglishWord(word)}`,
        class: classes[index],
        classShape: `${classes[index]},${shapes[index]},${language === 'de'}`,
        term: classifyTerm(word),
        suffix2: word.isAcronym ? word.text[0] : word.key.slice(-2),
        suffix3: word.key.length > 4 && word.key.slice(-3),
        suffix5: word.key.length > 6 && word.key.slice(-5),
        separators: joinPair(separators[index], separators[index + 1] ?? '$'),
        shapes: `${language === 'de'},${joinPair(shapes[index - 1], shapes[index])},${shapes[index + 1] ?? ''}`,
        previous: ids[index - 1],
        previous2: ids[index - 2],
        previousClass: joinPair(classes[index - 1], separators[index]),
        previousPair: joinPair(ids[index - 1], ids[index]),
        next: ids[index + 1],
        nextClass: joinPair(classes[index + 1], separators[index + 1]),
        nextSuffix: word.next?.key.slice(-2),
        nextPair: joinPair(ids[index], ids[index + 1]),
      }).concat(
        chunkFeatures,
        leftFeatures.slice(Math.max(0, index - LEFT_WINDOW), index),
        rightFeatures.slice(index + 2, index + 1 + RIGHT_WINDOW),
      );
    });
  });
}
