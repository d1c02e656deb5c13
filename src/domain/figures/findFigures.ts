import { CARDINAL_WORDS, PERCENTAGE_WORDS, SCALE_WORDS } from './numberWords';

/** An amount in a text, with its currency sign, scale and per cent sign. */
export interface Figure {
  text: string;
  start: number;
  end: number;
  value: number;
  unit?: 'percent' | 'currency';
}

const WORD_END = String.raw`(?![\p{L}\d])`;

function toPattern(words: ReadonlyMap<string, number>): string {
  return `(?:${[...words.keys()].join('|')})`;
}

const CARDINAL = toPattern(CARDINAL_WORDS);
const GROUPED_DIGITS = String.raw`[1-9]\d{0,2}(?:[.,'’ \u00a0\u202f]\d{3})+(?!\d)`;

const FIGURE = new RegExp(
  [
    // Digits that follow a letter belong to a name, as in "B2B" or "GA4".
    String.raw`(?:(\p{Sc} ?|\b(?:usd|eur|gbp|chf) ?)|(?<![\p{L}\d]))`,
    String.raw`(?:(${GROUPED_DIGITS}|\d+)(?:[.,:](\d+))?`,
    String.raw`|(${CARDINAL}(?:(?:-|und| y )(?:${CARDINAL}|one))?)(?:(?:köpfig|jährig|fach|fold)\p{L}*)?${WORD_END}`,
    `|(${toPattern(PERCENTAGE_WORDS)})${WORD_END})`,
    `(?: ?(${toPattern(SCALE_WORDS)})${WORD_END})?`,
    String.raw`(?:\s?(%|(?:per ?cent|prozent|pour ?cent|por ciento)${WORD_END})`,
    String.raw`|\.?\s?(\p{Sc}(?!\d)|(?:de |d['’])?(?:euros?|eur|usd|gbp|chf|pounds|dollars?)${WORD_END}))?`,
  ].join(''),
  'giu',
);

function sumNumberWords(words: string): number {
  const whole = CARDINAL_WORDS.get(words);
  if (whole !== undefined) return whole;
  // The only part that FIGURE accepts and CARDINAL_WORDS lacks is "one".
  return words.split(/-|und| y /).reduce((sum, word) => sum + (CARDINAL_WORDS.get(word) ?? 1), 0);
}

function toFigure(match: RegExpExecArray): Figure {
  const [text, prefix, integer, decimals, words, change, scale, percent, suffix] = match;
  const range = { text, start: match.index, end: match.index + text.length };
  const percentage = PERCENTAGE_WORDS.get(change?.toLowerCase() ?? '');
  if (percentage) return { ...range, value: percentage, unit: 'percent' };

  const amount = integer
    ? Number(`${integer.replace(/\D/g, '')}.${decimals ?? 0}`)
    : sumNumberWords(words?.toLowerCase() ?? '');
  const multiplier = SCALE_WORDS.get(scale?.toLowerCase() ?? '') ?? 1;
  const value = Number((amount * multiplier).toPrecision(12));
  if (percent) return { ...range, value, unit: 'percent' };
  return (prefix ?? suffix) ? { ...range, value, unit: 'currency' } : { ...range, value };
}

/** Finds each amount in `text`, in digits or in English, German, French or Spanish words. */
export function findFigures(text: string): Figure[] {
  const figures: Figure[] = [];
  // matchAll would copy the long pattern on every call, which takes longer than the search.
  for (let match = FIGURE.exec(text); match; match = FIGURE.exec(text))
    figures.push(toFigure(match));
  // "Sept" is a month and "DOS" a name, whereas "sept" and "Dos" are numbers.
  return figures.filter((figure) => !/^(?:Sept|[A-Z]+)$/.test(figure.text));
}

/** Whether two figures state the same amount, however each is written. */
export function isSameFigure(first: Figure, second: Figure): boolean {
  return first.value === second.value && first.unit === second.unit;
}
