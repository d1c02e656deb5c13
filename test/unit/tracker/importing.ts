import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { openTracker } from '@/domain/importing/tracker/openTracker';
import { buildPreviewRows } from '@/domain/importing/tracker/previewRows';
import { getOpenQuestions } from '@/domain/importing/tracker/questions';

export const TODAY = '2027-01-07';

export const createTextFile = (text: string, name = 'jobs.csv') => ({ name, bytes: strToU8(text) });

export function createZipFile(members: Record<string, string | Uint8Array>, name = 'export.zip') {
  const entries = Object.entries(members).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return { name, bytes: zipSync(Object.fromEntries(entries)) };
}

/** A file, or the text of one, as far as its preview. */
export async function previewSheet(
  source,
  { choices: chosen = {}, corrections = {}, saved = [] } = {},
) {
  const tracker = openTracker(
    [typeof source === 'string' ? createTextFile(source) : source].flat(),
  );
  const choices = { columns: tracker.columns, statusesByWord: new Map(), ...chosen };
  const reading = tracker.read(choices, TODAY);
  const allCorrections = { rowEdits: {}, defaults: {}, ...corrections };
  const rows = buildPreviewRows(reading.rows, allCorrections, saved, TODAY);
  return {
    ...reading,
    columns: choices.columns,
    rows,
    applications: rows.map(({ application }) => application),
    open: getOpenQuestions(reading, choices),
  };
}

/** The preview of a sheet with one row: an analyst at Northwind, and these cells. */
export async function previewRow(cells: Record<string, string>, options = {}) {
  const sheet = Papa.unparse([{ Company: 'Northwind', Role: 'Analyst', ...cells }]);
  const { rows } = await previewSheet(sheet, options);
  return { ...rows[0], ...rows[0].application };
}

export function getRecords(changes, collection: string) {
  return changes.filter(({ path }) => path.endsWith(collection)).map(({ record }) => record);
}
