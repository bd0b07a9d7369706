import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PostsQuery } from '@/hooks/use-posts';

export function StalePostsBanner({ query }: { query: PostsQuery }): ReactNode {
  const isOnline = useIsOnline();
  const isStale = !isOnline || query.isRefetchError;
  if (!isStale || query.data === undefined) return null;

  const cause = isOnline ? 'We couldn’t refresh.' : 'You’re offline.';
  return (
    <Banner
      tone="offline"
      message={query.data.length > 0 ? `${cause} Showing saved posts.` : cause}
      action={isOnline && <Button variant="link" label="Refresh" onPress={query.refetch} />}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md, paddingVertical: spacing.xs },
});
