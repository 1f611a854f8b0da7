import { createStore, type StoreApi } from 'zustand/vanilla';

import { BillingError, type BillingFactory } from '@/adapters/billing';
import type { Schemas } from '@/models';

import type { DevServer } from '../dev-server';

export const SLOW_PURCHASE_MS = 15_000;

interface FakeBillingState {
  purchaseOutcome: 'success' | 'slowSuccess' | BillingError['code'];
  /** An earlier purchase that the vendor knows and the server does not. */
  restorablePlanId: Schemas['PlanId'] | null;
}

export interface FakeBilling {
  store: StoreApi<FakeBillingState>;
  createBilling: BillingFactory;
}

export function createFakeBilling(setEntitlement: DevServer['setEntitlement']): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({
    purchaseOutcome: 'success',
    restorablePlanId: null,
  }));

  const createBilling: BillingFactory = (server) => ({
    ...server,
    async purchase(planId) {
      const { purchaseOutcome } = store.getState();
      if (purchaseOutcome === 'paymentFailed' || purchaseOutcome === 'unavailable') {
        throw new BillingError(purchaseOutcome, `Simulated purchase outcome ${purchaseOutcome}`);
      }
      if (purchaseOutcome === 'slowSuccess') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_PURCHASE_MS));
      }
      return setEntitlement(planId, true);
    },
    restore() {
      const { restorablePlanId: planId } = store.getState();
      return planId ? setEntitlement(planId, true) : server.currentEntitlement();
    },
  });

  return { store, createBilling };
}
