import { findFigures, isSameFigure, type Figure } from '../figures/findFigures';
import { PERCENTAGE_WORDS } from '../figures/numberWords';
import { isYear } from './quotedFigures';
import { tokenizeText, type TextEdit } from './tokens';

interface FigureCorrection {
  /** The evidence that holds `oldFigure`. */
  before: string;
  line: string;
  oldFigure: Figure;
  newFigure: Figure;
}

/** A figure with the keys of the tokens around it, nearest first. */
interface Occurrence {
  figure: Figure;
  preceding: string[];
  following: string[];
}

/** "By 5%", "to 5%" and "from 5%" are three different claims. */
const RANGE_WORDS = ['from', 'to', 'between', 'von', 'auf', 'bis'];
const DIFFERENCE_WORDS = ['by', 'um'];

const MAX_CHANGE_FACTOR = 3;
const TIME_UNIT =
  /^(?:second|minute|hour|day|overnight|week|weekend|fortnight|month|quarter|term|year)s?$/;
const ARTICLE = /\b([Aa])n? $/;
const VOWEL_SOUND = /^(?:8|1[18](?!\d))/;

const DIGITS = /\d(?:[\d.,:'’ \u00a0\u202f]*\d)?/;
const SEPARATOR = /\D/;
const COLLECTIVE_NUMBER =
  /do[zc]en|dutzend|aines?$|d[eé]c[ae]|jahrzehnt|hund|thous|taus|cien|mill|fold|fach|köpfig|jährig/i;

function findOccurrences(text: string, figure: Figure): Occurrence[] {
  const tokens = tokenizeText(text);
  const keys = tokens.map(({ key }) => key.replace(/s$/, ''));
  return tokens.flatMap((token, index) =>
    token.figure && isSameFigure(token.figure, figure)
      ? {
          figure: token.figure,
          preceding: keys.slice(Math.max(index - 2, 0), index).reverse(),
          following: keys.slice(index + 1, index + 3),
        }
      : [],
  );
}

function hasSamePrecedingWords(first: Occurrence, second: Occurrence): boolean {
  return first.preceding.length > 0 && first.preceding.join() === second.preceding.join();
}

/** Whether both count the same thing, as in "5 analysts" and "five junior analysts". */
function hasSameNoun(first: Occurrence, second: Occurrence): boolean {
  const isShared = (word: string | undefined, words: string[]): boolean =>
    word !== undefined && word.length > 2 && words.includes(word);
  return (
    isShared(first.following[0], second.following) || isShared(second.following[0], first.following)
  );
}

function hasSameRole(inEvidence: Occurrence, inLine: Occurrence): boolean {
  const [evidenceWord = '', lineWord = ''] = [inEvidence.preceding[0], inLine.preceding[0]];
  if (evidenceWord === lineWord) return true;
  if (RANGE_WORDS.includes(evidenceWord) || RANGE_WORDS.includes(lineWord)) return false;
  return inLine.figure.unit !== undefined || !DIFFERENCE_WORDS.includes(evidenceWord);
}

/** The one figure of the line that certainly restates `oldFigure`. */
function findRestatedFigure({ before, line, oldFigure }: FigureCorrection): Figure | undefined {
  const evidenceOccurrences = findOccurrences(before, oldFigure);
  const corrected = evidenceOccurrences.find(({ figure }) => figure.start === oldFigure.start);
  const isUnique = evidenceOccurrences.length === 1;
  const restatesFigure = (inLine: Occurrence, inEvidence: Occurrence): boolean => {
    if (!hasSameRole(inEvidence, inLine)) return false;
    if (hasSamePrecedingWords(inEvidence, inLine)) return true;
    return oldFigure.unit ? isUnique : hasSameNoun(inEvidence, inLine);
  };

  const matches = findOccurrences(line, oldFigure).map((inLine) => ({
    figure: inLine.figure,
    origins: evidenceOccurrences.filter((inEvidence) => restatesFigure(inLine, inEvidence)),
  }));
  // An occurrence that the line lacks may have become a word such as "each".
  if (matches.length !== evidenceOccurrences.length) return undefined;
  if (matches.some(({ origins }) => origins.length !== 1)) return undefined;
  const restatements = matches.filter(({ origins }) => origins[0] === corrected);
  return restatements.length === 1 ? restatements[0]?.figure : undefined;
}

/** Splits "£85,000" into its digits and the notation around them, "£#". */
function splitNotation({ text }: Figure): { digits: string; notation: string } {
  return { digits: DIGITS.exec(text)?.[0] ?? '', notation: text.replace(DIGITS, '#') };
}

function isCardinal({ text }: Figure): boolean {
  return (
    /\d/.test(text) || !(PERCENTAGE_WORDS.has(text.toLowerCase()) || COLLECTIVE_NUMBER.test(text))
  );
}

/** Writes `newFigure` as the line writes `lineFigure`, or returns `undefined` if it could be misread. */
function formatFigure(
  lineFigure: Figure,
  oldFigure: Figure,
  newFigure: Figure,
): string | undefined {
  const inLine = splitNotation(lineFigure);
  const [inOld, inNew] = [splitNotation(oldFigure), splitNotation(newFigure)];
  // "Halved", "a dozen" and "fivefold" take a different sentence from a number.
  if (!isCardinal(lineFigure) || !isCardinal(newFigure)) return undefined;
  // A translated line may swap the meanings of the comma and the full stop.
  const hasOwnSeparators = SEPARATOR.test(inLine.digits) && inLine.digits !== inOld.digits;
  if (hasOwnSeparators && SEPARATOR.test(inNew.digits)) return undefined;
  if (inLine.digits === inOld.digits && inOld.notation === inNew.notation) {
    return inLine.notation.replace('#', inNew.digits);
  }
  return newFigure.text;
}

/**
 * Whether the change can make a description of the old figure false: "accident-free" for 0,
 * "smashed quota" for 120%, "mid-pandemic" for 2021 or "a large team" for 12.
 */
function invalidatesDescription({ before, oldFigure, newFigure }: FigureCorrection): boolean {
  const low = Math.min(oldFigure.value, newFigure.value);
  const high = Math.max(oldFigure.value, newFigure.value);
  const comparableValues = findFigures(before)
    .filter(({ unit, value }) => unit === oldFigure.unit && value !== oldFigure.value)
    .map(({ value }) => value);
  const thresholds = [
    ...(oldFigure.unit === 'percent' ? [0, 50, 100] : [0, 1]),
    ...comparableValues,
  ];
  return (
    isYear(oldFigure) ||
    high > low * MAX_CHANGE_FACTOR ||
    thresholds.some((threshold) => low <= threshold && threshold <= high)
  );
}

/** Whether words that the user added to the line may depend on the old figure. */
function hasDependentWords(correction: FigureCorrection): boolean {
  const { before, line, oldFigure } = correction;
  const evidenceTokens = tokenizeText(before);
  const ownWords = tokenizeText(line).filter(({ key }) =>
    evidenceTokens.every((token) => token.key !== key),
  );
  const isDuration = TIME_UNIT.test(
    evidenceTokens.find(({ start }) => start >= oldFigure.end)?.key ?? '',
  );
  if (isDuration && ownWords.some(({ key }) => TIME_UNIT.test(key))) return true;
  return ownWords.length > 0 && invalidatesDescription(correction);
}

/** Includes a preceding "a" or "an", which has to agree with the new figure: "an 8% rise". */
function includeArticle(line: string, edit: TextEdit): TextEdit {
  const [article, letter] = ARTICLE.exec(line.slice(0, edit.start)) ?? [];
  const needsAn = VOWEL_SOUND.test(edit.text);
  if (!article || needsAn === VOWEL_SOUND.test(line.slice(edit.start))) return edit;
  return {
    ...edit,
    start: edit.start - article.length,
    text: `${letter}${needsAn ? 'n' : ''} ${edit.text}`,
  };
}

export function findFigureEdit(correction: FigureCorrection): TextEdit | undefined {
  const { line, oldFigure, newFigure } = correction;
  if (oldFigure.unit !== newFigure.unit || hasDependentWords(correction)) return undefined;
  const lineFigure = findRestatedFigure(correction);
  const text = lineFigure && formatFigure(lineFigure, oldFigure, newFigure);
  if (!lineFigure || !text) return undefined;
  const edit = { start: lineFigure.start, end: lineFigure.end, text };
  // In other languages "a" is a preposition, and their percentages have a space before the sign.
  return /\d%$/.test(text) ? includeArticle(line, edit) : edit;
}
