export interface FetchOptions {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

/** The part of `fetch` that the app uses. `expo/fetch` implements it, with streamed bodies. */
export type Fetch = (
  url: string,
  options: FetchOptions,
) => Promise<Pick<Response, 'status' | 'text' | 'body'>>;
