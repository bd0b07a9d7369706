import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GroupCell } from '@/components/ui/group-cell';
import { QueryFallback } from '@/components/ui/query-fallback';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import { loadNextPage } from '@/lib/pagination';

type GroupedListProps<Item> = {
  query: UseInfiniteQueryResult<Item[]>;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactElement;
  /** Shown above the rows. */
  description?: string;
  /** Shown below the last page. */
  footer?: ReactElement;
};

/** A paged query as one virtualised, bordered group, with its loading, error and empty states. */
export function GroupedList<Item extends { id: string }>({
  query,
  renderRow,
  emptyState,
  description,
  footer,
}: GroupedListProps<Item>): ReactNode {
  const padding = useContentPadding();
  const items = query.data;
  if (!items?.length) {
    return <ScrollContent>{items ? emptyState : <QueryFallback query={query} />}</ScrollContent>;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <GroupCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupCell>
      )}
      ListHeaderComponent={
        description ? (
          <AppText variant="callout" color="textSecondary" style={styles.description}>
            {description}
          </AppText>
        ) : null
      }
      ListFooterComponent={query.hasNextPage ? null : footer}
      onEndReached={() => loadNextPage(query)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
});
