import { createServer } from 'node:http';
const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Listens until SIGINT or SIGTERM, then finishes the requests in progress and closes. */
export function startServer(app, { database, logger }, address) {
    const server = createServer(app.handler).listen(address, () => {
        logger.info({ port: server.address().port }, 'Server is listening');
    });
    function stopServer(signal) {
        logger.info({ signal }, 'Server is stopping');
        app.stopBackgroundWork();
        server.close(() => database.close());
        setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    }
    process.once('SIGINT', stopServer).once('SIGTERM', stopServer);
}
