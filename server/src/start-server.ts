import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { App } from './app.js';
import type { Dependencies } from './dependencies.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Listens until SIGINT or SIGTERM, then finishes the requests in progress and closes. */
export function startServer(
  app: App,
  { database, logger }: Dependencies,
  address: { port: number; host?: string },
): void {
  const server = createServer(app.handler).listen(address, () => {
    logger.info({ port: (server.address() as AddressInfo).port }, 'Server is listening');
  });

  function stopServer(signal: NodeJS.Signals): void {
    logger.info({ signal }, 'Server is stopping');
    app.stopBackgroundWork();
    server.close(() => database.close());
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  }

  process.once('SIGINT', stopServer).once('SIGTERM', stopServer);
}
