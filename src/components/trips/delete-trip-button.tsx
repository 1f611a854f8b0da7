import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteTrip } from '@/hooks/use-trips';
import type { Schemas } from '@/models';

import { ConfirmSheet } from '../common/confirm-sheet';
import { navigateBack } from '../common/screen';
import { IconButton } from '../ui/button';

export function DeleteTripButton({ trip }: { trip: Schemas['Trip'] }): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteTrip(trip.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  function leaveScreen(): void {
    setIsConfirming(false);
    navigateBack();
  }

  return (
    <>
      <IconButton icon={Trash} label={t('trips.delete.action')} onPress={openSheet} />
      {isConfirming ? (
        <ConfirmSheet
          isDestructive
          title={t('trips.delete.title')}
          message={t(trip.incidentId ? 'trips.delete.messageWithIncident' : 'trips.delete.message')}
          confirmLabel={t('trips.delete.confirm')}
          mutation={deletion}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: leaveScreen })}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
