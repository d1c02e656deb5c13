import type { PickedFile } from '../../src/domain/importing/files/pickedFile';
import { openTracker } from '../../src/domain/importing/tracker/openTracker';
import {
  buildPreviewRows,
  describeDuplicate,
  describeInvalidFields,
} from '../../src/domain/importing/tracker/previewRows';
import {
  describeGuessedColumns,
  describeUnknownStatuses,
  getOpenQuestions,
  NO_ROLE_COLUMNS,
} from '../../src/domain/importing/tracker/questions';
import {
  namesRoles,
  type ImportedApplication,
  type TrackerChoices,
} from '../../src/domain/importing/tracker/tracker';
import { today } from '../../src/utils/days';

/** What the preview of a tracker starts with, in an empty account. */
export function tryApplications(file: PickedFile): {
  applications: ImportedApplication[];
  problems: string[];
} {
  const { columns, read } = openTracker([file]);
  const choices: TrackerChoices = { columns, statusesByWord: new Map() };
  if (!namesRoles(choices)) throw new Error(NO_ROLE_COLUMNS);
  const reading = read(choices, today());
  const rows = buildPreviewRows(reading.rows, { rowEdits: {}, defaults: {} }, [], today());
  const rowProblems = rows.flatMap((row) =>
    [describeInvalidFields(row), describeDuplicate(row), ...row.doubts, ...row.remarks]
      .filter(Boolean)
      .map((text) => `${row.place}: ${text}`),
  );
  return {
    applications: rows.map(({ application }) => application),
    problems: [
      getOpenQuestions(reading, choices),
      describeGuessedColumns(columns) ?? [],
      describeUnknownStatuses(reading) ?? [],
      reading.problems,
      rowProblems,
    ].flat(),
  };
}
