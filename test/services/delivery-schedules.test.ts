import { buildIncident } from '@test/support/builders';
import { startCountdown, UPLOAD_ROUTE } from '@test/support/crash';
import { hangRequest } from '@test/support/stub-server';
import { advanceTime } from '@test/support/test-app';
import * as fc from 'fast-check';

import { parseFallbackSms } from '../../server/src/features/incidents/fallback-sms';
import { mergeUpload } from '../../server/src/features/incidents/upload-merge';

const COUNTDOWN_MS = 30_000;
const MAX_DELAY_MS = 40_000;
const SILENT_SENSOR_SOURCE = {
  setMode: async () => undefined,
  onBatch: () => () => undefined,
  onFailure: () => () => undefined,
};

const scheduleArbitrary = fc.record({
  // The n-th request meets the n-th fault. Different delays reorder the requests.
  faults: fc.array(
    fc.record({
      loss: fc.constantFrom('request', 'request', 'response', 'none'),
      delayMs: fc.nat(MAX_DELAY_MS),
    }),
    { maxLength: 12, size: 'max' },
  ),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom('wait', 'wait', 'restart', 'ok', 'help'),
      durationMs: fc.nat(35_000),
    }),
    { maxLength: 6, size: 'max' },
  ),
});

/** The server's own merge and SMS parser, behind a network that has the given faults. */
function createFaultyServer(faults) {
  const incidents = new Map();
  const remainingFaults = [...faults];
  const smsBodies = [];

  function storeUpload(id, upload) {
    const countdownEndsAt = new Date(Date.now() + COUNTDOWN_MS).toISOString();
    const incident = incidents.get(id) ?? buildIncident({ id, status: 'pending', countdownEndsAt });
    return incidents.set(id, mergeUpload(incident, upload, new Date())).get(id);
  }

  async function handleUpload({ id, body }) {
    const { loss, delayMs } = remainingFaults.shift() ?? { loss: 'none', delayMs: 0 };
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (loss === 'request') {
      throw new Error('The request was lost');
    }
    const incident = storeUpload(id, body);
    return loss === 'response' ? hangRequest() : incident;
  }

  async function sendSms(_phoneNumber, body) {
    smsBodies.push(body);
    const { incidentId, upload } = parseFallbackSms(body, new Date());
    storeUpload(incidentId, upload);
    return 'sent';
  }

  return {
    incidents,
    smsBodies,
    handleUpload,
    sendSms,
    clearFaults: () => remainingFaults.splice(0),
  };
}

async function runSchedule({ faults, steps }) {
  jest.clearAllTimers();
  const server = createFaultyServer(faults);
  const app = await startCountdown({
    device: { isLocked: true },
    routes: { [UPLOAD_ROUTE]: server.handleUpload },
    phoneAdapters: { smsSender: server, sensorSource: SILENT_SENSOR_SOURCE },
  });
  const deadlineMs = Date.now() + COUNTDOWN_MS;
  let firstTimelyResponse;

  for (const { action, durationMs } of steps) {
    if (action === 'restart') {
      await app.restartProcess(durationMs);
    } else if (action === 'wait') {
      await advanceTime(durationMs);
    } else {
      firstTimelyResponse ??= Date.now() < deadlineMs ? action : undefined;
      await app.respondToAlert(action);
    }
  }
  await advanceTime(COUNTDOWN_MS);
  server.clearFaults();
  await advanceTime(MAX_DELAY_MS + 1000);
  app.services.stop();

  return {
    isCancelled: firstTimelyResponse === 'ok',
    statuses: [...server.incidents.values()].map(({ status }) => status),
    smsCount: server.smsBodies.length,
  };
}

it('ends every schedule as one open incident or, if cancelled, one false alarm and no SMS', async () => {
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const result = await runSchedule(schedule);
    expect(result).toMatchObject(
      result.isCancelled ? { statuses: ['falseAlarm'], smsCount: 0 } : { statuses: ['open'] },
    );
  });
  await fc.assert(property, { seed: 20270108, numRuns: 1000 });
}, 600_000);
