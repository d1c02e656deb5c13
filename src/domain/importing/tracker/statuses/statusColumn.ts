import { OUTCOME_LABELS, STATUS_LABELS } from '@/domain/applications/statuses';
import { readStatusPhrase, recogniseStatus, getStatusKey } from '../statusWords';
import { isOwnCsv, type StatusFields, type TrackerChoices, type TrackerRow } from '../tracker';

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
  /** The app has the same word, so the sheet's own need not be kept. */
  isOurs: boolean;
}

const OUR_WORDS = new Set(Object.values({ ...STATUS_LABELS, ...OUTCOME_LABELS }).map(getStatusKey));

function createStatusWord(text: string, choices: TrackerChoices): StatusWord {
  const { statusesByWord } = choices;
  const key = getStatusKey(text);
  const isOurs = OUR_WORDS.has(key);
  // `Declined` has one sense in the app's own CSV.
  const isOwnLabel = isOurs && isOwnCsv(choices);
  const { statusFields, isUnderstood, isVague } = isOwnLabel
    ? { statusFields: recogniseStatus(text), isUnderstood: true, isVague: false }
    : readStatusPhrase(text);
  return {
    key,
    text,
    count: 0,
    statusFields: statusesByWord.get(key) ?? statusFields,
    isRecognised: isUnderstood,
    isDoubtful: !isUnderstood && !statusesByWord.has(key),
    isAnswered: statusesByWord.has(key),
    isVague,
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

  function registerWord(text: string): StatusWord {
    const word = byKey.get(getStatusKey(text)) ?? createStatusWord(text, choices);
    byKey.set(word.key, word);
    byCell.set(text, word);
    return word;
  }

  const statusColumns = choices.columns.flatMap(({ field }, index) =>
    field === 'status' ? index : [],
  );
  for (const { cells } of rows)
    for (const column of statusColumns) {
      const text = cells[column];
      if (text) (byCell.get(text) ?? registerWord(text)).count += 1;
    }
  return byCell;
}
