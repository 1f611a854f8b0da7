import type { PushContent } from '../../adapters/push-sender.js';
import type { Dependencies } from '../../dependencies.js';
import type { Schemas } from '../../models.js';
import { createPushDeviceRepository } from './repository.js';

export interface PushService {
  registerDevice(tokenHash: string, device: Schemas['PushDevice']): void;
  /** Sends to each of the user's devices without waiting. A failure is only logged. */
  notifyUser(userId: string, content: PushContent): void;
}

export function createPushService({ database, pushSender, logger }: Dependencies): PushService {
  const devices = createPushDeviceRepository(database);

  return {
    registerDevice: devices.saveDevice,
    notifyUser(userId, content) {
      for (const device of devices.listDevices(userId)) {
        pushSender
          ?.sendPush({ ...device, ...content })
          .catch((error: unknown) => logger.warn({ err: error }, 'Push delivery failed'));
      }
    },
  };
}
