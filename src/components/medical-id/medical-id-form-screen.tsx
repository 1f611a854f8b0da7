import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnMedicalId } from '@/hooks/use-profile';
import { EMPTY_CONTACT, MAX_CONTACT_COUNT, toFormValues } from '@/lib/validation/medical-id';

import { ErrorState, LoadingState } from '../common/query-content';
import { navigateBack, Screen } from '../common/screen';
import { MedicalIdForm } from './medical-id-form';

interface MedicalIdFormScreenProps {
  /** Opens the form on a new emergency contact. */
  shouldAddContact?: boolean;
  onSaved(): void;
}

export function MedicalIdFormScreen(props: MedicalIdFormScreenProps): ReactNode {
  const { shouldAddContact = false, onSaved } = props;
  const { t } = useTranslation();
  const { data: medicalId, error, refetch } = useOwnMedicalId();

  // A save replaces the whole medical ID, so the form never opens without the stored one.
  if (!medicalId) {
    return (
      <Screen title={t('medicalId.form.title')} onBack={navigateBack}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  const defaultValues = toFormValues(medicalId);
  if (shouldAddContact && defaultValues.contacts.length < MAX_CONTACT_COUNT) {
    defaultValues.contacts.push(EMPTY_CONTACT);
  }
  return (
    <MedicalIdForm
      defaultValues={defaultValues}
      needsConsent={medicalId.updatedAt === null}
      onSaved={onSaved}
    />
  );
}
