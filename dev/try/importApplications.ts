import type { PickedFile } from '../../src/domain/importing/files/pickedFile';
import { hindranceOf, previewRows } from '../../src/domain/importing/tracker/previewRows';
import {
  firstChoices,
  NO_ROLE_COLUMNS,
  openQuestions,
  unknownWordsText,
} from '../../src/domain/importing/tracker/questions';
import { readTracker } from '../../src/domain/importing/tracker/readTracker';
import { readRows } from '../../src/domain/importing/tracker/rows/readRows';
import { namesRoles, type ImportedApplication } from '../../src/domain/importing/tracker/tracker';
import { today } from '../../src/utils/days';

/** What the preview of a tracker starts with, in an empty account. */
export async function tryApplications(
  file: PickedFile,
): Promise<{ applications: ImportedApplication[]; problems: string[] }> {
  const tracker = await readTracker([file]);
  if (!namesRoles(tracker)) throw new Error(NO_ROLE_COLUMNS);
  const choices = firstChoices(tracker);
  const reading = readRows(tracker, choices, today());
  const rows = previewRows(reading.rows, { edits: new Map(), fillers: {} }, [], today());
  const rowProblems = rows.flatMap((row) =>
    [hindranceOf(row) ?? [], row.remarks].flat().map((text) => `${row.place}: ${text}`),
  );
  return {
    applications: rows.map(({ application }) => application),
    problems: [
      openQuestions(reading, choices),
      unknownWordsText(reading) ?? [],
      reading.problems,
      rowProblems,
    ].flat(),
  };
}
