import { randomBytes } from 'node:crypto';

import { pino } from 'pino';

import { systemClock } from '../src/adapters/clock.js';
import { openDatabase } from '../src/database.js';
import type { Dependencies } from '../src/dependencies.js';
import { createFakePushSender, type FakePushSender } from './fakes/push-sender.js';
import { createFakeSmsSender, type FakeSmsSender } from './fakes/sms-sender.js';

export interface DevDependencies extends Dependencies {
  smsSender: FakeSmsSender;
  pushSender: FakePushSender;
}

export function createDevDependencies(
  databasePath: string,
  uploadDirectory: string,
): DevDependencies {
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
