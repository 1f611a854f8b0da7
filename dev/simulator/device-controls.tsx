import type { ReactNode } from 'react';

import { ValueControls } from './controls';
import { PERMISSION_PRESETS } from './permission-presets';
import type { SimulatorStore } from './state';

export function DeviceControls({ store }: { store: SimulatorStore }): ReactNode {
  return (
    <>
      <ValueControls
        title="Network"
        store={store}
        name="isOnline"
        valuesByLabel={{ Online: true, 'Airplane mode': false }}
      />
      <ValueControls
        title="Fallback SMS, also in airplane mode"
        store={store}
        name="smsResult"
        valuesByLabel={{
          'SMS sends': 'sent',
          'SMS fails': 'failed',
          'Composer dismissed': 'dismissed',
        }}
      />
      <ValueControls
        title="Screen"
        store={store}
        name="isLocked"
        valuesByLabel={{ Unlocked: false, Locked: true }}
      />
      <ValueControls
        title="Battery"
        store={store}
        name="battery"
        valuesByLabel={{
          '80%': { levelPercent: 80, isCharging: false },
          '8%': { levelPercent: 8, isCharging: false },
          '8%, charging': { levelPercent: 8, isCharging: true },
        }}
      />
      <ValueControls
        title="Permissions"
        store={store}
        name="permissions"
        valuesByLabel={PERMISSION_PRESETS}
      />
      <ValueControls
        title="Answer to system prompts and settings"
        store={store}
        name="promptResponse"
        valuesByLabel={{ Allow: 'granted', Refuse: 'blocked' }}
      />
      <ValueControls
        title="Sensors"
        store={store}
        name="hasSensorFault"
        valuesByLabel={{ 'Sensors work': false, 'Sensors fail': true }}
      />
    </>
  );
}
