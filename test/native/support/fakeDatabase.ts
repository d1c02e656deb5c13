import type { Change, CollectionDefinition, Identified } from '@/types/records.types';
import { FakeLink } from '../../support/fakeLink';
import { FakeServer } from '../../support/fakeServer';

export const server = new FakeServer();
export const link = new FakeLink();

export const createDatabase = () => link.wrapDatabase(server.createDatabase());

/** What the server holds. */
export function listStoredRecords<Item extends Identified>(
  collection: CollectionDefinition<Item>,
): Item[] {
  return server.listRecords(collection);
}

/** Writes as the server or another device would. */
export async function writeRecords(_userId: string, changes: readonly Change[]) {
  server.seedRecords(changes);
}
