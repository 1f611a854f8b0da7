import { createDetector, type TripProgress } from '@/lib/detection/detector';
import { NO_FIX_TIMEOUT_MS } from '@/lib/detection/trip-end';
import type { Crash, DetectionEvent, SensorBatch } from '@/lib/detection/types';

import type { PhoneContext } from '../context';
import type { DeliveryService } from '../delivery/delivery-service';
import { createTripLog } from './trip-log';

/** Runs the detector and turns its events into stored trips and incidents. */
export interface BatchProcessor {
  processBatch(batch: SensorBatch): void;
  /** Starts a trip, unless one is active, without waiting for the detector. */
  startTrip(): void;
  /** Ends the active trip, if there is one, and discards the detector's state. */
  interruptTrip(): void;
  isEvaluatingImpact(): boolean;
}

export function createBatchProcessor(
  context: PhoneContext,
  delivery: DeliveryService,
): BatchProcessor {
  const { stores, clock } = context;
  const tripLog = createTripLog(context);
  let detector = createDetector();

  function reportCrash({ impactMs, rule, fix, ...impact }: Crash, epochOffsetMs: number): void {
    const incidentId = delivery.reportCrash({
      occurredAtMs: impactMs + epochOffsetMs,
      impact: { ...impact, impactRule: rule },
      position: fix && {
        lat: fix.lat,
        lng: fix.lng,
        accuracyM: fix.accuracyM,
        locatedAtMs: fix.timeMs + epochOffsetMs,
      },
    });
    tripLog.linkIncident(incidentId);
  }

  function handleEvent(event: DetectionEvent, epochOffsetMs: number): void {
    switch (event.type) {
      case 'tripStarted':
        return tripLog.startTrip(event.startedAtMs + epochOffsetMs);
      case 'tripEnded':
        return tripLog.endTrip(event.endedAtMs + epochOffsetMs, event.totals);
      case 'crashDetected':
        return reportCrash(event.crash, epochOffsetMs);
    }
  }

  function publishReadout(progress: TripProgress | null): void {
    const { trip } = stores.activeTrip.getState();
    stores.detection.setState({
      tripReadout: trip && {
        durationMs: clock.now() - trip.startedAtMs,
        distanceM: (progress ?? trip).totals.distanceM,
        speedKmh: progress?.speedKmh ?? null,
      },
    });
  }

  function processBatch(batch: SensorBatch): void {
    const { trip } = stores.activeTrip.getState();
    if (trip && !detector.getTripProgress()) {
      detector.resumeTrip(trip.totals, batch.timeMs);
    }
    const epochOffsetMs = clock.now() - batch.timeMs;
    for (const event of detector.processBatch(batch, stores.settings.getState().sensitivity)) {
      handleEvent(event, epochOffsetMs);
    }
    const progress = detector.getTripProgress();
    if (progress) {
      tripLog.saveCheckpoint(progress.totals);
    }
    publishReadout(progress);
  }

  function startTrip(): void {
    if (!stores.activeTrip.getState().trip) {
      tripLog.startTrip(clock.now());
      publishReadout(null);
    }
  }

  function interruptTrip(): void {
    const { trip } = stores.activeTrip.getState();
    const progress = detector.getTripProgress();
    detector = createDetector();
    if (trip) {
      // With no progress, the trip is a checkpoint from before a process restart.
      tripLog.endTrip(progress ? clock.now() : trip.savedAtMs, (progress ?? trip).totals);
      publishReadout(null);
    }
  }

  const { trip: restoredTrip } = stores.activeTrip.getState();
  if (restoredTrip && clock.now() - restoredTrip.savedAtMs > NO_FIX_TIMEOUT_MS) {
    interruptTrip();
  }
  publishReadout(null);

  return {
    processBatch,
    startTrip,
    interruptTrip,
    isEvaluatingImpact: () => detector.getTripProgress()?.isEvaluatingImpact ?? false,
  };
}
