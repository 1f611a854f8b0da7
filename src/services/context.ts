import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import type { Adapters, PhoneAdapters } from '@/adapters';
import type { ApiClient } from '@/api/client';
import type { Transport } from '@/api/transport';
import type { Unsubscribe } from '@/lib/subscription';
import type { Stores } from '@/stores';

/** What every service factory receives. */
export interface ServiceContext extends Omit<Adapters, 'phone'> {
  stores: Stores;
  transport: Transport;
  api: ApiClient;
  queryClient: QueryClient;
  i18n: i18n;
}

export type PhoneContext = ServiceContext & PhoneAdapters;

/** A service runs from its creation until `stop`. */
export interface RunningService {
  stop: Unsubscribe;
}
