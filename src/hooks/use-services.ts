import { createContext, useContext } from 'react';

import type { PhoneServices, Services } from '@/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

/** For the driver's screens, which the web console never routes to. */
export function usePhoneServices(): PhoneServices {
  const { phone } = useServices();
  if (!phone) {
    throw new Error('usePhoneServices requires an entry point with phone adapters');
  }
  return phone;
}
