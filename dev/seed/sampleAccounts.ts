import { getAuth } from 'firebase-admin/auth';
import type { Change } from '../../src/types/records.types';
import { createMember, writeAsServer } from './admin';
import { buildAnalystChangesWithRun } from './analystRecords';
import { buildUsageChange, type AccountOptions } from './plans';

interface SampleAccount extends AccountOptions {
  description: string;
  changes: Change[];
}

export const SAMPLE_ACCOUNTS: SampleAccount[] = [
  {
    email: 'priya@example.test',
    description: 'in mid-search',
    changes: buildAnalystChangesWithRun(),
  },
  { email: 'new@example.test', description: 'an empty account', changes: [] },
  {
    email: 'quota@example.test',
    description: 'has used all 5 AI runs',
    planId: 'starter',
    aiConsent: true,
    runsUsed: 5,
    changes: buildAnalystChangesWithRun(),
  },
  {
    email: 'basic@example.test',
    description: 'on a plan without AI',
    planId: 'basic',
    changes: buildAnalystChangesWithRun(),
  },
];

/** Creates the missing sample accounts. Existing accounts keep their data. */
export async function seedSampleAccounts(): Promise<void> {
  const { users } = await getAuth().getUsers(SAMPLE_ACCOUNTS.map(({ email }) => ({ email })));
  for (const account of SAMPLE_ACCOUNTS) {
    const existingUser = users.find(({ email }) => email === account.email);
    if (!existingUser) {
      await writeAsServer(await createMember(account), account.changes);
    } else if (account.runsUsed) {
      // Keeps the account out of quota after a new plan period starts.
      await writeAsServer(existingUser.uid, [buildUsageChange(account.runsUsed)]);
    }
  }
}
