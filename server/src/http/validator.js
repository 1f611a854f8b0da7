import path from 'node:path';
import { middleware } from 'express-openapi-validator';
import { areSecretsEqual, hashToken } from '../lib/secrets.js';
import { ApiError } from './problem.js';
export const OPENAPI_PATH = path.join(import.meta.dirname, '..', '..', 'openapi.yaml');
export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
export function readTokenHash(request) {
    return hashToken(request.get('Authorization')?.replace(/^Bearer /i, '') ?? '');
}
/** Authenticates, checks `x-roles` and validates each request against openapi.yaml. */
export function createValidator(config, sessions) {
    function authorizeBearer(request) {
        const tokenHash = readTokenHash(request);
        const user = sessions.authenticateRequest(tokenHash);
        if (!user) {
            throw new ApiError(401, 'unauthenticated', 'The session token is unknown or expired');
        }
        if (!request.openapi?.schema['x-roles']?.includes(user.role)) {
            throw new ApiError(403, 'forbidden', `Role ${user.role} may not call this operation`);
        }
        Object.assign(request.res?.locals ?? {}, { user, tokenHash });
        return true;
    }
    function authorizeWebhook(request) {
        return areSecretsEqual(request.get('X-Webhook-Secret') ?? '', config.smsWebhookSecret);
    }
    return middleware({
        apiSpec: OPENAPI_PATH,
        validateResponses: config.shouldValidateResponses,
        validateSecurity: {
            handlers: { bearerAuth: authorizeBearer, webhookSecret: authorizeWebhook },
        },
        // An upload stays in memory until it is accepted, so a refused one leaves no file.
        fileUploader: { limits: { fileSize: MAX_DOCUMENT_BYTES, files: 1, fields: 0 } },
    });
}
