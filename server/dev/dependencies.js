import { randomBytes } from 'node:crypto';
import { pino } from 'pino';
import { systemClock } from '../src/adapters/clock.js';
import { openDatabase } from '../src/database.js';
import { createFakePushSender } from './fakes/push-sender.js';
import { createFakeSmsSender } from './fakes/sms-sender.js';
export function createDevDependencies(databasePath, uploadDirectory) {
    return {
        config: {
            codeHashKey: randomBytes(32).toString('hex'),
            smsWebhookSecret: randomBytes(32).toString('hex'),
            uploadDirectory,
            consoleOrigin: '*',
            trustedProxyCount: 0,
            shouldValidateResponses: true,
        },
        database: openDatabase(databasePath),
        clock: systemClock,
        logger: pino({ level: 'warn' }),
        smsSender: createFakeSmsSender(),
        pushSender: createFakePushSender(),
    };
}
