import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/hooks/use-session';
import { useStoreState } from '@/hooks/use-store-state';
import { isInProgress } from '@/lib/incidents/queued-incident';
import { isStaff } from '@/lib/roles';

import { Banner } from '../common/banner';
import { ConfirmSheet } from '../common/confirm-sheet';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const user = useStoreState('session', (state) => state.user);
  const hasUndeliveredIncident = useStoreState('uploadQueue', ({ entries }) =>
    entries.some((entry) => entry.userId === user?.id && isInProgress(entry)),
  );
  const pendingTripCount = useStoreState('pendingTrips', ({ trips }) => trips.length);

  return (
    <ConfirmSheet
      title={t('auth.signOut.title')}
      message={t(isStaff(user) ? 'auth.signOut.staffMessage' : 'auth.signOut.driverMessage')}
      confirmLabel={t(hasUndeliveredIncident ? 'auth.signOut.discard' : 'auth.signOut.action')}
      isDestructive={!isStaff(user)}
      mutation={signOut}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {hasUndeliveredIncident ? (
        <Banner tone="error" message={t('auth.signOut.undeliveredIncident')} />
      ) : null}
      {pendingTripCount > 0 ? (
        <Banner
          tone="warning"
          message={t('auth.signOut.pendingTrips', { count: pendingTripCount })}
        />
      ) : null}
    </ConfirmSheet>
  );
}
