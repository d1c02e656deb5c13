// The rest of a sheet says much about a status word that the rules do not understand.
import { OUTCOMES } from '@/types/application.types';
import { isNo } from '../rows/cellValues';
import { readStatusPhrase } from '../statusWords';
import type { TrackerColumn, TrackerRow } from '../tracker';
import { getStatusCode } from './statusCodes';

/** The rows that have one status word in one column. */
export interface WordRows {
  /** As the first of `rows` spells it. */
  text: string;
  rows: readonly TrackerRow[];
}

export interface ColumnEvidence {
  /** Some word of the column certainly means Applied. */
  hasApplied: boolean;
  /** Returns what the sheet adds to the model's score for `word` meaning the status `code`. */
  getBias: (word: WordRows, code: string) => number;
}

const MAX_COMPARED_WORDS = 100;
/** The statuses of a job that the user never applied for. */
const UNSENT_CODES = new Set(['saved', 'withdrawn', 'closed']);
const DATE_BIAS = 3;
const SYNONYM_BIAS = -2.5;
const SHORT_LABEL = /^\w\S*(?: \S+)?$/;

function collectCertainCodes(words: readonly WordRows[]): Set<string> {
  return new Set(
    words.slice(0, MAX_COMPARED_WORDS).flatMap(({ text }) => {
      const { statusFields, isUnderstood, isVague } = readStatusPhrase(text);
      return statusFields && isUnderstood && !isVague ? getStatusCode(statusFields) : [];
    }),
  );
}

/** Returns the words most of whose rows have neither a date nor a tick of applying. */
function findUndatedWords(
  words: readonly WordRows[],
  columns: readonly TrackerColumn[],
): WordRows[] {
  const indexes = columns.flatMap(({ field }, index) => (field === 'appliedDate' ? index : []));
  if (indexes.length === 0) return [];
  const isUndated = ({ cells }: TrackerRow): boolean =>
    indexes.every((index) => !cells[index] || isNo(cells[index]));
  return words.filter(({ rows }) => rows.filter(isUndated).length > rows.length / 2);
}

export function collectColumnEvidence(
  words: readonly WordRows[],
  columns: readonly TrackerColumn[],
): ColumnEvidence {
  const undatedWords = new Set(findUndatedWords(words, columns));
  const undatedCodes = collectCertainCodes([...undatedWords]);
  const datedCodes = collectCertainCodes(words.filter((word) => !undatedWords.has(word)));
  const hasCode = (code: string): boolean => datedCodes.has(code) || undatedCodes.has(code);
  const datesShowApplying =
    undatedWords.size > 0 && !undatedCodes.has('applied') && !datedCodes.has('saved');

  function getDateBias(word: WordRows, code: string): number {
    if (!datesShowApplying) return 0;
    if (undatedWords.has(word)) return UNSENT_CODES.has(code) ? DATE_BIAS : 0;
    return code === 'saved' ? -DATE_BIAS : 0;
  }

  // People seldom keep two labels for one ending, although they do for one stage.
  const isSynonym = ({ text }: WordRows, code: string): boolean =>
    OUTCOMES.some((outcome) => outcome === code) && hasCode(code) && SHORT_LABEL.test(text);

  return {
    hasApplied: hasCode('applied'),
    getBias: (word, code) => getDateBias(word, code) + (isSynonym(word, code) ? SYNONYM_BIAS : 0),
  };
}
