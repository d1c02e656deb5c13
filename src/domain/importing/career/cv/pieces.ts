import { hasContent } from '../lines/cvLine';
import { isFunctionWord } from '../words/functionWords';
import { isLegalForm, namesJob } from './vocabulary';

interface Clause {
  text: string;
  start: number;
}

const DIVIDER =
  /\t|(?:[|│¦•·●▪■◆♦⋄∙]| (?:\/\/|[~→›l]|»(?<!«.{0,200})) | I (?=.{1,200} I(?:\s|$))| I(?=\s|$)(?<= I .{1,200} I))(?![^()\t]{1,20}\))/;
const CLAUSE_SEPARATOR =
  /[,;:] | [-–—/]{1,2} |[–—]|(?<=\p{L})(?:- (?!und |oder |& )|,)| ?\(|\)[ ,–—-]*/gu;
const LOOSE_MARKS = ' \t,;:|/@*_-–—';
const OPENING_VERB =
  /^(?:(?!United|Allied|Applied|Advanced|Associated|Registered|Certified|Chartered|Licensed|Qualified|Embedded|Integrated)\p{Lu}\p{Ll}{2,}ed|Led|Built|Ran|Won|Wrote|Taught|Cut|Grew|Drove|Made|Sold|Oversaw|Analy[sz]e|Assist|Collaborate|Conduct|Coordinate|Create|Develop|Ensure|Handle|Implement|Integrate|Maintain|Manage|Oversee|Perform|Prepare|Provide|Supervise|Write|Responsible|I) /u;
const BRACKETED_TEXT = / ?\([^()]*\)/g;
const MOST_WORDS_IN_A_NAME = 18;

/** Without the punctuation that joined it to its neighbours, or half a pair of brackets. */
export function trimMarks(text: string): string {
  let [start, end] = [0, text.length];
  const isOpened = text.includes('(');
  while (start < end && `${LOOSE_MARKS})]`.includes(text.charAt(start))) start += 1;
  while (start < end && `${LOOSE_MARKS}([${isOpened ? '' : ')'}`.includes(text.charAt(end - 1)))
    end -= 1;
  const trimmed = text
    .slice(start, end)
    .replace(/^\.+ |^\.{2,}|(?<=\))\.$/g, '')
    .replace(/^([^()]*)\) /, '$1, ')
    .replace(/^\(([^()]*)\)?$/, '$1');
  return trimmed.lastIndexOf('(') > trimmed.lastIndexOf(')') ? `${trimmed})` : trimmed;
}

/** What stands apart on a line, between tabs, bars or dots. */
export function splitPieces(text: string): string[] {
  return text.split(DIVIDER).map(trimMarks).filter(hasContent);
}

/** Splits `piece` at commas, dashes and brackets. "Contoso, Inc." is one clause. */
export function splitClauses(piece: string): Clause[] {
  const clauses: Clause[] = [];
  let start = 0;
  for (const { index, 0: separator } of [
    ...piece.matchAll(CLAUSE_SEPARATOR),
    { index: piece.length, 0: '' },
  ]) {
    const text = piece.slice(start, index).trim();
    const last = clauses.at(-1);
    if (text && last && isLegalForm(text)) last.text = piece.slice(last.start, index).trim();
    else if (text) clauses.push({ text, start });
    start = index + separator.length;
  }
  return clauses;
}

export function getLastClause(piece: string): string {
  return splitClauses(piece).at(-1)?.text ?? '';
}

/** Counts the lowercase words in `text`, except articles, prepositions and words in brackets. */
export function countLowercaseWords(text: string): number {
  return text
    .replace(BRACKETED_TEXT, '')
    .split(' ')
    .filter((word) => /^[\p{Ll}-]{2,}[,.]?$/u.test(word) && !isFunctionWord(word)).length;
}

/** True if `text` is a sentence, and not the name of a job, an employer or a degree. */
export function isProse(text: string): boolean {
  if (text.split(' ', MOST_WORDS_IN_A_NAME + 1).length > MOST_WORDS_IN_A_NAME) return true;
  const words = text.replace(BRACKETED_TEXT, '').split(' ');
  const lowercaseCount = countLowercaseWords(text);
  if (OPENING_VERB.test(text) && (lowercaseCount > 0 || /^[\p{Ll}\d]/u.test(words[1] ?? '')))
    return true;
  const endsSentence = text.endsWith('.') && !isLegalForm(words.at(-1) ?? '');
  if (endsSentence && lowercaseCount > Number(namesJob(text)) && words.length > 2) return true;
  // French and Spanish do not capitalise the words of a title.
  const minCount = / (?:de|des|du|et|en|y|au) /.test(text) ? 5 : 3;
  return lowercaseCount >= minCount && words.length > 5 && lowercaseCount / words.length > 0.35;
}
