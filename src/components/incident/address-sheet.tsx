import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSetIncidentAddress } from '@/hooks/use-own-incidents';
import { addressFormSchema } from '@/lib/validation/address';
import type { Schemas } from '@/models';

import { ErrorBanner } from '../common/banner';
import { FormField } from '../common/form-field';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

interface AddressSheetProps {
  incident: Pick<Schemas['IncidentSummary'], 'id' | 'address'>;
  onClose(): void;
}

/** For the incident's user and its assignee. */
export function AddressSheet({ incident, onClose }: AddressSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSetIncidentAddress(incident.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { address: incident.address ?? '' },
  });
  const submitForm = handleSubmit(({ address }) => mutate(address, { onSuccess: onClose }));

  return (
    <Sheet title={t('incident.address.title')} onClose={onClose}>
      <FormField
        control={control}
        name="address"
        label={t('incident.address.label')}
        hint={t('incident.address.hint')}
        autoComplete="off"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={error} />
      <Button label={t('incident.address.submit')} isLoading={isPending} onPress={submitForm} />
    </Sheet>
  );
}
