import type * as v from 'valibot';

export interface Identified {
  id: string;
}

/** Where records of one kind are stored, and what they must look like. */
export interface CollectionDefinition<Item extends Identified = Identified> {
  /** A collection under the user's account or, with a leading slash, from the database's root. */
  path: string;
  schema: v.GenericSchema<unknown, Item>;
  /** Set where the user may read one document and not its collection. */
  onlyId?: string;
}

/** One write to one document. A list of them is saved whole or not at all. */
export type Change = { path: string; id: string } & (
  { action: 'put'; record: Identified } | { action: 'patch'; fields: object } | { action: 'remove' }
);

export type Loadable<Value> =
  | { state: 'ready'; value: Value }
  | { state: 'loading'; value?: undefined }
  /** Offline, and never loaded on this device. */
  | { state: 'unavailable'; value?: undefined }
  | { state: 'failed'; value?: undefined; retry: () => void };

export type SaveResult =
  | { status: 'saved' | 'offline' | 'refused' }
  /** No answer in time. The write is still queued, and `outcome` tells how it ends. */
  | { status: 'unconfirmed'; outcome: Promise<'saved' | 'refused'> };
