import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { buildUpload } from './support/incidents.js';
import { createTestServer } from './support/test-server.js';

const INCIDENT_ID = randomUUID();

let server;
beforeEach(async () => {
  server = await createTestServer();
});

// Calls the service, because HTTP cannot guarantee that two uploads share one commit.
function receiveUpload(account, overrides) {
  const request = { user: server.users[account], id: INCIDENT_ID, upload: buildUpload(overrides) };
  return server.services.intake.receiveUpload(request);
}

it('does not let a delayed upload undo an earlier one in the same commit', async () => {
  await Promise.all([
    receiveUpload('driver', { userResponse: 'help' }),
    receiveUpload('driver', { countdownRemainingMs: 30_000 }),
  ]);
  expect(server.services.incidents.findIncident(INCIDENT_ID).status).toBe('open');
});

it("refuses only the upload that uses another user's id", async () => {
  const results = await Promise.allSettled([receiveUpload('driver'), receiveUpload('member')]);
  expect(results).toMatchObject([
    { value: { userId: server.users.driver.id } },
    { reason: { status: 403 } },
  ]);
});

it('acknowledges no upload when the commit fails', async () => {
  server.database.pragma('query_only = ON');
  await expect(receiveUpload('driver')).rejects.toThrow('readonly database');
});
