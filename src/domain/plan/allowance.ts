import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import type { AiFeature, AiUsage, Plan } from '../../types/account.types';
import type { AiRefusal } from '../../types/ai.types';
import { dateOf, dayOf } from '../../utils/days';

interface PlanPeriod {
  periodStart: string;
  /** The first day of the next period. */
  resetDate: string;
}

export interface Allowance {
  used: number;
  limit: number;
  left: number;
  resetDate: string;
}

/** Whole months from the plan's first day, changing at midnight UTC: 31 Jan, 28 Feb, 31 Mar. */
export function getPlanPeriod(plan: Pick<Plan, 'periodStart'>, now: Date | string): PlanPeriod {
  const utcDay = new Date(now).toISOString().slice(0, 10);
  const anchor = dateOf(plan.periodStart);
  const getPeriodStart = (index: number): string => dayOf(addMonths(anchor, index));
  const months = differenceInCalendarMonths(dateOf(utcDay), anchor);
  const index = getPeriodStart(months) <= utcDay ? months : months - 1;
  return { periodStart: getPeriodStart(index), resetDate: getPeriodStart(index + 1) };
}

export function getAllowance(plan: Plan, usage: readonly AiUsage[], now: Date | string): Allowance {
  const { periodStart, resetDate } = getPlanPeriod(plan, now);
  const used = usage.find((period) => period.periodStart === periodStart)?.runs ?? 0;
  const limit = plan.monthlyAiRuns;
  return { used, limit, left: Math.max(0, limit - used), resetDate };
}

export interface PlanAllowance extends Allowance {
  plan: Plan;
}

export type EntitlementError = AiRefusal & { reason: 'notInPlan' | 'quota' };

/** What in the plan stops a run of this feature, if anything does. */
export function getEntitlementError(
  allowance: PlanAllowance | undefined,
  feature: AiFeature,
): EntitlementError | undefined {
  if (!allowance) return { reason: 'notInPlan' };
  const { plan, left, resetDate } = allowance;
  if (!plan.aiFeatures.includes(feature)) return { reason: 'notInPlan', resetDate };
  return left === 0 ? { reason: 'quota', resetDate } : undefined;
}
