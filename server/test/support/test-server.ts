import { once } from 'node:events';

import { add } from 'date-fns/add';
import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { createDevDependencies } from '../../dev/dependencies.js';
import { SEED_ACCOUNTS, seedAccounts } from '../../dev/seed/accounts.js';
import { seedProviders } from '../../dev/seed/providers.js';
import { createApp } from '../../src/app.js';
import { createTemporaryDirectory } from './temporary-directory.js';

export const START_TIME = '2027-01-08T12:00:00.000Z';

function createTestClock() {
  let time = new Date(START_TIME);
  return {
    now: () => time,
    /** Takes a date-fns duration, such as `{ minutes: 5 }`. */
    advanceTime(duration) {
      time = add(time, duration);
    },
    setTime(isoTime) {
      time = new Date(isoTime);
    },
  };
}

/**
 * Starts the production app on an in-memory database for one test, with response validation on.
 * It has the seed accounts and providers; only `driver` has a plan.
 */
export async function createTestServer() {
  const uploadDirectory = createTemporaryDirectory();
  const logLines = [];
  const dependencies = {
    ...createDevDependencies(':memory:', uploadDirectory),
    clock: createTestClock(),
    logger: pino({}, { write: (line) => logLines.push(line) }),
  };
  const app = createApp(dependencies);
  const users = seedAccounts(app.services, dependencies.clock);
  seedProviders(app.services);

  const httpServer = app.handler.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  onTestFinished(() => {
    app.stopBackgroundWork();
    httpServer.close().closeAllConnections();
  });

  /** Returns an authenticated client for a key of SEED_ACCOUNTS or an E.164 number. */
  function signInAs(account) {
    const session = app.services.sessions.createSession(SEED_ACCOUNTS[account]?.phone ?? account);
    return Object.assign(supertest.agent(url).auth(session.token, { type: 'bearer' }), session);
  }

  return {
    ...dependencies,
    services: app.services,
    url,
    users,
    logLines,
    anonymous: supertest.agent(url),
    signInAs,
  };
}
