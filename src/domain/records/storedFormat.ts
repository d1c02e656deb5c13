// The one conversion between documents and records, for the app, the server and the backup importer.
import * as v from 'valibot';
import type { DocumentAddress, DocumentWrite, RawDocument } from '../../types/database.types';
import type {
  CollectionDefinition,
  Fields,
  Identified,
  StoredRecord,
} from '../../types/records.types';
import { getDerivedRecord } from './collections';

export const SCHEMA_VERSION = 2;

type RecordFormat<Item extends Identified> = Pick<CollectionDefinition<Item>, 'schema' | 'migrate'>;

/** Migrates `fields` from `schemaVersion`, and validates the result. */
export function parseRecord<Item extends Identified>(
  { schema, migrate }: RecordFormat<Item>,
  fields: Fields,
  schemaVersion: number,
): v.SafeParseResult<v.GenericSchema<unknown, Item>> {
  if (schemaVersion >= SCHEMA_VERSION || !migrate) return v.safeParse(schema, fields);
  try {
    return v.safeParse(schema, migrate(fields));
  } catch {
    // A migration throws on a malformed record. The schema then names a field at fault.
    return v.safeParse(schema, fields);
  }
}

export function parseDocument<Item extends Identified>(
  collection: RecordFormat<Item>,
  { id, fields, syncedAt }: RawDocument,
): StoredRecord<Item> {
  const revision = Number(fields.revision ?? 0);
  const schemaVersion = Number(fields.schemaVersion ?? 1);
  if (fields.deleted === true) return { id, revision };
  if (schemaVersion > SCHEMA_VERSION) return { id, revision, problem: 'newerFormat' };

  // For schemas that have `recordedAt`. A restored record brings its own, and so keeps its order.
  const recordedAt = syncedAt === undefined ? undefined : new Date(syncedAt).toISOString();
  const result = parseRecord(collection, { recordedAt, ...fields, id }, schemaVersion);
  return result.success
    ? { id, revision, record: result.output }
    : { id, revision, problem: 'malformed' };
}

/** A record's fields as stored: without `id`, which names the document, and without `undefined`. */
export function getStoredFields(record: Identified): Fields {
  return JSON.parse(JSON.stringify({ ...record, id: undefined })) as Fields;
}

/** The documents that store `record`, or its tombstone if it is undefined, and its derived record. */
export function createDocumentWrites(
  { path, id }: DocumentAddress,
  record: Identified | undefined,
  revision: number,
): DocumentWrite[] {
  const content = record ? getStoredFields(record) : { deleted: true };
  const write = { path, id, fields: { ...content, schemaVersion: SCHEMA_VERSION, revision } };
  const derived = getDerivedRecord(path, record);
  if (!derived) return [write];
  return [write, ...createDocumentWrites({ path: derived.path, id }, derived.record, revision)];
}
