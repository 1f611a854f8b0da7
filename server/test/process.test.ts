import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';

import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { SEED_ACCOUNTS } from '../dev/seed/accounts.js';
import { seedSession } from '../dev/seed/sessions.js';
import { buildEnvironment, startServerProcess } from '../dev/server-process.js';
import { openDatabase } from '../src/database.js';
import { openEventStream } from './support/event-stream.js';
import { uploadIncident } from './support/incidents.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';

const ENTRY_PATH = 'src/main.ts';

/** Returns a function that starts the production entry on one database, as often as needed. */
function prepareServer() {
  const environment = buildEnvironment(createTemporaryDirectory());
  const database = openDatabase(environment.DATABASE_PATH);
  const tokens = [SEED_ACCOUNTS.driver, SEED_ACCOUNTS.agent].map((account) =>
    seedSession(database, account),
  );
  database.close();

  return async function startServer() {
    const server = await startServerProcess(ENTRY_PATH, environment);
    onTestFinished(() => server.stopProcess('SIGKILL'));
    const [driver, agent] = tokens.map((token) =>
      Object.assign(supertest.agent(server.url).auth(token, { type: 'bearer' }), { token }),
    );
    return { ...server, environment, driver, agent };
  };
}

async function listQueuedIds({ agent }) {
  return (await agent.get('/incidents')).body.map(({ id }) => id);
}

describe('after SIGKILL and a restart', () => {
  it('has every incident that it acknowledged during a burst', async () => {
    const startServer = prepareServer();
    const server = await startServer();
    const acknowledgedIds = [];
    await Promise.allSettled(
      Array.from({ length: 20 }, async () => {
        while (acknowledgedIds.length < 100) {
          acknowledgedIds.push((await uploadIncident(server.driver)).id);
        }
        await server.stopProcess('SIGKILL');
      }),
    );

    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(100);
    expect(await listQueuedIds(await startServer())).toEqual(
      expect.arrayContaining(acknowledgedIds),
    );
  });

  it('opens an incident that was pending', async () => {
    const startServer = prepareServer();
    const server = await startServer();
    const id = randomUUID();
    await uploadIncident(server.driver, { id, countdownRemainingMs: 3000 });
    await server.stopProcess('SIGKILL');

    const restartedServer = await startServer();
    await expect.poll(() => listQueuedIds(restartedServer), { timeout: 30_000 }).toEqual([id]);
  });
});

describe('the production entry', () => {
  it('exits with status 0 on SIGTERM while an event stream is open', async () => {
    const server = await prepareServer()();
    await openEventStream(server, server.agent);
    expect(await server.stopProcess('SIGTERM')).toBe(0);
  });

  it('has no /dev route', async () => {
    const { agent } = await prepareServer()();
    expect((await agent.get('/dev/sms')).status).toBe(404);
  });

  it('creates a database that only its owner can read', async () => {
    const environment = buildEnvironment(createTemporaryDirectory());
    await (await startServerProcess(ENTRY_PATH, environment)).stopProcess();
    expect(statSync(environment.DATABASE_PATH).mode & 0o777).toBe(0o600);
  });

  it('creates no account', async () => {
    const environment = buildEnvironment(createTemporaryDirectory());
    await (await startServerProcess(ENTRY_PATH, environment)).stopProcess();
    expect(openDatabase(environment.DATABASE_PATH).prepare('SELECT * FROM users').all()).toEqual(
      [],
    );
  });

  it('names every missing variable and exits with status 1', () => {
    const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
      env: {},
      encoding: 'utf8',
    });
    expect(status).toBe(1);
    expect(stderr.match(/(?<=at )[A-Z_]+/g).sort()).toEqual(
      Object.keys(buildEnvironment('')).sort(),
    );
  });
});
