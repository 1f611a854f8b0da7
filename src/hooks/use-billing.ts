import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from '@/api/query-keys';
import type { Schemas } from '@/models';

import { usePhoneServices, useServices } from './use-services';

export type PurchaseMutation = UseMutationResult<void, Error, Schemas['PlanId']>;

export function usePlans(): UseQueryResult<Schemas['Plan'][]> {
  const { billing } = usePhoneServices();
  return useQuery({ queryKey: queryKeys.plans, queryFn: billing.getPlans });
}

export function usePurchasePlan(): PurchaseMutation {
  const { session, stores } = useServices();
  const { billing } = usePhoneServices();

  /** The server has the plan and the phone does not, as after a payment whose result was lost. */
  async function isAlreadyGranted(planId: Schemas['PlanId']): Promise<boolean> {
    const storedExpiresAt = stores.session.getState().entitlement?.expiresAt;
    const current = await billing.currentEntitlement();
    return current.active && current.planId === planId && current.expiresAt !== storedExpiresAt;
  }

  return useMutation({
    async mutationFn(planId) {
      if (!(await isAlreadyGranted(planId))) {
        await billing.purchase(planId);
      }
      await session.refreshAccount();
    },
  });
}

/** Resolves with whether the user has an active plan afterwards. */
export function useRestorePurchase(): UseMutationResult<boolean, Error, void> {
  const { session } = useServices();
  const { billing } = usePhoneServices();
  return useMutation({
    async mutationFn() {
      const { active } = await billing.restore();
      await session.refreshAccount();
      return active;
    },
  });
}
