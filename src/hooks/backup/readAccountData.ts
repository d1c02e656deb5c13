// Downloads read from the server, because the mirror holds only what was opened on this device.
import type { ApplicationRow } from '../../domain/backup/applicationsCsv';
import type { AccountData, ApplicationFile } from '../../domain/backup/backup';
import { shelves } from '../../domain/records/shelves';
import { readShelf } from '../../sync/records';
import type { Application } from '../../types/application.types';

export type ProgressCallback = (completedCount: number, totalCount: number) => void;

/** An application takes up to 7 queries, and Firestore advises at most 100 open at once. */
const CHUNK_SIZE = 10;

async function mapInChunks<Item, Result>(
  items: readonly Item[],
  readItem: (item: Item) => Promise<Result>,
  onProgress?: ProgressCallback,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    onProgress?.(start, items.length);
    results.push(...(await Promise.all(items.slice(start, start + CHUNK_SIZE).map(readItem))));
  }
  return results;
}

async function readApplicationRow(application: Application): Promise<ApplicationRow> {
  const [posting, events, notes, letter] = await Promise.all([
    readShelf(shelves.posting(application.id)),
    readShelf(shelves.events(application.id)),
    readShelf(shelves.notes(application.id)),
    readShelf(shelves.letter(application.id)),
  ]);
  return { application, posting, events, notes, letter };
}

async function readApplicationFile(application: Application): Promise<ApplicationFile> {
  const [row, assessments, aiHints, sent] = await Promise.all([
    readApplicationRow(application),
    readShelf(shelves.assessments(application.id)),
    readShelf(shelves.aiHints(application.id)),
    readShelf(shelves.sent(application.id)),
  ]);
  return { ...row, assessments, aiHints, sent };
}

export async function readApplicationRows(onProgress: ProgressCallback): Promise<ApplicationRow[]> {
  return mapInChunks(await readShelf(shelves.applications), readApplicationRow, onProgress);
}

export async function readAccountData(
  userId: string,
  onProgress: ProgressCallback,
): Promise<AccountData> {
  const [[account], usage, [profile], evidence, cvs, applications, runs] = await Promise.all([
    readShelf(shelves.account(userId)),
    readShelf(shelves.usage),
    readShelf(shelves.profile),
    readShelf(shelves.evidence),
    readShelf(shelves.cvs),
    readShelf(shelves.applications),
    readShelf(shelves.tailorRuns),
  ]);
  const [plan] = account ? await readShelf(shelves.plan(account.planId)) : [];
  return {
    account,
    plan,
    usage,
    profile,
    evidence,
    cvs,
    applications: await mapInChunks(applications, readApplicationFile, onProgress),
    tailorRuns: await mapInChunks(runs, async (run) => ({
      run,
      suggestions: await readShelf(shelves.suggestions(run.id)),
    })),
  };
}
