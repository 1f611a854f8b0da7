import { runDetached } from '@/lib/logging';

import { useServices } from './use-services';

export function useDialer(): (phoneNumber: string) => void {
  const { dialer } = useServices();
  return (phoneNumber) => runDetached('Dialling', () => dialer.dialNumber(phoneNumber));
}
