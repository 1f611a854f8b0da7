import type { Fetch } from '@/adapters/http';
import type { TokenStorage } from '@/adapters/token-storage';

/** Sends requests to the server with the session token. */
export interface Transport {
  baseUrl: string;
  /** Rejects while the token cannot be read, as on a phone that has not been unlocked yet. */
  getAuthorizationHeaders(): Promise<Record<string, string>>;
  sendRequest: Fetch;
  setToken(token: string | null): Promise<void>;
}

interface TransportOptions {
  baseUrl: string;
  fetch: Fetch;
  tokenStorage: TokenStorage;
  /** Called when the server refuses the current token. */
  onUnauthenticated(): void;
}

export function createTransport(options: TransportOptions): Transport {
  const { baseUrl, fetch, tokenStorage, onUnauthenticated } = options;
  // Undefined until the first successful read.
  let cachedToken: string | null | undefined;

  async function getAuthorizationHeaders(): Promise<Record<string, string>> {
    if (cachedToken === undefined) {
      const storedToken = await tokenStorage.readToken();
      // setToken may have run during the read.
      cachedToken = cachedToken === undefined ? storedToken : cachedToken;
    }
    return cachedToken ? { Authorization: `Bearer ${cachedToken}` } : {};
  }

  const sendRequest: Fetch = async (url, requestOptions) => {
    const headers = { ...requestOptions.headers, ...(await getAuthorizationHeaders()) };
    const requestToken = cachedToken;
    const response = await fetch(url, { ...requestOptions, headers });
    // A 401 from /auth/ refers to a sign-in code, not to the token.
    const isAuthRoute = url.startsWith(`${baseUrl}/auth/`);
    if (response.status === 401 && requestToken === cachedToken && !isAuthRoute) {
      onUnauthenticated();
    }
    return response;
  };

  async function setToken(token: string | null): Promise<void> {
    cachedToken = token;
    await (token === null ? tokenStorage.deleteToken() : tokenStorage.writeToken(token));
  }

  return { baseUrl, getAuthorizationHeaders, sendRequest, setToken };
}
