import { EventSourceParserStream } from 'eventsource-parser/stream';

/** Opens GET /events as `client`. */
export async function openEventStream(server, client) {
  const response = await fetch(`${server.url}/events`, {
    headers: { Authorization: `Bearer ${client.token}` },
  });
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  // The first heartbeat follows the subscription.
  await reader.read();

  /** Resolves with the next event that is not a heartbeat. */
  async function readEvent() {
    const event = JSON.parse((await reader.read()).value.data);
    return event.type === 'heartbeat' ? readEvent() : event;
  }

  return { readEvent };
}
