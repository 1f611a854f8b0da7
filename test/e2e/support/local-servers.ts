import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import sirv from 'sirv';

async function startLoopbackServer(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Serves an exported web build. */
export function startStaticServer(directory) {
  return startLoopbackServer(sirv(directory, { single: true }));
}

/** Records each posted SMS in `messages`. */
export async function startSmsGateway() {
  const messages = [];
  const gateway = await startLoopbackServer(async (request, response) => {
    messages.push(await json(request));
    response.end();
  });
  return { ...gateway, messages };
}
