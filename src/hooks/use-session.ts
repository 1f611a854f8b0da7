import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestCode } from '@/api/auth';

import { useServices } from './use-services';

/** Takes the phone number. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({ mutationFn: (phone) => requestCode(api, phone) });
}

/** Takes the code. */
export function useSignIn(phone: string): UseMutationResult<void, Error, string> {
  const { session } = useServices();
  return useMutation({ mutationFn: (code) => session.signIn(phone, code) });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useServices().session.signOut });
}
