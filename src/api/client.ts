import createClient, { type Client } from 'openapi-fetch';

import type { paths, Schemas } from '@/models';

import { ApiError } from './api-error';
import type { Transport } from './transport';

export type ApiClient = Client<paths>;

const DEFAULT_TIMEOUT_MS = 10_000;

/** `timeoutMs` covers the whole exchange, including the response body. */
export function createApiClient(transport: Transport, timeoutMs = DEFAULT_TIMEOUT_MS): ApiClient {
  async function fetchWithTimeout(request: Request): Promise<Response> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    request.signal.addEventListener('abort', abortRequest);
    try {
      const response = await transport.sendRequest(request.url, {
        method: request.method,
        headers: Object.fromEntries(request.headers),
        body: (await request.text()) || undefined,
        signal: controller.signal,
      });
      return new Response((await response.text()) || null, { status: response.status });
    } catch {
      const code = controller.signal.aborted ? 'timeout' : 'network';
      throw new ApiError(code, `${request.method} ${request.url} got no response: ${code}`);
    } finally {
      clearTimeout(timer);
    }
  }

  return createClient<paths>({ baseUrl: transport.baseUrl, fetch: fetchWithTimeout });
}

interface ApiResult<Data> {
  data?: Data;
  error?: Partial<Schemas['Problem']>;
  response: Response;
}

/** Resolves with the response body, or rejects with an ApiError. */
export async function readData<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    // A 200 that is not JSON comes from a captive portal, not from the server.
    throw cause instanceof ApiError ? cause : new ApiError('network', 'The response is not JSON');
  });
  if (!response.ok) {
    const message = error?.detail ?? `The response has status ${response.status}`;
    throw new ApiError(error?.code ?? 'internalError', message);
  }
  return data as Data;
}
