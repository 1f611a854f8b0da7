import { runDetached } from '@/lib/logging';

import type { ServiceContext } from '../context';

/** Passes the call for `incidentId` to the device's phone app. */
export function dialPhoneLine(
  { dialer, stores }: ServiceContext,
  incidentId: string,
  phoneNumber: string,
): void {
  stores.call.setState({ phoneLineIncidentId: incidentId, droppedIncidentId: null });
  runDetached('Dialling', () => dialer.dialNumber(phoneNumber));
}
