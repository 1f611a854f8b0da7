import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useServices } from './use-services';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: useServices().session.deleteAccount,
    // Not passed to `mutate`, whose callbacks are dropped when the sign-out unmounts the screen.
    onSuccess: () => router.push('/account-deleted'),
  });
}
