import { OUTCOME_LABELS, STATUS_LABELS } from '@/domain/applications/statuses';
import { groupItems } from '@/utils/arrays';
import { memoizeByText } from '@/utils/memoize';
import { readStatusPhrase, getStatusKey } from '../statusWords';
import { isOwnCsv, type StatusFields, type TrackerChoices, type TrackerRow } from '../tracker';
import { AMBIGUOUS_STATUS } from '../vocabulary/cellWords';
import { collectColumnEvidence, type ColumnEvidence, type WordRows } from './columnEvidence';
import { guessStatus } from './guessStatus';

export interface StatusWord {
  key: string;
  /** As the sheet first spells it. */
  text: string;
  count: number;
  /** The user's answer, else what the words mean or suggest. */
  statusFields?: StatusFields;
  /** Wholly understood without an answer from the user. */
  isRecognised: boolean;
  /** Neither wholly understood nor answered yet. */
  isDoubtful: boolean;
  isAnswered: boolean;
  isVague: boolean;
  mayBeUnsent: boolean;
  /** The app has the same word, so the sheet's own need not be kept. */
  isOurs: boolean;
}

const OUR_WORDS = new Set(Object.values({ ...STATUS_LABELS, ...OUTCOME_LABELS }).map(getStatusKey));

/** In a column that also has `Applied`, a word such as `In progress` may mean some other stage. */
function createStatusWord(
  word: WordRows,
  { hasApplied, getBias }: ColumnEvidence,
  choices: TrackerChoices,
): StatusWord {
  const { text, rows } = word;
  const key = getStatusKey(text);
  const isOurs = OUR_WORDS.has(key);
  // `Declined` has one sense in the app's own CSV.
  const isOwnLabel = isOurs && isOwnCsv(choices);
  const reading = readStatusPhrase(text);
  const isAmbiguous = AMBIGUOUS_STATUS.test(text) || (reading.mayBeUnsent && hasApplied);
  const isUnderstood = isOwnLabel || (reading.isUnderstood && !isAmbiguous);
  const answer = choices.statusesByWord.get(key);
  const suggestion = isUnderstood
    ? reading.statusFields
    : guessStatus(text, (code) => getBias(word, code));
  const statusFields = answer ?? suggestion;
  // A guess of Applied gives way to the row's dates, also once it is confirmed.
  const isVague = isUnderstood ? reading.isVague : statusFields?.status === 'applied';
  return {
    key,
    text,
    count: rows.length,
    statusFields,
    isRecognised: isUnderstood,
    isDoubtful: !isUnderstood && !answer,
    isAnswered: answer !== undefined,
    isVague,
    mayBeUnsent: isVague && reading.mayBeUnsent,
    isOurs,
  };
}

/** The word in each status cell, by the cell's text. Spellings of one word share an entry. */
export function readStatusColumns(
  rows: readonly TrackerRow[],
  choices: TrackerChoices,
): Map<string, StatusWord> {
  const byKey = new Map<string, StatusWord>();
  const byCell = new Map<string, StatusWord>();
  const getKey = memoizeByText(getStatusKey);

  for (const [index, { field }] of choices.columns.entries()) {
    if (field !== 'status') continue;
    const getText = (row?: TrackerRow): string => row?.cells[index] ?? '';
    const groups = groupItems(rows.filter(getText), (row) => getKey(getText(row)));
    const words = Array.from(groups.values(), (group) => ({
      text: getText(group[0]),
      rows: group,
    }));
    const evidence = collectColumnEvidence(words, choices.columns);
    for (const wordRows of words) {
      const earlierWord = byKey.get(getKey(wordRows.text));
      if (earlierWord) earlierWord.count += wordRows.rows.length;
      const word = earlierWord ?? createStatusWord(wordRows, evidence, choices);
      byKey.set(word.key, word);
      for (const row of wordRows.rows) byCell.set(getText(row), word);
    }
  }
  return byCell;
}
