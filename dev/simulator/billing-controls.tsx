import type { ReactNode } from 'react';

import type { FakeBilling } from '../fakes/billing';
import { ValueControls } from './controls';

export function BillingControls({ billing }: { billing: FakeBilling }): ReactNode {
  return (
    <>
      <ValueControls
        title="Buying a plan"
        store={billing.store}
        name="purchaseOutcome"
        valuesByLabel={{
          'Payment succeeds': 'success',
          'Payment is slow': 'slowSuccess',
          'Payment fails': 'paymentFailed',
          'Payment unavailable': 'unavailable',
        }}
      />
      <ValueControls
        title="Restoring a purchase"
        store={billing.store}
        name="restorablePlanId"
        valuesByLabel={{
          'Finds nothing': null,
          'Finds Individual': 'individual',
          'Finds Family': 'family',
        }}
      />
    </>
  );
}
