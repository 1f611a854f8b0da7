import cors from 'cors';
import express from 'express';

import { type App, createApp } from '../src/app.js';
import { createProblemHandler } from '../src/http/problem.js';
import type { DevDependencies } from './dependencies.js';
import { createBillingRoutes } from './routes/billing.js';
import { createCallRoutes } from './routes/calls.js';
import { createPushInboxRoutes } from './routes/push.js';
import { createSmsRoutes } from './routes/sms.js';
import { seedDatabase } from './seed/index.js';

/** The production app with seed data and the /dev routes in front of it. */
export async function createDevApp(dependencies: DevDependencies): Promise<App> {
  const { clock, logger } = dependencies;
  const app = createApp(dependencies);
  const { services } = app;
  await seedDatabase(services, clock);

  const handler = express();
  handler.use('/dev', cors(), express.json());
  handler.use('/dev', createSmsRoutes(dependencies));
  handler.use('/dev', createPushInboxRoutes(dependencies));
  handler.use('/dev', createCallRoutes(services, clock));
  handler.use('/dev', createBillingRoutes(services, clock));
  handler.use('/dev', createProblemHandler(logger));
  handler.use(app.handler);

  return { ...app, handler };
}
