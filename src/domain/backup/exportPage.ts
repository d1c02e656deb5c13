// The response of the `exportRecords` callable.
import * as v from 'valibot';
import { idSchema } from '../../types/fields.types';
import type { Identified } from '../../types/records.types';
import { getCollectionAt } from '../records/collections';
import { parseDocument } from '../records/storedFormat';

const documentSchema = v.object({
  path: v.string(),
  id: v.string(),
  fields: v.record(v.string(), v.unknown()),
  // A callable's response holds null for undefined.
  syncedAt: v.nullish(v.number()),
});
export type ExportedDocument = v.InferOutput<typeof documentSchema>;

export const exportResponseSchema = v.object({
  /** A page of the collection's documents, and all that is nested under them. */
  documents: v.array(documentSchema),
  nextCursor: v.nullable(idSchema),
});
export type ExportResponse = v.InferOutput<typeof exportResponseSchema>;

export interface ExportedRecords {
  recordsByPath: Map<string, Identified[]>;
  /** In a newer format or malformed. The download holds them as they are stored. */
  unreadable: ExportedDocument[];
}

export function parseExportedDocuments(documents: readonly ExportedDocument[]): ExportedRecords {
  const exported: ExportedRecords = { recordsByPath: new Map(), unreadable: [] };
  for (const document of documents) {
    const { path, syncedAt } = document;
    const { record, problem } = parseDocument(getCollectionAt(path), {
      ...document,
      syncedAt: syncedAt ?? undefined,
    });
    if (problem) exported.unreadable.push(document);
    if (!exported.recordsByPath.has(path)) exported.recordsByPath.set(path, []);
    if (record) exported.recordsByPath.get(path)?.push(record);
  }
  return exported;
}
