import { collections } from '../domain/records/collections';
import type { Account, Plan } from '../types/account.types';
import type { Loadable } from '../types/records.types';
import { useRecord } from './useRecords';
import { useSession } from './useSession';

export function useAccount(): Loadable<Account | undefined> {
  const { userId } = useSession();
  return useRecord(userId ? collections.account(userId) : undefined, userId);
}

export function usePlan(): Loadable<Plan | undefined> {
  const account = useAccount();
  const planId = account.value?.planId;
  const plan = useRecord(planId ? collections.plan(planId) : undefined, planId);
  return account.state === 'ready' ? plan : account;
}
