import { OUTCOME_LABELS, STATUS_LABELS } from '../../applications/statuses';
import { recogniseStatus, statusKey } from './statusWords';
import type { Standing, TrackerChoices, TrackerRow } from './tracker';

export interface StatusWord {
  key: string;
  /** As the sheet first spells it. */
  text: string;
  count: number;
  /** Absent for a word that we don't know, until the user says what it means. */
  standing?: Standing;
  /** Recognised without a correction from the user. */
  isRecognised: boolean;
  /** The app has the same word, so the sheet's own need not be kept. */
  isOurs: boolean;
}

const OUR_WORDS = new Set(Object.values({ ...STATUS_LABELS, ...OUTCOME_LABELS }).map(statusKey));

/** The word in each status cell, by the cell's text. Spellings of one word share an entry. */
export function readStatusColumns(
  rows: readonly TrackerRow[],
  { columns, standings }: TrackerChoices,
): Map<string, StatusWord> {
  const byKey = new Map<string, StatusWord>();
  const byCell = new Map<string, StatusWord>();

  function registerWord(text: string): StatusWord {
    const key = statusKey(text);
    const recognised = recogniseStatus(text);
    const word = byKey.get(key) ?? {
      key,
      text,
      count: 0,
      standing: standings.get(key) ?? recognised,
      isRecognised: recognised !== undefined,
      isOurs: OUR_WORDS.has(key),
    };
    byKey.set(key, word);
    byCell.set(text, word);
    return word;
  }

  const statusColumns = columns.flatMap(({ field }, index) => (field === 'status' ? index : []));
  for (const { cells } of rows)
    for (const column of statusColumns) {
      const text = cells[column];
      if (text) (byCell.get(text) ?? registerWord(text)).count += 1;
    }
  return byCell;
}
