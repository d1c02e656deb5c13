import type { Fields } from './records.types';

export interface DocumentAddress {
  path: string;
  id: string;
}

export interface RawDocument {
  id: string;
  fields: Fields;
  /** The server's time of the last write, in epoch milliseconds. Format 1 has none. */
  syncedAt?: number;
}

/** Replaces a document. The database adds `syncedAt`. */
export interface DocumentWrite extends DocumentAddress {
  fields: Fields;
}

export interface PageRequest {
  path: string;
  afterId?: string;
  pageSize: number;
}

/** One document, or the documents of a collection that were written after `syncedAfter`. */
export type ListenTarget = DocumentAddress | { path: string; syncedAfter: number };

export interface DocumentObserver {
  /** First every matching document, then each that changes. Only what the server has confirmed. */
  onDocuments: (documents: RawDocument[]) => void;
  onInterrupted: () => void;
  onError: (error: unknown) => void;
}

/** One user's database. A request that fails rejects with a Firestore error code. */
export interface Database {
  readDocument: (address: DocumentAddress) => Promise<RawDocument | undefined>;
  /** Reads in the order of ids. */
  readPage: (request: PageRequest) => Promise<RawDocument[]>;
  /** Atomic, and neither queued nor retried. */
  commitWrites: (writes: readonly DocumentWrite[]) => Promise<void>;
  /** Returns a function that removes the listener. */
  addListener: (target: ListenTarget, observer: DocumentObserver) => () => void;
  /** Closes the listeners' stream, so that the next listener opens a new one. */
  closeStream: () => void;
  /** Has the server add the derived records that a format 1 account lacks. */
  upgradeAccount: () => Promise<void>;
}

export type ErrorLogger = (message: string, cause?: unknown) => void;
