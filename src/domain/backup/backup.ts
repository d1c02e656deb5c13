import type { Application } from '../../types/application.types';
import type { Cv, CvSummary } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import type { Change, CollectionDefinition, Fields, Identified } from '../../types/records.types';
import {
  ACCOUNT_COLLECTIONS,
  collections,
  listDependentCollections,
  type applicationCollections,
} from '../records/collections';
import { SCHEMA_VERSION } from '../records/storedFormat';
import type { ExportedRecords } from './exportPage';

const BACKUP_FORMAT = 'meritfolio';

/** In these collections, an entry of the file holds its record under this name, beside the nested lists. */
export const ENTRY_NAMES: Record<string, string | undefined> = {
  applications: 'application',
  tailorRuns: 'run',
};

type Collections = typeof applicationCollections;

/** An application with each collection that is nested under it. */
export type ApplicationFile = { application: Application } & {
  [Name in keyof Collections]: ReturnType<Collections[Name]> extends CollectionDefinition<
    infer Item
  >
    ? Item[]
    : never;
};

/** The user's top-level records. */
export interface AccountRecords<CvRecord = CvSummary> {
  profile?: Profile;
  evidence: readonly Evidence[];
  applications: readonly Application[];
  cvs: readonly CvRecord[];
}

/** What a restore brings back: all that the user wrote, and nothing that the server did. */
export interface Backup extends AccountRecords<Cv> {
  /** The changes that are saved with a record, such as its nested records, by its path and id. */
  dependents: ReadonlyMap<string, Change[]>;
}

/** What a stored application lacks, with the writes that bring it back. */
export interface LostRecords {
  /** For example, `2 notes and 1 sent copy`. */
  description: string;
  changes: Change[];
}

function buildEntry(
  { recordsByPath }: ExportedRecords,
  collection: CollectionDefinition,
  record: Identified,
): Fields {
  const nestedLists = listDependentCollections(collection, record.id)
    .filter(({ parent }) => parent)
    .map(({ name, path }): [string, Identified[]] => [name, recordsByPath.get(path) ?? []]);
  const entryName = ENTRY_NAMES[collection.name];
  return { ...(entryName ? { [entryName]: record } : record), ...Object.fromEntries(nestedLists) };
}

function buildEntries(exported: ExportedRecords, collection: CollectionDefinition): Fields[] {
  return (exported.recordsByPath.get(collection.path) ?? []).map((record) =>
    buildEntry(exported, collection, record),
  );
}

export function buildApplicationFiles(exported: ExportedRecords): ApplicationFile[] {
  return buildEntries(exported, collections.applications) as ApplicationFile[];
}

/** The top-level collections of a download. A derived one is made again by the restore. */
export function listExportedCollections(): CollectionDefinition[] {
  return ACCOUNT_COLLECTIONS.filter(({ parent, writer }) => !parent && writer !== 'derived');
}

export function formatBackup(
  exported: ExportedRecords,
  header: { exportedAt: string; account?: Identified; plan?: Identified },
): string {
  const lists = Object.fromEntries(
    listExportedCollections().map((collection) => [
      collection.name,
      buildEntries(exported, collection),
    ]),
  );
  const { unreadable } = exported;
  const content = { ...header, ...lists, profile: lists.profile?.[0], unreadable };
  return JSON.stringify({ format: BACKUP_FORMAT, version: SCHEMA_VERSION, ...content }, null, 2);
}

export function isBackup(json: unknown): boolean {
  return (
    typeof json === 'object' && json !== null && 'format' in json && json.format === BACKUP_FORMAT
  );
}
