import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.js';
import { createAuthRoutes } from './features/auth/routes.js';
import { createClaimRoutes } from './features/claims/routes.js';
import { createEventRoutes } from './features/events/routes.js';
import { createFamilyRoutes } from './features/family/routes.js';
import { createHealthRoutes } from './features/health/routes.js';
import { startCountdownTimer } from './features/incidents/countdown-timer.js';
import { createIncidentRoutes } from './features/incidents/routes.js';
import { createMedicalIdRoutes } from './features/medical-ids/routes.js';
import { createPlanRoutes } from './features/plans/routes.js';
import { createProviderRoutes } from './features/providers/routes.js';
import { createPushRoutes } from './features/push/routes.js';
import { createTripRoutes } from './features/trips/routes.js';
import { createUserRoutes } from './features/users/routes.js';
import { createProblemHandler } from './http/problem.js';
import { createRequestLogger } from './http/request-logger.js';
import { createValidator } from './http/validator.js';
import { createServices, type Services } from './services.js';

const CORS_MAX_AGE_SECONDS = 7200;

export interface App {
  handler: Express;
  services: Services;
  /** Stops the timers and ends the event streams. */
  stopBackgroundWork(): void;
}

export function createApp(dependencies: Dependencies): App {
  const { config, database, clock, logger } = dependencies;
  const services = createServices(dependencies);
  const shutdown = new AbortController();
  const handler = express();

  handler.set('trust proxy', config.trustedProxyCount);
  handler.set('etag', false);
  handler.use(createRequestLogger(logger));
  handler.use(helmet());
  handler.use(cors({ origin: config.consoleOrigin, maxAge: CORS_MAX_AGE_SECONDS }));
  handler.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  handler.use(express.json({ limit: '100kb' }));
  handler.use(createValidator(config, services.sessions));

  handler.use(createIncidentRoutes(services));
  handler.use(createHealthRoutes(database));
  handler.use(createAuthRoutes(services));
  handler.use(createEventRoutes(services, clock, shutdown.signal));
  handler.use(createUserRoutes(services));
  handler.use(createMedicalIdRoutes(services));
  handler.use(createPlanRoutes(services));
  handler.use(createFamilyRoutes(services));
  handler.use(createProviderRoutes(services));
  handler.use(createTripRoutes(services));
  handler.use(createClaimRoutes(services));
  handler.use(createPushRoutes(services));

  handler.use(createProblemHandler(logger));

  startCountdownTimer(services.intake, logger, shutdown.signal);

  return { handler, services, stopBackgroundWork: () => shutdown.abort() };
}
