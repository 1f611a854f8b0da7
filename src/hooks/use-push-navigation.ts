import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { usePhoneServices } from './use-services';

/** Opens the claim of a tapped push notification. */
export function usePushNavigation(): void {
  const { store } = usePhoneServices().pushMessages;
  const claimId = useStore(store, (state) => state.tappedClaimId);

  useEffect(() => {
    if (claimId) {
      store.setState({ tappedClaimId: null });
      router.navigate({ pathname: '/claims/[id]', params: { id: claimId } });
    }
  }, [claimId, store]);
}
