// A download is read from the server: the device holds only what has been opened on it.
import type { ApplicationRow } from '../../domain/backup/applicationsCsv';
import type { AccountData, ApplicationFile } from '../../domain/backup/backup';
import { shelves } from '../../domain/records/shelves';
import { readShelf } from '../../sync/records';
import type { Application } from '../../types/application.types';

export type OnProgress = (done: number, total: number) => void;

/** Each record needs several queries, and Firestore advises at most 100 at a time. */
const RECORDS_AT_ONCE = 10;

async function readEach<Item, Whole>(
  items: readonly Item[],
  readWhole: (item: Item) => Promise<Whole>,
  onProgress?: OnProgress,
): Promise<Whole[]> {
  const wholes: Whole[] = [];
  while (wholes.length < items.length) {
    onProgress?.(wholes.length, items.length);
    const next = items.slice(wholes.length, wholes.length + RECORDS_AT_ONCE);
    wholes.push(...(await Promise.all(next.map(readWhole))));
  }
  return wholes;
}

async function readRow(application: Application): Promise<ApplicationRow> {
  const [posting, events, notes] = await Promise.all([
    readShelf(shelves.posting(application.id)),
    readShelf(shelves.events(application.id)),
    readShelf(shelves.notes(application.id)),
  ]);
  return { application, posting, events, notes };
}

async function readFile(application: Application): Promise<ApplicationFile> {
  const [row, assessments, aiHints, letter, sent] = await Promise.all([
    readRow(application),
    readShelf(shelves.assessments(application.id)),
    readShelf(shelves.aiHints(application.id)),
    readShelf(shelves.letter(application.id)),
    readShelf(shelves.sent(application.id)),
  ]);
  return { ...row, assessments, aiHints, letter, sent };
}

export async function gatherApplications(onProgress: OnProgress): Promise<ApplicationRow[]> {
  return readEach(await readShelf(shelves.applications), readRow, onProgress);
}

export async function gatherAccount(userId: string, onProgress: OnProgress): Promise<AccountData> {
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
    applications: await readEach(applications, readFile, onProgress),
    tailorRuns: await readEach(runs, async (run) => ({
      run,
      suggestions: await readShelf(shelves.suggestions(run.id)),
    })),
  };
}
