import { createPushDeviceRepository } from './repository.js';
export function createPushService({ database, pushSender, logger }) {
    const devices = createPushDeviceRepository(database);
    return {
        registerDevice: devices.saveDevice,
        notifyUser(userId, content) {
            for (const device of devices.listDevices(userId)) {
                pushSender
                    ?.sendPush({ ...device, ...content })
                    .catch((error) => logger.warn({ err: error }, 'Push delivery failed'));
            }
        },
    };
}
