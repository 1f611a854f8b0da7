import { Router } from 'express';
export function createHealthRoutes(database) {
    const router = Router();
    const probeStatement = database.prepare('SELECT 1 FROM users LIMIT 1');
    router.get('/health', (_request, response) => {
        probeStatement.get();
        response.json({ status: 'ok' });
    });
    return router;
}
