import type { Clock } from '@/adapters/clock';
import type { KeyValueStorage } from '@/adapters/key-value-storage';
import { startInterval } from '@/lib/subscription';

import { createFakeNotifier, type FakeNotifier } from '../fakes/notifier';
import { createFakeSensorSource, type FakeSensorSource } from '../fakes/sensor-source';
import { createSimulatorStore, type SimulatorStore } from './state';
import { createVehicle, type Vehicle } from './vehicle';

const CRUISE_SPEED_KMH = 90;
const CRASH_APPROACH_SECONDS = 5;

export interface Simulator {
  store: SimulatorStore;
  /** Real time plus the time skipped. */
  clock: Clock;
  vehicle: Vehicle;
  sensorSource: FakeSensorSource;
  notifier: FakeNotifier;
  startDriving(): void;
  /** Drives for a few seconds, then applies a 5 g impact and stops. */
  crashVehicle(): Promise<void>;
  /** Produces every sample of the skipped time. */
  skipTime(seconds: number): Promise<void>;
}

export function createSimulator(storage: KeyValueStorage): Simulator {
  const store = createSimulatorStore(storage);
  const vehicle = createVehicle();
  const sensorSource = createFakeSensorSource(store);
  let { clockOffsetMs } = store.getState();
  const clock: Clock = { now: () => Date.now() + clockOffsetMs };
  let sampledUntilMs = clock.now();

  function emitElapsedSeconds(): void {
    while (clock.now() - sampledUntilMs >= 1000) {
      sampledUntilMs += 1000;
      sensorSource.emitBatch(vehicle.advanceSecond(sampledUntilMs));
    }
  }

  async function skipTime(seconds: number): Promise<void> {
    for (let second = 0; second < seconds; second += 1) {
      clockOffsetMs += 1000;
      emitElapsedSeconds();
      // Lets a mode change complete before the next batch.
      await Promise.resolve();
    }
    store.setState({ clockOffsetMs });
  }

  function startDriving(): void {
    vehicle.setMotion(CRUISE_SPEED_KMH, 'automotive');
  }

  async function crashVehicle(): Promise<void> {
    if (!vehicle.isMoving()) {
      startDriving();
    }
    await skipTime(CRASH_APPROACH_SECONDS);
    vehicle.applyShock('crash');
    await skipTime(1);
  }

  startInterval(emitElapsedSeconds, 200);
  const notifier = createFakeNotifier(store);
  return { store, clock, vehicle, sensorSource, notifier, startDriving, crashVehicle, skipTime };
}
