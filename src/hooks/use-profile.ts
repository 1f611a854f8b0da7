import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchOwnMedicalId, putOwnMedicalId, updateFullName } from '@/api/profile';
import { queryKeys } from '@/api/query-keys';
import type { Schemas } from '@/models';
import type { Services } from '@/services';

import { useServices } from './use-services';

type MedicalIdChanges = Schemas['MedicalIdInput'] & { fullName: string };

export function useOwnMedicalId(): UseQueryResult<Schemas['MedicalId']> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.ownMedicalId, queryFn: () => fetchOwnMedicalId(api) });
}

async function saveFullName({ api, stores, queryClient }: Services, name: string): Promise<void> {
  const user = await updateFullName(api, name);
  // The user may have signed out during the request.
  if (stores.session.getState().user?.id === user.id) {
    stores.session.setState({ user });
    queryClient.setQueryData<Schemas['MedicalId']>(
      queryKeys.ownMedicalId,
      (medicalId) => medicalId && { ...medicalId, fullName: user.fullName },
    );
  }
}

/** Takes the full name. */
export function useSaveFullName(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (fullName) => saveFullName(services, fullName) });
}

/** Also saves the name, which belongs to the account, if it has changed. */
export function useSaveMedicalId(): UseMutationResult<void, Error, MedicalIdChanges> {
  const services = useServices();
  const { api, stores, queryClient } = services;
  return useMutation({
    async mutationFn({ fullName, ...input }) {
      if (fullName !== stores.session.getState().user?.fullName) {
        await saveFullName(services, fullName);
      }
      const medicalId = await putOwnMedicalId(api, input);
      // A read that started before the save would overwrite its result.
      await queryClient.cancelQueries({ queryKey: queryKeys.ownMedicalId });
      queryClient.setQueryData(queryKeys.ownMedicalId, medicalId);
    },
  });
}
