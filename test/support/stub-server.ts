export const API_URL = 'https://api.siyeza.test';

/** A handler's result for a refused request. */
export function buildProblem(status, code) {
  return new Response(JSON.stringify({ status, code, detail: code }), { status });
}

/** A handler whose response never arrives. */
export function hangRequest() {
  return new Promise(() => undefined);
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** The part of a streamed response that readEventStream uses. */
function createEventStream(signal) {
  const chunks = [];
  let notifyReader = () => undefined;

  async function readChunk() {
    if (chunks.length === 0 && !signal.aborted) {
      await new Promise((resolve) => (notifyReader = resolve));
    }
    return { done: signal.aborted, value: chunks.shift() };
  }

  function sendEvent(event) {
    chunks.push(new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`));
    notifyReader();
  }

  const sendHeartbeat = () =>
    sendEvent({ type: 'heartbeat', serverTime: new Date().toISOString() });
  const heartbeatTimer = setInterval(sendHeartbeat, 5000);
  const stopHeartbeats = () => clearInterval(heartbeatTimer);
  signal.addEventListener('abort', stopHeartbeats);
  signal.addEventListener('abort', () => notifyReader());
  sendHeartbeat();

  const response = { status: 200, body: { getReader: () => ({ read: readChunk }) } };
  return { response, sendEvent, stopHeartbeats };
}

/**
 * Answers the app's requests. A route is written as `PUT /incidents/{id}`, with `{id}` for any
 * UUID. Its value is a JSON body, or a handler that takes `{ id, body, query, headers }` and
 * returns a JSON body, a Response, or undefined for 204. An unknown route answers 404.
 */
export function createStubServer(initialRoutes) {
  const routes = { ...initialRoutes };
  const requests = [];
  let stream;

  async function handleRequest(request) {
    const handler = routes[request.route] ?? (() => buildProblem(404, 'notFound'));
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result instanceof Response) {
      return result;
    }
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  }

  async function fetchResponse(url, { method = 'GET', headers, body, signal }) {
    if (signal?.aborted) {
      throw new Error('The request was aborted');
    }
    const { pathname, searchParams } = new URL(url);
    if (pathname === '/events') {
      stream = createEventStream(signal);
      return stream.response;
    }
    const uuidPattern = /[0-9a-f-]{36}/g;
    const request = {
      route: `${method} ${pathname.replace(uuidPattern, '{id}')}`,
      id: pathname.match(uuidPattern)?.at(-1),
      body: body && JSON.parse(body),
      query: Object.fromEntries(searchParams),
      headers,
    };
    requests.push(request);
    return Promise.race([handleRequest(request), rejectOnAbort(signal)]);
  }

  return {
    /** Assign to a route to change its answer. */
    routes,
    fetch: fetchResponse,
    listRequests: (route) => requests.filter((request) => request.route === route),
    sendEvent: (event) => stream.sendEvent(event),
    stopHeartbeats: () => stream.stopHeartbeats(),
  };
}
