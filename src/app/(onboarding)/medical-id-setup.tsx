import type { ReactNode } from 'react';

import { MedicalIdFormScreen } from '@/components/medical-id/medical-id-form-screen';
import { useServices } from '@/hooks/use-services';
import { endOnboarding } from '@/stores/onboarding';

export default function MedicalIdSetupRoute(): ReactNode {
  const { stores } = useServices();
  return <MedicalIdFormScreen onSaved={() => endOnboarding(stores.onboarding)} />;
}
