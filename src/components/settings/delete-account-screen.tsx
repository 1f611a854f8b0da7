import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteAccount } from '@/hooks/use-delete-account';
import { useFamily } from '@/hooks/use-family';
import { useOpenIncidentId } from '@/hooks/use-own-incidents';

import { Banner } from '../common/banner';
import { ConfirmSheet } from '../common/confirm-sheet';
import { navigateBack, Screen } from '../common/screen';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { DeletionSummary } from './deletion-summary';

function DeleteAccountButton(): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  // The server refuses too, but it does not know of an incident that is still in the upload queue.
  const hasOpenIncident = useOpenIncidentId() !== undefined;

  function openConfirmation(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      {hasOpenIncident ? <Banner tone="error" message={t('errors.incidentOpen')} /> : null}
      <Button
        label={t('settings.deletion.action')}
        variant="destructive"
        isDisabled={hasOpenIncident}
        isLoading={deletion.isPending}
        onPress={openConfirmation}
      />
      {isConfirming && !hasOpenIncident ? (
        <ConfirmSheet
          title={t('settings.deletion.confirmTitle')}
          message={t('settings.deletion.confirmMessage')}
          confirmLabel={t('settings.deletion.confirm')}
          cancelLabel={t('settings.deletion.cancel')}
          isDestructive
          mutation={deletion}
          onConfirm={deletion.mutate}
          // A sent request cannot be cancelled, so the sheet stays open to show its result.
          onClose={() => setIsConfirming(deletion.isPending)}
        />
      ) : null}
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const sentInvites = useFamily().data?.sentInvites ?? [];
  const memberCount = sentInvites.filter(({ status }) => status === 'accepted').length;
  return (
    <Screen
      title={t('settings.deletion.title')}
      onBack={navigateBack}
      footer={<DeleteAccountButton />}
    >
      <Text color="muted">{t('settings.deletion.introduction')}</Text>
      <View className="gap-2">
        <Banner tone="warning" message={t('settings.deletion.claimWarning')} />
        {memberCount > 0 ? (
          <Banner
            tone="warning"
            icon={Users}
            message={t('settings.deletion.familyWarning', { count: memberCount })}
          />
        ) : null}
      </View>
      <DeletionSummary />
    </Screen>
  );
}
