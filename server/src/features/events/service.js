import { EventEmitter } from 'node:events';
export function createEventService() {
    const emitter = new EventEmitter().setMaxListeners(Infinity);
    return {
        publishToUser: (userId, event) => emitter.emit(userId, event),
        publishToRole: (role, event) => emitter.emit(role, event),
        subscribeUser({ id, role }, listener) {
            emitter.on(id, listener).on(role, listener);
            return () => emitter.off(id, listener).off(role, listener);
        },
    };
}
