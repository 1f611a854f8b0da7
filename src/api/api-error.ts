import type { Schemas } from '@/models';

/** Each code has a text under `errors` in the translations. */
export type ErrorCode = Schemas['ProblemCode'] | 'network' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'internalError';
}

export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network' || code === 'timeout';
}
