import { buildCrashReport } from './builders';
import { advanceTime, createTestApp } from './test-app';

export const UPLOAD_ROUTE = 'PUT /incidents/{id}';

/** A test app whose countdown has just started. */
export async function startCountdown(options) {
  const app = await createTestApp(options);
  const incidentId = app.services.phone.delivery.reportCrash(buildCrashReport());
  await advanceTime();
  return Object.assign(app, {
    incidentId,
    listUploads: () => app.server.listRequests(UPLOAD_ROUTE).map(({ body }) => body),
    async respondToAlert(response) {
      app.services.phone.delivery.respondToAlert(incidentId, response);
      await advanceTime();
    },
  });
}
