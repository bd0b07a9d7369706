import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { createInvite, getInviter, redeemInvite } from '@/api/sdk.gen';
import type { Inviter, PackRequestView } from '@/api/types.gen';
import { parseInviteCode } from '@/data/invite-code';
import { useContainer } from '@/hooks/use-container';
import { useIsLive } from '@/hooks/use-is-live';
import { useMyDog } from '@/hooks/use-me';
import { announceNewMember } from '@/hooks/use-pack-actions';
import { parseError } from '@/lib/api-error';
import { invalidatePackQueries } from '@/lib/query-invalidation';
import { queryKeys } from '@/lib/query-keys';
import { showToast } from '@/store/toast-store';

export function useShareInvite(): UseMutationResult<void, Error, void> {
  const { system } = useContainer().services;
  const dog = useMyDog();
  return useMutation({
    mutationFn: async () => {
      const { data: invite } = await createInvite();
      await system.shareText(`${dog.name} wants to play! Join us on Wagalong: ${invite.url}`);
    },
  });
}

export function useInviter(code: string, { enabled = true } = {}): UseQueryResult<Inviter> {
  return useQuery({
    queryKey: [...queryKeys.inviter, code],
    queryFn: async () => (await getInviter({ query: { code } })).data,
    enabled,
    // A code works once, so an earlier answer says nothing about it now.
    gcTime: 0,
  });
}

export function useRedeemInvite(): UseMutationResult<PackRequestView, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (code) => (await redeemInvite({ body: { code } })).data,
    onSuccess: ({ status, dog }) => {
      void invalidatePackQueries(queryClient);
      if (status === 'accepted') announceNewMember(dog);
      else showToast({ message: `We’ve sent ${dog.name} your Pack request.` });
    },
  });
}

/** Redeems the code from sign-up. After a transient failure, the next connection tries again. */
export function usePendingInviteRedemption(): void {
  const { pendingInvite } = useContainer();
  const { mutate: redeemCode } = useRedeemInvite();
  const isLive = useIsLive();

  useEffect(() => {
    const code = parseInviteCode(pendingInvite.getState().text);
    if (!isLive || code === '') return;
    redeemCode(code, {
      onSettled: (_request, error) => {
        const canRetry = error !== null && parseError(error).isTransient;
        if (!canRetry) pendingInvite.setState({ text: '' });
      },
    });
  }, [isLive, pendingInvite, redeemCode]);
}
