import { pino } from 'pino';

import { systemClock } from './adapters/clock.js';
import { createGatewayPushSender } from './adapters/push-sender.js';
import { createGatewaySmsSender } from './adapters/sms-sender.js';
import { createApp } from './app.js';
import { environmentSchema, PRIVATE_FILE_UMASK, readEnvironment } from './config.js';
import { openDatabase } from './database.js';
import type { Dependencies } from './dependencies.js';
import { startServer } from './start-server.js';

const env = readEnvironment(environmentSchema);

process.umask(PRIVATE_FILE_UMASK);

const dependencies: Dependencies = {
  config: {
    codeHashKey: env.CODE_HASH_KEY,
    smsWebhookSecret: env.SMS_WEBHOOK_SECRET,
    uploadDirectory: env.UPLOAD_DIRECTORY,
    consoleOrigin: env.CONSOLE_ORIGIN,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    shouldValidateResponses: false,
  },
  database: openDatabase(env.DATABASE_PATH),
  clock: systemClock,
  logger: pino(),
  smsSender: createGatewaySmsSender({ url: env.SMS_GATEWAY_URL, token: env.SMS_GATEWAY_TOKEN }),
  pushSender: env.PUSH_GATEWAY_URL
    ? createGatewayPushSender({ url: env.PUSH_GATEWAY_URL, token: env.PUSH_GATEWAY_TOKEN })
    : null,
};

startServer(createApp(dependencies), dependencies, { port: env.PORT, host: env.HOST });
