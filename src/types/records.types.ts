import type * as v from 'valibot';

export interface Identified {
  id: string;
}

export type Fields = Record<string, unknown>;

export interface MergeRules {
  /** Fields that depend on each other, so that one version supplies all of a group. */
  fieldGroups?: readonly (readonly string[])[];
  /** Fields that hold no writing: the later write wins without a question. */
  lastWriteWins?: readonly string[];
}

/** Where records of one kind are stored, and how they are read, merged and migrated. */
export interface CollectionDefinition<Item extends Identified = Identified> extends MergeRules {
  /** The last segment of `path`. */
  name: string;
  /** Under the user's account or, with a leading slash, from the database's root. */
  path: string;
  /** What users call one record. */
  label: string;
  schema: v.GenericSchema<unknown, Item>;
  /** Who creates a record. A `derived` one is written together with its source. */
  writer: 'owner' | 'server' | 'derived';
  /** The top-level collection under whose records this one is nested. */
  parent?: string;
  /** The collection whose ids this top-level one shares. Its records are deleted with those. */
  keyedBy?: string;
  /** Converts the fields of format 1. */
  migrate?: (fields: Fields) => unknown;
  /** Set for large records, which are read one at a time and never listed. */
  isReadById?: boolean;
  /** A record can be deleted, but never changed. */
  isWriteOnce?: boolean;
  /** The app writes it unasked, so it is never shown as an unsaved change. */
  isAutomatic?: boolean;
  /** Limits a read to one document. */
  onlyId?: string;
}

export const EXPANSIONS = ['deleteApplication', 'deleteCv', 'assumeSentCopies'] as const;
export type Expansion = (typeof EXPANSIONS)[number];

interface ChangeTarget {
  path: string;
  id: string;
  /** Names the part that needs other records. The queue reads them, so the save need not wait. */
  expansion?: Expansion;
  /** When the user deleted this application, by the device's clock. It only times the wait. */
  requestedAt?: string;
  /** The device's cursor then. A record that was written after it holds the delete. */
  cursor?: number;
  /** The application's records that the device had then. They never hold the delete. */
  knownHashes?: string[];
  /** Earlier states that format 1 sent without a receipt. One that was stored is the real base. */
  unconfirmedBases?: Identified[];
}

/** One write to one record, with the `base` that it was built from. A list of them is atomic. */
export type Change = ChangeTarget &
  (
    | { action: 'insert'; base?: undefined; record: Identified }
    | { action: 'update'; base: Identified; record: Identified }
    | { action: 'delete'; base: Identified; record?: undefined }
  );

/** Why a document that exists has no record. */
export type ReadProblem = 'newerFormat' | 'malformed';

/** A document as last confirmed. With neither `record` nor `problem`, it is deleted or absent. */
export interface StoredRecord<Item extends Identified = Identified> {
  id: string;
  revision: number;
  record?: Item;
  problem?: ReadProblem;
}

export type Loadable<Value> =
  | { state: 'ready'; value: Value }
  | { state: 'loading'; value?: undefined }
  /** Offline, and never loaded on this device. */
  | { state: 'unavailable'; value?: undefined }
  | { state: 'failed'; value?: undefined; retry: () => void; problem?: ReadProblem };

/** What the screens know of one collection. */
export interface CollectionState {
  /** The confirmed records, with the waiting writes applied. */
  records?: Identified[];
  problems?: Record<string, ReadProblem>;
  /** The server has confirmed the list since it was opened, so a record not in it does not exist. */
  isLive?: boolean;
  /** The server has also answered since the last restart, as after a reconnection. */
  isCaughtUp?: boolean;
  /** The offline cache has been read, whether or not it held anything. */
  isCacheRead?: boolean;
  /** How many older records the offline cache had no room for. */
  omittedCount?: number;
  hasFailed?: boolean;
}
