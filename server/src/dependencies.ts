import type { Logger } from 'pino';

import type { Clock } from './adapters/clock.js';
import type { PushSender } from './adapters/push-sender.js';
import type { SmsSender } from './adapters/sms-sender.js';
import type { Database } from './database.js';

export interface AppConfig {
  codeHashKey: string;
  smsWebhookSecret: string;
  uploadDirectory: string;
  /** The one browser origin that may call the API, or '*'. */
  consoleOrigin: string;
  trustedProxyCount: number;
  shouldValidateResponses: boolean;
}

/** What an entry point passes to createApp. */
export interface Dependencies {
  config: AppConfig;
  database: Database;
  clock: Clock;
  logger: Logger;
  smsSender: SmsSender;
  /** Null when no push gateway is configured. */
  pushSender: PushSender | null;
}
