import type { Adapters, PhoneAdapters } from '@/adapters';
import type { Billing } from '@/adapters/billing';
import { createApiClient } from '@/api/client';
import { createBillingServer } from '@/api/plans';
import { createQueryClient } from '@/api/query-client';
import { createTransport } from '@/api/transport';
import { createI18n } from '@/lib/i18n';
import { combineSubscriptions } from '@/lib/subscription';
import { createStores } from '@/stores';

import { type CallService, createCallService } from './calls/call-service';
import type { RunningService, ServiceContext } from './context';
import { createDeliveryService, type DeliveryService } from './delivery/delivery-service';
import { createDetectionService, type DetectionService } from './detection/detection-service';
import { createDeviceService, type DeviceService } from './device';
import { createDocumentUploadService, type DocumentUploadService } from './document-uploads';
import { createPushService, type PushService } from './push';
import { startServerEvents } from './server-events';
import { createSessionService, type SessionService } from './session';
import { startTripUpload } from './trip-upload';

export interface PhoneServices extends PhoneAdapters, RunningService {
  billing: Billing;
  device: DeviceService;
  delivery: DeliveryService;
  detection: DetectionService;
  documentUploads: DocumentUploadService;
  pushMessages: PushService;
}

export interface Services extends ServiceContext, RunningService {
  session: SessionService;
  calls: CallService;
  /** Null in the web console. */
  phone: PhoneServices | null;
}

function createPhoneServices(
  serviceContext: ServiceContext,
  adapters: PhoneAdapters,
): PhoneServices {
  const context = { ...serviceContext, ...adapters };
  const billing = adapters.createBilling(createBillingServer(context.api));
  const delivery = createDeliveryService(context);
  const detection = createDetectionService(context, delivery);
  const device = createDeviceService(context);
  const documentUploads = createDocumentUploadService(context);
  const pushMessages = createPushService(context);
  const stop = combineSubscriptions(
    delivery.stop,
    detection.stop,
    device.stop,
    documentUploads.stop,
    pushMessages.stop,
    startTripUpload(context),
  );
  return { ...adapters, billing, device, delivery, detection, documentUploads, pushMessages, stop };
}

/** Creates and starts everything that outlives a screen. An entry point calls it once. */
export function createServices({ phone: phoneAdapters, ...adapters }: Adapters): Services {
  const transport = createTransport({
    baseUrl: adapters.config.apiUrl,
    fetch: adapters.fetch,
    tokenStorage: adapters.tokenStorage,
    onUnauthenticated: () => session.handleUnauthenticated(),
  });
  const context: ServiceContext = {
    ...adapters,
    transport,
    api: createApiClient(transport),
    stores: createStores(adapters.storage),
    queryClient: createQueryClient(),
    i18n: createI18n(),
  };
  const session = createSessionService(context);
  const phone = phoneAdapters && createPhoneServices(context, phoneAdapters);
  const calls = createCallService(context);
  const stop = combineSubscriptions(startServerEvents(context, session), calls.stop, () =>
    phone?.stop(),
  );

  // A launch in the background opens no event stream, and may be the first since a renewal.
  void session.refreshAccount();

  return { ...context, session, calls, phone, stop };
}
