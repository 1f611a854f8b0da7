import { Router } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../../http/problem.js';
import { normalizeMobilePhone } from '../../lib/phone.js';
// High, because a mobile network puts many users behind one IP address.
const MAX_CODES_PER_IP_ADDRESS = 300;
const IP_WINDOW_MS = 10 * 60_000;
export function createAuthRoutes({ codes, sessions }) {
    const router = Router();
    router.use('/auth/codes', rateLimit({
        limit: MAX_CODES_PER_IP_ADDRESS,
        windowMs: IP_WINDOW_MS,
        handler: (_request, _response, next) => next(new ApiError(429, 'rateLimited', 'Too many code requests from this IP address')),
    }));
    router.post('/auth/codes', async (request, response) => {
        await codes.sendCode(normalizeMobilePhone(request.body.phone));
        response.status(204).end();
    });
    router.post('/auth/sessions', (request, response) => {
        const phone = normalizeMobilePhone(request.body.phone);
        codes.consumeCode(phone, request.body.code);
        response.status(201).json(sessions.createSession(phone));
    });
    router.delete('/auth/sessions/current', (_request, response) => {
        sessions.deleteSession(response.locals.tokenHash);
        response.status(204).end();
    });
    return router;
}
