import { getAllowance, getPlanPeriod, getEntitlementError } from '@/domain/plan/allowance';
import type { Allowance } from '@/domain/plan/allowance';
import { insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import type { AiFeature } from '@/types/account.types';
import type { AiFailure, AiRefusal } from '@/types/ai.types';
import type { Change } from '@/types/records.types';
import type { UserRecords } from '../../userRecords';

type Entitlement =
  | { refusal: AiRefusal & { reason: AiFailure } }
  | { refusal?: undefined; allowance: Allowance; charge: Change };

/** Whether consent, plan and quota allow a run now, and the write that would charge for it. */
export async function readEntitlement(
  records: UserRecords,
  feature: AiFeature,
  now: Date,
): Promise<Entitlement> {
  const account = await records.readAccount();
  if (!account) return { refusal: { reason: 'noAccount' } };
  const plan = await records.readRecord(collections.plan(account.planId), account.planId);
  if (!plan) return { refusal: { reason: 'notInPlan' } };

  const { periodStart, resetDate } = getPlanPeriod(plan, now);
  if (!account.aiConsent) return { refusal: { reason: 'noConsent', resetDate } };

  const usage = await records.readRecord(collections.usage, periodStart);
  const allowance = getAllowance(plan, usage ? [usage] : [], now);
  const refusal = getEntitlementError({ ...allowance, plan }, feature);
  if (refusal) return { refusal };

  const charge = insertRecord(collections.usage, {
    id: periodStart,
    periodStart,
    runs: allowance.used + 1,
  });
  return { allowance, charge };
}
