// Downloads read from the server, because the device holds only what was opened on it.
import * as v from 'valibot';
import {
  exportResponseSchema,
  parseExportedDocuments,
  type ExportedDocument,
  type ExportedRecords,
} from '../domain/backup/exportPage';
import { callServer } from '../services/firebase/callServer';
import type { CollectionDefinition } from '../types/records.types';

/** Long enough for a full page on a slow mobile connection. */
const PAGE_TIMEOUT_MS = 300_000;

/** Reads the top-level `collections` with all that is nested under them. */
export async function exportRecords(
  collections: readonly CollectionDefinition[],
  onProgress: (documentCount: number) => void,
): Promise<ExportedRecords> {
  const documents: ExportedDocument[] = [];
  for (const { name: collectionName } of collections) {
    let cursor: string | null = null;
    do {
      const response = await callServer(
        'exportRecords',
        { collectionName, cursor },
        PAGE_TIMEOUT_MS,
      );
      const page = v.parse(exportResponseSchema, response);
      documents.push(...page.documents);
      onProgress(documents.length);
      cursor = page.nextCursor;
    } while (cursor !== null);
  }
  return parseExportedDocuments(documents);
}
