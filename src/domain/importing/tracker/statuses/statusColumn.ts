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
  mayBeUnsent: boolean;
  /** The app has the same word, so the sheet's own need not be kept. */
  isOurs: boolean;
}

const MAX_COMPARED_WORDS = 100;
const OUR_WORDS = new Set(Object.values({ ...STATUS_LABELS, ...OUTCOME_LABELS }).map(getStatusKey));

function meansApplied(text: string): boolean {
  const { statusFields, isUnderstood, isVague } = readStatusPhrase(text);
  return statusFields?.status === 'applied' && isUnderstood && !isVague;
}

/** In a column that also has `Applied`, a word such as `In progress` may mean some other stage. */
function createStatusWord(text: string, hasApplied: boolean, choices: TrackerChoices): StatusWord {
  const { statusesByWord } = choices;
  const key = getStatusKey(text);
  const isOurs = OUR_WORDS.has(key);
  // `Declined` has one sense in the app's own CSV.
  const isOwnLabel = isOurs && isOwnCsv(choices);
  const { isVague, mayBeUnsent, ...reading } = readStatusPhrase(text);
  const isUnderstood = isOwnLabel || (reading.isUnderstood && !(mayBeUnsent && hasApplied));
  const statusFields = isOwnLabel ? recogniseStatus(text) : reading.statusFields;
  return {
    key,
    text,
    count: 0,
    statusFields: statusesByWord.get(key) ?? statusFields,
    isRecognised: isUnderstood,
    isDoubtful: !isUnderstood && !statusesByWord.has(key),
    isAnswered: statusesByWord.has(key),
    isVague,
    mayBeUnsent,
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

  for (const [index, { field }] of choices.columns.entries()) {
    const texts = field === 'status' ? rows.map(({ cells }) => cells[index] ?? '') : [];
    const hasApplied = [...new Set(texts)].slice(0, MAX_COMPARED_WORDS).some(meansApplied);
    for (const text of texts.filter(Boolean)) {
      const word =
        byCell.get(text) ??
        byKey.get(getStatusKey(text)) ??
        createStatusWord(text, hasApplied, choices);
      word.count += 1;
      byKey.set(word.key, word);
      byCell.set(text, word);
    }
  }
  return byCell;
}
