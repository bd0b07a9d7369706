import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  acceptPackRequest,
  cancelPackRequest,
  declinePackRequest,
  removePackMember,
  sendPackRequest,
} from '@/api/sdk.gen';
import type { DogSummary, PackRelation } from '@/api/types.gen';
import { playHaptic } from '@/lib/haptics';
import { setCachedRelation } from '@/lib/pack-cache';
import { invalidatePackQueries } from '@/lib/query-invalidation';
import { showToast } from '@/store/toast-store';

interface PackActions {
  sendRequest(dog: DogSummary): void;
  acceptRequest(dog: DogSummary, requestId: string): void;
  declineRequest(dog: DogSummary, requestId: string): void;
  cancelRequest(dog: DogSummary, requestId: string): void;
  removeMember(dog: DogSummary): void;
}

type SaveChange = () => Promise<unknown>;
type RelationChange = { dog: DogSummary; relation: PackRelation; saveChange: SaveChange };

export function announceNewMember(dog: DogSummary): void {
  playHaptic('success');
  showToast({ message: `${dog.name} is in your Pack!` });
}

/** Each action shows its result at once, and is undone with a toast if the server refuses it. */
export function usePackActions(): PackActions {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: ({ saveChange }: RelationChange) => saveChange(),
    onMutate: ({ dog, relation }) => setCachedRelation(queryClient, dog.id, relation),
    onError: (_error, _change, restoreCache) => restoreCache?.(),
    onSettled: () => void invalidatePackQueries(queryClient),
  });

  function changeRelation(dog: DogSummary, relation: PackRelation, saveChange: SaveChange): void {
    mutate({ dog, relation, saveChange });
  }

  return {
    sendRequest: (dog) =>
      changeRelation(dog, 'request_sent', async () => {
        const { data: request } = await sendPackRequest({ body: { to_dog: dog.id } });
        if (request.status === 'accepted') announceNewMember(dog);
      }),
    acceptRequest: (dog, requestId) =>
      changeRelation(dog, 'member', async () => {
        await acceptPackRequest({ path: { request_id: requestId } });
        announceNewMember(dog);
      }),
    declineRequest: (dog, requestId) =>
      changeRelation(dog, 'none', () => declinePackRequest({ path: { request_id: requestId } })),
    cancelRequest: (dog, requestId) =>
      changeRelation(dog, 'none', () => cancelPackRequest({ path: { request_id: requestId } })),
    removeMember: (dog) =>
      changeRelation(dog, 'none', () => removePackMember({ path: { dog_id: dog.id } })),
  };
}
