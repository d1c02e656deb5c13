import { isListLabel } from '../jobText';
import type { CvLine } from '../lines/cvLine';
import { findPeriod, type FoundPeriod, type Period } from './periods';
import { isProse, piecesOf } from './pieces';
import { isPlace } from './places';
import { namesJob, namesOrganisation } from './vocabulary';

/** A line of a list of jobs, degrees or courses. */
export interface EntryLine extends CvLine {
  /** It names things, as the top of an entry does, and doesn't describe them. */
  isHeader: boolean;
  /** Only a header has these. */
  period?: Period;
  pieces: string[];
}

export const EMPLOYER_LABEL =
  /^(?:name of (?:the )?)?(?:company|employer|organi[sz]ation)(?: name)? ?: ?/i;
export const TITLE_LABEL =
  /^(?:job )?(?:title|position|role|designation|post)(?: last)?(?: held)? ?: ?/i;
const IDLE_LABEL = /^(?:dates?|duration|period|year|location|from|to)(?: ?: ?|$)/i;
const LENGTH_OF_TIME =
  /(?<=^|[\t(·|] ?)(?:\d\d? (?:years?|yrs?|months?|mos?)\b[ ,]{0,2}){1,2}(?:\)|(?=\t|$))/gi;
const TERMS = /^(?:(?:full|part)[- ]time|permanent|contract|temporary|fixed[- ]term)$/i;
const LONGEST_HEADER = 300;

function standsApart({ before, after }: FoundPeriod): boolean {
  return /(?:^|[\t|])[ (]{0,2}$/.test(before) && /^\)?(?:$|\s?[\t|:])/.test(after);
}

function isAtAnEdge({ before, after }: FoundPeriod): boolean {
  return (
    /^\W?$/.test(before) || (/^\)?\s?(?:$|[\t|,:·•–—-])/.test(after) && !/\b(in|of) $/.test(before))
  );
}

export function entryLine(line: CvLine): EntryLine {
  const body = { ...line, isHeader: false, pieces: [] };
  if (line.text.length > LONGEST_HEADER || isListLabel(line.text)) return body;
  const text = line.text.replace(/\s?:\s/g, ': ').replace(LENGTH_OF_TIME, '');
  const found = findPeriod(text);
  const period = found && (found.isRange || isAtAnEdge(found)) ? found : undefined;
  const pieces = piecesOf(period ? `${period.before}\t${period.after}` : text)
    .map((piece) => piece.replace(IDLE_LABEL, ''))
    .filter((piece) => piece && !TERMS.test(piece));
  const header = { ...line, isHeader: true, period, pieces };

  if (EMPLOYER_LABEL.test(text) || (period && standsApart(period))) return header;
  const namesRole = pieces.some((piece) => namesJob(piece) || namesOrganisation(piece));
  if (pieces.some(isProse)) {
    const isDatedRole = period?.isRange && namesRole && isAtAnEdge(period);
    return isDatedRole && !line.bullet ? header : body;
  }
  if (!line.bullet || TITLE_LABEL.test(text) || pieces.every(isPlace)) return header;
  return period?.isRange && namesRole ? header : body;
}

/** Leaves out lines that say only how long a job lasted, which its dates say too. */
export function entryLines(lines: readonly CvLine[]): EntryLine[] {
  return lines.map(entryLine).filter((line) => !line.isHeader || line.period || line.pieces[0]);
}
