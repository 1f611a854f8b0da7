import { createParser } from 'eventsource-parser';

import type { Schemas } from '@/models';

import type { Transport } from './transport';

/** Passes each server-sent event to `onEvent`. Settles when the stream ends or fails. */
export async function readEventStream(
  transport: Transport,
  signal: AbortSignal,
  onEvent: (event: Schemas['ServerEvent']) => void,
): Promise<void> {
  const response = await transport.sendRequest(`${transport.baseUrl}/events`, {
    headers: { Accept: 'text/event-stream' },
    signal,
  });
  if (response.status !== 200 || !response.body) {
    throw new Error(`GET /events returned status ${response.status}`);
  }
  const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data)) });
  const decoder = new TextDecoder();
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
