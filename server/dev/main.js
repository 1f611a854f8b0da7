import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { z } from 'zod';
import { environmentSchema, readEnvironment } from '../src/config.js';
import { startServer } from '../src/start-server.js';
import { createDevApp } from './app.js';
import { createDevDependencies } from './dependencies.js';
import { createFakeSmsSender } from './fakes/sms-sender.js';
const env = readEnvironment(environmentSchema.pick({ PORT: true }).extend({
    // Unset means every interface, so that a phone on the same network can connect.
    HOST: z.string().optional(),
    DATABASE_PATH: z.string().default(':memory:'),
    UPLOAD_DIRECTORY: z.string().default(path.join(tmpdir(), 'siyeza-dev-uploads')),
    LOG_LEVEL: z.string().default('warn'),
}));
const dependencies = {
    ...createDevDependencies(env.DATABASE_PATH, env.UPLOAD_DIRECTORY),
    logger: pino({ level: env.LOG_LEVEL }),
    smsSender: createFakeSmsSender(({ to, body }) => console.log(`SMS to ${to}: ${body}`)),
};
startServer(await createDevApp(dependencies), dependencies, { port: env.PORT, host: env.HOST });
console.log(`Siyeza dev server: http://localhost:${env.PORT}`);
