import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isConnectionError } from '@/api/api-error';
import {
  addClaimNote,
  type BoardStatus,
  createDraft,
  deleteDraft,
  fetchBoardPage,
  fetchClaim,
  fetchOwnClaims,
  putClaimStatus,
  putDraft,
  submitDraft,
} from '@/api/claims';
import { queryKeys } from '@/api/query-keys';
import type { Schemas } from '@/models';

import { usePhoneServices, useServices } from './use-services';

type Claim = Schemas['Claim'];

export function useOwnClaims(): UseQueryResult<Schemas['ClaimSummary'][]> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.claims, queryFn: () => fetchOwnClaims(api) });
}

/** Reloads on every mount, so the status does not depend on a push. Idle without `id`. */
export function useClaim(id: string | undefined): UseQueryResult<Claim> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.claim(id ?? ''),
    queryFn: id ? () => fetchClaim(api, id) : skipToken,
    staleTime: 0,
  });
}

export function useBoardColumn(
  status: BoardStatus,
): UseInfiniteQueryResult<Omit<Schemas['ClaimPage'], 'nextCursor'>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.claimsColumn(status),
    queryFn: ({ pageParam }) => fetchBoardPage(api, status, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => ({
      items: pages.flatMap(({ items }) => items),
      totalCount: pages.at(-1)?.totalCount ?? 0,
    }),
  });
}

/** Caches a returned claim. Reloads the claims after a refusal too, as it implies stale data. */
export function useClaimMutation<Result extends Claim | void, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn,
    onSettled(claim, error) {
      if (claim) {
        queryClient.setQueryData<Claim>(queryKeys.claim(claim.id), claim);
      }
      if (!isConnectionError(error)) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.claims });
      }
    },
  });
}

/** Creates the draft when `id` is undefined. */
export function useSaveDraft(
  id: string | undefined,
): UseMutationResult<Claim, Error, Schemas['ClaimInput']> {
  const { api } = useServices();
  return useClaimMutation((input) => (id ? putDraft(api, id, input) : createDraft(api, input)));
}

export function useDeleteDraft(id: string): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  const { documentUploads } = usePhoneServices();
  return useClaimMutation(async () => {
    await deleteDraft(api, id);
    documentUploads.removeUploads(({ claimId }) => claimId === id);
  });
}

/** Also discards the draft's failed uploads, which a submitted claim cannot take. */
export function useSubmitDraft(id: string): UseMutationResult<Claim, Error, void> {
  const { api } = useServices();
  const { documentUploads } = usePhoneServices();
  return useClaimMutation(async () => {
    const claim = await submitDraft(api, id);
    documentUploads.removeUploads(({ claimId }) => claimId === id);
    return claim;
  });
}

interface ReviewInput {
  /** Null adds the note alone. */
  status: Schemas['ClaimStatus'] | null;
  expectedStatus: Schemas['ClaimStatus'];
  /** Empty for a status change without a note. */
  note: string;
}

export function useReviewClaim(id: string): UseMutationResult<Claim, Error, ReviewInput> {
  const { api } = useServices();
  return useClaimMutation(({ status, expectedStatus, note }) =>
    status
      ? putClaimStatus(api, id, { status, expectedStatus, note: note || undefined })
      : addClaimNote(api, id, note),
  );
}
