import type { Schemas } from '@/models';

type Entitlement = Pick<Schemas['Entitlement'], 'planId' | 'active' | 'expiresAt'>;

export class BillingError extends Error {
  constructor(
    readonly code: 'unavailable' | 'paymentFailed',
    message: string,
  ) {
    super(message);
  }
}

export interface Billing {
  getPlans(): Promise<Schemas['Plan'][]>;
  /** Resolves once the server has the entitlement. A refused payment is a BillingError. */
  purchase(planId: Schemas['PlanId']): Promise<Entitlement>;
  /** Resolves with an inactive entitlement when there is nothing to restore. */
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}

/** The server holds the catalogue and the entitlement, whoever takes the payment. */
export type BillingServer = Pick<Billing, 'getPlans' | 'currentEntitlement'>;

export type BillingFactory = (server: BillingServer) => Billing;

/** Billing without a payment vendor: an operator grants each plan on the server. */
export function createOperatorBilling(server: BillingServer): Billing {
  return {
    ...server,
    async purchase(planId) {
      throw new BillingError('unavailable', `No payment vendor sells plan ${planId}`);
    },
    restore: server.currentEntitlement,
  };
}
