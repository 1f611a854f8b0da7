import { readEventStream } from '@/api/event-stream';
import { updateCachedQueue } from '@/api/incident-queue';
import { reloadQueries } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { isStaff } from '@/lib/roles';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscription';
import type { Schemas } from '@/models';

import type { ServiceContext } from './context';
import type { SessionService } from './session';

/** The server sends a heartbeat every 5 s. */
const SILENCE_TIMEOUT_MS = 12_000;
const STAFF_RECONNECT_DELAY_MS = 1000;
const DRIVER_RECONNECT_DELAY_MS = 5000;

/**
 * Keeps the query cache and the session current from the server's event stream. Staff stay
 * connected; a driver is connected while the app is in the foreground.
 */
export function startServerEvents(context: ServiceContext, session: SessionService): Unsubscribe {
  const { transport, stores, queryClient, lifecycle, network, clock } = context;
  let connection: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function invalidateQuery(queryKey: string[]): void {
    void reloadQueries(queryClient, queryKey);
  }

  function handleHeartbeat(serverTime: string): void {
    if (stores.connection.getState().status !== 'connected') {
      const serverClockOffsetMs = Date.parse(serverTime) - clock.now();
      stores.connection.setState({ status: 'connected', serverClockOffsetMs });
      // The server does not replay the events that were missed while disconnected.
      void queryClient.invalidateQueries();
      void session.refreshAccount();
    }
    const { entitlement } = stores.session.getState();
    // The server sends no event when an entitlement reaches expiresAt.
    if (entitlement?.active && entitlement.expiresAt && entitlement.expiresAt <= serverTime) {
      void session.refreshAccount();
    }
  }

  function handleEvent(event: Schemas['ServerEvent']): void {
    switch (event.type) {
      case 'heartbeat':
        handleHeartbeat(event.serverTime);
        break;
      case 'incidentChanged':
        void updateCachedQueue(queryClient, event.incident);
        invalidateQuery(queryKeys.incident(event.incident.id));
        invalidateQuery(queryKeys.ownIncidents);
        invalidateQuery(queryKeys.trips);
        break;
      case 'claimChanged':
        invalidateQuery(queryKeys.claims);
        break;
      case 'accountChanged':
        void session.refreshAccount();
        invalidateQuery(queryKeys.family);
        break;
    }
  }

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  async function openStream(reconnectDelayMs: number): Promise<void> {
    const controller = new AbortController();
    const abortStream = (): void => controller.abort();
    connection = controller;
    restartTimer(abortStream, SILENCE_TIMEOUT_MS);
    // A stream that fails and a stream that ends both lead to a reconnection.
    await readEventStream(transport, controller.signal, (event) => {
      restartTimer(abortStream, SILENCE_TIMEOUT_MS);
      handleEvent(event);
    }).catch(abortStream);
    if (connection === controller) {
      stores.connection.setState({ status: 'disconnected' });
      restartTimer(() => void openStream(reconnectDelayMs), reconnectDelayMs);
    }
  }

  function closeStream(): void {
    clearTimeout(timer);
    connection?.abort();
    connection = null;
  }

  function restartStream(): void {
    closeStream();
    stores.connection.setState({ status: 'connecting' });
    const { user } = stores.session.getState();
    if (isStaff(user)) {
      void openStream(STAFF_RECONNECT_DELAY_MS);
    } else if (user && lifecycle.isForeground()) {
      void openStream(DRIVER_RECONNECT_DELAY_MS);
    }
  }

  restartStream();
  return combineSubscriptions(
    closeStream,
    stores.session.subscribe((state, previous) => {
      if (state.user?.id !== previous.user?.id || (previous.needsSignIn && !state.needsSignIn)) {
        restartStream();
      }
    }),
    lifecycle.onChange(() => {
      if (!isStaff(stores.session.getState().user)) {
        restartStream();
      }
    }),
    network.onReconnect(() => {
      if (stores.connection.getState().status === 'disconnected') {
        restartStream();
      }
    }),
  );
}
