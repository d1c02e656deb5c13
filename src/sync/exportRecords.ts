// Downloads read from the server, because the device holds only what was opened on it.
import * as v from 'valibot';
import { formatBackup, listExportedCollections } from '../domain/backup/backup';
import {
  exportResponseSchema,
  parseExportedDocuments,
  type ExportedDocument,
  type ExportedRecords,
} from '../domain/backup/exportPage';
import { collections } from '../domain/records/collections';
import { callServer } from '../services/firebase/callServer';
import type { CollectionDefinition } from '../types/records.types';
import { now } from '../utils/days';
import { readCollection } from './records';

/** Long enough for a full page on a slow mobile connection. */
const PAGE_TIMEOUT_MS = 300_000;

/** Reads `topLevelCollections` with all that is nested under them. */
export async function exportRecords(
  topLevelCollections: readonly CollectionDefinition[],
  onProgress: (documentCount: number) => void,
): Promise<ExportedRecords> {
  const documents: ExportedDocument[] = [];
  for (const { name: collectionName } of topLevelCollections) {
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

/** Reads the whole account and formats it as the JSON download. */
export async function exportBackup(
  userId: string,
  onProgress: (documentCount: number) => void,
): Promise<string> {
  const [account] = await readCollection(collections.account(userId));
  const [plan] = account ? await readCollection(collections.plan(account.planId)) : [];
  const exported = await exportRecords(listExportedCollections(), onProgress);
  return formatBackup(exported, { exportedAt: now(), account, plan });
}
