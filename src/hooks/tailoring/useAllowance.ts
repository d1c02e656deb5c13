import { getAllowance, type PlanAllowance } from '../../domain/plan/allowance';
import { allLoaded } from '../../domain/records/loadables';
import { collections } from '../../domain/records/collections';
import type { Loadable } from '../../types/records.types';

import { usePlan } from '../useAccount';
import { useRecords } from '../useRecords';
import { useUtcDay } from './useUtcDay';

/** The account's plan and what is left of it. Once ready, `undefined` means that it has no plan. */
export function useAllowance(): Loadable<PlanAllowance | undefined> {
  const loaded = allLoaded({ plan: usePlan(), usage: useRecords(collections.usage) });
  const utcDay = useUtcDay();
  if (loaded.state !== 'ready') return loaded;
  const { plan, usage } = loaded.value;
  return { state: 'ready', value: plan && { plan, ...getAllowance(plan, usage, utcDay) } };
}
