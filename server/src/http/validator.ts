import path from 'node:path';

import type { Request, RequestHandler } from 'express';
import { middleware } from 'express-openapi-validator';

import type { AppConfig } from '../dependencies.js';
import type { SessionService } from '../features/auth/session-service.js';
import { areSecretsEqual, hashToken } from '../lib/secrets.js';
import type { Schemas } from '../models.js';
import type { Caller } from './operation.js';
import { ApiError } from './problem.js';

export const OPENAPI_PATH = path.join(import.meta.dirname, '..', '..', 'openapi.yaml');
const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;

/** The validator attaches the matched operation as `openapi.schema`. */
type MatchedRequest = Request & { openapi?: { schema: { 'x-roles'?: Schemas['Role'][] } } };

export function readTokenHash(request: Request): string {
  return hashToken(request.get('Authorization')?.replace(/^Bearer /i, '') ?? '');
}

/** Authenticates, checks `x-roles` and validates each request against openapi.yaml. */
export function createValidator(config: AppConfig, sessions: SessionService): RequestHandler[] {
  function authorizeBearer(request: MatchedRequest): boolean {
    const tokenHash = readTokenHash(request);
    const user = sessions.authenticateRequest(tokenHash);
    if (!user) {
      throw new ApiError(401, 'unauthenticated', 'The session token is unknown or expired');
    }
    if (!request.openapi?.schema['x-roles']?.includes(user.role)) {
      throw new ApiError(403, 'forbidden', `Role ${user.role} may not call this operation`);
    }
    Object.assign(request.res?.locals ?? {}, { user, tokenHash } satisfies Caller);
    return true;
  }

  function authorizeWebhook(request: Request): boolean {
    return areSecretsEqual(request.get('X-Webhook-Secret') ?? '', config.smsWebhookSecret);
  }

  return middleware({
    apiSpec: OPENAPI_PATH,
    // The type generator has checked the file, and checking it again delays the first request.
    validateApiSpec: false,
    validateResponses: config.shouldValidateResponses,
    validateSecurity: {
      handlers: { bearerAuth: authorizeBearer, webhookSecret: authorizeWebhook },
    },
    // An upload stays in memory until it is accepted, so a refused one leaves no file.
    fileUploader: { limits: { fileSize: MAX_DOCUMENT_BYTES, files: 1, fields: 0 } },
  });
}
