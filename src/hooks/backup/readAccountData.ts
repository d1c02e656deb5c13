// Downloads read from the server, because the mirror holds only what was opened on this device.
import type { AccountData, ApplicationFile } from '../../domain/backup/backup';
import { parseExportPage } from '../../domain/backup/exportPage';
import { collections } from '../../domain/records/collections';
import { callServer } from '../../services/firebase/callServer';
import { readCollection } from '../../sync/records';

export type ProgressCallback = (completedCount: number, totalCount: number) => void;

const MAX_CONCURRENT_QUERIES = 25;

async function readTailorRuns(): Promise<AccountData['tailorRuns']> {
  const runs = await readCollection(collections.tailorRuns);
  const results: AccountData['tailorRuns'] = [];
  for (let start = 0; start < runs.length; start += MAX_CONCURRENT_QUERIES) {
    const reads = runs.slice(start, start + MAX_CONCURRENT_QUERIES).map(async (run) => ({
      run,
      suggestions: await readCollection(collections.suggestions(run.id)),
    }));
    results.push(...(await Promise.all(reads)));
  }
  return results;
}

export async function readApplications(onProgress: ProgressCallback): Promise<ApplicationFile[]> {
  const { length: totalCount } = await readCollection(collections.applications);
  const applications: ApplicationFile[] = [];
  let cursor: string | null = null;
  do {
    const page = parseExportPage(await callServer('exportApplications', { cursor }));
    applications.push(...page.applications);
    onProgress(applications.length, Math.max(totalCount, applications.length));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return applications;
}

export async function readAccountData(
  userId: string,
  onProgress: ProgressCallback,
): Promise<AccountData> {
  const [[account], usage, [profile], evidence, cvs, tailorRuns] = await Promise.all([
    readCollection(collections.account(userId)),
    readCollection(collections.usage),
    readCollection(collections.profile),
    readCollection(collections.evidence),
    readCollection(collections.cvs),
    readTailorRuns(),
  ]);
  const [plan] = account ? await readCollection(collections.plan(account.planId)) : [];
  const applications = await readApplications(onProgress);
  return { account, plan, usage, profile, evidence, cvs, applications, tailorRuns };
}
