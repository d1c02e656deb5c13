import { allowanceOf, periodOf, planBarrier } from '../../../../src/domain/plan/allowance';
import type { Allowance } from '../../../../src/domain/plan/allowance';
import { put } from '../../../../src/domain/records/changes';
import { shelves } from '../../../../src/domain/records/shelves';
import type { AiFeature } from '../../../../src/types/account.types';
import type { AiFailure, AiRefusal } from '../../../../src/types/ai.types';
import type { Change } from '../../../../src/types/records.types';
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
  const account = await records.one(shelves.account(records.userId), records.userId);
  if (!account) return { refusal: { reason: 'noAccount' } };
  const plan = await records.one(shelves.plan(account.planId), account.planId);
  if (!plan) return { refusal: { reason: 'notInPlan' } };

  const { periodStart, resetDate } = periodOf(plan, now);
  if (!account.aiConsent) return { refusal: { reason: 'noConsent', resetDate } };

  const usage = await records.one(shelves.usage, periodStart);
  const allowance = allowanceOf(plan, usage ? [usage] : [], now);
  const refusal = planBarrier({ ...allowance, plan }, feature);
  if (refusal) return { refusal };

  const charge = put(shelves.usage, { id: periodStart, periodStart, runs: allowance.used + 1 });
  return { allowance, charge };
}
