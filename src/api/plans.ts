import type { BillingServer } from '@/adapters/billing';

import { fetchEntitlement } from './auth';
import { type ApiClient, readData } from './client';

export function createBillingServer(api: ApiClient): BillingServer {
  return {
    getPlans: () => readData(api.GET('/plans')),
    currentEntitlement: () => fetchEntitlement(api),
  };
}
