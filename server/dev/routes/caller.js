import { ApiError } from '../../src/http/problem.js';
import { readTokenHash } from '../../src/http/validator.js';
/** Authenticates a /dev request, which the OpenAPI validator does not see. */
export function getCaller({ sessions }, request) {
    const user = sessions.authenticateRequest(readTokenHash(request));
    if (!user) {
        throw new ApiError(401, 'unauthenticated', 'This /dev route requires a session token');
    }
    return user;
}
