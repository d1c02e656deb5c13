import type { Account, AiUsage, Plan } from '../../types/account.types';
import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import type { CollectionDefinition } from '../../types/records.types';
import type { Suggestion, TailorRun } from '../../types/tailoring.types';
import type { applicationCollections } from '../records/collections';

const BACKUP_FORMAT = 'meritfolio';
/** Goes up when an older app could no longer read the file. */
export const BACKUP_VERSION = 1;

type Collections = typeof applicationCollections;

/** An application with each collection that lies under it. */
export type ApplicationFile = { application: Application } & {
  [Name in keyof Collections]: ReturnType<Collections[Name]> extends CollectionDefinition<
    infer Item
  >
    ? Item[]
    : never;
};

/** The user's top-level records. */
export interface AccountRecords<Filed = Application> {
  profile?: Profile;
  evidence: readonly Evidence[];
  applications: readonly Filed[];
  cvs: readonly Cv[];
}

export interface AccountData extends AccountRecords<ApplicationFile> {
  account?: Account;
  plan?: Plan;
  usage: AiUsage[];
  tailorRuns: { run: TailorRun; suggestions: Suggestion[] }[];
}

/** What comes back in: all that the user wrote, and nothing that the server did. */
export type Backup = AccountRecords<Omit<ApplicationFile, 'aiHints'>>;

export function backupJson(data: AccountData, exportedAt: string): string {
  const heading = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt };
  return JSON.stringify({ ...heading, ...data }, null, 2);
}

export function isBackup(json: unknown): boolean {
  return (
    typeof json === 'object' && json !== null && 'format' in json && json.format === BACKUP_FORMAT
  );
}
