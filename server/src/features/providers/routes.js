import { Router } from 'express';
export function createProviderRoutes({ providers }) {
    const router = Router();
    router.get('/providers', (_request, response) => {
        response.json(providers.listProviders());
    });
    return router;
}
