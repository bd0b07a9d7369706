import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InviteFriendButton } from '@/components/invites/invite-friend-button';
import { DogCardRow } from '@/components/pack/dog-card-row';
import { SearchResultAction } from '@/components/search/search-result-action';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { spacing } from '@/constants/theme';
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
      footer={
        <View style={styles.footer}>
          <AppText variant="callout" color="textSecondary">
            Not the pup you met?
          </AppText>
          <InviteFriendButton variant="link" />
        </View>
      }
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

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.xl },
});
