import { zodResolver } from '@hookform/resolvers/zod';
import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIncidentAction, useProviders } from '@/hooks/use-incident-handling';
import { formatPhone, PUBLIC_AMBULANCE_NUMBER } from '@/lib/phone';
import { dispatchFormSchema } from '@/lib/validation/incident-action';
import type { Schemas } from '@/models';

import { Banner, ErrorBanner } from '../common/banner';
import { FormField } from '../common/form-field';
import { OptionList } from '../common/option-list';
import { QueryContent } from '../common/query-content';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface ProviderFieldProps {
  providers: Schemas['Provider'][];
  selectedId: string;
  isInvalid: boolean;
  onSelect(id: string): void;
}

function ProviderField(props: ProviderFieldProps): ReactNode {
  const { providers, selectedId, isInvalid, onSelect } = props;
  const { t } = useTranslation();
  if (providers.length === 0) {
    const message = t('console.dispatch.noProviders', { number: PUBLIC_AMBULANCE_NUMBER });
    return <Banner tone="error" message={message} />;
  }
  return (
    <>
      <OptionList
        label={t('console.dispatch.provider')}
        options={providers.map(({ id, name, phone }) => ({
          value: id,
          title: name,
          subtitle: formatPhone(phone),
        }))}
        selectedValue={selectedId}
        onSelect={onSelect}
      />
      {isInvalid ? <Banner tone="error" message={t('console.dispatch.providerRequired')} /> : null}
    </>
  );
}

interface DispatchSheetProps {
  incident: Schemas['Incident'];
  isOpen: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so the notes survive a dismissal and a provider that declines. */
export function DispatchSheet({ incident, isOpen, onClose }: DispatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const providersQuery = useProviders();
  const { mutate, isPending, error } = useIncidentAction(incident.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(dispatchFormSchema),
    defaultValues: { providerId: '', notes: incident.dispatchNotes ?? '' },
  });
  const submitForm = handleSubmit((values) =>
    mutate({ action: 'dispatch', ...values }, { onSuccess: onClose }),
  );

  return isOpen ? (
    <Sheet title={t('console.dispatch.title')} onClose={onClose}>
      {incident.providerName ? (
        <Text color="muted">{t('console.dispatch.replaces', { name: incident.providerName })}</Text>
      ) : null}
      <QueryContent query={providersQuery}>
        {(providers) => (
          <Controller
            control={control}
            name="providerId"
            render={({ field, fieldState }) => (
              <ProviderField
                providers={providers}
                selectedId={field.value}
                isInvalid={fieldState.invalid}
                onSelect={field.onChange}
              />
            )}
          />
        )}
      </QueryContent>
      <FormField
        control={control}
        name="notes"
        label={t('console.dispatch.notes')}
        hint={t('console.dispatch.notesHint')}
        multiline
      />
      <ErrorBanner error={error} />
      <Button
        label={t('console.dispatch.submit')}
        icon={Ambulance}
        variant="emergency"
        isLoading={isPending}
        onPress={submitForm}
      />
    </Sheet>
  ) : null;
}
