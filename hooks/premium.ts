import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { PremiumStatus } from '@/core/premium/status';
import type { BillingService, Product } from '@/services/billing/BillingService';
import { localBilling } from '@/services/billing/localBilling';
import {
  loadPremium,
  loadProducts,
  restorePremium,
  subscribe,
  verifyPremium,
} from '@/services/billing/premium';

import { useLocalMutation, useLocalQuery } from './localQueries';
import { watchClock } from './today';

const KEY = ['premium'];
/** Home needs nothing of Premium, so the first check lets it load first. */
const AFTER_HOME_MS = 500;

/** The one place that chooses the store. */
function useBilling(): BillingService {
  const account = useAccount();
  return useMemo(() => localBilling(account), [account]);
}

export function usePremium(): UseQueryResult<PremiumStatus> {
  return useLocalQuery(KEY, ['entitlement'], loadPremium);
}

/** Keeps the status in step with time, for as long as the tabs are mounted. */
export function usePremiumWatch(): void {
  const { db, sync } = useAccount();
  const billing = useBilling();
  const client = useQueryClient();

  useEffect(() => {
    let verifiedPhase: string | undefined;
    async function check(): Promise<void> {
      const status = await loadPremium(db);
      client.setQueryData(KEY, status);
      if (status.phase === 'new' || status.phase === verifiedPhase) return;
      verifiedPhase = (await verifyPremium(db, billing)).phase;
    }
    // Without signal the last entitlement stands, and the next check asks again.
    const checkNow = (): void => void check().catch(() => undefined);
    const first = setTimeout(checkNow, AFTER_HOME_MS);
    const stopClock = watchClock(checkNow);
    const stopSync = sync.status.subscribe(({ online }, before) => online && !before.online && checkNow());
    return () => {
      clearTimeout(first);
      stopClock();
      stopSync();
    };
  }, [db, sync, billing, client]);
}

export function useProducts(): UseQueryResult<readonly Product[]> {
  const billing = useBilling();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => loadProducts(billing),
    networkMode: 'always',
    retry: false,
  });
}

type StoreCall = Pick<
  UseMutationResult<PremiumStatus, Error, string | null>,
  'mutate' | 'reset' | 'isPending' | 'isError' | 'data' | 'variables'
>;

/**
 * Buys the product with this id. Null restores purchases. Its answer is dropped when the screen is left or Premium
 * changes afterwards, so that it never stands beside a state that contradicts it.
 */
export function useStoreCall(): StoreCall {
  const { db } = useAccount();
  const billing = useBilling();
  const phase = usePremium().data?.phase;
  const call = useLocalMutation((_db, productId: string | null) =>
    productId === null ? restorePremium(db, billing) : subscribe(db, billing, productId),
  );
  const { reset, isError, data } = call;

  useFocusEffect(useCallback(() => reset, [reset]));
  // The store answers late, or another phone's purchase arrives.
  useEffect(
    () => (isError ? db.onCommit(({ topics }) => topics.has('entitlement') && reset()) : undefined),
    [db, isError, reset],
  );
  return { ...call, data: data?.phase === phase ? data : undefined };
}
