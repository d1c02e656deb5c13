import { isSameFigure, type Figure } from '../figures/findFigures';
import { PERCENTAGE_WORDS } from '../figures/numberWords';
import { tokenize, type TextEdit } from './tokens';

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

const DIGITS = /\d(?:[\d.,:'’ \u00a0\u202f]*\d)?/;
const SEPARATOR = /\D/;
const COLLECTIVE_NUMBER =
  /do[zc]en|dutzend|aines?$|d[eé]c[ae]|jahrzehnt|hund|thous|taus|cien|mill|fold|fach|köpfig|jährig/i;

function findOccurrences(text: string, figure: Figure): Occurrence[] {
  const tokens = tokenize(text);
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
  const restates = (inLine: Occurrence, inEvidence: Occurrence): boolean => {
    if (!hasSameRole(inEvidence, inLine)) return false;
    if (hasSamePrecedingWords(inEvidence, inLine)) return true;
    return oldFigure.unit ? isUnique : hasSameNoun(inEvidence, inLine);
  };

  const matches = findOccurrences(line, oldFigure).map((inLine) => ({
    figure: inLine.figure,
    origins: evidenceOccurrences.filter((inEvidence) => restates(inLine, inEvidence)),
  }));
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

export function findFigureEdit(correction: FigureCorrection): TextEdit | undefined {
  const { oldFigure, newFigure } = correction;
  const lineFigure = oldFigure.unit === newFigure.unit ? findRestatedFigure(correction) : undefined;
  const text = lineFigure && formatFigure(lineFigure, oldFigure, newFigure);
  return lineFigure && text ? { start: lineFigure.start, end: lineFigure.end, text } : undefined;
}
