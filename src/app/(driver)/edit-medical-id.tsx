import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/common/screen';
import { MedicalIdFormScreen } from '@/components/medical-id/medical-id-form-screen';

export default function EditMedicalIdRoute(): ReactNode {
  const { addContact } = useLocalSearchParams();
  return <MedicalIdFormScreen shouldAddContact={addContact === 'true'} onSaved={navigateBack} />;
}
