import { getAuth } from 'firebase-admin/auth';
import type { Change } from '../../src/types/records.types';
import { createMember, writeAsServer } from './admin';
import { usageChange, type AccountOptions } from './plans';

interface SampleAccount extends AccountOptions {
  about: string;
  records: () => Change[];
}

export const SAMPLE_ACCOUNTS: SampleAccount[] = [
  { email: 'new@example.test', about: 'an empty account', records: () => [] },
];

/** Adds the sample accounts that are missing, and leaves the others as they were left. */
export async function seedSampleAccounts(): Promise<void> {
  const { users } = await getAuth().getUsers(SAMPLE_ACCOUNTS.map(({ email }) => ({ email })));
  for (const sample of SAMPLE_ACCOUNTS) {
    const kept = users.find(({ email }) => email === sample.email);
    if (!kept) await writeAsServer(await createMember(sample), sample.records());
    // The account that is out of quota stays so when a new period begins.
    else if (sample.runsUsed) await writeAsServer(kept.uid, [usageChange(sample.runsUsed)]);
  }
}
