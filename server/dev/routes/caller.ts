import type { Request } from 'express';

import { ApiError } from '../../src/http/problem.js';
import { readTokenHash } from '../../src/http/validator.js';
import type { User } from '../../src/models.js';
import type { Services } from '../../src/services.js';

/** Authenticates a /dev request, which the OpenAPI validator does not see. */
export function getCaller({ sessions }: Services, request: Request): User {
  const user = sessions.authenticateRequest(readTokenHash(request));
  if (!user) {
    throw new ApiError(401, 'unauthenticated', 'This /dev route requires a session token');
  }
  return user;
}
