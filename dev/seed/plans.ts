import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { SCHEMA_VERSION } from '../../src/domain/records/storedFormat';
import type { Plan } from '../../src/types/account.types';
import type { Change } from '../../src/types/records.types';
import { now } from '../../src/utils/days';

const PLANS = {
  plus: { name: 'Plus', aiFeatures: ['guided', 'light', 'assess'], monthlyAiRuns: 30 },
  starter: { name: 'Starter', aiFeatures: ['guided', 'light'], monthlyAiRuns: 5 },
  basic: { name: 'Basic', aiFeatures: [], monthlyAiRuns: 0 },
} satisfies Record<string, Omit<Plan, 'id' | 'periodStart'>>;

export interface AccountOptions {
  email: string;
  planId?: keyof typeof PLANS;
  aiConsent?: boolean;
  /** AI runs already used in the current period. */
  runsUsed?: number;
}

export function buildUsageChange(runs: number): Change {
  // The sample plans began on the first of a month, so each period does too.
  const periodStart = `${now().slice(0, 7)}-01`;
  return insertRecord(collections.usage, { id: periodStart, periodStart, runs });
}

/** The records that only the server writes: plan, account and usage. */
export function buildAccountChanges(
  userId: string,
  { email, planId = 'plus', aiConsent = false, runsUsed }: AccountOptions,
): Change[] {
  return [
    insertRecord(collections.plan(planId), {
      id: planId,
      periodStart: '2026-01-01',
      ...PLANS[planId],
    }),
    insertRecord(collections.account(userId), {
      id: userId,
      email,
      planId,
      aiConsent,
      aiConsentAt: aiConsent ? now() : undefined,
      createdAt: now(),
      dataVersion: SCHEMA_VERSION,
    }),
    ...(runsUsed ? [buildUsageChange(runsUsed)] : []),
  ];
}
