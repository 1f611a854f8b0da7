import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { DraftFormState } from '@/hooks/use-draft-form';
import type { Schemas } from '@/models';

import { Banner, ErrorBanner } from '../common/banner';
import { Button } from '../ui/button';
import { SubmitSheet } from './submit-sheet';

interface DraftFooterProps {
  draft: Schemas['Claim'] | undefined;
  form: DraftFormState;
}

export function DraftFooter({ draft, form }: DraftFooterProps): ReactNode {
  const { t } = useTranslation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isSaved = draft !== undefined && !form.hasChanges;

  function openSubmitSheet(): void {
    Keyboard.dismiss();
    setIsSubmitting(true);
  }

  return (
    <>
      {/* An invalid text field takes the focus, but the date may be scrolled out of view. */}
      {form.hasDateError ? (
        <Banner tone="error" message={t('claims.form.date.invalid')} />
      ) : (
        <ErrorBanner error={form.saveError} />
      )}
      <View className="flex-row gap-2">
        <Button
          label={t(isSaved ? 'claims.form.saved' : 'claims.form.save')}
          icon={isSaved ? Check : undefined}
          variant="secondary"
          isLoading={form.isSaving}
          isDisabled={isSaved}
          onPress={form.saveDraft}
          className="flex-1"
        />
        <Button
          label={t('claims.form.submit')}
          isDisabled={form.isSaving}
          onPress={() => form.saveCompleteDraft(openSubmitSheet)}
          className="flex-1"
        />
      </View>
      {draft && isSubmitting ? (
        <SubmitSheet draft={draft} onClose={() => setIsSubmitting(false)} />
      ) : null}
    </>
  );
}
