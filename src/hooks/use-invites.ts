import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createInvite } from '@/api/sdk.gen';
import { useContainer } from '@/hooks/use-container';
import { useMyDog } from '@/hooks/use-me';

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
