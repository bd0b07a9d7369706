import type { ReactNode } from 'react';

import { InviteFriendButton } from '@/components/invites/invite-friend-button';
import { DogCardRow } from '@/components/pack/dog-card-row';
import { SearchResultAction } from '@/components/search/search-result-action';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { useDogSearch } from '@/hooks/use-dog-search';

export function SearchResults({ name }: { name: string }): ReactNode {
  const query = useDogSearch(name);
  return (
    <GroupedList
      // Each name's results start at the top.
      key={name}
      query={query}
      renderRow={(dog) => (
        <DogCardRow dog={dog}>
          <SearchResultAction dog={dog} />
        </DogCardRow>
      )}
      emptyState={
        <EmptyState
          title="No pups by that name"
          text="Check the spelling, or invite their owner to join Wagalong."
        >
          <InviteFriendButton />
        </EmptyState>
      }
    />
  );
}
