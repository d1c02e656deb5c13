import type { PickedFile } from '../files/pickedFile';
import { readTracker } from './readTracker';
import { readRows, type TrackerReading } from './rows/readRows';
import type { TrackerChoices, TrackerColumn } from './tracker';

export interface OpenTracker {
  /** The columns, each with the field that was recognised for it. */
  columns: TrackerColumn[];
  /** Each column's first filled cell. */
  examples: (string | undefined)[];
  read: (choices: TrackerChoices, today: string) => TrackerReading;
}

/** Reads the files once. Their rows can then be read again after each of the user's corrections. */
export function openTracker(files: readonly PickedFile[]): OpenTracker {
  const tracker = readTracker(files);
  const { columns, rows } = tracker;
  return {
    columns,
    examples: columns.map((_, index) => rows.find(({ cells }) => cells[index])?.cells[index]),
    read: (choices, today) => readRows(tracker, choices, today),
  };
}
