import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { PremiumStatus } from '@/core/premium/status';
import type { BillingService, Product } from '@/services/billing/BillingService';
import { localBilling } from '@/services/billing/localBilling';
import {
  loadPremium,
  loadProducts,
  notePassedTime,
  restorePremium,
  subscribe,
  verifyPremium,
} from '@/services/billing/premium';

import { useLocalMutation, useLocalQuery } from './localQueries';
import { watchClock } from './today';

/** The one place that chooses the store. */
function useBilling(): BillingService {
  const account = useAccount();
  return useMemo(() => localBilling(account), [account]);
}

export function usePremium(): UseQueryResult<PremiumStatus> {
  return useLocalQuery(['premium'], ['entitlement'], loadPremium);
}

/** Keeps the status in step with time, for as long as the tabs are mounted. */
export function usePremiumWatch(): void {
  const { db } = useAccount();
  const billing = useBilling();
  const { data, refetch } = usePremium();
  const hasEntitlement = data !== undefined && data.phase !== 'new';

  useEffect(() => {
    if (!hasEntitlement) return undefined;
    // Without signal or disk space the last entitlement stands, so a failure only leads to another read.
    const thenReread = (check: Promise<void>): void =>
      void check.catch(() => undefined).then(() => refetch());
    thenReread(notePassedTime(db).then(() => verifyPremium(db, billing)));
    return watchClock(() => thenReread(notePassedTime(db)));
  }, [db, billing, hasEntitlement, refetch]);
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

/** Buys the product with this id. Null restores purchases. */
export function useStoreCall(): UseMutationResult<PremiumStatus, Error, string | null> {
  const billing = useBilling();
  return useLocalMutation((db, productId: string | null) =>
    productId === null ? restorePremium(db, billing) : subscribe(db, billing, productId),
  );
}
