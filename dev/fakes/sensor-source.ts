import type { SensorSource } from '@/adapters/sensor-source';
import type { ActivitySample, SensorBatch } from '@/lib/detection/types';
import { addListener } from '@/lib/subscription';

import { type SimulatorStore, subscribeToValue } from '../simulator/state';

export interface FakeSensorSource extends SensorSource {
  /** Passes on those samples of `batch` that the current mode would produce. */
  emitBatch(batch: SensorBatch): void;
}

export function createFakeSensorSource(store: SimulatorStore): FakeSensorSource {
  const listeners = new Set<(batch: SensorBatch) => void>();
  // Both platforms report the current activity when monitoring starts.
  let undeliveredActivity: ActivitySample | undefined;

  function emitBatch(batch: SensorBatch): void {
    const { sensorMode, hasSensorFault } = store.getState();
    undeliveredActivity = batch.activities.at(-1) ?? undeliveredActivity;
    if (sensorMode === 'off' || hasSensorFault) {
      return;
    }
    const activities = undeliveredActivity
      ? [{ ...undeliveredActivity, timeMs: batch.timeMs }]
      : [];
    const accelerations = sensorMode === 'trip' ? batch.accelerations : [];
    undeliveredActivity = undefined;
    listeners.forEach((listener) => listener({ ...batch, activities, accelerations }));
  }

  return {
    emitBatch,
    async setMode(sensorMode) {
      if (store.getState().hasSensorFault && sensorMode !== 'off') {
        throw new Error(`Simulated failure to start mode ${sensorMode}`);
      }
      store.setState({ sensorMode });
    },
    onBatch: (listener) => addListener(listeners, listener),
    onFailure: (listener) =>
      subscribeToValue(store, 'hasSensorFault', (hasSensorFault) => {
        if (hasSensorFault) {
          listener(new Error('Simulated sensor failure'));
        }
      }),
  };
}
