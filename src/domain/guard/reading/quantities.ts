import { isIn } from '../vocabulary/isIn';
import {
  AMOUNT_WORDS,
  CURRENCY_PREFIXES,
  FRACTIONS,
  NUMBER_WORDS,
  RATE_INTERVALS,
  SCALES,
  UNIT_WORDS,
} from '../vocabulary/quantities';
import type { Unit } from '../vocabulary/quantities';
import { readDates } from './dateMentions';
import type { Sentence, Word } from './sentences';
import {
  isContent,
  isHyphenated,
  phraseBefore,
  phraseFrom,
  runsOn,
  spanOf,
  stemsOf,
} from './words';
import type { Span } from './words';

export interface Quantity extends Span {
  value: number;
  unit: Unit;
  /** The entry of `RATE_INTERVALS` that follows the amount. */
  rateInterval?: RegExp;
  /** Stems of the nearest words on each side, which say what is being counted. */
  before: string[];
  after: string[];
  /** Stems of the noun phrase that directly follows the amount. */
  nouns: string[];
}

interface Amount {
  value: number;
  unit?: Unit;
  length: number;
}

function inDigits(word: Word): Amount | undefined {
  const [, digits, ending = ''] = /^(\d[\d,.:]*)(.*)$/.exec(word.key) ?? [];
  if (!digits) return undefined;
  const isGrouped = /^[1-9]\d{0,2}(?:\.\d{3})+$/.test(digits);
  const value = parseFloat(digits.replace(isGrouped ? /\./g : /[,:]/g, ''));
  return { value: value * (SCALES.get(ending) ?? 1), unit: UNIT_WORDS.get(ending), length: 1 };
}

function inWords(word: Word, next: Word | undefined): Amount | undefined {
  const value =
    NUMBER_WORDS.get(word.key) ?? (word.key.length > 2 ? SCALES.get(word.key) : undefined);
  if (value === undefined) return undefined;
  const nextKey = next?.key ?? '';
  // "One of the team" and "one-to-one" count nothing.
  if (value === 1 && !SCALES.has(nextKey) && !UNIT_WORDS.has(nextKey)) return undefined;
  const ones = value >= 20 ? NUMBER_WORDS.get(nextKey) : undefined;
  return { value: value + (ones ?? 0), length: ones ? 2 : 1 };
}

function readAmount(words: readonly Word[], index: number, word: Word): Amount | undefined {
  const implied = AMOUNT_WORDS.find((amount) => isIn(amount.words, word));
  if (implied) return { value: implied.value, unit: implied.unit, length: 1 };
  const fraction = FRACTIONS.get(word.key);
  if (
    fraction &&
    /^(?:by|over|nearly|almost|than) (?:a|one)$/.test(
      `${words[index - 2]?.key} ${words[index - 1]?.key}`,
    )
  )
    return { value: fraction, unit: 'percent', length: 1 };

  const amount = inDigits(word) ?? inWords(word, words[index + 1]);
  const scale = amount && SCALES.get(words[index + amount.length]?.key ?? '');
  if (!scale) return amount;
  const [link, tens, ones] = words.slice(index + amount.length + 1, index + amount.length + 4);
  const rest = scale === 100 && link?.key === 'and' && tens ? inWords(tens, ones) : undefined;
  return {
    value: amount.value * scale + (rest?.value ?? 0),
    length: amount.length + 1 + (rest ? rest.length + 1 : 0),
  };
}

function toQuantity(sentence: Sentence, index: number, amount: Amount): Quantity {
  const { words } = sentence;
  const endIndex = index + amount.length;
  const { start, end } = spanOf(words.slice(index, endIndex));
  const following = sentence.text.slice(end - sentence.start, end - sentence.start + 10);
  const [percent = ''] = /^(?: ?%| per cent)/.exec(following) ?? [];
  const [currency = ''] = /\p{Sc}$/u.exec(words[index]?.gap ?? '') ?? [];
  const isMoney =
    currency !== '' ||
    isIn(CURRENCY_PREFIXES, words[index - 1]) ||
    /^ ?\p{Sc}(?!\d)/u.test(following);
  // `30 Year 4 pupils` are not thirty years.
  const unitWord = /^\d$/.test(words[endIndex + 1]?.key ?? '') ? undefined : words[endIndex];
  const named = amount.unit ?? UNIT_WORDS.get(unitWord?.key ?? '') ?? 'count';
  const nextWords = words
    .slice(endIndex, endIndex + 3)
    .map(({ key }) => key)
    .join(' ');
  return {
    start: start - currency.length,
    end: end + percent.length,
    value: Number(amount.value.toPrecision(12)),
    unit: percent ? 'percent' : isMoney ? 'money' : named,
    rateInterval: RATE_INTERVALS.find((pattern) => pattern.test(nextWords)),
    before: stemsOf(phraseBefore(words, index, () => true)).reverse(),
    after: stemsOf(phraseFrom(words, endIndex, () => true)),
    nouns: stemsOf(
      phraseFrom(
        words,
        endIndex,
        (word) => isHyphenated(word) || (runsOn(word) && isContent(word)),
      ),
    ),
  };
}

/** Every amount in a sentence, in digits or in words. Dates are not amounts. */
export function readQuantities(sentence: Sentence): Quantity[] {
  const dateEnds = new Map(readDates(sentence.words).map(({ first, last }) => [first, last]));
  const quantities: Quantity[] = [];
  let readUpTo = -1;
  sentence.words.forEach((word, place) => {
    readUpTo = Math.max(readUpTo, dateEnds.get(place) ?? -1);
    const amount = place > readUpTo && readAmount(sentence.words, place, word);
    if (!amount) return;
    quantities.push(toQuantity(sentence, place, amount));
    readUpTo = place + amount.length - 1;
  });
  return quantities;
}
