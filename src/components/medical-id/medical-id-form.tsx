import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSaveMedicalId } from '@/hooks/use-profile';
import {
  type MedicalIdFormOutput,
  medicalIdFormSchema,
  type MedicalIdFormValues,
} from '@/lib/validation/medical-id';

import { ErrorBanner } from '../common/banner';
import { DiscardChangesGuard } from '../common/discard-changes-guard';
import { navigateBack, Screen } from '../common/screen';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { ConsentSheet } from './consent-sheet';
import { ContactsSection } from './contacts-section';
import { HealthSection, IdentitySection, MedicalAidSection } from './form-sections';
import { PrivacyNote } from './privacy-note';

interface MedicalIdFormProps {
  defaultValues: MedicalIdFormValues;
  needsConsent: boolean;
  onSaved(): void;
}

export function MedicalIdForm(props: MedicalIdFormProps): ReactNode {
  const { defaultValues, needsConsent } = props;
  const { t } = useTranslation();
  const save = useSaveMedicalId();
  const [outputAwaitingConsent, setOutputAwaitingConsent] = useState<MedicalIdFormOutput>();
  const form = useForm({ resolver: zodResolver(medicalIdFormSchema), defaultValues });
  const { isDirty, errors } = form.formState;
  const onSaved = useEffectEvent(props.onSaved);

  useEffect(() => {
    if (save.isSuccess) {
      onSaved();
    }
  }, [save.isSuccess]);

  const submitForm = form.handleSubmit((output) => {
    Keyboard.dismiss();
    if (needsConsent) {
      setOutputAwaitingConsent(output);
    } else {
      save.mutate(output);
    }
  });

  const footer = (
    <>
      {Object.keys(errors).length > 0 ? (
        <Text variant="caption" color="error" className="text-center">
          {t('medicalId.errors.summary')}
        </Text>
      ) : (
        <ErrorBanner error={save.error} />
      )}
      <Button label={t('common.save')} isLoading={save.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t('medicalId.form.title')} onBack={navigateBack} footer={footer}>
      <PrivacyNote message={t('medicalId.form.privacy')} />
      <FormProvider {...form}>
        <IdentitySection />
        <HealthSection />
        <MedicalAidSection />
        <ContactsSection />
      </FormProvider>
      <DiscardChangesGuard hasChanges={isDirty && !save.isSuccess} />
      {outputAwaitingConsent ? (
        <ConsentSheet
          onConsent={() => {
            save.mutate({ ...outputAwaitingConsent, hasConsented: true });
            setOutputAwaitingConsent(undefined);
          }}
          onClose={() => setOutputAwaitingConsent(undefined)}
        />
      ) : null}
    </Screen>
  );
}
