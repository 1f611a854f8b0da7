import type { SensorMode } from '@/adapters/sensor-source';
import type { DetectionStatus, DisabledReason } from '@/lib/detection/status';
import type { ActivitySample, SensorBatch } from '@/lib/detection/types';
import { combineSubscriptions } from '@/lib/subscription';

import type { PhoneContext, RunningService } from '../context';
import type { DeliveryService } from '../delivery/delivery-service';
import { createBatchProcessor } from './batch-processor';
import { createModeController } from './mode-controller';
import { startStatusMonitor } from './status-monitor';

/** These can end while the app is closed. `idle` keeps the wake-ups that notice it. */
const TRANSIENT_REASONS: DisabledReason[] = ['lowBattery', 'locationServicesOff'];

/** Decides when the detector runs and which sensors are on. It needs no mounted screen. */
export interface DetectionService extends RunningService {
  restartSensors(): void;
  /** For a phone with no activity recognition. The trip ends by the usual rules. */
  startTrip(): void;
}

export function createDetectionService(
  context: PhoneContext,
  delivery: DeliveryService,
): DetectionService {
  const { stores, sensorSource, lifecycle } = context;
  const processor = createBatchProcessor(context, delivery);
  const modeController = createModeController(context);
  // The platform reports transitions only, so a detector that starts mid-drive needs the last one.
  let lastActivity: ActivitySample | undefined;
  let wasDisabled = false;

  function isDisabled({ disabledReasons }: DetectionStatus): boolean {
    const mustFinishImpact = processor.isEvaluatingImpact() && disabledReasons[0] !== 'signedOut';
    return disabledReasons.length > 0 && !mustFinishImpact;
  }

  function selectMode({ disabledReasons }: DetectionStatus): SensorMode {
    if (stores.activeTrip.getState().trip) {
      return 'trip';
    }
    const hasLocationAccess = stores.device.getState().permissions?.locationAccess !== 'none';
    if (delivery.needsBackgroundExecution() && hasLocationAccess) {
      return 'delivery';
    }
    return disabledReasons.every((reason) => TRANSIENT_REASONS.includes(reason)) ? 'idle' : 'off';
  }

  function applyStatus(): void {
    const { status } = stores.detection.getState();
    // Before the status is known, `off` could end the session that has just woken the process.
    if (!status) {
      return;
    }
    if (isDisabled(status)) {
      wasDisabled = true;
      processor.interruptTrip();
    }
    const mode = selectMode(status);
    if (mode === 'off') {
      lastActivity = undefined;
    }
    modeController.requestMode(mode);
  }

  function handleBatch(batch: SensorBatch): void {
    const { status } = stores.detection.getState();
    lastActivity = batch.activities.at(-1) ?? lastActivity;
    if (!status || !isDisabled(status)) {
      const activities =
        wasDisabled && lastActivity
          ? [{ ...lastActivity, timeMs: batch.timeMs }]
          : batch.activities;
      wasDisabled = false;
      processor.processBatch({ ...batch, activities });
    }
    applyStatus();
  }

  function startTrip(): void {
    processor.startTrip();
    applyStatus();
  }

  const stop = combineSubscriptions(
    modeController.stop,
    startStatusMonitor(context),
    sensorSource.onBatch(handleBatch),
    stores.detection.subscribe((state, previous) => {
      if (state.status !== previous.status) {
        applyStatus();
      }
    }),
    stores.uploadQueue.subscribe(applyStatus),
    // Android permits in the foreground a service start that it refused in the background.
    lifecycle.onChange(modeController.retryFailedMode),
  );

  return { restartSensors: modeController.retryFailedMode, startTrip, stop };
}
