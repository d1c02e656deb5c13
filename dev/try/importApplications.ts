import type { PickedFile } from '../../src/domain/importing/files/pickedFile';
import { openTracker } from '../../src/domain/importing/tracker/openTracker';
import { hindranceOf, previewRows } from '../../src/domain/importing/tracker/previewRows';
import {
  NO_ROLE_COLUMNS,
  openQuestions,
  unknownWordsText,
} from '../../src/domain/importing/tracker/questions';
import { namesRoles, type ImportedApplication } from '../../src/domain/importing/tracker/tracker';
import { today } from '../../src/utils/days';

/** What the preview of a tracker starts with, in an empty account. */
export async function tryApplications(
  file: PickedFile,
): Promise<{ applications: ImportedApplication[]; problems: string[] }> {
  const { recognised, read } = await openTracker([file]);
  if (!namesRoles(recognised)) throw new Error(NO_ROLE_COLUMNS);
  const reading = read(recognised, today());
  const rows = previewRows(reading.rows, { edits: new Map(), fillers: {} }, [], today());
  const rowProblems = rows.flatMap((row) =>
    [hindranceOf(row) ?? [], row.remarks].flat().map((text) => `${row.place}: ${text}`),
  );
  return {
    applications: rows.map(({ application }) => application),
    problems: [
      openQuestions(reading, recognised),
      unknownWordsText(reading) ?? [],
      reading.problems,
      rowProblems,
    ].flat(),
  };
}
