import { zodResolver } from '@hookform/resolvers/zod';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateInvite } from '@/hooks/use-family';
import { mobilePhoneFormSchema } from '@/lib/validation/sign-in';

import { FormField } from '../common/form-field';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { InviteError } from './invite-error';

/** The form is outside the sheet, so a typed number survives closing it. */
export function InviteButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const creation = useCreateInvite();
  const form = useForm({
    resolver: zodResolver(mobilePhoneFormSchema),
    defaultValues: { phone: '' },
  });

  function clearRequestError(): void {
    if (creation.isError) {
      creation.reset();
    }
  }

  function closeSheet(): void {
    setIsOpen(false);
    clearRequestError();
  }

  function handleSuccess(): void {
    setIsOpen(false);
    form.reset();
  }

  const submitForm = form.handleSubmit(({ phone }) => {
    if (!creation.isPending) {
      creation.mutate(phone, { onSuccess: handleSuccess });
    }
  });

  return (
    <>
      {/* For a request that fails after the sheet was closed. */}
      {isOpen ? null : <InviteError error={creation.error} />}
      <Button label={t('plan.invite.title')} icon={UserPlus} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <Sheet title={t('plan.invite.title')} onClose={closeSheet}>
          <FormField
            control={form.control}
            name="phone"
            label={t('plan.invite.label')}
            hint={t('plan.invite.hint')}
            placeholder={t('auth.phone.placeholder')}
            keyboardType="phone-pad"
            autoComplete="off"
            autoFocus
            maxLength={40}
            returnKeyType="send"
            onChange={clearRequestError}
            onSubmitEditing={() => submitForm()}
          />
          <InviteError error={creation.error} />
          <Button
            label={t('plan.invite.submit')}
            isLoading={creation.isPending}
            onPress={submitForm}
          />
        </Sheet>
      ) : null}
    </>
  );
}
