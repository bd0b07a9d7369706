import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PostsQuery } from '@/hooks/use-posts';

/** Scrolling loads the next page. The button repeats that request after a failure. */
export function NextPageFooter({ query }: { query: PostsQuery }): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <AppText variant="caption" color="textSecondary" align="center">
        Older posts will load when you’re back online.
      </AppText>
    );
  }
  return (
    <Button
      variant="link"
      label={query.isFetching ? 'Fetching older posts' : 'Show older posts'}
      busy={query.isFetching}
      onPress={query.fetchNextPage}
    />
  );
}
