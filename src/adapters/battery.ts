import * as ExpoBattery from 'expo-battery';

import type { BatteryStatus } from '@/lib/device-status';
import type { Unsubscribe } from '@/lib/subscription';

export interface Battery {
  getStatus(): Promise<BatteryStatus>;
  /** Coarse on Android and silent in the background, so callers also poll getStatus. */
  onChange(listener: () => void): Unsubscribe;
}

export const deviceBattery: Battery = {
  async getStatus() {
    const { batteryLevel, batteryState } = await ExpoBattery.getPowerStateAsync();
    return {
      // -1 means unknown.
      levelPercent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      isCharging: batteryState === ExpoBattery.BatteryState.CHARGING,
    };
  },
  onChange(listener) {
    const subscriptions = [
      ExpoBattery.addBatteryLevelListener(listener),
      ExpoBattery.addBatteryStateListener(listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
