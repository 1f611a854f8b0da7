import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isConnectionError } from '@/api/api-error';
import {
  createInvite,
  fetchFamily,
  type InviteResponse,
  removeInvite,
  respondToInvite,
} from '@/api/family';
import { queryKeys } from '@/api/query-keys';
import type { Schemas } from '@/models';

import { useServices } from './use-services';

export function useFamily(): UseQueryResult<Schemas['Family']> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.family, queryFn: () => fetchFamily(api) });
}

/** The oldest invite that the user has received and not answered. */
export function usePendingInvite(): Schemas['FamilyInvite'] | undefined {
  return useFamily().data?.receivedInvites.find(({ status }) => status === 'pending');
}

/** Reloads the family and the account after a refusal too, because it implies stale data. */
function useFamilyMutation<Input>(
  mutationFn: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { queryClient, session } = useServices();
  return useMutation({
    mutationFn,
    async onSettled(_result, error) {
      if (!isConnectionError(error)) {
        await Promise.all([
          queryClient.invalidateQueries({ queryKey: queryKeys.family }),
          session.refreshAccount(),
        ]);
      }
    },
  });
}

/** Takes the phone number. */
export function useCreateInvite(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useFamilyMutation((phone) => createInvite(api, phone));
}

export function useRespondToInvite(id: string): UseMutationResult<void, Error, InviteResponse> {
  const { api } = useServices();
  return useFamilyMutation((status) => respondToInvite(api, id, status));
}

/** Removes an invite or member as the owner, or leaves the family as the member. */
export function useRemoveInvite(id: string): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useFamilyMutation(() => removeInvite(api, id));
}
