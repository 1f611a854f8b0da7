import { EventEmitter } from 'node:events';

import type { Schemas, User } from '../../models.js';

type ServerEvent = Schemas['ServerEvent'];

/** Routes events to the open event streams. Publish only after the change is committed. */
export interface EventService {
  publishToUser(userId: string, event: ServerEvent): void;
  publishToRole(role: 'agent' | 'claimsHandler', event: ServerEvent): void;
  /** Returns the function that unsubscribes. */
  subscribeUser(user: User, listener: (event: ServerEvent) => void): () => void;
}

export function createEventService(): EventService {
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
