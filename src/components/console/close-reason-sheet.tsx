import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIncidentAction } from '@/hooks/use-incident-handling';
import { closeReasonFormSchema } from '@/lib/validation/incident-action';
import type { Schemas } from '@/models';

import { ErrorBanner } from '../common/banner';
import { FormField } from '../common/form-field';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface CloseReasonSheetProps {
  incident: Schemas['Incident'];
  isOpen: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so the reason survives a dismissal. */
export function CloseReasonSheet({ incident, isOpen, onClose }: CloseReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useIncidentAction(incident.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(closeReasonFormSchema),
    defaultValues: { notes: '' },
  });
  const submitForm = handleSubmit(({ notes }) => mutate({ action: 'closeWithoutDispatch', notes }));

  return isOpen ? (
    <Sheet title={t('console.closeReason.title')} onClose={onClose}>
      <Text color="muted">{t('console.closeReason.message')}</Text>
      <FormField
        control={control}
        name="notes"
        label={t('console.closeReason.label')}
        hint={t('console.closeReason.hint')}
        multiline
        autoFocus
      />
      <ErrorBanner error={error} />
      <Button label={t('console.closeReason.submit')} isLoading={isPending} onPress={submitForm} />
    </Sheet>
  ) : null;
}
